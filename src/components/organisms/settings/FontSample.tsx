import { View } from 'react-native';

import { Text } from '@/components/atoms/Text';
import type { ColorRole } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';

type Props = { fontSize: number; isWrapped: boolean };

const LINE_HEIGHT_RATIO = 1.6;

const SAMPLE_TOKENS: [string, ColorRole][] = [
  ['const ', 'syntaxKeyword'],
  ['Text', 'syntaxType'],
  ['(', 'text'],
  ["'Hello, Pipit!'", 'syntaxString'],
  [');', 'text'],
];

/** A line of Dart as the editor would draw it. */
export function FontSample({ fontSize, isWrapped }: Props) {
  const styles = useStyles();
  const sizeStyle = { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
  return (
    <View aria-hidden style={styles.sample}>
      <Text variant="code" numberOfLines={isWrapped ? undefined : 1} style={sizeStyle}>
        {SAMPLE_TOKENS.map(([text, color]) => (
          <Text key={text} variant="code" color={color} style={sizeStyle}>
            {text}
          </Text>
        ))}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  sample: {
    marginHorizontal: 14,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
}));
