import type { Platform } from '@/platform/Platform';
import type { Emitter, Unsubscribe } from '@/utils/Emitter';

import type { DeviceSystem } from '../device/DeviceSystem';
import { toPromise } from './toPromise';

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
      show: (notification) => toPromise(() => system.showNotification(notification)),
      dismiss: (notificationId) => toPromise(() => void system.notifications.delete(notificationId)),
      subscribe: createSubscribe(system.notificationResponses),
    },
    foregroundService: {
      start: (title) => toPromise(() => void (system.foregroundServiceTitle = title)),
      stop: () => toPromise(() => void (system.foregroundServiceTitle = null)),
    },
    appLifecycle: { subscribe: createSubscribe(system.lifecycleChanges) },
    systemShell: {
      copyText: (text) => toPromise(() => void (system.clipboardText = text)),
      openUrl: (url) => toPromise(() => system.recordEvent({ kind: 'urlOpened', url })),
      openSettingsPage: (page) => toPromise(() => system.recordEvent({ kind: 'settingsPageOpened', page })),
    },
  };
}
