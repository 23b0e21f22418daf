/** Turns one stream's chunks into lines without their LF or CRLF endings. */
export class LineSplitter {
  private partialLine = '';

  /** Returns the lines that `chunk` completes. */
  splitChunk(chunk: string): string[] {
    const lines = chunk.split('\n');
    lines[0] = this.partialLine + (lines[0] ?? '');
    this.partialLine = lines.pop() ?? '';
    return lines.map((line) => (line.endsWith('\r') ? line.slice(0, -1) : line));
  }

  /** Returns the last line when the stream ended without a line ending. */
  flush(): string[] {
    return this.partialLine === '' ? [] : this.splitChunk('\n');
  }
}
