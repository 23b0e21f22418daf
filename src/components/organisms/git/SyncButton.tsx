import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { useAsyncPress } from '@/components/atoms/useAsyncPress';
import { PressableScale } from '@/motion/PressableScale';
import { createStyles } from '@/theme/createStyles';
import { getHitSlop } from '@/theme/tokens';

import { InfoButton } from './InfoButton';
import { termIcons } from './terms';
import type { SyncKind } from './useSyncActions';

type Props = { kind: SyncKind; command: string[]; isDisabled: boolean; onPress: () => Promise<void> };

const height = 40;
/** Below this window width, three pills fit in a row only without their icons. */
const minWidthForIcons = 400;

/** A pill with an action on the left and its "i" on the right. */
export function SyncButton({ kind, command, isDisabled, onPress }: Props) {
  const { t } = useTranslation('git');
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const { handlePress } = useAsyncPress(onPress, false);
  return (
    <View style={styles.pill}>
      <PressableScale
        disabled={isDisabled}
        hitSlop={getHitSlop(height)}
        onPress={handlePress}
        style={styles.action}
      >
        {width >= minWidthForIcons * fontScale && <Icon icon={termIcons[kind]} size={15} />}
        <Text variant="callout" weight="semibold">
          {t(`sync.${kind}`)}
        </Text>
      </PressableScale>
      <View style={styles.divider} />
      <InfoButton term={kind} commands={[command]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceStrong,
  },
  action: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: height,
    paddingLeft: 10,
    paddingRight: spacing.xs,
  },
  divider: { width: 1, height: 16, backgroundColor: colors.textTertiary, opacity: 0.35 },
}));
