import { rm, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  createEditorFixture,
  getActiveBuffer,
  getActiveTab,
  getTabs,
  insertText,
} from './__fixtures__/editorFixture';
import { MAX_FILE_BYTES } from './readFileContent';

describe('opening', () => {
  test('puts the cursor on the requested line', async () => {
    const { app, project, mainPath, buffer } = await createEditorFixture('one\ntwo\nthree\n');

    await app.editor.openFile(project, mainPath, 3);

    expect(buffer.getCursorLine()).toBe(3);
  });

  test('opens one tab when a file is opened twice at once', async () => {
    const { app, project } = await createEditorFixture('one\n', { '日本語 notes.md': '' });
    const path = join(project.rootDirectory, '日本語 notes.md');

    await Promise.all([app.editor.openFile(project, path), app.editor.openFile(project, path)]);

    expect(getTabs(app, project).filter((tab) => tab.path === path)).toHaveLength(1);
  });

  test('rejects a missing file with fileNotFound', async () => {
    const { app, project } = await createEditorFixture();

    const opening = app.editor.openFile(project, join(project.rootDirectory, 'missing.dart'));

    await expect(opening).rejects.toMatchObject({ code: 'fileNotFound' });
  });

  test.each([
    ['data.bin', Buffer.from([0x61, 0, 0x62]), { kind: 'unsupported', reason: 'binary' }],
    ['app.jar', Buffer.from([0xff, 0, 0xfe]), { kind: 'unsupported', reason: 'binary' }],
    ['sjis.txt', Buffer.from([0x93, 0xfa, 0x96, 0x7b]), { kind: 'unsupported', reason: 'invalidEncoding' }],
    ['large.txt', Buffer.alloc(MAX_FILE_BYTES + 1, 'a'), { kind: 'unsupported', reason: 'tooLarge' }],
    ['icon.PNG', Buffer.from([0x89, 0x50]), { kind: 'image', mimeType: 'image/png' }],
  ])('does not open %s for editing', async (name, bytes, expectedContent) => {
    const { app, project } = await createEditorFixture();
    await writeFile(join(project.rootDirectory, name), bytes);

    await app.editor.openFile(project, join(project.rootDirectory, name));

    expect(getActiveTab(app, project)?.content).toMatchObject(expectedContent);
  });

  test('applies the size limit to the target of a symlink', async () => {
    const { app, project } = await createEditorFixture('', { 'large.txt': 'a'.repeat(MAX_FILE_BYTES + 1) });
    await symlink('large.txt', join(project.rootDirectory, 'link.txt'));

    await app.editor.openFile(project, join(project.rootDirectory, 'link.txt'));

    expect(getActiveTab(app, project)?.content).toMatchObject({ reason: 'tooLarge' });
  });

  test('opens a file outside the project read-only', async () => {
    const { app, project } = await createEditorFixture();
    const path = join(app.platform.config.dataDirectory, 'sdk.dart');
    await writeFile(path, '');

    await app.editor.openFile(project, path);

    expect(getActiveTab(app, project)).toMatchObject({ path, isReadOnly: true });
  });
});

describe('saving', () => {
  test('emits fileSaved once for a double tap', async () => {
    const { app, project, session, buffer, mainPath } = await createEditorFixture();
    const listener = jest.fn();
    app.events.subscribe('fileSaved', listener);
    insertText(buffer, 'two\n');

    await Promise.all([session.saveFile(mainPath), session.saveFile(mainPath)]);

    expect(listener.mock.calls).toEqual([[{ projectId: project.id, path: mainPath }]]);
  });

  test.each([
    ['CRLF', 'one\r\n', 'one\r\ntwo\r\n'],
    ['a BOM', '\uFEFFone\n', '\uFEFFone\ntwo\n'],
    ['mixed line endings', 'one\r\n1\n', 'one\r\n1\ntwo\n'],
  ])('keeps %s', async (_name, fileText, expectedText) => {
    const { session, buffer, mainPath, readMainFile } = await createEditorFixture(fileText);
    insertText(buffer, 'two\n');

    await session.saveFile(mainPath);

    expect(await readMainFile()).toBe(expectedText);
  });

  test('keeps the buffer dirty, the file intact and the cause when the disk is full', async () => {
    const { app, project, session, buffer, mainPath, readMainFile } = await createEditorFixture();
    insertText(buffer, 'two\n');
    app.system.setConditions({ isDiskFull: true });

    await expect(session.saveFile(mainPath)).rejects.toMatchObject({ code: 'diskFull' });

    expect(getActiveTab(app, project)).toMatchObject({ isDirty: true, saveError: { code: 'diskFull' } });
    expect(await readMainFile()).toBe('one\n');
  });

  test('stays dirty when the user types during the write', async () => {
    const { app, project, session, buffer, mainPath } = await createEditorFixture();
    const { writeText } = app.platform.fileSystem;
    jest.spyOn(app.platform.fileSystem, 'writeText').mockImplementationOnce((path, text) => {
      insertText(buffer, 'three\n');
      return writeText(path, text);
    });
    insertText(buffer, 'two\n');

    await session.saveFile(mainPath);

    expect(getActiveTab(app, project)?.isDirty).toBe(true);
    expect(buffer.getFileText()).toBe('one\ntwo\nthree\n');
  });

  test('saves the other files when one has a conflict', async () => {
    const { app, project, buffer, mainPath } = await createEditorFixture('one\n', { 'a.txt': '' });
    const otherPath = join(project.rootDirectory, 'a.txt');
    insertText(buffer, 'two\n');
    await app.editor.openFile(project, otherPath);
    insertText(getActiveBuffer(app, project), 'saved');
    await writeFile(mainPath, 'external\n');

    await expect(app.editor.saveAll(project)).rejects.toMatchObject({ code: 'fileChanged' });

    expect(await app.platform.fileSystem.readText(otherPath)).toBe('saved');
  });
});

