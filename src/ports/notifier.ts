import type { LocationId } from '@/domain/location/location';
import type { Timestamp } from '@/domain/time/time';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** What a tap on a notification opens. */
export type NotificationTarget =
  | { type: 'route'; routeId: string }
  | { type: 'notam'; notamKey: string }
  | { type: 'notams'; location: LocationId; notamKeys: string[] };

export interface NotificationOptions {
  /** A notification replaces an earlier one with the same identifier. */
  identifier: string;
  target: NotificationTarget;
}

export interface Notifier {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves with the identifier. */
  schedule(at: Timestamp, title: string, body: string, options: NotificationOptions): Promise<string>;
  cancel(identifier: string): Promise<void>;
  post(title: string, body: string, options: NotificationOptions): Promise<void>;
  /** Identifiers of the scheduled notifications that the system has not delivered yet. */
  getPendingIdentifiers(): Promise<string[]>;
  /** Reports taps, including the one that launched the app. Returns the function that removes the listener. */
  addResponseListener(listener: (target: NotificationTarget) => void): () => void;
}
