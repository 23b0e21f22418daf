import { ChangeSet, Text } from '@codemirror/state';

import { BYTE_ORDER_MARK } from '@/utils/fileText';

const BARE_LINE_FEED = /(^|[^\r])\n/;

/** What the editor hides from the user and restores on saving. */
export interface TextFormat {
  hasByteOrderMark: boolean;
  lineSeparator: '\n' | '\r\n';
}

/** A file with mixed line endings keeps its carriage returns as characters, so that saving changes no line. */
export function parseFileText(fileText: string): { text: Text; format: TextFormat } {
  const hasByteOrderMark = fileText.startsWith(BYTE_ORDER_MARK);
  const body = hasByteOrderMark ? fileText.slice(1) : fileText;
  const lineSeparator = body.includes('\r\n') && !BARE_LINE_FEED.test(body) ? '\r\n' : '\n';
  return { text: Text.of(body.split(lineSeparator)), format: { hasByteOrderMark, lineSeparator } };
}

export function serializeFileText(text: Text, { hasByteOrderMark, lineSeparator }: TextFormat): string {
  return (hasByteOrderMark ? BYTE_ORDER_MARK : '') + text.sliceString(0, text.length, lineSeparator);
}

/** One replacement that turns `source` into `target` and leaves their common leading and trailing lines alone. */
export function computeChanges(source: Text, target: Text): ChangeSet {
  if (source.eq(target)) return ChangeSet.empty(source.length);
  const sourceLines = source.toJSON();
  const targetLines = target.toJSON();
  const maxCommonCount = Math.min(source.lines, target.lines) - 1;

  let leadingCount = 0;
  while (leadingCount < maxCommonCount && sourceLines[leadingCount] === targetLines[leadingCount]) {
    leadingCount++;
  }
  let trailingCount = 0;
  while (
    leadingCount + trailingCount < maxCommonCount &&
    sourceLines.at(-1 - trailingCount) === targetLines.at(-1 - trailingCount)
  ) {
    trailingCount++;
  }

  const from = source.line(leadingCount + 1).from;
  const to = source.line(source.lines - trailingCount).to;
  const insert = target.slice(from, target.line(target.lines - trailingCount).to);
  return ChangeSet.of({ from, to, insert }, source.length);
}
