import { addLocalRemote, commitOnBranch } from '@dev/git/gitProjects';
import { commitFiles } from '@dev/git/repositories';

import { createGitFixture } from './__fixtures__/createGitFixture';
import { listSwitchTargets } from './GitBranches';

test('creates a branch and switches to it', async () => {
  const { git, project } = await createGitFixture();

  await git.branches.createBranch(project, 'feature/ログイン');

  expect(await git.branches.listBranches(project)).toMatchObject([
    { name: 'feature/ログイン', isCurrent: true },
    { name: 'main', isCurrent: false },
  ]);
});

test('lists how far a branch is ahead of its upstream', async () => {
  const { app, git, project, directory } = await createGitFixture();
  await addLocalRemote(app, project);
  await commitFiles(directory, { 'b.txt': 'local' });

  const [branch] = await git.branches.listBranches(project);

  expect(branch).toMatchObject({ upstream: 'origin/main', aheadCount: 1, behindCount: 0 });
});

test('offers a remote branch only when it has no local branch', async () => {
  const { app, git, project, runGit } = await createGitFixture();
  await addLocalRemote(app, project);
  await runGit('push', 'origin', 'main:refs/heads/feature');

  const targets = listSwitchTargets(await git.branches.listBranches(project));

  expect(targets.map(({ name }) => name)).toEqual(['main', 'origin/feature']);
});

test('tracks a remote branch when switching to it', async () => {
  const { app, git, project, getStatus, runGit } = await createGitFixture();
  await addLocalRemote(app, project);
  await runGit('push', 'origin', 'main:refs/heads/feature');

  await git.branches.switchBranch(project, { name: 'origin/feature', isRemote: true });

  expect(await getStatus()).toMatchObject({ branchName: 'feature', upstream: 'origin/feature' });
});

test('rejects a switch that would overwrite an uncommitted change', async () => {
  const { git, project, writeFiles } = await createGitFixture();
  await commitOnBranch(project, 'feature', { 'a.txt': 'feature\n' });
  await writeFiles({ 'a.txt': 'uncommitted\n' });

  const result = git.branches.switchBranch(project, { name: 'feature', isRemote: false });

  await expect(result).rejects.toMatchObject({ code: 'uncommittedChanges' });
});

test('rejects a switch that would overwrite an ignored file', async () => {
  const { git, project, writeFiles } = await createGitFixture();
  await commitOnBranch(project, 'feature', { 'key.properties': 'committed\n' });
  await writeFiles({ '.git/info/exclude': 'key.properties\n', 'key.properties': 'only copy\n' });

  const result = git.branches.switchBranch(project, { name: 'feature', isRemote: false });

  await expect(result).rejects.toMatchObject({ code: 'uncommittedChanges' });
});

test('rejects deleting an unmerged branch with branchNotMerged', async () => {
  const { git, project } = await createGitFixture();
  await commitOnBranch(project, 'feature', { 'b.txt': 'feature' });

  const result = git.branches.deleteBranch(project, 'feature', { isForced: false });

  await expect(result).rejects.toMatchObject({ code: 'branchNotMerged' });
});

test('deletes an unmerged branch when forced', async () => {
  const { git, project } = await createGitFixture();
  await commitOnBranch(project, 'feature', { 'b.txt': 'feature' });

  await git.branches.deleteBranch(project, 'feature', { isForced: true });

  expect(await git.branches.listBranches(project)).toMatchObject([{ name: 'main' }]);
});

test('counts the commits that only a detached HEAD reaches', async () => {
  const { git, project, directory, runGit } = await createGitFixture();
  await runGit('switch', '--detach');
  await commitFiles(directory, { 'b.txt': 'detached' });

  expect(await git.branches.countUnreferencedCommits(project)).toBe(1);
});

describe('a branch name that starts with a hyphen', () => {
  test('cannot be created', async () => {
    const { git, project } = await createGitFixture();

    await expect(git.branches.createBranch(project, '--orphan')).rejects.toThrow('nameFormat');
  });

  test('is switched to by name', async () => {
    const { git, project, getStatus, runGit } = await createGitFixture();
    await runGit('update-ref', 'refs/heads/--detach', 'HEAD');

    await git.branches.switchBranch(project, { name: '--detach', isRemote: false });

    expect((await getStatus()).branchName).toBe('--detach');
  });

  test('is deleted by name', async () => {
    const { git, project, runGit } = await createGitFixture();
    await runGit('update-ref', 'refs/heads/--all', 'HEAD');

    await git.branches.deleteBranch(project, '--all', { isForced: false });

    expect(await git.branches.listBranches(project)).toMatchObject([{ name: 'main' }]);
  });
});
