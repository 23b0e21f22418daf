import { symlink } from 'node:fs/promises';

import { join } from 'pathe';

import { writeProjectFiles } from '@dev/testing/testProjects';

import { createAgentFixture } from '../__fixtures__/createAgentFixture';
import { MAX_OUTPUT_LENGTH } from './boundedText';

const PRIVATE_TEXT = 'private text';

/** Protected files, and symlinks to them and to a directory beside the project. */
async function createGuardedFixture() {
  const fixture = await createAgentFixture({
    'README.md': 'Hello\n',
    '.git/config': PRIVATE_TEXT,
    'android/key.properties': PRIVATE_TEXT,
    'android/app/Upload.JKS': PRIVATE_TEXT,
    'debug.keystore': PRIVATE_TEXT,
  });
  const { rootDirectory } = fixture.project;
  const outsideDirectory = join(fixture.system.directory, 'outside');
  await writeProjectFiles(fixture, { rootDirectory: outsideDirectory }, { 'note.txt': PRIVATE_TEXT });
  await symlink(outsideDirectory, join(rootDirectory, 'out'));
  await symlink(join(outsideDirectory, 'new.txt'), join(rootDirectory, 'dangling'));
  await symlink('android/key.properties', join(rootDirectory, 'alias.txt'));
  fixture.allowChanges();
  return { ...fixture, outsideDirectory };
}

describe('reading', () => {
  test('read_file gives a file with a BOM and CRLF as clean text', async () => {
    const { callTool } = await createAgentFixture({ 'my docs/説明.md': '\uFEFF一行目\r\n二行目\r\n' });

    expect((await callTool('read_file', { path: 'my docs/説明.md' })).text).toBe('一行目\n二行目\n');
  });

  test('read_file returns a range and says where to continue', async () => {
    const { callTool } = await createAgentFixture({ 'a.txt': '1\n2\n3\n4\n' });

    const { text } = await callTool('read_file', { path: 'a.txt', start_line: 2, line_count: 2 });

    expect(text).toBe('2\n3\n[Lines 2-3 of 4. Continue with start_line=4.]');
  });

  test.each([
    ['many lines', 'line\n'.repeat(100_000), /Continue with start_line=\d+/],
    ['one long line', 'x'.repeat(500_000), /\d+ characters omitted/],
  ])('read_file bounds a file of %s', async (_name, fileText, expectedNote) => {
    const { callTool } = await createAgentFixture({ 'a.txt': fileText });

    const { text } = await callTool('read_file', { path: 'a.txt' });

    expect(text.length).toBeLessThanOrEqual(MAX_OUTPUT_LENGTH);
    expect(text).toMatch(expectedNote);
  });

  test.each([
    ['missing.txt', 'does not exist'],
    ['lib', 'is a directory'],
    ['large.txt', 'The limit is'],
  ])('read_file explains why %s cannot be read', async (path, expectedText) => {
    const { callTool } = await createAgentFixture({ 'lib/a.dart': '', 'large.txt': 'x'.repeat(2_000_001) });

    const { isError, text } = await callTool('read_file', { path });

    expect(isError).toBe(true);
    expect(text).toContain(expectedText);
  });

  test('list_files narrows to a directory', async () => {
    const { callTool } = await createAgentFixture({ 'lib/a.dart': '', 'library.md': '' });

    expect((await callTool('list_files', { directory: 'lib/' })).text).toBe('lib/a.dart');
  });

  test('search_files returns paths and line numbers', async () => {
    const { callTool } = await createAgentFixture({ 'lib/a.dart': '// a\n  runApp(App());\n' });

    expect((await callTool('search_files', { query: 'runapp(' })).text).toBe('lib/a.dart:2: runApp(App());');
  });
});

