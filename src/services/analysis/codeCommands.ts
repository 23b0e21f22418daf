import type { Text } from '@codemirror/state';
import type * as lsp from 'vscode-languageserver-types';

import { fromFileUri, toFileUri } from '@/utils/fileUri';

import { EditorError } from '../editor/EditorError';
import type { TextDocument } from '../editor/ViewConnection';
import type { AnalysisSession } from './AnalysisSession';
import { applyWorkspaceEdit } from './applyWorkspaceEdit';
import { toChangeSet, toPosition, toRange } from './lspConversions';

const ACTION_KINDS = ['quickfix', 'refactor', 'source'] as const;

export interface CodeAction {
  title: string;
  kind: (typeof ACTION_KINDS)[number];
  applyAction: () => Promise<void>;
}

/** The fixes, then the assists, then the whole-file actions at the selection. */
export async function listCodeActions(session: AnalysisSession, source: TextDocument): Promise<CodeAction[]> {
  const { text, selection } = source.buffer;
  const { anchor, head } = selection;
  const actions = await session.sendRequest<lsp.CodeAction[] | null>('textDocument/codeAction', {
    textDocument: { uri: toFileUri(source.path) },
    range: toRange(text, Math.min(anchor, head), Math.max(anchor, head)),
    context: { diagnostics: [] },
  });
  return ACTION_KINDS.flatMap((kind) =>
    (actions ?? [])
      .filter((action) => action.kind?.startsWith(kind))
      .map((action) => ({
        kind,
        title: action.title,
        applyAction: () => applyCodeAction(session, source, text, action),
      })),
  );
}

/** Opens the declaration of the symbol at the cursor. False when there is none. */
export async function goToDefinition(session: AnalysisSession, { path, buffer }: TextDocument) {
  const locations = await session.sendRequest<lsp.Location[] | null>('textDocument/definition', {
    textDocument: { uri: toFileUri(path) },
    position: toPosition(buffer.text, buffer.selection.head),
  });
  const target = locations?.[0];
  if (!target) return false;
  const { line, character } = target.range.start;
  await session.editorSession.openFile(fromFileUri(target.uri), line + 1, character + 1);
  return true;
}

/** False when nothing changed: the file is formatted already, or it has a syntax error. */
export async function formatDocument(session: AnalysisSession, { path, buffer }: TextDocument) {
  const originalText = buffer.text;
  await buffer.applyAsyncChanges(async (text) => {
    const edits = await session.sendRequest<lsp.TextEdit[] | null>('textDocument/formatting', {
      textDocument: { uri: toFileUri(path) },
      options: { tabSize: 2, insertSpaces: true },
    });
    return toChangeSet(text, edits ?? []);
  });
  return buffer.text !== originalText;
}

async function applyCodeAction(
  session: AnalysisSession,
  { path, buffer }: TextDocument,
  requestedText: Text,
  { edit, command }: lsp.CodeAction,
): Promise<void> {
  if (buffer.text !== requestedText) {
    throw new EditorError('editOutdated', `${path} changed after the code action was computed`, path);
  }
  // The command that accompanies an edit only records usage statistics.
  if (edit) await applyWorkspaceEdit(session.editorSession, edit);
  else if (command) await session.sendRequest('workspace/executeCommand', command);
}
