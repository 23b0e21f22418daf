import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, type Dirent, existsSync, lstatSync, type Stats } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import type { ByteRange, FileKind, FileStat, FileSystem } from '@/platform/fileSystem';
import { isPlatformError, PlatformError } from '@/platform/PlatformError';

import type { DeviceConditions } from '../device/conditions';
import { withPlatformErrors } from './nodeErrors';

type StorageConditions = Pick<DeviceConditions, 'freeBytes' | 'isDiskFull'>;

export function createNodeFileSystem(getConditions: () => StorageConditions): FileSystem {
  async function prepareWrite(path: string) {
    if (getConditions().isDiskFull) throw new PlatformError('diskFull', `No space left to write ${path}`);
    await fs.mkdir(dirname(path), { recursive: true });
  }

  const writeFile = withPlatformErrors(async (path: string, content: string | Uint8Array) => {
    await prepareWrite(path);
    await replaceFile(path, content);
  });

  return {
    readText: withPlatformErrors(async (path) =>
      new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(await fs.readFile(path)),
    ),
    readBytes: withPlatformErrors(readBytes),
    writeText: writeFile,
    writeBytes: writeFile,
    appendText: withPlatformErrors(async (path, text) => {
      await prepareWrite(path);
      await fs.appendFile(path, text);
    }),
    getStat,
    listDirectory: withPlatformErrors(async (path) => {
      const entries = await fs.readdir(path, { withFileTypes: true });
      return entries.map((entry) => ({ name: entry.name, kind: getKind(entry) }));
    }),
    createDirectory: withPlatformErrors(async (path) => {
      await fs.mkdir(path, { recursive: true });
    }),
    copy: withPlatformErrors(async (sourcePath, targetPath) => {
      assertAbsent(targetPath);
      await prepareWrite(targetPath);
      await fs.cp(sourcePath, targetPath, { recursive: true, verbatimSymlinks: true });
    }),
    move: withPlatformErrors(async (sourcePath, targetPath) => {
      assertAbsent(targetPath);
      await fs.mkdir(dirname(targetPath), { recursive: true });
      await fs.rename(sourcePath, targetPath);
    }),
    remove: withPlatformErrors((path) => fs.rm(path, { recursive: true, force: true })),
    setMode: withPlatformErrors((path, mode) => fs.chmod(path, mode)),
    getRealPath: withPlatformErrors((path) => fs.realpath(path)),
    getTotalSize: withPlatformErrors(getTotalSize),
    computeSha256: withPlatformErrors(async (path) => {
      const hash = createHash('sha256');
      await pipeline(createReadStream(path), hash);
      return hash.digest('hex');
    }),
    getFreeBytes: () => Promise.resolve(getConditions().freeBytes),
  };
}

function getKind(entry: Dirent | Stats): FileKind {
  if (entry.isSymbolicLink()) return 'symlink';
  return entry.isDirectory() ? 'directory' : 'file';
}

function assertAbsent(path: string): void {
  if (lstatSync(path, { throwIfNoEntry: false })) throw new PlatformError('alreadyExists', `${path} exists`);
}

async function getStat(path: string): Promise<FileStat | null> {
  try {
    const stats = await withPlatformErrors(() => fs.lstat(path))();
    return { kind: getKind(stats), sizeBytes: stats.size, modifiedAtMs: Math.floor(stats.mtimeMs) };
  } catch (error) {
    if (isPlatformError(error, 'notFound')) return null;
    throw error;
  }
}

async function readBytes(path: string, range?: ByteRange): Promise<Uint8Array> {
  if (!range) return new Uint8Array(await fs.readFile(path));
  if (range.length === 0) return new Uint8Array();
  return new Uint8Array(
    await buffer(createReadStream(path, { start: range.offset, end: range.offset + range.length - 1 })),
  );
}

async function replaceFile(path: string, content: string | Uint8Array): Promise<void> {
  const isExisting = existsSync(path);
  const realPath = isExisting ? await fs.realpath(path) : await followDanglingSymlink(path);
  const temporaryPath = join(dirname(realPath), `.${randomUUID()}.tmp`);
  try {
    await fs.writeFile(temporaryPath, content);
    if (isExisting) await fs.chmod(temporaryPath, (await fs.stat(realPath)).mode);
    await fs.rename(temporaryPath, realPath);
  } catch (error) {
    await fs.rm(temporaryPath, { force: true });
    throw error;
  }
}

async function followDanglingSymlink(path: string): Promise<string> {
  return (await getStat(path))?.kind === 'symlink' ? resolve(dirname(path), await fs.readlink(path)) : path;
}

async function getTotalSize(path: string): Promise<number> {
  const stat = await getStat(path);
  if (stat?.kind !== 'directory') return stat?.kind === 'file' ? stat.sizeBytes : 0;
  const sizes = await Promise.all((await fs.readdir(path)).map((name) => getTotalSize(join(path, name))));
  return sizes.reduce((total, size) => total + size, 0);
}
