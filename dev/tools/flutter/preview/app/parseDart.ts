/** A token, or a bracketed group whose `text` is its opening bracket. */
export interface SyntaxNode {
  text: string;
  lineNumber: number;
  columnNumber: number;
  children: SyntaxNode[];
}

/** Its message is in the Dart compiler's format. */
export class CompileError extends Error {
  constructor(source: string, node: SyntaxNode, reason: string) {
    const sourceLine = source.split(/\r?\n/)[node.lineNumber - 1] ?? '';
    const carets = ' '.repeat(node.columnNumber - 1) + '^'.repeat(node.text.length);
    super(
      `lib/main.dart:${node.lineNumber}:${node.columnNumber}: Error: ${reason}\n${sourceLine}\n${carets}`,
    );
  }
}

const TOKEN_PATTERN = /\/\/.*|\/\*[^]*?\*\/|'(?:\\.|[^'\\\n])*'|"(?:\\.|[^"\\\n])*"|[\w$]+|=>|\S/g;
const CLOSING_BRACKETS: Record<string, string> = { '(': ')', '[': ']', '{': '}' };

function tokenize(source: string): SyntaxNode[] {
  return [...source.matchAll(TOKEN_PATTERN)]
    .filter(([text]) => !/^\/[/*]/.test(text))
    .map(({ 0: text, index }) => {
      const precedingLines = source.slice(0, index).split('\n');
      const columnNumber = (precedingLines.at(-1) ?? '').length + 1;
      return { text, lineNumber: precedingLines.length, columnNumber, children: [] };
    });
}

/** Nests the tokens of `source` by their brackets. Throws `CompileError` for an unclosed bracket or string. */
export function parseDart(source: string): SyntaxNode[] {
  const rootNodes: SyntaxNode[] = [];
  const openGroups: SyntaxNode[] = [];
  const createMismatchError = (group: SyntaxNode) =>
    new CompileError(source, group, `Can't find '${CLOSING_BRACKETS[group.text]}' to match '${group.text}'.`);

  for (const token of tokenize(source)) {
    const group = openGroups.at(-1);
    if (/^['"]$/.test(token.text)) {
      throw new CompileError(
        source,
        token,
        `String starting with ${token.text} must end with ${token.text}.`,
      );
    }
    if (/^[)\]}]$/.test(token.text)) {
      if (!group) throw new CompileError(source, token, `Expected a declaration, but got '${token.text}'.`);
      if (CLOSING_BRACKETS[group.text] !== token.text) throw createMismatchError(group);
      openGroups.pop();
      continue;
    }
    (group?.children ?? rootNodes).push(token);
    if (/^[([{]$/.test(token.text)) openGroups.push(token);
  }

  const unclosedGroup = openGroups.at(-1);
  if (unclosedGroup) throw createMismatchError(unclosedGroup);
  return rootNodes;
}

export function flattenNodes(nodes: SyntaxNode[]): SyntaxNode[] {
  return nodes.flatMap((node) => [node, ...flattenNodes(node.children)]);
}

/** The tokens without whitespace or closing brackets, for matching against patterns. */
export function joinNodes(nodes: SyntaxNode[]): string {
  return flattenNodes(nodes)
    .map((node) => node.text)
    .join('');
}

export function splitNodes(nodes: SyntaxNode[], separator: string): SyntaxNode[][] {
  const parts: SyntaxNode[][] = [[]];
  for (const node of nodes) {
    if (node.text === separator) parts.push([]);
    else parts.at(-1)?.push(node);
  }
  return parts.filter((part) => part.length > 0);
}

/** The statements of the function `name` that `nodes` declares, or its `=>` expression. */
export function findFunctionBody(nodes: SyntaxNode[], name: string): SyntaxNode[] | undefined {
  const index = nodes.findIndex(
    (node, nodeIndex) => node.text === name && /^\((\{|=>)$/.test(getTexts(nodes, nodeIndex + 1, 2)),
  );
  if (index === -1) return undefined;
  const body = nodes[index + 2];
  return body?.text === '{' ? body.children : splitNodes(nodes.slice(index + 3), ';')[0];
}

function getTexts(nodes: SyntaxNode[], startIndex: number, count: number): string {
  return nodes
    .slice(startIndex, startIndex + count)
    .map((node) => node.text)
    .join('');
}
