import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Square from 'lucide-react-native/icons/square';
import { basename } from 'pathe';
import { type ComponentRef, type ReactNode, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, type TextInputProps, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/atoms/IconButton';
import { verbatimInputProps } from '@/components/atoms/Input';
import { Spinner } from '@/components/atoms/Spinner';
import { Text } from '@/components/atoms/Text';
import type { TerminalSession } from '@/services/terminal/TerminalSession';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/useTheme';

import type { TerminalInput } from './useTerminalInput';

const FIELD_HEIGHT = { min: 48, max: 112 };

export type TerminalFieldRef = ComponentRef<typeof TextInput>;

type Props = Pick<TextInputProps, 'selection' | 'onSelectionChange'> & {
  session: TerminalSession;
  input: TerminalInput;
  fieldRef: RefObject<TerminalFieldRef | null>;
  trailing?: ReactNode;
};

/** The prompt and the text field. It is one field in every input mode, so the keyboard stays open. */
export function TerminalField({ session, input, fieldRef, trailing, ...fieldProps }: Props) {
  const { t } = useTranslation('terminal');
  const styles = useStyles();
  const { colors } = useTheme();
  const { workingDirectory, programName } = useStore(session.store);
  const { inputMode, text } = input;
  const isOnPty = inputMode === 'keystrokes';
  const [contentHeight, setContentHeight] = useState(0);
  const height = text === '' || isOnPty ? FIELD_HEIGHT.min : Math.min(contentHeight, FIELD_HEIGHT.max);
  const label = t(`input.${inputMode}`, { name: programName ?? '' });

  return (
    <View style={styles.bar}>
      <View style={styles.box}>
        {inputMode === 'stdin' ? (
          <Spinner size={16} color="highlight" />
        ) : (
          <Text
            variant="code"
            color={isOnPty ? 'success' : 'highlight'}
            numberOfLines={1}
            style={styles.prompt}
          >
            {programName ?? basename(workingDirectory)}
          </Text>
        )}
        {inputMode === 'command' && <Text variant="code">$</Text>}
        <View style={styles.fieldArea}>
          <TextInput
            {...verbatimInputProps}
            {...fieldProps}
            ref={fieldRef}
            aria-label={label}
            value={text}
            placeholder={inputMode === 'stdin' ? label : t('input.commandPlaceholder')}
            placeholderTextColor={colors.textTertiary}
            cursorColor={colors.highlight}
            enterKeyHint="send"
            multiline
            submitBehavior="submit"
            disableFullscreenUI
            onChangeText={input.changeText}
            onSubmitEditing={input.submitText}
            onKeyPress={({ nativeEvent: { key } }) => {
              // An empty field reports no edit for Backspace.
              if (isOnPty && key === 'Backspace' && text === '') input.pressKey('backspace');
            }}
            onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
            style={[styles.field, { height }]}
          />
          {/* Covers what was typed, which may be a password: the remote side decides what to echo. */}
          {isOnPty && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => fieldRef.current?.focus()}
              style={styles.cover}
            >
              <Text variant="callout" color="textTertiary" numberOfLines={1}>
                {t('input.keystrokesHint')}
              </Text>
            </Pressable>
          )}
        </View>
        {programName !== null && (
          <IconButton
            icon={Square}
            size="small"
            color="danger"
            label={t('input.stop', { name: programName })}
            onPress={() => session.interrupt()}
          />
        )}
        <IconButton
          icon={CornerDownLeft}
          size="small"
          variant={text === '' ? 'plain' : 'highlighted'}
          label={t(inputMode === 'command' ? 'input.run' : 'input.send')}
          onPress={input.submitText}
        />
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing, typography }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: 5,
    borderRadius: radii.group,
    backgroundColor: colors.surface,
  },
  prompt: { maxWidth: '32%' },
  fieldArea: { flex: 1 },
  field: {
    minHeight: FIELD_HEIGHT.min,
    paddingHorizontal: 0,
    paddingVertical: 13,
    lineHeight: typography.code.lineHeight,
    textAlignVertical: 'center',
    color: colors.text,
    fontFamily: typography.code.fontFamily,
    fontSize: typography.code.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  cover: { position: 'absolute', inset: 0, justifyContent: 'center', backgroundColor: colors.surface },
}));
