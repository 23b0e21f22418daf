import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { routes } from '@/routes';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import { pressButton } from './support/buttons';
import {
  getActiveLineNumber,
  getEditorContent,
  getEditorTab,
  replaceInEditor,
  saveEditor,
  selectInEditor,
} from './support/editor';
import { type AppDriver, expect, test } from './support/test';

/** Opens a tab for each file. The last one is active. */
async function openFiles(app: AppDriver, files: Record<string, string>) {
  const services = await app.launchServices();
  const project = await createProjectWithFiles(services, files);
  const getPath = (relativePath: string) => join(project.rootDirectory, relativePath);
  for (const relativePath of Object.keys(files))
    await services.editor.openFile(project, getPath(relativePath));
  await services.editor.getSession(project).storeTabs();
  await app.open(routes.workspace(project.id));
  return { project, getPath, readText: (relativePath: string) => readFile(getPath(relativePath), 'utf8') };
}

async function chooseFromMenu(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Editor menu');
  await pressButton(page, name);
}

const numberedLines = Array.from({ length: 500 }, (_, index) => `line ${index + 1}`).join('\n');

test('saves an edit and keeps the BOM and CRLF', async ({ app, page }) => {
  const { readText } = await openFiles(app, { 'a.txt': '\uFEFFone\r\n' });

  await replaceInEditor(page, 'one', '一\n二');
  await expect(getEditorTab(page, 'a.txt, unsaved')).toBeVisible();
  await saveEditor(page);

  expect(await readText('a.txt')).toBe('\uFEFF一\r\n二\r\n');
});

test('types, moves and saves through the key row', async ({ app, page }) => {
  const { readText } = await openFiles(app, { 'a.kt': '' });
  await getEditorContent(page).pressSequentially('f');

  for (const key of ['(', 'Right', ';', 'Tab', 'Save']) await pressButton(page, key);

  await expect.poll(() => readText('a.kt')).toBe('  f();');
  await expect(getEditorContent(page)).toBeFocused();
});

test('keeps an undo history for each tab', async ({ app, page }) => {
  await openFiles(app, { 'a.txt': 'first', 'b.txt': 'second' });
  await replaceInEditor(page, 'second', 'edited b');
  await getEditorTab(page, 'a.txt').click();
  await replaceInEditor(page, 'first', 'edited a');
  await getEditorTab(page, 'b.txt, unsaved').click();

  await getEditorContent(page).press('Control+z');

  await expect(getEditorContent(page)).toHaveText('second');
  await expect(getEditorTab(page, 'b.txt')).toBeVisible();
  await expect(getEditorTab(page, 'a.txt, unsaved')).toBeVisible();
});

test('replaces every match', async ({ app, page }) => {
  await openFiles(app, { 'a.txt': 'a.b axb a.b' });
  await chooseFromMenu(page, 'Find and replace');
  await page.getByRole('textbox', { name: 'Find' }).fill('a.b');
  await expect(page.getByText('1/2')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Replace' }).click();
  await page.getByRole('textbox', { name: 'Replace with' }).fill('$1\\n');

  await pressButton(page, 'All');

  await expect(getEditorContent(page)).toHaveText('$1\\n axb $1\\n');
});

test('goes to a line', async ({ app, page }) => {
  await openFiles(app, { 'a.txt': numberedLines });
  await getEditorContent(page).press('Control+g');

  await page.getByLabel('Line number').fill('321');
  await pressButton(page, 'Go');

  await expect(page.getByText('line 321')).toBeInViewport();
  await expect(getEditorContent(page)).toBeFocused();
});

test('keeps the scroll position across tabs and panes', async ({ app, page }) => {
  await openFiles(app, { 'b.txt': '', 'a.txt': numberedLines });
  await selectInEditor(page, 'line 321');

  for (const name of ['b.txt', 'a.txt', 'Files', 'Code']) await getEditorTab(page, name).click();

  await expect(page.locator('.cm-activeLine')).toBeInViewport();
  expect(await getActiveLineNumber(page)).toBe(321);
});

test('keeps the cursor in view when the keyboard shrinks the editor', async ({ app, page }) => {
  await openFiles(app, { 'a.txt': numberedLines });
  await page.getByText('line 28', { exact: true }).click();

  await page.setViewportSize({ width: 412, height: 500 });

  await expect(page.locator('.cm-activeLine')).toBeInViewport();
});

test('folds a Dart block', async ({ app, page }) => {
  await openFiles(app, { 'a.dart': 'void main() {\n  print(1);\n\n  print(2);\n}\n' });

  await page.locator('.cm-foldMarker:visible').click();

  await expect(getEditorContent(page)).toHaveText('void main() {…}');
});

test('wraps long lines', async ({ app, page }) => {
  await openFiles(app, { 'a.md': 'word '.repeat(100) });

  await chooseFromMenu(page, 'Wrap long lines');

  await expect.poll(async () => (await getEditorContent(page).boundingBox())?.width).toBeLessThan(412);
});

for (const [name, text, token] of [
  ['a.dart', 'sealed class A {}', 'sealed'],
  ['a.yaml', 'name: app', 'name'],
  ['a.kts', 'val a = b', 'val'],
  ['a.gradle', 'def a = b', 'def'],
  ['a.xml', '<manifest />', 'manifest'],
  ['a.json', '[true]', 'true'],
  ['a.md', 'a `code` b', 'code'],
] as const) {
  test(`highlights ${name}`, async ({ app, page }) => {
    await openFiles(app, { [name]: text });

    await expect(getEditorContent(page).locator('span').getByText(token, { exact: true })).not.toHaveCSS(
      'color',
      'rgb(24, 24, 27)',
    );
  });
}

test('restores a draft and its cursor line after an app kill', async ({ app, page }) => {
  const { project, readText } = await openFiles(app, { 'a.txt': numberedLines });
  await replaceInEditor(page, 'line 321', 'draft');
  // Longer than the interval at which drafts are stored.
  await page.waitForTimeout(2000);

  await app.open(routes.workspace(project.id));

  await expect(page.getByText('draft', { exact: true })).toBeInViewport();
  expect(await getActiveLineNumber(page)).toBe(321);
  expect(await readText('a.txt')).toBe(numberedLines);
});

test('says why a save failed, and saves once there is space', async ({ app, page }) => {
  const { readText } = await openFiles(app, { 'a.txt': 'one' });
  await replaceInEditor(page, 'one', 'two');
  app.system.setConditions({ isDiskFull: true });

  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('The storage is full');
  app.system.setConditions({ isDiskFull: false });
  await pressButton(page, 'Save again');

  await expect.poll(() => readText('a.txt')).toBe('two');
});

test('asks when a dirty file changed on disk, and can undo the reload', async ({ app, page }) => {
  const { getPath } = await openFiles(app, { 'a.txt': 'one' });
  await replaceInEditor(page, 'one', 'mine');
  await writeFile(getPath('a.txt'), 'external');
  app.system.lifecycleChanges.emit('foreground');

  await pressButton(page, 'Load the new version');
  await expect(getEditorContent(page)).toHaveText('external');
  await getEditorContent(page).press('Control+z');

  await expect(getEditorContent(page)).toHaveText('mine');
});

test('asks before closing a dirty tab', async ({ app, page }) => {
  const { readText } = await openFiles(app, { 'a.txt': 'one' });
  await replaceInEditor(page, 'one', 'two');

  await pressButton(page, 'Close a.txt');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('No file is open')).toBeVisible();
  expect(await readText('a.txt')).toBe('two');
});
