import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { routes } from '@/routes';
import type { Project } from '@/services/projects/Project';
import { createTestProject } from '@dev/testing/testProjects';

import { getActiveLineNumber, getEditorContent, replaceInEditor } from './support/editor';
import { type AppDriver, expect, test } from './support/test';

const TABLET = { width: 1280, height: 800 };

async function openWorkspace(app: AppDriver): Promise<Project> {
  const project = await createTestProject(await app.launchServices());
  await app.open(routes.workspace(project.id));
  return project;
}

async function chooseFileAction(page: Page, fileName: string, action: string): Promise<void> {
  await page.getByRole('tab', { name: 'Files' }).click();
  await page.getByRole('button', { name: `Actions for ${fileName}`, exact: true }).click();
  await page.getByRole('button', { name: action, exact: true }).click();
}

test('creates a file and opens it', async ({ app, page }) => {
  await openWorkspace(app);

  await chooseFileAction(page, 'lib', 'New file');
  await page.getByRole('textbox', { name: 'Name' }).fill('streak.dart');
  await page.getByRole('button', { name: 'Create' }).click();

  await expect(page.getByRole('tab', { name: /streak\.dart/, selected: true })).toBeVisible();
});

test('moves a file to a directory chosen by browsing', async ({ app, page }) => {
  const project = await openWorkspace(app);

  await chooseFileAction(page, 'README.md', 'Move');
  await page.getByRole('dialog').getByRole('button', { name: 'test' }).click();
  await expect(page.getByText('demo_app/test')).toBeVisible();
  await page.getByRole('button', { name: 'Move here' }).click();

  await expect.poll(() => existsSync(join(project.rootDirectory, 'test/README.md'))).toBe(true);
});

test('removes a deleted file from the tree', async ({ app, page }) => {
  await openWorkspace(app);

  await chooseFileAction(page, 'README.md', 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete README.md?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByText('Deleted README.md')).toBeVisible();
  await expect(page.getByRole('button', { name: 'README.md', exact: true })).toHaveCount(0);
});

test('opens a search result at its line', async ({ app, page }) => {
  await openWorkspace(app);
  await page.getByRole('tab', { name: 'Files' }).click();
  await page.getByRole('searchbox').fill('runApp(');
  await page.getByRole('radio', { name: 'Text' }).click();
  const result = page.getByText(/^lib\/main\.dart:\d+$/);
  const expectedLineNumber = Number((await result.innerText()).split(':')[1]);

  await result.click();

  await expect.poll(() => getActiveLineNumber(page)).toBe(expectedLineNumber);
});

test('keeps the same editor and its unsaved text when a phone unfolds', async ({ app, page }) => {
  await openWorkspace(app);
  await replaceInEditor(page, 'runApp', 'unsavedText');
  const editorElement = await getEditorContent(page).elementHandle();

  await page.setViewportSize(TABLET);

  await expect(page.getByRole('button', { name: 'pubspec.yaml', exact: true })).toBeVisible();
  expect(await editorElement.evaluate((element) => element.isConnected && element.textContent)).toContain(
    'unsavedText',
  );
});

test('remembers a dragged pane width after a restart', async ({ app, page }) => {
  await page.setViewportSize(TABLET);
  const project = await openWorkspace(app);
  const splitter = page.getByRole('slider', { name: 'Width of Files' });
  await splitter.hover();
  await page.mouse.down();
  await page.mouse.move(360, 400, { steps: 10 });
  // In a browser, Gesture Handler skips the move that leaves its view, so the drag ends with one more.
  await page.mouse.move(360, 401);
  await page.mouse.up();
  await expect(splitter).toHaveAttribute('aria-valuenow', '360');

  await app.open(routes.workspace(project.id));

  await expect(splitter).toHaveAttribute('aria-valuenow', '360');
});
