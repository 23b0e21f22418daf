import ExternalLink from 'lucide-react-native/icons/external-link';
import Maximize from 'lucide-react-native/icons/maximize';
import Rows2 from 'lucide-react-native/icons/rows-2';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useTranslation } from 'react-i18next';

import type { MenuItem } from '@/components/overlays/MenuSheet';
import { useMenu } from '@/components/overlays/useMenu';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { showWorkspacePane } from '@/hooks/useWorkspacePane';
import { useWindowClass } from '@/theme/useWindowClass';

import { useErrorToast } from '../common/useErrorToast';

type Option = 'console' | 'browser' | 'tab' | 'split';

/** Returns the function that opens the preview's options. */
export function usePreviewMenu(projectId: string, webUrl: string | null, onOpenConsole: () => void) {
  const { t } = useTranslation('preview');
  const { platform, settings } = useServices();
  const menu = useMenu();
  const showError = useErrorToast();
  const isPhone = useWindowClass() === 'phone';
  const isSplit = useSetting('previewPlacement') === 'split';

  const items: MenuItem<Option>[] = [{ value: 'console', label: t('console.open'), icon: SquareTerminal }];
  if (webUrl !== null) items.push({ value: 'browser', label: t('openInBrowser'), icon: ExternalLink });
  if (isPhone && isSplit) items.push({ value: 'tab', label: t('showInTab'), icon: Maximize });
  if (isPhone && !isSplit) items.push({ value: 'split', label: t('showBelowCode'), icon: Rows2 });

  async function openMenu() {
    const option = await menu.open({ title: t('options'), items });
    if (option === 'console') onOpenConsole();
    if (option === 'browser' && webUrl !== null) await platform.systemShell.openUrl(webUrl);
    if (option === 'tab' || option === 'split') {
      showWorkspacePane(projectId, option === 'tab' ? 'preview' : 'code');
      await settings.updateSettings({ previewPlacement: option });
    }
  }

  return () => void openMenu().catch(showError);
}
