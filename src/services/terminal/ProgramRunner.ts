import type { ProcessHandle } from '@/platform/toolchain';

import { AgentTokens } from '../agent/AgentTokens';
import type { CoreServices } from '../core/CoreServices';
import type { CredentialService } from '../credentials/CredentialService';
import type { PackageService } from '../dependencies/PackageService';
import type { EditorService } from '../editor/EditorService';
import type { ProcessOptions } from '../process/ProcessRunner';
import { type PtyHandle, startPtyProcess, type TerminalSize } from '../process/pty';
import type { Project } from '../projects/Project';
import type { ProjectService } from '../projects/ProjectService';
import { MaskedOutput } from './MaskedOutput';
import { changesPackages, needsCredentials, type Program, runsProjectCode } from './programs';

const LOCK_NOTICE_DELAY_MS = 500;
const PTY_FLUSH_DELAY_MS = 50;

export interface ProgramDependencies extends CoreServices {
  projects: ProjectService;
  editor: EditorService;
  packages: PackageService;
  credentials: CredentialService;
}

export interface ProgramRequest extends Program {
  project: Project;
  workingDirectory: string;
  signal: AbortSignal;
  /** Runs the program on a PTY of this size, and not on pipes. */
  terminalSize?: TerminalSize;
  /** Both streams, with secrets masked. */
  onOutput: (text: string) => void;
  onStart: (handle: ProcessHandle | PtyHandle) => void;
  /** A build or another package command holds the package lock. */
  onWaitForLock?: () => void;
}

/** Runs flutter, dart, git or ssh in a project on someone's typed request: the terminal's or the agent's. */
export class ProgramRunner {
  constructor(private readonly dependencies: ProgramDependencies) {}

  /** Resolves to the exit code. Rejects with `cancelled` after an abort, once the process group is gone. */
  async runProgram(request: ProgramRequest): Promise<number> {
    const { projects, backgroundWork, i18n } = this.dependencies;
    const { project, tool } = request;
    if (runsProjectCode(request)) await projects.assertTrusted(project.id);

    const run = () => this.runAuthenticated(request);
    const runLocked = changesPackages(request) ? () => this.withPackageLock(request, run) : run;
    return backgroundWork.runWithHold(
      i18n.t('terminal:running', { command: tool, project: project.name }),
      () => (tool === 'ssh' ? run() : this.withSavedFiles(project, runLocked)),
    );
  }

  /** Saves the open files before `task`, and announces after it that any file may have changed. */
  async withSavedFiles<Result>(project: Project, task: () => Promise<Result>): Promise<Result> {
    const { editor, events } = this.dependencies;
    await editor.saveAll(project);
    try {
      return await task();
    } finally {
      events.emit('filesChanged', { projectId: project.id });
    }
  }

  /** The stored secrets that a project's output could contain. */
  async listSecrets(project: Project): Promise<string[]> {
    const { platform, credentials } = this.dependencies;
    const [agentToken, credentialSecrets] = await Promise.all([
      new AgentTokens(platform).findToken(project.id),
      credentials.listSecrets(),
    ]);
    return agentToken === null ? credentialSecrets : [agentToken, ...credentialSecrets];
  }

  private withPackageLock(request: ProgramRequest, task: () => Promise<number>): Promise<number> {
    const { project, signal, onWaitForLock } = request;
    const noticeTimer = setTimeout(() => onWaitForLock?.(), LOCK_NOTICE_DELAY_MS);
    const runTask = () => {
      clearTimeout(noticeTimer);
      return task();
    };
    return this.dependencies.packages
      .withPackageLock(project, runTask, signal)
      .finally(() => clearTimeout(noticeTimer));
  }

  private runAuthenticated(request: ProgramRequest): Promise<number> {
    if (!needsCredentials(request)) return this.runProcess(request);
    return this.dependencies.credentials.withAuthentication(({ environment, sshArgs }) => {
      const args = request.tool === 'ssh' ? [...sshArgs, ...request.args] : request.args;
      return this.runProcess({ ...request, args }, environment);
    });
  }

  private async runProcess(
    request: ProgramRequest,
    credentialVariables?: Record<string, string>,
  ): Promise<number> {
    const { processes, directories } = this.dependencies;
    const { project, tool, args, workingDirectory, signal, terminalSize } = request;
    const environment = {
      ...credentialVariables,
      // There is no terminal for an editor, so git takes the message that it proposes.
      GIT_EDITOR: 'true',
      GIT_CEILING_DIRECTORIES: directories.projects,
    };
    const secrets = await this.listSecrets(project);
    const output = new MaskedOutput(secrets, request.onOutput, terminalSize && PTY_FLUSH_DELAY_MS);
    const onOutput = output.writeChunk;
    const options: ProcessOptions = { tool, args, workingDirectory, environment, signal, onOutput };
    try {
      const handle = await (terminalSize
        ? startPtyProcess(processes, options, terminalSize)
        : processes.startProcess(options));
      request.onStart(handle);
      return await handle.waitForExit();
    } finally {
      output.flush();
    }
  }
}
