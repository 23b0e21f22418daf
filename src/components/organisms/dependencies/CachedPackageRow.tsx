import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/molecules/Row';
import {
  type CachedPackage,
  getPackageRole,
  type PackageMeasurement,
} from '@/services/dependencies/PubCache';
import { formatBytes } from '@/utils/format';

import { formatPackageUse } from './formatPackageUse';
import { PackageTitle } from './PackageTitle';
import { roleIcons } from './roleIcons';

const MAX_LISTED_PROJECT_COUNT = 2;

type Props = {
  cached: CachedPackage;
  measurement: PackageMeasurement | undefined;
  onOpen: (cached: CachedPackage) => void;
};

export const CachedPackageRow = memo(function CachedPackageRow({ cached, measurement, onOpen }: Props) {
  const { t } = useTranslation('dependencies');
  const { name, version, uses, isProtected } = cached;
  const role = measurement && getPackageRole(cached, measurement);

  function describeUses(): string {
    if (uses.length === 0) return t(isProtected ? 'cache.bundled' : 'cache.unused');
    if (uses.length > MAX_LISTED_PROJECT_COUNT) return t('cache.usedByCount', { count: uses.length });
    return uses.map((use) => formatPackageUse(t, use)).join(', ');
  }

  return (
    <Row
      icon={roleIcons[role ?? 'runtime']}
      title={<PackageTitle name={name} version={version} />}
      subtitle={role ? `${t(`roles.${role}`)} · ${describeUses()}` : describeUses()}
      numberOfLines={2}
      value={measurement && formatBytes(measurement.sizeBytes)}
      onPress={() => onOpen(cached)}
    />
  );
});
