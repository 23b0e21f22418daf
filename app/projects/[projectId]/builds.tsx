import { useTranslation } from 'react-i18next';

import { BuildHistoryPane } from '@/components/organisms/build/history/BuildHistoryPane';
import { SelectBuildsButton } from '@/components/organisms/build/history/SelectBuildsButton';
import { useBuildSelection } from '@/components/organisms/build/history/useBuildSelection';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { useRouteProject } from '@/hooks/useRouteProject';

export default function ProjectBuildsRoute() {
  const { t } = useTranslation('build');
  const project = useRouteProject();
  const selection = useBuildSelection();
  return (
    <DetailScreen
      layout="fill"
      title={t('form.history')}
      subtitle={project.name}
      actions={<SelectBuildsButton selection={selection} projectId={project.id} />}
    >
      <BuildHistoryPane projectId={project.id} selection={selection} />
    </DetailScreen>
  );
}
