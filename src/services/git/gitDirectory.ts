import { join, resolve } from 'pathe';

import type { FileSystem } from '@/platform/fileSystem';

import { readTextIfExists } from '../core/files';
import type { Operation } from './gitArgs';

export const SHORT_HASH_LENGTH = 7;

// A rebase comes first, because it leaves the markers of the other operations too.
const OPERATION_MARKERS: [string, Operation][] = [
  ['rebase-merge', 'rebase'],
  ['rebase-apply', 'rebase'],
  ['MERGE_HEAD', 'merge'],
  ['CHERRY_PICK_HEAD', 'cherry-pick'],
  ['REVERT_HEAD', 'revert'],
];

/** In a linked worktree, `.git` is a file that names the directory. Null when there is neither. */
async function findGitDirectory(fileSystem: FileSystem, rootDirectory: string): Promise<string | null> {
  const path = join(rootDirectory, '.git');
  const stat = await fileSystem.getStat(path);
  if (stat?.kind !== 'file') return stat && path;
  const [, linkedPath] = /^gitdir: (.+)/.exec(await fileSystem.readText(path)) ?? [];
  if (linkedPath === undefined) return null;
  const linkedDirectory = resolve(rootDirectory, linkedPath);
  return (await fileSystem.getStat(linkedDirectory)) && linkedDirectory;
}

/** The branch's name, or a short hash when HEAD is detached. Null outside a repository. */
export async function readHeadName(fileSystem: FileSystem, rootDirectory: string): Promise<string | null> {
  const gitDirectory = await findGitDirectory(fileSystem, rootDirectory);
  const head = gitDirectory && (await readTextIfExists(fileSystem, join(gitDirectory, 'HEAD')));
  if (!head) return null;
  return /^ref: refs\/heads\/(.+)/.exec(head)?.[1] ?? head.slice(0, SHORT_HASH_LENGTH);
}

export async function readOperation(
  fileSystem: FileSystem,
  rootDirectory: string,
): Promise<Operation | null> {
  const gitDirectory = await findGitDirectory(fileSystem, rootDirectory);
  if (gitDirectory === null) return null;
  const names = new Set((await fileSystem.listDirectory(gitDirectory)).map(({ name }) => name));
  return OPERATION_MARKERS.find(([marker]) => names.has(marker))?.[1] ?? null;
}
