import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { PressableScale } from '@/motion/PressableScale';
import { createStyles } from '@/theme/createStyles';

import { Icon } from './Icon';
import { Text } from './Text';

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  /** For a checkbox in a row whose title already shows the label. */
  isLabelHidden?: boolean;
  isDisabled?: boolean;
};

export function Checkbox({ label, value, onChange, isLabelHidden = false, isDisabled }: Props) {
  const styles = useStyles();
  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      pressedScale={0.98}
      onPress={() => onChange(!value)}
      style={[styles.container, isLabelHidden && styles.centered]}
    >
      <View style={[styles.box, value && styles.checkedBox]}>
        {value && <Icon icon={Check} size={16} color="onPrimary" />}
      </View>
      {!isLabelHidden && <Text style={styles.label}>{label}</Text>}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  centered: { justifyContent: 'center' },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.textTertiary,
  },
  checkedBox: { borderColor: colors.highlight, backgroundColor: colors.highlight },
  label: { flexShrink: 1 },
}));
