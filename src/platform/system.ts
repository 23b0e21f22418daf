import type { Unsubscribe } from '@/utils/Emitter';

export type NotificationChannel = 'builds' | 'agent';

export interface AppNotification {
  /** Showing the same id again replaces the notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** An ongoing notification cannot be swiped away. */
  isOngoing?: boolean;
  /** The route that a tap opens. */
  route?: string;
  /** A button that does not bring the app forward. */
  action?: { id: string; label: string };
}

export interface NotificationResponse {
  notificationId: string;
  /** Null for a tap on the notification itself. */
  actionId: string | null;
  route: string | null;
}

export interface Notifications {
  /** Creates or renames the channels. At target SDK 28 the first call makes Android ask for permission. */
  registerChannels: (channelNames: Record<NotificationChannel, string>) => Promise<void>;
  /** Resolves to whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
  show: (notification: AppNotification) => Promise<void>;
  dismiss: (notificationId: string) => Promise<void>;
  subscribe: (listener: (response: NotificationResponse) => void) => Unsubscribe;
}

/** Keeps the process, the CPU and JavaScript timers running while the app is in the background. */
export interface ForegroundService {
  /** Starts the service, or changes the text of its notification. */
  start: (title: string) => Promise<void>;
  stop: () => Promise<void>;
}

/** `closed` means that the user removed the app from Recents. */
export type LifecycleState = 'foreground' | 'background' | 'closed';

export interface AppLifecycle {
  subscribe: (listener: (state: LifecycleState) => void) => Unsubscribe;
}

export type SystemSettingsPage = 'notifications' | 'developerOptions';

export interface SystemShell {
  copyText: (text: string) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  openSettingsPage: (page: SystemSettingsPage) => Promise<void>;
}

/** Cryptographically secure. */
export interface RandomSource {
  createUuid: () => string;
  getBytes: (byteCount: number) => Uint8Array;
}
