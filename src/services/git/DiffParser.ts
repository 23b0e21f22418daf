import { LineSplitter } from '../process/LineSplitter';

/** A minified file has lines of megabytes, which no text view can lay out quickly. */
const MAX_LINE_LENGTH = 1000;
const HUNK_HEADER = /^@@ -(\d+)(?:,\d+)? \+(\d+)(?:,\d+)? @@/;

export interface DiffLine {
  kind: 'hunk' | 'context' | 'added' | 'removed' | 'noNewline';
  text: string;
  oldLineNumber: number | null;
  newLineNumber: number | null;
}

export interface FileDiff {
  lines: DiffLine[];
  addedCount: number;
  removedCount: number;
  maxLineNumber: number;
  isBinary: boolean;
  /** True when `lines` holds only the beginning of the diff. */
  isTruncated: boolean;
}

/** Parses one file's unified diff as its chunks arrive, so that a large one never blocks the UI. */
export class DiffParser {
  private readonly splitter = new LineSplitter();
  private readonly diff = { lines: [] as DiffLine[], addedCount: 0, removedCount: 0, isBinary: false };
  private isInHunk = false;
  private oldLineNumber = 0;
  private newLineNumber = 0;

  parseChunk(chunk: string): void {
    for (const line of this.splitter.splitChunk(chunk)) this.parseLine(line);
  }

  finishDiff({ isTruncated }: Pick<FileDiff, 'isTruncated'>): FileDiff {
    for (const line of this.splitter.flush()) this.parseLine(line);
    const maxLineNumber = Math.max(this.oldLineNumber - 1, this.newLineNumber - 1, 0);
    return { ...this.diff, maxLineNumber, isTruncated };
  }

  private parseLine(line: string): void {
    const hunkMatch = line.startsWith('@') ? HUNK_HEADER.exec(line) : null;
    if (hunkMatch) {
      this.isInHunk = true;
      this.oldLineNumber = Number(hunkMatch[1]);
      this.newLineNumber = Number(hunkMatch[2]);
      this.addLine('hunk', line, null, null);
    } else if (line.startsWith('diff ')) {
      // A file that became a symlink has two diffs: its deletion and its creation.
      this.isInHunk = false;
    } else if (this.isInHunk) {
      this.parseHunkLine(line.charAt(0), line.slice(1));
    } else if (line.startsWith('Binary files ')) {
      this.diff.isBinary = true;
    }
  }

  private parseHunkLine(marker: string, text: string): void {
    if (marker === '+') {
      this.diff.addedCount++;
      this.addLine('added', text, null, this.newLineNumber++);
    } else if (marker === '-') {
      this.diff.removedCount++;
      this.addLine('removed', text, this.oldLineNumber++, null);
    } else if (marker === '\\') {
      this.addLine('noNewline', '', null, null);
    } else {
      this.addLine('context', text, this.oldLineNumber++, this.newLineNumber++);
    }
  }

  private addLine(
    kind: DiffLine['kind'],
    text: string,
    oldLineNumber: number | null,
    newLineNumber: number | null,
  ) {
    const shownText = text.length > MAX_LINE_LENGTH ? `${text.slice(0, MAX_LINE_LENGTH)}…` : text;
    this.diff.lines.push({ kind, text: shownText, oldLineNumber, newLineNumber });
  }
}
