import { closeBrackets } from '@codemirror/autocomplete';
import { history } from '@codemirror/commands';
import { bracketMatching, foldGutter, indentOnInput, indentUnit } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  highlightSpecialChars,
  lineNumbers,
  tooltips,
} from '@codemirror/view';

import { createCompletion } from './completion';
import { createCursorToolbar } from './cursorToolbar';
import { editorTheme } from './editorTheme';
import { createHover } from './hover';
import { keepCursorVisible } from './keepCursorVisible';
import { getLanguage } from './languages';
import { createSearch } from './search';
import { createShortcuts } from './shortcuts';
import { type HostLink, type ViewOptions, viewOptions } from './viewOptions';

const TOOLTIP_MARGIN_PX = 6;

/** The selection is the browser's own, not `drawSelection`, so that Android's handles and menu work. */
export function createExtensions(fileName: string, host: HostLink): Extension {
  return [
    lineNumbers(),
    foldGutter({ markerDOM: createFoldMarker }),
    highlightActiveLine(),
    highlightActiveLineGutter(),
    highlightSpecialChars(),
    history(),
    indentUnit.of('  '),
    indentOnInput(),
    bracketMatching(),
    closeBrackets(),
    keepCursorVisible,
    tooltips({ tooltipSpace: getTooltipSpace }),
    getLanguage(fileName),
    fileName.endsWith('.dart') ? [createCompletion(host), createHover(host), createCursorToolbar(host)] : [],
    createSearch(host),
    createShortcuts(host),
    editorTheme,
  ];
}

export function createOptionExtensions(options: ViewOptions): Extension {
  return [
    viewOptions.of(options),
    options.isWordWrapEnabled ? EditorView.lineWrapping : [],
    EditorView.contentAttributes.of({ 'aria-label': options.labels.content, tabindex: '0' }),
  ];
}

function createFoldMarker(isOpen: boolean): HTMLElement {
  const marker = document.createElement('span');
  marker.className = isOpen ? 'cm-foldMarker' : 'cm-foldMarker cm-foldMarker-folded';
  return marker;
}

function getTooltipSpace(view: EditorView) {
  const { top, bottom, left, right } = view.dom.getBoundingClientRect();
  return { top, bottom, left: left + TOOLTIP_MARGIN_PX, right: right - TOOLTIP_MARGIN_PX };
}
