import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Hammer from 'lucide-react-native/icons/hammer';
import PanelBottom from 'lucide-react-native/icons/panel-bottom';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import PanelRight from 'lucide-react-native/icons/panel-right';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/atoms/Button';
import { Divider } from '@/components/atoms/Divider';
import { IconButton } from '@/components/atoms/IconButton';
import { ScreenHeader } from '@/components/molecules/ScreenHeader';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { PreviewRunButton } from '@/components/organisms/preview/PreviewRunButton';
import { useServices } from '@/hooks/useServices';
import { showWorkspacePane } from '@/hooks/useWorkspacePane';
import { routes } from '@/routes';
import type { Project } from '@/services/projects/Project';
import { useWindowClass } from '@/theme/useWindowClass';

import { BranchButton } from './BranchButton';
import { useWorkspaceMenu } from './useWorkspaceMenu';

type Props = { project: Project };

const paneToggles = [
  { setting: 'isFilesPaneOpen', icon: PanelLeft },
  { setting: 'isBottomPaneOpen', icon: PanelBottom },
  { setting: 'isPreviewPaneOpen', icon: PanelRight },
] as const;

/** Below this width, in dp at 100% text size, the Build button's label would crowd out the project's name. */
const MIN_WIDTH_FOR_BUILD_LABEL = 380;

export function WorkspaceHeader({ project }: Props) {
  const { t } = useTranslation('workspace');
  const { settings } = useServices();
  const currentSettings = useStore(settings.store);
  const isTablet = useWindowClass() === 'tablet';
  const { width, fontScale } = useWindowDimensions();
  const openMenu = useWorkspaceMenu(project);
  const showError = useErrorToast();
  const openBuild = () => router.navigate(routes.projectPage(project.id, 'build'));

  function showPreview() {
    if (isTablet) settings.updateSettings({ isPreviewPaneOpen: true }).catch(showError);
    else showWorkspacePane(project.id, currentSettings.previewPlacement === 'split' ? 'code' : 'preview');
  }

  return (
    <View>
      <ScreenHeader
        title={project.name}
        subtitle={<BranchButton project={project} />}
        actions={
          <>
            {isTablet &&
              paneToggles.map(({ setting, icon }) => (
                <IconButton
                  key={setting}
                  icon={icon}
                  color={currentSettings[setting] ? 'text' : 'textTertiary'}
                  label={t(`toggle.${setting}`)}
                  onPress={() =>
                    settings.updateSettings({ [setting]: !currentSettings[setting] }).catch(showError)
                  }
                />
              ))}
            <PreviewRunButton project={project} onShowPreview={showPreview} />
            {width / fontScale >= MIN_WIDTH_FOR_BUILD_LABEL ? (
              <Button size="small" icon={Hammer} label={t('build')} onPress={openBuild} />
            ) : (
              <IconButton variant="filled" icon={Hammer} label={t('build')} onPress={openBuild} />
            )}
            <IconButton
              size="small"
              icon={EllipsisVertical}
              label={t('menu.open')}
              onPress={() => void openMenu()}
            />
          </>
        }
      />
      {isTablet && <Divider />}
    </View>
  );
}
