/** A token of a Groovy or Kotlin script. A bracket holds what it encloses in `children`. */
export interface GradleNode {
  kind: 'word' | 'string' | 'symbol' | 'bracket';
  /** A string's text has no quotes; a bracket's is its opening character. */
  text: string;
  lineNumber: number;
  children: GradleNode[];
}

const WORD_PATTERN = /[\p{L}\p{N}_$]+|`[^`\n]*`/uy;
const SLASHY_STRING_PATTERN = /\/(?:\\.|[^\\/\n])+\//y;
const SYMBOLS_BEFORE_SLASHY_STRING = ['=', '~', ',', ':'];

/** Drops comments and nests brackets. It accepts any text, because users edit these scripts by hand. */
export function parseGradleScript(script: string): GradleNode[] {
  const root: GradleNode[] = [];
  const enclosingLists: GradleNode[][] = [];
  let nodes = root;
  let lineNumber = 1;
  for (let index = 0; index < script.length;) {
    const { kind, text, endIndex } = readToken(script, index, nodes.at(-1));
    if (kind === 'close') nodes = enclosingLists.pop() ?? root;
    else if (kind !== 'blank') {
      const node: GradleNode = { kind, text, lineNumber, children: [] };
      nodes.push(node);
      if (kind === 'bracket') {
        enclosingLists.push(nodes);
        nodes = node.children;
      }
    }
    for (; index < endIndex; index++) if (script[index] === '\n') lineNumber++;
  }
  return root;
}

/** Splits at line ends, semicolons and the ends of blocks. A trailing comma or `=` continues the line. */
export function splitStatements(nodes: GradleNode[]): GradleNode[][] {
  const statements: GradleNode[][] = [];
  let statement: GradleNode[] = [];
  for (const [index, node] of nodes.entries()) {
    const isLineEnd = isSymbol(node, '\n');
    const isContinued = isSymbol(statement.at(-1), ',') || isSymbol(statement.at(-1), '=');
    if (isLineEnd && (isContinued || isBlock(nodes[index + 1]))) continue;
    const isSeparator = isLineEnd || isSymbol(node, ';');
    if (!isSeparator) statement.push(node);
    if (isSeparator || isBlock(node)) {
      statements.push(statement);
      statement = [];
    }
  }
  return [...statements, statement].filter(({ length }) => length > 0);
}

/** Every statement at any depth of blocks, in the order of the script. */
export function listAllStatements(nodes: GradleNode[]): GradleNode[][] {
  return splitStatements(nodes).flatMap((statement) => [
    statement,
    ...listAllStatements(getBlockBody(statement)),
  ]);
}

export function getBlockBody(statement: GradleNode[]): GradleNode[] {
  return statement.find(isBlock)?.children ?? [];
}

/** The statement's words and strings in order, with those inside `()` and `[]` but not `{}`. */
export function listTerms(statement: GradleNode[]): GradleNode[] {
  return statement.flatMap((node) => {
    if (node.kind === 'symbol' || isBlock(node)) return [];
    return node.kind === 'bracket' ? listTerms(node.children) : [node];
  });
}

/** The terms after the first word that is one of `names`, or null when the statement has no such word. */
export function findTermsAfter(statement: GradleNode[], names: string[]): GradleNode[] | null {
  const terms = listTerms(statement);
  const index = terms.findIndex(({ kind, text }) => kind === 'word' && names.includes(text));
  return index === -1 ? null : terms.slice(index + 1);
}

function isBlock(node: GradleNode | undefined): boolean {
  return node?.kind === 'bracket' && node.text === '{';
}

function isSymbol(node: GradleNode | undefined, text: string): boolean {
  return node?.kind === 'symbol' && node.text === text;
}

interface Token {
  kind: GradleNode['kind'] | 'close' | 'blank';
  text: string;
  endIndex: number;
}

function readToken(script: string, index: number, previous: GradleNode | undefined): Token {
  const character = script.charAt(index);
  if (script.startsWith('//', index))
    return { kind: 'blank', text: '', endIndex: findLineEnd(script, index) };
  if (script.startsWith('/*', index))
    return { kind: 'blank', text: '', endIndex: findCommentEnd(script, index) };
  if (character === '"' || character === "'") return readString(script, index);

  const canBeSlashy = !previous || SYMBOLS_BEFORE_SLASHY_STRING.some((text) => isSymbol(previous, text));
  const slashyString = canBeSlashy ? matchAt(SLASHY_STRING_PATTERN, script, index) : undefined;
  if (slashyString)
    return { kind: 'string', text: slashyString.slice(1, -1), endIndex: index + slashyString.length };
  const word = matchAt(WORD_PATTERN, script, index);
  if (word) return { kind: 'word', text: word.replaceAll('`', ''), endIndex: index + word.length };

  const token = { text: character, endIndex: index + 1 };
  if ('{(['.includes(character)) return { ...token, kind: 'bracket' };
  if ('})]'.includes(character)) return { ...token, kind: 'close' };
  return { ...token, kind: character !== '\n' && character.trim() === '' ? 'blank' : 'symbol' };
}

function matchAt(stickyPattern: RegExp, script: string, index: number): string | undefined {
  stickyPattern.lastIndex = index;
  return stickyPattern.exec(script)?.[0];
}

function findLineEnd(script: string, index: number): number {
  const lineEndIndex = script.indexOf('\n', index);
  return lineEndIndex === -1 ? script.length : lineEndIndex;
}

/** Kotlin's block comments nest and Groovy's do not. Nesting applies when the next opening has a space after it. */
function findCommentEnd(script: string, startIndex: number): number {
  const markerPattern = /\/\*(?=[\s*])|\*\//g;
  markerPattern.lastIndex = startIndex + 2;
  let firstEndIndex: number | undefined;
  let depth = 1;
  for (let marker = markerPattern.exec(script); marker; marker = markerPattern.exec(script)) {
    depth += marker[0] === '/*' ? 1 : -1;
    if (marker[0] === '*/') firstEndIndex ??= markerPattern.lastIndex;
    if (depth === 0) return markerPattern.lastIndex;
  }
  return firstEndIndex ?? script.length;
}

function readString(script: string, startIndex: number): Token {
  const quote = script.charAt(startIndex);
  const delimiter = script.startsWith(quote.repeat(3), startIndex) ? quote.repeat(3) : quote;
  const limit = delimiter === quote ? findLineEnd(script, startIndex) : script.length;
  let index = startIndex + delimiter.length;
  while (index < limit && !script.startsWith(delimiter, index)) {
    if (quote === '"' && script.startsWith('${', index))
      index = findInterpolationEnd(script, index + 2, limit);
    else index += script[index] === '\\' && delimiter === quote ? 2 : 1;
  }
  const text = script.slice(startIndex + delimiter.length, index);
  return { kind: 'string', text, endIndex: Math.min(limit, index + delimiter.length) };
}

function findInterpolationEnd(script: string, startIndex: number, limit: number): number {
  let index = startIndex;
  for (let depth = 1; index < limit && depth > 0;) {
    const character = script.charAt(index);
    if (character === '{') depth++;
    if (character === '}') depth--;
    index = character === '"' || character === "'" ? readString(script, index).endIndex : index + 1;
  }
  return index;
}
