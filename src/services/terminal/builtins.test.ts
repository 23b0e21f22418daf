import { symlink } from 'node:fs/promises';

import { join } from 'pathe';

import { createTerminalFixture } from './__fixtures__/createTerminalFixture';

test('ls lists names and hides dotfiles', async () => {
  const { run } = await createTerminalFixture({ '.env': '', 'b.txt': '', 'a/c.txt': '' });

  expect(await run('ls')).toBe('a/\nb.txt\n');
});

test('ls -la adds dotfiles and sizes', async () => {
  const { run } = await createTerminalFixture({ '.env': 'A=1' });

  expect(await run('ls -la')).toMatch(/1 KB \d{4}-\d\d-\d\d \d\d:\d\d \.env\n/);
});

test('cd changes the directory that later commands use', async () => {
  const { run, project } = await createTerminalFixture();

  expect(await run('cd lib && pwd && cat main.dart')).toBe(`${project.rootDirectory}/lib\nvoid main() {}\n`);
});

test('mkdir -p and touch create a nested file', async () => {
  const { run, readFile } = await createTerminalFixture();

  await run('mkdir -p "my docs/日本語" && touch "my docs/日本語/a.md"');

  expect(await readFile('my docs/日本語/a.md')).toBe('');
});

test('touch keeps an existing file', async () => {
  const { run, readFile } = await createTerminalFixture();

  await run('touch README.md');

  expect(await readFile('README.md')).toBe('Hello\n');
});

test.each([
  ['cp README.md lib', 'lib/README.md', 'Hello\n'],
  ['cp -r lib copy', 'copy/main.dart', 'void main() {}\n'],
  ['cp -f README.md lib/main.dart', 'lib/main.dart', 'Hello\n'],
  ['mv README.md lib/notes.md', 'lib/notes.md', 'Hello\n'],
  ['mv -f README.md lib/main.dart', 'lib/main.dart', 'Hello\n'],
  ['mv -- README.md -notes.md', '-notes.md', 'Hello\n'],
  ['rm README.md', 'README.md', null],
  ['rm -rf lib missing', 'lib/main.dart', null],
])('%s changes %s', async (line, path, expectedText) => {
  const { run, readFile } = await createTerminalFixture();

  expect(await run(line)).toBe('');
  expect(await readFile(path)).toBe(expectedText);
});

test.each([
  ['cd ..', 'outside this project'],
  ['cd README.md', 'is not a folder'],
  ['cat missing', 'no such file'],
  ['rm -r ..', 'outside this project'],
  ['rm -r .', 'own folder'],
  ['rm -r ""', 'no such file'],
  ['rm lib', 'need -r'],
  ['rm -x README.md', 'Unknown option -x'],
  ['mv README.md', 'Usage: mv'],
  ['mv README.md lib/main.dart', 'already exists'],
  ['mv README.md ../stray.md', 'outside this project'],
  ['mv -f README.md README.md', 'the source itself'],
  ['cp -r lib lib', 'the source itself'],
  ['mkdir a/b', 'no such file'],
])('%s fails and changes nothing', async (line, expectedMessage) => {
  const { run, search, project } = await createTerminalFixture();

  expect(await run(line)).toContain(expectedMessage);
  expect(await search.listSourceFiles(project)).toEqual(['README.md', 'lib/main.dart']);
});

async function createSymlinkFixture() {
  const fixture = await createTerminalFixture();
  const outsidePath = join(fixture.system.directory, 'outside', 'note.txt');
  await fixture.platform.fileSystem.writeText(outsidePath, 'outside');
  await symlink(join(outsidePath, '..'), join(fixture.project.rootDirectory, 'link'));
  return { ...fixture, outsidePath };
}

test('does not follow a symlink out of the project', async () => {
  const { run } = await createSymlinkFixture();

  expect(await run('cat link/note.txt')).toContain('outside this project');
});

test('rm removes a symlink and keeps its target', async () => {
  const { run, platform, outsidePath } = await createSymlinkFixture();

  expect(await run('rm -r link && ls')).not.toContain('link');
  expect(await platform.fileSystem.readText(outsidePath)).toBe('outside');
});

test('cat refuses a file that is not text', async () => {
  const { run, platform, project } = await createTerminalFixture();
  await platform.fileSystem.writeBytes(join(project.rootDirectory, 'a.png'), Uint8Array.of(0x89, 0xff));

  expect(await run('cat a.png')).toBe('a.png is not UTF-8 text.\n');
});

test('cp -f keeps the target when the disk is full', async () => {
  const { run, readFile, system } = await createTerminalFixture();
  system.setConditions({ isDiskFull: true });

  expect(await run('cp -f README.md lib/main.dart')).toContain('storage is full');
  expect(await readFile('lib/main.dart')).toBe('void main() {}\n');
});

test('mv takes the open tab along', async () => {
  const { run, editor, project } = await createTerminalFixture();
  await editor.openFile(project, join(project.rootDirectory, 'README.md'));

  await run('mv README.md NOTES.md');

  expect(editor.getSession(project).store.getState().activeTab?.path).toMatch(/\/NOTES\.md$/);
});

test('history lists the earlier lines', async () => {
  const { run } = await createTerminalFixture();
  await run('pwd');

  expect(await run('history')).toBe('  1 pwd\n  2 history\n');
});

test('clear drops the earlier output', async () => {
  const { run, getOutput } = await createTerminalFixture();

  await run('echo earlier && clear');

  expect(getOutput()).toBe('');
});

test.each([
  ['flu', 'flutter '],
  ['cat l', 'cat lib/'],
  ['cat lib/my', 'cat lib/my\\ page.dart '],
  ['cat lib/ho', 'cat lib/home_'],
  ['cat ../', 'cat ../'],
])('Tab completes %j to %j', async (line, expected) => {
  const files = { 'lib/my page.dart': '', 'lib/home_a.dart': '', 'lib/home_b.dart': '' };
  const { session } = await createTerminalFixture(files);

  expect((await session.completeLine(line)).line).toBe(expected);
});
