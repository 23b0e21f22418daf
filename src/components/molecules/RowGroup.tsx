import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Divider } from '@/components/atoms/Divider';
import { createStyles } from '@/theme/createStyles';

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Draws a divider between its direct children. Virtualized lists use `RowGroupItem`. */
export function RowGroup({ children, style }: Props) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  group: { borderRadius: radii.group, backgroundColor: colors.surface, overflow: 'hidden' },
}));
