import { closeBracketsKeymap } from '@codemirror/autocomplete';
import { defaultKeymap, historyKeymap, indentLess } from '@codemirror/commands';
import { foldKeymap } from '@codemirror/language';
import { findNext, findPrevious, searchPanelOpen } from '@codemirror/search';
import type { Extension } from '@codemirror/state';
import { type Command, keymap } from '@codemirror/view';

import type { HostAction } from '@/services/editor/viewProtocol';

import { pressTab } from './viewCommands';
import type { HostLink } from './viewOptions';

const actionsByKey: Record<string, HostAction> = {
  'Mod-s': 'save',
  'Mod-Shift-s': 'saveAll',
  'Mod-w': 'closeTab',
  'Mod-PageDown': 'nextTab',
  'Mod-PageUp': 'previousTab',
  'Mod-f': 'find',
  'Mod-h': 'find',
  'Mod-g': 'goToLine',
  'Alt-z': 'toggleWordWrap',
  'Mod-.': 'showCodeActions',
  'Alt-Enter': 'showCodeActions',
  F12: 'goToDefinition',
  'Mod-b': 'goToDefinition',
  'Shift-Alt-f': 'format',
};

export function createShortcuts(host: HostLink): Extension {
  function createCommand(action: HostAction): Command {
    return () => {
      host.sendMessage({ type: 'action', action });
      return true;
    };
  }
  return keymap.of([
    ...Object.entries(actionsByKey).map(([key, action]) => ({ key, run: createCommand(action) })),
    { key: 'Escape', run: (view) => searchPanelOpen(view.state) && createCommand('closeFind')(view) },
    { key: 'F3', run: whileSearching(findNext), shift: whileSearching(findPrevious) },
    { key: 'Tab', run: pressTab, shift: indentLess },
    ...closeBracketsKeymap,
    ...defaultKeymap,
    ...historyKeymap,
    ...foldKeymap,
  ]);
}

function whileSearching(command: Command): Command {
  return (view) => searchPanelOpen(view.state) && command(view);
}
