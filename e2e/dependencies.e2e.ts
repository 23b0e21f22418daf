import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { routes } from '@/routes';
import {
  cachePackages,
  createOutdatedProject,
  readPubFiles,
  saveConstraints,
} from '@dev/testing/testPackages';
import { createTestProject, writeProjectFiles } from '@dev/testing/testProjects';

import { pressButton } from './support/buttons';
import { expect, test } from './support/test';

const openTab = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const confirmDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

test('acceptance 8: adding http from Search lists it in the manifest and resolves the lock file', async ({
  app,
  page,
}) => {
  const project = await createTestProject(await app.launchServices());
  await app.open(routes.projectPage(project.id, 'dependencies'));

  await page.getByRole('searchbox').fill('http');
  await expect(page.getByRole('button', { name: /http 1\.6\.0 A composable/ })).toBeVisible();
  await pressButton(page, 'Add http');

  await expect(page.getByText('Added http')).toBeVisible();
  const { manifest, lock } = await readPubFiles(project);
  expect(manifest).toContain('\n  http: ^1.6.0\n');
  expect(lock).toMatch(/\n {2}http:\n {4}dependency: "direct main"\n[^]*?version: "1\.6\.0"/);
});

test('acceptance 9: Roll back after an update restores the manifest and the lock file', async ({
  app,
  page,
}) => {
  const project = await createOutdatedProject(await app.launchServices(), {
    http: '1.2.2',
    go_router: '14.6.0',
  });
  const originalFiles = await readPubFiles(project);
  await app.open(routes.projectPage(project.id, 'dependencies'));
  await openTab(page, 'Update');
  await page.getByRole('checkbox', { name: 'Upgrade go_router to 17.0.0' }).click();
  await pressButton(page, 'Update 2 packages');
  await expect(page.getByText('Packages updated')).toBeVisible();
  const updatedFiles = await readPubFiles(project);
  expect(updatedFiles.manifest).toContain('go_router: ^17.0.0');
  expect(updatedFiles.lock).toContain('version: "1.6.0"');

  await pressButton(page, 'Roll back');
  await confirmDialog(page, 'Roll back');

  await expect(page.getByText('Rolled back')).toBeVisible();
  expect(await readPubFiles(project)).toEqual(originalFiles);
  await expect(page.getByText('1.2.2 → 1.6.0')).toBeVisible();
});

test('Roll back names the manifest edits that it would lose', async ({ app, page }) => {
  const services = await app.launchServices();
  const project = await createOutdatedProject(services, { http: '1.2.2' });
  await services.packages.updatePackages(project, await services.packages.listUpdates(project));
  await saveConstraints(services, project, { intl: '^0.20.2' });
  await app.open(routes.projectPage(project.id, 'dependencies'));

  await openTab(page, 'Update');
  await pressButton(page, 'Roll back');

  await expect(page.getByRole('dialog')).toContainText('+ intl: ^0.20.2');
});

test('a conflicting Add explains the conflict', async ({ app, page }) => {
  const project = await createOutdatedProject(await app.launchServices(), { http: '1.6.0' });
  await app.open(routes.projectPage(project.id, 'dependencies'));

  await page.getByRole('searchbox').fill('legacy');
  await pressButton(page, 'Add http_legacy_adapter');

  await expect(page.getByRole('alert')).toContainText('Could not add http_legacy_adapter');
  await expect(page.getByText(/depends on http_parser \^3\.0\.0/)).toBeVisible();
});

test('Search says what it cannot fetch while the registry fails, and Retry recovers', async ({
  app,
  page,
}) => {
  const project = await createTestProject(await app.launchServices());
  app.system.setConditions({ registryMode: 'serverError' });
  await app.open(routes.projectPage(project.id, 'dependencies'));
  await page.getByRole('searchbox').fill('dio');
  await expect(page.getByText('Offline — needs internet to fetch dio')).toBeVisible();

  app.system.setConditions({ registryMode: 'ok' });
  await pressButton(page, 'Retry');

  await expect(page.getByRole('button', { name: 'Add dio' })).toBeVisible();
});

test('Search aborts the request for a query that the user has replaced', async ({ app, page }) => {
  const project = await createTestProject(await app.launchServices());
  app.system.setConditions({ registryMode: 'timeout' });
  await app.open(routes.projectPage(project.id, 'dependencies'));
  const firstRequest = page.waitForRequest(/q=ht$/);
  await page.getByRole('searchbox').fill('ht');
  await firstRequest;

  const abortedRequest = page.waitForEvent('requestfailed', { timeout: 10_000 });
  await page.getByRole('searchbox').fill('http');

  expect((await abortedRequest).url()).toMatch(/q=ht$/);
});

test('a cached package is added offline from Installed', async ({ app, page }) => {
  const services = await app.launchServices();
  const project = await createTestProject(services);
  await cachePackages(services, ['mocktail-1.0.4']);
  app.system.setConditions({ isOnline: false });
  await app.open(routes.projectPage(project.id, 'dependencies'));

  await openTab(page, 'Installed');
  await pressButton(page, /mocktail 1\.0\.4/);
  await pressButton(page, 'Add to dev_dependencies');

  await expect(page.getByRole('button', { name: /mocktail 1\.0\.4 Dev · demo_app/ })).toBeVisible();
});

test('a role chip hides the cached packages of other roles', async ({ app, page }) => {
  const services = await app.launchServices();
  const project = await createTestProject(services);
  await cachePackages(services, ['sqflite-2.4.2', 'freezed-3.2.3']);
  await app.open(routes.projectPage(project.id, 'dependencies'));

  await openTab(page, 'Installed');
  await openTab(page, 'Codegen');

  await expect(page.getByRole('button', { name: /freezed 3\.2\.3/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /sqflite/ })).toBeHidden();
});

test('removing a cached version in use lists its projects first', async ({ app, page }) => {
  const services = await app.launchServices();
  await createOutdatedProject(services, { intl: '0.19.0' }, 'other_app');
  const project = await createTestProject(services);
  await app.open(routes.projectPage(project.id, 'dependencies'));
  await openTab(page, 'Installed');
  await pressButton(page, /intl 0\.19\.0/);

  await pressButton(page, 'Remove from device');
  await expect(page.getByRole('dialog')).toContainText('• other_app');
  await confirmDialog(page, 'Remove');

  await expect(page.getByRole('button', { name: /intl 0\.19\.0/ })).toBeHidden();
});

test('Generate code asks for trust before it runs build_runner', async ({ app, page }) => {
  const services = await app.launchServices();
  const sourceDirectory = join(services.directories.staging, 'imported');
  await writeProjectFiles(
    services,
    { rootDirectory: sourceDirectory },
    {
      'pubspec.yaml':
        'name: imported\nenvironment:\n  sdk: ^3.10.0\ndev_dependencies:\n  build_runner: any\n',
      'lib/user.dart': "part 'user.g.dart';\n",
    },
  );
  const project = await services.projects.addExternalProject(sourceDirectory, 'imported', '');
  await app.open(routes.projectPage(project.id, 'dependencies'));

  await pressButton(page, 'Generate code');
  await confirmDialog(page, 'Trust and continue');

  await expect(page.getByText('Code generated')).toBeVisible({ timeout: 90_000 });
  expect(existsSync(join(project.appDirectory, 'lib/user.g.dart'))).toBe(true);
});
