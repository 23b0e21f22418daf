import { type FileChange, parseChangeKind } from './parseGitStatus';

export type LineStats = { addedCount: number; removedCount: number } | 'binary';

export interface FileStats extends FileChange {
  lineStats: LineStats;
}

const NUMSTAT_RECORD = /^(\d+|-)\t(\d+|-)\t([^]*)$/;

/** Parses `git diff --raw --numstat -z`, which lists every file's status and then every file's line counts. */
export function parseFileStats(output: string): FileStats[] {
  const records = output.split('\0');
  let index = 0;
  const readRecord = () => records[index++] ?? '';

  const changesByPath = new Map<string, FileChange>();
  while (records[index]?.startsWith(':')) {
    const letter = readRecord().split(' ')[4]?.[0] ?? '';
    const originalPath = letter === 'R' ? readRecord() : undefined;
    const path = readRecord();
    changesByPath.set(path, { path, originalPath, kind: parseChangeKind(letter) });
  }

  const files: FileStats[] = [];
  while (records[index]) {
    const [, added, removed, inlinePath] = NUMSTAT_RECORD.exec(readRecord()) ?? [];
    // A rename has no inline path. Its original and new paths follow as two records.
    const path = inlinePath || [readRecord(), readRecord()][1];
    const change = changesByPath.get(path ?? '');
    const lineStats = added === '-' ? 'binary' : { addedCount: Number(added), removedCount: Number(removed) };
    if (change) files.push({ ...change, lineStats });
  }
  return files;
}
