import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '@/components/atoms/Skeleton';
import { createStyles } from '@/theme/createStyles';

const LINE_WIDTHS = [250, 90, 190, 280, 150, 220, 120, 60];

export function CodeSkeleton() {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={t('loading')} style={styles.lines}>
      {LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={12} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ lines: { gap: spacing.md, padding: spacing.screen } }));
