import { isCollection, isNode, isPair, isScalar, type Node, Scalar, stringify, type YAMLSeq } from 'yaml';

import { getLineEnding } from '@/utils/fileText';

export type YamlValue = string | number | YamlValue[] | { [key: string]: YamlValue };

const DEFAULT_INDENT_WIDTH = 2;
const ONE_LINE_OPTIONS = { lineWidth: 0, blockQuote: false, doubleQuotedAsJSON: true } as const;

export function spliceText(text: string, start: number, end: number, replacement: string): string {
  return text.slice(0, start) + replacement + text.slice(end);
}

export function getLineStart(text: string, offset: number): number {
  return offset === 0 ? 0 : text.lastIndexOf('\n', offset - 1) + 1;
}

export function getColumn(text: string, offset: number): number {
  return offset - getLineStart(text, offset);
}

/** The offset after the line ending that follows content which ends at `offset`. */
export function getLineEnd(text: string, offset: number): number {
  const index = text.indexOf('\n', offset - 1);
  return index === -1 ? text.length : index + 1;
}

/** Where a node or a pair starts. */
export function getStart(item: unknown): number {
  if (isPair(item)) return getStart(item.key);
  return isNode(item) ? (item.range?.[0] ?? 0) : 0;
}

/** Where a node's or a pair's own text ends. A block collection's range also covers the comments after it. */
export function getEnd(item: unknown): number {
  if (isPair(item)) return getEnd(item.value ?? item.key);
  if (isCollection(item) && !item.flow) return getEnd(item.items.at(-1));
  return isNode(item) ? (item.range?.[1] ?? 0) : 0;
}

/** The offset of the dash before an item of a block sequence. */
export function getDashOffset(sequence: YAMLSeq, index: number): number {
  const tokens = sequence.srcToken?.type === 'block-seq' ? sequence.srcToken.items : [];
  const dashes = tokens.flatMap(({ start }) => start.filter(({ type }) => type === 'seq-item-ind'));
  return dashes[index]?.offset ?? 0;
}

/** The indentation of the file's first nested key. */
export function getIndentWidth(text: string): number {
  return /^\w+:[ \t]*\r?\n( +)\w/m.exec(text)?.[1]?.length ?? DEFAULT_INDENT_WIDTH;
}

/** Inserts `value` in block style at `column`, after the line on which `offset` ends. */
export function insertBlock(text: string, offset: number, column: number, value: YamlValue): string {
  const lineEnding = getLineEnding(text);
  const block = stringify(value, { ...ONE_LINE_OPTIONS, indent: getIndentWidth(text) })
    .trimEnd()
    .split('\n')
    .map((line) => ' '.repeat(column) + line)
    .join(lineEnding);
  const lineEnd = getLineEnd(text, offset);
  return spliceText(
    text,
    lineEnd,
    lineEnd,
    text[lineEnd - 1] === '\n' ? block + lineEnding : lineEnding + block,
  );
}

/** The items of a flow collection that holds `value`, without its brackets. */
export function formatFlowItems(value: YamlValue): string {
  return stringify(value, { ...ONE_LINE_OPTIONS, collectionStyle: 'flow' })
    .trim()
    .slice(1, -1)
    .trim();
}

/** `value` on one line, in the quotes of the node that it replaces where they can hold it. */
export function formatScalar(value: string | number, replacedNode: Node, isInFlow: boolean): string {
  if (typeof value === 'number' || value.includes('\n')) return JSON.stringify(value);
  const type = isScalar(replacedNode) ? replacedNode.type : undefined;
  if (type === Scalar.QUOTE_DOUBLE) return JSON.stringify(value);
  if (type === Scalar.QUOTE_SINGLE) return `'${value.replaceAll("'", "''")}'`;
  return isInFlow ? formatFlowItems([value]) : stringify(value, ONE_LINE_OPTIONS).trimEnd();
}

/** Replaces the body of a `|` or `>` scalar, and keeps its indentation and the comment after its header. */
export function replaceBlockScalar(text: string, scalar: Scalar, value: string): string {
  const source = text.slice(getStart(scalar), getEnd(scalar)).trimEnd();
  const [headerLine = '', ...bodyLines] = source.split(/\r?\n/);
  const indent = /^ +/.exec(bodyLines.find((line) => line.trim() !== '') ?? '')?.[0] ?? '  ';
  // A folded scalar would join the lines of the value.
  const indicator = value.includes('\n') ? '|' : headerLine.charAt(0);
  const lines = [
    headerLine.replace(/^\S+/, `${indicator}-`),
    ...value.split('\n').map((line) => (line === '' ? line : indent + line)),
  ];
  return spliceText(
    text,
    getStart(scalar),
    getStart(scalar) + source.length,
    lines.join(getLineEnding(text)),
  );
}
