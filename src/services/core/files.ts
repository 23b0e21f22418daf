import type { FileSystem } from '@/platform/fileSystem';
import { isPlatformError } from '@/platform/PlatformError';

export async function pathExists(fileSystem: FileSystem, path: string): Promise<boolean> {
  return (await fileSystem.getStat(path)) !== null;
}

export async function readTextIfExists(fileSystem: FileSystem, path: string): Promise<string | null> {
  try {
    return await fileSystem.readText(path);
  } catch (error) {
    if (isPlatformError(error, 'notFound')) return null;
    throw error;
  }
}

/** Whether `path` is `directory` or lies under it. Both must be normalized absolute paths. */
export function isInsideDirectory(directory: string, path: string): boolean {
  return path === directory || path.startsWith(`${directory}/`);
}
