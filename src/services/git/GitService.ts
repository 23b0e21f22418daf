import { resolve } from 'pathe';

import { isInsideDirectory } from '../core/files';
import type { Project } from '../projects/Project';
import { gitArgs } from './gitArgs';
import { GitBranches } from './GitBranches';
import { GitChanges } from './GitChanges';
import { GitCloner } from './GitCloner';
import { GitDiffs } from './GitDiffs';
import { readHeadName } from './gitDirectory';
import { GitHistory } from './GitHistory';
import { GitMerges } from './GitMerges';
import { GitRemotes } from './GitRemotes';
import { getOutput, type GitDependencies, GitRunner } from './GitRunner';
import { GitSync } from './GitSync';
import { TransferRunner } from './TransferRunner';

export interface GitSummary {
  /** Null when HEAD is detached. */
  branchName: string | null;
  changeCount: number;
  /** Null before the first commit. */
  headCommit: { hash: string; subject: string } | null;
}

/** What other features ask of Git, and the classes that the Git screens use. */
export class GitService {
  readonly changes: GitChanges;
  readonly diffs: GitDiffs;
  readonly history: GitHistory;
  readonly branches: GitBranches;
  readonly merges: GitMerges;
  readonly remotes: GitRemotes;
  readonly transfers: TransferRunner;
  readonly sync: GitSync;
  readonly cloner: GitCloner;
  private readonly runner: GitRunner;

  constructor(private readonly dependencies: GitDependencies) {
    const runner = new GitRunner(dependencies);
    this.runner = runner;
    this.changes = new GitChanges(runner);
    this.diffs = new GitDiffs(runner);
    this.history = new GitHistory(runner);
    this.branches = new GitBranches(runner);
    this.merges = new GitMerges(runner);
    this.remotes = new GitRemotes(runner);
    this.transfers = new TransferRunner(runner);
    this.sync = new GitSync(runner, this.transfers, this.changes, this.merges);
    this.cloner = new GitCloner(runner, this.transfers);

    const { events } = dependencies;
    events.subscribe('fileSaved', () => this.reportChange());
    events.subscribe('filesChanged', () => this.reportChange());
    events.subscribe('projectClosing', async ({ projectId }) => {
      await this.transfers.cancelTransfer(projectId);
      await runner.waitUntilIdle(projectId);
    });
  }

  async initializeRepository(directory: string): Promise<void> {
    // The damaged .git directory of an imported zip may have hooks.
    const args = ['-c', 'core.hooksPath=/dev/null', ...gitArgs.initialize()];
    getOutput(await this.runner.runCommand(directory, args));
    this.reportChange();
  }

  /** Reads .git/HEAD and starts no process. A short hash when detached; null when not a repository. */
  getBranchName(project: Project): Promise<string | null> {
    return readHeadName(this.dependencies.platform.fileSystem, project.rootDirectory);
  }

  /** Null when not a repository. */
  async getSummary(project: Project): Promise<GitSummary | null> {
    const status = await this.changes.getStatus(project);
    if (!status) return null;
    const { branchName, changeCount, headHash } = status;
    const commit = headHash === null ? null : await this.history.getCommit(project, headHash);
    return { branchName, changeCount, headCommit: commit && { hash: commit.hash, subject: commit.subject } };
  }

  /** Removes the lock file of a `repositoryLocked` error, which a killed git process leaves behind. */
  async removeLockFile(project: Project, lockPath: string): Promise<void> {
    const path = resolve(project.rootDirectory, lockPath);
    if (!isInsideDirectory(`${project.rootDirectory}/.git`, path) || !path.endsWith('.lock')) {
      throw new Error(`lockPath must be a .lock file under the project's .git directory, got ${lockPath}`);
    }
    await this.runner.changeRepository(project, () => this.dependencies.platform.fileSystem.remove(path));
  }

  private reportChange(): void {
    this.dependencies.events.emit('dataChanged', { scope: 'git' });
  }
}
