import { join } from 'node:path';

import fc from 'fast-check';
import { zipSync } from 'fflate';

import { createTestApp } from '@dev/testing/createTestApp';

import { getSizeBreakdown, listZipEntries } from './artifactContents';

async function createEntryReader() {
  const { platform, system } = await createTestApp();
  const path = join(system.directory, 'app.apk');
  return async (bytes: Uint8Array) => {
    await platform.fileSystem.writeBytes(path, bytes);
    return listZipEntries(platform.fileSystem, path, bytes.length);
  };
}

test('lists the entries of any zip', async () => {
  const readEntries = await createEntryReader();
  const files = fc.uniqueArray(fc.tuple(fc.stringMatching(/^[a-c画 ]{1,8}$/), fc.uint8Array()), {
    selector: ([name]) => name,
  });

  await fc.assert(
    fc.asyncProperty(files, async (entries) => {
      const expected = entries.map(([name, bytes]) => ({ name, compressedBytes: bytes.length }));
      expect(await readEntries(zipSync(Object.fromEntries(entries), { level: 0 }))).toEqual(expected);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test.each([0, 10, 60])('lists nothing for a zip cut to %d bytes', async (length) => {
  const readEntries = await createEntryReader();

  expect(await readEntries(zipSync({ 'AndroidManifest.xml': new Uint8Array(9) }).slice(0, length))).toEqual(
    [],
  );
});

test.each([
  ['lib/arm64-v8a/libflutter.so', 'engine'],
  ['base/lib/arm64-v8a/libapp.so', 'dart'],
  ['assets/flutter_assets/kernel_blob.bin', 'dart'],
  ['base/assets/flutter_assets/images/logo.png', 'assets'],
  ['lib/arm64-v8a/libsqlite3.so', 'nativeLibraries'],
  ['classes2.dex', 'android'],
  ['base/res/drawable/a.xml', 'android'],
])('counts %s as %s, and the remainder as other', (name, category) => {
  expect(getSizeBreakdown([{ name, compressedBytes: 90 }], 100)).toMatchObject({ [category]: 90, other: 10 });
});
