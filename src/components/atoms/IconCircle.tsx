import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { toneRoles, type Tone } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';

type Props = { icon: LucideIcon; tone?: Tone; size?: number };

export function IconCircle({ icon, tone = 'neutral', size = 38 }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = toneRoles[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={Math.round(size * 0.48)} />
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
}));
