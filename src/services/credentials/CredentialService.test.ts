import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { runProgram } from '@dev/git/runProgram';
import { createTestApp, type TestApp } from '@dev/testing/createTestApp';

import { isEncryptedKey } from './privateKeyText';

const TOKEN_INPUT = { host: 'git.example.com', username: 'alice', token: 'test-token-1' };
const KEY_INPUT = { name: 'Phone', host: '' };

/** Asks Git itself which password it would send to `url`. No connection is made. */
async function fillPassword(app: TestApp, url: string, preferredId?: string): Promise<string | undefined> {
  const { stdout } = await app.credentials.withAuthentication(
    ({ environment }) =>
      app.processes.runCommand({
        tool: 'git',
        args: ['credential', 'fill'],
        workingDirectory: app.directories.projects,
        environment,
        stdin: `url=${url}\n\n`,
      }),
    preferredId,
  );
  return /^password=(.*)$/m.exec(stdout)?.[1];
}

async function createKeyPair({ system }: TestApp, ...keygenArgs: string[]) {
  const keyPath = join(system.directory, 'external_key');
  await runProgram('ssh-keygen', ['-q', '-C', '', '-f', keyPath, ...keygenArgs], system.directory);
  const [privateKey, publicKey] = await Promise.all([
    readFile(keyPath, 'utf8'),
    readFile(`${keyPath}.pub`, 'utf8'),
  ]);
  return { privateKey, publicKey: publicKey.trim() };
}

function getKeyDirectory({ platform }: TestApp): string {
  return join(platform.config.dataDirectory, 'credentials/keys');
}

describe('tokens', () => {
  test.each([
    'https://git.example.com/team/app.git',
    'https://GIT.Example.com/app.git',
    'https://git.example.com:443/app.git',
    'https://organization@git.example.com/app.git',
  ])('gives the token to %s', async (url) => {
    const app = await createTestApp();
    await app.credentials.addToken(TOKEN_INPUT);

    expect(await fillPassword(app, url)).toBe(TOKEN_INPUT.token);
  });

  test.each([
    'http://git.example.com/app.git',
    'https://other.example.com/app.git',
    'https://git.example.com.example.org/app.git',
    'https://git.example.com:8443/app.git',
    'https://git.example.com@example.org/app.git',
  ])('withholds the token from %s', async (url) => {
    const app = await createTestApp();
    await app.credentials.addToken(TOKEN_INPUT);

    expect(await fillPassword(app, url)).toBeUndefined();
  });

  test('selects the token of the user that the URL names', async () => {
    const app = await createTestApp();
    await app.credentials.addToken(TOKEN_INPUT);
    await app.credentials.addToken({ ...TOKEN_INPUT, username: 'bob', token: 'test-token-2' });

    expect(await fillPassword(app, 'https://alice@git.example.com/app.git')).toBe(TOKEN_INPUT.token);
  });

  test('selects the preferred token among those of one host', async () => {
    const app = await createTestApp();
    const { id } = await app.credentials.addToken(TOKEN_INPUT);
    await app.credentials.addToken({ ...TOKEN_INPUT, username: 'bob', token: 'test-token-2' });

    expect(await fillPassword(app, 'https://git.example.com/app.git', id)).toBe(TOKEN_INPUT.token);
  });

  test('passes a token with shell metacharacters unchanged', async () => {
    const app = await createTestApp();
    const token = String.raw`a$(b)'c"d\n%s=*`;
    await app.credentials.addToken({ ...TOKEN_INPUT, token });

    expect(await fillPassword(app, 'https://git.example.com/app.git')).toBe(token);
  });

  test('takes the host from a pasted repository address', async () => {
    const { credentials } = await createTestApp();

    const { host } = await credentials.addToken({
      ...TOKEN_INPUT,
      host: ' https://Git.Example.com/team/app ',
    });

    expect(host).toBe('git.example.com');
  });

  test('keeps the token out of the record', async () => {
    const { credentials } = await createTestApp();

    expect(JSON.stringify(await credentials.addToken(TOKEN_INPUT))).not.toContain(TOKEN_INPUT.token);
  });

  test('stores one token when the same one is added twice at once', async () => {
    const { credentials } = await createTestApp();

    await Promise.allSettled([credentials.addToken(TOKEN_INPUT), credentials.addToken(TOKEN_INPUT)]);

    expect(await credentials.listCredentials()).toHaveLength(1);
  });

  test.each([
    ['', TOKEN_INPUT.token],
    ['test-token-new', 'test-token-new'],
  ])('after an update with token %j, sends %j', async (token, expectedToken) => {
    const app = await createTestApp();
    const { id } = await app.credentials.addToken(TOKEN_INPUT);

    await app.credentials.updateToken(id, { ...TOKEN_INPUT, token });

    expect(await fillPassword(app, 'https://git.example.com/app.git')).toBe(expectedToken);
  });

  test('removes a deleted token from the secure store', async () => {
    const { credentials, platform } = await createTestApp();
    const { id, secretRef } = await credentials.addToken(TOKEN_INPUT);

    await credentials.deleteCredential(id);

    expect(await platform.secretStore.getItem(secretRef)).toBeNull();
  });
});

