import { convertLineEndings } from './ansi';
import { Scrollback } from './Scrollback';

/** Writes to a session's scrollback, and knows whether the cursor is at the start of a line. */
export class SessionOutput {
  readonly scrollback = new Scrollback();
  private isAtLineStart = true;

  /** For text from a PTY, which has converted the line endings already. */
  readonly writeRaw = (text: string): void => {
    if (text === '') return;
    this.isAtLineStart = text.endsWith('\n');
    this.scrollback.append(text);
  };

  readonly print = (text: string): void => this.writeRaw(convertLineEndings(text));

  /** Prints `text` on a line of its own. */
  printLine(text: string): void {
    this.print(`${this.isAtLineStart ? '' : '\n'}${text}\n`);
  }

  clear(): void {
    this.isAtLineStart = true;
    this.scrollback.clear();
  }
}
