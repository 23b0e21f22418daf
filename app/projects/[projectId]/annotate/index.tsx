import { useTranslation } from 'react-i18next';

import { AnnotationList } from '@/components/organisms/annotate/AnnotationList';
import { QueryState } from '@/components/organisms/common/QueryState';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { useAnnotations } from '@/hooks/useAnnotations';
import { useRouteProject } from '@/hooks/useRouteProject';

export default function AnnotationsRoute() {
  const { t } = useTranslation('annotate');
  const project = useRouteProject();
  const query = useAnnotations(project.id);
  return (
    <DetailScreen title={t('saved')} subtitle={project.name} layout={query.data?.length ? 'fill' : 'scroll'}>
      <QueryState query={query}>
        {(annotations) => <AnnotationList project={project} annotations={annotations} />}
      </QueryState>
    </DetailScreen>
  );
}
