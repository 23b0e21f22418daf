import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

type Props = { colors: readonly [string, string]; size: number; children: ReactNode };

/** A decorative rounded square, shaped like a launcher icon. */
export function GradientTile({ colors, size, children }: Props) {
  return (
    <LinearGradient
      aria-hidden
      colors={colors}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {children}
    </LinearGradient>
  );
}
