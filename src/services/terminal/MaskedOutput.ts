import type { OutputStream } from '@/platform/toolchain';

import { SecretMasker } from '../process/SecretMasker';

/** Masks both streams of one process, each on its own, since a secret may be split across a stream's chunks. */
export class MaskedOutput {
  private readonly maskers: Record<OutputStream, SecretMasker>;
  private flushTimer: ReturnType<typeof setTimeout> | undefined;

  /** With `flushDelayMs`, an ending that could begin a secret waits only that long: a PTY echoes key by key. */
  constructor(
    secrets: string[],
    private readonly onText: (text: string) => void,
    private readonly flushDelayMs?: number,
  ) {
    this.maskers = { stdout: new SecretMasker(secrets), stderr: new SecretMasker(secrets) };
  }

  readonly writeChunk = (stream: OutputStream, chunk: string): void => {
    this.onText(this.maskers[stream].maskChunk(chunk));
    if (this.flushDelayMs === undefined) return;
    clearTimeout(this.flushTimer);
    this.flushTimer = setTimeout(() => this.flush(), this.flushDelayMs);
  };

  flush(): void {
    clearTimeout(this.flushTimer);
    this.onText(this.maskers.stdout.flush() + this.maskers.stderr.flush());
  }
}
