import { createStore } from 'zustand/vanilla';

import { isCancellation } from '../core/cancellation';
import { createOfflineError } from '../core/NetworkStatus';
import { classifyGitFailure } from './classifyGitFailure';
import { addOptions } from './gitArgs';
import { GitError } from './GitError';
import type { GitRunner } from './GitRunner';
import { parseProgress, type TransferProgress } from './parseProgress';
import { parseRemoteUrl } from './remoteUrl';

/** A transfer has no timeout, but one that moves nothing for two minutes is given up. */
const STALL_ARGS = ['-c', 'http.lowSpeedLimit=1', '-c', 'http.lowSpeedTime=120'];

export type TransferKind = 'fetch' | 'pull' | 'push' | 'clone';

export interface Transfer extends TransferProgress {
  kind: TransferKind;
  /** Empty for a remote that is a local path. */
  host: string;
}

interface TransferRequest {
  /** One transfer runs per key: a project's id, or `CLONE_TRANSFER_KEY`. */
  key: string;
  kind: TransferKind;
  url: string;
  directory: string;
  credentialId: string | null;
}

export interface TransferSession {
  /** Runs a git command that contacts the remote, and returns its stderr. Only these commands can be cancelled. */
  runRemoteCommand: (args: string[]) => Promise<string>;
  reportProgress: (progress: TransferProgress) => void;
}

/** Gives network commands their credentials, progress, cancellation and foreground service. */
export class TransferRunner {
  readonly store = createStore<Partial<Record<string, Transfer>>>(() => ({}));
  private readonly activeTransfers = new Map<
    string,
    { controller: AbortController; result: Promise<unknown> }
  >();

  constructor(private readonly runner: GitRunner) {}

  async runTransfer<Result>(
    request: TransferRequest,
    task: (session: TransferSession) => Promise<Result>,
  ): Promise<Result> {
    const { backgroundWork, events, i18n } = this.runner.dependencies;
    const { key, kind } = request;
    if (this.activeTransfers.has(key)) throw new GitError('transferInProgress', `A transfer has key ${key}`);

    const host = parseRemoteUrl(request.url)?.host ?? '';
    const controller = new AbortController();
    const reportProgress = (progress: TransferProgress) =>
      this.store.setState({ [key]: { kind, host, ...progress } });
    const runRemoteCommand = (args: string[]) =>
      this.requireNetwork(host, controller, () =>
        this.runAuthenticated(args, { ...request, host, signal: controller.signal, reportProgress }),
      );

    reportProgress({ phase: 'connecting', fraction: null });
    const result = backgroundWork.runWithHold(i18n.t(`git:transfer.titles.${kind}`), () =>
      task({ runRemoteCommand, reportProgress }),
    );
    this.activeTransfers.set(key, { controller, result });
    try {
      return await result;
    } finally {
      this.activeTransfers.delete(key);
      this.store.setState({ [key]: undefined });
      events.emit('dataChanged', { scope: 'git' });
    }
  }

  /** Resolves once the transfer's processes are gone. The transfer itself rejects with `cancelled`. */
  async cancelTransfer(key: string): Promise<void> {
    const transfer = this.activeTransfers.get(key);
    transfer?.controller.abort();
    await Promise.allSettled([transfer?.result]);
  }

  /** A lost network leaves the socket open for minutes, so the command is aborted at once. */
  private async requireNetwork(host: string, controller: AbortController, task: () => Promise<string>) {
    if (host === '') return task();
    const { network } = this.runner.dependencies;
    network.assertOnline(host);
    let offlineError = null as Error | null;
    const unsubscribe = network.store.subscribe(({ isOnline }) => {
      if (isOnline) return;
      offlineError = createOfflineError(host);
      controller.abort();
    });
    try {
      return await task();
    } catch (error) {
      throw offlineError && isCancellation(error) ? offlineError : error;
    } finally {
      unsubscribe();
    }
  }

  private runAuthenticated(
    args: string[],
    options: TransferRequest &
      Pick<TransferSession, 'reportProgress'> & { host: string; signal: AbortSignal },
  ): Promise<string> {
    const { directory, host, signal, credentialId, reportProgress } = options;
    return this.runner.dependencies.credentials.withAuthentication(async ({ environment, secrets }) => {
      const result = await this.runner.runCommand(directory, [...STALL_ARGS, ...args], {
        environment,
        signal,
        timeoutMs: undefined,
        onOutput: (_, text) => {
          const progress = parseProgress(text);
          if (progress) reportProgress(progress);
        },
      });
      if (result.exitCode !== 0) throw classifyGitFailure(result, { host, secrets });
      return result.stderr;
    }, credentialId);
  }
}

export function withProgress(args: string[]): string[] {
  return addOptions(args, '--progress');
}
