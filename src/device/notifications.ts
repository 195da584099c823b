import type { PermissionStatus } from '@/src/device/permission';

export interface WeeklyReminder {
  /** 0 (Sunday) to 6 (Saturday). */
  weekday: number;
  hour: number;
  minute: number;
  title: string;
  body: string;
}

export interface ReactionNotification {
  /** Posting the same id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  clipId: string;
}

/** Identifies the notification that the user tapped. */
export type NotificationResponse = { kind: 'reminder' } | { kind: 'reaction'; clipId: string };

export interface LocalNotifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces the scheduled reminder, if there is one. */
  scheduleWeeklyReminder(reminder: WeeklyReminder): Promise<void>;
  cancelWeeklyReminder(): Promise<void>;
  /** Posts the notification immediately. */
  showNotification(notification: ReactionNotification): Promise<void>;
  /** Reports taps, including, once, the tap that launched the app. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
