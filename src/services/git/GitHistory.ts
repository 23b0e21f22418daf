import type { Project } from '../projects/Project';
import { GitError } from './GitError';
import { getOutput, type GitRunner } from './GitRunner';

export const COMMIT_PAGE_SIZE = 50;

const COMMIT_FIELDS = ['%H', '%an', '%at', '%P', '%D', '%s', '%B'];
// Verifying a signature would run the program that the repository's gpg.program names.
const LOG_ARGS = [
  'log',
  '-z',
  `--format=${COMMIT_FIELDS.join('%x00')}`,
  '--decorate=short',
  '--encoding=UTF-8',
  '--no-show-signature',
  '--ignore-missing',
];

export interface Commit {
  hash: string;
  authorName: string;
  authoredAt: Date;
  isMerge: boolean;
  /** The branches and tags that point at it. */
  refNames: string[];
  subject: string;
  /** The subject and the body. */
  message: string;
}

export class GitHistory {
  constructor(private readonly runner: GitRunner) {}

  /** One page of HEAD's history, newest first. Empty before the first commit. */
  listCommits(project: Project, pageIndex: number): Promise<Commit[]> {
    return this.readLog(project, [`--skip=${pageIndex * COMMIT_PAGE_SIZE}`, `-${COMMIT_PAGE_SIZE}`, 'HEAD']);
  }

  async getCommit(project: Project, hash: string): Promise<Commit> {
    assertCommitHash(hash);
    const [commit] = await this.readLog(project, ['-1', hash]);
    if (!commit) throw new GitError('commitNotFound', `No commit has hash ${hash}`);
    return commit;
  }

  private async readLog(project: Project, args: string[]): Promise<Commit[]> {
    const fields = getOutput(await this.runner.runRead(project, [...LOG_ARGS, ...args, '--'])).split('\0');
    const commitCount = Math.floor(fields.length / COMMIT_FIELDS.length);
    return Array.from({ length: commitCount }, (_, index) =>
      parseCommit(fields.slice(index * COMMIT_FIELDS.length, (index + 1) * COMMIT_FIELDS.length)),
    );
  }
}

/** A hash arrives in a route, so it could be anything, an option included. */
export function assertCommitHash(hash: string): void {
  if (!/^[0-9a-f]{4,64}$/.test(hash))
    throw new GitError('commitNotFound', `hash must be hexadecimal, got ${hash}`);
}

function parseCommit(fields: string[]): Commit {
  const [hash = '', authorName = '', seconds, parents = '', decorations = '', subject = '', message = ''] =
    fields;
  return {
    hash,
    authorName,
    authoredAt: new Date(Number(seconds) * 1000),
    isMerge: parents.includes(' '),
    refNames: decorations
      .split(', ')
      .map((name) => name.replace(/^(HEAD -> |tag: )/, ''))
      .filter((name) => name !== '' && !/(^|\/)HEAD$/.test(name)),
    subject,
    message: message.trimEnd(),
  };
}
