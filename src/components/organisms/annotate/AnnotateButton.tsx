import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { usePreviewState } from '@/hooks/usePreviewState';
import { useServices } from '@/hooks/useServices';
import { routes } from '@/routes';
import type { Project } from '@/services/projects/Project';

import { getAnnotationRoute } from './getAnnotationRoute';

type Props = { project: Project; size: 'small' | 'medium' };

/** Annotates the running app, or opens the saved annotations when none runs. */
export function AnnotateButton({ project, size }: Props) {
  const { t } = useTranslation('preview');
  const { annotations } = useServices();
  const { isAppResponding } = usePreviewState(project.id);
  const showError = useErrorToast();

  // The capture comes before the navigation, because a covered preview has no surface to draw on.
  async function openAnnotate() {
    router.navigate(
      isAppResponding
        ? getAnnotationRoute(project.id, await annotations.captureAnnotation(project))
        : routes.projectPage(project.id, 'annotate'),
    );
  }

  return (
    <IconButton
      size={size}
      icon={PenLine}
      label={t('annotate')}
      onPress={() => openAnnotate().catch(showError)}
    />
  );
}
