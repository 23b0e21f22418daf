import type * as lsp from 'vscode-languageserver-types';

import type { Unsubscribe } from '@/utils/Emitter';
import { toFileUri } from '@/utils/fileUri';

import { EditorError } from '../editor/EditorError';
import type { LanguageProvider, TextDocument } from '../editor/ViewConnection';
import type { CompletionList, HoverInfo, ViewDiagnostic } from '../editor/viewProtocol';
import type { AnalysisSession } from './AnalysisSession';
import { isDartFile } from './DocumentSynchronizer';
import { ResponseError } from './JsonRpcConnection';
import {
  toChangeSet,
  toCompletionOption,
  toHoverInfo,
  toOffset,
  toPosition,
  toViewDiagnostic,
} from './lspConversions';

const TRIGGER_KINDS = { invoked: 1, triggerCharacter: 2 };
/** The user can accept an option of an earlier list while newer requests are in flight. */
const RETAINED_ITEM_COUNT = 1000;

/** Answers the editor view's requests. They are implicit, so one that cannot be answered yields null. */
export class DartLanguageProvider implements LanguageProvider {
  private readonly completionItems = new Map<number, lsp.CompletionItem>();
  private lastOptionId = 0;

  constructor(private readonly session: AnalysisSession) {}

  getDiagnostics({ path, buffer }: TextDocument): ViewDiagnostic[] {
    const diagnostics = this.session.results.getDiagnostics(path);
    return diagnostics.map((diagnostic) => toViewDiagnostic(buffer.text, diagnostic));
  }

  subscribeToDiagnostics(listener: (path: string) => void): Unsubscribe {
    return this.session.results.diagnosticChanges.subscribe(listener);
  }

  async getCompletions(
    { path, buffer: { text } }: TextDocument,
    offset: number,
    triggerCharacter?: string,
  ): Promise<CompletionList | null> {
    const triggerKind = triggerCharacter ? TRIGGER_KINDS.triggerCharacter : TRIGGER_KINDS.invoked;
    const list = await this.requestOptional<lsp.CompletionList>(path, 'textDocument/completion', {
      textDocument: { uri: toFileUri(path) },
      position: toPosition(text, offset),
      context: { triggerKind, triggerCharacter },
    });
    const items = list?.items.sort(compareItems) ?? [];
    const textEdit = items[0]?.textEdit;
    if (!list || !textEdit) return null;
    return {
      from: toOffset(text, ('range' in textEdit ? textEdit.range : textEdit.insert).start),
      options: items.map((item) => toCompletionOption(item, this.retainItem(item))),
      isIncomplete: list.isIncomplete,
    };
  }

  /** Adds the import that an accepted completion needs. */
  async resolveCompletion({ path, buffer }: TextDocument, optionId: number): Promise<void> {
    const item = this.completionItems.get(optionId);
    if (!item) return;
    await buffer.applyAsyncChanges(async (text) => {
      const resolvedItem = item.data
        ? await this.requestOptional<lsp.CompletionItem>(path, 'completionItem/resolve', item)
        : item;
      return toChangeSet(text, resolvedItem?.additionalTextEdits ?? []);
    });
  }

  async getHover({ path, buffer }: TextDocument, offset: number): Promise<HoverInfo | null> {
    const hover = await this.requestOptional<lsp.Hover>(path, 'textDocument/hover', {
      textDocument: { uri: toFileUri(path) },
      position: toPosition(buffer.text, offset),
    });
    return hover && toHoverInfo(hover);
  }

  private retainItem(item: lsp.CompletionItem): number {
    const optionId = ++this.lastOptionId;
    this.completionItems.set(optionId, item);
    this.completionItems.delete(optionId - RETAINED_ITEM_COUNT);
    return optionId;
  }

  private async requestOptional<Result>(
    path: string,
    method: string,
    params: object,
  ): Promise<Result | null> {
    if (!isDartFile(path) || !this.session.isConnected()) return null;
    try {
      return await this.session.sendRequest<Result | null>(method, params);
    } catch (error) {
      // The server rejects a request that a newer edit has made obsolete, and it can stop at any time.
      if (error instanceof ResponseError || error instanceof EditorError) return null;
      throw error;
    }
  }
}

function compareItems(left: lsp.CompletionItem, right: lsp.CompletionItem): number {
  const leftKey = left.sortText ?? left.label;
  const rightKey = right.sortText ?? right.label;
  return Number(leftKey > rightKey) - Number(leftKey < rightKey);
}
