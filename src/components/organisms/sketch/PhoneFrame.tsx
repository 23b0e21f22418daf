import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CanvasFit, Size } from '@/components/organisms/canvas/useCanvasFit';

import { materialColors } from './widgets/material';

type Props = {
  size: Size;
  fit: CanvasFit;
  /** The screen's content, in logical pixels. */
  children: ReactNode;
  /** Also in logical pixels, but not clipped to the screen. */
  overlay?: ReactNode;
};

const SCREEN_RADIUS = 24;
const BEZEL_WIDTH = 7;
const BEZEL_COLOR = '#3A3A40';

export function PhoneFrame({ size, fit: { scale, frame }, children, overlay }: Props) {
  if (scale === 0) return null;
  return (
    <View testID="phone-screen" style={[frame, styles.phone, size, { transform: [{ scale }] }]}>
      <View style={styles.bezel} />
      <View style={[StyleSheet.absoluteFill, styles.screen]}>{children}</View>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { pointerEvents: 'none', transformOrigin: 'top left' },
  bezel: {
    position: 'absolute',
    inset: -BEZEL_WIDTH,
    borderRadius: SCREEN_RADIUS + BEZEL_WIDTH,
    backgroundColor: BEZEL_COLOR,
  },
  screen: { overflow: 'hidden', borderRadius: SCREEN_RADIUS, backgroundColor: materialColors.surface },
});
