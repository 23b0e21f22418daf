import { createStyles } from '@/theme/createStyles';

export const useScreenStyles = createStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  margins: { paddingHorizontal: spacing.screen },
  scrollContent: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  fillContent: { flex: 1, gap: spacing.md, paddingTop: spacing.sm },
}));
