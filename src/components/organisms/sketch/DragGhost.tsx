import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Point } from '@/services/preview/widgetTree';
import { type Frame, layoutSketch } from '@/services/sketch/layoutSketch';
import type { SketchNode } from '@/services/sketch/SketchNode';

import { SketchWidgets } from './SketchWidgets';
import { materialColors } from './widgets/material';

type Props = { node: SketchNode; frame: Frame; position: SharedValue<Point> };

/** The copy of a widget that follows the pointer. */
export function DragGhost({ node, frame: { width, height }, position }: Props) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }],
  }));
  return (
    <Animated.View style={[styles.ghost, { width, height }, animatedStyle]}>
      <SketchWidgets layouts={layoutSketch([{ ...node, x: 0, y: 0, width, height }])} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ghost: {
    position: 'absolute',
    opacity: 0.92,
    borderRadius: 8,
    backgroundColor: materialColors.surface,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.28)',
  },
});
