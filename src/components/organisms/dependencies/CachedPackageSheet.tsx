import Lock from 'lucide-react-native/icons/lock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ProjectAvatar } from '@/components/atoms/ProjectAvatar';
import { Text } from '@/components/atoms/Text';
import { Field } from '@/components/molecules/Field';
import { FigureStrip } from '@/components/molecules/FigureStrip';
import { Notice } from '@/components/molecules/Notice';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Sheet } from '@/components/overlays/Sheet';
import { useProjectPackages } from '@/hooks/useProjectPackages';
import {
  type CachedPackage,
  getPackageRole,
  type PackageMeasurement,
} from '@/services/dependencies/PubCache';
import type { Project } from '@/services/projects/Project';
import type { DependencySection } from '@/services/pubspec/pubspec';
import { formatBytes } from '@/utils/format';

import { AddPackageButtons } from './AddPackageButtons';
import { roleIcons } from './roleIcons';

type Props = {
  project: Project;
  cached: CachedPackage;
  measurement: PackageMeasurement | undefined;
  onAdd: (section: DependencySection) => void;
  onRemove: () => void;
  onClose: () => void;
};

export function CachedPackageSheet({ project, cached, measurement, onAdd, onRemove, onClose }: Props) {
  const { t } = useTranslation('dependencies');
  const dependencies = useProjectPackages(project).data?.dependencies;
  const { name, version, uses, isProtected } = cached;
  const role = measurement && getPackageRole(cached, measurement);
  const canAdd = dependencies?.every(({ dependency }) => dependency.name !== name);
  return (
    <Sheet isOpen icon={roleIcons[role ?? 'runtime']} title={name} onClose={onClose}>
      <FigureStrip
        figures={[
          { label: t('cache.version'), value: version },
          { label: t('cache.size'), value: measurement ? formatBytes(measurement.sizeBytes) : '…' },
          { label: t('cache.role'), value: role ? t(`roles.${role}`) : '…' },
        ]}
      />
      <Field label={t('cache.usedByHeading')}>
        {uses.length === 0 ? (
          <Text color="textSecondary">{t('cache.noUses')}</Text>
        ) : (
          <RowGroup>
            {uses.map(({ projectId, projectName, kind }) => (
              <Row
                key={projectId}
                leading={<ProjectAvatar name={projectName} size={38} />}
                title={projectName}
                value={t(`cache.useKinds.${kind}`)}
              />
            ))}
          </RowGroup>
        )}
      </Field>
      {canAdd && <AddPackageButtons projectId={project.id} onAdd={onAdd} />}
      {isProtected ? (
        <Notice icon={Lock} message={t('cache.protectedReason')} />
      ) : (
        <RowGroup>
          <Row isDanger icon={Trash2} title={t('cache.removeVersion')} onPress={onRemove} />
        </RowGroup>
      )}
    </Sheet>
  );
}
