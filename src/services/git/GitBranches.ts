import type { Project } from '../projects/Project';
import { addOptions, gitArgs } from './gitArgs';
import { refNameSchema } from './gitInputs';
import { getOutput, type GitRunner } from './GitRunner';

const BRANCH_FIELDS = [
  'refname',
  'symref',
  'HEAD',
  'upstream:lstrip=2',
  'upstream:track,nobracket',
  'committerdate:unix',
  'subject',
];

export interface Branch {
  /** A remote branch's name starts with its remote's, as in `origin/main`. */
  name: string;
  isRemote: boolean;
  isCurrent: boolean;
  upstream: string | null;
  aheadCount: number;
  behindCount: number;
  committedAt: Date;
  subject: string;
}

export class GitBranches {
  constructor(private readonly runner: GitRunner) {}

  /** The current branch, then the others by their latest commit. */
  async listBranches(project: Project): Promise<Branch[]> {
    const format = BRANCH_FIELDS.map((field) => `%(${field})`).join('%00');
    const args = ['for-each-ref', `--format=${format}`, '--sort=-committerdate', '--sort=-HEAD'];
    const output = getOutput(await this.runner.runRead(project, [...args, 'refs/heads', 'refs/remotes']));
    return output.split('\n').flatMap(parseBranch);
  }

  /** Creates a branch at HEAD and switches to it. */
  async createBranch(project: Project, name: string): Promise<void> {
    const args = gitArgs.createBranch(refNameSchema.parse(name));
    await this.runner.changeRepository(project, () => this.runner.runChange(project, args));
  }

  /** For a remote branch, creates the local branch that tracks it. */
  async switchBranch(project: Project, branch: Pick<Branch, 'name' | 'isRemote'>): Promise<void> {
    // By default Git silently replaces an ignored file, such as key.properties, that the other branch tracks.
    const args = addOptions(gitArgs.switchBranch(branch), '--no-overwrite-ignore');
    await this.runner.changeFiles(project, () => this.runner.runChange(project, args));
  }

  /** Rejects with `branchNotMerged` when commits would be lost, unless `isForced`. */
  async deleteBranch(project: Project, name: string, options: { isForced: boolean }): Promise<void> {
    const args = gitArgs.deleteBranch(name, options);
    await this.runner.changeRepository(project, () => this.runner.runChange(project, args));
  }

  /** How many commits only a detached HEAD reaches. Switching to a branch abandons them. */
  async countUnreferencedCommits(project: Project): Promise<number> {
    const args = [
      'rev-list',
      '--count',
      '--ignore-missing',
      'HEAD',
      '--not',
      '--branches',
      '--remotes',
      '--tags',
    ];
    return Number(getOutput(await this.runner.runRead(project, [...args, '--'])));
  }
}

/** Leaves out a symbolic ref such as `origin/HEAD`. */
function parseBranch(line: string): Branch[] {
  const [refName, symbolicTarget, headMarker, upstream, tracking = '', seconds, subject = ''] =
    line.split('\0');
  if (!refName || symbolicTarget) return [];
  return [
    {
      name: refName.replace(/^refs\/(heads|remotes)\//, ''),
      isRemote: refName.startsWith('refs/remotes/'),
      isCurrent: headMarker === '*',
      upstream: upstream && tracking !== 'gone' ? upstream : null,
      aheadCount: Number(/ahead (\d+)/.exec(tracking)?.[1] ?? 0),
      behindCount: Number(/behind (\d+)/.exec(tracking)?.[1] ?? 0),
      committedAt: new Date(Number(seconds) * 1000),
      subject,
    },
  ];
}

/** The local branches, and the remote ones that have no local branch yet. */
export function listSwitchTargets(branches: Branch[]): Branch[] {
  const localNames = new Set(branches.filter(({ isRemote }) => !isRemote).map(({ name }) => name));
  return branches.filter(
    ({ name, isRemote }) => !isRemote || !localNames.has(name.slice(name.indexOf('/') + 1)),
  );
}
