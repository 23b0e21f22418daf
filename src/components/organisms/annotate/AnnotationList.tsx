import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/molecules/StateMessage';
import { ThumbnailGrid } from '@/components/organisms/canvas/ThumbnailGrid';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { showWorkspacePane } from '@/hooks/useWorkspacePane';
import { routes } from '@/routes';
import type { Annotation } from '@/services/annotations/AnnotationService';
import type { Project } from '@/services/projects/Project';

import { AnnotationThumbnail } from './AnnotationThumbnail';
import { getAnnotationRoute } from './getAnnotationRoute';

type Props = { project: Project; annotations: Annotation[] };

export function AnnotationList({ project, annotations }: Props) {
  const { t } = useTranslation('annotate');
  const services = useServices();
  const { formatRelativeTime } = useFormatters();
  const dialogs = useDialogs();
  const toast = useToast();
  const showError = useErrorToast();

  function openPreview() {
    showWorkspacePane(project.id, 'preview');
    router.dismissTo(routes.workspace(project.id));
  }

  async function deleteAnnotation(annotationId: string) {
    const isConfirmed = await dialogs.confirm({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('delete.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await services.annotations.deleteAnnotation(project, annotationId);
    toast.success(t('delete.done'));
  }

  if (annotations.length === 0) {
    return (
      <StateMessage
        icon={PenLine}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('openPreview'), icon: Smartphone, onPress: openPreview }}
      />
    );
  }

  const tiles = annotations.map((annotation) => {
    const { id, marks, createdAt } = annotation;
    const title = marks.find(({ note }) => note !== '')?.note ?? t('markCount', { count: marks.length });
    return {
      id,
      title,
      subtitle: formatRelativeTime(createdAt),
      thumbnail: <AnnotationThumbnail project={project} annotation={annotation} />,
      button: {
        icon: Trash2,
        label: t('delete.label', { name: title }),
        onPress: () => void deleteAnnotation(id).catch(showError),
      },
      onPress: () => router.navigate(getAnnotationRoute(project.id, id)),
    };
  });
  return <ThumbnailGrid tiles={tiles} />;
}
