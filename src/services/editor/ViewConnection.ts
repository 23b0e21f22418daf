import { basename } from 'pathe';

import { Emitter, type Unsubscribe } from '@/utils/Emitter';

import { ChangeSynchronizer } from './ChangeSynchronizer';
import type { EditorSession } from './EditorSession';
import type { EditorTab } from './TabSet';
import type { TextBuffer } from './TextBuffer';
import type {
  CompletionList,
  HostMessage,
  HoverInfo,
  SearchRequest,
  ViewCommand,
  ViewDiagnostic,
  ViewEvent,
  ViewMessage,
  ViewRequest,
} from './viewProtocol';

export interface TextDocument {
  path: string;
  buffer: TextBuffer;
}

/** What the view needs from code analysis. */
export interface LanguageProvider {
  getDiagnostics: (source: TextDocument) => ViewDiagnostic[];
  subscribeToDiagnostics: (listener: (path: string) => void) => Unsubscribe;
  getCompletions: (source: TextDocument, offset: number, trigger?: string) => Promise<CompletionList | null>;
  resolveCompletion: (source: TextDocument, optionId: number) => Promise<void>;
  getHover: (source: TextDocument, offset: number) => Promise<HoverInfo | null>;
}

interface Replica extends TextDocument {
  documentId: number;
  synchronizer: ChangeSynchronizer;
  unsubscribe: Unsubscribe;
}

/** The host's end of the link to the editor view. A document crosses it once; after that, only edits do. */
export class ViewConnection {
  readonly events = new Emitter<ViewEvent>();
  private readonly replicas = new Map<number, Replica>();
  private transport: ((message: HostMessage) => void) | null = null;
  private isViewReady = false;
  private lastDocumentId = 0;
  private searchRequest: SearchRequest | null = null;
  private shownDocumentId: number | null = null;

  constructor(
    private readonly session: EditorSession,
    private readonly language: LanguageProvider,
  ) {}

  /** Keeps the view up to date through `transport`, until the returned function is called. */
  connect(transport: (message: HostMessage) => void): Unsubscribe {
    this.transport = transport;
    const subscriptions = [
      this.session.store.subscribe(() => this.synchronizeTabs()),
      this.language.subscribeToDiagnostics((path) => {
        for (const replica of this.replicas.values()) {
          if (replica.path === path) this.sendDiagnostics(replica);
        }
      }),
    ];
    this.synchronizeTabs();
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      this.transport = null;
      this.forgetReplicas();
    };
  }

  /** Does nothing while the view is loading. It needs no queue, because `ready` sends the current state. */
  sendMessage(message: HostMessage): void {
    if (this.isViewReady) this.transport?.(message);
  }

  sendCommand(command: ViewCommand): void {
    this.sendMessage({ type: 'command', command });
  }

  setSearchRequest(request: SearchRequest | null): void {
    this.searchRequest = request;
    this.sendMessage({ type: 'search', request });
  }

  async handleMessage(message: ViewMessage | ViewRequest): Promise<CompletionList | HoverInfo | null> {
    if (message.type === 'ready') this.handleViewReady();
    else if (!('documentId' in message)) this.events.emit(message);
    else {
      const replica = this.replicas.get(message.documentId);
      if (replica) return this.handleDocumentMessage(replica, message);
    }
    return null;
  }

  private async handleDocumentMessage(
    replica: Replica,
    message: Extract<ViewMessage | ViewRequest, { documentId: number }>,
  ): Promise<CompletionList | HoverInfo | null> {
    switch (message.type) {
      case 'update':
        if (message.change) {
          replica.buffer.applyChanges(replica.synchronizer.receiveChange(message.change), 'view');
        }
        replica.buffer.setSelection(message.selection, 'view');
        return null;
      case 'resolveCompletion':
        await this.language.resolveCompletion(replica, message.optionId);
        return null;
      case 'complete':
        return this.language.getCompletions(replica, message.offset, message.triggerCharacter);
      case 'hover':
        return this.language.getHover(replica, message.offset);
    }
  }

  /** The view has loaded for the first time, or again after Android killed its render process. */
  private handleViewReady(): void {
    this.isViewReady = true;
    this.forgetReplicas();
    this.synchronizeTabs();
    this.setSearchRequest(this.searchRequest);
    this.events.emit({ type: 'focus', hasFocus: false });
  }

  private synchronizeTabs(): void {
    if (!this.isViewReady || !this.transport) return;
    const { tabs, activeTab } = this.session.store.getState();
    const documentId = (activeTab && this.getOrOpenReplica(activeTab)?.documentId) ?? null;
    if (documentId !== this.shownDocumentId) this.sendMessage({ type: 'show', documentId });
    this.shownDocumentId = documentId;

    for (const replica of this.replicas.values()) {
      if (tabs.some((tab) => isReplicaOf(replica, tab))) continue;
      replica.unsubscribe();
      this.replicas.delete(replica.documentId);
      this.sendMessage({ type: 'close', documentId: replica.documentId });
    }
  }

  private getOrOpenReplica(tab: EditorTab): Replica | null {
    if (tab.content.kind !== 'text') return null;
    const replica = [...this.replicas.values()].find((other) => isReplicaOf(other, tab));
    return replica ?? this.openReplica({ path: tab.path, buffer: tab.content.buffer }, tab.isReadOnly);
  }

  private openReplica({ path, buffer }: TextDocument, isReadOnly: boolean): Replica {
    const documentId = ++this.lastDocumentId;
    const synchronizer = new ChangeSynchronizer('host');
    const unsubscribe = buffer.events.subscribe((event) => {
      if (event.origin === 'view') return;
      this.sendMessage(
        event.kind === 'text'
          ? { type: 'change', documentId, change: synchronizer.sendChange(event.changes) }
          : { type: 'select', documentId, selection: buffer.selection },
      );
    });
    const replica = { path, buffer, documentId, synchronizer, unsubscribe };
    this.replicas.set(documentId, replica);

    const { selection } = buffer;
    const text = buffer.text.toString();
    this.sendMessage({
      type: 'open',
      snapshot: { documentId, fileName: basename(path), text, selection, isReadOnly },
    });
    this.sendDiagnostics(replica);
    return replica;
  }

  private sendDiagnostics(replica: Replica): void {
    const diagnostics = this.language.getDiagnostics(replica);
    this.sendMessage({ type: 'diagnostics', documentId: replica.documentId, diagnostics });
  }

  private forgetReplicas(): void {
    for (const replica of this.replicas.values()) replica.unsubscribe();
    this.replicas.clear();
    this.shownDocumentId = null;
  }
}

function isReplicaOf(replica: Replica, { path, content }: EditorTab): boolean {
  return replica.path === path && content.kind === 'text' && content.buffer === replica.buffer;
}