describe('writing', () => {
  test.each([
    ['write_file', { content: 'Changed' }],
    ['edit_file', { old_text: 'Hello', new_text: 'Changed' }],
  ])('%s names the Allow changes switch while that is off', async (toolName, input) => {
    const { callTool, readFile } = await createAgentFixture();

    expect((await callTool(toolName, { path: 'README.md', ...input })).text).toContain('"Allow changes"');
    expect(await readFile('README.md')).toBe('Hello\n');
  });

  test('write_file creates a large file with its directories', async () => {
    const { callTool, readFile, allowChanges } = await createAgentFixture();
    const content = '日本語\n'.repeat(100_000);
    allowChanges();

    await callTool('write_file', { path: 'docs/new/a.md', content });

    expect(await readFile('docs/new/a.md')).toBe(content);
  });

  test.each([
    ['write_file', { content: 'a\n$&\nc\n' }],
    ['edit_file', { old_text: 'a\nb', new_text: 'a\n$&\nc' }],
  ])('%s keeps the BOM and CRLF of a file', async (toolName, input) => {
    const { callTool, readFile, allowChanges } = await createAgentFixture({ 'a.txt': '\uFEFFa\r\nb\r\n' });
    allowChanges();

    await callTool(toolName, { path: 'a.txt', ...input });

    expect(await readFile('a.txt')).toBe('\uFEFFa\r\n$&\r\nc\r\n');
  });

  test.each([
    ['missing', 'does not occur'],
    ['same', 'occurs 2 times'],
  ])('edit_file changes nothing for old_text %j', async (oldText, expectedText) => {
    const { callTool, readFile, allowChanges } = await createAgentFixture({ 'a.txt': 'same same' });
    allowChanges();

    const { text } = await callTool('edit_file', { path: 'a.txt', old_text: oldText, new_text: 'x' });

    expect(text).toContain(expectedText);
    expect(await readFile('a.txt')).toBe('same same');
  });

  test('edit_file keeps the unsaved edits of an open tab', async () => {
    const { callTool, readFile, allowChanges, editor, project } = await createAgentFixture();
    await editor.openFile(project, join(project.rootDirectory, 'README.md'));
    const content = editor.getSession(project).store.getState().activeTab?.content;
    if (content?.kind === 'text') content.buffer.setFileText('Hello\nUnsaved\n');
    allowChanges();

    await callTool('edit_file', { path: 'README.md', old_text: 'Hello', new_text: 'Hi' });

    expect(await readFile('README.md')).toBe('Hi\nUnsaved\n');
  });

  test('write_file reports a full disk and keeps the file', async () => {
    const { callTool, readFile, allowChanges, system } = await createAgentFixture();
    allowChanges();
    system.setConditions({ isDiskFull: true });

    expect((await callTool('write_file', { path: 'README.md', content: 'x' })).text).toContain(
      'storage is full',
    );
    expect(await readFile('README.md')).toBe('Hello\n');
  });
});

describe('confinement', () => {
  const refusedPaths = [
    '../../../outside/note.txt',
    'android/../README.md',
    'out/note.txt',
    'out/new/file.txt',
    'dangling',
    '.git/config',
    'android/key.properties',
    'android/app/Upload.JKS',
    'debug.keystore',
    'alias.txt',
  ];

  test.each(refusedPaths)('every file tool refuses %s', async (path) => {
    const { callTool, listActivity } = await createGuardedFixture();

    await callTool('read_file', { path });
    await callTool('write_file', { path, content: 'x' });
    await callTool('edit_file', { path, old_text: PRIVATE_TEXT, new_text: 'x' });
    await callTool('list_files', { directory: path });
    await callTool('search_files', { query: PRIVATE_TEXT, directory: path });
    await callTool('analyze_files', { paths: [path] });

    expect(listActivity().map(({ status }) => status)).toEqual(Array(6).fill('refused'));
  });

  test('read_file refuses an absolute path', async () => {
    const { callTool, outsideDirectory } = await createGuardedFixture();

    expect((await callTool('read_file', { path: `${outsideDirectory}/note.txt` })).text).toContain(
      'is absolute',
    );
  });

  test('list_files leaves out protected files and symlinks', async () => {
    const { callTool } = await createGuardedFixture();

    expect((await callTool('list_files')).text).toBe('README.md');
  });

  test('search_files does not look into protected files or behind symlinks', async () => {
    const { callTool } = await createGuardedFixture();

    expect((await callTool('search_files', { query: PRIVATE_TEXT })).text).toBe('No matches.');
  });
});
