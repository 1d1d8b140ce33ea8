const { notifyManager, timeoutManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');

require('react-native-reanimated').setUpTests();

configure({ asyncUtilTimeout: 20_000 });

// Queries settle outside the test's own `act` calls.
notifyManager.setNotifyFunction((notify) => act(notify));
// A query's garbage collection timer must not keep the Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timeoutId) => clearTimeout(timeoutId),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (intervalId) => clearInterval(intervalId),
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps', () => require('./mapsMock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

// Jest has no layout engine, so FlashList is given a phone-sized viewport and a fixed row height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 40 }),
}));

// react-native-draggable-flatlist uses the deprecated InteractionManager. Other deprecations still log.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const warnOnce = jest.requireActual('react-native/Libraries/Utilities/warnOnce').default;
  return {
    __esModule: true,
    default: (key, message) => key === 'interaction-manager-deprecated' || warnOnce(key, message),
  };
});

// Spring frames, the list's batching timer and toasts all update state outside the test's own `act` calls.
jest.mock('react-native/Libraries/Animated/Animated', () => {
  const animated = jest.requireActual('react-native/Libraries/Animated/Animated').default;
  const { spring } = jest.requireActual('react-native/Libraries/Animated/AnimatedMock').default;
  return { __esModule: true, default: Object.assign(animated, { spring }) };
});
require('react-native').VirtualizedList.prototype._scheduleCellsToRenderUpdate = () => {};
jest.mock('@/hooks/showToast', () => {
  const toasts = jest.requireActual('@/hooks/showToast');
  const testingLibrary = require('@testing-library/react-native');
  return {
    ...toasts,
    showToast: (message, type) => testingLibrary.act(() => toasts.showToast(message, type)),
  };
});

// The testing library recognizes a switch by the iOS host component's name only.
jest.mock('react-native/Libraries/Components/Switch/Switch', () => ({
  __esModule: true,
  default: (props) => require('react/jsx-runtime').jsx('RCTSwitch', { role: 'switch', ...props }),
}));

// iOS reports when a modal has been dismissed, which the preset's mock does not.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const PresetModal = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal').default;
  class Modal extends PresetModal {
    componentDidUpdate(previousProps) {
      const isDismissed = previousProps.visible && !this.props.visible;
      if (isDismissed && require('react-native').Platform.OS === 'ios') this.props.onDismiss?.();
    }
  }
  return { __esModule: true, default: Modal };
});

// FlashList sets its loaded state in an animation frame, outside the test's own `act` calls.
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useOnLoad', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/hooks/useOnLoad'),
  useOnListLoad: () => ({ isLoaded: true }),
}));
