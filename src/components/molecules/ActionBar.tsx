import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import type { ColorRole } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';

import type { Action } from './Action';

type Props = {
  /** The main button, which takes the free width. */
  action?: Action;
  /** Further controls after the main button. */
  children?: ReactNode;
  /** A note under the buttons, such as the reason that `action` is disabled. */
  caption?: string;
  captionColor?: ColorRole;
};

/** Goes in a template's `actionBar`, which pins it above the bottom safe area. */
export function ActionBar({ action, children, caption, captionColor = 'textTertiary' }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.controls}>
        {action && <Button {...action} style={styles.action} />}
        {children}
      </View>
      {caption ? (
        <Text aria-live="polite" variant="caption" color={captionColor} align="center">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  bar: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  action: { flex: 1 },
}));
