import { type SshServer, startSshServer } from '@dev/git/startSshServer';
import { createTestApp, type TestApp } from '@dev/testing/createTestApp';

import { cloneRepository, createRepository, describeTransfers } from './__fixtures__/describeTransfers';

let server: SshServer;

beforeEach(async () => {
  server = await startSshServer();
});
afterEach(() => server.close());

async function createAppWithKey({ host = '127.0.0.1', isAuthorized = true } = {}): Promise<TestApp> {
  const app = await createTestApp();
  const { publicKey } = await app.credentials.generateSshKey({ name: 'Phone', host });
  if (isAuthorized) await server.authorizeKey(publicKey ?? '');
  await app.credentials.knownHosts.trustHost(await server.getHostKey());
  return app;
}

describeTransfers({
  getRepositoryPath: (name) => server.getRepositoryPath(name),
  getRepositoryUrl: (name) => server.getRepositoryUrl(name),
  createAuthorizedApp: createAppWithKey,
});

test('rejects with unknownHost and gives the fingerprint', async () => {
  const { url } = await createRepository(server);

  await expect(cloneRepository(await createTestApp(), url)).rejects.toMatchObject({
    code: 'unknownHost',
    hostKey: await server.getHostKey(),
  });
});

test('rejects with hostKeyChanged', async () => {
  const [app, { url }] = await Promise.all([createAppWithKey(), createRepository(server)]);
  await server.replaceHostKey();

  await expect(cloneRepository(app, url)).rejects.toMatchObject({ code: 'hostKeyChanged' });
});

test('rejects with sshKeyRejected and names the host', async () => {
  const [app, { url }] = await Promise.all([
    createAppWithKey({ isAuthorized: false }),
    createRepository(server),
  ]);

  await expect(cloneRepository(app, url)).rejects.toMatchObject({
    code: 'sshKeyRejected',
    parameters: { host: '127.0.0.1' },
  });
});

test("does not offer another host's key", async () => {
  const [app, { url }] = await Promise.all([
    createAppWithKey({ host: 'git.example.com' }),
    createRepository(server),
  ]);

  await expect(cloneRepository(app, url)).rejects.toMatchObject({ code: 'sshKeyRejected' });
});
