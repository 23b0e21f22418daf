import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/organisms/common/QueryState';
import { CommitDetails } from '@/components/organisms/git/CommitDetails';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { useCommitDetails } from '@/hooks/useGit';
import { useRouteProject } from '@/hooks/useRouteProject';

export default function CommitRoute() {
  const { t } = useTranslation('git');
  const project = useRouteProject();
  const query = useCommitDetails(project, useLocalSearchParams<{ hash: string }>().hash);
  return (
    <DetailScreen layout="fill" title={t('terms.commit.title')} subtitle={project.name}>
      <QueryState query={query}>{(details) => <CommitDetails project={project} {...details} />}</QueryState>
    </DetailScreen>
  );
}
