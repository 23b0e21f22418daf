import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { runExpo } from './runExpo';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const developmentSourcePattern = /^\/?(dev|e2e|bench|scripts)\/|\.test\.tsx?$|\/__fixtures__\//;

/** Exports the production bundle and asserts that it contains the Android entry and no development code. */
export function checkBundle(outputDirectory: string): void {
  runExpo(['export', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory]);

  const files = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).map((file) =>
    path.join(outputDirectory, file),
  );
  const bytecodePath = files.find((file) => file.endsWith('.hbc'));
  assert(bytecodePath, 'The export contains no Hermes bytecode');

  const sources = files
    .filter((file) => /\.(hbc|js)\.map$/.test(file))
    .flatMap((file) => sourceMapSchema.parse(JSON.parse(readFileSync(file, 'utf8'))).sources)
    .filter((source) => !source.includes('node_modules/'));
  assert(
    sources.includes('/src/platform/android/createAndroidPlatform.ts'),
    'The source map does not list the Android platform',
  );
  assert.deepEqual(
    sources.filter((source) => developmentSourcePattern.test(source)),
    [],
  );
  console.log(
    `Bundle: ${(statSync(bytecodePath).size / 1_000_000).toFixed(1)} MB of bytecode, no development code.`,
  );
}
