import { ChangeSet, type Text } from '@codemirror/state';
import type { Range } from 'vscode-languageserver-types';

import type { Unsubscribe } from '@/utils/Emitter';
import { toFileUri } from '@/utils/fileUri';

import type { EditorSession } from '../editor/EditorSession';
import type { TextBuffer } from '../editor/TextBuffer';
import type { JsonRpcConnection } from './JsonRpcConnection';
import { toRange } from './lspConversions';

/** Edits within this interval go out together, so the analyzer does not restart on each keystroke. */
const CHANGE_BATCH_INTERVAL_MS = 250;

interface ServerDocument {
  buffer: TextBuffer;
  version: number;
  /** The text that the server has. */
  sentText: Text;
  unsentChanges: ChangeSet;
  unsubscribe: Unsubscribe;
}

export function isDartFile(path: string): boolean {
  return path.endsWith('.dart');
}

/** Keeps the language server's copy of each open Dart file equal to the editor's buffer. */
export class DocumentSynchronizer {
  private readonly documents = new Map<string, ServerDocument>();
  private readonly unsubscribeFromTabs: Unsubscribe;
  private batchTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly connection: JsonRpcConnection,
    private readonly editorSession: EditorSession,
  ) {
    this.unsubscribeFromTabs = editorSession.store.subscribe(() => this.synchronizeTabs());
    this.synchronizeTabs();
  }

  /** Call before a request that depends on the current text. */
  flushChanges(): void {
    clearTimeout(this.batchTimer);
    this.batchTimer = undefined;
    for (const [path, serverDocument] of this.documents) {
      if (!serverDocument.unsentChanges.empty) this.sendChanges(path, serverDocument);
    }
  }

  dispose(): void {
    clearTimeout(this.batchTimer);
    this.unsubscribeFromTabs();
    for (const { unsubscribe } of this.documents.values()) unsubscribe();
  }

  private synchronizeTabs(): void {
    const buffers = new Map<string, TextBuffer>();
    for (const { path, content } of this.editorSession.store.getState().tabs) {
      if (content.kind === 'text' && isDartFile(path)) buffers.set(path, content.buffer);
    }
    for (const [path, { buffer, unsubscribe }] of this.documents) {
      if (buffers.get(path) === buffer) continue;
      unsubscribe();
      this.documents.delete(path);
      this.connection.sendNotification('textDocument/didClose', { textDocument: { uri: toFileUri(path) } });
    }
    for (const [path, buffer] of buffers) {
      if (!this.documents.has(path)) this.openDocument(path, buffer);
    }
  }

  private openDocument(path: string, buffer: TextBuffer): void {
    const serverDocument: ServerDocument = {
      buffer,
      version: 1,
      sentText: buffer.text,
      unsentChanges: ChangeSet.empty(buffer.text.length),
      unsubscribe: buffer.events.subscribe((event) => {
        if (event.kind !== 'text') return;
        serverDocument.unsentChanges = serverDocument.unsentChanges.compose(event.changes);
        this.batchTimer ??= setTimeout(() => this.flushChanges(), CHANGE_BATCH_INTERVAL_MS);
      }),
    };
    this.documents.set(path, serverDocument);
    this.connection.sendNotification('textDocument/didOpen', {
      textDocument: { uri: toFileUri(path), languageId: 'dart', version: 1, text: toServerText(buffer.text) },
    });
  }

  private sendChanges(path: string, serverDocument: ServerDocument): void {
    const { sentText, unsentChanges, buffer } = serverDocument;
    const contentChanges: { range: Range; text: string }[] = [];
    // Last first: the server applies them one by one, and each range refers to the original text.
    unsentChanges.iterChanges((from, to, _newFrom, _newTo, inserted) => {
      contentChanges.unshift({ range: toRange(sentText, from, to), text: toServerText(inserted) });
    });
    serverDocument.sentText = buffer.text;
    serverDocument.unsentChanges = ChangeSet.empty(buffer.text.length);
    this.connection.sendNotification('textDocument/didChange', {
      textDocument: { uri: toFileUri(path), version: ++serverDocument.version },
      contentChanges,
    });
  }
}

/** A file with mixed line endings has carriage returns inside its lines, which the server would count as breaks. */
function toServerText(text: Text): string {
  return text.toString().replaceAll('\r', ' ');
}
