import {
  acceptCompletion,
  insertBracket,
  moveCompletionSelection,
  nextSnippetField,
} from '@codemirror/autocomplete';
import {
  cursorCharLeft,
  cursorCharRight,
  cursorLineDown,
  cursorLineUp,
  indentLess,
  indentMore,
  redo,
  toggleComment,
  undo,
} from '@codemirror/commands';
import { foldAll, unfoldAll } from '@codemirror/language';
import { findNext, findPrevious, replaceAll, replaceNext } from '@codemirror/search';
import type { Command, EditorView } from '@codemirror/view';

import type { ViewCommand } from '@/services/editor/viewProtocol';

export const pressTab: Command = (view) =>
  acceptCompletion(view) || nextSnippetField(view) || indentMore(view);

/** These come from the key row, and leave the focus in the editor. */
const editingCommands = {
  focus: () => true,
  indent: pressTab,
  outdent: indentLess,
  undo,
  redo,
  cursorLeft: cursorCharLeft,
  cursorRight: cursorCharRight,
  cursorUp: (view) => moveCompletionSelection(false)(view) || cursorLineUp(view),
  cursorDown: (view) => moveCompletionSelection(true)(view) || cursorLineDown(view),
  toggleComment,
} satisfies Partial<Record<ViewCommand, Command>>;

const commands: Record<ViewCommand, Command> = {
  ...editingCommands,
  blur: (view) => {
    view.contentDOM.blur();
    return true;
  },
  foldAll,
  unfoldAll,
  findNext,
  findPrevious,
  replaceNext,
  replaceAll,
};

export function runViewCommand(view: EditorView, command: ViewCommand): void {
  if (command in editingCommands) view.focus();
  commands[command](view);
}

/** Types `text` as a keyboard would, closing brackets and quotes. */
export function insertText(view: EditorView, text: string): void {
  const { state } = view;
  view.focus();
  if (state.readOnly) return;
  view.dispatch(
    insertBracket(state, text) ??
      state.update(state.replaceSelection(text), { userEvent: 'input.type', scrollIntoView: true }),
  );
}
