import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { Icon } from '@/components/atoms/Icon';
import { Spinner } from '@/components/atoms/Spinner';
import { Text } from '@/components/atoms/Text';
import { createStyles } from '@/theme/createStyles';

type Props = { isActive: boolean; title: string; detail?: string; children?: ReactNode };

/** Work that is running or has succeeded. `children` are its icon buttons. */
export function StatusCard({ isActive, title, detail, children }: Props) {
  const styles = useStyles();
  const tone = isActive ? 'highlight' : 'success';
  return (
    <Card tone={tone} style={styles.card}>
      {isActive ? <Spinner color={tone} /> : <Icon icon={CircleCheck} color={tone} />}
      <View style={styles.text}>
        <Text aria-live="polite" variant="bodyStrong" color={tone} numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
  actions: { flexDirection: 'row' },
}));
