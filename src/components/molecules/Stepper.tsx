import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { createStyles } from '@/theme/createStyles';

type Props = {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
};

export function Stepper({ label, value, min, max, step = 1, onChange }: Props) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('decrease', { label })}
        variant="filled"
        size="small"
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text aria-live="polite" variant="bodyLarge" weight="semibold" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('increase', { label })}
        variant="filled"
        size="small"
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
  value: { minWidth: 34, fontVariant: ['tabular-nums'] },
}));
