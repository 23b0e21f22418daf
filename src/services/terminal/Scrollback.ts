import { Emitter } from '@/utils/Emitter';

import { CLEAR_SCREEN } from './ansi';

/** In UTF-16 code units. The text grows to twice this between trims. */
const RETAINED_LENGTH = 250_000;

export interface ScrollbackSlice {
  text: string;
  /** The offset for the next read. */
  endOffset: number;
  /** Text between the requested offset and this slice was dropped, so the reader resets its screen first. */
  hasGap: boolean;
}

/** The latest output of a session. Offsets count from the start of the session, so readers go at their own pace. */
export class Scrollback {
  readonly changes = new Emitter<void>();
  private text = '';
  private startOffset = 0;

  getEndOffset(): number {
    return this.startOffset + this.text.length;
  }

  append(text: string): void {
    this.text += text;
    if (this.text.length > 2 * RETAINED_LENGTH) this.dropOldestLines();
    this.changes.emit();
  }

  clear(): void {
    this.dropPrefix(this.text.length);
    this.append(CLEAR_SCREEN);
  }

  readSlice(offset: number, maxLength: number): ScrollbackSlice {
    const startIndex = Math.max(0, offset - this.startOffset);
    const text = this.text.slice(startIndex, startIndex + maxLength);
    const endOffset = this.startOffset + startIndex + text.length;
    return { text, endOffset, hasGap: offset < this.startOffset };
  }

  /** Cuts after a line ending where there is one, since a cut elsewhere may split an escape sequence. */
  private dropOldestLines(): void {
    const excessLength = this.text.length - RETAINED_LENGTH;
    const lineEndIndex = this.text.lastIndexOf('\n', excessLength);
    this.dropPrefix(lineEndIndex < excessLength - RETAINED_LENGTH / 2 ? excessLength : lineEndIndex + 1);
  }

  private dropPrefix(length: number): void {
    this.startOffset += length;
    this.text = this.text.slice(length);
  }
}
