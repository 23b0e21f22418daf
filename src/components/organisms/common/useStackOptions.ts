import { useTheme } from '@/theme/useTheme';

/** Screens draw their own headers. */
export function useStackOptions() {
  const { colors } = useTheme();
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}
