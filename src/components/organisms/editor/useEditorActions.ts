import { basename } from 'pathe';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useServices } from '@/hooks/useServices';
import type { EditorTab } from '@/services/editor/TabSet';
import type { TextDocument } from '@/services/editor/ViewConnection';
import type { HostAction } from '@/services/editor/viewProtocol';
import type { Project } from '@/services/projects/Project';

import { useCodeCommands } from './useCodeCommands';

interface PaneControls {
  openFind: () => void;
  closeFind: () => void;
  focusCode: () => void;
}

/** What the shortcuts, the menu, the key row and the cursor toolbar do. Failures show as toasts. */
export function useEditorActions(project: Project, pane: PaneControls) {
  const { t } = useTranslation('editor');
  const { editor, settings } = useServices();
  const dialogs = useDialogs();
  const showError = useErrorToast();
  const codeCommands = useCodeCommands(project);
  const session = editor.getSession(project);

  /** The banner above the code reports a conflict or a failed write, and stays until it is resolved. */
  async function saveTab({ path }: EditorTab): Promise<boolean> {
    const [result] = await Promise.allSettled([session.saveFile(path)]);
    return result.status === 'fulfilled';
  }

  async function closeTab(tab: EditorTab) {
    if (tab.isDirty) {
      const choice = await dialogs.choose({
        title: t('closeDialog.title', { name: basename(tab.path) }),
        message: t('closeDialog.message'),
        choices: [
          { value: 'save', label: t('actions.save'), variant: 'primary' },
          { value: 'discard', label: t('closeDialog.discard'), variant: 'danger' },
        ],
      });
      if (choice === null || (choice === 'save' && !(await saveTab(tab)))) return;
    }
    await session.closeTabs(tab.path);
  }

  function switchTab(tab: EditorTab, step: number) {
    const { tabs } = session.store.getState();
    session.activateTab((tabs.at((tabs.indexOf(tab) + step) % tabs.length) ?? tab).path);
  }

  async function goToLine({ buffer }: TextDocument) {
    const hint = t('goToLine.hint', { lineCount: buffer.text.lines });
    // NFKC turns the full-width digits of a Japanese keyboard into ASCII.
    const parseLineNumber = (text: string) => Number(text.normalize('NFKC'));
    const isValid = (line: number) => Number.isInteger(line) && line >= 1 && line <= buffer.text.lines;
    const answer = await dialogs.prompt({
      title: t('actions.goToLine'),
      label: t('goToLine.label'),
      confirmLabel: t('goToLine.confirm'),
      hint,
      keyboardType: 'number-pad',
      validate: (text) => (isValid(parseLineNumber(text)) ? undefined : hint),
    });
    if (answer === null) return;
    buffer.moveCursor(parseLineNumber(answer));
    pane.focusCode();
  }

  const handlers: Record<HostAction, (tab: EditorTab, source: TextDocument) => unknown> = {
    save: saveTab,
    saveAll: () => session.saveAll(),
    closeTab,
    nextTab: (tab) => switchTab(tab, 1),
    previousTab: (tab) => switchTab(tab, -1),
    find: pane.openFind,
    closeFind: () => {
      pane.closeFind();
      pane.focusCode();
    },
    goToLine: (_tab, source) => goToLine(source),
    toggleWordWrap: () =>
      settings.updateSettings({ isWordWrapEnabled: !settings.store.getState().isWordWrapEnabled }),
    showCodeActions: (tab, source) => tab.isReadOnly || codeCommands.showCodeActions(source),
    goToDefinition: (_tab, source) => codeCommands.showDefinition(source),
    format: (tab, source) => tab.isReadOnly || codeCommands.formatCode(source),
  };

  async function runHandler(action: HostAction) {
    const tab = session.store.getState().activeTab;
    if (tab?.content.kind === 'text')
      await handlers[action](tab, { path: tab.path, buffer: tab.content.buffer });
  }

  return {
    runAction: (action: HostAction) => void runHandler(action).catch(showError),
    closeTab: (tab: EditorTab) => void closeTab(tab).catch(showError),
  };
}
