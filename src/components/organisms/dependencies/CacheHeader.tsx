import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Chip } from '@/components/atoms/Chip';
import { Text } from '@/components/atoms/Text';
import { ChipRow } from '@/components/molecules/ChipRow';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import {
  type CachedPackage,
  isUnusedPackage,
  type PackageMeasurements,
  type PackageRole,
} from '@/services/dependencies/PubCache';
import { createStyles } from '@/theme/createStyles';
import { formatBytes } from '@/utils/format';

export type RoleFilter = PackageRole | 'all';
const ROLE_FILTERS: RoleFilter[] = ['all', 'runtime', 'dev', 'plugin', 'codegen'];

type Props = {
  cachedPackages: CachedPackage[];
  measurements: PackageMeasurements;
  roleFilter: RoleFilter;
  onChangeRoleFilter: (roleFilter: RoleFilter) => void;
  onRemoveUnused: (unusedCount: number) => unknown;
};

export function CacheHeader({
  cachedPackages,
  measurements,
  roleFilter,
  onChangeRoleFilter,
  onRemoveUnused,
}: Props) {
  const { t } = useTranslation('dependencies');
  const styles = useStyles();
  const unusedPackages = cachedPackages.filter(isUnusedPackage);
  const totalSize = formatTotalSize(cachedPackages, measurements);
  const unusedSize = formatTotalSize(unusedPackages, measurements);
  const summary = (
    <Text variant="caption" color="textTertiary">
      {[t('cache.summary', { count: cachedPackages.length }), totalSize].filter(Boolean).join(' · ')}
    </Text>
  );
  return (
    <Section title={t('installed.device')} accessory={summary}>
      {unusedPackages.length > 0 && (
        <RowGroup>
          <Row
            title={t('cache.unusedSummary', { count: unusedPackages.length })}
            subtitle={unusedSize ? t('cache.unusedSize', { size: unusedSize }) : t('cache.measuring')}
            trailing={
              <Button
                size="small"
                variant="secondary"
                label={t('cache.removeUnused')}
                onPress={() => onRemoveUnused(unusedPackages.length)}
              />
            }
          />
        </RowGroup>
      )}
      <View role="radiogroup" aria-label={t('cache.role')} style={styles.filters}>
        <ChipRow>
          {ROLE_FILTERS.map((role) => (
            <Chip
              key={role}
              role="radio"
              label={t(`roles.${role}`)}
              isSelected={role === roleFilter}
              onPress={() => onChangeRoleFilter(role)}
            />
          ))}
        </ChipRow>
      </View>
    </Section>
  );
}

/** Null until every one of them is measured. */
function formatTotalSize(cachedPackages: CachedPackage[], measurements: PackageMeasurements): string | null {
  if (!cachedPackages.every(({ cacheId }) => measurements.has(cacheId))) return null;
  return formatBytes(
    cachedPackages.reduce((sum, { cacheId }) => sum + (measurements.get(cacheId)?.sizeBytes ?? 0), 0),
  );
}

const useStyles = createStyles(({ spacing }) => ({
  filters: { paddingTop: spacing.xs },
}));
