import { type ComponentRef, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput, useWindowDimensions, View } from 'react-native';

import { verbatimInputProps } from '@/components/atoms/Input';
import { Text } from '@/components/atoms/Text';
import { applyInputText } from '@/services/pubspec/rawText';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { normalizeText } from '@/utils/fileText';

const LINE_HEIGHT = 20;
/** A generous width of one column of the code font. Too little would wrap a line away from its number. */
const COLUMN_WIDTH = 8.5;
const CONTEXT_LINE_COUNT = 4;

type Props = { text: string; errorLineNumber: number | null; onChangeText: (text: string) => void };

/** Plain text with line numbers. It opens at the line of an error. */
export function RawYamlEditor({ text, errorLineNumber, onChangeText }: Props) {
  const { t } = useTranslation('manifest');
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasOpened = useRef(false);
  const inputText = normalizeText(text);
  const lines = inputText.split('\n');
  const lineHeight = LINE_HEIGHT * fontScale;
  const columnCount = lines.reduce((count, line) => Math.max(count, countColumns(line)), 0);

  function scrollToError() {
    if (!hasOpened.current && errorLineNumber !== null) {
      const y = Math.max(0, errorLineNumber - 1 - CONTEXT_LINE_COUNT) * lineHeight;
      scrollView.current?.scrollTo({ y, animated: false });
    }
    hasOpened.current = true;
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToError}
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
      {errorLineNumber !== null && (
        <View
          style={[
            styles.errorLine,
            { top: spacing.md + (errorLineNumber - 1) * lineHeight, height: lineHeight },
          ]}
        />
      )}
      <Text aria-hidden variant="code" color="textTertiary" align="right" style={styles.lineNumbers}>
        {lines.map((_, index) => index + 1).join('\n')}
      </Text>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.inputArea}>
        <TextInput
          {...verbatimInputProps}
          multiline
          aria-label={t('rawLabel')}
          cursorColor={colors.highlight}
          value={inputText}
          onChangeText={(editedText) => onChangeText(applyInputText(text, editedText))}
          style={[
            styles.input,
            {
              width: (columnCount + 4) * COLUMN_WIDTH * fontScale,
              minHeight: (lines.length + 1) * lineHeight,
            },
          ]}
        />
      </ScrollView>
    </ScrollView>
  );
}

/** A character outside Latin-1, such as a Japanese one, may take two columns. */
function countColumns(line: string): number {
  return line.replace(/[\u0100-\uFFFF]/g, '  ').length;
}

const useStyles = createStyles(({ colors, radii, typography }) => ({
  frame: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.sunken,
  },
  content: { flexGrow: 1, flexDirection: 'row', paddingVertical: spacing.md },
  errorLine: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.dangerSoft },
  lineNumbers: { flexShrink: 0, lineHeight: LINE_HEIGHT, paddingHorizontal: spacing.md },
  inputArea: { flexGrow: 1 },
  input: {
    ...typography.code,
    flexGrow: 1,
    lineHeight: LINE_HEIGHT,
    padding: 0,
    color: colors.text,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
