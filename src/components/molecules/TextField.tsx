import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { Input, verbatimInputProps } from '@/components/atoms/Input';

import { Field } from './Field';

type Props = Omit<ComponentProps<typeof Input>, 'shape' | 'isMono' | 'isInvalid'> & {
  hint?: string;
  error?: string;
  /** Masks the text and adds a reveal button. */
  isSecret?: boolean;
  /** Uses the monospace font, with autocorrect and capitalization off. */
  isCode?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function TextField({ label, hint, error, isSecret = false, isCode = false, style, ...props }: Props) {
  const { t } = useTranslation('ui');
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = isSecret && (
    <IconButton
      icon={isRevealed ? EyeOff : Eye}
      label={t(isRevealed ? 'hidePassword' : 'showPassword')}
      size="small"
      color="textTertiary"
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Input
        label={label}
        isMono={isCode}
        isInvalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        secureTextEntry={isSecret && !isRevealed}
        trailing={revealButton}
        {...(isSecret || isCode ? verbatimInputProps : undefined)}
        {...props}
      />
    </Field>
  );
}
