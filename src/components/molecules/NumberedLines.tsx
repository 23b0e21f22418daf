import { View } from 'react-native';

import { Text } from '@/components/atoms/Text';
import { createStyles } from '@/theme/createStyles';

type Props = { code: string; firstLineNumber: number; highlightedLineNumber?: number };

export function NumberedLines({ code, firstLineNumber, highlightedLineNumber }: Props) {
  const styles = useStyles();
  const lines = code.split(/\r?\n/);
  const digitCount = String(firstLineNumber + lines.length - 1).length;
  return (
    <View style={styles.lines}>
      {lines.map((line, index) => {
        const lineNumber = firstLineNumber + index;
        const isHighlighted = lineNumber === highlightedLineNumber;
        return (
          <View key={lineNumber} style={[styles.line, isHighlighted && styles.highlighted]}>
            <Text variant="code" color={isHighlighted ? 'text' : 'textTertiary'}>
              {String(lineNumber).padStart(digitCount)}
            </Text>
            <Text selectable variant="code" style={styles.code}>
              {line}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  lines: { flex: 1, paddingVertical: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md },
  highlighted: { backgroundColor: colors.surfaceStrong },
  code: { flex: 1 },
}));
