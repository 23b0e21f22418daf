import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useWindowClass } from '@/theme/useWindowClass';

type Props = {
  canvas: ReactNode;
  /** A further pane before the canvas. */
  startPane?: ReactNode;
  /** The tools: under the canvas on a phone, and beside it on a tablet. */
  children: ReactNode;
};

export function CanvasLayout({ canvas, startPane, children }: Props) {
  const styles = useStyles();
  const isTablet = useWindowClass() === 'tablet';
  return (
    <View style={[styles.layout, isTablet && styles.tabletLayout]}>
      {startPane ? <View style={[styles.tools, styles.startPane]}>{startPane}</View> : null}
      <View style={[styles.stage, isTablet && styles.tabletStage]}>{canvas}</View>
      <View style={[styles.tools, isTablet && styles.tabletTools]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  layout: { flex: 1 },
  tabletLayout: { flexDirection: 'row' },
  // Above the tools, so that a widget dragged from them stays visible on its way to the canvas.
  stage: { flex: 1, zIndex: 1, backgroundColor: colors.surface },
  tabletStage: { marginLeft: spacing.screen, marginBottom: spacing.md, borderRadius: radii.group },
  tools: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  tabletTools: { width: 400, gap: spacing.md },
  startPane: { width: 320, paddingRight: 0 },
}));
