import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type {
  AppNotification,
  LifecycleState,
  NotificationResponse,
  SystemSettingsPage,
} from '@/platform/system';
import { Emitter } from '@/utils/Emitter';

import { DEFAULT_CONDITIONS, type DeviceConditions } from './conditions';

/** Something that the app asked Android or another app to do. */
export type SystemEvent =
  | { kind: 'apkViewed'; path: string; viewerLabel: string }
  | { kind: 'exportDirectoryOpened'; path: string }
  | { kind: 'fileExported'; path: string }
  | { kind: 'fileShared'; path: string; mimeType: string }
  | { kind: 'urlOpened'; url: string }
  | { kind: 'settingsPageOpened'; page: SystemSettingsPage }
  | { kind: 'notificationShown'; notification: AppNotification };

/** The simulated device outside the app: its conditions, its notification shade and the other apps. */
export class DeviceSystem {
  conditions = DEFAULT_CONDITIONS;
  clipboardText = '';
  /** The title of the foreground service's notification, or null when the service is stopped. */
  foregroundServiceTitle: string | null = null;
  /** The file that the next `pickFile` returns. In a browser, the browser's own picker is used instead. */
  nextPickedPath: string | null = null;
  readonly notifications = new Map<string, AppNotification>();
  readonly eventLog: SystemEvent[] = [];
  /** The executable and arguments of every process that the app started. */
  readonly commandLog: string[][] = [];

  readonly events = new Emitter<SystemEvent>();
  readonly networkChanges = new Emitter<boolean>();
  readonly lifecycleChanges = new Emitter<LifecycleState>();
  readonly notificationResponses = new Emitter<NotificationResponse>();

  readonly conditionsPath: string;
  /** Stands for `Download/Pipit`. */
  readonly exportDirectory: string;

  constructor(readonly directory: string) {
    this.conditionsPath = join(directory, 'conditions.json');
    this.exportDirectory = join(directory, 'Download', 'Pipit');
  }

  setConditions(changes: Partial<DeviceConditions>): void {
    this.conditions = { ...this.conditions, ...changes };
    writeFileSync(`${this.conditionsPath}.tmp`, JSON.stringify(this.conditions));
    renameSync(`${this.conditionsPath}.tmp`, this.conditionsPath);
    if (changes.isOnline !== undefined) this.networkChanges.emit(changes.isOnline);
  }

  recordEvent(event: SystemEvent): void {
    this.eventLog.push(event);
    this.events.emit(event);
  }

  showNotification(notification: AppNotification): void {
    if (!this.conditions.areNotificationsAllowed) return;
    this.notifications.set(notification.id, notification);
    this.recordEvent({ kind: 'notificationShown', notification });
  }

  tapNotification(notificationId: string, target: 'body' | 'action'): void {
    const notification = this.notifications.get(notificationId);
    if (!notification) throw new Error(`No notification with id ${notificationId} is showing`);
    this.notificationResponses.emit({
      notificationId,
      actionId: target === 'action' ? (notification.action?.id ?? null) : null,
      route: notification.route ?? null,
    });
  }
}
