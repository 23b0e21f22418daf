import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { createStyles } from '@/theme/createStyles';

import { type Explanation, InfoButton } from './InfoButton';

type Props = ComponentProps<typeof Button> & { explanation: Explanation };

export function ExplainedButton({ explanation, style, ...button }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <Button {...button} style={styles.button} />
      <InfoButton {...explanation} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  button: { flex: 1 },
}));
