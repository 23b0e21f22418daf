import { symlink } from 'node:fs/promises';

import { join } from 'pathe';

import { withStagingDirectory } from '@/services/core/staging';
import { createBareRepository } from '@dev/git/repositories';
import { runGit } from '@dev/git/runProgram';
import { createTestApp } from '@dev/testing/createTestApp';
import { isProcessRunning } from '@dev/testing/isProcessRunning';
import { writeProjectFiles } from '@dev/testing/testProjects';
import { waitUntil } from '@dev/testing/waitUntil';

import {
  connectToProject,
  createAgentFixture,
  createRepositoryFixture,
  createSlowCommandFixture,
} from '../__fixtures__/createAgentFixture';
import { MAX_OUTPUT_LENGTH } from './boundedText';
import { MAX_COMMAND_COUNT } from './ToolRunner';

test.each([
  ['git status --short', '?? 新規.md'],
  ['git log --oneline -1', 'Initial commit'],
  ['git diff HEAD -- README.md', '+Changed'],
  ['git blame -s README.md', 'Changed'],
  ['dart format --output=none lib', 'Formatted 1 file'],
])('runs %s without Allow changes', async (line, expectedText) => {
  const fixture = await createRepositoryFixture();
  await writeProjectFiles(fixture, fixture.project, { '新規.md': '', 'README.md': 'Changed\n' });
  const [command = '', ...args] = line.split(' ');

  expect((await fixture.runCommand(command, ...args)).text).toContain(expectedText);
});

test.each([
  'git commit -m fix',
  'git reset --hard',
  'git push',
  'flutter pub add http',
  'dart fix --apply',
  'dart run',
  'flutter test',
])('refuses %s and names the Allow changes switch', async (line) => {
  const { runCommand, system } = await createAgentFixture();
  const [command = '', ...args] = line.split(' ');

  expect((await runCommand(command, ...args)).text).toContain('needs the "Allow changes" switch');
  expect(system.commandLog).toEqual([]);
});

test.each([
  'git -C lib status',
  'git --git-dir=lib status',
  'git -c user.name=x status',
  'git fetch --upload-pack=true origin',
  'git config user.name',
  'git diff ../other_app README.md',
  'git diff OUTSIDE README.md',
  'git show HEAD:android/key.properties',
  'git add .git/config',
  'dart format out',
  'dart run tool.dart --output=OUTSIDE',
  'flutter test ../other_app',
])('refuses %s even with Allow changes', async (line) => {
  const { runCommand, allowChanges, system, project, listActivity } = await createAgentFixture();
  await symlink(system.directory, join(project.rootDirectory, 'out'));
  const [command = '', ...args] = line.replace('OUTSIDE', system.directory).split(' ');
  allowChanges();

  await runCommand(command, ...args);

  expect(listActivity()[0]?.status).toBe('refused');
  expect(system.commandLog).toEqual([]);
});

test('refuses a program other than flutter, dart and git', async () => {
  const { runCommand, system } = await createAgentFixture();

  expect((await runCommand('ssh', '-V')).isError).toBe(true);
  expect(system.commandLog).toEqual([]);
});

test('refuses to run anything in an untrusted project', async () => {
  const app = await createTestApp();
  const project = await withStagingDirectory(app, (path) =>
    app.projects.addExternalProject(path, 'imported', ''),
  );
  const { runCommand } = await connectToProject(app, project);

  expect((await runCommand('git', 'status')).text).toMatch(/trust/i);
});

test('commits with the message as plain text', async () => {
  const { runCommand, allowChanges, project } = await createRepositoryFixture();
  allowChanges();

  await runCommand('git', 'commit', '--allow-empty', '-m', '/api: "$HOME" `pwd` 修正');

  expect(await runGit(project.rootDirectory, 'log', '-1', '--format=%s')).toBe('/api: "$HOME" `pwd` 修正');
});

test('pushes to a configured remote', async () => {
  const { runCommand, allowChanges, project, system } = await createRepositoryFixture();
  const remotePath = join(system.directory, 'remote.git');
  await createBareRepository(remotePath);
  await runGit(project.rootDirectory, 'remote', 'add', 'origin', remotePath);
  allowChanges();

  await runCommand('git', 'push', '-u', 'origin', 'main');

  expect(await runGit(remotePath, 'log', '--format=%s')).toBe('Initial commit');
});

test('refuses to push anywhere but to a configured remote', async () => {
  const { runCommand, allowChanges, project } = await createRepositoryFixture();
  await createBareRepository(join(project.rootDirectory, 'other.git'));
  allowChanges();

  expect((await runCommand('git', 'push', 'other.git', 'main')).text).toContain('is not a configured remote');
});

test('masks the passwords of a committed key.properties in a diff', async () => {
  const { runCommand } = await createRepositoryFixture({
    'android/key.properties': 'storePassword=test-secret\n',
  });

  expect((await runCommand('git', 'log', '-p')).text).toMatch(/\+storePassword=\*{4}$/);
});

test('returns a failure with its exit code', async () => {
  const { runCommand } = await createRepositoryFixture();

  const { isError, text } = await runCommand('git', 'show', 'missing');

  expect(isError).toBe(true);
  expect(text).toMatch(/^Exit code 128\nfatal: /);
});

test('keeps the start and the end of long output', async () => {
  const { runCommand } = await createRepositoryFixture({
    'a.txt': `first\n${'middle\n'.repeat(200_000)}last\n`,
  });

  const { text } = await runCommand('git', 'show', 'HEAD:a.txt');

  expect(text.length).toBeLessThanOrEqual(MAX_OUTPUT_LENGTH);
  expect(text).toMatch(/^Exit code 0\nfirst\n[^]*characters omitted[^]*last$/);
});

test('kills a command at its timeout', async () => {
  const { startCommand } = await createSlowCommandFixture();
  const { outcome, hookPid } = await startCommand({ timeout_seconds: 5 });

  expect(await outcome).toMatchObject([{ value: { text: 'Stopped after the timeout of 5 s.' } }]);
  expect(isProcessRunning(hookPid)).toBe(false);
});

test('kills a command that the client cancels', async () => {
  const { startCommand, listActivity } = await createSlowCommandFixture();
  const abortController = new AbortController();
  const { hookPid } = await startCommand({}, abortController.signal);

  abortController.abort();
  await waitUntil(() => !isProcessRunning(hookPid));

  expect(listActivity()[0]?.status).toBe('cancelled');
});

test('limits the commands that run at the same time', async () => {
  const { startCommand, runCommand, system } = await createSlowCommandFixture();
  for (let index = 0; index < MAX_COMMAND_COUNT; index++) await startCommand();
  await waitUntil(
    () => system.commandLog.filter((argv) => argv.includes('commit')).length === MAX_COMMAND_COUNT,
  );

  expect((await runCommand('git', 'status')).text).toContain('Too many commands');
});
