import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/atoms/Text';
import { createStyles } from '@/theme/createStyles';

type Props = {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Puts a label above a form control, and its error or hint below. */
export function Field({ label, hint, error, children, style }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Text variant="bodyStrong">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(() => ({ field: { gap: 6 } }));
