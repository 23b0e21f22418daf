import type { FileSystem } from '@/platform/fileSystem';

import { LineSplitter } from '../process/LineSplitter';
import { SecretMasker } from '../process/SecretMasker';
import type { LogSummary } from './buildResults';
import { getLogLevel } from './logLines';

const FLUSH_INTERVAL_MS = 200;
const TAIL_LINE_COUNT = 11;
/** Longer lines are split, so that a reader's chunk always holds a whole line. */
const MAX_LINE_LENGTH = 2000;
const LINE_PART_PATTERN = new RegExp(`[^]{1,${MAX_LINE_LENGTH}}`, 'gu');

export interface LogSnapshot extends LogSummary {
  tailLines: string[];
}

interface Options {
  fileSystem: FileSystem;
  path: string;
  secrets: string[];
  /** Called after each write, with what is on disk. */
  onFlush: (snapshot: LogSnapshot) => void;
}

/** Masks a build's output and appends it to the log file in batches of whole lines. */
export class BuildLogWriter {
  readonly summary: LogSummary = { lineCount: 0, warningCount: 0, firstErrorLineIndex: null };
  /** One per stream, so that stdout never completes a line or a secret that stderr began. */
  private readonly streams = new Map<string, { masker: SecretMasker; splitter: LineSplitter }>();
  private pendingLines: string[] = [];
  private tailLines: string[] = [];
  private flushTimer: ReturnType<typeof setTimeout> | undefined;
  private lastWrite = Promise.resolve();

  constructor(private readonly options: Options) {}

  writeChunk(streamName: string, chunk: string): void {
    const stream = this.streams.get(streamName) ?? {
      masker: new SecretMasker(this.options.secrets),
      splitter: new LineSplitter(),
    };
    this.streams.set(streamName, stream);
    this.addLines(stream.splitter.splitChunk(stream.masker.maskChunk(chunk)));
  }

  writeLine(line: string): void {
    this.writeChunk('pipit', `${line}\n`);
  }

  /** Ends every stream's last line and waits for the disk. Rejects when any write has failed. */
  flush(): Promise<void> {
    for (const { masker, splitter } of this.streams.values()) {
      this.addLines([...splitter.splitChunk(masker.flush()), ...splitter.flush()]);
    }
    this.writePendingLines();
    return this.lastWrite;
  }

  private addLines(lines: string[]): void {
    for (const line of lines) {
      const level = getLogLevel(line);
      if (level === 'error') this.summary.firstErrorLineIndex ??= this.summary.lineCount;
      if (level === 'warning') this.summary.warningCount++;
      const parts = line.length > MAX_LINE_LENGTH ? (line.match(LINE_PART_PATTERN) ?? []) : [line];
      this.pendingLines.push(...parts);
      this.summary.lineCount += parts.length;
    }
    this.flushTimer ??= setTimeout(() => this.writePendingLines(), FLUSH_INTERVAL_MS);
  }

  private writePendingLines(): void {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    if (this.pendingLines.length === 0) return;
    const text = `${this.pendingLines.join('\n')}\n`;
    this.tailLines = [...this.tailLines, ...this.pendingLines.slice(-TAIL_LINE_COUNT)].slice(
      -TAIL_LINE_COUNT,
    );
    this.pendingLines = [];
    const snapshot = { ...this.summary, tailLines: this.tailLines };
    const { fileSystem, path, onFlush } = this.options;
    this.lastWrite = this.lastWrite
      .then(() => fileSystem.appendText(path, text))
      .then(() => onFlush(snapshot));
    // The rejection belongs to the next `flush`.
    void Promise.allSettled([this.lastWrite]);
  }
}
