import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { createTestProject } from '@dev/testing/testProjects';

import { expect, test } from './support/test';

async function createProjectInForm(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'New', exact: true }).click();
  await page.getByLabel('Project name').fill(name);
  await page.getByRole('button', { name: 'Create project' }).dblclick();
}

async function chooseProjectAction(page: Page, action: string): Promise<void> {
  await page.getByRole('button', { name: /^D demo_app|^demo_app/ }).click({ delay: 800 });
  await page.getByRole('button', { name: action }).click();
}

test('shows the uninstall reminder on the first creation only', async ({ app, page }) => {
  await app.launchServices();
  await app.open();
  await createProjectInForm(page, 'first_app');
  await page.getByRole('button', { name: 'Got it' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await createProjectInForm(page, 'second_app');

  await expect(page.getByRole('heading', { name: 'second_app' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('says beside the field that a name is taken', async ({ app, page }) => {
  await createTestProject(await app.launchServices());
  await app.open();

  await createProjectInForm(page, 'demo_app');

  await expect(page.getByText('You already have a project with this name.')).toBeVisible();
});

test('renames a project from its long-press menu', async ({ app, page }) => {
  await createTestProject(await app.launchServices());
  await app.open();

  await chooseProjectAction(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('家計簿');
  await page.getByRole('button', { name: 'Rename' }).click();

  await expect(page.getByRole('button', { name: 'Actions for 家計簿' })).toBeVisible();
});

test('deletes a project once its name is typed', async ({ app, page }) => {
  const project = await createTestProject(await app.launchServices());
  await app.open();

  await chooseProjectAction(page, 'Delete');
  await page.getByLabel('Type demo_app to confirm').fill('demo_app');
  await page.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Create your first project')).toBeVisible();
  expect(existsSync(project.rootDirectory)).toBe(false);
});

test('imports the zip that it exported', async ({ app, page }) => {
  await createTestProject(await app.launchServices());
  await app.open();
  await chooseProjectAction(page, 'Export zip');
  await page.getByRole('button', { name: 'Save to Downloads' }).click();
  await expect(page.getByText('Saved to Download/Pipit/demo_app.zip')).toBeVisible();

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import zip' }).click();
  await (await fileChooser).setFiles(join(app.system.exportDirectory, 'demo_app.zip'));

  await expect(page.getByRole('button', { name: 'Actions for demo_app_2' })).toBeVisible();
});

test('filters the list by name', async ({ app, page }) => {
  const services = await app.launchServices();
  for (const name of ['habit_tracker', 'star_runner']) await createTestProject(services, name);
  await app.open();

  await page.getByRole('searchbox').fill('STAR');

  await expect(page.getByRole('button', { name: /^Actions for/ })).toHaveAccessibleName(
    'Actions for star_runner',
  );
});
