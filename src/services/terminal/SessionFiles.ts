import { basename, dirname, join, resolve } from 'pathe';

import type { DirectoryEntry, FileStat, FileSystem } from '@/platform/fileSystem';

import { resolveConfinedPath } from './projectPaths';
import { createPathError } from './TerminalError';

export interface ResolvedPath {
  path: string;
  /** Null when nothing is at `path`. */
  stat: FileStat | null;
}

/** Resolves typed paths against a session's working directory, within the project. `~` is the project's root. */
export class SessionFiles {
  constructor(
    readonly fileSystem: FileSystem,
    private readonly rootDirectory: string,
    readonly workingDirectory: string,
  ) {}

  /** Follows a final symlink. */
  async resolveTarget(typedPath: string): Promise<ResolvedPath> {
    return this.addStat(await this.confinePath(this.toAbsolutePath(typedPath), typedPath));
  }

  /** The directory entry itself, to remove or move. A final symlink is not followed. */
  async resolveEntry(typedPath: string): Promise<ResolvedPath> {
    const path = this.toAbsolutePath(typedPath);
    if (path === this.rootDirectory) throw createPathError('projectRoot', typedPath);
    return this.addStat(join(await this.confinePath(dirname(path), typedPath), basename(path)));
  }

  /** Sorted by name. */
  async listEntries(directory: string): Promise<DirectoryEntry[]> {
    const entries = await this.fileSystem.listDirectory(directory);
    return entries.sort((a, b) => (a.name < b.name ? -1 : 1));
  }

  private toAbsolutePath(typedPath: string): string {
    // An empty path would otherwise resolve to the working directory.
    if (typedPath === '') throw createPathError('notFound', typedPath);
    const isFromRoot = typedPath === '~' || typedPath.startsWith('~/');
    return isFromRoot
      ? resolve(this.rootDirectory, `.${typedPath.slice(1)}`)
      : resolve(this.workingDirectory, typedPath);
  }

  private async confinePath(path: string, typedPath: string): Promise<string> {
    const realPath = await resolveConfinedPath(this.fileSystem, this.rootDirectory, path);
    if (realPath === null) throw createPathError('outsideProject', typedPath);
    return realPath;
  }

  private async addStat(path: string): Promise<ResolvedPath> {
    return { path, stat: await this.fileSystem.getStat(path) };
  }
}

export function getExistingStat({ stat }: ResolvedPath, typedPath: string): FileStat {
  if (!stat) throw createPathError('notFound', typedPath);
  return stat;
}
