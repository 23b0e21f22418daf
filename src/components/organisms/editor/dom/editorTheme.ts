import { HighlightStyle, syntaxHighlighting } from '@codemirror/language';
import { EditorView } from '@codemirror/view';
import { tags } from '@lezer/highlight';

import type { ColorRole, Colors } from '@/theme/colors';
import { radii } from '@/theme/tokens';

export const EDITOR_FONTS = { mono: 'EditorMono', sans: 'EditorSans' };

const MONO_FONT = `${EDITOR_FONTS.mono}, monospace`;
const SANS_FONT = `${EDITOR_FONTS.sans}, sans-serif`;

/** The theme reads these variables, so a change of scheme or font size reconfigures nothing. */
export function createThemeVariables(colors: Colors, fontSize: number): Record<string, string> {
  const colorEntries = Object.entries(colors).map(([role, color]): [string, string] => [`--${role}`, color]);
  return { ...Object.fromEntries(colorEntries), '--fontSize': `${fontSize}px` };
}

function getColor(role: ColorRole): string {
  return `var(--${role})`;
}

function getTint(role: ColorRole, percentage: number): string {
  return `color-mix(in srgb, ${getColor(role)} ${percentage}%, transparent)`;
}

/** Draws a Lucide icon in the current text colour. */
function createIconStyle(pathData: string, size: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="black" stroke-width="1.75" stroke-linecap="round" stroke-linejoin="round"><path d="${pathData}"/></svg>`;
  const mask = `url("data:image/svg+xml,${encodeURIComponent(svg)}") center / contain no-repeat`;
  return { width: size, height: size, backgroundColor: 'currentColor', mask, WebkitMask: mask };
}

const CHEVRON_ICON = 'm6 9 6 6 6-6';
const BOX_ICON =
  'M21 8a2 2 0 0 0-1-1.73l-7-4a2 2 0 0 0-2 0l-7 4A2 2 0 0 0 3 8v8a2 2 0 0 0 1 1.73l7 4a2 2 0 0 0 2 0l7-4A2 2 0 0 0 21 16ZM3.3 7l8.7 5 8.7-5M12 22V12';

function createSeverityStyles(severity: string, role: ColorRole) {
  return {
    [`.cm-lintRange-${severity}`]: {
      backgroundImage: 'none',
      textDecoration: `underline wavy ${getColor(role)} 1px`,
      textDecorationSkipInk: 'none',
      textUnderlineOffset: '3px',
    },
    [`.cm-diagnostic-${severity}`]: { borderLeft: 'none', color: getColor(role) },
    [`.cm-lintPoint-${severity}:after`]: { borderBottomColor: getColor(role) },
  };
}

const textStyles = EditorView.theme({
  '&': {
    height: '100%',
    color: getColor('text'),
    backgroundColor: getColor('background'),
    fontSize: 'var(--fontSize)',
  },
  '&.cm-focused': { outline: 'none' },
  '.cm-scroller': {
    fontFamily: MONO_FONT,
    fontVariantLigatures: 'none',
    lineHeight: '1.7',
    scrollbarWidth: 'thin',
    scrollbarColor: `${getColor('surfaceStrong')} transparent`,
  },
  '.cm-content': { padding: '6px 0 96px', caretColor: getColor('highlight') },
  '.cm-line': { padding: '0 16px 0 1px' },
  '.cm-content ::selection': { backgroundColor: getTint('highlight', 30) },
  '.cm-activeLine, .cm-activeLineGutter': { backgroundColor: getColor('surface') },
  '.cm-activeLineGutter': { color: getColor('text') },
  '.cm-gutters': { border: 'none', color: getColor('textTertiary'), backgroundColor: getColor('background') },
  '.cm-lineNumbers .cm-gutterElement': { minWidth: 'calc(2ch + 10px)', padding: '0 0 0 10px' },
  '.cm-foldGutter .cm-gutterElement': { width: '18px', textAlign: 'center' },
  '.cm-foldGutter .cm-foldMarker': {
    ...createIconStyle(CHEVRON_ICON, '12px'),
    display: 'inline-block',
    padding: '0',
    verticalAlign: 'middle',
    opacity: '0.6',
  },
  '.cm-foldGutter .cm-foldMarker-folded': {
    transform: 'rotate(-90deg)',
    color: getColor('highlight'),
    opacity: '1',
  },
  '.cm-foldPlaceholder': {
    margin: '0 4px',
    padding: '0 8px',
    border: 'none',
    borderRadius: '6px',
    color: getColor('highlight'),
    backgroundColor: getColor('highlightSoft'),
  },
  '&.cm-focused .cm-matchingBracket': { backgroundColor: getTint('highlight', 22), borderRadius: '2px' },
  '&.cm-focused .cm-nonmatchingBracket': { backgroundColor: getColor('dangerSoft') },
  '.cm-searchMatch': { backgroundColor: getTint('warning', 18), borderRadius: '2px' },
  '.cm-searchMatch.cm-searchMatch-selected': {
    backgroundColor: getTint('warning', 18),
    outline: `1.5px solid ${getColor('warning')}`,
  },
  '.cm-snippetField': { backgroundColor: getColor('highlightSoft') },
  '.cm-specialChar': { color: getColor('danger') },
  '.cm-panels.cm-panels-bottom': { border: 'none' },
  ...createSeverityStyles('error', 'danger'),
  ...createSeverityStyles('warning', 'warning'),
  ...createSeverityStyles('info', 'highlight'),
});

const popupStyles = EditorView.theme({
  '.cm-tooltip': {
    maxWidth: 'min(440px, calc(100vw - 24px))',
    overflow: 'hidden auto',
    border: `1px solid ${getColor('border')}`,
    borderRadius: `${radii.md}px`,
    backgroundColor: getColor('elevated'),
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.18)',
    font: `13px/18px ${SANS_FONT}`,
  },
  '&.cm-hasPopup .cm-tooltip-hover': { display: 'none' },
  '.cm-tooltip-section:not(:first-child)': { borderTop: `1px solid ${getColor('border')}` },
  '.cm-tooltip.cm-tooltip-autocomplete > ul': {
    width: 'min(340px, calc(100vw - 90px))',
    maxHeight: '198px',
    fontFamily: MONO_FONT,
    scrollbarWidth: 'none',
  },
  '.cm-tooltip.cm-tooltip-autocomplete > ul > li': {
    display: 'flex',
    alignItems: 'center',
    gap: '9px',
    height: '44px',
    padding: '0 12px',
  },
  '.cm-tooltip.cm-tooltip-autocomplete > ul > li[aria-selected]': {
    color: getColor('highlight'),
    backgroundColor: getColor('highlightSoft'),
  },
  '.cm-completionIcon': { ...createIconStyle(BOX_ICON, '15px'), flex: 'none', padding: '0', opacity: '1' },
  '.cm-completionLabel': { flex: '1 1 auto', overflow: 'hidden', textOverflow: 'ellipsis' },
  '.cm-completionDetail': {
    flex: '0 100 auto',
    overflow: 'hidden',
    textOverflow: 'ellipsis',
    color: getColor('textSecondary'),
    fontSize: '11px',
    fontStyle: 'normal',
  },
  '.cm-diagnostic': { margin: '0', padding: '10px 14px' },
  '.cm-infoCard': { maxHeight: '220px', overflowY: 'auto', whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' },
  '.cm-infoCard > div': { margin: '10px 14px' },
  '.cm-infoCard-signature': { color: getColor('syntaxType'), fontFamily: MONO_FONT },
  '.cm-infoCard-documentation': { color: getColor('textSecondary') },
  '.cm-cursorToolbar .cm-diagnostic': { borderBottom: `1px solid ${getColor('border')}` },
  '.cm-cursorToolbar-buttons': { display: 'flex', padding: '0 4px' },
  '.cm-cursorToolbar button': {
    flex: '1 0 auto',
    minWidth: '48px',
    height: '44px',
    padding: '0 12px',
    border: 'none',
    background: 'none',
    color: getColor('text'),
    font: 'inherit',
  },
  '.cm-cursorToolbar button:active': { backgroundColor: getColor('surfaceStrong') },
});

const syntaxStyles = HighlightStyle.define([
  { tag: [tags.keyword, tags.meta, tags.atom, tags.bool, tags.null], color: getColor('syntaxKeyword') },
  {
    tag: [tags.typeName, tags.className, tags.standard(tags.variableName), tags.propertyName, tags.link],
    color: getColor('syntaxType'),
  },
  { tag: [tags.string, tags.monospace, tags.url], color: getColor('syntaxString') },
  { tag: [tags.number, tags.attributeName, tags.escape], color: getColor('syntaxNumber') },
  { tag: [tags.comment, tags.processingInstruction], color: getColor('syntaxComment') },
  { tag: tags.heading, color: getColor('syntaxKeyword'), fontWeight: 'bold' },
  { tag: tags.strong, fontWeight: 'bold' },
  { tag: tags.emphasis, fontStyle: 'italic' },
]);

export const editorTheme = [textStyles, popupStyles, syntaxHighlighting(syntaxStyles)];
