import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { removeDependency, setDependencyConstraint } from '@/services/pubspec/editPubspec';
import type { DependencySection } from '@/services/pubspec/pubspec';

import { DependencyRow } from '../dependencies/DependencyRow';
import { DependencyDialog, type DependencyValues } from './DependencyDialog';
import { ListSection } from './ListSection';
import type { ManifestSectionProps } from './ManifestSectionProps';

type Props = Omit<ManifestSectionProps, 'project'> & { section: DependencySection };

export function DependencyListSection({ pubspec, section, onEdit }: Props) {
  const { t } = useTranslation('manifest');
  const [dialogValues, setDialogValues] = useState<DependencyValues | null>(null);
  const dependencies = section === 'dependencies' ? pubspec.dependencies : pubspec.devDependencies;
  const addLabel = t(`dependencies.addLabel.${section}`);

  function applyValues({ name, constraint }: DependencyValues) {
    onEdit((text) => setDependencyConstraint(text, section, name, constraint));
    setDialogValues(null);
  }

  return (
    <>
      <ListSection
        title={t(`dependencies.${section}`)}
        addLabel={addLabel}
        emptyMessage={t('dependencies.empty')}
        onAdd={() => setDialogValues({ name: '', constraint: 'any' })}
      >
        {dependencies.map((dependency) => (
          <DependencyRow
            key={dependency.name}
            dependency={dependency}
            onPress={
              dependency.source === 'hosted'
                ? () => setDialogValues({ name: dependency.name, constraint: dependency.constraint ?? 'any' })
                : undefined
            }
            onRemove={() => onEdit((text) => removeDependency(text, section, dependency.name))}
          />
        ))}
      </ListSection>
      {dialogValues && (
        <DependencyDialog
          title={dialogValues.name || addLabel}
          pubspec={pubspec}
          initialValues={dialogValues}
          onSubmit={applyValues}
          onClose={() => setDialogValues(null)}
        />
      )}
    </>
  );
}
