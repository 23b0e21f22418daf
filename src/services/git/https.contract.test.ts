import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { commitFiles, createBareRepository, FLUTTER_APP_FILES } from '@dev/git/repositories';
import { runGit } from '@dev/git/runProgram';
import { type HttpsGitServer, startHttpsGitServer } from '@dev/git/startHttpsGitServer';
import { createTestApp, type TestApp } from '@dev/testing/createTestApp';
import { waitUntil } from '@dev/testing/waitUntil';

import type { TokenInput } from '../credentials/credentialInputs';
import {
  cloneRepository,
  createRepository,
  describeTransfers,
  listLeftovers,
} from './__fixtures__/describeTransfers';
import { CLONE_TRANSFER_KEY } from './GitCloner';

let server: HttpsGitServer;

beforeAll(async () => {
  server = await startHttpsGitServer();
});
afterAll(() => server.close());

async function createAppWithTokens(...tokens: TokenInput[]): Promise<TestApp> {
  const app = await createTestApp();
  await server.installCertificate(app.platform.toolchain.layout.homeDirectory);
  for (const token of tokens) await app.credentials.addToken(token);
  return app;
}

describeTransfers({
  getRepositoryPath: (name) => server.getRepositoryPath(name),
  getRepositoryUrl: (name) => server.getRepositoryUrl(name),
  createAuthorizedApp: () => createAppWithTokens(server.writerCredential),
});

describe('authentication', () => {
  test('clones a public repository without a token', async () => {
    await createBareRepository(server.getRepositoryPath('public.git'), FLUTTER_APP_FILES);

    const project = await cloneRepository(await createAppWithTokens(), server.getRepositoryUrl('public.git'));

    expect(project.name).toBe('public');
  });

  test('rejects with tokenMissing and names the host', async () => {
    const { url } = await createRepository(server);

    await expect(cloneRepository(await createAppWithTokens(), url)).rejects.toMatchObject({
      code: 'tokenMissing',
      parameters: { host: server.host },
    });
  });

  test('rejects with tokenRejected and names the host', async () => {
    const app = await createAppWithTokens({ ...server.writerCredential, token: 'test-token-expired' });
    const { url } = await createRepository(server);

    await expect(cloneRepository(app, url)).rejects.toMatchObject({
      code: 'tokenRejected',
      parameters: { host: server.host },
    });
  });

  test('keeps using the credential chosen for the clone', async () => {
    const app = await createAppWithTokens();
    const reader = await app.credentials.addToken(server.readerCredential);
    await app.credentials.addToken(server.writerCredential);
    const { url } = await createRepository(server);
    const project = await cloneRepository(app, url, reader.id);
    await commitFiles(project.rootDirectory, { 'local.txt': 'local' });

    await expect(app.git.sync.pushBranch(project, { name: 'origin', url })).rejects.toMatchObject({
      code: 'accessDenied',
    });
  });

  test('rejects an unknown certificate with certificateInvalid', async () => {
    const { url } = await createRepository(server);

    await expect(cloneRepository(await createTestApp(), url)).rejects.toMatchObject({
      code: 'certificateInvalid',
    });
  });

  test("does not send another host's token", async () => {
    const token = 'test-token-other-host';
    const app = await createAppWithTokens({ ...server.writerCredential, host: 'git.example.com', token });

    await Promise.allSettled([cloneRepository(app, (await createRepository(server)).url)]);

    expect(server.receivedLogins.join()).not.toContain(token);
  });

  test('keeps the token out of command lines and .git/config', async () => {
    const app = await createAppWithTokens(server.writerCredential);

    const project = await cloneRepository(app, (await createRepository(server)).url);

    const config = await readFile(`${project.rootDirectory}/.git/config`, 'utf8');
    expect(config + app.system.commandLog.flat().join()).not.toContain(server.writerCredential.token);
  });

  test('keeps the token from a configured credential store', async () => {
    const app = await createAppWithTokens(server.writerCredential);
    const { homeDirectory } = app.platform.toolchain.layout;
    await runGit(homeDirectory, 'config', '--file', '.gitconfig', 'credential.helper', 'store');

    await cloneRepository(app, (await createRepository(server)).url);

    expect(existsSync(`${homeDirectory}/.git-credentials`)).toBe(false);
  });
});

describe('choosing the app', () => {
  const MONOREPO_FILES = {
    'apps/admin/pubspec.yaml': 'name: admin\n',
    'apps/shop/pubspec.yaml': 'name: shop\n',
  };

  async function cloneMonorepo(choice: string | null) {
    const app = await createAppWithTokens(server.writerCredential);
    const { url } = await createRepository(server, MONOREPO_FILES);
    const request = { url, credentialId: null, hasSubmodules: true };
    return { app, project: await app.git.cloner.cloneProject(request, () => Promise.resolve(choice)) };
  }

  test('opens the chosen subdirectory', async () => {
    expect((await cloneMonorepo('apps/shop')).project?.appSubdirectory).toBe('apps/shop');
  });

  test('leaves nothing when the choice is dismissed', async () => {
    expect(await listLeftovers((await cloneMonorepo(null)).app)).toEqual([]);
  });

  test('rejects with noFlutterApp when there is no pubspec', async () => {
    const app = await createAppWithTokens(server.writerCredential);
    const { url } = await createRepository(server, { 'README.md': 'No app' });

    await expect(cloneRepository(app, url)).rejects.toMatchObject({ code: 'noFlutterApp' });
  });
});

describe('a transfer that the server does not answer', () => {
  async function startStalledClone() {
    const app = await createAppWithTokens();
    const result = cloneRepository(app, server.getRepositoryUrl('stalled.git')).catch(
      (error: unknown) => error,
    );
    await waitUntil(() => app.system.commandLog.flat().includes('clone'));
    return { app, result };
  }

  test('holds the foreground service', async () => {
    const { app } = await startStalledClone();

    expect(app.system.foregroundServiceTitle).toBe('Cloning');
  });

  test('leaves nothing when cancelled', async () => {
    const { app, result } = await startStalledClone();

    await app.git.transfers.cancelTransfer(CLONE_TRANSFER_KEY);

    expect(await result).toMatchObject({ code: 'cancelled' });
    expect(await listLeftovers(app)).toEqual([]);
  });

  test('rejects with offline when the network is lost', async () => {
    const { app, result } = await startStalledClone();

    app.system.setConditions({ isOnline: false });

    expect(await result).toMatchObject({ code: 'offline', parameters: { resource: server.host } });
  });

  test('leaves nothing after an app kill', async () => {
    const { app } = await startStalledClone();

    expect(await listLeftovers(await app.restartApp())).toEqual([]);
  });

  test('is cancelled when its project is deleted', async () => {
    const app = await createAppWithTokens(server.writerCredential);
    const project = await cloneRepository(app, (await createRepository(server)).url);
    const remote = { name: 'origin', url: server.getRepositoryUrl('stalled.git') };
    await app.git.remotes.setRemoteUrl(project, remote);
    const result = app.git.sync.fetchRemote(project, remote).catch((error: unknown) => error);
    await waitUntil(() => app.system.commandLog.flat().includes('fetch'));

    await app.projects.deleteProject(project.id);

    expect(await result).toMatchObject({ code: 'cancelled' });
  });
});
