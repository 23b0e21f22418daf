const MAX_LINE_COUNT = 500;

/** A project's command lines, oldest first. They stay in memory, because a line may contain a password. */
export class CommandHistory {
  private lines: readonly string[] = [];

  listLines(): readonly string[] {
    return this.lines;
  }

  addLine(line: string): void {
    if (line !== '' && line !== this.lines.at(-1)) this.lines = [...this.lines, line].slice(-MAX_LINE_COUNT);
  }
}
