import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTestApp, type TestApp } from '@dev/testing/createTestApp';
import { strToU8, zipSync } from 'fflate';

import { createJksFile, JKS_PASSWORDS, KEY_REQUEST } from './__fixtures__/keystores';

function createUnsignedArtifact({ system }: TestApp, format: string): string {
  const path = join(system.directory, `my app.${format}`);
  writeFileSync(path, zipSync({ 'AndroidManifest.xml': strToU8('<manifest/>') }));
  return path;
}

describe.each(['apk', 'aab'] as const)('an %s', (format) => {
  test('has only the chosen key as its signer after the debug key signed it', async () => {
    const app = await createTestApp();
    const path = createUnsignedArtifact(app, format);
    const [key, debugKey] = await Promise.all([
      app.signing.createKey(KEY_REQUEST),
      app.signing.getDebugKey(),
    ]);
    const { keystorePath, password, alias } = debugKey;
    execFileSync('jarsigner', ['-keystore', keystorePath, '-storepass', password, path, alias]);

    await app.signing.signArtifact(path, format, key.id, {});

    expect(await app.signing.listSigners(path, format)).toEqual([key.sha256]);
  });

  test('is signed with a key that has its own password', async () => {
    const app = await createTestApp();
    const path = createUnsignedArtifact(app, format);
    const keystorePath = await createJksFile(app.system.directory, ['first']);
    const [entry] = await app.signing.listKeystoreEntries(keystorePath, JKS_PASSWORDS.storePassword);
    const key = await app.signing.importKey(keystorePath, entry, JKS_PASSWORDS);

    await app.signing.signArtifact(path, format, key.id, {});

    expect(await app.signing.listSigners(path, format)).toEqual([key.sha256]);
  });

  test('has no signer when it is unsigned', async () => {
    const app = await createTestApp();

    expect(await app.signing.listSigners(createUnsignedArtifact(app, format), format)).toEqual([]);
  });
});

test('masks the password in the output of a failed signing', async () => {
  const app = await createTestApp();
  // This password also occurs in the tool's own message.
  const key = await app.signing.createKey({ ...KEY_REQUEST, password: 'jarsigner' });
  const onOutput = jest.fn<undefined, [string]>();
  const path = join(app.system.directory, 'damaged.aab');
  writeFileSync(path, 'not a zip');

  const signing = app.signing.signArtifact(path, 'aab', key.id, { onOutput });

  await expect(signing).rejects.toMatchObject({ code: 'toolFailed' });
  expect(onOutput).toHaveBeenCalledWith(expect.stringMatching(/^\*{4}: unable to open jar file/));
});
