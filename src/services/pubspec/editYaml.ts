import { dequal } from 'dequal';
import {
  type Document,
  isAlias,
  isCollection,
  isMap,
  isNode,
  isScalar,
  isSeq,
  type Node,
  parseDocument,
  Scalar,
  type YAMLMap,
  type YAMLSeq,
} from 'yaml';

import { getByteOrderMark } from '@/utils/fileText';

import { PubspecError } from './PubspecError';
import { findLineNumber, parseYamlDocument, type YamlPath } from './yamlDocument';
import {
  formatFlowItems,
  formatScalar,
  getColumn,
  getDashOffset,
  getEnd,
  getIndentWidth,
  getLineEnd,
  getLineStart,
  getStart,
  insertBlock,
  replaceBlockScalar,
  spliceText,
  type YamlValue,
} from './yamlLayout';

// The yaml library reformats the whole file when it prints a document, so these edits splice the source text.

type Collection = YAMLMap | YAMLSeq;
/** Makes one change in `document` and returns `text` with the same change, or null when it cannot. */
type Edit = (text: string, document: Document) => string | null;

/**
 * Replaces the scalar at `path`, or adds `value` there with any missing parents. An index past the end of
 * a sequence appends. A new key goes after `previousKey` when that exists, otherwise last.
 */
export function setYamlValue(text: string, path: YamlPath, value: YamlValue, previousKey?: string): string {
  return applyEdit(text, path, (source, document) => {
    const depth = path.findIndex((_, index) => !document.hasIn(path.slice(0, index + 1)));
    if (depth === -1) return replaceScalar(source, document, path, value);

    const parentPath = path.slice(0, depth);
    const parent = document.getIn(parentPath, true);
    const entry = nestValue(path.slice(depth), value);
    if (!isCollection(parent)) return fillEmptyValue(source, document, parentPath, entry);
    const editedText = insertEntry(source, parent, entry, previousKey);
    const newCollection = document.createNode(entry);
    if (isCollection(newCollection)) (parent.items as unknown[]).push(...newCollection.items);
    return editedText;
  });
}

/** Removes the key or the item at `path`, with a comment on its line. Comments on lines of their own stay. */
export function removeYamlValue(text: string, path: YamlPath): string {
  return applyEdit(text, path, (source, document) => {
    const parentPath = path.slice(0, -1);
    const parent = document.getIn(parentPath, true);
    if (!isCollection(parent)) return isAlias(parent) ? null : source;
    const index = findItemIndex(parent, path.at(-1));
    if (index === -1) return source;

    const editedText = parent.flow
      ? removeFlowItem(source, parent, index)
      : removeBlockItem(source, parent, index);
    parent.items.splice(index, 1);
    if (parent.items.length === 0 && !parent.flow) document.setIn(parentPath, null);
    return editedText;
  });
}

/** Accepts the edited text only if it reads back as the edited document, so an odd layout is never corrupted. */
function applyEdit(text: string, path: YamlPath, edit: Edit): string {
  const prefix = getByteOrderMark(text);
  const source = text.slice(prefix.length);
  const document = parseYamlDocument(source);
  const lineNumber = findLineNumber(source, document, path);
  const editedText = edit(source, document);
  if (editedText !== null && hasSameContent(editedText, document)) return prefix + editedText;
  const field = path.join('.');
  throw new PubspecError('unsupportedEdit', `Field ${field} cannot be edited in place`, {
    field,
    lineNumber,
  });
}

function hasSameContent(text: string, expectedDocument: Document): boolean {
  const document = parseDocument(text);
  try {
    return document.errors.length === 0 && dequal(document.toJS(), expectedDocument.toJS());
  } catch (error) {
    // The edit removed an anchor that an alias still refers to.
    if (error instanceof ReferenceError) return false;
    throw error;
  }
}

function nestValue(path: YamlPath, value: YamlValue): YamlValue {
  return path.reduceRight((child, key) => (typeof key === 'number' ? [child] : { [key]: child }), value);
}

