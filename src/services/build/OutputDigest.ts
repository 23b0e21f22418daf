import type { OutputStream } from '@/platform/toolchain';

import { LineSplitter } from '../process/LineSplitter';
import { getLogLevel } from './logLines';

const TAIL_LINE_COUNT = 500;
const MAX_EARLY_ERROR_COUNT = 100;
const MAX_LINE_LENGTH = 2000;

/** The unmasked lines that the parsers need from output of any size: the first errors and each stream's end. */
export class OutputDigest {
  private readonly earlyErrorLines: string[] = [];
  private readonly streams = {
    stdout: { splitter: new LineSplitter(), tailLines: [] as string[] },
    stderr: { splitter: new LineSplitter(), tailLines: [] as string[] },
  };

  addChunk(stream: OutputStream, chunk: string): void {
    const { splitter, tailLines } = this.streams[stream];
    for (const line of splitter.splitChunk(chunk)) tailLines.push(line.slice(0, MAX_LINE_LENGTH));
    for (const line of tailLines.splice(0, tailLines.length - TAIL_LINE_COUNT)) {
      const hasCapacity = this.earlyErrorLines.length < MAX_EARLY_ERROR_COUNT;
      if (hasCapacity && getLogLevel(line) === 'error') this.earlyErrorLines.push(line);
    }
  }

  /** Call once, after the process exits. */
  getText(): string {
    const tailLines = Object.values(this.streams).flatMap(({ splitter, tailLines }) => [
      ...tailLines,
      ...splitter.flush(),
    ]);
    return [...this.earlyErrorLines, ...tailLines].join('\n');
  }
}
