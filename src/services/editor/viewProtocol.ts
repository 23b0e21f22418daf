// The messages between React Native (the host) and the editor's WebView (the view). They travel as JSON.
import type { SerializedChange } from './ChangeSynchronizer';
import type { TextSelection } from './TextBuffer';

/** Runs inside the view. */
export type ViewCommand =
  | 'focus'
  | 'blur'
  | 'indent'
  | 'outdent'
  | 'undo'
  | 'redo'
  | 'cursorLeft'
  | 'cursorRight'
  | 'cursorUp'
  | 'cursorDown'
  | 'toggleComment'
  | 'foldAll'
  | 'unfoldAll'
  | 'findNext'
  | 'findPrevious'
  | 'replaceNext'
  | 'replaceAll';

/** Runs in the host, when a shortcut or the cursor toolbar asks for it. */
export type HostAction =
  | 'save'
  | 'saveAll'
  | 'closeTab'
  | 'nextTab'
  | 'previousTab'
  | 'find'
  | 'closeFind'
  | 'goToLine'
  | 'toggleWordWrap'
  | 'showCodeActions'
  | 'goToDefinition'
  | 'format';

export interface SearchRequest {
  search: string;
  replace: string;
  caseSensitive: boolean;
  regexp: boolean;
}

/** Counting stops here, so that a search stays quick in a large file. */
export const MAX_MATCH_COUNT = 1000;

export interface SearchResult {
  matchCount: number;
  /** 1-based. 0 when no match is selected. */
  matchNumber: number;
}

export interface ViewDiagnostic {
  from: number;
  to: number;
  severity: 'error' | 'warning' | 'info';
  message: string;
}

export interface CompletionOption {
  /** Identifies the option in a `resolveCompletion` request. */
  id: number;
  label: string;
  filterText: string;
  detail: string;
  insertText: string;
  /** Whether `insertText` has `${1:placeholder}` fields. */
  isSnippet: boolean;
}

export interface CompletionList {
  from: number;
  /** Best first. */
  options: CompletionOption[];
  isIncomplete: boolean;
}

export interface HoverInfo {
  signature: string;
  documentation: string;
}

export interface DocumentSnapshot {
  /** New for each `open`, so that a message for an earlier replica is ignored. */
  documentId: number;
  fileName: string;
  text: string;
  selection: TextSelection;
  isReadOnly: boolean;
}

export type HostMessage =
  | { type: 'open'; snapshot: DocumentSnapshot }
  | { type: 'show'; documentId: number | null }
  | { type: 'close'; documentId: number }
  | { type: 'change'; documentId: number; change: SerializedChange }
  | { type: 'select'; documentId: number; selection: TextSelection }
  | { type: 'diagnostics'; documentId: number; diagnostics: ViewDiagnostic[] }
  | { type: 'command'; command: ViewCommand }
  | { type: 'insert'; text: string }
  | { type: 'search'; request: SearchRequest | null };

/** What the view reports for the native controls around it. */
export type ViewEvent =
  | { type: 'focus'; hasFocus: boolean }
  | { type: 'action'; action: HostAction }
  | { type: 'searchResult'; result: SearchResult };

export type ViewMessage =
  | { type: 'ready' }
  | { type: 'update'; documentId: number; change: SerializedChange | null; selection: TextSelection }
  | { type: 'resolveCompletion'; documentId: number; optionId: number }
  | ViewEvent;

export interface ViewResults {
  complete: CompletionList | null;
  hover: HoverInfo | null;
}

/** A message that the host answers with the matching member of `ViewResults`. */
export interface ViewRequest<Type extends keyof ViewResults = keyof ViewResults> {
  type: Type;
  documentId: number;
  offset: number;
  triggerCharacter?: string;
}
