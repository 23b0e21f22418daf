import { readdir, readFile } from 'node:fs/promises';

import { TEST_IDENTITY } from '@dev/git/gitProjects';
import {
  commitFiles,
  createBareRepository,
  FLUTTER_APP_FILES,
  pushChange,
  pushFiles,
} from '@dev/git/repositories';
import { runGit } from '@dev/git/runProgram';
import type { TestApp } from '@dev/testing/createTestApp';

import type { Project } from '../../projects/Project';
import { RELATED_ONLY } from './createGitFixture';

interface Transport {
  getRepositoryPath: (name: string) => string;
  getRepositoryUrl: (name: string) => string;
  /** An app whose stored credential the server accepts. */
  createAuthorizedApp: () => Promise<TestApp>;
}

let repositoryCount = 0;

export async function createRepository(
  server: Omit<Transport, 'createAuthorizedApp'>,
  files: Record<string, string> = FLUTTER_APP_FILES,
) {
  const name = `app${++repositoryCount}`;
  const path = server.getRepositoryPath(`${name}.git`);
  await createBareRepository(path, files);
  return { name, path, url: server.getRepositoryUrl(`${name}.git`) };
}

/** Clones with submodules and opens the first app. */
export async function cloneRepository(
  { git }: TestApp,
  url: string,
  credentialId: string | null = null,
): Promise<Project> {
  const request = { url, credentialId, hasSubmodules: true };
  const project = await git.cloner.cloneProject(request, ([first = null]) => Promise.resolve(first));
  if (!project) throw new Error(`The clone of ${url} gave no project`);
  return project;
}

/** The names of everything that a clone could have left on the device. */
export async function listLeftovers({ directories }: TestApp): Promise<string[]> {
  const results = await Promise.allSettled([readdir(directories.projects), readdir(directories.staging)]);
  return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
}

/** The behaviour that HTTPS and SSH share. */
export function describeTransfers(transport: Transport): void {
  async function createCloneFixture() {
    const [app, repository] = await Promise.all([
      transport.createAuthorizedApp(),
      createRepository(transport),
    ]);
    await app.git.changes.setIdentity(TEST_IDENTITY);
    const project = await cloneRepository(app, repository.url);
    return { git: app.git, project, repository, remote: { name: 'origin', url: repository.url } };
  }

  test('clones into an untrusted project named after the repository', async () => {
    const { project, repository } = await createCloneFixture();

    expect(project).toMatchObject({ name: repository.name, isTrusted: false, appSubdirectory: '' });
  });

  test('clones submodules', async () => {
    const app = await transport.createAuthorizedApp();
    const [library, repository] = await Promise.all([
      createRepository(transport, { 'library.txt': 'library' }),
      createRepository(transport),
    ]);
    await pushChange(repository.path, async (directory) => {
      await runGit(
        directory,
        '-c',
        'protocol.file.allow=always',
        'submodule',
        'add',
        `../${library.name}.git`,
        'library',
      );
      await commitFiles(directory, {});
    });

    const project = await cloneRepository(app, repository.url);

    expect(await readFile(`${project.rootDirectory}/library/library.txt`, 'utf8')).toBe('library');
  });

  test('pulls a new commit', async () => {
    const { git, project, repository, remote } = await createCloneFixture();
    await pushFiles(repository.path, { 'remote.txt': 'remote' });

    await git.sync.pullBranch(project, remote, RELATED_ONLY);

    expect(await readFile(`${project.rootDirectory}/remote.txt`, 'utf8')).toBe('remote');
  });

  test('pushes a commit', async () => {
    const { git, project, repository, remote } = await createCloneFixture();
    await commitFiles(project.rootDirectory, { 'local.txt': 'local' }, 'Local work');

    await git.sync.pushBranch(project, remote);

    expect(await runGit(repository.path, 'log', '-1', '--format=%s', 'main')).toBe('Local work');
  });

  test('reports the progress of a push', async () => {
    const { git, project, remote } = await createCloneFixture();
    await commitFiles(project.rootDirectory, { 'local.txt': 'local' });
    const fractions: unknown[] = [];
    git.transfers.store.subscribe((transfers) => fractions.push(transfers[project.id]?.fraction));

    await git.sync.pushBranch(project, remote);

    expect(fractions).toContain(1);
  });

  test('rejects a push with pushRejected when the remote is ahead', async () => {
    const { git, project, repository, remote } = await createCloneFixture();
    await pushFiles(repository.path, { 'remote.txt': 'remote' });
    await commitFiles(project.rootDirectory, { 'local.txt': 'local' });

    await expect(git.sync.pushBranch(project, remote)).rejects.toMatchObject({ code: 'pushRejected' });
  });

  test('stops a pull at a conflict', async () => {
    const { git, project, repository, remote } = await createCloneFixture();
    await pushFiles(repository.path, { 'lib/main.dart': '// remote\n' });
    await commitFiles(project.rootDirectory, { 'lib/main.dart': '// local\n' });

    expect(await git.sync.pullBranch(project, remote, RELATED_ONLY)).toBe('conflicts');
    expect((await git.changes.getStatus(project))?.conflicts).toMatchObject([{ path: 'lib/main.dart' }]);
  });

  test('rejects with repositoryNotFound and leaves nothing', async () => {
    const app = await transport.createAuthorizedApp();

    await expect(cloneRepository(app, transport.getRepositoryUrl('missing.git'))).rejects.toMatchObject({
      code: 'repositoryNotFound',
    });
    expect(await listLeftovers(app)).toEqual([]);
  });
}
