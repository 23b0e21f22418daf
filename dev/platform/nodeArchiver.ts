import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join, relative, resolve } from 'node:path';

import { unzipSync, zipSync } from 'fflate';

import type { Archiver } from '@/platform/fileSystem';
import { PlatformError } from '@/platform/PlatformError';

import { withPlatformErrors } from './nodeErrors';

const LOCAL_HEADER_FLAGS_OFFSET = 6;
const ENCRYPTED_FLAG = 1;

/** Like the phone's zip library, it keeps no modes, symlinks or empty directories. */
export const nodeArchiver: Archiver = {
  createZip: withPlatformErrors(async (sourceDirectory, zipPath) => {
    const files: Record<string, Uint8Array> = {};
    for (const entry of await readdir(sourceDirectory, { recursive: true, withFileTypes: true })) {
      const path = join(entry.parentPath, entry.name);
      if (entry.isFile()) files[relative(sourceDirectory, path)] = await readFile(path);
    }
    await writeFile(zipPath, zipSync(files));
  }),

  extractZip: withPlatformErrors(async (zipPath, targetDirectory) => {
    for (const [name, content] of Object.entries(await readZip(zipPath, () => true))) {
      if (name.endsWith('/')) continue;
      const path = resolve(targetDirectory, name);
      if (!path.startsWith(`${targetDirectory}/`)) {
        throw new PlatformError('archiveUnsafePath', `Entry ${name} leaves ${targetDirectory}`);
      }
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, content);
    }
  }),

  getUncompressedSize: withPlatformErrors(async (zipPath) => {
    let totalBytes = 0;
    await readZip(zipPath, ({ originalSize }) => {
      totalBytes += originalSize;
      return false;
    });
    return totalBytes;
  }),
};

async function readZip(zipPath: string, filter: (entry: { originalSize: number }) => boolean) {
  const bytes = await readFile(zipPath);
  const isZip = bytes.subarray(0, 2).toString() === 'PK';
  if (isZip && (bytes[LOCAL_HEADER_FLAGS_OFFSET] ?? 0) & ENCRYPTED_FLAG) {
    throw new PlatformError('archiveEncrypted', `${zipPath} is encrypted`);
  }
  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw new PlatformError('archiveCorrupt', `${zipPath} is not a valid zip file`, { cause: error });
  }
}
