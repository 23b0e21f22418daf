import { existsSync, readdirSync, rmSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { routes } from '@/routes';

import { pressButton } from './support/buttons';
import { APK_NAME, openFinishedBuild } from './support/handoff';
import { type AppDriver, expect, test } from './support/test';

const listEventKinds = (app: AppDriver) => app.system.eventLog.map(({ kind }) => kind);

async function chooseExplorer(page: Page) {
  await page.getByRole('button', { name: /^Explorer/ }).click();
}

test('opens the system Files app on a copy, and says where it is', async ({ app, page }) => {
  await openFinishedBuild(app);

  await pressButton(page, 'Open APK');

  await expect(page.getByText(`Saved to Download/Pipit/${APK_NAME}`)).toBeVisible();
  expect(listEventKinds(app)).toEqual(['fileExported', 'exportDirectoryOpened']);
});

test('opens the only file manager without asking', async ({ app, page }) => {
  const path = await openFinishedBuild(app, { hasSystemFilesApp: false, fileManagers: ['Explorer'] });

  await pressButton(page, 'Open APK');

  await expect
    .poll(() => app.system.eventLog)
    .toEqual([{ kind: 'apkViewed', path, viewerLabel: 'Explorer' }]);
});

test('exports one copy on a double tap', async ({ app, page }) => {
  await openFinishedBuild(app);

  await page.getByRole('button', { name: 'Open APK' }).dblclick();

  await expect(page.getByText(/^Saved to/)).toBeVisible();
  expect(readdirSync(app.system.exportDirectory)).toEqual([APK_NAME]);
});

test('explains the remaining taps only the first time', async ({ app, page }) => {
  const conditions = { hasSystemFilesApp: false, fileManagers: ['Explorer'] };
  await openFinishedBuild(app, conditions, { hasSeenHandoffExplanation: false });
  await pressButton(page, 'Open APK');
  await pressButton(page, 'Open Explorer');

  await pressButton(page, 'Open APK');

  await expect.poll(() => listEventKinds(app)).toEqual(['apkViewed', 'apkViewed']);
});

test('asks among several file managers each time by default', async ({ app, page }) => {
  await openFinishedBuild(app, { fileManagers: ['Explorer'] });
  await pressButton(page, 'Open APK');
  await chooseExplorer(page);

  await pressButton(page, 'Open APK');

  await expect(page.getByRole('dialog', { name: 'Open with' })).toBeVisible();
  expect(listEventKinds(app)).toEqual(['apkViewed']);
});

test('uses the remembered file manager without asking', async ({ app, page }) => {
  await openFinishedBuild(app, { fileManagers: ['Explorer'] });
  await pressButton(page, 'Open APK');
  await page.getByRole('checkbox', { name: 'Always use the one I choose' }).click();
  await chooseExplorer(page);

  await pressButton(page, 'Open APK');

  await expect.poll(() => listEventKinds(app)).toEqual(['apkViewed', 'apkViewed']);
});

test('forgets the remembered file manager in Settings', async ({ app, page }) => {
  await (await app.launchServices()).settings.updateSettings({ rememberedFileManager: 'systemFiles' });
  await app.open(routes.settings);

  await pressButton(page, 'Ask again');

  await expect(page.getByText('Choice remembered')).toBeHidden();
});

for (const [label, eventKind] of [
  ['Export to Downloads', 'fileExported'],
  ['Share', 'fileShared'],
] as const) {
  test(`offers ${label} when no file manager is found`, async ({ app, page }) => {
    await openFinishedBuild(app, { hasSystemFilesApp: false });
    await pressButton(page, 'Open APK');

    await page
      .getByRole('dialog', { name: 'No file manager found' })
      .getByRole('button', { name: label })
      .click();

    await expect.poll(() => listEventKinds(app)).toEqual([eventKind]);
  });
}

test('shows the shortfall when the export does not fit', async ({ app, page }) => {
  await openFinishedBuild(app, { freeBytes: 500_000 });

  await pressButton(page, 'Export to Downloads');

  await expect(page.getByText('Not enough storage. Free up 1.5 MB and try again.')).toBeVisible();
  expect(existsSync(app.system.exportDirectory)).toBe(false);
});

test('offers Build again when the file is missing', async ({ app, page }) => {
  rmSync(await openFinishedBuild(app));
  await pressButton(page, 'Open APK');

  await pressButton(page, 'Build again');

  await expect(page.getByRole('heading', { name: 'Build #2' })).toBeVisible();
});
