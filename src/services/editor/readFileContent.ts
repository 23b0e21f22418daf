import { extname } from 'pathe';

import type { FileStat, FileSystem } from '@/platform/fileSystem';
import { isPlatformError } from '@/platform/PlatformError';

export const MAX_FILE_BYTES = 5_000_000;
/** Git looks for a NUL byte in this many leading bytes, too. */
const BINARY_PROBE_BYTES = 8000;

const IMAGE_MIME_TYPES: Partial<Record<string, string>> = {
  '.bmp': 'image/bmp',
  '.gif': 'image/gif',
  '.jpeg': 'image/jpeg',
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.webp': 'image/webp',
};

export interface ImageContent extends Omit<FileStat, 'kind'> {
  kind: 'image';
  mimeType: string;
}

export interface UnsupportedContent {
  kind: 'unsupported';
  reason: 'binary' | 'invalidEncoding' | 'tooLarge' | 'unreadable';
}

export type FileContent = { kind: 'text'; fileText: string } | ImageContent | UnsupportedContent;

/** Null when no file is at `path`. */
export async function readFileContent(fileSystem: FileSystem, path: string): Promise<FileContent | null> {
  try {
    return await classifyFile(fileSystem, path);
  } catch (error) {
    if (isPlatformError(error, 'notFound')) return null;
    if (!isPlatformError(error, 'invalidEncoding')) return { kind: 'unsupported', reason: 'unreadable' };
    const leadingBytes = await fileSystem.readBytes(path, { offset: 0, length: BINARY_PROBE_BYTES });
    return { kind: 'unsupported', reason: leadingBytes.includes(0) ? 'binary' : 'invalidEncoding' };
  }
}

async function classifyFile(fileSystem: FileSystem, path: string): Promise<FileContent | null> {
  let stat = await fileSystem.getStat(path);
  if (stat?.kind === 'symlink') stat = await fileSystem.getStat(await fileSystem.getRealPath(path));
  if (stat?.kind !== 'file') return null;
  if (stat.sizeBytes > MAX_FILE_BYTES) return { kind: 'unsupported', reason: 'tooLarge' };

  const mimeType = IMAGE_MIME_TYPES[extname(path).toLowerCase()];
  if (mimeType) return { ...stat, kind: 'image', mimeType };

  const fileText = await fileSystem.readText(path);
  return fileText.includes('\0') ? { kind: 'unsupported', reason: 'binary' } : { kind: 'text', fileText };
}
