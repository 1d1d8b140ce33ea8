import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Dimensions,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  TextInput,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { ReactTestInstance } from 'react-test-renderer';

import { showToast } from '@/hooks/showToast';
import { layOutMap, tapMarker } from '@tests/support/mapActions';
import { chooseMenuAction, renderOpenRoute } from '@tests/support/notamScreens';
import { createLoadedRoute, RUNWAY_RECORD, TAXIWAY_RECORD } from '@tests/support/refreshFixtures';
import { applyExternalChange, pressControl, renderApp } from '@tests/support/renderApp';
import { fillField, openRouteForm } from '@tests/support/routeActions';
import { createTestContext } from '@tests/support/testPorts';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const PORTRAIT = { width: 390, height: 844, scale: 3, fontScale: 1 };
const LANDSCAPE = { ...PORTRAIT, width: 844, height: 390 };
const SAFE_AREA = { top: 47, right: 0, bottom: 34, left: 0 };
const KEYBOARD_HEIGHT = 200;
const LOOKUP_LABEL = 'Look up an airport or FIR';

function getAncestors(element: ReactTestInstance): ReactTestInstance[] {
  return element.parent ? [element.parent, ...getAncestors(element.parent)] : [];
}

/** The values that the native views around `element` have for a style property. */
function getAncestorValues(element: ReactTestInstance, property: string): unknown[] {
  return getAncestors(element)
    .filter(({ type }) => typeof type === 'string')
    .flatMap(({ props }) => StyleSheet.flatten(props.style)?.[property] ?? []);
}

async function setKeyboard(action: 'Show' | 'Hide'): Promise<void> {
  const endCoordinates = {
    height: KEYBOARD_HEIGHT,
    screenY: Dimensions.get('window').height - KEYBOARD_HEIGHT,
  };
  await applyExternalChange(() => {
    DeviceEventEmitter.emit(`keyboardWill${action}`, { endCoordinates });
    DeviceEventEmitter.emit(`keyboardDid${action}`, { endCoordinates });
  });
}

/** Jest has no layout engine, so each view that avoids the keyboard is first given the window's size. */
async function showKeyboard(): Promise<void> {
  const layoutEvent = { persist: noop, nativeEvent: { layout: { x: 0, y: 0, ...Dimensions.get('window') } } };
  for (const view of screen.UNSAFE_getAllByType(KeyboardAvoidingView))
    await applyExternalChange(() => fireEvent(view.children[0], 'layout', layoutEvent));
  await setKeyboard('Show');
}

async function renderRouteForm(): Promise<void> {
  await renderApp(await createTestContext());
  await openRouteForm();
}

async function renderLookupSheet(): Promise<void> {
  await renderApp(await createTestContext());
  await pressControl(LOOKUP_LABEL);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(useReducedMotion).mockReturnValue(false);
  Dimensions.set({ window: PORTRAIT });
  DeviceEventEmitter.emit('keyboardDidHide');
  initialWindowMetrics!.insets = SAFE_AREA;
});

describe('safe areas', () => {
  it('keeps the header below the status bar', async () => {
    await renderApp(await createTestContext());

    const header = screen.getByRole('heading', { name: 'Routes' });

    expect(getAncestorValues(header, 'paddingTop')).toContain(SAFE_AREA.top);
  });

  it('keeps the Save button above the home indicator', async () => {
    await renderRouteForm();

    expect(getAncestorValues(screen.getByText('Save route'), 'paddingBottom')).toContain(SAFE_AREA.bottom);
  });
});

describe('the keyboard', () => {
  it('lifts a form', async () => {
    await renderRouteForm();

    await showKeyboard();

    expect(getAncestorValues(screen.getByText('Save route'), 'paddingBottom')).toContain(KEYBOARD_HEIGHT);
  });

  it('lifts a sheet', async () => {
    await renderOpenRoute([RUNWAY_RECORD]);
    await pressControl(/^Filters/);
    const resetButton = await screen.findByText('Reset');

    await showKeyboard();

    expect(getAncestorValues(resetButton, 'paddingBottom')).toContain(KEYBOARD_HEIGHT);
  });

  it('replaces the Save button on a phone in landscape until it closes', async () => {
    Dimensions.set({ window: LANDSCAPE });
    await renderRouteForm();

    await showKeyboard();
    expect(screen.queryByText('Save route')).toBeNull();

    await setKeyboard('Hide');
    expect(screen.getByText('Save route')).toBeOnTheScreen();
  });

  it('opens with the search field of a sheet', async () => {
    await renderLookupSheet();

    if (Platform.OS === 'ios') expect(screen.getByLabelText(/^Search by code/)).toHaveProp('autoFocus', true);
    else await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalled());
  });
});

