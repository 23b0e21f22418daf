import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { TestApp } from '@dev/testing/createTestApp';
import { waitUntil } from '@dev/testing/waitUntil';

import type { Project } from '../projects/Project';
import {
  createEditorFixture,
  getActiveBuffer,
  getActiveTab,
  getTabs,
  insertText,
} from './__fixtures__/editorFixture';
import { openFilesTable } from './schema';

async function waitForStoredDraft({ database }: TestApp, expectedText: string): Promise<void> {
  await waitUntil(async () => {
    const rows = await database.select().from(openFilesTable);
    return rows.some(({ draftText }) => draftText === expectedText);
  });
}

async function reopenAfterKill(app: TestApp, project: Project): Promise<TestApp> {
  const restartedApp = await app.restartApp();
  await restartedApp.editor.openProject(project);
  return restartedApp;
}

test('restores a draft after an app kill, without any save or lifecycle event', async () => {
  const { app, project, buffer, readMainFile } = await createEditorFixture('\uFEFFone\r\n');
  insertText(buffer, '未保存\n');
  await waitForStoredDraft(app, '\uFEFFone\r\n未保存\r\n');

  const restartedApp = await reopenAfterKill(app, project);

  expect(getActiveBuffer(restartedApp, project).getFileText()).toBe('\uFEFFone\r\n未保存\r\n');
  expect(getActiveTab(restartedApp, project)).toMatchObject({ isDirty: true, conflict: null });
  expect(await readMainFile()).toBe('\uFEFFone\r\n');
});

test('stores drafts on going to the background, where timers do not run', async () => {
  const { app, buffer, session } = await createEditorFixture();
  await session.storeTabs();
  const setTimeoutSpy = jest.spyOn(global, 'setTimeout').mockReturnValueOnce(0 as unknown as NodeJS.Timeout);
  insertText(buffer, 'two\n');
  setTimeoutSpy.mockRestore();

  app.system.lifecycleChanges.emit('background');

  await expect(waitForStoredDraft(app, 'one\ntwo\n')).resolves.toBeUndefined();
});

test('restores the tab order, the active tab and the cursor line', async () => {
  const { app, project, session, mainPath } = await createEditorFixture('', {
    'a.md': '1\n2\n3',
    'b.md': '',
  });
  const [firstPath, secondPath] = [join(project.rootDirectory, 'a.md'), join(project.rootDirectory, 'b.md')];
  await session.openFile(firstPath, 3);
  await session.openFile(secondPath);
  session.activateTab(firstPath);
  await session.storeTabs();

  const restartedApp = await reopenAfterKill(app, project);

  expect(getTabs(restartedApp, project).map(({ path }) => path)).toEqual([mainPath, firstPath, secondPath]);
  expect(getActiveBuffer(restartedApp, project).getCursorLine()).toBe(3);
});

test('marks a conflict when the file changed while the app was dead', async () => {
  const { app, project, session, buffer, mainPath } = await createEditorFixture();
  insertText(buffer, 'mine\n');
  await session.storeTabs();
  await writeFile(mainPath, 'external\n');

  const restartedApp = await reopenAfterKill(app, project);

  expect(getActiveTab(restartedApp, project)?.conflict).toBe('changed');
  expect(getActiveBuffer(restartedApp, project).getFileText()).toBe('one\nmine\n');
});

test('comes back clean after a kill between a save and the removal of its draft', async () => {
  const { app, project, session, buffer, mainPath } = await createEditorFixture();
  insertText(buffer, 'two\n');
  await session.storeTabs();
  await session.saveFile(mainPath);

  const restartedApp = await reopenAfterKill(app, project);

  expect(getActiveTab(restartedApp, project)).toMatchObject({ isDirty: false, conflict: null });
});

test('never writes a restored tab that has no edits', async () => {
  const { app, project, session } = await createEditorFixture();
  await session.storeTabs();
  const { editor, platform } = await app.restartApp();
  const writeText = jest.spyOn(platform.fileSystem, 'writeText');

  await Promise.all([editor.openProject(project), editor.saveAll(project)]);

  expect(writeText).not.toHaveBeenCalled();
});

test('saves a stored draft of a project that has not been opened since the kill', async () => {
  const { app, project, session, buffer, readMainFile } = await createEditorFixture();
  insertText(buffer, 'two\n');
  await session.storeTabs();
  const { editor } = await app.restartApp();

  await editor.saveAll(project);

  expect(await readMainFile()).toBe('one\ntwo\n');
});

test('does not bring back discarded edits', async () => {
  const { app, project, session, buffer, mainPath } = await createEditorFixture();
  insertText(buffer, 'two\n');
  await session.storeTabs();
  await session.closeTabs(mainPath);

  const restartedApp = await reopenAfterKill(app, project);

  expect(getActiveBuffer(restartedApp, project).getFileText()).toBe('one\n');
});

test('keeps a draft when the project is renamed', async () => {
  const { app, project, buffer } = await createEditorFixture();
  insertText(buffer, 'two\n');

  await app.projects.renameProject(project.id, 'renamed');

  const renamedProject = await app.projects.getProject(project.id);
  const mainPath = join(renamedProject.rootDirectory, 'lib/main.dart');
  expect(await app.editor.readFile(renamedProject, mainPath)).toBe('one\ntwo\n');
});

test('moves a draft with its directory', async () => {
  const { app, project, buffer } = await createEditorFixture();
  const [sourcePath, targetPath] = [join(project.rootDirectory, 'lib'), join(project.rootDirectory, 'src')];
  insertText(buffer, 'two\n');
  await app.platform.fileSystem.move(sourcePath, targetPath);

  await app.editor.handlePathMoved(project, sourcePath, targetPath);

  const restartedApp = await reopenAfterKill(app, project);
  expect(getTabs(restartedApp, project)).toMatchObject([
    { path: join(targetPath, 'main.dart'), isDirty: true, conflict: null },
  ]);
});
