import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { NotificationOptions, NotificationTarget, Notifier, PermissionStatus } from '@/ports/notifier';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';
/** iOS rejects a date in the past and Android drops it, so a date that is about to pass is moved ahead. */
const MIN_SCHEDULE_DELAY_MS = 2000;

/** The names appear in Android's notification settings. */
const CHANNEL_NAMES = { alerts: 'Alerts', routes: 'New NOTAMs' };

const targetSchema: z.ZodType<NotificationTarget> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('route'), routeId: z.string() }),
  z.object({ type: z.literal('notam'), notamKey: z.string() }),
  z.object({
    type: z.literal('notams'),
    location: z.object({ kind: z.enum(['airport', 'fir']), code: z.string() }),
    notamKeys: z.array(z.string()),
  }),
]);

async function createChannel(channelId: keyof typeof CHANNEL_NAMES): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: CHANNEL_NAMES[channelId],
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'denied' || !canAskAgain) return status;
  // Android 13 and later report this both before the first request and after the first refusal.
  return (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) === null ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PermissionStatus> {
  // Android shows its prompt only when a channel exists.
  await createChannel('alerts');
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return status;
}

/** Without `at`, the notification is delivered immediately. */
async function submitNotification(
  title: string,
  body: string,
  { identifier, target }: NotificationOptions,
  at?: number,
): Promise<string> {
  const channelId = target.type === 'route' ? 'routes' : 'alerts';
  await createChannel(channelId);
  const trigger: Notifications.NotificationTriggerInput =
    at === undefined
      ? { channelId }
      : {
          channelId,
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: Math.max(at, Date.now() + MIN_SCHEDULE_DELAY_MS),
        };
  return Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, sound: true, data: { target } },
    trigger,
  });
}

function addResponseListener(listener: (target: NotificationTarget) => void): () => void {
  let lastTapId: string | null = null;

  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next listener would receive this tap as the one that launched the app.
    Notifications.clearLastNotificationResponse();
    // The tap that launched the app can also arrive as an event.
    const tapId = `${notification.request.identifier} ${notification.date}`;
    if (tapId === lastTapId) return;
    lastTapId = tapId;

    const { data: target } = targetSchema.safeParse(notification.request.content.data?.target);
    if (target) listener(target);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  // Without a handler, a notification that arrives while the app is in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermissionStatus,
    requestPermission,
    schedule: (at, title, body, options) => submitNotification(title, body, options, at),
    async post(title, body, options) {
      await submitNotification(title, body, options);
    },
    cancel: (identifier) => Notifications.cancelScheduledNotificationAsync(identifier),
    async getPendingIdentifiers() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    addResponseListener,
  };
}
