import { View } from 'react-native';

import { Text } from '@/components/atoms/Text';
import { PressableScale } from '@/motion/PressableScale';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

type Props<Value> = {
  /** Names the group for screen readers. `Field` adds a visible label. */
  label: string;
  options: readonly { value: Value; label: string; isDisabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => unknown;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={option.isDisabled}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="callout"
              weight="semibold"
              align="center"
              color={isSelected ? 'text' : 'textTertiary'}
            >
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 40,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.thumb, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
}));
