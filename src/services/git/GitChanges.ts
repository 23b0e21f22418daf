import { basename } from 'pathe';

import type { Project } from '../projects/Project';
import { addOptions, gitArgs, type Operation } from './gitArgs';
import { readOperation } from './gitDirectory';
import { commitMessageSchema, type Identity, identitySchema } from './gitInputs';
import { getOutput, type GitRunner } from './GitRunner';
import { type Conflict, type FileChange, parseGitStatus, type WorkingTreeStatus } from './parseGitStatus';

// Looking inside a submodule would run git there, under that submodule's own config.
const STATUS_ARGS = [
  'status',
  '--porcelain=v2',
  '-z',
  '--branch',
  '--untracked-files=all',
  '--ignore-submodules=dirty',
];
const SIGNING_FILE_NAME = /^(key|keystore)\.properties$|\.(jks|keystore|p12|pfx)$/i;

export interface GitStatus extends WorkingTreeStatus {
  operation: Operation | null;
}

/** The keystores and password files that a commit of `staged` would add to the history. */
export function findSigningFiles(staged: FileChange[]): FileChange[] {
  return staged.filter(({ path, kind }) => kind !== 'deleted' && SIGNING_FILE_NAME.test(basename(path)));
}

/** The working tree and the index: status, staging and committing. */
export class GitChanges {
  /** The workspace header and the Git screen ask at the same moment, and share one process. */
  private readonly pendingStatuses = new Map<string, Promise<GitStatus | null>>();

  constructor(private readonly runner: GitRunner) {
    runner.dependencies.events.subscribe('dataChanged', ({ scope }) => {
      if (scope === 'git') this.pendingStatuses.clear();
    });
  }

  /** Null when the project is not a repository. */
  async getStatus(project: Project): Promise<GitStatus | null> {
    const status = this.pendingStatuses.get(project.id) ?? this.readStatus(project);
    this.pendingStatuses.set(project.id, status);
    try {
      return await status;
    } finally {
      if (this.pendingStatuses.get(project.id) === status) this.pendingStatuses.delete(project.id);
    }
  }

  stageFile(project: Project, file: FileChange): Promise<void> {
    return this.changeIndex(project, gitArgs.stage(file));
  }

  stageAll(project: Project, conflicts: Conflict[]): Promise<void> {
    return this.changeIndex(project, gitArgs.stageAll(conflicts));
  }

  unstageFiles(project: Project, files: FileChange[]): Promise<void> {
    return this.changeIndex(project, addOptions(gitArgs.unstage(files), '--quiet'));
  }

  unstageAll(project: Project, conflicts: Conflict[]): Promise<void> {
    return this.changeIndex(project, addOptions(gitArgs.unstageAll(conflicts), '--quiet'));
  }

  /** Restores the file's staged content, or deletes it when it is untracked. */
  async discardFile(project: Project, file: FileChange): Promise<void> {
    await this.runner.changeFiles(project, () => this.runner.runChange(project, gitArgs.discard(file)));
  }

  /** Rejects with `identityMissing` until `setIdentity` has been called. A hook may rewrite files. */
  async commitChanges(project: Project, message: string): Promise<void> {
    const args = addOptions(gitArgs.commit(commitMessageSchema.parse(message)), '--quiet');
    await this.runner.changeFiles(project, async () => {
      await this.runner.runChange(project, args);
      await this.saveMessageDraft(project, '');
    });
  }

  async getMessageDraft(project: Project): Promise<string> {
    return (await this.runner.records.getRecord(project.id)).commitMessageDraft;
  }

  saveMessageDraft(project: Project, commitMessageDraft: string): Promise<void> {
    return this.runner.records.updateRecord(project.id, { commitMessageDraft });
  }

  /** The author of commits in every project. Null until both fields are set. */
  async getIdentity(): Promise<Identity | null> {
    const readField = async (key: string) =>
      (await this.runGlobalCommand(['config', '--global', key])).stdout.trim();
    const [name, email] = await Promise.all([readField('user.name'), readField('user.email')]);
    return name && email ? { name, email } : null;
  }

  async setIdentity(identity: Identity): Promise<void> {
    const { name, email } = identitySchema.parse(identity);
    getOutput(await this.runGlobalCommand(gitArgs.setIdentityField('name', name)));
    getOutput(await this.runGlobalCommand(gitArgs.setIdentityField('email', email)));
  }

  private async readStatus(project: Project): Promise<GitStatus | null> {
    const [result, operation] = await Promise.all([
      this.runner.runContentRead(project, STATUS_ARGS),
      readOperation(this.runner.dependencies.platform.fileSystem, project.rootDirectory),
    ]);
    if (result.exitCode !== 0 && result.stderr.includes('not a git repository')) return null;
    return { ...parseGitStatus(getOutput(result)), operation };
  }

  private async changeIndex(project: Project, args: string[]): Promise<void> {
    await this.runner.changeRepository(project, async () => {
      await this.runner.dependencies.editor.saveAll(project);
      await this.runner.runChange(project, args);
    });
  }

  private runGlobalCommand(args: string[]) {
    return this.runner.runCommand(this.runner.dependencies.directories.projects, args);
  }
}
