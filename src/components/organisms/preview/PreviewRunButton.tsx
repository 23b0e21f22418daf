import Play from 'lucide-react-native/icons/play';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { usePreviewState } from '@/hooks/usePreviewState';
import { isAppRunning } from '@/services/preview/previewState';
import type { Project } from '@/services/projects/Project';

import { usePreviewActions } from './usePreviewActions';

type Props = { project: Project; onShowPreview: () => void };

/** The header's Run/Reload button. It calls `onShowPreview` when the preview pane should come into view. */
export function PreviewRunButton({ project, onShowPreview }: Props) {
  const { t } = useTranslation('preview');
  const { status } = usePreviewState(project.id);
  const { run, reload } = usePreviewActions(project);

  if (isAppRunning(status)) {
    return <IconButton variant="highlighted" icon={Zap} label={t('hotReload')} onPress={reload} />;
  }
  return (
    <IconButton
      variant="highlighted"
      icon={Play}
      label={t('run')}
      isBusy={status.phase === 'starting'}
      onPress={() => {
        onShowPreview();
        return run();
      }}
    />
  );
}
