import { routes } from '@/routes';
import { createTestProject } from '@dev/testing/testProjects';

import { replaceInEditor, saveEditor } from '../support/editor';
import {
  addNativePlugin,
  CAPTION,
  createPreviewProject,
  editMainFile,
  getIncrementButton,
  INCREMENT_STATEMENT,
  inspectIncrementButton,
  pressRun,
  runPreview,
} from '../support/preview';
import { expect, test } from '../support/test';

test('preview without a runnable target', async ({ app, page, i18n, capture }) => {
  const services = await app.launchServices();
  const project = await createTestProject(services);
  await services.settings.updateSettings({ previewPlacement: 'tab' });
  await app.open(routes.workspace(project.id));
  await pressRun(page);
  await expect(page.getByText(i18n.t('preview:blockers.engineMissing.title'))).toBeVisible();
  await capture('preview-engine-missing');

  app.system.setConditions({ apiLevel: 29 });
  await app.open(routes.workspace(project.id));
  await pressRun(page);
  await expect(page.getByText(i18n.t('preview:blockers.engineUnsupported.title'))).toBeVisible();
  await capture('preview-engine-unsupported');
});

test('preview running', async ({ app, page, i18n, capture }) => {
  const project = await createPreviewProject(app);
  await editMainFile(
    project,
    'const HomePage({super.key});',
    'const HomePage({super.key}); final int size = 1;',
  );
  await app.open(routes.workspace(project.id));
  await runPreview(page);
  await getIncrementButton(page).click({ clickCount: 3 });
  await replaceInEditor(page, CAPTION, 'Taps so far');
  await saveEditor(page);
  await capture('preview-reloaded');

  await inspectIncrementButton(page);
  await capture('preview-inspect');
  await page.getByRole('button', { name: i18n.t('preview:stopInspecting') }).click();

  await replaceInEditor(page, "'Taps so far'", 'missingName');
  await saveEditor(page);
  await capture('preview-compile-error');

  await replaceInEditor(page, 'missingName', "'Taps'");
  await replaceInEditor(page, 'final int size = 1;', ' ');
  await saveEditor(page);
  await capture('preview-rejected');

  await page.getByRole('button', { name: new RegExp(`${i18n.t('preview:options')}$`) }).click();
  await capture('preview-options');
});

test('preview with a native plugin', async ({ app, page, i18n, capture }) => {
  const project = await createPreviewProject(app);
  await addNativePlugin(project);
  await app.open(routes.workspace(project.id));
  await runPreview(page);
  await expect(page.getByText(i18n.t('preview:notices.pluginsTitle'))).toBeVisible();
  await capture('preview-plugins');
});

test('preview console', async ({ app, page, i18n, capture }) => {
  const project = await createPreviewProject(app);
  const statements = "_count++; print('Count is $_count'); throw StateError('No habit is selected');";
  await editMainFile(project, INCREMENT_STATEMENT, statements);
  await app.open(routes.workspace(project.id));
  await runPreview(page);
  await getIncrementButton(page).click();
  await capture('preview-console-bar');

  await page.getByRole('button', { name: i18n.t('preview:console.open') }).click();
  await capture('preview-console');
});

test('preview that does not start', async ({ app, page, i18n, capture }) => {
  const project = await createPreviewProject(app);
  await editMainFile(project, `'${CAPTION}'`, 'missingName');
  await app.open(routes.workspace(project.id));
  await pressRun(page);
  await expect(page.getByText(i18n.t('preview:failedTitle'))).toBeVisible();
  await capture('preview-failed');
});

test('preview that crashes', async ({ app, page, i18n, capture }) => {
  const project = await createPreviewProject(app);
  await editMainFile(project, INCREMENT_STATEMENT, 'exit(0);');
  await app.open(routes.workspace(project.id));
  await runPreview(page);
  await getIncrementButton(page).click();
  await expect(page.getByText(i18n.t('preview:crashed.title'))).toBeVisible();
  await capture('preview-crashed');

  await page.getByRole('button', { name: i18n.t('preview:stop'), exact: true }).click();
  const previewTab = page.getByRole('tab', { name: i18n.t('workspace:panes.preview') });
  if (await previewTab.isVisible()) await previewTab.click();
  await capture('preview-stopped');

  // A Web page that never answers holds the pane in its loading state.
  await page.route('**/.dart_tool/pipit/index.html', (route) => route.fulfill({ body: '' }));
  await page.getByRole('button', { name: i18n.t('preview:useWeb') }).click();
  await pressRun(page);
  await expect(page.getByText(i18n.t('preview:steps.loadingPage'))).toBeVisible();
  await capture('preview-starting');
});
