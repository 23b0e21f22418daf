import { basename } from 'pathe';
import { createStore } from 'zustand/vanilla';

import { Emitter } from '@/utils/Emitter';

import { isCancellation, throwIfCancelled } from '../core/cancellation';
import { describeError } from '../core/describeError';
import { pathExists } from '../core/files';
import { classifySshFailure } from '../credentials/classifySshFailure';
import { UnknownHostError } from '../credentials/CredentialError';
import type { TerminalSize } from '../process/pty';
import { maskSecrets } from '../process/SecretMasker';
import type { Project } from '../projects/Project';
import { colorize, RESET_MODES } from './ansi';
import { builtins } from './builtins';
import type { CommandHistory } from './CommandHistory';
import { type Command, parseCommandLine } from './commandLine';
import { type BuiltinName, createUnknownCommandError, isBuiltinName, isProgramName } from './commandNames';
import { completeLine, type Completion } from './completeLine';
import { getKeySequence, type TerminalKey } from './keySequences';
import { ProcessInput } from './ProcessInput';
import { type ProgramDependencies, ProgramRunner } from './ProgramRunner';
import { addDisplayOptions, type Program, runsProjectCode, toProgram } from './programs';
import { SessionFiles } from './SessionFiles';
import { SessionOutput } from './SessionOutput';
import { TerminalError } from './TerminalError';

const MAX_FAILURE_LENGTH = 10_000;

/** What typed text is: a command line, a line for a running command's stdin, or keystrokes for a PTY. */
export type InputMode = 'command' | 'stdin' | 'keystrokes';

interface SessionState {
  workingDirectory: string;
  inputMode: InputMode;
  /** The name of the running program. */
  programName: string | null;
  hasRunCommand: boolean;
}

interface SessionOptions {
  project: Project;
  /** Distinguishes the project's open sessions, from 1. */
  sessionNumber: number;
  history: CommandHistory;
  onExit: () => void;
}

/** The questions that a command line may put to the user. Without one, the command fails instead. */
interface Prompts {
  /** Lets the user trust the project, if it is not trusted yet. */
  requestTrust?: () => Promise<unknown>;
  /** Runs `action` again if it throws `UnknownHostError` and the user accepts the host's key. */
  runWithHostTrust?: (action: () => Promise<void>) => Promise<unknown>;
}

/** One shell-like session: a working directory, its output, and at most one running command line. */
export class TerminalSession {
  readonly store;
  readonly output = new SessionOutput();
  /** The user entered a line or a key. */
  readonly inputEvents = new Emitter<void>();
  readonly sessionNumber: number;
  readonly history: CommandHistory;
  private readonly programs: ProgramRunner;
  private isApplicationCursorMode = false;
  private size: TerminalSize = { columnCount: 80, rowCount: 24 };
  private job: { abortController: AbortController; completion: Promise<void> } | null = null;
  private input: ProcessInput | null = null;

  constructor(
    private readonly dependencies: ProgramDependencies,
    private readonly options: SessionOptions,
  ) {
    this.sessionNumber = options.sessionNumber;
    this.history = options.history;
    this.programs = new ProgramRunner(dependencies);
    this.store = createStore<SessionState>(() => ({
      workingDirectory: options.project.appDirectory,
      inputMode: 'command',
      programName: null,
      hasRunCommand: false,
    }));
    this.output.printLine(colorize('gray', dependencies.i18n.t('terminal:welcome')));
  }

  isBusy(): boolean {
    return this.job !== null;
  }

  /** Resolves when the line has finished. Failures are printed. A line is ignored while another runs. */
  async runLine(line: string, prompts: Prompts = {}): Promise<void> {
    if (this.job) return;
    this.inputEvents.emit();
    const abortController = new AbortController();
    const completion = this.runCommands(line, abortController.signal, prompts)
      .catch((error: unknown) => this.printFailure(error))
      .finally(() => (this.job = null));
    this.job = { abortController, completion };
    await completion;
  }

  /** Sends text to the running program. A pipe echoes nothing, so the session does. */
  writeInput(text: string): void {
    if (this.store.getState().inputMode === 'stdin') this.output.print(text);
    this.input?.writeText(text);
    this.inputEvents.emit();
  }

  sendKey(key: TerminalKey): void {
    this.writeInput(getKeySequence(key, this.isApplicationCursorMode));
  }

  /** The screen reports this, since it parses the output that switches the mode. */
  setApplicationCursorMode(isEnabled: boolean): void {
    this.isApplicationCursorMode = isEnabled;
  }

  closeInput(): void {
    this.input?.closeStdin();
  }

  /** Kills the running command's process group, and resolves once it is gone. */
  async interrupt(): Promise<void> {
    const { job } = this;
    job?.abortController.abort();
    await job?.completion;
  }

