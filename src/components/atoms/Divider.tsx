import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';

type Props = { orientation?: 'horizontal' | 'vertical' };

export function Divider({ orientation = 'horizontal' }: Props) {
  const styles = useStyles();
  return <View style={[styles.divider, styles[orientation]]} />;
}

const useStyles = createStyles(({ colors }) => ({
  divider: { alignSelf: 'stretch', backgroundColor: colors.border },
  horizontal: { height: 1 },
  vertical: { width: 1 },
}));
