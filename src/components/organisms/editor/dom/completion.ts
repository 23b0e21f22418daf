import {
  autocompletion,
  type Completion,
  CompletionContext,
  type CompletionResult,
  completionStatus,
  insertCompletionText,
  pickedCompletion,
  snippet,
} from '@codemirror/autocomplete';
import { type EditorState, type Extension, Prec } from '@codemirror/state';
import { EditorView, type ViewUpdate } from '@codemirror/view';

import type { CompletionOption } from '@/services/editor/viewProtocol';

import type { HostLink } from './viewOptions';

const IDENTIFIER = /^[\w$]*$/;

export function createCompletion(host: HostLink): Extension {
  const prefetches = new WeakMap<EditorState, Promise<CompletionResult | null>>();

  /** CodeMirror asks from a timer, which the browser holds back until it has painted the keystroke. */
  function prefetchCompletions({ state, startState, docChanged }: ViewUpdate) {
    if (!docChanged || completionStatus(state) !== 'pending' || completionStatus(startState) === 'pending')
      return;
    prefetches.set(
      state,
      getCompletions(new CompletionContext(state, state.selection.main.from, false), host),
    );
  }

  const completion = autocompletion({
    override: [
      (context) => (!context.explicit && prefetches.get(context.state)) || getCompletions(context, host),
    ],
    // The default of 100 ms would be most of the time that a completion takes.
    activateOnTypingDelay: 0,
    maxRenderedOptions: 16,
  });
  return [
    completion,
    // Last, so that the host has received the edit before the request.
    Prec.lowest(EditorView.updateListener.of(prefetchCompletions)),
    EditorView.updateListener.of(makeListFocusable),
  ];
}

/** WCAG asks that a scrolling region can take the keyboard focus, and CodeMirror has no option for it. */
function makeListFocusable({ state, view }: ViewUpdate): void {
  if (completionStatus(state)) view.dom.querySelector('[role=listbox]')?.setAttribute('tabindex', '0');
}

async function getCompletions(context: CompletionContext, host: HostLink): Promise<CompletionResult | null> {
  const triggerCharacter = context.matchBefore(/\.$/)?.text;
  const isInIdentifier = /^[A-Za-z_$]/.test(context.matchBefore(/[\w$]+$/)?.text ?? '');
  if (context.state.readOnly || !(context.explicit || isInIdentifier || triggerCharacter)) return null;

  const list = await host.sendRequest({ type: 'complete', offset: context.pos, triggerCharacter });
  if (!list) return null;
  return {
    from: list.from,
    options: list.options.map((option, index) => createOption(option, index, host)),
    validFor: list.isIncomplete ? undefined : IDENTIFIER,
  };
}

function createOption(option: CompletionOption, index: number, host: HostLink): Completion {
  return {
    label: option.filterText,
    displayLabel: option.label,
    detail: option.detail,
    sortText: String(index).padStart(4, '0'),
    apply: (view, completion, from, to) => {
      if (option.isSnippet) {
        // The server indents the later lines, and so does `snippet`.
        const indentation = /^\s*/.exec(view.state.doc.lineAt(from).text)?.[0] ?? '';
        snippet(option.insertText.replaceAll(`\n${indentation}`, '\n'))(view, completion, from, to);
      } else {
        const insertion = insertCompletionText(view.state, option.insertText, from, to);
        view.dispatch({ ...insertion, annotations: pickedCompletion.of(completion) });
      }
      host.sendMessage({ type: 'resolveCompletion', documentId: host.documentId, optionId: option.id });
    },
  };
}
