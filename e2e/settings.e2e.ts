import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { routes } from '@/routes';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import { expect, test } from './support/test';

test('acceptance 12: Japanese and the dark theme persist after a restart', async ({ app, page }) => {
  await app.launchServices();
  await app.open(routes.settings);
  await page.getByRole('button', { name: /^Theme/ }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();

  await app.open(routes.settings);

  await expect(page.getByRole('button', { name: /^テーマ/ })).toContainText('ダーク');
  await expect(page.getByRole('heading', { name: '設定' })).toHaveCSS('color', 'rgb(250, 250, 250)');
});

test('shows the editor font size in the sample', async ({ app, page }) => {
  await app.launchServices();
  await app.open(routes.settings);

  await page.getByRole('button', { name: 'Increase Editor font size' }).click();

  await expect(page.getByText("'Hello, Pipit!'", { exact: true })).toHaveCSS('font-size', '14px');
});

test('installs a component on Retry after a checksum failure', async ({ app, page }) => {
  await app.launchServices();
  app.system.setConditions({ downloadMode: 'corrupt' });
  await app.open(routes.components);
  await page.getByRole('button', { name: 'Install Debug engine' }).click();
  await expect(page.getByText('Download was damaged')).toBeVisible();

  app.system.setConditions({ downloadMode: 'ok' });
  await page.getByRole('button', { name: 'Retry Debug engine' }).click();

  await expect(page.getByRole('button', { name: /^Debug engine/ })).toContainText('Installed');
});

test('says what needs internet when a component is installed offline', async ({ app, page }) => {
  await app.launchServices();
  app.system.setConditions({ isOnline: false });
  await app.open(routes.components);

  await page.getByRole('button', { name: 'Install Web preview' }).click();

  await expect(page.getByText('Offline — needs internet to fetch Web preview')).toBeVisible();
});

test('removes a component after a confirmation', async ({ app, page }) => {
  await (await app.launchServices()).components.installComponent('debugEngine');
  await app.open(routes.components);

  await page.getByRole('button', { name: /^Debug engine/ }).click();
  await page.getByRole('button', { name: 'Remove' }).click();
  await page
    .getByRole('dialog', { name: 'Remove Debug engine?' })
    .getByRole('button', { name: 'Remove' })
    .click();

  await expect(page.getByRole('button', { name: 'Install Debug engine' })).toBeVisible();
});

test('clears the build caches', async ({ app, page }) => {
  const project = await createProjectWithFiles(await app.launchServices(), {
    'build/app.dill': 'x'.repeat(2000),
  });
  await app.open(routes.settings);

  await page.getByRole('button', { name: 'Clear build caches' }).click();
  await page.getByRole('button', { name: 'Clear', exact: true }).click();

  await expect(page.getByText('Freed 2 KB')).toBeVisible();
  expect(existsSync(join(project.rootDirectory, 'build'))).toBe(false);
});
