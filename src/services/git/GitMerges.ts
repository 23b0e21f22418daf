import type { Project } from '../projects/Project';
import { addOptions, type ConflictSide, gitArgs, type Operation, toPathArgs } from './gitArgs';
import { getOutput, type GitRunner } from './GitRunner';
import type { Conflict } from './parseGitStatus';

export type MergeOutcome = 'upToDate' | 'merged' | 'conflicts';

export interface MergeOptions {
  /** Joins two histories with no common commit, such as a new project and a hosted repository with a README. */
  isUnrelatedAllowed: boolean;
}

/** Merging, and resolving the conflicts of any operation. */
export class GitMerges {
  constructor(private readonly runner: GitRunner) {}

  mergeBranch(
    project: Project,
    branchName: string,
    { isUnrelatedAllowed }: MergeOptions,
  ): Promise<MergeOutcome> {
    const options = ['--no-overwrite-ignore', ...(isUnrelatedAllowed ? ['--allow-unrelated-histories'] : [])];
    return this.runUntilConflict(project, addOptions(gitArgs.merge(branchName), '--no-stat', ...options));
  }

  /** The 1-based line of the file's first conflict marker, after saving unsaved edits. Null when none is left. */
  async findConflictMarker(project: Project, conflict: Conflict): Promise<number | null> {
    await this.runner.dependencies.editor.saveAll(project);
    const args = ['grep', '-hnI', '--no-color', '--no-recurse-submodules', '-E', '^(<{7}|>{7}) '];
    const { stdout } = await this.runner.runContentRead(project, [...args, ...toPathArgs(conflict)]);
    return stdout === '' ? null : parseInt(stdout, 10);
  }

  /** Takes the file as it is in the working tree, or its absence, as the result. */
  async markResolved(project: Project, conflict: Conflict): Promise<void> {
    await this.runner.changeFiles(project, () => this.runner.runChange(project, gitArgs.stage(conflict)));
  }

  /** Resolves a conflict with one side's whole file, or with its deletion. */
  async takeSide(project: Project, conflict: Conflict, side: ConflictSide): Promise<void> {
    await this.runner.changeFiles(project, async () => {
      for (const args of gitArgs.takeSide(conflict, side)) await this.runner.runChange(project, args);
    });
  }

  /** A rebase or a series of cherry-picks may stop at its next conflict. */
  continueOperation(project: Project, operation: Operation): Promise<MergeOutcome> {
    return this.runUntilConflict(project, gitArgs.continueOperation(operation));
  }

  async abortOperation(project: Project, operation: Operation): Promise<void> {
    await this.runner.changeFiles(project, () =>
      this.runner.runChange(project, gitArgs.abortOperation(operation)),
    );
  }

  private runUntilConflict(project: Project, args: string[]): Promise<MergeOutcome> {
    return this.runner.changeFiles(project, async () => {
      const result = await this.runner.runCommand(project.rootDirectory, args);
      if (result.exitCode !== 0 && /^CONFLICT \(/m.test(result.stdout)) return 'conflicts';
      return getOutput(result).startsWith('Already up to date') ? 'upToDate' : 'merged';
    });
  }
}
