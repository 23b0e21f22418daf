import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { createStyles } from '@/theme/createStyles';

import { NumberedLines } from './NumberedLines';

type Props = {
  code: string;
  /** Adds a copy button. */
  onCopy?: (code: string) => unknown;
  copyLabel?: string;
  /** Turns line numbers on. */
  firstLineNumber?: number;
  highlightedLineNumber?: number;
};

/** Shows a short excerpt or command. Long lines wrap, so that all of the text stays visible. */
export function CodeBlock({ code, onCopy, copyLabel, firstLineNumber, highlightedLineNumber }: Props) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  return (
    <View style={styles.block}>
      {firstLineNumber === undefined ? (
        <Text selectable variant="code" style={styles.code}>
          {code}
        </Text>
      ) : (
        <NumberedLines
          code={code}
          firstLineNumber={firstLineNumber}
          highlightedLineNumber={highlightedLineNumber}
        />
      )}
      {onCopy && (
        <View style={styles.copy}>
          <IconButton icon={Copy} size="small" label={copyLabel ?? t('copy')} onPress={() => onCopy(code)} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  block: {
    flexDirection: 'row',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
    overflow: 'hidden',
  },
  code: { minWidth: 0, flex: 1, padding: spacing.lg },
  copy: { padding: spacing.sm },
}));
