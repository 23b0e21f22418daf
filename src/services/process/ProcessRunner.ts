import type { OutputStream, ProcessHandle, Toolchain, ToolName } from '@/platform/toolchain';

import { CommonError } from '../core/AppError';
import { throwIfCancelled } from '../core/cancellation';
import type { NetworkStatus } from '../core/NetworkStatus';

const DEFAULT_MAX_OUTPUT_LENGTH = 64_000_000;

const FIXED_ENVIRONMENT = {
  // Unset, flutter probes a cloud metadata address; true, it may delete the Gradle home unprompted.
  BOT: 'false',
  FLUTTER_SUPPRESS_ANALYTICS: 'true',
  DASH__SUPPRESS_ANALYTICS: 'true',
  GIT_TERMINAL_PROMPT: '0',
};
// With its default retries, pub takes half a minute to give up on an unreachable registry.
const OFFLINE_ENVIRONMENT = { PUB_MAX_HTTP_RETRIES: '1' };

export interface ProcessOptions {
  tool: ToolName;
  args: string[];
  workingDirectory: string;
  /** Added for this process only. Secrets go here, never into `args`. */
  environment?: Record<string, string>;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Raw, unmasked output. */
  onOutput?: (stream: OutputStream, text: string) => void;
}

export interface CommandOptions extends ProcessOptions {
  stdin?: string;
  /** In UTF-16 code units, both streams together. Past it the command is killed with `outputTooLarge`. */
  maxOutputLength?: number;
}

export interface CommandResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

/** The only caller of `Toolchain.spawnProcess`. It owns the environment, timeouts and cancellation. */
export class ProcessRunner {
  constructor(
    private readonly toolchain: Toolchain,
    private readonly network: Pick<NetworkStatus, 'isOnline'>,
  ) {}

  hasTool(tool: ToolName): boolean {
    return this.toolchain.layout.toolPaths[tool] !== undefined;
  }

  getToolPath(tool: ToolName): string {
    const toolPath = this.toolchain.layout.toolPaths[tool];
    if (toolPath === undefined) {
      throw new CommonError('toolUnavailable', `The toolchain has no ${tool} executable`, { tool });
    }
    return toolPath;
  }

  /**
   * Starts a process and keeps none of its output. After a timeout or an abort, the handle's
   * `waitForExit` rejects with `timeout` or `cancelled` once the process group is gone.
   */
  async startProcess(options: ProcessOptions): Promise<ProcessHandle> {
    throwIfCancelled(options.signal);
    const handle = await this.toolchain.spawnProcess({
      executablePath: this.getToolPath(options.tool),
      args: options.tool === 'flutter' ? ['--no-version-check', ...options.args] : options.args,
      workingDirectory: options.workingDirectory,
      environment: {
        ...this.toolchain.layout.environment,
        ...FIXED_ENVIRONMENT,
        ...(this.network.isOnline() ? {} : OFFLINE_ENVIRONMENT),
        ...options.environment,
      },
      onOutput: (stream, text) => options.onOutput?.(stream, text),
    });
    const exit = superviseProcess(handle, options);
    // The rejection belongs to whoever calls waitForExit, which may be later or never.
    void Promise.allSettled([exit]);
    return { ...handle, waitForExit: () => exit };
  }

  /** Runs a command to its end and collects its output. A non-zero exit code is a result, not an error. */
  async runCommand(options: CommandOptions): Promise<CommandResult> {
    const { maxOutputLength = DEFAULT_MAX_OUTPUT_LENGTH } = options;
    const output = { stdout: '', stderr: '' };
    const isOverLimit = () => output.stdout.length + output.stderr.length > maxOutputLength;

    const startedProcess: Promise<ProcessHandle> = this.startProcess({
      ...options,
      onOutput: (stream, text) => {
        if (isOverLimit()) return;
        output[stream] += text;
        options.onOutput?.(stream, text);
        if (isOverLimit()) void startedProcess.then((handle) => handle.killProcessGroup());
      },
    });
    const handle = await startedProcess;
    if (options.stdin !== undefined) await handle.writeStdin(options.stdin);
    await handle.closeStdin();
    const exitCode = await handle.waitForExit();

    if (isOverLimit()) {
      throw new CommonError('outputTooLarge', `${options.tool} exceeded maxOutputLength=${maxOutputLength}`, {
        tool: options.tool,
      });
    }
    return { exitCode, ...output };
  }
}

async function superviseProcess(
  handle: ProcessHandle,
  { tool, timeoutMs, signal }: ProcessOptions,
): Promise<number> {
  const killProcess = () => void handle.killProcessGroup();
  let timeoutError = null as CommonError | null;
  const timer =
    timeoutMs === undefined
      ? undefined
      : setTimeout(() => {
          timeoutError = new CommonError('timeout', `${tool} exceeded timeoutMs=${timeoutMs}`, { tool });
          killProcess();
        }, timeoutMs);
  signal?.addEventListener('abort', killProcess);
  if (signal?.aborted) killProcess();

  try {
    const exitCode = await handle.waitForExit();
    // flutter exits with code 0 on SIGTERM, so the exit code cannot tell these cases apart.
    throwIfCancelled(signal);
    if (timeoutError) throw timeoutError;
    return exitCode;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', killProcess);
  }
}
