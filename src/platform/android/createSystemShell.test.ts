import { setStringAsync } from 'expo-clipboard';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking } from 'react-native';

import { createSystemShell } from './createSystemShell';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));

const systemShell = createSystemShell('dev.pipit.ide');

test('copies text to the clipboard', async () => {
  await systemShell.copyText('token');

  expect(setStringAsync).toHaveBeenCalledWith('token');
});

test('rejects with activityNotFound when no browser opens the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No Activity found to handle Intent'));

  await expect(systemShell.openUrl('http://127.0.0.1:8080')).rejects.toMatchObject({
    code: 'activityNotFound',
  });
});

test("opens the app's own notification settings", async () => {
  await systemShell.openSettingsPage('notifications');

  expect(jest.mocked(startActivityAsync).mock.lastCall).toMatchObject([
    'android.settings.APP_NOTIFICATION_SETTINGS',
    { extra: { 'android.provider.extra.APP_PACKAGE': 'dev.pipit.ide' } },
  ]);
});

test('opens the developer options', async () => {
  await systemShell.openSettingsPage('developerOptions');

  expect(jest.mocked(startActivityAsync).mock.lastCall?.[0]).toBe(
    'android.settings.APPLICATION_DEVELOPMENT_SETTINGS',
  );
});
