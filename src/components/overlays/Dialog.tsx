import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import type { Action } from '@/components/molecules/Action';
import { FadeIn } from '@/motion/FadeIn';
import { createStyles } from '@/theme/createStyles';

import { ModalLayer } from './ModalLayer';

type Props = {
  title: string;
  message?: string;
  /** In order of importance, the cancelling action last. */
  actions: readonly Action[];
  onClose: () => void;
  /** Content under the message. While present, a backdrop press is ignored so that typed text is kept. */
  children?: ReactNode;
};

export function Dialog({ title, message, actions, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={title} onRequestClose={onClose} onBackdropPress={children ? undefined : onClose}>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.keyboardArea}>
        <FadeIn style={[styles.card, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
            {children}
          </ScrollView>
          <View style={[styles.actions, actions.length <= 2 && styles.inlineActions]}>
            {actions.map((action) => (
              <Button key={action.label} size="medium" {...action} style={styles.action} />
            ))}
          </View>
        </FadeIn>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  keyboardArea: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: spacing.screen },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevated,
    overflow: 'hidden',
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.xs },
  actions: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.lg },
  inlineActions: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
