import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationTarget } from '@/ports/notifier';
import deviceState from '@tests/storedFormat/version4.json';
import { addHoursToNow, NOW } from '@tests/support/factories';

import { createNotifier } from './notifier';

const mockStoredValues = new Map<string, string>();

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key: string) => mockStoredValues.get(key) ?? null,
  setItem: async (key: string, value: string) => mockStoredValues.set(key, value),
}));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const expo = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const NOTAM_TARGET: NotificationTarget = { type: 'notam', notamKey: 'key-1' };
const OPTIONS = { identifier: 'alert:1', target: NOTAM_TARGET };

function buildResponse(target: unknown): object {
  return { notification: { date: NOW, request: { identifier: 'alert:1', content: { data: { target } } } } };
}

function emitResponse(target: unknown): void {
  expo.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse(target));
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  mockStoredValues.clear();
  Platform.OS = 'android';
});

describe('delivery', () => {
  it('schedules with a typed date trigger, the identifier and the target', async () => {
    await createNotifier().schedule(addHoursToNow(1), 'Title', 'Body', OPTIONS);

    expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'alert:1',
      content: { title: 'Title', body: 'Body', sound: true, data: { target: NOTAM_TARGET } },
      trigger: { type: 'date', date: addHoursToNow(1), channelId: 'alerts' },
    });
  });

  it('moves a date that has just passed into the future', async () => {
    await createNotifier().schedule(NOW - 1, 'Title', 'Body', OPTIONS);

    expect(expo.scheduleNotificationAsync.mock.lastCall[0].trigger.date).toBe(NOW + 2000);
  });

  it('posts a route notification immediately on its own channel', async () => {
    await createNotifier().post('Title', 'Body', {
      identifier: 'route:1',
      target: { type: 'route', routeId: '1' },
    });

    expect(expo.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({ channelId: 'routes' });
  });

  it('creates a high-importance channel on Android', async () => {
    await createNotifier().post('Title', 'Body', OPTIONS);

    expect(expo.setNotificationChannelAsync).toHaveBeenCalledWith('alerts', {
      name: 'Alerts',
      importance: Notifications.AndroidImportance.HIGH,
    });
  });

  it('creates no channel on iOS', async () => {
    Platform.OS = 'ios';

    await createNotifier().post('Title', 'Body', OPTIONS);

    expect(expo.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  it('shows notifications in the foreground', async () => {
    createNotifier();

    const behavior = await expo.setNotificationHandler.mock.lastCall[0].handleNotification();

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });

  it('cancels by identifier', async () => {
    await createNotifier().cancel('alert:1');

    expect(expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('alert:1');
  });

  it('lists the pending identifiers', async () => {
    expo.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'alert:1' }]);

    expect(await createNotifier().getPendingIdentifiers()).toEqual(['alert:1']);
  });
});

describe('permission', () => {
  it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', false, 'denied'],
    ['denied', true, 'undetermined'],
  ])('maps status %s with canAskAgain %s to %s before any request', async (status, canAskAgain, expected) => {
    expo.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

    expect(await createNotifier().getPermissionStatus()).toBe(expected);
  });

  it('stays denied after a refusal that release 1.0.0 stored', async () => {
    Object.entries(deviceState.keyValueEntries).forEach(([key, value]) => mockStoredValues.set(key, value));
    expo.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    expect(await createNotifier().getPermissionStatus()).toBe('denied');
  });

  it('stays denied after a restart although Android would ask again', async () => {
    expo.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    expo.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    await createNotifier().requestPermission();

    expect(await createNotifier().getPermissionStatus()).toBe('denied');
  });
});

describe('taps', () => {
  const listener = jest.fn();

  it.each<NotificationTarget>([
    NOTAM_TARGET,
    { type: 'route', routeId: 'route-1' },
    { type: 'notams', location: { kind: 'fir', code: 'EGTT' }, notamKeys: ['key-1', 'key-2'] },
  ])('reports a target of type $type', (target) => {
    createNotifier().addResponseListener(listener);

    emitResponse(target);

    expect(listener.mock.calls).toEqual([[target]]);
  });

  it('reports and consumes the tap that launched the app', () => {
    expo.getLastNotificationResponse.mockReturnValue(buildResponse(NOTAM_TARGET));

    createNotifier().addResponseListener(listener);

    expect(listener.mock.calls).toEqual([[NOTAM_TARGET]]);
    expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('ignores the event that repeats the launch tap', () => {
    expo.getLastNotificationResponse.mockReturnValue(buildResponse(NOTAM_TARGET));
    createNotifier().addResponseListener(listener);

    emitResponse(NOTAM_TARGET);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores an invalid target', () => {
    createNotifier().addResponseListener(listener);

    emitResponse({ type: 'route' });

    expect(listener).not.toHaveBeenCalled();
  });

  it('removes its subscription', () => {
    const subscription = { remove: jest.fn() };
    expo.addNotificationResponseReceivedListener.mockReturnValue(subscription);

    createNotifier().addResponseListener(listener)();

    expect(subscription.remove).toHaveBeenCalled();
  });
});
