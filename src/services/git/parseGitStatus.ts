export type ChangeKind = 'added' | 'modified' | 'deleted' | 'renamed' | 'untracked';

export interface FileChange {
  /** Relative to the repository root. A nested repository that is untracked ends with a slash. */
  path: string;
  kind: ChangeKind;
  /** The path before a rename. */
  originalPath?: string;
  isSubmodule?: boolean;
}

export interface Conflict {
  path: string;
  /** False when that side of the merge has no such file. */
  hasOurs: boolean;
  hasTheirs: boolean;
}

export interface WorkingTreeStatus {
  /** Null when HEAD is detached. */
  branchName: string | null;
  /** Null before the first commit. */
  headHash: string | null;
  /** Such as `origin/main`. */
  upstream: string | null;
  /** Null without an upstream, or when the upstream branch is gone. */
  divergence: { aheadCount: number; behindCount: number } | null;
  staged: FileChange[];
  unstaged: FileChange[];
  conflicts: Conflict[];
  /** A file with both staged and unstaged changes counts once. */
  changeCount: number;
}

// After the three modes and two hashes, only a rename or a copy has a similarity score.
const ORDINARY_ENTRY = /^1 (.)(.) (.)\S+(?: \S+){5} ([^]+)$/;
const RENAMED_ENTRY = /^2 (.)(.) (.)\S+(?: \S+){6} ([^]+)$/;
const UNMERGED_ENTRY = /^u (..)(?: \S+){8} ([^]+)$/;

/** The letter of `git status` or `git diff --raw`. A copy counts as added and a type change as modified. */
export function parseChangeKind(letter: string): ChangeKind {
  if (letter === 'A' || letter === 'C') return 'added';
  if (letter === 'D') return 'deleted';
  return letter === 'R' ? 'renamed' : 'modified';
}

/** Parses `git status --porcelain=v2 -z --branch`. */
export function parseGitStatus(output: string): WorkingTreeStatus {
  const records = output.split('\0');
  const status: WorkingTreeStatus = {
    ...parseHeaders(records),
    staged: [],
    unstaged: [],
    conflicts: [],
    changeCount: 0,
  };
  for (let index = 0; index < records.length; index++) {
    const record = records[index] ?? '';
    if (record === '' || record.startsWith('#')) continue;
    status.changeCount++;
    if (record.startsWith('?')) status.unstaged.push({ path: record.slice(2), kind: 'untracked' });
    else if (record.startsWith('u')) status.conflicts.push(parseConflict(record));
    // The record after a rename or a copy is its original path.
    else addChangedEntry(status, record, record.startsWith('2') ? records[++index] : undefined);
  }
  return status;
}

function parseHeaders(records: string[]) {
  const headers = records.slice(
    0,
    records.findIndex((record) => !record.startsWith('# ')),
  );
  const getHeader = (name: string) =>
    headers.find((header) => header.startsWith(`# branch.${name} `))?.slice(`# branch.${name} `.length) ??
    null;
  const [, aheadCount, behindCount] = /^\+(\d+) -(\d+)$/.exec(getHeader('ab') ?? '') ?? [];
  return {
    branchName: getHeader('head') === '(detached)' ? null : getHeader('head'),
    headHash: getHeader('oid') === '(initial)' ? null : getHeader('oid'),
    upstream: getHeader('upstream'),
    divergence: aheadCount ? { aheadCount: Number(aheadCount), behindCount: Number(behindCount) } : null,
  };
}

function addChangedEntry(status: WorkingTreeStatus, record: string, originalPath: string | undefined): void {
  const pattern = originalPath === undefined ? ORDINARY_ENTRY : RENAMED_ENTRY;
  const [, indexLetter, workingTreeLetter, submoduleFlag, path = ''] = pattern.exec(record) ?? [];
  for (const [letter = '.', changes] of [
    [indexLetter, status.staged],
    [workingTreeLetter, status.unstaged],
  ] as const) {
    if (letter === '.') continue;
    const change: FileChange = { path, kind: parseChangeKind(letter) };
    if (letter === 'R') change.originalPath = originalPath;
    if (submoduleFlag === 'S') change.isSubmodule = true;
    changes.push(change);
  }
}

function parseConflict(record: string): Conflict {
  const [, letters = '', path = ''] = UNMERGED_ENTRY.exec(record) ?? [];
  return {
    path,
    hasOurs: ['UU', 'AA', 'AU', 'UD'].includes(letters),
    hasTheirs: ['UU', 'AA', 'UA', 'DU'].includes(letters),
  };
}
