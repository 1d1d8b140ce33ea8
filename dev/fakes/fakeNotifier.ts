import type { Timestamp } from '@/domain/time/time';
import type { Clock } from '@/ports/device';
import type { NotificationOptions, NotificationTarget, Notifier, PermissionStatus } from '@/ports/notifier';

export interface RecordedNotification extends NotificationOptions {
  at: Timestamp;
  title: string;
  body: string;
}

export interface FakeNotifier extends Notifier {
  /** Posted notifications, and scheduled ones whose time `clock` has reached, in delivery order. */
  getDelivered(): RecordedNotification[];
  getPending(): RecordedNotification[];
  /** A request for an `undetermined` permission is granted. */
  setPermissionStatus(status: PermissionStatus): void;
  /** Without a listener the tap is kept for the first one, as on a cold start. */
  tapNotification(target: NotificationTarget): void;
}

export function createFakeNotifier(clock: Clock, initialStatus: PermissionStatus): FakeNotifier {
  const pendingByIdentifier = new Map<string, RecordedNotification>();
  const delivered: RecordedNotification[] = [];
  let permissionStatus = initialStatus;
  let responseListener: ((target: NotificationTarget) => void) | null = null;
  let launchTarget: NotificationTarget | null = null;

  function deliverNotification(notification: RecordedNotification): void {
    pendingByIdentifier.delete(notification.identifier);
    if (permissionStatus === 'granted') delivered.push(notification);
  }

  clock.addTickListener(() => {
    [...pendingByIdentifier.values()].filter(({ at }) => at <= clock.getNow()).forEach(deliverNotification);
  });

  return {
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      if (permissionStatus === 'undetermined') permissionStatus = 'granted';
      return permissionStatus;
    },
    async schedule(at, title, body, options) {
      pendingByIdentifier.set(options.identifier, { at, title, body, ...options });
      return options.identifier;
    },
    cancel: async (identifier) => void pendingByIdentifier.delete(identifier),
    post: async (title, body, options) =>
      deliverNotification({ at: clock.getNow(), title, body, ...options }),
    getPendingIdentifiers: async () => [...pendingByIdentifier.keys()],
    addResponseListener(listener) {
      responseListener = listener;
      if (launchTarget) listener(launchTarget);
      launchTarget = null;
      return () => (responseListener = null);
    },
    getDelivered: () => [...delivered],
    getPending: () => [...pendingByIdentifier.values()],
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    tapNotification(target) {
      if (responseListener) responseListener(target);
      else launchTarget = target;
    },
  };
}
