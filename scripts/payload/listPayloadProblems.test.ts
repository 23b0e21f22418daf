import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { manifestAssetPath } from '../../src/platform/payloadLayout';
import { createPreparedDirectory } from './__fixtures__/createPreparedDirectory';
import { listPayloadProblems } from './listPayloadProblems';
import { writePayload } from './writePayload';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'pipit-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function packFixture() {
  createPreparedDirectory(directory);
  return writePayload({ preparedDirectory: directory, outputDirectory: directory });
}

test('accepts what the packer wrote', async () => {
  await packFixture();

  expect(listPayloadProblems(directory)).toEqual([]);
});

test('names the packing command when there is no payload', () => {
  expect(listPayloadProblems(directory)).toEqual([expect.stringContaining('npm run payload:pack')]);
});

test('names a truncated part', async () => {
  await packFixture();
  truncateSync(path.join(directory, 'toolchain/jdk-0.part'), 10);

  expect(listPayloadProblems(directory)).toEqual([expect.stringContaining('toolchain/jdk-0.part')]);
});

test('rejects a payload that was packed for another engine', async () => {
  const manifest = await packFixture();
  writeFileSync(
    path.join(directory, manifestAssetPath),
    JSON.stringify({ ...manifest, flutterEngineHash: 'abc123' }),
  );

  expect(listPayloadProblems(directory)).toEqual([expect.stringContaining('engine abc123')]);
});
