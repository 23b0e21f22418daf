import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Code from 'lucide-react-native/icons/code';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { TabBar } from '@/components/molecules/TabBar';
import { useProblemCount } from '@/hooks/useProblemCount';
import { showWorkspacePane, useWorkspacePane } from '@/hooks/useWorkspacePane';
import type { Project } from '@/services/projects/Project';
import { useWindowClass } from '@/theme/useWindowClass';

type Props = { project: Project };

/** The phone's tabs. They give their space to the key row while the keyboard is open. */
export function WorkspaceTabBar({ project }: Props) {
  const { t } = useTranslation('workspace');
  const { pane } = useWorkspacePane(project.id);
  const problemCount = useProblemCount(project);
  const isTablet = useWindowClass() === 'tablet';
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isTablet || isKeyboardVisible) return null;

  return (
    <TabBar
      shape="flat"
      value={pane}
      onChange={(selectedPane) => showWorkspacePane(project.id, selectedPane)}
      tabs={[
        { value: 'files', label: t('panes.files'), icon: FolderOpen },
        { value: 'code', label: t('panes.code'), icon: Code },
        { value: 'preview', label: t('panes.preview'), icon: Smartphone },
        { value: 'terminal', label: t('panes.terminal'), icon: SquareTerminal },
        { value: 'problems', label: t('panes.problems'), icon: CircleAlert, badgeCount: problemCount },
      ]}
    />
  );
}
