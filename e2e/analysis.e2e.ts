import type { Page } from '@playwright/test';

import { routes } from '@/routes';
import { createTestProject, writeProjectFiles } from '@dev/testing/testProjects';

import {
  getActiveLineNumber,
  getEditorContent,
  getEditorTab,
  killLanguageServer,
  replaceInEditor,
  selectInEditor,
  tapWord,
} from './support/editor';
import { type AppDriver, expect, test } from './support/test';

function showPane(page: Page, name: 'Code' | 'Problems'): Promise<void> {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

/** Opens the App template, or `mainText` in its place, and waits for the first analysis. */
async function openAnalyzedProject(app: AppDriver, page: Page, mainText?: string): Promise<void> {
  const services = await app.launchServices();
  const project = await createTestProject(services);
  if (mainText) {
    await writeProjectFiles(services, project, { 'lib/main.dart': mainText, 'test/widget_test.dart': '' });
  }
  await app.open(routes.workspace(project.id));
  await showPane(page, 'Problems');
  await expect(page.getByText(/^No problems$|^\d+ (error|warning|hint)/)).toBeVisible();
  await showPane(page, 'Code');
}

async function pressToolbarButton(page: Page, word: string, name: string): Promise<void> {
  await tapWord(page, word);
  await page.getByRole('toolbar', { name: 'At the cursor' }).getByRole('button', { name }).click();
}

test('acceptance 1: a new App project opens offline with no analysis errors', async ({ app, page }) => {
  app.system.setConditions({ isOnline: false });
  await app.open();
  await page.getByRole('button', { name: 'Unpack the tools' }).click();
  await page.getByRole('button', { name: 'Go to Projects' }).click();

  await page.getByRole('button', { name: 'New', exact: true }).click();
  await page.getByLabel('Project name').fill('demo_app');
  await page.getByRole('radio', { name: /^App/ }).click();
  await page.getByRole('button', { name: 'Create project' }).click();
  await page.getByRole('button', { name: 'Got it' }).click();

  await expect(getEditorTab(page, 'main.dart')).toBeVisible();
  await expect(getEditorContent(page)).toContainText('runApp(const MainApp())');
  await showPane(page, 'Problems');
  await expect(page.getByRole('heading', { name: 'No problems' })).toBeVisible();
  expect(app.system.commandLog).toContainEqual(expect.arrayContaining(['language-server']));
});

test('a typed error appears in Problems, leads to its line, and goes when fixed', async ({ app, page }) => {
  await openAnalyzedProject(app, page);
  await selectInEditor(page, "'Increment'");
  await page.keyboard.type('42');
  await page.keyboard.press('Control+Home');

  await page.getByRole('tab', { name: 'Problems, 1' }).click();
  await page.getByRole('button', { name: /The argument type 'int' can't be assigned/ }).click();
  await expect(page.locator('.cm-lintRange-error')).toBeInViewport();
  await expect(page.locator('.cm-activeLine')).toContainText('tooltip: 42');

  await replaceInEditor(page, '42', "'Add'");
  await showPane(page, 'Problems');
  await expect(page.getByRole('heading', { name: 'No problems' })).toBeVisible();
});

test('completes a name and adds its import', async ({ app, page }) => {
  await openAnalyzedProject(app, page, 'final value = 0;\n');
  await selectInEditor(page, '0');
  await page.keyboard.type('sqr');

  await page.getByRole('option', { name: /^sqrt\(/ }).click();
  await page.keyboard.type('2');

  await expect(getEditorContent(page)).toHaveText("import 'dart:math';final value = sqrt(2);");
});

test('indents a multi-line completion once', async ({ app, page }) => {
  await openAnalyzedProject(app, page, 'void main() {\n  here;\n}\n');
  await selectInEditor(page, 'here;');
  await page.keyboard.type('while');

  await page.getByRole('option', { name: 'while', exact: true }).last().click();

  await expect
    .poll(() => page.locator('.cm-line').allTextContents())
    .toEqual(['void main() {', '  while (condition) {', '    ', '  }', '}', '']);
});

test('shows documentation as text', async ({ app, page }) => {
  await openAnalyzedProject(app, page, '/// Uses <b>tags</b>.\nint compute() => 1;\n');

  await pressToolbarButton(page, 'compute', 'Info');

  await expect(page.getByRole('tooltip').first()).toHaveText('int compute()Uses <b>tags</b>.');
});

test('goes to a definition in the SDK, which cannot be edited', async ({ app, page }) => {
  await openAnalyzedProject(app, page, 'void main() => print(1);\n');

  await pressToolbarButton(page, 'print', 'Definition');
  await expect(page.getByText('Read-only.')).toBeVisible();
  await getEditorContent(page).pressSequentially('x');

  await expect(page.locator('.cm-activeLine')).toContainText('void print(');
  expect(await getActiveLineNumber(page)).toBeGreaterThan(1);
  await expect(getEditorTab(page, 'print.dart')).toBeVisible();
});

test('wraps a widget from the cursor toolbar', async ({ app, page }) => {
  await openAnalyzedProject(app, page, "import 'package:flutter/material.dart';\n\nfinal a = Text('a');\n");

  await pressToolbarButton(page, 'Text', 'Actions');
  await page.getByRole('button', { name: 'Wrap with Center' }).click();

  await expect(getEditorContent(page)).toContainText("Center(child: Text('a'))");
});

test('formats with the keyboard shortcut', async ({ app, page }) => {
  await openAnalyzedProject(app, page, 'int   value=1;');

  await getEditorContent(page).press('Shift+Alt+F');

  await expect(getEditorContent(page)).toHaveText('int value = 1;');
});

test('restarts a crashed analyzer with the unsaved text', async ({ app, page }) => {
  await openAnalyzedProject(app, page, 'int value = 1;\n');
  killLanguageServer();
  await expect(page.getByRole('alert')).toContainText('The analyzer stopped');
  await replaceInEditor(page, '1', "'a'");

  await page.getByRole('button', { name: 'Restart' }).click();

  await expect(page.getByRole('tab', { name: 'Problems, 1' })).toBeVisible();
});
