import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AnnotationEditor } from '@/components/organisms/annotate/AnnotationEditor';
import { DocumentScreen } from '@/components/organisms/canvas/DocumentScreen';
import { useOpenAnnotation } from '@/hooks/useAnnotations';
import { useRouteProject } from '@/hooks/useRouteProject';

export default function AnnotationRoute() {
  const { t } = useTranslation('annotate');
  const project = useRouteProject();
  const { annotationId } = useLocalSearchParams<{ annotationId: string }>();
  return (
    <DocumentScreen title={t('title')} query={useOpenAnnotation(project, annotationId)}>
      {(annotation) => <AnnotationEditor project={project} annotation={annotation} />}
    </DocumentScreen>
  );
}
