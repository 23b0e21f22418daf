import type { Page } from '@playwright/test';

import { routes } from '@/routes';
import type { ProjectTemplate } from '@/services/projects/Project';
import { createTestProject } from '@dev/testing/testProjects';

import { getActiveLineNumber, replaceInEditor, saveEditor } from './support/editor';
import {
  CAPTION,
  findMainLineNumber,
  getAppFrame,
  INCREMENT_STATEMENT,
  inspectIncrementButton,
  pressRun,
  tapIncrementButton,
} from './support/preview';
import { type AppDriver, expect, test } from './support/test';

const COMPILE_TIMEOUT_MS = 240_000;

test.beforeAll(() =>
  expect(process.env.PIPIT_FLUTTER_ROOT, 'PIPIT_FLUTTER_ROOT must name a Flutter SDK').toBeDefined(),
);
test.describe.configure({ timeout: 2 * COMPILE_TIMEOUT_MS });

async function runOnWeb(app: AppDriver, page: Page, template: ProjectTemplate) {
  const project = await createTestProject(await app.launchServices(), 'demo_app', template);
  await app.open(routes.workspace(project.id));
  await page.getByRole('tab', { name: 'Preview' }).click();
  await page.getByRole('button', { name: 'Use Web preview' }).click();
  await pressRun(page);
  await expect(page.getByRole('button', { name: 'Inspect' })).toBeEnabled({ timeout: COMPILE_TIMEOUT_MS });
  // Flutter draws on a canvas, and mirrors its text in the DOM only for screen readers.
  await getAppFrame(page).locator('flt-semantics-placeholder').dispatchEvent('click');
  return project;
}

for (const [template, text] of [
  ['app', CAPTION],
  ['game', 'Moves: 0'],
  ['empty', 'Hello, world!'],
] as const) {
  test(`the ${template} template analyzes clean`, async ({ app }) => {
    const services = await app.launchServices();
    const { appDirectory: workingDirectory } = await createTestProject(services, 'demo_app', template);

    const args = ['analyze', '--no-pub'];
    const { stdout } = await services.processes.runCommand({ tool: 'flutter', args, workingDirectory });

    expect(stdout).toContain('No issues found!');
  });

  test(`the ${template} template runs in the Web preview without the internet`, async ({ app, page }) => {
    const hostnames = new Set<string>();
    page.on(
      'request',
      (request) => request.url().startsWith('http') && hostnames.add(new URL(request.url()).hostname),
    );

    await runOnWeb(app, page, template);

    await expect(getAppFrame(page).getByText(text)).toBeAttached();
    expect([...hostnames]).toEqual(['127.0.0.1']);
  });
}

test('a save changes the text and keeps the counter at 3', async ({ app, page }) => {
  await runOnWeb(app, page, 'app');
  for (let count = 0; count < 3; count++) await tapIncrementButton(page);
  await expect(getAppFrame(page).getByText('3', { exact: true })).toBeAttached();

  await replaceInEditor(page, CAPTION, 'Taps so far');
  await saveEditor(page);

  await expect(getAppFrame(page).getByText('Taps so far')).toBeAttached();
  await expect(getAppFrame(page).getByText('3', { exact: true })).toBeAttached();
});

test("Inspect opens the button's line after a reload has moved it", async ({ app, page }) => {
  const project = await runOnWeb(app, page, 'app');
  await replaceInEditor(page, 'void main', '\n\nvoid main');
  await saveEditor(page);
  await expect(page.getByText(/^Reloaded in/)).toBeVisible();

  await inspectIncrementButton(page);

  await expect
    .poll(() => getActiveLineNumber(page))
    .toBe(await findMainLineNumber(project, 'FloatingActionButton('));
});

test("the console links an uncaught exception to the project's line", async ({ app, page }) => {
  const project = await runOnWeb(app, page, 'app');
  await replaceInEditor(page, INCREMENT_STATEMENT, "Future(() => throw StateError('boom'));");
  await saveEditor(page);
  await expect(page.getByText(/^Reloaded in/)).toBeVisible();

  await tapIncrementButton(page);
  await page.getByRole('button', { name: 'Show console' }).click();

  const lineNumber = await findMainLineNumber(project, 'boom');
  await expect(page.getByRole('button', { name: `Open main.dart:${lineNumber}` })).toBeVisible();
});

test('a compile error is shown with its line', async ({ app, page }) => {
  const project = await runOnWeb(app, page, 'app');

  await replaceInEditor(page, `'${CAPTION}'`, 'missingName');
  await saveEditor(page);

  const lineNumber = await findMainLineNumber(project, 'missingName');
  await expect(page.getByRole('button', { name: `Open main.dart:${lineNumber}` })).toBeVisible();
});
