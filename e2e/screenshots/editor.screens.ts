import { copyFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Page } from '@playwright/test';
import type { i18n as I18n } from 'i18next';

import { routes } from '@/routes';
import { projectsTable } from '@/services/projects/schema';
import { createTestProject, writeProjectFiles } from '@dev/testing/testProjects';

import {
  getEditorContent,
  getEditorTab,
  killLanguageServer,
  replaceInEditor,
  selectInEditor,
  tapWord,
} from '../support/editor';
import { type AppDriver, expect, test } from '../support/test';

const STREAK_SOURCE = `import 'dart:io';

/// Counts the days in a row.
int countStreak(List<bool> days) {
  final unused = 0;
  return days.takeWhile((day) => day).size;
}
`;

async function openProject(app: AppDriver, relativePaths: string[]) {
  const services = await app.launchServices();
  const project = await createTestProject(services, 'habit_tracker');
  const getPath = (relativePath: string) => join(project.rootDirectory, relativePath);
  await writeProjectFiles(services, project, { 'lib/streak.dart': STREAK_SOURCE, 'upload.jks': '\0' });
  await copyFile('assets/icons/icon.png', getPath('icon.png'));
  for (const path of [...relativePaths, ...relativePaths.slice(0, 1)]) {
    await services.editor.openFile(project, getPath(path));
  }
  await services.editor.getSession(project).storeTabs();
  await app.open(routes.workspace(project.id));
  return getPath;
}

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function showProblems(page: Page, i18n: I18n): Promise<void> {
  return page.getByRole('tab', { name: i18n.t('workspace:panes.problems') }).click();
}

test('writing code', async ({ app, page, i18n, capture }) => {
  await openProject(app, ['lib/main.dart', 'lib/streak.dart', 'pubspec.yaml']);
  await expect(page.getByRole('tab', { name: /3$/ })).toBeVisible();
  await capture('editor');

  await tapWord(page, 'MaterialApp');
  await capture('editor-cursor-toolbar');
  await pressButton(page, i18n.t('editor:view.info'));
  await expect(page.getByRole('tooltip').first()).toBeVisible();
  await capture('editor-info');

  await selectInEditor(page, 'MaterialApp');
  await page.keyboard.press('Control+.');
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('editor-code-actions');
  await pressButton(page, i18n.t('ui:close'));

  await selectInEditor(page, 'MainAxisSize.min');
  await page.keyboard.type('Ma');
  await expect(page.getByRole('option').first()).toBeVisible();
  await capture('editor-completion');
  await page.keyboard.press('Escape');

  await pressButton(page, i18n.t('editor:menu'));
  await capture('editor-menu');
  await pressButton(page, i18n.t('editor:actions.find'));
  await page.getByRole('textbox', { name: i18n.t('editor:find.search') }).fill('_count');
  await page.getByRole('checkbox', { name: i18n.t('editor:find.replace') }).click();
  await capture('editor-find');
});

test('problems', async ({ app, page, i18n, capture }) => {
  await openProject(app, ['lib/streak.dart']);
  await expect(page.locator('.cm-lintRange-error')).toHaveCount(1);
  await tapWord(page, 'unused');
  await capture('editor-diagnostic');

  await tapWord(page, 'List');
  await pressButton(page, i18n.t('editor:view.definition'));
  await expect(page.getByText(i18n.t('editor:readOnly'))).toBeVisible();
  await capture('editor-read-only');

  await showProblems(page, i18n);
  await capture('problems');

  killLanguageServer();
  await expect(page.getByText(i18n.t('editor:analysis.crashed.message'))).toBeVisible();
  await capture('problems-crashed');
});

test('analysis states', async ({ app, page, i18n, capture }) => {
  const services = await app.launchServices();
  const project = await createTestProject(services, 'habit_tracker');
  await services.database.update(projectsTable).set({ isTrusted: false });
  await app.open(routes.workspace(project.id));
  await showProblems(page, i18n);
  await capture('problems-untrusted');

  await pressButton(page, i18n.t('editor:analysis.trust'));
  await pressButton(page, i18n.t('common:trust.confirm'));
  await expect(page.getByText(i18n.t('editor:analysis.ready.title'))).toBeVisible();
  await capture('problems-none');
});

test('unsaved edits', async ({ app, page, i18n, capture }) => {
  const getPath = await openProject(app, ['pubspec.yaml']);
  await replaceInEditor(page, 'habit_tracker', 'habits');
  app.system.setConditions({ isDiskFull: true });
  await getEditorContent(page).press('Control+s');
  await capture('editor-save-failed');

  app.system.setConditions({ isDiskFull: false });
  await writeFile(getPath('pubspec.yaml'), 'name: other\n');
  await getEditorContent(page).press('Control+s');
  await capture('editor-conflict');

  await pressButton(page, i18n.t('editor:closeTab', { name: 'pubspec.yaml' }));
  await capture('editor-close-dialog');
  await pressButton(page, i18n.t('editor:closeDialog.discard'));
  await capture('editor-empty');
});

test('files that are not text', async ({ app, page, capture }) => {
  await openProject(app, ['icon.png', 'upload.jks']);
  await expect(page.getByRole('img', { name: 'icon.png' }).first()).toBeAttached();
  await capture('editor-image');

  await getEditorTab(page, 'upload.jks').click();
  await capture('editor-binary');
});
