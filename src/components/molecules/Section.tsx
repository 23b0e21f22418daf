import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/atoms/Text';
import { createStyles } from '@/theme/createStyles';

type Props = { title: string; accessory?: ReactNode; children?: ReactNode; style?: StyleProp<ViewStyle> };

/** Without children, it serves as a section header in a virtualized list. */
export function Section({ title, accessory, children, style }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 34 },
  title: { flex: 1 },
}));
