import { createTestApp } from '@dev/testing/createTestApp';

test('keeps a change across a restart', async () => {
  const app = await createTestApp();
  await app.settings.updateSettings({ theme: 'dark', locale: 'ja' });

  const { settings } = await app.restartApp();

  expect(settings.store.getState()).toMatchObject({ theme: 'dark', locale: 'ja' });
});

test('replaces only an invalid stored value with its default', async () => {
  const app = await createTestApp();
  await app.platform.preferenceStore.setItem('settings', JSON.stringify({ theme: 'dark', fontSize: 29 }));

  const { settings } = await app.restartApp();

  expect(settings.store.getState()).toMatchObject({ theme: 'dark', fontSize: 13 });
});

test.each([
  ['ja', 'ja'],
  ['fr', 'en'],
])('follows the system language %s with %s', async (systemLanguage, expectedLanguage) => {
  const { settings } = await createTestApp({ systemLanguage });

  expect(settings.getLanguage()).toBe(expectedLanguage);
});
