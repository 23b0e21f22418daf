import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/atoms/Divider';
import { createStyles } from '@/theme/createStyles';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** Gives one item of a virtualized list its part of a `RowGroup`'s shape. */
export function RowGroupItem({ isFirst, isLast, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  item: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.group, borderTopRightRadius: radii.group },
  last: { borderBottomLeftRadius: radii.group, borderBottomRightRadius: radii.group },
}));
