import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTestApp, type TestApp } from '@dev/testing/createTestApp';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import { createJksFile, JKS_PASSWORDS, KEY_REQUEST, runKeytool } from './__fixtures__/keystores';
import { signingKeysTable } from './schema';
import { isBackedUp } from './SigningKey';

async function importFirstKey({ signing }: TestApp, keystorePath: string, passwords = JKS_PASSWORDS) {
  const [entry] = await signing.listKeystoreEntries(keystorePath, passwords.storePassword);
  return signing.importKey(keystorePath, entry, passwords);
}

describe('createKey', () => {
  test('creates a usable key when the password has $, a backslash, quotes and a space', async () => {
    const { signing } = await createTestApp();

    const key = await signing.createKey(KEY_REQUEST);

    expect(await signing.checkKey(key.id)).toBe('usable');
  });

  test('makes the certificate valid for the requested years', async () => {
    const { signing } = await createTestApp();

    const key = await signing.createKey({ ...KEY_REQUEST, validYears: 30 });

    expect(key.validUntil.getFullYear()).toBe(new Date().getFullYear() + 30);
  });

  test.each(['山田 太郎', 'Example, Inc. + "Co" \\ O=#1'])('keeps the common name %s', async (certCN) => {
    const { signing } = await createTestApp();

    const key = await signing.createKey({ ...KEY_REQUEST, certCN });

    expect(key.certCN).toBe(certCN);
  });

  test('keeps the password out of argv and the database', async () => {
    const { signing, system, database } = await createTestApp();

    await signing.createKey({ ...KEY_REQUEST, password: 'distinctive' });

    const rows = await database.select().from(signingKeysTable);
    expect(JSON.stringify([system.commandLog, rows])).not.toContain('distinctive');
  });

  test('rejects a password that is not ASCII', async () => {
    const { signing } = await createTestApp();

    const creation = signing.createKey({ ...KEY_REQUEST, password: 'ぱすわーどです' });

    await expect(creation).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  test('creates one key when the same request arrives twice', async () => {
    const { signing } = await createTestApp();

    await Promise.allSettled([signing.createKey(KEY_REQUEST), signing.createKey(KEY_REQUEST)]);

    expect(await signing.listKeys()).toHaveLength(1);
  });

  test('leaves no row when the disk is full', async () => {
    const { signing, database } = await createTestApp({ isDiskFull: true });

    await expect(signing.createKey(KEY_REQUEST)).rejects.toMatchObject({ code: 'diskFull' });

    expect(await database.select().from(signingKeysTable)).toEqual([]);
  });
});

describe('import', () => {
  test('lists every private key of a JKS file', async () => {
    const { signing, system } = await createTestApp();
    const keystorePath = await createJksFile(system.directory, ['first', 'second']);

    const entries = await signing.listKeystoreEntries(keystorePath, JKS_PASSWORDS.storePassword);

    expect(entries.map(({ certCN }) => certCN)).toEqual(['first owner', 'second owner']);
  });

  test('imports a key that has its own password', async () => {
    const app = await createTestApp();

    const key = await importFirstKey(app, await createJksFile(app.system.directory, ['first']));

    expect(await app.signing.checkKey(key.id)).toBe('usable');
  });

  test.each([
    ['wrongStorePassword', { ...JKS_PASSWORDS, storePassword: 'mistyped' }],
    ['wrongKeyPassword', { ...JKS_PASSWORDS, keyPassword: 'mistyped' }],
  ])('rejects with %s', async (code, passwords) => {
    const app = await createTestApp();
    const keystorePath = await createJksFile(app.system.directory, ['first']);

    await expect(importFirstKey(app, keystorePath, passwords)).rejects.toMatchObject({ code });
  });

  test.each([
    ['a text file', 'storePassword=secret'],
    ['an empty file', ''],
  ])('rejects %s with notAKeystore', async (_, content) => {
    const app = await createTestApp();
    const path = join(app.system.directory, 'key.properties');
    writeFileSync(path, content);

    await expect(importFirstKey(app, path)).rejects.toMatchObject({ code: 'notAKeystore' });
  });

  test('restores a key whose file is missing instead of adding a second one', async () => {
    const app = await createTestApp();
    const keystorePath = await createJksFile(app.system.directory, ['first']);
    const key = await importFirstKey(app, keystorePath);
    rmSync(app.directories.keystores, { recursive: true });

    await importFirstKey(app, keystorePath);

    expect(await app.signing.listKeys()).toEqual([key]);
    expect(await app.signing.checkKey(key.id)).toBe('usable');
  });
});

describe('checkKey', () => {
  test('returns missing for an unknown id', async () => {
    const { signing } = await createTestApp();

    expect(await signing.checkKey('unknown')).toBe('missing');
  });

  test('returns expired after the validity period', async () => {
    const app = await createTestApp();
    const keystorePath = await createJksFile(app.system.directory, ['old'], ['-startdate', '-2y']);

    const key = await importFirstKey(app, keystorePath);

    expect(await app.signing.checkKey(key.id)).toBe('expired');
  });

  test('returns locked when the secure store lost the passwords', async () => {
    const { signing, platform } = await createTestApp();
    const key = await signing.createKey(KEY_REQUEST);

    await platform.secretStore.removeItem(key.passwordRef);

    expect(await signing.checkKey(key.id)).toBe('locked');
  });

  test('returns usable again after unlockKey', async () => {
    const app = await createTestApp();
    const key = await importFirstKey(app, await createJksFile(app.system.directory, ['first']));
    await app.platform.secretStore.removeItem(key.passwordRef);

    await app.signing.unlockKey(key.id, JKS_PASSWORDS);

    expect(await app.signing.checkKey(key.id)).toBe('usable');
  });
});

describe('exportKeystore', () => {
  test('writes a keystore that keytool opens with the same password', async () => {
    const { signing, system } = await createTestApp();
    const key = await signing.createKey(KEY_REQUEST);

    const path = join(system.directory, await signing.exportKeystore(key.id));

    const listing = await runKeytool(['-list', '-keystore', path, '-storepass', KEY_REQUEST.password]);
    expect(listing).toContain(key.sha256);
  });

  test('marks the key as backed up', async () => {
    const { signing } = await createTestApp();
    const key = await signing.createKey(KEY_REQUEST);

    await signing.exportKeystore(key.id);

    expect([key, await signing.getKey(key.id)].map(isBackedUp)).toEqual([false, true]);
  });
});

describe('deleteKey', () => {
  test('removes the file and the passwords', async () => {
    const { signing, platform, directories } = await createTestApp();
    const key = await signing.createKey(KEY_REQUEST);

    await signing.deleteKey(key.id);

    expect(readdirSync(directories.keystores)).toEqual([]);
    expect(await platform.secretStore.getItem(key.passwordRef)).toBeNull();
  });

  test('unlinks the projects that used the key', async () => {
    const app = await createTestApp();
    const project = await createProjectWithFiles(app, {});
    const key = await app.signing.createKey(KEY_REQUEST);
    await app.projects.linkSigningKey(project.id, key.id);

    await app.signing.deleteKey(key.id);

    expect((await app.projects.getProject(project.id)).signingKeyId).toBeNull();
  });

  test('is finished at start-up after an app kill', async () => {
    const app = await createTestApp();
    await app.signing.createKey(KEY_REQUEST);
    await app.database.update(signingKeysTable).set({ isComplete: false });

    await app.restartApp();

    expect(readdirSync(app.directories.keystores)).toEqual([]);
  });
});

describe('getDebugKey', () => {
  test('returns the same key after a restart', async () => {
    const app = await createTestApp();
    const debugKey = await app.signing.getDebugKey();
    const keystoreBytes = readFileSync(debugKey.keystorePath);

    const { signing } = await app.restartApp();

    expect(await signing.getDebugKey()).toEqual(debugKey);
    expect(readFileSync(debugKey.keystorePath)).toEqual(keystoreBytes);
  });

  test('creates a new key when the keystore was deleted', async () => {
    const { signing } = await createTestApp();
    const oldKey = await signing.getDebugKey();
    rmSync(oldKey.keystorePath);

    const newKey = await signing.getDebugKey();

    expect(existsSync(newKey.keystorePath)).toBe(true);
    expect(newKey.sha256).not.toBe(oldKey.sha256);
  });
});
