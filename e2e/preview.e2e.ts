import type { Page } from '@playwright/test';

import { routes } from '@/routes';
import { createTestProject } from '@dev/testing/testProjects';

import { getActiveLineNumber, replaceInEditor, saveEditor } from './support/editor';
import {
  addNativePlugin,
  CAPTION,
  createPreviewProject,
  editMainFile,
  findMainLineNumber,
  getAppFrame,
  getIncrementButton,
  INCREMENT_STATEMENT,
  inspectIncrementButton,
  pressRun,
  runPreview,
  waitUntilLaidOut,
} from './support/preview';
import { type AppDriver, expect, test } from './support/test';

async function openRunningPreview(app: AppDriver, page: Page, edit?: [oldText: string, newText: string]) {
  const project = await createPreviewProject(app);
  if (edit) await editMainFile(project, ...edit);
  await app.open(routes.workspace(project.id));
  await runPreview(page);
  return project;
}

async function incrementTo(page: Page, count: number) {
  await getIncrementButton(page).click({ clickCount: count });
  await expectAppText(page, String(count));
}

async function expectAppText(page: Page, text: string) {
  await expect(getAppFrame(page).getByText(text, { exact: true })).toBeVisible();
}

async function saveEdit(page: Page, oldText: string, newText: string) {
  await replaceInEditor(page, oldText, newText);
  await saveEditor(page);
}

async function chooseOption(page: Page, name: string) {
  await page.getByRole('button', { name: /Preview options$/ }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('acceptance 2: Preview asks for the debug engine, and runs the app once it is installed', async ({
  app,
  page,
}) => {
  const project = await createTestProject(await app.launchServices());
  await app.open(routes.workspace(project.id));

  await page.getByRole('tab', { name: 'Preview' }).click();
  await expect(page.getByText('Install the debug engine in Settings')).toBeVisible();
  await page.getByRole('button', { name: 'Open Settings' }).click();
  await page.getByRole('button', { name: 'Install Debug engine' }).click();
  await expect(page.getByText('Debug engine installed')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Run', exact: true }).last().click();

  await expectAppText(page, CAPTION);
});

test('acceptance 3: saving a Dart file changes the text and keeps the counter at 3', async ({
  app,
  page,
}) => {
  await openRunningPreview(app, page);
  await incrementTo(page, 3);

  await saveEdit(page, CAPTION, 'Taps so far');

  await expectAppText(page, 'Taps so far');
  await expectAppText(page, '3');
  await expect(page.getByText(/^Reloaded in \d+ ms$/)).toBeVisible();
});

test("acceptance 4: tapping a button in Inspect mode opens the button's line", async ({ app, page }) => {
  const project = await openRunningPreview(app, page);

  await inspectIncrementButton(page);

  await expect(page.getByTestId('inspector-outline')).toBeVisible();
  await expect
    .poll(() => getActiveLineNumber(page))
    .toBe(await findMainLineNumber(project, 'FloatingActionButton('));
  await expectAppText(page, '0');
});

test('Inspect opens the line of a child picked from the row', async ({ app, page }) => {
  const project = await openRunningPreview(app, page);
  await inspectIncrementButton(page);

  await page.getByRole('radio', { name: /^Icon,/ }).click();

  await expect
    .poll(() => getActiveLineNumber(page))
    .toBe(await findMainLineNumber(project, 'Icon(Icons.add)'));
});

test("Inspect follows the selected widget's line across a reload", async ({ app, page }) => {
  const project = await openRunningPreview(app, page);
  const lineNumber = await findMainLineNumber(project, 'FloatingActionButton(');
  await inspectIncrementButton(page);
  await expect.poll(() => getActiveLineNumber(page)).toBe(lineNumber);

  await saveEdit(page, 'void main', '\n\nvoid main');

  await expect(
    page.getByRole('radio', { name: `FloatingActionButton, lib/main.dart:${lineNumber + 2}` }),
  ).toBeChecked();
});

test('a compile error keeps the app and links to its line', async ({ app, page }) => {
  const project = await openRunningPreview(app, page);
  const lineNumber = await findMainLineNumber(project, CAPTION);

  await saveEdit(page, `'${CAPTION}'`, 'missingName');

  await expect(page.getByRole('button', { name: `Open main.dart:${lineNumber}` })).toBeVisible();
  await expectAppText(page, CAPTION);
});

test('a rejected reload offers a restart that applies the change', async ({ app, page }) => {
  await openRunningPreview(app, page, [
    'const HomePage({super.key});',
    'const HomePage({super.key}); final int size;',
  ]);
  await incrementTo(page, 1);
  await saveEdit(page, 'final int size;', ' ');
  await expect(page.getByText('This change needs a restart')).toBeVisible();

  await page.getByText('Restart', { exact: true }).click();

  await expectAppText(page, '0');
  await expect(page.getByText('This change needs a restart')).toBeHidden();
});

test('moving the preview to its own tab keeps the state', async ({ app, page }) => {
  await openRunningPreview(app, page);
  await incrementTo(page, 2);

  await chooseOption(page, 'Show in its own tab');

  await expect(page.getByRole('tab', { name: 'Preview' })).toHaveAttribute('aria-selected', 'true');
  await expectAppText(page, '2');
});

test('an exception in the console opens its line', async ({ app, page }) => {
  const project = await openRunningPreview(app, page, [INCREMENT_STATEMENT, "throw StateError('boom');"]);
  const lineNumber = await findMainLineNumber(project, 'FloatingActionButton(');
  await getIncrementButton(page).click();

  await page.getByRole('button', { name: 'Show console' }).click();
  await page.getByRole('button', { name: `Open main.dart:${lineNumber}` }).click();

  await expect.poll(() => getActiveLineNumber(page)).toBe(lineNumber);
});

test('a crashed app runs again', async ({ app, page }) => {
  await openRunningPreview(app, page, [INCREMENT_STATEMENT, 'exit(0);']);
  await getIncrementButton(page).click();
  await expect(page.getByText('The app stopped unexpectedly')).toBeVisible();

  await runPreview(page);

  await expectAppText(page, CAPTION);
});

test('Android 10 gets the Web preview, which hot reloads', async ({ app, page }) => {
  const project = await createPreviewProject(app);
  app.system.setConditions({ apiLevel: 29 });
  await app.open(routes.workspace(project.id));
  await pressRun(page);

  await page.getByText('Use Web preview').click();
  await waitUntilLaidOut(page);
  await saveEdit(page, CAPTION, 'On the Web');

  await expectAppText(page, 'On the Web');
});

test('a native plugin is named, and the Web preview is offered', async ({ app, page }) => {
  const project = await createPreviewProject(app);
  await addNativePlugin(project);
  await app.open(routes.workspace(project.id));
  await runPreview(page);
  await expect(page.getByText(/no Android code for shared_preferences/)).toBeVisible();

  await page.getByText('Use Web preview').click();

  await expect(page.getByText('Running on Web')).toBeVisible();
});

test('the Web preview opens its loopback address in the browser', async ({ app, page }) => {
  await openRunningPreview(app, page);
  await page.getByRole('button', { name: 'Use Web preview' }).click();
  await expect(page.getByText('Running on Web')).toBeVisible();

  await chooseOption(page, 'Open in browser');

  await expect
    .poll(() => app.system.eventLog)
    .toContainEqual({ kind: 'urlOpened', url: expect.stringMatching(/^http:\/\/127\.0\.0\.1:\d+\//) });
});
