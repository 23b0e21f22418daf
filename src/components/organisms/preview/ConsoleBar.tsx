import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { usePreviewConsole } from '@/hooks/usePreviewState';
import { PressableScale } from '@/motion/PressableScale';
import { createStyles } from '@/theme/createStyles';
import { getHitSlop } from '@/theme/tokens';

type Props = { projectId: string; onPress: () => void };

const HEIGHT = 36;

/** The console's latest line. It takes no space until there is one. */
export function ConsoleBar({ projectId, onPress }: Props) {
  const { t } = useTranslation('preview');
  const styles = useStyles();
  const entries = usePreviewConsole(projectId);
  const lastEntry = entries.at(-1);
  if (!lastEntry) return null;

  const errorCount = entries.filter(({ level }) => level === 'error').length;
  return (
    <PressableScale
      aria-label={t('console.open')}
      hitSlop={getHitSlop(HEIGHT)}
      pressedScale={0.99}
      onPress={onPress}
      style={styles.bar}
    >
      <Icon icon={SquareTerminal} size={16} color="textTertiary" />
      <Text variant="label" isMono color="textSecondary" numberOfLines={1} style={styles.line}>
        {lastEntry.text.split('\n', 1)[0]}
      </Text>
      {errorCount > 0 && <Badge tone="danger" label={t('console.errorCount', { count: errorCount })} />}
      <Icon icon={ChevronUp} size={16} color="textTertiary" />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: HEIGHT,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.background,
  },
  line: { flex: 1 },
}));
