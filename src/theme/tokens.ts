export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radii = { sm: 10, md: 14, card: 20, group: 24, sheet: 32, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  maxContentWidth: 720,
  maxSheetWidth: 560,
  maxDialogWidth: 420,
  tabletBreakpoint: 840,
} as const;

/** Returns the `hitSlop` that extends a control of `size` dp to the minimum touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (sizes.touchTarget - size) / 2);
}
