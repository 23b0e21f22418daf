import { type Diagnostic, forEachDiagnostic } from '@codemirror/lint';
import { type EditorState, type Extension, StateEffect, StateField } from '@codemirror/state';
import { EditorView, showTooltip, type Tooltip } from '@codemirror/view';

import type { HostAction } from '@/services/editor/viewProtocol';

import { createInfoCard, createTextElement } from './hover';
import { type HostLink, viewOptions } from './viewOptions';

/** Clears Android's selection handles. Its own Cut and Copy menu sits above the selection. */
const HANDLE_CLEARANCE_PX = 26;

const setPopup = StateEffect.define<Tooltip | null>();

/** The toolbar or the information card. Typing or moving the cursor closes it. */
const popupField = StateField.define<Tooltip | null>({
  create: () => null,
  update(popup, transaction) {
    for (const effect of transaction.effects) if (effect.is(setPopup)) return effect.value;
    return transaction.docChanged || transaction.selection ? null : popup;
  },
  provide: (field) => [
    showTooltip.from(field),
    // The theme hides the mouse's hover card meanwhile, since it says the same.
    EditorView.editorAttributes.from(field, (popup) => ({ class: popup ? 'cm-hasPopup' : '' })),
  ],
});

/** Offers the analyzer's commands after a tap on a word or a problem, or a long press that selects text. */
export function createCursorToolbar(host: HostLink): Extension {
  function scheduleToolbar(_event: Event, view: EditorView) {
    // The browser reports the new selection after the event.
    setTimeout(() => showToolbar(view, host), 50);
  }
  return [
    popupField,
    EditorView.domEventObservers({ click: scheduleToolbar, contextmenu: scheduleToolbar }),
    EditorView.focusChangeEffect.of((_state, hasFocus) => (hasFocus ? null : setPopup.of(null))),
  ];
}

function showToolbar(view: EditorView, host: HostLink): void {
  const { state } = view;
  const { empty, head, to } = state.selection.main;
  const hasTarget = !empty || state.wordAt(head) !== null || findDiagnostic(state, head) !== null;
  if (!hasTarget || !view.hasFocus || !state.facet(viewOptions)?.isAnalysisRunning) return;
  const create = () => ({ dom: createToolbar(view, host), offset: { x: -48, y: HANDLE_CLEARANCE_PX } });
  view.dispatch({ effects: setPopup.of({ pos: to, create }) });
}

function createToolbar(view: EditorView, host: HostLink): HTMLElement {
  const { readOnly, selection } = view.state;
  const labels = view.state.facet(viewOptions)?.labels;
  const container = createTextElement('div', 'cm-cursorToolbar', '');
  if (!labels) return container;

  function createButton(label: string, onPress: () => unknown) {
    const button = createTextElement('button', '', label);
    button.addEventListener('click', onPress);
    return button;
  }
  function createActionButton(label: string, action: HostAction) {
    return createButton(label, () => {
      view.dispatch({ effects: setPopup.of(null) });
      host.sendMessage({ type: 'action', action });
    });
  }

  const buttons = createTextElement('div', 'cm-cursorToolbar-buttons', '');
  Object.assign(buttons, { role: 'toolbar', ariaLabel: labels.toolbar });
  if (!readOnly) buttons.append(createActionButton(labels.actions, 'showCodeActions'));
  buttons.append(
    createButton(labels.info, () => showInfo(view, host, labels.noInfo)),
    createActionButton(labels.definition, 'goToDefinition'),
  );
  if (!readOnly) buttons.append(createActionButton(labels.format, 'format'));

  const diagnostic = findDiagnostic(view.state, selection.main.head);
  if (diagnostic) {
    container.append(
      createTextElement('div', `cm-diagnostic cm-diagnostic-${diagnostic.severity}`, diagnostic.message),
    );
  }
  container.append(buttons);
  // Keeps the focus, and with it the keyboard and the selection.
  container.addEventListener('mousedown', (event) => event.preventDefault());
  return container;
}

async function showInfo(view: EditorView, host: HostLink, fallbackText: string): Promise<void> {
  const { doc, selection } = view.state;
  const offset = selection.main.from;
  const info = await host.sendRequest({ type: 'hover', offset });
  if (view.state.doc !== doc || !view.state.selection.eq(selection)) return;
  const create = () => ({ dom: createInfoCard(info ?? { signature: '', documentation: fallbackText }) });
  view.dispatch({ effects: setPopup.of({ pos: offset, create }) });
}

function findDiagnostic(state: EditorState, offset: number): Diagnostic | null {
  const diagnostics: Diagnostic[] = [];
  forEachDiagnostic(state, (diagnostic, from, to) => {
    if (from <= offset && offset <= to) diagnostics.push(diagnostic);
  });
  return diagnostics.find(({ severity }) => severity === 'error') ?? diagnostics[0] ?? null;
}