function findItemIndex(collection: Collection, key: string | number | undefined): number {
  if (isMap(collection))
    return collection.items.findIndex((pair) => isScalar(pair.key) && pair.key.source === key);
  return typeof key === 'number' && key < collection.items.length ? key : -1;
}

function replaceScalar(text: string, document: Document, path: YamlPath, value: YamlValue): string | null {
  const node = document.getIn(path, true);
  const parent = document.getIn(path.slice(0, -1), true);
  if (!isNode(node) || isCollection(node) || typeof value === 'object') return null;
  if ((isAlias(node) ? node.toJS(document) : node.value) === value) return text;

  const editedText = spliceScalar(text, node, value, isCollection(parent) && parent.flow === true);
  document.setIn(path, value);
  return editedText;
}

function spliceScalar(text: string, node: Node, value: string | number, isInFlow: boolean): string {
  if (isScalar(node) && (node.type === Scalar.BLOCK_FOLDED || node.type === Scalar.BLOCK_LITERAL)) {
    return replaceBlockScalar(text, node, String(value));
  }
  const scalarText = formatScalar(value, node, isInFlow);
  if (getStart(node) < getEnd(node)) return spliceText(text, getStart(node), getEnd(node), scalarText);
  // An empty value starts after the blanks that follow its colon, directly before a comment.
  const colonEnd = text.slice(0, getStart(node)).trimEnd().length;
  return spliceText(text, colonEnd, colonEnd, ` ${scalarText}`);
}

function insertEntry(text: string, parent: Collection, entry: YamlValue, previousKey?: string): string {
  const previousItem = parent.items.at(findItemIndex(parent, previousKey));
  if (parent.flow) {
    const offset = previousItem ? getEnd(previousItem) : getStart(parent) + 1;
    return spliceText(text, offset, offset, `${previousItem ? ', ' : ''}${formatFlowItems(entry)}`);
  }
  return insertBlock(text, getEnd(previousItem), getColumn(text, getItemStart(parent, 0)), entry);
}

/** Nests `entry` under a key that has no value, such as a bare `dependencies:`. */
function fillEmptyValue(text: string, document: Document, path: YamlPath, entry: YamlValue): string | null {
  const node = document.getIn(path, true);
  const map = document.getIn(path.slice(0, -1), true);
  if (!isScalar(node) || node.value !== null || !isMap(map) || map.flow) return null;

  const column = getColumn(text, getItemStart(map, 0)) + getIndentWidth(text);
  const colonEnd = text.slice(0, getStart(node)).trimEnd().length;
  const bareKeyText = getStart(node) < getEnd(node) ? spliceText(text, colonEnd, getEnd(node), '') : text;
  document.setIn(path, document.createNode(entry));
  return insertBlock(bareKeyText, colonEnd, column, entry);
}

function getItemStart(collection: Collection, index: number): number {
  return isSeq(collection) && !collection.flow
    ? getDashOffset(collection, index)
    : getStart(collection.items[index]);
}

function removeBlockItem(text: string, parent: Collection, index: number): string {
  const start = getItemStart(parent, index);
  const lineEnd = getLineEnd(text, getEnd(parent.items[index]));
  const lineStart = getLineStart(text, start);
  const sharesLineWithDash = text.slice(lineStart, start).trim() !== '';
  if (sharesLineWithDash) return spliceText(text, start, getItemStart(parent, index + 1), '');
  // A file that had no final line ending gets none.
  if (text[lineEnd - 1] !== '\n') return text.slice(0, lineStart).replace(/\r?\n$/, '');
  return spliceText(text, lineStart, lineEnd, '');
}

function removeFlowItem(text: string, parent: Collection, index: number): string {
  const { items } = parent;
  const [start, end] = [getStart(items[index]), getEnd(items[index])];
  const followingComma = /^\s*,[ \t]*/.exec(text.slice(end))?.[0];
  if (followingComma !== undefined) return spliceText(text, start, end + followingComma.length, '');
  return spliceText(text, text.slice(0, start).replace(/,\s*$/, '').length, end, '');
}
