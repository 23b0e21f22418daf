import { join } from 'node:path';

import { routes } from '@/routes';
import { createProjectWithFiles, createTestProject } from '@dev/testing/testProjects';

import { expect, test } from '../support/test';

test('first project', async ({ app, page, i18n, capture }) => {
  await app.launchServices();
  await app.open();
  await expect(page.getByText(i18n.t('projects:empty.title'))).toBeVisible();
  await capture('projects-empty');

  await page.getByRole('button', { name: i18n.t('projects:new'), exact: true }).click();
  await page.getByLabel(i18n.t('projects:create.name')).fill('My App');
  await page.getByLabel(i18n.t('projects:create.organization')).fill('in.example');
  await capture('projects-new-invalid');

  await page.getByLabel(i18n.t('projects:create.name')).fill('habit_tracker');
  await page.getByLabel(i18n.t('projects:create.organization')).fill('com.example');
  await capture('projects-new');

  await page.getByRole('button', { name: i18n.t('projects:create.submit') }).click();
  await expect(page.getByText(i18n.t('projects:uninstallReminder.title'))).toBeVisible();
  await capture('projects-uninstall-reminder');
});

test('project list', async ({ app, page, i18n, capture }) => {
  const services = await app.launchServices();
  await createProjectWithFiles(
    services,
    { 'pubspec.yaml': 'name: a\n' },
    'a_project_with_a_very_long_name_that_must_fit',
  );
  for (const name of ['recipe_box', 'star_runner', 'habit_tracker']) await createTestProject(services, name);
  await app.open();
  const openMenu = () =>
    page.getByRole('button', { name: i18n.t('projects:menu.open', { name: 'recipe_box' }) }).click();
  const cancel = () => page.getByRole('button', { name: i18n.t('ui:cancel') }).click();
  await expect(page.getByText('habit_tracker')).toBeVisible();
  await capture('projects-list');

  await openMenu();
  await capture('projects-menu');
  await page.getByRole('button', { name: i18n.t('projects:menu.rename') }).click();
  await capture('projects-rename');
  await cancel();

  await openMenu();
  await page.getByRole('button', { name: i18n.t('projects:menu.delete') }).click();
  await capture('projects-delete');
  await cancel();

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: i18n.t('projects:importZip') }).click();
  await (await fileChooser).setFiles(join(services.directories.projects, 'recipe_box', 'pubspec.yaml'));
  await expect(page.getByText(i18n.t('projects:importFailed'))).toBeVisible();
  await capture('projects-import-failed');
});

test('workspace', async ({ app, page, i18n, capture }) => {
  const project = await createTestProject(await app.launchServices(), 'habit_tracker');
  await app.open(routes.workspace(project.id));
  await expect(page.getByRole('heading', { name: 'habit_tracker' })).toBeVisible();
  await capture('workspace');

  const filesTab = page.getByRole('tab', { name: i18n.t('workspace:panes.files') });
  if (await filesTab.isVisible()) await filesTab.click();
  await expect(page.getByRole('button', { name: 'pubspec.yaml', exact: true })).toBeVisible();
  await capture('workspace-files');

  await page.getByRole('searchbox', { name: i18n.t('workspace:search.label') }).fill('main');
  await capture('workspace-search-names');
  await page.getByRole('radio', { name: i18n.t('workspace:search.text') }).click();
  await capture('workspace-search-text');

  await page.getByRole('button', { name: i18n.t('workspace:menu.open') }).click();
  await capture('workspace-menu');
});

test('unknown route', async ({ app, page, i18n, capture }) => {
  await app.launchServices();
  await app.open('/projects/deleted');
  await expect(page.getByText(i18n.t('notFound.title'))).toBeVisible();
  await capture('not-found');
});
