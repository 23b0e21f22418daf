import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/atoms/Text';
import { RowGroupItem } from '@/components/molecules/RowGroupItem';
import { Section } from '@/components/molecules/Section';
import { useBuildTotals } from '@/hooks/useBuilds';
import { useFormatters } from '@/hooks/useFormatters';
import type { BuildFilter } from '@/services/build/BuildHistory';
import type { BuildRecord } from '@/services/build/BuildRecord';
import { createStyles } from '@/theme/createStyles';
import { formatBytes } from '@/utils/format';

import { useBuildMenu } from '../useBuildMenu';
import { BuildHistoryRow } from './BuildHistoryRow';
import type { BuildSelection } from './useBuildSelection';

type Props = {
  records: BuildRecord[];
  filter: BuildFilter;
  selection: BuildSelection;
  onEndReached: () => void;
};

/** The records, grouped by day. */
export function BuildHistoryList({ records, filter, selection, onEndReached }: Props) {
  const styles = useStyles();
  const { formatDay } = useFormatters();
  const openMenu = useBuildMenu({ onSelect: (buildId) => selection.selectBuilds([buildId]) });
  const isOnDayOf = (record: BuildRecord, index: number) => {
    const other = records[index];
    return other !== undefined && isSameDay(record.startedAt, other.startedAt);
  };

  return (
    <FlashList
      data={records}
      keyExtractor={({ id }) => id}
      showsVerticalScrollIndicator={false}
      // A new build appears at the top, where the user should see it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      ListFooterComponent={<BuildTotals filter={filter} />}
      renderItem={({ item, index }) => {
        const isFirst = !isOnDayOf(item, index - 1);
        return (
          <>
            {isFirst && (
              <Section title={formatDay(item.startedAt)} style={[styles.day, index > 0 && styles.laterDay]} />
            )}
            <RowGroupItem isFirst={isFirst} isLast={!isOnDayOf(item, index + 1)}>
              <BuildHistoryRow record={item} selection={selection} onOpenMenu={openMenu} />
            </RowGroupItem>
          </>
        );
      }}
    />
  );
}

function BuildTotals({ filter }: Pick<Props, 'filter'>) {
  const { t } = useTranslation('build');
  const styles = useStyles();
  const totals = useBuildTotals(filter).data;
  if (!totals) return null;
  return (
    <Text variant="caption" color="textTertiary" align="center" style={styles.totals}>
      {`${t('history.total', { count: totals.buildCount, size: formatBytes(totals.totalBytes) })}\n${t('history.arm64Only')}`}
    </Text>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  day: { marginBottom: spacing.xs },
  laterDay: { marginTop: spacing.md },
  totals: { paddingVertical: spacing.lg },
}));
