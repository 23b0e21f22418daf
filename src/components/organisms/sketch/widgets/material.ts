import type { SketchNode } from '@/services/sketch/SketchNode';

/** Material 3's baseline light scheme. The canvas shows the user's app, so it does not follow Pipit's theme. */
export const materialColors = {
  primary: '#6750A4',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EADDFF',
  onPrimaryContainer: '#4F378B',
  secondaryContainer: '#E8DEF8',
  onSecondaryContainer: '#4A4458',
  surface: '#FEF7FF',
  surfaceContainerHighest: '#E6E0E9',
  onSurface: '#1D1B20',
  onSurfaceVariant: '#49454F',
  outline: '#79747E',
  outlineVariant: '#CAC4D0',
};

export const materialTextStyles = {
  headlineMedium: { fontSize: 28, lineHeight: 36 },
  titleLarge: { fontSize: 22, lineHeight: 28 },
  bodyLarge: { fontSize: 16, lineHeight: 24 },
  labelLarge: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
} as const;

export type WidgetProps = { node: SketchNode; width: number; height: number };
