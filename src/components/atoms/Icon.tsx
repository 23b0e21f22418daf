import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

type Props = {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
  /** Required when no text nearby says what the icon means. Without it, screen readers skip the icon. */
  label?: string;
};

export function Icon({ icon: Glyph, size = 20, color = 'text', label }: Props) {
  const { colors } = useTheme();
  return (
    <View role="img" accessible={label !== undefined} aria-hidden={label === undefined} aria-label={label}>
      <Glyph size={size} color={colors[color]} strokeWidth={1.75} />
    </View>
  );
}
