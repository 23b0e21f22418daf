import { CommonError } from '../core/AppError';
import type { Project } from '../projects/Project';
import { DiffParser, type FileDiff } from './DiffParser';
import { toPathArgs } from './gitArgs';
import { assertCommitHash } from './GitHistory';
import { getOutput, type GitRunner } from './GitRunner';
import { type FileStats, type LineStats, parseFileStats } from './parseFileStats';
import type { FileChange } from './parseGitStatus';

const MAX_DIFF_LENGTH = 4_000_000;
const MAX_COUNTED_FILE_COUNT = 30;
const MAX_COUNTED_FILE_BYTES = 200_000;
const LINE_FEED = 0x0a;

// These also keep Git from running a diff or text conversion program that the repository names.
const DIFF_OPTIONS = [
  '--find-renames',
  '--no-color',
  '--no-ext-diff',
  '--no-textconv',
  '--submodule=short',
  '--ignore-submodules=dirty',
];

/** What to compare: the index with HEAD, the working tree with the index, or a commit with its first parent. */
export type DiffSource = 'staged' | 'unstaged' | { commitHash: string };

export class GitDiffs {
  constructor(private readonly runner: GitRunner) {}

  async listFiles(project: Project, source: DiffSource): Promise<FileStats[]> {
    const args = [...getDiffArgs(source), '--raw', '--numstat', '-z'];
    return parseFileStats(getOutput(await this.runner.runContentRead(project, args)));
  }

  /** Line counts by path. Git has none for untracked files, so the first few small ones are counted here. */
  async getLineStats(
    project: Project,
    source: DiffSource,
    files: FileChange[],
  ): Promise<Map<string, LineStats>> {
    const untrackedFiles = files.filter(({ kind }) => kind === 'untracked');
    const [trackedStats, ...untrackedStats] = await Promise.all([
      untrackedFiles.length < files.length ? this.listFiles(project, source) : [],
      ...untrackedFiles.slice(0, MAX_COUNTED_FILE_COUNT).map((file) => this.countLines(project, file)),
    ]);
    return new Map(
      [...trackedStats, ...untrackedStats.flat()].map(({ path, lineStats }) => [path, lineStats]),
    );
  }

  async getFileDiff(project: Project, source: DiffSource, file: FileChange): Promise<FileDiff> {
    const args =
      file.kind === 'untracked'
        ? ['diff', ...DIFF_OPTIONS, '--no-index', '--', '/dev/null', `./${file.path}`]
        : [...getDiffArgs(source), '--patch', ...toPathArgs(file)];
    const parser = new DiffParser();
    try {
      const result = await this.runner.runContentRead(project, args, {
        maxOutputLength: MAX_DIFF_LENGTH,
        onOutput: (stream, text) => stream === 'stdout' && parser.parseChunk(text),
      });
      // With --no-index, exit code 1 means that the files differ.
      if (result.exitCode !== 1) getOutput(result);
      return parser.finishDiff({ isTruncated: false });
    } catch (error) {
      if (!(error instanceof CommonError && error.code === 'outputTooLarge')) throw error;
      return parser.finishDiff({ isTruncated: true });
    }
  }

  private async countLines(project: Project, file: FileChange): Promise<FileStats[]> {
    const { fileSystem } = this.runner.dependencies.platform;
    const path = `${project.rootDirectory}/${file.path}`;
    const stat = await fileSystem.getStat(path);
    if (stat?.kind !== 'file' || stat.sizeBytes > MAX_COUNTED_FILE_BYTES) return [];
    const bytes = await fileSystem.readBytes(path);
    if (bytes.includes(0)) return [{ ...file, lineStats: 'binary' }];

    let addedCount = 0;
    for (let offset = 0; offset < bytes.length; addedCount++) {
      const lineEndIndex = bytes.indexOf(LINE_FEED, offset);
      offset = lineEndIndex === -1 ? bytes.length : lineEndIndex + 1;
    }
    return [{ ...file, lineStats: { addedCount, removedCount: 0 } }];
  }
}

function getDiffArgs(source: DiffSource): string[] {
  if (source === 'unstaged') return ['diff', ...DIFF_OPTIONS];
  if (source === 'staged') return ['diff', ...DIFF_OPTIONS, '--cached'];
  assertCommitHash(source.commitHash);
  const commitOptions = ['-r', '--root', '--no-commit-id', '--diff-merges=first-parent'];
  return ['diff-tree', ...DIFF_OPTIONS, ...commitOptions, source.commitHash];
}
