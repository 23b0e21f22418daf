import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { PressableScale } from '@/motion/PressableScale';
import type { TerminalKey } from '@/services/terminal/keySequences';
import { createStyles } from '@/theme/createStyles';

export type RowKey = Exclude<TerminalKey, 'enter'> | 'control' | 'interrupt';

type Props = { isControlArmed: boolean; onPress: (key: RowKey) => void };

const keys: { key: RowKey; face: string | LucideIcon }[] = [
  { key: 'escape', face: 'Esc' },
  { key: 'tab', face: 'Tab' },
  { key: 'control', face: 'Ctrl' },
  { key: 'interrupt', face: '^C' },
  { key: 'left', face: ArrowLeft },
  { key: 'down', face: ArrowDown },
  { key: 'up', face: ArrowUp },
  { key: 'right', face: ArrowRight },
  { key: 'backspace', face: Delete },
];

/** The keys that a soft keyboard lacks. */
export function TerminalKeyRow({ isControlArmed, onPress }: Props) {
  const { t } = useTranslation('terminal');
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {keys.map(({ key, face }) => {
        const isActive = key === 'control' && isControlArmed;
        const color = isActive ? 'onPrimary' : 'text';
        return (
          <PressableScale
            key={key}
            role={key === 'control' ? 'checkbox' : 'button'}
            aria-checked={key === 'control' ? isControlArmed : undefined}
            aria-label={t(`keys.${key}`)}
            hitSlop={{ top: 5, bottom: 5, left: 2, right: 2 }}
            onPress={() => onPress(key)}
            style={[styles.key, isActive && styles.activeKey]}
          >
            {typeof face === 'string' ? (
              <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {face}
              </Text>
            ) : (
              <Icon icon={face} size={17} color={color} />
            )}
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    backgroundColor: colors.surface,
  },
  key: {
    flex: 1,
    maxWidth: 72,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceStrong,
  },
  activeKey: { backgroundColor: colors.primary },
}));
