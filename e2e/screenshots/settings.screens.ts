import { routes } from '@/routes';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import { expect, test } from '../support/test';

test('settings', async ({ app, page, i18n, capture }) => {
  const services = await app.launchServices();
  await services.components.installComponent('debugEngine');
  await services.settings.updateSettings({ rememberedFileManager: 'systemFiles' });
  await createProjectWithFiles(services, {
    'assets/a.png': 'a'.repeat(3e6),
    'build/app.dill': 'b'.repeat(2e7),
  });
  await app.open(routes.settings);
  const clearButton = page.getByRole('button', { name: i18n.t('settings:storage.clear.action') });
  await expect(clearButton).toBeAttached();
  await capture('settings');

  await page.getByRole('button', { name: i18n.t('settings:theme.title') }).click();
  await capture('settings-theme');
  await page.getByRole('radio', { name: i18n.t('settings:theme.system') }).click();

  const aboutButton = page.getByRole('button', { name: i18n.t('settings:about.title') });
  await aboutButton.scrollIntoViewIfNeeded();
  await capture('settings-storage');
  await clearButton.click();
  await capture('settings-clear-caches');
  await page.getByRole('button', { name: i18n.t('ui:cancel') }).click();

  await aboutButton.click();
  await capture('settings-about');
  await page.getByRole('button', { name: i18n.t('settings:licenses.title') }).click();
  await capture('settings-licenses');
  await page.getByRole('button', { name: /^@codemirror\/autocomplete/ }).click();
  await capture('settings-license-text');
});

test('extra components', async ({ app, page, i18n, capture }) => {
  const engineName = i18n.t('settings:components.debugEngine.name');
  const pressAction = (action: 'install' | 'cancel' | 'resume' | 'retry', name: string = engineName) =>
    page
      .getByRole('button', { name: i18n.t(`settings:components.actionLabels.${action}`, { name }) })
      .click();
  await (await app.launchServices()).components.installComponent('commonPlugins');
  app.system.setConditions({ downloadMode: 'corrupt' });
  await app.open(routes.components);
  await pressAction('install', i18n.t('settings:components.webPreview.name'));
  await expect(page.getByText(i18n.t('settings:components.failures.damaged'))).toBeVisible();
  await capture('components-checksum-failed');

  app.system.setConditions({ downloadMode: 'slow' });
  await pressAction('install');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[23]\d$/);
  await capture('components-downloading');
  await pressAction('cancel');
  await capture('components-paused');

  app.system.setConditions({ isOnline: false });
  await pressAction('resume');
  await capture('components-offline');

  await page.getByRole('button', { name: i18n.t('settings:components.commonPlugins.name') }).click();
  await capture('components-menu');
  await page
    .getByRole('button', { name: i18n.t('settings:components.removal.confirm'), exact: true })
    .click();
  await capture('components-remove');
});

test('low memory banner', async ({ app, page, i18n, capture }) => {
  app.system.setConditions({ totalMemoryBytes: 2.8 * 2 ** 30 });
  await app.launchServices();
  await app.open();
  await expect(page.getByText(i18n.t('setup:lowMemory', { memoryGb: 3 }))).toBeVisible();
  await capture('low-memory-banner');
});
