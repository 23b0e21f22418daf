import { type SshServer, startSshServer } from '@dev/git/startSshServer';
import { createTestApp } from '@dev/testing/createTestApp';

let server: SshServer;

beforeEach(async () => {
  server = await startSshServer();
});
afterEach(() => server.close());

async function createKeyFixture() {
  const { credentials } = await createTestApp();
  const key = await credentials.generateSshKey({ name: 'Phone', host: '' });
  await server.authorizeKey(key.publicKey ?? '');
  const testConnection = (keyId = key.id) =>
    credentials.testSshKey(keyId, `${server.username}@127.0.0.1:${server.port}`);
  return { credentials, knownHosts: credentials.knownHosts, testConnection };
}

test('reports the fingerprint of an unknown host', async () => {
  const { testConnection } = await createKeyFixture();

  await expect(testConnection()).rejects.toMatchObject({
    code: 'unknownHost',
    hostKey: await server.getHostKey(),
  });
});

test('logs in once the host is trusted', async () => {
  const { knownHosts, testConnection } = await createKeyFixture();

  await knownHosts.trustHost(await server.getHostKey());

  await expect(testConnection()).resolves.toBeUndefined();
});

test('lists a trusted host', async () => {
  const { knownHosts } = await createKeyFixture();

  await knownHosts.trustHost(await server.getHostKey());

  expect(await knownHosts.listHosts()).toEqual([await server.getHostKey()]);
});

test('does not trust a host whose key differs from the accepted fingerprint', async () => {
  const { knownHosts } = await createKeyFixture();
  const acceptedHostKey = await server.getHostKey();
  await server.replaceHostKey();

  await expect(knownHosts.trustHost(acceptedHostKey)).rejects.toMatchObject({ code: 'hostKeyChanged' });
  expect(await knownHosts.listHosts()).toEqual([]);
});

test('refuses a host whose key changed', async () => {
  const { knownHosts, testConnection } = await createKeyFixture();
  await knownHosts.trustHost(await server.getHostKey());

  await server.replaceHostKey();

  await expect(testConnection()).rejects.toMatchObject({ code: 'hostKeyChanged' });
});

test('asks again after a host is forgotten', async () => {
  const { knownHosts, testConnection } = await createKeyFixture();
  const hostKey = await server.getHostKey();
  await knownHosts.trustHost(hostKey);

  await knownHosts.forgetHost(hostKey.host);

  await expect(testConnection()).rejects.toMatchObject({ code: 'unknownHost' });
});

test('tests only the given key, although another stored key is authorized', async () => {
  const { credentials, knownHosts, testConnection } = await createKeyFixture();
  await knownHosts.trustHost(await server.getHostKey());
  const unauthorizedKey = await credentials.generateSshKey({ name: 'Tablet', host: '' });

  await expect(testConnection(unauthorizedKey.id)).rejects.toMatchObject({ code: 'sshKeyRejected' });
});
