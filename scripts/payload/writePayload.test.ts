import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ndkVersion } from '../../src/platform/payloadLayout';
import { createPreparedDirectory } from './__fixtures__/createPreparedDirectory';
import { writePayload } from './writePayload';

let root: string;
const resolvePrepared = (relativePath: string) => path.join(root, 'prepared', relativePath);
const pack = (maxPartBytes?: number) =>
  writePayload({
    preparedDirectory: resolvePrepared('.'),
    outputDirectory: path.join(root, 'packed'),
    maxPartBytes,
  });

beforeEach(() => {
  root = mkdtempSync(path.join(tmpdir(), 'pipit-'));
  createPreparedDirectory(resolvePrepared('.'));
});

afterEach(() => rmSync(root, { recursive: true }));

test("records the versions from the tools' own files", async () => {
  expect((await pack()).toolVersions).toEqual({
    flutter: '3.44.1',
    dart: '3.12.1',
    jdk: '21.0.9',
    gradle: '9.1.0',
    androidGradlePlugin: '9.0.1',
    kotlin: '2.3.20',
    compileSdks: [34, 36],
    ndk: ndkVersion,
    git: '2.52.0',
    openSsh: '10.2p1',
  });
});

test('lists the bundled pub packages', async () => {
  expect((await pack()).bundledPackages).toEqual(['meta-1.17.0']);
});

test('splits a section into parts of at most maxPartBytes', async () => {
  const flutterParts = (await pack(100_000)).sections.find(({ name }) => name === 'flutter')?.parts ?? [];

  expect(flutterParts.map(({ sizeBytes }) => sizeBytes)).toEqual([
    100_000,
    100_000,
    100_000,
    expect.any(Number),
  ]);
});

test('gives the same content the same payloadId', async () => {
  expect((await pack()).payloadId).toBe((await pack()).payloadId);
});

test('gives changed content a new payloadId', async () => {
  const { payloadId } = await pack();
  writeFileSync(resolvePrepared('usr/bin/new-tool'), '');

  expect((await pack()).payloadId).not.toBe(payloadId);
});

test("leaves out the maintainer's other files in home", async () => {
  const { payloadId } = await pack();
  writeFileSync(resolvePrepared('home/.gradle/gradle.properties'), 'password=secret');
  writeFileSync(resolvePrepared('home/.pub-cache/credentials.json'), '{}');

  expect((await pack()).payloadId).toBe(payloadId);
});

test('removes the parts of an earlier payload', async () => {
  await pack(100_000);
  await pack();

  expect(readdirSync(path.join(root, 'packed/toolchain'))).not.toContain('flutter-1.part');
});

test('names every missing entry in one error', async () => {
  rmSync(resolvePrepared('usr/bin/ssh'));
  rmSync(resolvePrepared('usr/opt/flutter/dev'), { recursive: true });

  await expect(pack()).rejects.toThrow(
    /usr\/bin\/ssh: expected an executable file\n.*usr\/opt\/flutter\/dev: expected a directory/,
  );
});

test('rejects a tool that lost its executable bit', async () => {
  chmodSync(resolvePrepared('usr/bin/aapt2'), 0o644);

  await expect(pack()).rejects.toThrow('usr/bin/aapt2: expected an executable file');
});

test("rejects binaries that were built for another app's prefix", async () => {
  writeFileSync(resolvePrepared('usr/bin/bash'), '/data/data/com.termux/files/usr/lib');

  await expect(pack()).rejects.toThrow('built for the prefix /data/data/dev.pipit.ide/files/usr');
});

test('rejects a Flutter SDK with another engine', async () => {
  const version = { frameworkVersion: '3.45.0', dartSdkVersion: '3.13.0', engineRevision: 'abc123' };
  writeFileSync(resolvePrepared('usr/opt/flutter/bin/cache/flutter.version.json'), JSON.stringify(version));

  await expect(pack()).rejects.toThrow('The Flutter SDK has engine abc123');
});

test('keeps the previous output when validation fails', async () => {
  await pack();
  rmSync(resolvePrepared('usr/bin/ssh'));

  await expect(pack()).rejects.toThrow();

  expect(existsSync(path.join(root, 'packed/toolchain/manifest.json'))).toBe(true);
});
