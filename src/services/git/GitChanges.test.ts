import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';

import { TEST_IDENTITY } from '@dev/git/gitProjects';
import { runGit } from '@dev/git/runProgram';
import { createTestApp } from '@dev/testing/createTestApp';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import { createGitFixture } from './__fixtures__/createGitFixture';
import { findSigningFiles } from './GitChanges';

const AWKWARD_NAMES = [
  'with space.txt',
  `it's "quoted".txt`,
  '日本語.txt',
  '-rf',
  '-',
  '*.txt',
  ':colon',
  'line\nbreak',
  'back\\slash',
];

async function createUncommittedProject() {
  const app = await createTestApp();
  const project = await createProjectWithFiles(app, { 'a.txt': 'one\n' });
  await app.git.initializeRepository(project.rootDirectory);
  await app.git.changes.stageAll(project, []);
  return { changes: app.git.changes, history: app.git.history, project };
}

describe('status', () => {
  test('separates staged, unstaged and untracked changes', async () => {
    const { getStatus, runGit, writeFiles, directory } = await createGitFixture({
      'a.txt': 'a',
      'b.txt': 'b',
    });
    await writeFiles({ 'a.txt': 'staged' });
    await runGit('add', 'a.txt');
    await writeFiles({ 'a.txt': 'unstaged', 'lib/new.txt': 'new' });
    await rm(`${directory}/b.txt`);

    expect(await getStatus()).toMatchObject({
      branchName: 'main',
      changeCount: 3,
      staged: [{ path: 'a.txt', kind: 'modified' }],
      unstaged: [
        { path: 'a.txt', kind: 'modified' },
        { path: 'b.txt', kind: 'deleted' },
        { path: 'lib/new.txt', kind: 'untracked' },
      ],
    });
  });

  test('reports a rename with both paths', async () => {
    const { getStatus, runGit } = await createGitFixture({ '? old name.txt': 'content\n' });
    await runGit('mv', '? old name.txt', 'new name.txt');

    expect(await getStatus()).toMatchObject({
      staged: [{ path: 'new name.txt', originalPath: '? old name.txt', kind: 'renamed' }],
      unstaged: [],
    });
  });

  test('has no branch name when HEAD is detached', async () => {
    const { getStatus, runGit } = await createGitFixture();
    await runGit('switch', '--detach');

    expect((await getStatus()).branchName).toBeNull();
  });

  test('has no head hash before the first commit', async () => {
    const { changes, project } = await createUncommittedProject();

    expect(await changes.getStatus(project)).toMatchObject({ branchName: 'main', headHash: null });
  });

  test('is null for a project without a repository, even inside another repository', async () => {
    const app = await createTestApp();
    await runGit(app.directories.projects, 'init');
    const project = await createProjectWithFiles(app, { 'a.txt': 'one' });

    expect(await app.git.changes.getStatus(project)).toBeNull();
  });
});

describe.each(AWKWARD_NAMES)('a file named %j', (path) => {
  test('is staged alone', async () => {
    const { git, project, getStatus, writeFiles } = await createGitFixture();
    await writeFiles({ [path]: 'new\n', 'a.txt': 'changed\n' });

    await git.changes.stageFile(project, { path, kind: 'untracked' });

    expect((await getStatus()).staged).toEqual([{ path, kind: 'added' }]);
  });

  test('is discarded alone', async () => {
    const { git, project, getStatus, writeFiles } = await createGitFixture({
      [path]: 'one\n',
      'a.txt': 'one\n',
    });
    await writeFiles({ [path]: 'changed\n', 'a.txt': 'changed\n' });

    await git.changes.discardFile(project, { path, kind: 'modified' });

    expect((await getStatus()).unstaged).toEqual([{ path: 'a.txt', kind: 'modified' }]);
  });

  test('has a diff while it is untracked', async () => {
    const { git, project, writeFiles } = await createGitFixture();
    await writeFiles({ [path]: 'new\n' });

    const { lines } = await git.diffs.getFileDiff(project, 'unstaged', { path, kind: 'untracked' });

    expect(lines.at(-1)).toMatchObject({ kind: 'added', text: 'new' });
  });
});

