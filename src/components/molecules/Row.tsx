import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { PressableScale } from '@/motion/PressableScale';
import { createStyles } from '@/theme/createStyles';

import { RowContent } from './RowContent';

type Props = ComponentProps<typeof RowContent> & {
  onPress?: () => unknown;
  onLongPress?: () => unknown;
  /** Controls at the end of the row. They are siblings of the pressable area. */
  trailing?: ReactNode;
  /** Defaults to the text that the row contains. */
  accessibilityLabel?: string;
};

export function Row({ onPress, onLongPress, trailing, accessibilityLabel, ...content }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {onPress || onLongPress ? (
        <PressableScale
          role={content.isSelected === undefined ? 'button' : 'radio'}
          aria-checked={content.isSelected}
          aria-label={accessibilityLabel}
          disabled={content.isDisabled}
          disabledOpacity={1}
          pressedScale={0.985}
          onPress={onPress}
          onLongPress={onLongPress}
          style={styles.main}
        >
          <RowContent {...content} />
        </PressableScale>
      ) : (
        <View style={styles.main}>
          <RowContent {...content} />
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const horizontalPadding = 14;

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 59,
    paddingHorizontal: horizontalPadding,
    paddingVertical: 10,
  },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: horizontalPadding },
}));
