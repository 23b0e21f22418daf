import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Hash from 'lucide-react-native/icons/hash';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import SaveAll from 'lucide-react-native/icons/save-all';
import Search from 'lucide-react-native/icons/search';
import TextWrap from 'lucide-react-native/icons/text-wrap';
import { basename } from 'pathe';
import { useTranslation } from 'react-i18next';

import { useMenu } from '@/components/overlays/useMenu';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { isDartFile } from '@/services/analysis/DocumentSynchronizer';
import type { ViewConnection } from '@/services/editor/ViewConnection';
import type { HostAction } from '@/services/editor/viewProtocol';
import type { Project } from '@/services/projects/Project';

const ITEMS = [
  { value: 'find', icon: Search },
  { value: 'goToLine', icon: Hash },
  { value: 'showCodeActions', icon: Lightbulb },
  { value: 'format', icon: ListIndentIncrease },
  { value: 'toggleWordWrap', icon: TextWrap },
  { value: 'foldAll', icon: ChevronsDownUp },
  { value: 'unfoldAll', icon: ChevronsUpDown },
  { value: 'saveAll', icon: SaveAll },
] as const;

/** Returns a function that opens the active file's menu. */
export function useEditorMenu(
  project: Project,
  connection: ViewConnection,
  runAction: (action: HostAction) => void,
) {
  const { t } = useTranslation('editor');
  const { editor } = useServices();
  const menu = useMenu();
  const isWordWrapEnabled = useSetting('isWordWrapEnabled');

  async function openMenu() {
    const { activeTab, tabs } = editor.getSession(project).store.getState();
    if (!activeTab) return;
    const isEditableDart = isDartFile(activeTab.path) && !activeTab.isReadOnly;
    const visibility: Partial<Record<HostAction | 'foldAll' | 'unfoldAll', boolean>> = {
      showCodeActions: isEditableDart,
      format: isEditableDart,
      saveAll: tabs.some((tab) => tab.isDirty),
    };
    const choice = await menu.open({
      title: basename(activeTab.path),
      items: ITEMS.filter(({ value }) => visibility[value] ?? true).map((item) => ({
        ...item,
        label:
          item.value === 'toggleWordWrap' && isWordWrapEnabled
            ? t('stopWrapping')
            : t(`actions.${item.value}`),
      })),
    });
    if (choice === 'foldAll' || choice === 'unfoldAll') connection.sendCommand(choice);
    else if (choice) runAction(choice);
  }

  return () => void openMenu();
}
