import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';

type Props = BottomSheetBackgroundProps;

/** Replaces the library's background, which screen readers announce in English as a slider. */
export function SheetBackground({ style }: Props) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

// `surface` rows need the screen's background behind them; the border separates it from a dark backdrop.
const useStyles = createStyles(({ colors, radii }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
