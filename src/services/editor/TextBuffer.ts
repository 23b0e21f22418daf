import { ChangeSet, type Text } from '@codemirror/state';

import { Emitter } from '@/utils/Emitter';

import { computeChanges, parseFileText, serializeFileText, type TextFormat } from './textFormat';

export interface TextSelection {
  anchor: number;
  head: number;
}

/** `view` means that the editor view made the change and already shows it. */
type Origin = 'view' | 'service';

type BufferEvent =
  { kind: 'text'; changes: ChangeSet; origin: Origin } | { kind: 'selection'; origin: Origin };

/** The authoritative text of an open file. The editor view holds only a replica, because a WebView can reload. */
export class TextBuffer {
  readonly events = new Emitter<BufferEvent>();
  text: Text;
  selection: TextSelection = { anchor: 0, head: 0 };
  private savedText: Text;
  private format: TextFormat;

  /** `diskText` is the file's text as it was last read or written. */
  constructor(public diskText: string) {
    const { text, format } = parseFileText(diskText);
    this.text = text;
    this.savedText = text;
    this.format = format;
  }

  isDirty(): boolean {
    return !this.text.eq(this.savedText);
  }

  /** The text with the file's line endings and BOM. */
  getFileText(): string {
    return serializeFileText(this.text, this.format);
  }

  getCursorLine(): number {
    return this.text.lineAt(this.selection.head).number;
  }

  setSelection({ anchor, head }: TextSelection, origin: Origin = 'service'): void {
    const { length } = this.text;
    this.selection = { anchor: Math.min(anchor, length), head: Math.min(head, length) };
    this.events.emit({ kind: 'selection', origin });
  }

  /** Both numbers are 1-based and clamped. Without `columnNumber`, the cursor goes after the indentation. */
  moveCursor(lineNumber: number, columnNumber?: number): void {
    const line = this.text.line(Math.max(1, Math.min(lineNumber, this.text.lines)));
    const column = columnNumber === undefined ? line.length - line.text.trimStart().length : columnNumber - 1;
    const offset = Math.min(line.from + column, line.to);
    this.setSelection({ anchor: offset, head: offset });
  }

  applyChanges(changes: ChangeSet, origin: Origin = 'service'): void {
    if (changes.empty) return;
    const { anchor, head } = this.selection;
    this.text = changes.apply(this.text);
    this.selection = { anchor: changes.mapPos(anchor), head: changes.mapPos(head) };
    this.events.emit({ kind: 'text', changes, origin });
  }

  /** Applies changes that take time to compute, and keeps whatever the user types in the meantime. */
  async applyAsyncChanges(createChanges: (text: Text) => Promise<ChangeSet>): Promise<void> {
    let concurrentChanges = ChangeSet.empty(this.text.length);
    const unsubscribe = this.events.subscribe((event) => {
      if (event.kind === 'text') concurrentChanges = concurrentChanges.compose(event.changes);
    });
    try {
      const changes = await createChanges(this.text);
      this.applyChanges(changes.map(concurrentChanges));
    } finally {
      unsubscribe();
    }
  }

  /** Replaces the text as one undoable edit. The cursor stays on its line. */
  setFileText(fileText: string): void {
    const { text, format } = parseFileText(fileText);
    const changes = computeChanges(this.text, text);
    const cursorLine = this.getCursorLine();
    const isCursorReplaced = changes.touchesRange(this.selection.head) === 'cover';
    this.format = format;
    this.applyChanges(changes);
    if (isCursorReplaced) this.moveCursor(cursorLine);
  }

  /** Records that `text`, an earlier or the current value of this buffer, was written as `diskText`. */
  markSaved(text: Text, diskText: string): void {
    this.savedText = text;
    this.diskText = diskText;
  }

  /** Records that the file now holds `diskText`. */
  setDiskText(diskText: string): void {
    const { text, format } = parseFileText(diskText);
    this.diskText = diskText;
    // Shared structure lets `isDirty` skip the unchanged lines on each keystroke.
    this.savedText = text.eq(this.text) ? this.text : text;
    this.format = format;
  }
}
