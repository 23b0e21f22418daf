import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { useIsPackageOperationActive, useProjectPackages } from '@/hooks/useProjectPackages';
import type { Project } from '@/services/projects/Project';

import { DependencyRow } from './DependencyRow';
import type { PackageActions } from './usePackageActions';

const COLLAPSED_ROW_COUNT = 5;

type Props = { project: Project; actions: PackageActions };

export function ProjectDependencyList({ project, actions }: Props) {
  const { t } = useTranslation('dependencies');
  const query = useProjectPackages(project);
  const isBusy = useIsPackageOperationActive(project.id);
  const [isExpanded, setIsExpanded] = useState(false);

  if (query.isPending) return <SkeletonList rowCount={3} />;
  // The status above the tabs explains a manifest that cannot be read.
  if (query.isError) return null;

  // The SDK's own packages come with Flutter, and the manifest editor lists them.
  const dependencies = query.data.dependencies.filter(({ dependency }) => dependency.source !== 'sdk');
  const expandButton = dependencies.length > COLLAPSED_ROW_COUNT && (
    <Button
      size="small"
      variant="ghost"
      label={isExpanded ? t('installed.showFewer') : t('installed.showAll', { count: dependencies.length })}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <Section title={t('installed.project')} accessory={expandButton}>
      {dependencies.length === 0 ? (
        <Notice message={t('installed.noDependencies')} />
      ) : (
        <RowGroup>
          {dependencies
            .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT)
            .map(({ dependency, section, lockedVersion }) => (
              <DependencyRow
                key={`${section}/${dependency.name}`}
                dependency={dependency}
                lockedVersion={lockedVersion}
                isDev={section === 'dev_dependencies'}
                isRemoveDisabled={isBusy}
                onRemove={() => actions.removePackage(dependency.name, section)}
              />
            ))}
        </RowGroup>
      )}
    </Section>
  );
}
