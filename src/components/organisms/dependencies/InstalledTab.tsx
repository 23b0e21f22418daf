import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/molecules/Notice';
import { RowGroupItem } from '@/components/molecules/RowGroupItem';
import { useCachedPackages, usePackageMeasurements } from '@/hooks/useCachedPackages';
import { type CachedPackage, getPackageRole } from '@/services/dependencies/PubCache';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { QueryState } from '../common/QueryState';
import { useErrorToast } from '../common/useErrorToast';
import { CachedPackageRow } from './CachedPackageRow';
import { CachedPackageSheet } from './CachedPackageSheet';
import { CacheHeader, type RoleFilter } from './CacheHeader';
import { ProjectDependencyList } from './ProjectDependencyList';
import { useCacheRemoval } from './useCacheRemoval';
import type { PackageActions } from './usePackageActions';

type Props = { project: Project; actions: PackageActions };

export function InstalledTab({ project, actions }: Props) {
  const { t } = useTranslation('dependencies');
  const styles = useStyles();
  const query = useCachedPackages();
  const measurements = usePackageMeasurements(query.data, useErrorToast());
  const { removeVersion, removeUnused } = useCacheRemoval();
  const [roleFilter, setRoleFilter] = useState<RoleFilter>('all');
  const [openPackage, setOpenPackage] = useState<CachedPackage | null>(null);

  const cachedPackages = query.data ?? [];
  const isMeasuring = cachedPackages.some(({ cacheId }) => !measurements.has(cacheId));
  // The rows follow the header in an interruptible render.
  const listedPackages = useDeferredValue(query.data);
  const visiblePackages = (listedPackages ?? []).filter((cached) => {
    const measurement = measurements.get(cached.cacheId);
    return roleFilter === 'all' || (measurement && getPackageRole(cached, measurement) === roleFilter);
  });

  const header = (
    <View style={styles.header}>
      <ProjectDependencyList project={project} actions={actions} />
      <QueryState query={query}>
        {() => (
          <CacheHeader
            cachedPackages={cachedPackages}
            measurements={measurements}
            roleFilter={roleFilter}
            onChangeRoleFilter={setRoleFilter}
            onRemoveUnused={removeUnused}
          />
        )}
      </QueryState>
    </View>
  );

  return (
    <>
      <FlashList
        data={visiblePackages}
        keyExtractor={({ cacheId }) => cacheId}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={
          query.isSuccess && listedPackages ? (
            <Notice message={t(isMeasuring ? 'cache.measuring' : 'cache.emptyRole')} />
          ) : null
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === visiblePackages.length - 1}>
            <CachedPackageRow
              cached={item}
              measurement={measurements.get(item.cacheId)}
              onOpen={setOpenPackage}
            />
          </RowGroupItem>
        )}
      />
      {openPackage && (
        <CachedPackageSheet
          project={project}
          cached={openPackage}
          measurement={measurements.get(openPackage.cacheId)}
          onAdd={(section) => {
            setOpenPackage(null);
            void actions.addPackage(openPackage.name, section);
          }}
          onRemove={() => {
            setOpenPackage(null);
            void removeVersion(openPackage);
          }}
          onClose={() => setOpenPackage(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingBottom: spacing.xl },
  header: { gap: spacing.lg, paddingBottom: spacing.md },
}));