describe('a change outside the editor', () => {
  async function createConflict() {
    const fixture = await createEditorFixture();
    insertText(fixture.buffer, 'mine\n');
    await writeFile(fixture.mainPath, 'external\n');
    await fixture.app.events.emitAndWait('filesChanged', { projectId: fixture.project.id });
    return fixture;
  }

  test('reloads a clean tab', async () => {
    const { app, project, buffer, mainPath } = await createEditorFixture();
    await writeFile(mainPath, 'external\n');

    await app.events.emitAndWait('filesChanged', { projectId: project.id });

    expect(buffer.getFileText()).toBe('external\n');
    expect(buffer.isDirty()).toBe(false);
  });

  test('is noticed on returning to the foreground', async () => {
    const { app, buffer, mainPath, session } = await createEditorFixture();
    await writeFile(mainPath, 'external\n');

    app.system.lifecycleChanges.emit('foreground');
    await session.saveAll();

    expect(buffer.getFileText()).toBe('external\n');
  });

  test('keeps a dirty tab and marks the conflict', async () => {
    const { app, project, buffer } = await createConflict();

    expect(getActiveTab(app, project)?.conflict).toBe('changed');
    expect(buffer.getFileText()).toBe('one\nmine\n');
  });

  test('is not overwritten by a save, even when no event announced it', async () => {
    const { session, buffer, mainPath, readMainFile } = await createEditorFixture();
    insertText(buffer, 'mine\n');
    await writeFile(mainPath, 'external\n');

    await expect(session.saveFile(mainPath)).rejects.toMatchObject({ code: 'fileChanged' });

    expect(await readMainFile()).toBe('external\n');
  });

  test('is replaced when the user keeps their version', async () => {
    const { session, mainPath, readMainFile } = await createConflict();

    await session.overwriteFile(mainPath);

    expect(await readMainFile()).toBe('one\nmine\n');
  });

  test('is loaded when the user drops their version', async () => {
    const { app, project, session, buffer, mainPath } = await createConflict();

    await session.revertFile(mainPath);

    expect(buffer.getFileText()).toBe('external\n');
    expect(getActiveTab(app, project)).toMatchObject({ isDirty: false, conflict: null });
  });

  test('closes a clean tab whose file was deleted', async () => {
    const { app, project, session, mainPath } = await createEditorFixture();
    await rm(mainPath);

    await session.checkFiles();

    expect(getTabs(app, project)).toEqual([]);
  });

  test('keeps a dirty tab whose file was deleted', async () => {
    const { app, project, session, buffer, mainPath } = await createEditorFixture();
    insertText(buffer, 'mine\n');
    await rm(mainPath);

    await session.checkFiles();

    expect(getActiveTab(app, project)).toMatchObject({ isDirty: true, conflict: 'deleted' });
  });
});

describe('editFile', () => {
  test('builds on the unsaved text and updates the tab', async () => {
    const { app, project, buffer, mainPath, readMainFile } = await createEditorFixture('one\r\n');
    insertText(buffer, 'two\n');

    await app.editor.editFile(project, mainPath, (text) => `${text}three\r\n`);

    expect(await readMainFile()).toBe('one\r\ntwo\r\nthree\r\n');
    expect(buffer.text.toString()).toBe('one\ntwo\nthree\n');
    expect(getActiveTab(app, project)?.isDirty).toBe(false);
  });

  test('leaves the tab unchanged when the write fails', async () => {
    const { app, project, buffer, mainPath } = await createEditorFixture();
    app.system.setConditions({ isDiskFull: true });

    await expect(app.editor.editFile(project, mainPath, () => 'new')).rejects.toMatchObject({
      code: 'diskFull',
    });

    expect(buffer.getFileText()).toBe('one\n');
  });

  test('keeps what the user types during the write', async () => {
    const { app, project, buffer, mainPath } = await createEditorFixture('one\ntwo\n');
    const { writeText } = app.platform.fileSystem;
    jest.spyOn(app.platform.fileSystem, 'writeText').mockImplementationOnce((path, text) => {
      insertText(buffer, 'typed');
      return writeText(path, text);
    });

    await app.editor.editFile(project, mainPath, (text) => text.replace('one', 'edited'));

    expect(buffer.getFileText()).toBe('edited\ntwo\ntyped');
  });
});
