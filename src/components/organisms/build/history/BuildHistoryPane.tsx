import { router } from 'expo-router';
import Hammer from 'lucide-react-native/icons/hammer';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/molecules/StateMessage';
import { useMenu } from '@/components/overlays/useMenu';
import { useBuildPages } from '@/hooks/useBuilds';
import { useProjects } from '@/hooks/useProjects';
import { routes } from '@/routes';
import type { BuildFilter } from '@/services/build/BuildHistory';

import { QueryState } from '../../common/QueryState';
import { BuildFilterChips } from './BuildFilterChips';
import { BuildHistoryList } from './BuildHistoryList';
import { BuildSelectionBar } from './BuildSelectionBar';
import type { BuildSelection } from './useBuildSelection';

type Props = {
  /** Limits the history to one project. */
  projectId?: string;
  selection: BuildSelection;
};

export function BuildHistoryPane({ projectId, selection }: Props) {
  const { t } = useTranslation('build');
  const [filter, setFilter] = useState<BuildFilter>({ projectId });
  const query = useBuildPages(filter);
  const isFiltered =
    filter.mode !== undefined || filter.status !== undefined || filter.projectId !== projectId;

  function changeFilter(newFilter: BuildFilter) {
    setFilter(newFilter);
    // A selected build that the filter hides could be deleted unseen.
    if (selection.selectedIds) selection.selectBuilds([]);
  }

  function loadNextPage() {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <QueryState query={query}>
      {({ pages }) => {
        const records = pages.flat();
        if (records.length === 0 && !isFiltered && !query.isPlaceholderData)
          return <NoBuilds projectId={projectId} />;
        return (
          <>
            <BuildFilterChips
              filter={filter}
              onChange={changeFilter}
              hasProjectChip={projectId === undefined}
            />
            {records.length === 0 ? (
              <StateMessage
                icon={ListFilter}
                title={t('history.noMatchesTitle')}
                action={{
                  label: t('history.showAll'),
                  variant: 'secondary',
                  onPress: () => changeFilter({ projectId }),
                }}
              />
            ) : (
              <BuildHistoryList
                key={JSON.stringify(filter)}
                records={records}
                filter={filter}
                selection={selection}
                onEndReached={loadNextPage}
              />
            )}
            {selection.selectedIds && <BuildSelectionBar selection={selection} filter={filter} />}
          </>
        );
      }}
    </QueryState>
  );
}

function NoBuilds({ projectId }: Pick<Props, 'projectId'>) {
  const { t } = useTranslation('build');
  const menu = useMenu();
  const projects = useProjects().data ?? [];

  async function openBuildForm() {
    const items = projects.map(({ id, name }) => ({ value: id, label: name }));
    const onlyProjectId = projectId ?? (projects.length === 1 ? projects[0]?.id : undefined);
    const chosenId = onlyProjectId ?? (await menu.open({ title: t('history.project'), items }));
    if (chosenId !== null) router.navigate(routes.projectPage(chosenId, 'build'));
  }

  return (
    <StateMessage
      icon={Hammer}
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      action={
        projects.length === 0
          ? { label: t('history.goToProjects'), onPress: () => router.navigate(routes.projects) }
          : { label: t('history.newBuild'), icon: Hammer, onPress: () => void openBuildForm() }
      }
    />
  );
}
