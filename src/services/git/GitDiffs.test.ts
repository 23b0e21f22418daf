import { commitOnBranch } from '@dev/git/gitProjects';
import { commitFiles } from '@dev/git/repositories';
import { createTestApp } from '@dev/testing/createTestApp';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import { createGitFixture } from './__fixtures__/createGitFixture';
import { COMMIT_PAGE_SIZE } from './GitHistory';

const MODIFIED_FILE = { path: 'a.txt', kind: 'modified' } as const;

describe('diffs', () => {
  test.each(['\n', '\r\n'])('numbers the lines of a file with %j endings', async (ending) => {
    const { git, project, writeFiles } = await createGitFixture({ 'a.txt': `one${ending}two${ending}` });
    await writeFiles({ 'a.txt': `zero${ending}one${ending}` });

    const { lines } = await git.diffs.getFileDiff(project, 'unstaged', MODIFIED_FILE);

    expect(lines.slice(1)).toEqual([
      { kind: 'added', text: 'zero', oldLineNumber: null, newLineNumber: 1 },
      { kind: 'context', text: 'one', oldLineNumber: 1, newLineNumber: 2 },
      { kind: 'removed', text: 'two', oldLineNumber: 2, newLineNumber: null },
    ]);
  });

  test('shows only the staged part in the staged diff', async () => {
    const { git, project, runGit, writeFiles } = await createGitFixture();
    await writeFiles({ 'a.txt': 'one\nstaged\n' });
    await runGit('add', 'a.txt');
    await writeFiles({ 'a.txt': 'one\nstaged\nunstaged\n' });

    const { lines } = await git.diffs.getFileDiff(project, 'staged', MODIFIED_FILE);

    expect(lines.filter(({ kind }) => kind === 'added')).toMatchObject([{ text: 'staged' }]);
  });

  test('shows only the changed lines of a renamed file', async () => {
    const { git, project, runGit, writeFiles } = await createGitFixture({ 'a.txt': 'line\n'.repeat(20) });
    await runGit('mv', 'a.txt', 'b.txt');
    await writeFiles({ 'b.txt': 'line\n'.repeat(21) });
    await runGit('add', 'b.txt');

    const diff = await git.diffs.getFileDiff(project, 'staged', {
      path: 'b.txt',
      originalPath: 'a.txt',
      kind: 'renamed',
    });

    expect(diff).toMatchObject({ addedCount: 1, removedCount: 0 });
  });

  test('marks a binary file', async () => {
    const { git, project, writeFiles } = await createGitFixture();
    await writeFiles({ 'a.txt': new Uint8Array([0, 1, 2]) });

    expect(await git.diffs.getFileDiff(project, 'unstaged', MODIFIED_FILE)).toMatchObject({
      isBinary: true,
      lines: [],
    });
  });

  test('truncates a very large diff', async () => {
    const { git, project, writeFiles } = await createGitFixture();
    await writeFiles({ 'a.txt': `${'x'.repeat(99)}\n`.repeat(100_000) });

    const { isTruncated, lines } = await git.diffs.getFileDiff(project, 'unstaged', MODIFIED_FILE);

    expect(isTruncated).toBe(true);
    expect(lines.length).toBeGreaterThan(20_000);
  });

  test('counts the lines of tracked and untracked files', async () => {
    const { git, project, getStatus, writeFiles } = await createGitFixture();
    await writeFiles({ 'a.txt': 'two\nthree\n', 'new.txt': '1\n2\n3', 'image.png': new Uint8Array([0]) });

    const lineStats = await git.diffs.getLineStats(project, 'unstaged', (await getStatus()).unstaged);

    expect(Object.fromEntries(lineStats)).toEqual({
      'a.txt': { addedCount: 2, removedCount: 1 },
      'new.txt': { addedCount: 3, removedCount: 0 },
      'image.png': 'binary',
    });
  });
});

describe('the files of a commit', () => {
  test('include those of the first commit', async () => {
    const { git, project, runGit } = await createGitFixture({ '日本 語.txt': 'one\n' });

    const files = await git.diffs.listFiles(project, { commitHash: await runGit('rev-parse', 'HEAD') });

    expect(files).toEqual([
      { path: '日本 語.txt', kind: 'added', lineStats: { addedCount: 1, removedCount: 0 } },
    ]);
  });

  test('include a rename beside other changes', async () => {
    const { git, project, directory, runGit } = await createGitFixture();
    await runGit('mv', 'a.txt', 'b.txt');
    await commitFiles(directory, { 'c.txt': 'new\n' });

    const files = await git.diffs.listFiles(project, { commitHash: await runGit('rev-parse', 'HEAD') });

    expect(files).toMatchObject([
      { path: 'b.txt', originalPath: 'a.txt', kind: 'renamed' },
      { path: 'c.txt' },
    ]);
  });

  test('are what a merge brought in', async () => {
    const { git, project, directory, runGit } = await createGitFixture();
    await commitOnBranch(project, 'feature', { 'feature.txt': 'feature\n' });
    await commitFiles(directory, { 'main.txt': 'main\n' });
    await runGit('merge', 'feature');

    const files = await git.diffs.listFiles(project, { commitHash: await runGit('rev-parse', 'HEAD') });

    expect(files).toMatchObject([{ path: 'feature.txt' }]);
  });

  test('never read a hash as an option', async () => {
    const { git, project } = await createGitFixture();

    await expect(git.diffs.listFiles(project, { commitHash: '--output=a.txt' })).rejects.toMatchObject({
      code: 'commitNotFound',
    });
  });
});

describe('history', () => {
  test('continues on the second page', async () => {
    const { git, project, runGit } = await createGitFixture();
    for (let index = 0; index < COMMIT_PAGE_SIZE; index++)
      await runGit('commit', '--allow-empty', '-m', `${index}`);

    expect(await git.history.listCommits(project, 1)).toMatchObject([{ subject: 'Initial commit' }]);
  });

  test('names the branches and tags of a commit', async () => {
    const { git, project, runGit } = await createGitFixture();
    await runGit('tag', 'v1');

    expect(await git.history.listCommits(project, 0)).toMatchObject([{ refNames: ['main', 'v1'] }]);
  });

  test('is empty before the first commit', async () => {
    const app = await createTestApp();
    const project = await createProjectWithFiles(app, {});
    await app.git.initializeRepository(project.rootDirectory);

    expect(await app.git.history.listCommits(project, 0)).toEqual([]);
  });
});