describe('unstaging and discarding', () => {
  test('unstages before the first commit', async () => {
    const { changes, project } = await createUncommittedProject();

    await changes.unstageFiles(project, [{ path: 'a.txt', kind: 'added' }]);

    expect(await changes.getStatus(project)).toMatchObject({ staged: [], unstaged: [{ kind: 'untracked' }] });
  });

  test('unstages both paths of a rename', async () => {
    const { git, project, getStatus, runGit } = await createGitFixture();
    await runGit('mv', 'a.txt', 'b.txt');

    await git.changes.unstageFiles(project, (await getStatus()).staged);

    expect((await getStatus()).staged).toEqual([]);
  });

  test('keeps the staged content when discarding', async () => {
    const { git, project, runGit, writeFiles, readFile } = await createGitFixture();
    await writeFiles({ 'a.txt': 'staged\n' });
    await runGit('add', 'a.txt');
    await writeFiles({ 'a.txt': 'unstaged\n' });

    await git.changes.discardFile(project, { path: 'a.txt', kind: 'modified' });

    expect(await readFile('a.txt')).toBe('staged\n');
  });

  test('deletes a discarded untracked file', async () => {
    const { git, project, directory, writeFiles } = await createGitFixture();
    await writeFiles({ 'lib/new.txt': 'new' });

    await git.changes.discardFile(project, { path: 'lib/new.txt', kind: 'untracked' });

    expect(existsSync(`${directory}/lib/new.txt`)).toBe(false);
  });
});

describe('committing', () => {
  test('rejects with identityMissing until the author is set', async () => {
    const { changes, project } = await createUncommittedProject();

    await expect(changes.commitChanges(project, 'init')).rejects.toMatchObject({ code: 'identityMissing' });
  });

  test.each(['init', '--amend', '#12 fix "it" $(now)', '日本語\n\nwith a body'])(
    'records the message %j',
    async (message) => {
      const { changes, history, project } = await createUncommittedProject();
      await changes.setIdentity(TEST_IDENTITY);

      await changes.commitChanges(project, message);

      expect(await history.listCommits(project, 0)).toMatchObject([
        { message, authorName: TEST_IDENTITY.name },
      ]);
    },
  );

  test('stores an author name that starts with a hyphen', async () => {
    const { changes } = (await createTestApp()).git;
    const identity = { name: '--unset 山田', email: 'user@example.com' };

    await changes.setIdentity(identity);

    expect(await changes.getIdentity()).toEqual(identity);
  });

  test('commits once when called twice at the same time', async () => {
    const { changes, history, project } = await createUncommittedProject();
    await changes.setIdentity(TEST_IDENTITY);

    await Promise.allSettled([
      changes.commitChanges(project, 'init'),
      changes.commitChanges(project, 'init'),
    ]);

    expect(await history.listCommits(project, 0)).toHaveLength(1);
  });

  test('keeps the message draft across a restart', async () => {
    const { app, git, project } = await createGitFixture();
    await git.changes.saveMessageDraft(project, 'Half a thought');

    const restartedApp = await app.restartApp();

    expect(await restartedApp.git.changes.getMessageDraft(project)).toBe('Half a thought');
  });

  test('clears the message draft after a commit', async () => {
    const { changes, project } = await createUncommittedProject();
    await changes.setIdentity(TEST_IDENTITY);
    await changes.saveMessageDraft(project, 'init');

    await changes.commitChanges(project, 'init');

    expect(await changes.getMessageDraft(project)).toBe('');
  });

  test.each([
    ['android/key.properties', 'added', true],
    ['android/app/Upload.JKS', 'added', true],
    ['release.keystore', 'modified', true],
    ['android/key.properties', 'deleted', false],
    ['android/monkey.properties', 'added', false],
  ] as const)('treats %s (%s) as a signing file: %s', (path, kind, isExpected) => {
    expect(findSigningFiles([{ path, kind }]).length > 0).toBe(isExpected);
  });
});
