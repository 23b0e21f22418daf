import { ChangeSet, type Text } from '@codemirror/state';
import type {
  CompletionItem,
  Diagnostic,
  Hover,
  Position,
  Range,
  TextEdit,
} from 'vscode-languageserver-types';

import type { CompletionOption, HoverInfo, ViewDiagnostic } from '../editor/viewProtocol';

const SNIPPET_FORMAT = 2;

export function toPosition(text: Text, offset: number): Position {
  const clampedOffset = Math.min(offset, text.length);
  const line = text.lineAt(clampedOffset);
  return { line: line.number - 1, character: clampedOffset - line.from };
}

export function toRange(text: Text, from: number, to: number): Range {
  return { start: toPosition(text, from), end: toPosition(text, to) };
}

/** Clamps, because a diagnostic can describe an earlier version of the text. */
export function toOffset(text: Text, { line, character }: Position): number {
  if (line >= text.lines) return text.length;
  const { from, to } = text.line(line + 1);
  return Math.min(from + character, to);
}

export function toChangeSet(text: Text, edits: TextEdit[]): ChangeSet {
  const changes = edits.map(({ range, newText }) => ({
    from: toOffset(text, range.start),
    to: toOffset(text, range.end),
    insert: newText,
  }));
  return ChangeSet.of(changes, text.length);
}

export function getSeverity({ severity }: Diagnostic): ViewDiagnostic['severity'] {
  if (severity === 1) return 'error';
  return severity === 2 ? 'warning' : 'info';
}

export function getMessage({ message }: Diagnostic): string {
  return typeof message === 'string' ? message : message.value;
}

export function toViewDiagnostic(text: Text, diagnostic: Diagnostic): ViewDiagnostic {
  return {
    from: toOffset(text, diagnostic.range.start),
    to: toOffset(text, diagnostic.range.end),
    severity: getSeverity(diagnostic),
    message: getMessage(diagnostic),
  };
}

export function toCompletionOption(item: CompletionItem, id: number): CompletionOption {
  const insertText = item.textEdit?.newText ?? item.insertText ?? item.label;
  const isSnippet = item.insertTextFormat === SNIPPET_FORMAT;
  return {
    id,
    label: item.label.replace(/,$/, ''),
    filterText: item.filterText ?? item.label,
    // A phone has room for the result type only, not for the parameters before the arrow.
    detail: item.detail?.split('→').at(-1)?.trim() ?? '',
    insertText: isSnippet ? toSnippetTemplate(insertText) : insertText,
    isSnippet,
  };
}

/** CodeMirror's templates need braces around each field, and have no choices and no escaped dollar sign. */
function toSnippetTemplate(snippet: string): string {
  return snippet
    .replace(/\$\{(\d+)\|([^,|]*)[^}]*\}/g, '${$1:$2}')
    .replace(/\\([$\\])|\$(\d+)/g, (_match, character?: string, field?: string) =>
      field === undefined ? String(character) : `\${${field}}`,
    );
}

/** Dart sends a fenced signature, then details, then the doc comment after a rule. */
export function toHoverInfo({ contents }: Hover): HoverInfo {
  const markdown = [contents]
    .flat()
    .map((part) => (typeof part === 'string' ? part : part.value))
    .join('\n');
  const signature = /^```dart\n([^]*?)\n```/.exec(markdown)?.[1] ?? '';
  const docComment = /\n---\n([^]*)/.exec(markdown)?.[1] ?? '';
  const documentation = docComment
    .replace(/^(```\w*|\{@.*\})$/gm, '')
    .replace(/([^\n])\n(?=[^\s*#-])/g, '$1 ')
    .replace(/\n{3,}/g, '\n\n');
  return { signature, documentation: documentation.trim() };
}
