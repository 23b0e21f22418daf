import { existsSync } from 'node:fs';
import { chmod } from 'node:fs/promises';

import { commitOnBranch } from '@dev/git/gitProjects';
import { commitFiles, writeFiles } from '@dev/git/repositories';
import { runGit } from '@dev/git/runProgram';
import { createTestApp } from '@dev/testing/createTestApp';

import { createGitFixture } from './__fixtures__/createGitFixture';

describe('summary', () => {
  test('has the branch, the change count and the last commit', async () => {
    const { git, project, writeFiles } = await createGitFixture();
    await writeFiles({ 'a.txt': 'changed', 'b.txt': 'new' });

    expect(await git.getSummary(project)).toMatchObject({
      branchName: 'main',
      changeCount: 2,
      headCommit: { subject: 'Initial commit' },
    });
  });

  test('names a branch that contains a slash', async () => {
    const { git, project, runGit } = await createGitFixture();
    await runGit('switch', '--create', 'feature/ログイン');

    expect(await git.getBranchName(project)).toBe('feature/ログイン');
  });

  test('names a detached HEAD by its short hash', async () => {
    const { git, project, runGit } = await createGitFixture();
    await runGit('switch', '--detach');

    expect(await git.getBranchName(project)).toBe(await runGit('rev-parse', '--short=7', 'HEAD'));
  });
});

describe('events', () => {
  test('reports a Git change after a file is saved', async () => {
    const { app, project, directory } = await createGitFixture();
    const listener = jest.fn();
    app.events.subscribe('dataChanged', listener);

    await app.editor.editFile(project, `${directory}/a.txt`, () => 'edited');

    expect(listener).toHaveBeenCalledWith({ scope: 'git' });
  });

  test('emits filesChanged after switching branches', async () => {
    const { app, git, project } = await createGitFixture();
    await commitOnBranch(project, 'feature', { 'b.txt': 'feature' });
    const listener = jest.fn();
    app.events.subscribe('filesChanged', listener);

    await git.branches.switchBranch(project, { name: 'feature', isRemote: false });

    expect(listener).toHaveBeenCalledWith({ projectId: project.id });
  });

  test('saves an unsaved edit before switching branches', async () => {
    const { app, git, project, directory, readFile } = await createGitFixture();
    await commitOnBranch(project, 'feature', { 'b.txt': 'feature' });
    await app.editor.openFile(project, `${directory}/a.txt`);
    const content = app.editor.getSession(project).store.getState().activeTab?.content;
    if (content?.kind === 'text') content.buffer.setFileText('unsaved\n');

    await git.branches.switchBranch(project, { name: 'feature', isRemote: false });

    expect(await readFile('a.txt')).toBe('unsaved\n');
  });
});

describe('a lock file left by a killed process', () => {
  test('rejects a change with repositoryLocked', async () => {
    const { git, project, directory, writeFiles } = await createGitFixture();
    await writeFiles({ '.git/index.lock': '' });

    await expect(git.changes.stageAll(project, [])).rejects.toMatchObject({
      code: 'repositoryLocked',
      parameters: { lockPath: `${directory}/.git/index.lock` },
    });
  });

  test('can be removed', async () => {
    const { git, project, directory, writeFiles } = await createGitFixture();
    await writeFiles({ '.git/index.lock': '' });

    await git.removeLockFile(project, `${directory}/.git/index.lock`);

    await expect(git.changes.stageAll(project, [])).resolves.toBeUndefined();
  });

  test('must be inside .git', async () => {
    const { git, project, directory } = await createGitFixture({ 'pubspec.lock': '' });

    await expect(git.removeLockFile(project, `${directory}/.git/../pubspec.lock`)).rejects.toThrow(
      'lockPath',
    );
  });
});

describe('an imported repository that names a program', () => {
  const file = { path: 'a.txt', kind: 'modified' } as const;

  /** The program, which is also every hook, only creates a marker file. */
  async function importRepository(configKeys: string[]) {
    const app = await createTestApp();
    const directory = `${app.system.directory}/import`;
    const markerPath = `${app.system.directory}/marker`;
    await commitFilesInNewRepository(directory);
    const programPaths = ['.git/program', '.git/hooks/post-index-change', '.git/hooks/pre-commit'];
    for (const path of programPaths) {
      await writeFiles(directory, { [path]: `#!/bin/sh\ntouch '${markerPath}'\n` });
      await chmod(`${directory}/${path}`, 0o755);
    }
    for (const key of configKeys) await runGit(directory, 'config', key, '.git/program');
    // The same size makes status compare the content, which is when it runs filters.
    await writeFiles(directory, { 'a.txt': 'two\n' });
    const project = await app.projects.addExternalProject(directory, 'imported', '');
    return { app, git: app.git, project, hasProgramRun: () => existsSync(markerPath) };
  }

  async function commitFilesInNewRepository(directory: string) {
    await writeFiles(directory, { '.gitattributes': '*.txt filter=a=b diff=custom\n' });
    await runGit(directory, 'init');
    await commitFiles(directory, { 'a.txt': 'one\n' });
  }

  test.each([
    'core.fsmonitor',
    'filter.a=b.clean',
    'filter.a=b.process',
    'diff.external',
    'diff.custom.command',
    'diff.custom.textconv',
  ])('does not run %s for any read', async (configKey) => {
    const { git, project, hasProgramRun } = await importRepository([configKey]);

    const commitHash = (await git.getSummary(project))?.headCommit?.hash ?? '';
    await git.diffs.listFiles(project, 'unstaged');
    await git.diffs.getFileDiff(project, 'unstaged', file);
    await git.diffs.getFileDiff(project, { commitHash }, file);
    await git.merges.findConflictMarker(project, { ...file, hasOurs: true, hasTheirs: true });

    expect(hasProgramRun()).toBe(false);
  });

  test('still shows its changes when a filter is required', async () => {
    const { git, project } = await importRepository(['filter.a=b.clean']);
    await runGit(project.rootDirectory, 'config', 'filter.a=b.required', 'true');

    expect((await git.changes.getStatus(project))?.unstaged).toEqual([file]);
  });

  test('rejects a change with notTrusted', async () => {
    const { git, project } = await importRepository([]);

    await expect(git.changes.stageFile(project, file)).rejects.toMatchObject({ code: 'notTrusted' });
  });

  test('rejects a transfer with notTrusted', async () => {
    const { git, project } = await importRepository(['core.sshCommand']);
    const remote = { name: 'origin', url: project.rootDirectory };

    await expect(git.sync.fetchRemote(project, remote)).rejects.toMatchObject({ code: 'notTrusted' });
  });

  test('runs its hooks once the project is trusted', async () => {
    const { app, git, project, hasProgramRun } = await importRepository([]);
    await app.projects.trustProject(project.id);

    await git.changes.stageFile(project, file);

    expect(hasProgramRun()).toBe(true);
  });
});
