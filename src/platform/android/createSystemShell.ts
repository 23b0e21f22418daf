import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import type { SystemSettingsPage, SystemShell } from '../system';
import { mapErrorsWithoutResult } from './mapErrors';
import { startActivity } from './startActivity';

export function createSystemShell(applicationId: string): SystemShell {
  const settingsPageOpeners: Record<SystemSettingsPage, () => Promise<void>> = {
    notifications: () =>
      startActivity('android.settings.APP_NOTIFICATION_SETTINGS', {
        extra: { 'android.provider.extra.APP_PACKAGE': applicationId },
      }),
    developerOptions: () => startActivity('android.settings.APPLICATION_DEVELOPMENT_SETTINGS'),
  };
  return {
    copyText: (text) => mapErrorsWithoutResult(() => setStringAsync(text)),
    openUrl: (url) =>
      mapErrorsWithoutResult(
        () => Linking.openURL(url),
        () => 'activityNotFound',
      ),
    openSettingsPage: (page) => settingsPageOpeners[page](),
  };
}
