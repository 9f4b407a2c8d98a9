import type { PermissionService } from './permissions';
import type { Unsubscribe } from './subscription';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  /** `title` and `body` are plain text. */
  title: string;
  body: string;
  /** The Android channel. Its `name` appears in the system settings. */
  channel: { id: string; name: string };
  data: NotificationData;
}

export interface NotificationService extends PermissionService {
  showNotification(notification: LocalNotification): Promise<void>;
  /** Rejects if `timestampMs` is in the past. Android keeps at most 50 pending notifications. */
  scheduleNotification(notification: LocalNotification, timestampMs: number): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  /** A press that precedes the subscription, such as the one that launched the app, is delivered once. */
  onPress(listener: (data: NotificationData) => void): Unsubscribe;
}
