import type { Platform } from '@/platform/Platform';
import type { Emitter, Unsubscribe } from '@/utils/Emitter';

import type { DeviceSystem } from '../device/DeviceSystem';

type SystemAdapters = Pick<
  Platform,
  'networkMonitor' | 'notifications' | 'foregroundService' | 'appLifecycle' | 'systemShell'
>;

/** The adapters that only read or change the simulated device's state. */
export function createSystemAdapters(system: DeviceSystem, appExit: AbortSignal): SystemAdapters {
  function createSubscribe<Value>(emitter: Emitter<Value>) {
    return (listener: (value: Value) => void): Unsubscribe => {
      const unsubscribe = emitter.subscribe(listener);
      appExit.addEventListener('abort', unsubscribe);
      return unsubscribe;
    };
  }

  return {
    networkMonitor: {
      isOnline: () => Promise.resolve(system.conditions.isOnline),
      subscribe: createSubscribe(system.networkChanges),
    },
    notifications: {
      registerChannels: () => Promise.resolve(),
      requestPermission: () => Promise.resolve(system.conditions.areNotificationsAllowed),
      show: (notification) => {
        if (system.conditions.areNotificationsAllowed) {
          system.notifications.set(notification.id, notification);
          system.recordEvent({ kind: 'notificationShown', notification });
        }
        return Promise.resolve();
      },
      dismiss: (notificationId) => Promise.resolve(void system.notifications.delete(notificationId)),
      subscribe: createSubscribe(system.notificationResponses),
    },
    foregroundService: {
      start: (title) => Promise.resolve(void (system.foregroundServiceTitle = title)),
      stop: () => Promise.resolve(void (system.foregroundServiceTitle = null)),
    },
    appLifecycle: { subscribe: createSubscribe(system.lifecycleChanges) },
    systemShell: {
      copyText: (text) => Promise.resolve(void (system.clipboardText = text)),
      openUrl: (url) => Promise.resolve(system.recordEvent({ kind: 'urlOpened', url })),
      openSettingsPage: (page) => Promise.resolve(system.recordEvent({ kind: 'settingsPageOpened', page })),
    },
  };
}
