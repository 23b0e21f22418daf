import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { createStyles } from '@/theme/createStyles';

type Props = { children: ReactNode };

/** Scrolls `Chip` elements horizontally, through the screen margins. */
export function ChipRow({ children }: Props) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

// Android clips `hitSlop` to a scroll view, so the padding holds the chips' touch targets.
const touchPadding = 6;

const useStyles = createStyles(({ spacing }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen, marginVertical: -touchPadding },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: touchPadding },
}));