describe('a modal sheet', () => {
  it('closes when a tapped notification opens a screen', async () => {
    const { context, route } = await createLoadedRoute([RUNWAY_RECORD]);
    await renderApp(context);
    await pressControl(LOOKUP_LABEL);

    await applyExternalChange(() => context.notifier.tapNotification({ type: 'route', routeId: route.id }));

    await screen.findByRole('button', { name: 'Route menu' });
    expect(screen.queryByText('Quick look-up', { includeHiddenElements: true })).toBeNull();
  });

  it('closes on the back action of the system', async () => {
    await renderLookupSheet();

    fireEvent(screen.getByText('Quick look-up'), 'requestClose');

    expect(screen.queryByText('Quick look-up')).toBeNull();
  });

  it('shows a toast in its own window', async () => {
    await renderLookupSheet();

    showToast("Couldn't update EGLL.", 'error');

    const toast = screen.getByText("Couldn't update EGLL.", { includeHiddenElements: true });
    expect(getAncestors(toast).map(({ type }) => type)).toContain('Modal');
  });

  it('leaves its toast on the screen when it closes', async () => {
    await renderLookupSheet();
    showToast("Couldn't update EGLL.", 'error');

    await pressControl('Close sheet');

    expect(screen.getByText("Couldn't update EGLL.")).toBeOnTheScreen();
  });

  it("is gone while the system's share sheet is open", async () => {
    const { context } = await renderOpenRoute([RUNWAY_RECORD]);
    const sharePdf = jest.spyOn(context.shareSheet, 'sharePdf').mockReturnValue(new Promise(noop));
    await chooseMenuAction('Share briefing');

    await pressControl('As PDF');

    await waitFor(() => expect(sharePdf).toHaveBeenCalled());
    expect(screen.queryByRole('heading', { name: 'Share briefing' })).toBeNull();
  });
});

describe('accessibility settings', () => {
  it('announces the error of a field', async () => {
    await renderRouteForm();

    await pressControl('Save route');

    const [error] = await screen.findAllByRole('alert');
    if (Platform.OS === 'android') expect(error).toHaveProp('accessibilityLiveRegion', 'polite');
    else
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        error.props.children,
        { queue: true },
      );
  });

  it('scales the text of a NOTAM up to 200%', async () => {
    await renderOpenRoute([RUNWAY_RECORD]);

    expect(await screen.findByText('Runway 09L/27R closed')).toHaveProp('maxFontSizeMultiplier', 2);
  });

  it.each([
    { isMotionReduced: false, expectedOpacity: 0 },
    { isMotionReduced: true, expectedOpacity: 1 },
  ])(
    'starts an entrance at opacity $expectedOpacity when isMotionReduced is $isMotionReduced',
    async ({ isMotionReduced, expectedOpacity }) => {
      jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);

      await renderApp(await createTestContext());

      expect(getAncestorValues(await screen.findByText('No routes yet'), 'opacity')).toEqual([
        expectedOpacity,
      ]);
    },
  );
});

it('notices a connection that returned without an event while the app was in the background', async () => {
  const { context } = await createLoadedRoute([RUNWAY_RECORD]);
  const isOnline = jest.spyOn(context.network, 'isOnline').mockResolvedValue(false);
  await renderApp(context);
  await screen.findAllByText(/offline/i);
  isOnline.mockResolvedValue(true);

  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await applyExternalChange(() => calls.forEach(([, listener]) => listener('active')));

  await waitFor(() => expect(screen.queryAllByText(/offline/i).length).toBe(0));
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    const pressBack = () => applyExternalChange(() => DeviceEventEmitter.emit('hardwareBackPress'));

    async function renderMapSelection(): Promise<void> {
      await renderOpenRoute([RUNWAY_RECORD, TAXIWAY_RECORD]);
      await pressControl('Map', 'radio');
      await layOutMap();
      await tapMarker(/^EGLL, 2 NOTAMs/);
    }

    it('closes the keyboard of the screen below a sheet', async () => {
      await renderOpenRoute([RUNWAY_RECORD]);
      const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

      await pressControl(/^Filters/);

      expect(dismissKeyboard).toHaveBeenCalled();
    });

    it('asks before Back discards typed text', async () => {
      const context = await createTestContext();
      const requestConfirmation = jest.spyOn(context.dialogs, 'requestConfirmation').mockResolvedValue(false);
      await renderApp(context);
      await openRouteForm();
      await fillField('Route name', 'Alps');

      await pressBack();

      expect(requestConfirmation).toHaveBeenCalledTimes(1);
      expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Alps');
    });

    it("closes the map's list on Back, and keeps its card", async () => {
      await renderMapSelection();
      await pressControl('List all here');

      await pressBack();

      expect(screen.queryByRole('heading', { name: 'NOTAMs here' })).toBeNull();
      expect(screen.getByRole('button', { name: 'Close card' })).toBeOnTheScreen();
    });

    it("closes the map's card on Back, and keeps the map", async () => {
      await renderMapSelection();

      await pressBack();

      expect(screen.queryByRole('button', { name: 'Close card' })).toBeNull();
      expect(screen.getByRole('button', { name: 'Fit to route' })).toBeOnTheScreen();
    });
  });
}
