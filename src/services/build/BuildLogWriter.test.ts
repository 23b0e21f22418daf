import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTestApp } from '@dev/testing/createTestApp';

import { BuildLogReader } from './BuildLogReader';
import { BuildLogWriter } from './BuildLogWriter';

async function createLog(secrets: string[] = []) {
  const { platform, system } = await createTestApp();
  const { fileSystem } = platform;
  const path = join(system.directory, 'build.log');
  const writer = new BuildLogWriter({ fileSystem, path, secrets, onFlush: jest.fn() });
  return { path, writer, reader: new BuildLogReader(fileSystem, path) };
}

async function createLongLog() {
  const log = await createLog();
  for (let index = 0; index < 20_000; index++) log.writer.writeLine(`行 ${index} of the Build`);
  await log.writer.flush();
  return log;
}

test('masks a secret that is split across chunks, with another stream between them', async () => {
  const { path, writer } = await createLog(['hunter22']);

  writer.writeChunk('stdout', 'token=hun');
  writer.writeChunk('stderr', 'warning\n');
  writer.writeChunk('stdout', 'ter22 done');
  await writer.flush();

  expect(readFileSync(path, 'utf8')).toBe('warning\ntoken=**** done\n');
});

test('counts warnings and finds the first error', async () => {
  const { writer } = await createLog();

  writer.writeChunk(
    'stderr',
    'w: old API\n> Task :app:errorProne\nlib/a.dart:1:1: Error: Bad\nFAILURE: Build failed\n',
  );
  await writer.flush();

  expect(writer.summary).toEqual({ lineCount: 4, warningCount: 1, firstErrorLineIndex: 2 });
});

test("keeps all of a line that is longer than the reader's chunk", async () => {
  const { writer, reader } = await createLog();
  const line = '🐦'.repeat(100_000);

  writer.writeLine(line);
  await writer.flush();

  expect((await reader.readLines(0, await reader.countLines())).join('')).toBe(line);
});

test('reads lines from the middle of a long log', async () => {
  const { reader } = await createLongLog();

  await reader.countLines();

  expect(await reader.readLines(12_345, 12_347)).toEqual(['行 12345 of the Build', '行 12346 of the Build']);
});

test('reads what was appended after the first count', async () => {
  const { writer, reader } = await createLongLog();
  await reader.countLines();

  writer.writeLine('last');
  await writer.flush();

  expect(await reader.readLines(20_000, await reader.countLines())).toEqual(['last']);
});

test('finds lines regardless of case', async () => {
  const { reader } = await createLongLog();

  expect(await reader.findLines('9999 OF the build')).toEqual([9999, 19_999]);
});

test('copies whole lines from the end of a log that exceeds the clipboard', async () => {
  const { reader } = await createLongLog();

  const { text, isTruncated } = await reader.readForClipboard();

  expect(isTruncated).toBe(true);
  expect(text).toMatch(/^行 \d+ of[^]*行 19999 of the Build\n$/);
});

test('has no lines before anything is written', async () => {
  expect(await (await createLog()).reader.countLines()).toBe(0);
});
