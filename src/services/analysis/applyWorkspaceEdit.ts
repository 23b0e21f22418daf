import type { WorkspaceEdit } from 'vscode-languageserver-types';

import { fromFileUri } from '@/utils/fileUri';

import { EditorError } from '../editor/EditorError';
import type { EditorSession } from '../editor/EditorSession';
import { toChangeSet } from './lspConversions';

/** Opens each affected file and leaves its edits unsaved, so that the user can review and undo them. */
export async function applyWorkspaceEdit(session: EditorSession, edit: WorkspaceEdit): Promise<void> {
  for (const [uri, textEdits] of Object.entries(edit.changes ?? {})) {
    const path = fromFileUri(uri);
    if (session.store.getState().activeTab?.path !== path) await session.openFile(path);
    const { activeTab } = session.store.getState();
    if (activeTab?.path !== path || activeTab.content.kind !== 'text' || activeTab.isReadOnly) {
      throw new EditorError('fileNotEditable', `${path} is not an editable text file`, path);
    }
    const { buffer } = activeTab.content;
    buffer.applyChanges(toChangeSet(buffer.text, textEdits));
  }
}
