import { basename, dirname, join } from 'pathe';

import type { FileSystem } from '@/platform/fileSystem';
import { isPlatformError } from '@/platform/PlatformError';

import { isInsideDirectory, pathExists } from '../core/files';

/**
 * Resolves the symlinks of an absolute, normalized `path` that need not exist yet.
 * Null when the result lies outside `rootDirectory`, or behind a dangling symlink.
 */
export async function resolveConfinedPath(
  fileSystem: FileSystem,
  rootDirectory: string,
  path: string,
): Promise<string | null> {
  if (!isInsideDirectory(rootDirectory, path)) return null;
  try {
    const realPath = await fileSystem.getRealPath(path);
    return isInsideDirectory(rootDirectory, realPath) ? realPath : null;
  } catch (error) {
    if (!isPlatformError(error, 'notFound')) throw error;
    if (await pathExists(fileSystem, path)) return null;
    const parentDirectory = await resolveConfinedPath(fileSystem, rootDirectory, dirname(path));
    return parentDirectory === null ? null : join(parentDirectory, basename(path));
  }
}
