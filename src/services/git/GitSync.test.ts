import { addLocalRemote } from '@dev/git/gitProjects';
import { commitFiles, createBareRepository, pushFiles } from '@dev/git/repositories';

import { createGitFixture, RELATED_ONLY } from './__fixtures__/createGitFixture';

async function createSyncFixture() {
  const fixture = await createGitFixture();
  return { ...fixture, remote: await addLocalRemote(fixture.app, fixture.project) };
}

async function createUnrelatedRemoteFixture() {
  const fixture = await createGitFixture();
  const remote = { name: 'origin', url: `${fixture.app.system.directory}/unrelated.git` };
  await createBareRepository(remote.url, { 'README.md': 'Created on the host\n' });
  await fixture.runGit('remote', 'add', remote.name, remote.url);
  return { ...fixture, remote };
}

describe('fetch', () => {
  test('updates the ahead and behind counts', async () => {
    const { git, project, directory, remote, getStatus } = await createSyncFixture();
    await pushFiles(remote.url, { 'remote.txt': 'remote' });
    await commitFiles(directory, { 'local.txt': 'local' });

    await git.sync.fetchRemote(project, remote);

    expect((await getStatus()).divergence).toEqual({ aheadCount: 1, behindCount: 1 });
  });

  test('rejects with offline and starts no transfer', async () => {
    const { app, git, project } = await createGitFixture();
    app.system.setConditions({ isOnline: false });

    const result = git.sync.fetchRemote(project, { name: 'origin', url: 'https://127.0.0.1/app.git' });

    await expect(result).rejects.toMatchObject({ code: 'offline', parameters: { resource: '127.0.0.1' } });
    expect(app.system.commandLog.flat()).not.toContain('fetch');
  });

  test('rejects a second transfer while one runs', async () => {
    const { git, project, remote } = await createSyncFixture();

    const results = await Promise.allSettled([
      git.sync.fetchRemote(project, remote),
      git.sync.fetchRemote(project, remote),
    ]);

    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'transferInProgress' } }]);
  });

  test('never reads a remote name as an option', async () => {
    const { git, project, remote, runGit } = await createSyncFixture();
    await runGit('remote', 'add', '--', '--dry-run', remote.url);

    await git.sync.fetchRemote(project, { ...remote, name: '--dry-run' });

    expect(await git.branches.listBranches(project)).toContainEqual(
      expect.objectContaining({ name: '--dry-run/main' }),
    );
  });
});

describe('pull', () => {
  test('merges diverged branches', async () => {
    const { git, project, directory, remote, readFile } = await createSyncFixture();
    await pushFiles(remote.url, { 'remote.txt': 'remote' });
    await commitFiles(directory, { 'local.txt': 'local' });

    expect(await git.sync.pullBranch(project, remote, RELATED_ONLY)).toBe('merged');
    expect(await readFile('remote.txt')).toBe('remote');
  });

  test('reports upToDate', async () => {
    const { git, project, remote } = await createSyncFixture();

    expect(await git.sync.pullBranch(project, remote, RELATED_ONLY)).toBe('upToDate');
  });

  test('keeps an uncommitted change that it would overwrite', async () => {
    const { git, project, remote, writeFiles, readFile } = await createSyncFixture();
    await pushFiles(remote.url, { 'a.txt': 'remote\n' });
    await writeFiles({ 'a.txt': 'uncommitted\n' });

    await expect(git.sync.pullBranch(project, remote, RELATED_ONLY)).rejects.toMatchObject({
      code: 'uncommittedChanges',
    });
    expect(await readFile('a.txt')).toBe('uncommitted\n');
  });

  test('rejects with noRemoteBranch for a branch that was never pushed', async () => {
    const { git, project, remote } = await createSyncFixture();
    await git.branches.createBranch(project, 'feature');

    await expect(git.sync.pullBranch(project, remote, RELATED_ONLY)).rejects.toMatchObject({
      code: 'noRemoteBranch',
    });
  });

  test('rejects with unrelatedHistories', async () => {
    const { git, project, remote } = await createUnrelatedRemoteFixture();

    await expect(git.sync.pullBranch(project, remote, RELATED_ONLY)).rejects.toMatchObject({
      code: 'unrelatedHistories',
    });
  });

  test('merges an unrelated history when allowed', async () => {
    const { git, project, remote } = await createUnrelatedRemoteFixture();

    expect(await git.sync.pullBranch(project, remote, { isUnrelatedAllowed: true })).toBe('merged');
  });
});

describe('push', () => {
  test.each(['feature', '+main'])('sets the upstream on the first push of %s', async (branchName) => {
    const { git, project, remote, getStatus } = await createSyncFixture();
    await git.branches.createBranch(project, branchName);

    await git.sync.pushBranch(project, remote);

    expect((await getStatus()).upstream).toBe(`origin/${branchName}`);
  });

  test('reports upToDate', async () => {
    const { git, project, remote } = await createSyncFixture();

    expect(await git.sync.pushBranch(project, remote)).toBe('upToDate');
  });

  test('rejects with detachedHead', async () => {
    const { git, project, remote, runGit } = await createSyncFixture();
    await runGit('switch', '--detach');

    await expect(git.sync.pushBranch(project, remote)).rejects.toMatchObject({ code: 'detachedHead' });
  });
});

describe('remotes', () => {
  const REMOTE = { name: 'my.fork', url: 'git@git.example.com:team/app.git' };

  test('lists an added remote', async () => {
    const { git, project } = await createGitFixture();

    await git.remotes.addRemote(project, REMOTE);

    expect(await git.remotes.listRemotes(project)).toEqual([REMOTE]);
  });

  test('stores a changed URL without its user name, which could be a token', async () => {
    const { git, project, runGit } = await createGitFixture();
    await git.remotes.addRemote(project, REMOTE);

    await git.remotes.setRemoteUrl(project, { ...REMOTE, url: 'https://test-token@git.example.com/app.git' });

    expect(await runGit('remote', 'get-url', REMOTE.name)).toBe('https://git.example.com/app.git');
  });

  test('hides a password that the config already has', async () => {
    const { git, project, runGit } = await createGitFixture();
    await runGit('remote', 'add', 'origin', 'https://user:test-token@git.example.com/app.git');

    expect(await git.remotes.listRemotes(project)).toEqual([
      { name: 'origin', url: 'https://git.example.com/app.git' },
    ]);
  });

  test('removes a remote', async () => {
    const { git, project } = await createGitFixture();
    await git.remotes.addRemote(project, REMOTE);

    await git.remotes.removeRemote(project, REMOTE.name);

    expect(await git.remotes.listRemotes(project)).toEqual([]);
  });
});
