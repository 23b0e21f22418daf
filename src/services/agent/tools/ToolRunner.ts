import type { CallToolResult } from '@modelcontextprotocol/sdk/types.js';
import { Semaphore } from 'async-mutex';

import type { Unsubscribe } from '@/utils/Emitter';

import { throwIfCancelled } from '../../core/cancellation';
import { describeError } from '../../core/describeError';
import { maskSecrets } from '../../process/SecretMasker';
import type { Project } from '../../projects/Project';
import { ProgramRunner } from '../../terminal/ProgramRunner';
import type { ActivityLog, ActivityStatus } from '../ActivityLog';
import { ToolError, ToolRefusal } from '../ToolError';
import type { AgentDependencies, AgentTool, ToolContext, ToolOutput } from './AgentTool';
import { limitText } from './boundedText';
import { raceWithTimeout, TIMED_OUT } from './raceWithTimeout';

/** Android allows 32 child processes across all apps. */
export const MAX_COMMAND_COUNT = 3;
/** Longer than the grace period between SIGTERM and SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface ToolRunnerOptions {
  project: Project;
  activityLog: ActivityLog;
  canChange: () => boolean;
  isAppInBackground: () => boolean;
}

type Outcome = ToolOutput & { status: ActivityStatus };

/** What every tool call shares: a timeout, cancellation, bounded and masked output, and a log entry. */
export class ToolRunner {
  private readonly commandPermits = new Semaphore(MAX_COMMAND_COUNT);
  private readonly unsubscribe: Unsubscribe;
  /** Cached, because each secret takes a round trip to the Android Keystore. */
  private secrets: string[] | null = null;

  constructor(
    private readonly dependencies: AgentDependencies,
    private readonly options: ToolRunnerOptions,
  ) {
    this.unsubscribe = dependencies.events.subscribe('dataChanged', ({ scope }) => {
      if (scope === 'credentials' || scope === 'agent') this.secrets = null;
    });
  }

  async runTool(
    tool: AgentTool,
    input: Record<string, unknown>,
    signal: AbortSignal,
  ): Promise<CallToolResult> {
    const { project, activityLog } = this.options;
    const secrets = (this.secrets ??= await new ProgramRunner(this.dependencies).listSecrets(project));
    const finishEntry = activityLog.startEntry(project.id, tool.name, input, secrets);

    const outcome = await this.runWithTimeout(tool, input, signal).then(
      (output): Outcome => ({ ...output, status: 'succeeded' }),
      (error: unknown) => this.toFailure(error, signal),
    );
    const text = limitText(maskSecrets(outcome.text, secrets));
    finishEntry(outcome.status, text);
    const images = outcome.pngBase64 === undefined ? [] : [outcome.pngBase64];
    return {
      content: [
        { type: 'text', text },
        ...images.map((data) => ({ type: 'image' as const, mimeType: 'image/png', data })),
      ],
      isError: outcome.status !== 'succeeded',
    };
  }

  /** Call after the requests are cancelled. Resolves once their commands have ended. */
  async dispose(): Promise<void> {
    this.unsubscribe();
    await raceWithTimeout(this.commandPermits.waitForUnlock(MAX_COMMAND_COUNT), SHUTDOWN_TIMEOUT_MS);
  }

  private async runWithTimeout(tool: AgentTool, input: Record<string, unknown>, requestSignal: AbortSignal) {
    throwIfCancelled(requestSignal);
    const abortController = new AbortController();
    const cancellation = new Promise<never>((_resolve, reject) => {
      requestSignal.addEventListener('abort', () => reject(new ToolError('The request was cancelled.')));
    });
    const task = tool.run(input, this.createContext(abortController.signal));
    requestSignal.addEventListener('abort', () => abortController.abort());

    const output = await raceWithTimeout(Promise.race([task, cancellation]), tool.timeoutMs);
    if (output !== TIMED_OUT) return output;
    abortController.abort();
    throw new ToolError(`${tool.name} did not finish within ${tool.timeoutMs / 1000} s.`);
  }

  private createContext(signal: AbortSignal): ToolContext {
    const { project, canChange, isAppInBackground } = this.options;
    function assertCanChange(action: string): void {
      if (canChange()) return;
      throw new ToolRefusal(
        `${action} needs the "Allow changes" switch. Ask the user to turn it on in Pipit, under Agent connection.`,
      );
    }
    const { commandPermits } = this;
    return { ...this.dependencies, project, signal, commandPermits, assertCanChange, isAppInBackground };
  }

  private toFailure(error: unknown, signal: AbortSignal): Outcome {
    const text =
      error instanceof ToolError ? error.message : describeError(this.dependencies.i18n, error, 'en');
    if (signal.aborted) return { text, status: 'cancelled' };
    return { text, status: error instanceof ToolRefusal ? 'refused' : 'failed' };
  }
}
