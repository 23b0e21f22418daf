import { Mutex } from 'async-mutex';
import { dirname } from 'pathe';

import type { CoreServices } from '../core/CoreServices';
import type { CredentialService } from '../credentials/CredentialService';
import type { EditorService } from '../editor/EditorService';
import type { CommandOptions, CommandResult } from '../process/ProcessRunner';
import type { Project } from '../projects/Project';
import type { ProjectService } from '../projects/ProjectService';
import { classifyGitFailure } from './classifyGitFailure';
import { RepositoryRecords } from './RepositoryRecords';

/** Long enough for a slow hook, and still ends one that waits for input. */
const LOCAL_COMMAND_TIMEOUT_MS = 600_000;

// Without a name and an email Git would invent them from the host name. No editor can open.
const FIXED_ARGS = ['-c', 'user.useConfigOnly=true'];
const FIXED_ENVIRONMENT = { GIT_EDITOR: 'true' };

// A read writes no index, so it runs no hook and never locks out the terminal. It also starts no file
// system monitor, and opens no connection to fill in a partial clone.
const READ_ARGS = ['--no-optional-locks', '-c', 'diff.autoRefreshIndex=false', '-c', 'core.fsmonitor='];
const READ_ENVIRONMENT = { GIT_ALLOW_PROTOCOL: 'none' };

export interface GitDependencies extends CoreServices {
  projects: ProjectService;
  editor: EditorService;
  credentials: CredentialService;
}

type GitOptions = Omit<CommandOptions, 'tool' | 'args' | 'workingDirectory'>;

/** Starts every git process, and decides what a repository may execute. */
export class GitRunner {
  readonly records: RepositoryRecords;
  private readonly mutexes = new Map<string, Mutex>();

  constructor(readonly dependencies: GitDependencies) {
    this.records = new RepositoryRecords(dependencies.database);
  }

  /** A non-zero exit code is a result. The search for a repository never leaves `directory`. */
  runCommand(directory: string, args: string[], options: GitOptions = {}): Promise<CommandResult> {
    return this.dependencies.processes.runCommand({
      tool: 'git',
      args: [...FIXED_ARGS, ...args],
      workingDirectory: directory,
      timeoutMs: LOCAL_COMMAND_TIMEOUT_MS,
      ...options,
      environment: {
        ...FIXED_ENVIRONMENT,
        GIT_CEILING_DIRECTORIES: dirname(directory),
        ...options.environment,
      },
    });
  }

  /** For use inside `changeRepository` or `changeFiles`. Rejects with the classified failure. */
  async runChange(project: Project, args: string[]): Promise<string> {
    return getOutput(await this.runCommand(project.rootDirectory, args));
  }

  /** Reads refs, config or commits, which executes nothing that the repository names. */
  runRead(project: Project, args: string[], options: GitOptions = {}): Promise<CommandResult> {
    const environment = { ...READ_ENVIRONMENT, ...options.environment };
    return this.runCommand(project.rootDirectory, [...READ_ARGS, ...args], { ...options, environment });
  }

  /** Reads file content. Git passes that through the repository's filters, so an untrusted one's are turned off. */
  async runContentRead(project: Project, args: string[], options: GitOptions = {}): Promise<CommandResult> {
    const environment = (await this.isRepositoryTrusted(project))
      ? {}
      : await this.getFilterOverrides(project);
    return this.runRead(project, args, { ...options, environment });
  }

  /** Runs `task`, whose commands may execute hooks, after the project's earlier changes. Rejects with `notTrusted`. */
  async changeRepository<Result>(project: Project, task: () => Promise<Result>): Promise<Result> {
    await this.assertRepositoryTrusted(project);
    try {
      return await this.getMutex(project.id).runExclusive(task);
    } finally {
      this.dependencies.events.emit('dataChanged', { scope: 'git' });
    }
  }

  /** Like `changeRepository`, for commands that may write to the working tree. Unsaved edits are saved first. */
  changeFiles<Result>(project: Project, task: () => Promise<Result>): Promise<Result> {
    return this.changeRepository(project, async () => {
      await this.dependencies.editor.saveAll(project);
      try {
        return await task();
      } finally {
        this.dependencies.events.emit('filesChanged', { projectId: project.id });
      }
    });
  }

  async assertRepositoryTrusted(project: Project): Promise<void> {
    if (!(await this.isRepositoryTrusted(project)))
      await this.dependencies.projects.assertTrusted(project.id);
  }

  waitUntilIdle(projectId: string): Promise<void> {
    return this.getMutex(projectId).waitForUnlock();
  }

  private async isRepositoryTrusted(project: Project): Promise<boolean> {
    return project.isTrusted || (await this.records.getRecord(project.id)).isClone;
  }

  /** Empties every filter setting. A driver's name may contain `=`, which `-c` cannot express. */
  private async getFilterOverrides(project: Project): Promise<Record<string, string>> {
    const { stdout } = await this.runRead(project, ['config', '-z', '--name-only', '--list']);
    const keys = stdout.split('\0').filter((key) => key.startsWith('filter.'));
    // A key that is not UTF-8 cannot be named in the environment, so it cannot be overridden.
    if (keys.some((key) => key.includes('\uFFFD')))
      await this.dependencies.projects.assertTrusted(project.id);

    const environment: Record<string, string> = { GIT_CONFIG_COUNT: String(keys.length) };
    for (const [index, key] of keys.entries()) {
      environment[`GIT_CONFIG_KEY_${index}`] = key;
      environment[`GIT_CONFIG_VALUE_${index}`] = '';
    }
    return environment;
  }

  private getMutex(projectId: string): Mutex {
    const mutex = this.mutexes.get(projectId) ?? new Mutex();
    this.mutexes.set(projectId, mutex);
    return mutex;
  }
}

/** The stdout of a command that succeeded. Throws the classified failure of one that did not. */
export function getOutput(result: CommandResult): string {
  if (result.exitCode !== 0) throw classifyGitFailure(result);
  return result.stdout;
}
