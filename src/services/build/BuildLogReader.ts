import { Mutex } from 'async-mutex';

import type { FileSystem } from '@/platform/fileSystem';

import { throwIfCancelled } from '../core/cancellation';

const CHUNK_BYTES = 128 * 1024;
const LINE_FEED = 0x0a;
/** Android's clipboard passes through a 1 MB Binder buffer, as UTF-16. */
const MAX_COPY_BYTES = 200_000;

/** A run of whole lines in the file. */
interface Chunk {
  offset: number;
  length: number;
  firstLineIndex: number;
  lineCount: number;
}

/** Reads any part of a log, which may still be growing, and keeps only its index in memory. */
export class BuildLogReader {
  private readonly chunks: Chunk[] = [];
  private readonly indexMutex = new Mutex();

  constructor(
    private readonly fileSystem: FileSystem,
    readonly path: string,
  ) {}

  /** Indexes what was appended since the last call. A missing file has no lines. */
  countLines(): Promise<number> {
    return this.indexMutex.runExclusive(async () => {
      const sizeBytes = (await this.fileSystem.getStat(this.path))?.sizeBytes ?? 0;
      let end = this.getIndexedEnd();
      while (end.offset < sizeBytes) {
        const bytes = await this.fileSystem.readBytes(this.path, { offset: end.offset, length: CHUNK_BYTES });
        const length = bytes.lastIndexOf(LINE_FEED) + 1;
        if (length === 0) break;
        this.chunks.push({ ...end, length, lineCount: countLineFeeds(bytes) });
        end = this.getIndexedEnd();
      }
      return end.firstLineIndex;
    });
  }

  /** The indexed lines from `startIndex` up to, but not including, `endIndex`. */
  async readLines(startIndex: number, endIndex: number): Promise<string[]> {
    const chunks = this.chunks.filter(
      ({ firstLineIndex, lineCount }) => firstLineIndex < endIndex && firstLineIndex + lineCount > startIndex,
    );
    const [first] = chunks;
    if (!first) return [];
    const length = chunks.reduce((total, chunk) => total + chunk.length, 0);
    const lines = (await this.readText(first.offset, length)).split('\n').slice(0, -1);
    return lines.slice(Math.max(0, startIndex - first.firstLineIndex), endIndex - first.firstLineIndex);
  }

  /** The indexes of the lines that contain `query`, ignoring case. */
  async findLines(query: string, signal?: AbortSignal): Promise<number[]> {
    await this.countLines();
    const lowercaseQuery = query.toLowerCase();
    const lineIndexes: number[] = [];
    for (const { offset, length, firstLineIndex } of [...this.chunks]) {
      throwIfCancelled(signal);
      const lines = (await this.readText(offset, length)).toLowerCase().split('\n');
      lines.forEach(
        (line, index) => line.includes(lowercaseQuery) && lineIndexes.push(firstLineIndex + index),
      );
    }
    return lineIndexes;
  }

  /** The whole log, or its last lines when it is too large for the clipboard. */
  async readForClipboard(): Promise<{ text: string; isTruncated: boolean }> {
    await this.countLines();
    const sizeBytes = this.getIndexedEnd().offset;
    if (sizeBytes === 0) return { text: '', isTruncated: false };
    const isTruncated = sizeBytes > MAX_COPY_BYTES;
    const text = await this.readText(Math.max(0, sizeBytes - MAX_COPY_BYTES), MAX_COPY_BYTES);
    return { text: isTruncated ? text.slice(text.indexOf('\n') + 1) : text, isTruncated };
  }

  private getIndexedEnd(): Pick<Chunk, 'offset' | 'firstLineIndex'> {
    const last = this.chunks.at(-1) ?? { offset: 0, length: 0, firstLineIndex: 0, lineCount: 0 };
    return { offset: last.offset + last.length, firstLineIndex: last.firstLineIndex + last.lineCount };
  }

  private async readText(offset: number, length: number): Promise<string> {
    return new TextDecoder().decode(await this.fileSystem.readBytes(this.path, { offset, length }));
  }
}

function countLineFeeds(bytes: Uint8Array): number {
  let lineFeedCount = 0;
  for (let index = bytes.indexOf(LINE_FEED); index !== -1; index = bytes.indexOf(LINE_FEED, index + 1)) {
    lineFeedCount++;
  }
  return lineFeedCount;
}