  resize(size: TerminalSize): void {
    this.size = size;
    this.input?.resize(size);
  }

  completeLine(line: string): Promise<Completion> {
    return completeLine(line, this.createFiles());
  }

  private async runCommands(line: string, signal: AbortSignal, prompts: Prompts): Promise<void> {
    const secrets = await this.programs.listSecrets(this.options.project);
    const prompt = `${colorize('blue', basename(this.store.getState().workingDirectory))} $`;
    this.output.printLine(`${prompt} ${maskSecrets(line, secrets)}`);
    this.history.addLine(maskSecrets(line.trim(), secrets));
    this.store.setState({ hasRunCommand: true });

    for (const command of parseCommandLine(line)) {
      await this.leaveMissingDirectory(command);
      throwIfCancelled(signal);
      const { name, args } = command;
      if (isBuiltinName(name)) await this.runBuiltin(name, args, secrets);
      else if (!isProgramName(name)) throw createUnknownCommandError(maskSecrets(name, secrets));
      else if ((await this.runProgram(toProgram(name, args), signal, prompts)) !== 0) return;
    }
  }

  private async runBuiltin(name: BuiltinName, args: string[], secrets: string[]): Promise<void> {
    const { project, onExit } = this.options;
    await builtins[name](args, {
      project,
      editor: this.dependencies.editor,
      i18n: this.dependencies.i18n,
      files: this.createFiles(),
      history: this.history.listLines(),
      print: (text) => this.output.print(maskSecrets(text, secrets)),
      withSavedFiles: (task) => this.programs.withSavedFiles(project, task),
      setWorkingDirectory: (workingDirectory) => this.store.setState({ workingDirectory }),
      clearScreen: () => this.output.clear(),
      closeSession: onExit,
    });
  }

  private async runProgram(program: Program, signal: AbortSignal, prompts: Prompts): Promise<number> {
    const { requestTrust, runWithHostTrust = (action: () => Promise<void>) => action() } = prompts;
    const { i18n } = this.dependencies;
    const { scrollback } = this.output;
    if (runsProjectCode(program)) await requestTrust?.();

    let exitCode = 0 as number;
    await runWithHostTrust(async () => {
      const startOffset = scrollback.getEndOffset();
      exitCode = await this.runProcess(program, signal);
      // Under git, ssh has no terminal on which it could ask about an unknown host.
      if (exitCode === 0 || program.tool !== 'git') return;
      const failure = classifySshFailure(scrollback.readSlice(startOffset, MAX_FAILURE_LENGTH).text);
      if (failure instanceof UnknownHostError) throw failure;
    });
    if (exitCode !== 0) this.output.printLine(colorize('red', i18n.t('terminal:exitCode', { exitCode })));
    return exitCode;
  }

  private async runProcess(program: Program, signal: AbortSignal): Promise<number> {
    const { i18n } = this.dependencies;
    const isOnPty = program.tool === 'ssh';
    const input = (this.input = new ProcessInput());
    this.store.setState({ inputMode: isOnPty ? 'keystrokes' : 'stdin', programName: program.tool });
    try {
      return await this.programs.runProgram({
        ...addDisplayOptions(program),
        project: this.options.project,
        workingDirectory: this.store.getState().workingDirectory,
        signal,
        terminalSize: isOnPty ? this.size : undefined,
        onOutput: isOnPty ? this.output.writeRaw : this.output.print,
        onStart: input.attachProcess,
        onWaitForLock: () => this.output.printLine(colorize('gray', i18n.t('terminal:waitingForLock'))),
      });
    } finally {
      if (isOnPty) this.output.scrollback.append(RESET_MODES);
      this.input = null;
      this.store.setState({ inputMode: 'command', programName: null });
    }
  }

  /** Runs nothing in another directory than the prompt showed: `rm -r .` would hit the wrong files. */
  private async leaveMissingDirectory({ name }: Command): Promise<void> {
    const { workingDirectory } = this.store.getState();
    if (await pathExists(this.dependencies.platform.fileSystem, workingDirectory)) return;
    this.store.setState({ workingDirectory: this.options.project.rootDirectory });
    throw new TerminalError('directoryGone', `Cannot run ${name}: ${workingDirectory} is missing`, {
      path: basename(workingDirectory),
    });
  }

  private printFailure(error: unknown): void {
    const message = describeError(this.dependencies.i18n, error);
    this.output.printLine(isCancellation(error) ? colorize('gray', '^C') : colorize('red', message));
  }

  private createFiles(): SessionFiles {
    const { fileSystem } = this.dependencies.platform;
    const { rootDirectory } = this.options.project;
    return new SessionFiles(fileSystem, rootDirectory, this.store.getState().workingDirectory);
  }
}
