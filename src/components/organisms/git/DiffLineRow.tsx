import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/atoms/Text';
import type { DiffLine } from '@/services/git/DiffParser';
import { createStyles } from '@/theme/createStyles';

type Props = { line: DiffLine; /** The width of the file's largest line number. */ digitCount: number };

const markers = { added: '+', removed: '−', context: ' ' };
const markerColors = { added: 'success', removed: 'danger', context: 'textSecondary' } as const;

export const DiffLineRow = memo(function DiffLineRow({ line, digitCount }: Props) {
  const { t } = useTranslation('git');
  const styles = useStyles();
  const { kind, text, oldLineNumber, newLineNumber } = line;

  if (kind === 'hunk' || kind === 'noNewline') {
    return (
      <View style={[styles.row, kind === 'hunk' && styles.hunk]}>
        <Text
          variant="code"
          color={kind === 'hunk' ? 'highlight' : 'textTertiary'}
          numberOfLines={1}
          style={styles.text}
        >
          {kind === 'hunk' ? text : t('diff.noNewline')}
        </Text>
      </View>
    );
  }
  // The font is monospaced, so padding aligns the numbers at any font scale.
  const numbers = [oldLineNumber, newLineNumber].map((number) => String(number ?? '').padStart(digitCount));
  const gutter = `${numbers.join(' ')} ${markers[kind]} `.replaceAll(' ', '\u00A0');
  return (
    <View accessible style={[styles.row, styles[kind]]}>
      <Text variant="code" color={markerColors[kind]} style={styles.gutter}>
        {gutter}
      </Text>
      <Text variant="code" style={styles.text}>
        {text}
      </Text>
    </View>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', paddingHorizontal: spacing.md },
  hunk: { paddingVertical: spacing.xs, backgroundColor: colors.highlightSoft },
  added: { backgroundColor: colors.successSoft },
  removed: { backgroundColor: colors.dangerSoft },
  context: {},
  gutter: { flexShrink: 0, fontSize: 11 },
  text: { flex: 1, fontSize: 12 },
}));
