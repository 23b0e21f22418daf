/** In UTF-16 code units: about 12,000 tokens. */
export const MAX_OUTPUT_LENGTH = 50_000;
const HEAD_LENGTH = 10_000;
const TAIL_LENGTH = 38_000;

/** Keeps the start and the end of a stream, which is where a tool prints its errors and its summary. */
export class BoundedText {
  private head = '';
  private tail = '';
  private totalLength = 0;

  readonly append = (text: string): void => {
    const headPart = text.slice(0, HEAD_LENGTH - this.head.length);
    this.head += headPart;
    this.tail = (this.tail + text.slice(headPart.length)).slice(-TAIL_LENGTH);
    this.totalLength += text.length;
  };

  getText(): string {
    const omittedLength = this.totalLength - this.head.length - this.tail.length;
    return this.head + (omittedLength > 0 ? `\n[${omittedLength} characters omitted]\n` : '') + this.tail;
  }
}

export function limitText(text: string): string {
  if (text.length <= MAX_OUTPUT_LENGTH) return text;
  const boundedText = new BoundedText();
  boundedText.append(text);
  return boundedText.getText();
}

/** The leading lines that fit in one result, with room left for a note. */
export function takeFittingLines(lines: string[]): string[] {
  let length = 0;
  const overflowIndex = lines.findIndex((line) => (length += line.length + 1) > HEAD_LENGTH + TAIL_LENGTH);
  return overflowIndex === -1 ? lines : lines.slice(0, Math.max(1, overflowIndex));
}

/** Joins the lines that fit. `hint` tells the agent how to get the others. */
export function joinLines(lines: string[], hint: string): string {
  const shownLines = takeFittingLines(lines);
  const omittedCount = lines.length - shownLines.length;
  return [...shownLines, ...(omittedCount > 0 ? [`[${omittedCount} more lines. ${hint}]`] : [])].join('\n');
}
