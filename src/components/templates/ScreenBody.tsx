import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useScreenStyles } from './useScreenStyles';

/**
 * - `scroll`: a scrolling column with margins and a gap between children.
 * - `fill`: the same column at a fixed height, for a child that scrolls itself, such as a FlashList.
 * - `bleed`: the whole area, with no margins and no maximum width.
 */
export type BodyLayout = 'scroll' | 'fill' | 'bleed';

type Props = { layout: BodyLayout; children: ReactNode };

export function ScreenBody({ layout, children }: Props) {
  const styles = useScreenStyles();
  switch (layout) {
    case 'scroll':
      return (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.margins, styles.scrollContent]}
        >
          {children}
        </ScrollView>
      );
    case 'fill':
      return <View style={[styles.column, styles.margins, styles.fillContent]}>{children}</View>;
    case 'bleed':
      return <View style={styles.fill}>{children}</View>;
  }
}