describe('SSH keys', () => {
  test('generates an ed25519 key', async () => {
    const { credentials } = await createTestApp();

    const key = await credentials.generateSshKey({ name: '-私の "Pixel"', host: '' });

    expect(key.publicKey).toMatch(/^ssh-ed25519 \S+ -私の "Pixel"$/);
    expect(key.fingerprint).toMatch(/^SHA256:/);
  });

  test('encrypts a generated key file', async () => {
    const app = await createTestApp();

    const { id } = await app.credentials.generateSshKey(KEY_INPUT);

    expect(isEncryptedKey(await readFile(join(getKeyDirectory(app), id), 'utf8'))).toBe(true);
  });

  test.each([
    ['an ed25519 key', ['-t', 'ed25519'], ''],
    ['an ed25519 key with a passphrase', ['-t', 'ed25519'], 'パス phrase'],
    ['a PEM RSA key', ['-t', 'rsa', '-b', '2048', '-m', 'PEM'], ''],
    ['a PEM RSA key with a passphrase', ['-t', 'rsa', '-b', '2048', '-m', 'PEM'], 'passphrase'],
    ['a PKCS #8 ECDSA key with a passphrase', ['-t', 'ecdsa', '-m', 'PKCS8'], 'passphrase'],
  ])('imports %s into an encrypted file', async (_, keygenArgs, passphrase) => {
    const app = await createTestApp();
    const { privateKey, publicKey } = await createKeyPair(app, ...keygenArgs, '-N', passphrase);

    const key = await app.credentials.importSshKey({ ...KEY_INPUT, privateKey, passphrase });

    expect(key.publicKey).toBe(publicKey);
    expect(isEncryptedKey(await readFile(join(getKeyDirectory(app), key.id), 'utf8'))).toBe(true);
  });

  test('imports a key saved with a BOM, CRLF and indentation', async () => {
    const app = await createTestApp();
    const keyPair = await createKeyPair(app, '-t', 'ed25519', '-N', '');
    const privateKey = `\uFEFF${keyPair.privateKey.replaceAll('\n', '\r\n  ')}`;

    const key = await app.credentials.importSshKey({ ...KEY_INPUT, privateKey, passphrase: '' });

    expect(key.publicKey).toBe(keyPair.publicKey);
  });

  test('rejects with wrongPassphrase', async () => {
    const app = await createTestApp();
    const { privateKey } = await createKeyPair(app, '-t', 'ed25519', '-N', 'correct');

    const result = app.credentials.importSshKey({ ...KEY_INPUT, privateKey, passphrase: 'incorrect' });

    await expect(result).rejects.toMatchObject({ code: 'wrongPassphrase' });
  });

  test.each([
    ['publicKeyGiven', 'ssh-ed25519 AAAAC3NzaC1lZDI1NTE5 comment'],
    ['invalidPrivateKey', 'not a key'],
    ['invalidPrivateKey', '-----BEGIN RSA PRIVATE KEY-----\nAAAA\n-----END RSA PRIVATE KEY-----'],
  ])('rejects with %s for %j', async (code, privateKey) => {
    const { credentials } = await createTestApp();

    await expect(
      credentials.importSshKey({ ...KEY_INPUT, privateKey, passphrase: '' }),
    ).rejects.toMatchObject({
      code,
    });
  });

  test('rejects a key that is already stored', async () => {
    const app = await createTestApp();
    const { privateKey } = await createKeyPair(app, '-t', 'ed25519', '-N', '');
    await app.credentials.importSshKey({ ...KEY_INPUT, privateKey, passphrase: '' });

    const result = app.credentials.importSshKey({ name: 'Copy', host: '', privateKey, passphrase: '' });

    await expect(result).rejects.toMatchObject({ code: 'duplicateKey', parameters: { name: 'Phone' } });
  });

  test('keeps the passphrase out of every command line', async () => {
    const { credentials, platform, system } = await createTestApp();

    const { secretRef } = await credentials.generateSshKey(KEY_INPUT);

    expect(system.commandLog.flat().join(' ')).not.toContain(await platform.secretStore.getItem(secretRef));
  });

  test('removes the file of a deleted key', async () => {
    const app = await createTestApp();
    const { id } = await app.credentials.generateSshKey(KEY_INPUT);

    await app.credentials.deleteCredential(id);

    expect(await readdir(getKeyDirectory(app))).toEqual([]);
  });

  test('stores nothing when the disk is full', async () => {
    const { credentials, system } = await createTestApp();
    system.setConditions({ isDiskFull: true });

    await expect(credentials.generateSshKey(KEY_INPUT)).rejects.toMatchObject({ code: 'diskFull' });
    expect(await credentials.listCredentials()).toEqual([]);
  });
});
