import { useTranslation } from 'react-i18next';

import { BuildForm } from '@/components/organisms/build/form/BuildForm';
import { QueryState } from '@/components/organisms/common/QueryState';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { useBuildForm } from '@/hooks/useBuildForm';
import { useRouteProject } from '@/hooks/useRouteProject';
import type { BuildOptions } from '@/services/build/BuildOptions';

export default function BuildFormRoute() {
  const { t } = useTranslation('build');
  const project = useRouteProject();
  const { query, saveChanges, reload } = useBuildForm(project);
  const showError = useErrorToast();
  const updateOptions = (changes: Partial<BuildOptions>) => void saveChanges(changes).catch(showError);

  if (query.data) return <BuildForm form={{ ...query.data, project, updateOptions, reload }} />;
  return (
    <DetailScreen title={t('form.title')} subtitle={project.name}>
      <QueryState query={query}>{() => null}</QueryState>
    </DetailScreen>
  );
}
