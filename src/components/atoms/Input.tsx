import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { fontFamilies } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

type Props = Omit<TextInputProps, 'style'> & {
  label: string;
  shape?: 'rounded' | 'pill';
  isMono?: boolean;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
};

/** Keyboard settings for text that must stay exactly as typed. */
export const verbatimInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
} as const;

/** The filled box that `TextField` and `SearchField` share. */
export function Input({ label, shape = 'rounded', isMono, isInvalid, leading, trailing, ...props }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, styles[shape], isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.highlight}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          styles.input,
          isMono && styles.mono,
          props.multiline && styles.multiline,
          props.readOnly && styles.readOnly,
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing, typography }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rounded: { borderRadius: radii.md },
  pill: { borderRadius: radii.pill, borderColor: colors.surface },
  focused: { borderColor: colors.highlight },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingLeft: 0,
    paddingRight: 10,
    paddingVertical: 10,
    color: colors.text,
    fontFamily: fontFamilies.sans,
    fontSize: typography.bodyLarge.fontSize,
    // The box's border is the focus indicator.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  mono: { fontFamily: fontFamilies.mono, fontSize: typography.callout.fontSize },
  multiline: { minHeight: 104, maxHeight: 220, textAlignVertical: 'top' },
  readOnly: { color: colors.textTertiary },
}));
