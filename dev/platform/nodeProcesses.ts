import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';

import { PlatformError } from '@/platform/PlatformError';
import type { OutputStream, ProcessHandle, SpawnOptions } from '@/platform/toolchain';

const KILL_GRACE_PERIOD_MS = 2000;
const POLL_INTERVAL_MS = 10;
const BATCH_INTERVAL_MS = 8;
/** A daemon that inherits the pipes keeps them open after the process exits. */
const PIPE_DRAIN_TIMEOUT_MS = 1000;

export class NodeProcesses {
  private readonly groupIds = new Set<number>();
  private isClosed = false;

  readonly spawnProcess = async (options: SpawnOptions): Promise<ProcessHandle> => {
    const child = await startChild(options);
    const groupId = Number(child.pid);
    this.groupIds.add(groupId);
    if (this.isClosed) this.killAllProcesses();
    const exit = forwardOutputUntilExit(child, options.onOutput).finally(() => this.groupIds.delete(groupId));
    // A write to a process that closed its stdin does nothing, by the ProcessHandle contract.
    child.stdin.on('error', () => child.stdin.destroy());

    return {
      writeStdin: (text) => new Promise((resolve) => child.stdin.write(text, () => resolve())),
      closeStdin: () => Promise.resolve(void child.stdin.end()),
      killProcessGroup: async () => {
        if (!this.groupIds.has(groupId)) return;
        sendSignal(-groupId, 'SIGTERM');
        await Promise.race([exit, delay(KILL_GRACE_PERIOD_MS, undefined, { ref: false })]);
        sendSignal(-groupId, 'SIGKILL');
        await exit;
      },
      waitForExit: () => exit,
    };
  };

  readonly killProcess = async (pid: number): Promise<void> => {
    const deadline = Date.now() + KILL_GRACE_PERIOD_MS;
    sendSignal(pid, 'SIGTERM');
    while (sendSignal(pid, 0) && Date.now() < deadline) await delay(POLL_INTERVAL_MS);
    sendSignal(pid, 'SIGKILL');
  };

  /** Also kills a process that is still starting. */
  killAllProcesses(): void {
    this.isClosed = true;
    for (const groupId of this.groupIds) sendSignal(-groupId, 'SIGKILL');
  }
}

async function startChild({ executablePath, args, workingDirectory, environment }: SpawnOptions) {
  try {
    const env = environment as NodeJS.ProcessEnv;
    const child = spawn(executablePath, args, { cwd: workingDirectory, env, detached: true });
    await once(child, 'spawn');
    return child;
  } catch (error) {
    throw new PlatformError('spawnFailed', `Cannot start ${executablePath} in ${workingDirectory}`, {
      cause: error,
    });
  }
}

async function forwardOutputUntilExit(
  child: ChildProcessWithoutNullStreams,
  onOutput: SpawnOptions['onOutput'],
): Promise<number> {
  const batches: { stream: OutputStream; text: string }[] = [];
  let cooldownTimer: NodeJS.Timeout | undefined;
  // Like the Kotlin runner: the first output goes out at once, and a flood goes out in batches.
  function flushBatches() {
    cooldownTimer = batches.length > 0 ? setTimeout(flushBatches, BATCH_INTERVAL_MS) : undefined;
    for (const { stream, text } of batches.splice(0)) onOutput(stream, text);
  }
  for (const stream of ['stdout', 'stderr'] as const) {
    child[stream].setEncoding('utf8').on('data', (text: string) => {
      const lastBatch = batches.at(-1);
      if (lastBatch?.stream === stream && lastBatch.text.length < 65_536) lastBatch.text += text;
      else batches.push({ stream, text });
      if (!cooldownTimer) flushBatches();
    });
  }

  const closed = once(child, 'close');
  const [exitCode, signal] = (await once(child, 'exit')) as [number | null, NodeJS.Signals];
  await Promise.race([closed, delay(PIPE_DRAIN_TIMEOUT_MS, undefined, { ref: false })]);
  child.stdout.destroy();
  child.stderr.destroy();
  flushBatches();
  return exitCode ?? 128 + constants.signals[signal];
}

/** Returns false when no such process or group exists. */
function sendSignal(pid: number, signal: NodeJS.Signals | 0): boolean {
  try {
    return process.kill(pid, signal);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ESRCH') return false;
    throw error;
  }
}
