import { join } from 'pathe';

import { pathExists } from '../core/files';
import type { Project } from '../projects/Project';
import { gitArgs } from './gitArgs';
import type { GitChanges, GitStatus } from './GitChanges';
import { GitError } from './GitError';
import type { Remote } from './gitInputs';
import type { GitMerges, MergeOptions, MergeOutcome } from './GitMerges';
import type { GitRunner } from './GitRunner';
import { type TransferKind, type TransferRunner, type TransferSession, withProgress } from './TransferRunner';

type BranchStatus = Pick<GitStatus, 'upstream'> & { branchName: string };

/** The upstream when it is on `remote`, else that remote's branch of the same name. Such as `origin/main`. */
export function getPullSource(remote: Remote, { branchName, upstream }: BranchStatus): string {
  return upstream?.startsWith(`${remote.name}/`) ? upstream : `${remote.name}/${branchName}`;
}

/** A push goes to the branch of the same name, which becomes the upstream unless it already is. */
export function isSettingUpstream(remote: Remote, { branchName, upstream }: BranchStatus): boolean {
  return upstream !== `${remote.name}/${branchName}`;
}

/** Fetch, pull and push. Each rejects with `offline` at once rather than waiting for the network. */
export class GitSync {
  constructor(
    private readonly runner: GitRunner,
    private readonly transfers: TransferRunner,
    private readonly changes: GitChanges,
    private readonly merges: GitMerges,
  ) {}

  async fetchRemote(project: Project, remote: Remote): Promise<void> {
    await this.runTransfer(project, 'fetch', remote, ({ runRemoteCommand }) =>
      runRemoteCommand(withProgress(gitArgs.fetch(remote.name))),
    );
  }

  /** Fetches, then merges as a separate step, so that cancelling never interrupts a change to the files. */
  pullBranch(project: Project, remote: Remote, options: MergeOptions): Promise<MergeOutcome> {
    return this.runTransfer(project, 'pull', remote, async (session) => {
      const status = await this.getBranchStatus(project);
      if (status.operation) throw new GitError('operationInProgress', `A ${status.operation} is in progress`);
      await session.runRemoteCommand(withProgress(gitArgs.fetch(remote.name)));

      const source = getPullSource(remote, status);
      await this.assertRemoteBranchExists(project, source);
      session.reportProgress({ phase: 'merging', fraction: null });
      const outcome = await this.merges.mergeBranch(project, source, options);
      if (outcome !== 'conflicts') await this.updateSubmodules(project, session);
      return outcome;
    });
  }

  /** Never forces. Rejects with `pushRejected` when the remote has commits that this branch lacks. */
  pushBranch(project: Project, remote: Remote): Promise<'pushed' | 'upToDate'> {
    return this.runTransfer(project, 'push', remote, async ({ runRemoteCommand }) => {
      const status = await this.getBranchStatus(project);
      if (status.headHash === null) throw new GitError('noCommits', `${status.branchName} has no commit`);
      // The branch's name would be ambiguous if a tag had it too.
      const args = gitArgs.push(remote.name, 'HEAD', {
        isSettingUpstream: isSettingUpstream(remote, status),
      });
      const stderr = await runRemoteCommand(withProgress(args));
      return stderr.includes('Everything up-to-date') ? 'upToDate' : 'pushed';
    });
  }

  private async runTransfer<Result>(
    project: Project,
    kind: TransferKind,
    { url }: Remote,
    task: (session: TransferSession) => Promise<Result>,
  ): Promise<Result> {
    await this.runner.assertRepositoryTrusted(project);
    const { credentialId } = await this.runner.records.getRecord(project.id);
    const request = { key: project.id, kind, url, directory: project.rootDirectory, credentialId };
    return this.transfers.runTransfer(request, task);
  }

  private async getBranchStatus(project: Project): Promise<GitStatus & BranchStatus> {
    const status = await this.changes.getStatus(project);
    if (!status) throw new GitError('notRepository', `${project.rootDirectory} is not a repository`);
    if (status.branchName === null) throw new GitError('detachedHead', 'HEAD is not on a branch');
    return { ...status, branchName: status.branchName };
  }

  private async assertRemoteBranchExists(project: Project, branchName: string): Promise<void> {
    const { exitCode } = await this.runner.runRead(project, [
      'show-ref',
      '--verify',
      `refs/remotes/${branchName}`,
    ]);
    if (exitCode !== 0) throw new GitError('noRemoteBranch', `${branchName} does not exist`, { branchName });
  }

  /** Moves the submodules that are checked out to the commits that the merge recorded. */
  private async updateSubmodules(project: Project, { runRemoteCommand }: TransferSession): Promise<void> {
    const { platform } = this.runner.dependencies;
    if (!(await pathExists(platform.fileSystem, join(project.rootDirectory, '.gitmodules')))) return;
    await this.runner.changeFiles(project, () =>
      runRemoteCommand(['submodule', 'update', '--checkout', '--recursive', '--progress']),
    );
  }
}
