import type { Ref } from 'react';
import { Image, StyleSheet, View, type ViewInstance } from 'react-native';
import { clamp } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import type { CanvasFit } from '@/components/organisms/canvas/useCanvasFit';
import type { Mark } from '@/services/annotations/marks';
import { createStyles } from '@/theme/createStyles';

import { MARK_COLOR, MARK_HALO_COLOR, MARK_NUMBER_SIZE, MarkNumber } from './MarkNumber';

type Props = {
  /** The view that becomes the shared image. */
  ref?: Ref<ViewInstance>;
  uri: string | undefined;
  marks: Mark[];
  fit: CanvasFit;
  hasNumbers?: boolean;
};

export function MarkedScreenshot({ ref, uri, marks, fit: { scale, frame }, hasNumbers = false }: Props) {
  const styles = useStyles();
  const circles = marks.map(({ circle }) => ({
    cx: circle.x * scale,
    cy: circle.y * scale,
    r: circle.radius * scale,
  }));

  /** On the upper left of the outline, and never outside the image. */
  const getNumberOffset = (center: number, radius: number, imageSize: number) =>
    clamp(center - radius * Math.SQRT1_2 - MARK_NUMBER_SIZE / 2, 0, imageSize - MARK_NUMBER_SIZE);

  return (
    <View testID="screenshot" style={[frame, styles.border]}>
      <View ref={ref} collapsable={false} style={StyleSheet.absoluteFill}>
        <Image
          alt=""
          source={{ uri }}
          resizeMode="stretch"
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
        <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
          {circles.map((circle, index) => (
            <G key={index} fill="none">
              <Circle {...circle} stroke={MARK_HALO_COLOR} strokeWidth={hasNumbers ? 6 : 4} />
              <Circle {...circle} stroke={MARK_COLOR} strokeWidth={hasNumbers ? 3 : 2} />
            </G>
          ))}
        </Svg>
        {hasNumbers &&
          circles.map(({ cx, cy, r }, index) => (
            <MarkNumber
              key={index}
              number={index + 1}
              style={{
                position: 'absolute',
                left: getNumberOffset(cx, r, frame.width),
                top: getNumberOffset(cy, r, frame.height),
              }}
            />
          ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  border: {
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceStrong,
    boxShadow: '0 1px 6px rgba(0, 0, 0, 0.16)',
  },
}));
