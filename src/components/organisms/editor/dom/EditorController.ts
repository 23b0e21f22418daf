import { isolateHistory } from '@codemirror/commands';
import { setDiagnostics } from '@codemirror/lint';
import {
  Annotation,
  Compartment,
  EditorState,
  type StateEffect,
  Text,
  type Transaction,
  type TransactionSpec,
} from '@codemirror/state';
import { EditorView, type ViewUpdate } from '@codemirror/view';

import { ChangeSynchronizer, type SerializedChange } from '@/services/editor/ChangeSynchronizer';
import type { TextSelection } from '@/services/editor/TextBuffer';
import type {
  DocumentSnapshot,
  HostMessage,
  SearchRequest,
  ViewDiagnostic,
} from '@/services/editor/viewProtocol';

import { createExtensions, createOptionExtensions } from './createExtensions';
import { applySearchRequest } from './search';
import { insertText, runViewCommand } from './viewCommands';
import { HostLink, type PostMessage, type ViewOptions } from './viewOptions';

/** Marks a transaction that the host sent, which must not be echoed back. */
const fromHost = Annotation.define<true>();

interface Replica {
  host: HostLink;
  synchronizer: ChangeSynchronizer;
  /** Out of date while the replica is shown; the view has its state then. */
  state: EditorState;
  scrollEffect: StateEffect<unknown>;
}

/** One CodeMirror view, with a state, and thus an undo history, for each open document. */
export class EditorController {
  private readonly view: EditorView;
  private readonly replicas = new Map<number, Replica>();
  private readonly optionsCompartment = new Compartment();
  private shownReplica: Replica | undefined;
  private searchRequest: SearchRequest | null = null;

  constructor(
    parent: HTMLElement,
    private options: ViewOptions,
    private readonly postMessage: PostMessage,
  ) {
    this.view = new EditorView({ parent, state: createBlankState() });
  }

  announceReady(): void {
    void this.postMessage({ type: 'ready' });
  }

  destroy(): void {
    this.view.destroy();
  }

  setOptions(options: ViewOptions): void {
    this.options = options;
    this.view.dispatch({ effects: this.optionsCompartment.reconfigure(createOptionExtensions(options)) });
    this.view.requestMeasure();
  }

  handleMessage(message: HostMessage): void {
    switch (message.type) {
      case 'open':
        this.openDocument(message.snapshot);
        break;
      case 'show':
        this.showDocument(message.documentId);
        break;
      case 'close':
        this.replicas.delete(message.documentId);
        break;
      case 'change':
        this.applyChange(message.documentId, message.change);
        break;
      case 'select':
        this.revealSelection(message.documentId, message.selection);
        break;
      case 'diagnostics':
        this.showDiagnostics(message.documentId, message.diagnostics);
        break;
      case 'command':
        runViewCommand(this.view, message.command);
        break;
      case 'insert':
        insertText(this.view, message.text);
        break;
      case 'search':
        this.searchRequest = message.request;
        applySearchRequest(this.view, message.request, { selectsMatch: true });
        break;
    }
  }

  private openDocument({ documentId, fileName, text, selection, isReadOnly }: DocumentSnapshot): void {
    const host = new HostLink(this.postMessage, documentId);
    const synchronizer = new ChangeSynchronizer('view');
    const state = EditorState.create({
      // Split here: CodeMirror would also split at the carriage returns that a mixed file keeps.
      doc: Text.of(text.split('\n')),
      selection,
      extensions: [
        createExtensions(fileName, host),
        EditorState.readOnly.of(isReadOnly),
        // Not in the compartment: new phrases make CodeMirror rebuild the view, which ends text composition.
        EditorState.phrases.of(this.options.phrases),
        this.optionsCompartment.of([]),
        EditorView.updateListener.of((update) => reportUpdate(update, host, synchronizer)),
      ],
    });
    this.replicas.set(documentId, { host, synchronizer, state, scrollEffect: createRevealEffect(selection) });
  }

  private showDocument(documentId: number | null): void {
    const { view, shownReplica } = this;
    if (shownReplica) Object.assign(shownReplica, { state: view.state, scrollEffect: view.scrollSnapshot() });
    const replica = documentId === null ? undefined : this.replicas.get(documentId);
    this.shownReplica = replica;
    view.setState(replica?.state ?? createBlankState());
    if (!replica) {
      void this.postMessage({ type: 'focus', hasFocus: false });
      return;
    }
    this.setOptions(this.options);
    applySearchRequest(view, this.searchRequest, { selectsMatch: false });
    view.dispatch({ effects: replica.scrollEffect });
  }

  private applyChange(documentId: number, change: SerializedChange): void {
    this.updateDocument(documentId, (_state, { synchronizer }) => ({
      changes: synchronizer.receiveChange(change),
      annotations: isolateHistory.of('full'),
    }));
  }

  private showDiagnostics(documentId: number, diagnostics: ViewDiagnostic[]): void {
    // The user may have shortened the text while the message was on its way.
    this.updateDocument(documentId, (state) =>
      setDiagnostics(
        state,
        diagnostics.filter(({ to }) => to <= state.doc.length),
      ),
    );
  }

  private revealSelection(documentId: number, { anchor, head }: TextSelection): void {
    this.updateDocument(documentId, ({ doc }, replica) => {
      const selection = { anchor: Math.min(anchor, doc.length), head: Math.min(head, doc.length) };
      replica.scrollEffect = createRevealEffect(selection);
      return { selection, effects: replica.scrollEffect };
    });
  }

  private updateDocument(
    documentId: number,
    createSpec: (state: EditorState, replica: Replica) => TransactionSpec,
  ): void {
    const replica = this.replicas.get(documentId);
    if (!replica) return;
    const isShown = replica === this.shownReplica;
    const state = isShown ? this.view.state : replica.state;
    const transaction = state.update(createSpec(state, replica), {
      annotations: fromHost.of(true),
      filter: false,
    });
    if (isShown) this.view.dispatch(transaction);
    else updateHiddenReplica(replica, transaction);
  }
}

function createBlankState(): EditorState {
  return EditorState.create({
    extensions: [
      EditorState.readOnly.of(true),
      EditorView.editable.of(false),
      EditorView.editorAttributes.of({ style: 'visibility: hidden' }),
    ],
  });
}

function createRevealEffect({ head }: TextSelection): StateEffect<unknown> {
  return EditorView.scrollIntoView(head, { y: 'center' });
}

function updateHiddenReplica(replica: Replica, { state, changes }: Transaction): void {
  replica.state = state;
  replica.scrollEffect = replica.scrollEffect.map(changes) ?? createRevealEffect(state.selection.main);
}

function reportUpdate(update: ViewUpdate, host: HostLink, synchronizer: ChangeSynchronizer): void {
  if (update.focusChanged) host.sendMessage({ type: 'focus', hasFocus: update.view.hasFocus });
  for (const transaction of update.transactions) {
    const { docChanged, changes, selection, newSelection } = transaction;
    if (transaction.annotation(fromHost) || (!docChanged && !selection)) continue;
    host.sendMessage({
      type: 'update',
      documentId: host.documentId,
      change: docChanged ? synchronizer.sendChange(changes) : null,
      selection: { anchor: newSelection.main.anchor, head: newSelection.main.head },
    });
  }
}
