import type { Identity, Remote } from './gitInputs';
import type { Conflict, FileChange } from './parseGitStatus';

/** An operation that Git stopped in order to let the user resolve conflicts. */
export type Operation = 'merge' | 'rebase' | 'cherry-pick' | 'revert';

export type ConflictSide = 'ours' | 'theirs';

/** Puts `--` before operands when one of them would otherwise be read as an option. */
function toOperands(...operands: string[]): string[] {
  return operands.some((operand) => operand.startsWith('-')) ? ['--', ...operands] : operands;
}

/** A refspec that starts with `+` would force the update. */
function toRefspec(ref: string): string {
  return ref.startsWith('+') ? `refs/heads/${ref}` : ref;
}

/** Git reads `*`, `?`, `[`, `\` and a leading `:` in a path as a pattern. */
function toPathspec(path: string): string {
  return /^:|[*?[\\]/.test(path) ? `:(literal)${path}` : path;
}

/** `--`, then each file's path and, for a rename, its original path. */
export function toPathArgs(...files: Pick<FileChange, 'path' | 'originalPath'>[]): string[] {
  const paths = files.flatMap(({ path, originalPath }) => (originalPath ? [originalPath, path] : [path]));
  return ['--', ...paths.map(toPathspec)];
}

/** Staging or unstaging a conflicted file would mark it as resolved. */
function excludeConflicts(conflicts: Conflict[]): string[] {
  return conflicts.map(({ path }) => `:(exclude,literal)${path}`);
}

/** The arguments of each action. The services run them and the explanations show them. */
export const gitArgs = {
  initialize: () => ['init', '-b', 'main'],
  stage: (file: Pick<FileChange, 'path' | 'originalPath'>) => ['add', ...toPathArgs(file)],
  stageAll: (conflicts: Conflict[]) => ['add', '--all', ...excludeConflicts(conflicts)],
  /** Unlike `restore --staged`, `reset` also works before the first commit. */
  unstage: (files: FileChange[]) => ['reset', ...toPathArgs(...files)],
  /** Without a path, `reset` would also end a merge in progress. */
  unstageAll: (conflicts: Conflict[]) => ['reset', '--', '.', ...excludeConflicts(conflicts)],
  discard: ({ path, kind }: FileChange) => [
    ...(kind === 'untracked' ? ['clean', '-f'] : ['restore']),
    ...toPathArgs({ path }),
  ],
  commit: (message: string) => ['commit', '-m', message],
  setIdentityField: (field: keyof Identity, value: string) => [
    'config',
    '--global',
    ...toOperands(`user.${field}`, value),
  ],
  createBranch: (name: string) => ['switch', '-c', name],
  switchBranch: ({ name, isRemote }: { name: string; isRemote: boolean }) => [
    'switch',
    ...(isRemote ? ['--track'] : []),
    ...toOperands(name),
  ],
  deleteBranch: (name: string, { isForced }: { isForced: boolean }) => [
    'branch',
    isForced ? '-D' : '-d',
    ...toOperands(name),
  ],
  merge: (branchName: string) => ['merge', ...toOperands(branchName)],
  /** A list of commands: one when that side deleted the file, else two. */
  takeSide: (conflict: Conflict, side: ConflictSide) => {
    const pathArgs = toPathArgs(conflict);
    if (!(side === 'ours' ? conflict.hasOurs : conflict.hasTheirs)) return [['rm', '-f', ...pathArgs]];
    return [
      ['checkout', `--${side}`, ...pathArgs],
      ['add', ...pathArgs],
    ];
  },
  continueOperation: (operation: Operation) => [operation, '--continue'],
  abortOperation: (operation: Operation) => [operation, '--abort'],
  addRemote: ({ name, url }: Remote) => ['remote', 'add', ...toOperands(name, url)],
  setRemoteUrl: ({ name, url }: Remote) => ['remote', 'set-url', ...toOperands(name, url)],
  removeRemote: (name: string) => ['remote', 'remove', ...toOperands(name)],
  fetch: (remoteName: string) => ['fetch', '--prune', ...toOperands(remoteName)],
  /** For display only: Pipit runs `fetch` and `merge` separately. */
  pull: (remoteName: string, branchName: string) => [
    'pull',
    '--no-rebase',
    ...toOperands(remoteName, toRefspec(branchName)),
  ],
  push: (remoteName: string, ref: string, { isSettingUpstream }: { isSettingUpstream: boolean }) => [
    'push',
    ...(isSettingUpstream ? ['-u'] : []),
    ...toOperands(remoteName, toRefspec(ref)),
  ],
  clone: (url: string, { hasSubmodules }: { hasSubmodules: boolean }) => [
    'clone',
    ...(hasSubmodules ? ['--recurse-submodules'] : []),
    ...toOperands(url),
  ],
};

/** Inserts options after the subcommand, where no `--` can precede them. */
export function addOptions([subcommand = '', ...args]: string[], ...options: string[]): string[] {
  return [subcommand, ...options, ...args];
}
