import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/molecules/ActionBar';
import { QueryState } from '@/components/organisms/common/QueryState';
import { SketchList } from '@/components/organisms/sketch/SketchList';
import { useNewSketchAction } from '@/components/organisms/sketch/useSketchActions';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { useRouteProject } from '@/hooks/useRouteProject';
import { useSketches } from '@/hooks/useSketches';

export default function SketchesRoute() {
  const { t } = useTranslation('sketch');
  const project = useRouteProject();
  const query = useSketches(project.id);
  const newSketchAction = useNewSketchAction(project.id);
  const hasSketches = Boolean(query.data?.length);
  return (
    <DetailScreen
      title={t('title')}
      subtitle={project.name}
      layout={hasSketches ? 'fill' : 'scroll'}
      actionBar={hasSketches && <ActionBar action={newSketchAction} />}
    >
      <QueryState query={query}>
        {(sketches) => <SketchList sketches={sketches} emptyAction={newSketchAction} />}
      </QueryState>
    </DetailScreen>
  );
}
