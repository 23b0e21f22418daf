import { routes } from '@/routes';
import { cachePackages, createOutdatedProject, saveConstraints } from '@dev/testing/testPackages';
import { createTestProject, writeProjectFiles } from '@dev/testing/testProjects';

import { expect, test } from '../support/test';

const OUTDATED_VERSIONS = { http: '1.2.2', go_router: '14.6.0', intl: '0.19.0', provider: '6.1.2' };

test('search', async ({ app, page, i18n, capture }) => {
  const t = i18n.getFixedT(null, 'dependencies');
  const project = await createOutdatedProject(await app.launchServices(), { http: '1.6.0' });
  await app.open(routes.projectPage(project.id, 'dependencies'));
  await expect(page.getByText(t('search.introTitle'))).toBeVisible();
  await capture('dependencies-search-intro');

  await page.getByRole('searchbox').fill('http');
  await expect(page.getByText('An HTTP client')).toBeVisible();
  await capture('dependencies-search-results');

  await page.getByText('An HTTP client').click();
  await capture('dependencies-search-details');
  await page.getByRole('button', { name: i18n.t('ui:close') }).click();

  await page.getByRole('button', { name: t('search.addLabel', { name: 'http_legacy_adapter' }) }).click();
  await expect(page.getByText(t('errors.versionConflict'))).toBeVisible();
  await capture('dependencies-add-conflict');

  await page.getByRole('button', { name: t('operation.showLog') }).click();
  await capture('dependencies-log');
  await page.getByRole('button', { name: i18n.t('ui:close') }).click();

  app.system.setConditions({ registryMode: 'timeout' });
  await page.getByRole('button', { name: t('search.addLabel', { name: 'dio' }) }).click();
  await capture('dependencies-adding');
  await page.getByRole('button', { name: i18n.t('ui:cancel'), exact: true }).click();

  await page.getByRole('searchbox').fill('slow');
  await capture('dependencies-search-loading');

  app.system.setConditions({ registryMode: 'ok' });
  await page.getByRole('searchbox').fill('nothing');
  await expect(page.getByText(t('search.emptyMessage'))).toBeVisible();
  await capture('dependencies-search-empty');

  app.system.setConditions({ isOnline: false });
  await expect(page.getByText(t('search.offlineHint'))).toBeVisible();
  await capture('dependencies-search-offline');
});

test('installed', async ({ app, page, i18n, capture }) => {
  const t = i18n.getFixedT(null, 'dependencies');
  const services = await app.launchServices();
  await createOutdatedProject(services, { http: '1.2.2', shared_preferences: '2.5.3' }, 'recipe_box');
  const project = await createOutdatedProject(
    services,
    { http: '1.2.2', build_runner: '2.10.4' },
    'habit_tracker',
  );
  await cachePackages(services, ['http-0.13.6', 'freezed-3.2.3']);
  await app.open(routes.projectPage(project.id, 'dependencies'));
  await page.getByRole('radio', { name: t('tabs.installed') }).click();
  await expect(page.getByRole('button', { name: t('cache.removeUnused') })).toBeVisible();
  await capture('dependencies-installed');

  await page.getByRole('button', { name: /^async/ }).hover();
  await page.mouse.wheel(0, 450);
  await capture('dependencies-installed-cache');

  await page.getByRole('button', { name: /^http 1\.2\.2/ }).click();
  await capture('dependencies-cached-version');

  await page.getByRole('button', { name: t('cache.removeVersion') }).click();
  await capture('dependencies-remove-used-version');
});

test('update', async ({ app, page, i18n, capture }) => {
  const t = i18n.getFixedT(null, 'dependencies');
  const project = await createOutdatedProject(await app.launchServices(), OUTDATED_VERSIONS);
  await app.open(routes.projectPage(project.id, 'dependencies'));
  await page.getByRole('radio', { name: t('tabs.update') }).click();
  await page.getByRole('checkbox', { name: 'intl' }).click();
  await capture('dependencies-update-preview');

  await page.getByRole('checkbox', { name: 'go_router' }).click();
  await page.getByRole('button', { name: t('update.action', { count: 4 }) }).click();
  await expect(page.getByText(t('update.upToDateTitle'))).toBeVisible();
  await capture('dependencies-updated');

  await page.getByText(t('backups.summary', { count: 4 })).click();
  await capture('dependencies-backup');

  await saveConstraints(await app.launchServices(), project, { dio: '^5.9.0' });
  app.system.setConditions({ isOnline: false });
  await app.open(routes.projectPage(project.id, 'dependencies'));
  await page.getByRole('radio', { name: t('tabs.update') }).click();
  await capture('dependencies-update-offline');

  await page.getByRole('button', { name: t('backups.rollBack') }).click();
  await capture('dependencies-roll-back-lost-edits');
});

test('invalid manifest', async ({ app, page, i18n, capture }) => {
  const services = await app.launchServices();
  const project = await createTestProject(services);
  await writeProjectFiles(services, project, { 'pubspec.yaml': 'name: demo_app\ndependencies: [\n' });
  await app.open(routes.projectPage(project.id, 'dependencies'));

  await page.getByRole('radio', { name: i18n.t('dependencies:tabs.installed') }).click();
  await expect(page.getByText(i18n.t('dependencies:installed.invalidManifest'))).toBeVisible();

  await capture('dependencies-invalid-manifest');
});

test('unresolved offline', async ({ app, page, i18n, capture }) => {
  const services = await app.launchServices();
  const project = await createTestProject(services);
  app.system.setConditions({ isOnline: false });
  await saveConstraints(services, project, { http: '^1.6.0' });
  await app.open(routes.projectPage(project.id, 'dependencies'));

  await page.getByRole('radio', { name: i18n.t('dependencies:tabs.installed') }).click();
  await expect(page.getByText(i18n.t('dependencies:operation.resolveFailed'))).toBeVisible();

  await capture('dependencies-unresolved-offline');
});
