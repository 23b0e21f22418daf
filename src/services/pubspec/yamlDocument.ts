import { type Document, isNode, parseDocument, visit } from 'yaml';

import { PubspecError } from './PubspecError';

const MAX_TEXT_LENGTH = 200_000;
const INVISIBLE_CHARACTER_PATTERN = /(^|:) *[\u00A0\u3000]|\r./;

export type YamlPath = (string | number)[];

/** Throws a PubspecError unless `text` is one valid YAML document. */
export function parseYamlDocument(text: string): Document {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new PubspecError('tooLarge', `text.length=${text.length} exceeds ${MAX_TEXT_LENGTH}`, {
      lineNumber: 1,
    });
  }
  const document = parseDocument(text, { keepSourceTokens: true, prettyErrors: false });
  const [error] = document.errors;
  if (error) throw createSyntaxError(text, error.pos[0], error.message);
  visit(document, {
    Alias(_, alias) {
      if (!alias.resolve(document)) {
        throw createSyntaxError(text, alias.range?.[0] ?? 0, `Unknown anchor ${alias.source}`);
      }
    },
  });
  return document;
}

export function createSyntaxError(text: string, offset: number, detail: string): PubspecError {
  const lineNumber = getLineNumber(text, offset);
  // The parser's own message describes a line that looks right on screen.
  if (INVISIBLE_CHARACTER_PATTERN.test(text.split('\n')[lineNumber - 1] ?? '')) {
    const message = `Line ${lineNumber} has U+00A0, U+3000 or a CR without LF`;
    return new PubspecError('invisibleCharacter', message, { lineNumber });
  }
  return new PubspecError('invalidYaml', `Invalid YAML on line ${lineNumber}: ${detail}`, {
    lineNumber,
    detail,
  });
}

/** The line of the node at `path`, or of its closest ancestor that exists. */
export function findLineNumber(text: string, document: Document, path: YamlPath): number {
  const node = document.getIn(path, true);
  if (isNode(node)) return getLineNumber(text, node.range?.[0] ?? 0);
  return path.length === 0 ? 1 : findLineNumber(text, document, path.slice(0, -1));
}

function getLineNumber(text: string, offset: number): number {
  return text.slice(0, offset).split('\n').length;
}
