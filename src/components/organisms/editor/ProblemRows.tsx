import CircleX from 'lucide-react-native/icons/circle-x';
import FileCode from 'lucide-react-native/icons/file-code';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { basename, dirname } from 'pathe';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { PressableScale } from '@/motion/PressableScale';
import type { Problem } from '@/services/analysis/Problem';
import { createStyles } from '@/theme/createStyles';

const appearanceBySeverity = {
  error: { icon: CircleX, color: 'danger' },
  warning: { icon: TriangleAlert, color: 'warning' },
  info: { icon: Info, color: 'highlight' },
} as const;

type HeaderProps = { relativePath: string; problemCount: number };

export function ProblemFileHeader({ relativePath, problemCount }: HeaderProps) {
  const styles = useStyles();
  const directory = dirname(relativePath);
  return (
    <View style={styles.header}>
      <Icon icon={FileCode} size={18} color="textTertiary" />
      <Text role="heading" variant="bodyStrong" numberOfLines={1} style={styles.fileName}>
        {basename(relativePath)}
      </Text>
      <Text variant="caption" color="textTertiary" numberOfLines={1} style={styles.directory}>
        {directory === '.' ? '' : directory}
      </Text>
      <Badge label={String(problemCount)} />
    </View>
  );
}

type RowProps = { problem: Problem; onPress: () => void };

/** For the short pane below the code on a tablet. The advice shows in the code, at the problem. */
export function CompactProblemRow({ problem: { severity, lineNumber, message }, onPress }: RowProps) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  return (
    <PressableScale pressedScale={0.99} onPress={onPress} style={styles.compactRow}>
      <Icon {...appearanceBySeverity[severity]} size={18} label={t(`severities.${severity}`)} />
      <Text variant="callout" numberOfLines={2} style={styles.texts}>
        {message.split('\n')[0]}
      </Text>
      <Text variant="caption" color="textTertiary">
        {t('line', { lineNumber })}
      </Text>
    </PressableScale>
  );
}

export function ProblemRow({ problem, onPress }: RowProps) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { severity, lineNumber, message, code } = problem;
  // The analyzer puts its advice on a second line.
  const [summary, ...advice] = message.split('\n');
  return (
    <PressableScale pressedScale={0.98} onPress={onPress} style={styles.row}>
      <Icon {...appearanceBySeverity[severity]} size={19} label={t(`severities.${severity}`)} />
      <View style={styles.texts}>
        <Text variant="callout" weight="medium">
          {summary}
        </Text>
        {advice.length > 0 && (
          <Text variant="caption" weight="regular" color="textSecondary" numberOfLines={3}>
            {advice.join(' ')}
          </Text>
        )}
        <Text variant="label" weight="medium" color="textTertiary" numberOfLines={1}>
          {[t('line', { lineNumber }), code].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  fileName: { flexShrink: 1 },
  directory: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    marginBottom: 6,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  compactRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 44 },
  texts: { flex: 1, gap: 3 },
}));
