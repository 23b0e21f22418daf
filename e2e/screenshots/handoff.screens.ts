import { rmSync } from 'node:fs';

import { openFinishedBuild } from '../support/handoff';
import { expect, test } from '../support/test';

test('every branch of Open APK', async ({ app, page, i18n, capture }) => {
  const conditions = { fileManagers: ['Explorer', 'Total Commander'] };
  const apkPath = await openFinishedBuild(app, conditions, { hasSeenHandoffExplanation: false });
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const openApkAndCapture = async (dialogTitle: string, screenshotName: string) => {
    await pressButton(i18n.t('build:details.openApk'));
    await expect(page.getByRole('dialog', { name: dialogTitle })).toBeVisible();
    await capture(screenshotName);
  };

  await openApkAndCapture(i18n.t('handoff:choice.title'), 'handoff-choice');
  await page.getByRole('button', { name: /^Explorer/ }).click();
  await capture('handoff-steps-file-manager');
  await pressButton(i18n.t('ui:close'));

  app.system.setConditions({ fileManagers: [] });
  await openApkAndCapture(i18n.t('handoff:steps.title'), 'handoff-steps-system-files');
  await pressButton(i18n.t('handoff:steps.open', { appName: i18n.t('handoff:systemFiles') }));
  await expect(page.getByRole('status')).toBeVisible();
  await capture('handoff-exported');

  app.system.setConditions({ freeBytes: 500_000 });
  await pressButton(i18n.t('build:details.export'));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('handoff-export-no-space');

  app.system.setConditions({ hasSystemFilesApp: false });
  await openApkAndCapture(i18n.t('handoff:errors.noFileManager'), 'handoff-no-file-manager');
  await pressButton(i18n.t('ui:cancel'));

  rmSync(apkPath);
  await openApkAndCapture(i18n.t('handoff:errors.artifactMissing'), 'handoff-missing-file');
});
