import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '@/components/atoms/Skeleton';
import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/tokens';

import { RowGroup } from './RowGroup';

type Props = { rowCount?: number };

export function SkeletonList({ rowCount = 4 }: Props) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={38} height={38} radius={radii.pill} />
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? '55%' : '70%'} />
              <Skeleton width="35%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  lines: { flex: 1, gap: spacing.sm },
}));
