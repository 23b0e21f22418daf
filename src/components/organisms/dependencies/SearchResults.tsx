import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonList } from '@/components/molecules/SkeletonList';
import { StateMessage } from '@/components/molecules/StateMessage';
import { useIsPackageOperationActive, useProjectPackages } from '@/hooks/useProjectPackages';
import { useRegistrySearch } from '@/hooks/useRegistry';
import type { Project } from '@/services/projects/Project';

import { RegistryFailure } from './RegistryFailure';
import { RegistryPackageSheet } from './RegistryPackageSheet';
import { SearchResultCard } from './SearchResultCard';
import type { PackageActions } from './usePackageActions';

type Props = { project: Project; actions: PackageActions; query: string };

export function SearchResults({ project, actions, query }: Props) {
  const { t } = useTranslation('dependencies');
  const search = useRegistrySearch(query);
  const dependencies = useProjectPackages(project).data?.dependencies ?? [];
  const isBusy = useIsPackageOperationActive(project.id);
  const [openName, setOpenName] = useState<string | null>(null);
  const isAdded = (name: string) => dependencies.some(({ dependency }) => dependency.name === name);

  if (search.isPending) return <SkeletonList />;
  if (search.isError) {
    return (
      <RegistryFailure
        error={search.error}
        offlineHint={t('search.offlineHint')}
        onRetry={() => search.refetch()}
      />
    );
  }
  if (search.data.length === 0) {
    return (
      <StateMessage
        icon={SearchX}
        title={t('search.emptyTitle', { query })}
        message={t('search.emptyMessage')}
      />
    );
  }
  return (
    <>
      {search.data.map((name) => (
        <SearchResultCard
          key={name}
          name={name}
          isAdded={isAdded(name)}
          isBusy={isBusy}
          onOpen={() => setOpenName(name)}
          onAdd={() => actions.addPackage(name, 'dependencies')}
        />
      ))}
      {openName !== null && (
        <RegistryPackageSheet
          projectId={project.id}
          name={openName}
          isAdded={isAdded(openName)}
          onAdd={(section) => {
            setOpenName(null);
            void actions.addPackage(openName, section);
          }}
          onClose={() => setOpenName(null)}
        />
      )}
    </>
  );
}
