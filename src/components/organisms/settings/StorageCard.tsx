import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { BreakdownBar } from '@/components/molecules/BreakdownBar';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';
import {
  clearBuildCaches,
  measureStorageUsage,
  STORAGE_CATEGORIES,
  type StorageUsage,
} from '@/services/settings/storageUsage';
import { createStyles } from '@/theme/createStyles';
import { formatBytes } from '@/utils/format';

import { QueryState } from '../common/QueryState';
import { useErrorToast } from '../common/useErrorToast';

export function StorageCard() {
  const services = useServices();
  // Measuring walks every project, so it runs only while this tab is showing, and again on each return.
  const usageQuery = useQuery({
    queryKey: ['storage', 'usage'],
    queryFn: () => measureStorageUsage(services),
    enabled: useIsFocused(),
  });
  return <QueryState query={usageQuery}>{(usage) => <StorageBreakdown usage={usage} />}</QueryState>;
}

function StorageBreakdown({ usage: { bytesByCategory, freeBytes } }: { usage: StorageUsage }) {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const services = useServices();
  const dialogs = useDialogs();
  const toast = useToast();
  const showError = useErrorToast();
  const cacheSize = formatBytes(bytesByCategory.buildCaches);
  const usedBytes = Object.values(bytesByCategory).reduce((total, byteCount) => total + byteCount, 0);

  async function clearCaches() {
    const isConfirmed = await dialogs.confirm({
      title: t('storage.clear.title'),
      message: t('storage.clear.message', { size: cacheSize }),
      confirmLabel: t('storage.clear.confirm'),
    });
    if (!isConfirmed) return;
    await clearBuildCaches(services).then(
      () => toast.success(t('storage.clear.done', { size: cacheSize })),
      showError,
    );
  }

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="bodyLarge" weight="semibold">
          {t('storage.title')}
        </Text>
        <Text variant="callout" color="textTertiary">
          {t('storage.summary', { usedSize: formatBytes(usedBytes), freeSize: formatBytes(freeBytes) })}
        </Text>
      </View>
      <BreakdownBar
        segments={STORAGE_CATEGORIES.map((category) => ({
          label: t(`storage.categories.${category}`),
          value: bytesByCategory[category],
          valueLabel: formatBytes(bytesByCategory[category]),
        }))}
      />
      {bytesByCategory.buildCaches > 0 && (
        <Button size="small" variant="secondary" label={t('storage.clear.action')} onPress={clearCaches} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
