import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { useCanvasFit } from '@/components/organisms/canvas/useCanvasFit';
import type { OpenAnnotation } from '@/services/annotations/AnnotationService';
import { type Circle, fitCircle, type Mark } from '@/services/annotations/marks';
import type { Point } from '@/services/preview/widgetTree';
import { containsPoint } from '@/services/sketch/hitTesting';
import { spacing } from '@/theme/tokens';

import { MarkedScreenshot } from './MarkedScreenshot';
import { MARK_COLOR } from './MarkNumber';

const AnimatedPath = Animated.createAnimatedComponent(Path);

type Props = {
  annotation: OpenAnnotation;
  marks: Mark[];
  imageRef: Ref<ViewInstance>;
  onDraw: (circle: Circle) => void;
  onTap: (point: Point) => void;
};

export function AnnotationCanvas({ annotation, marks, imageRef, onDraw, onTap }: Props) {
  const { t } = useTranslation('annotate');
  const { width, height } = annotation;
  const fit = useCanvasFit(annotation, spacing.md);
  const stroke = useSharedValue<Point[]>([]);
  const pathProps = useAnimatedProps(() => {
    const coordinates = stroke.get().map(({ x, y }) => `${x} ${y}`);
    return { d: coordinates.length > 1 ? `M${coordinates.join('L')}` : 'M0 0' };
  });

  function handleStroke(points: Point[]) {
    const { x, y, radius } = fitCircle(points.map(fit.toCanvasPoint));
    onDraw({ x: clamp(x, 0, width), y: clamp(y, 0, height), radius });
  }

  const pan = usePanGesture({
    maxPointers: 1,
    onBegin: ({ x, y }) => stroke.set([{ x, y }]),
    onUpdate: ({ x, y }) => stroke.set([...stroke.get(), { x, y }]),
    onDeactivate: ({ canceled }) => {
      if (!canceled) scheduleOnRN(handleStroke, stroke.get());
    },
    onFinalize: () => stroke.set([]),
  });
  const tap = useTapGesture({
    runOnJS: true,
    onActivate: (event) => {
      const point = fit.toCanvasPoint(event);
      if (containsPoint({ x: 0, y: 0, width, height }, point)) onTap(point);
    },
  });

  return (
    <GestureDetector gesture={useCompetingGestures(pan, tap)}>
      <View accessible role="img" aria-label={t('canvas')} onLayout={fit.onLayout} style={styles.area}>
        <MarkedScreenshot ref={imageRef} uri={annotation.screenshotUri} marks={marks} fit={fit} hasNumbers />
        <Svg width="100%" height="100%" style={[StyleSheet.absoluteFill, styles.stroke]}>
          <AnimatedPath
            animatedProps={pathProps}
            fill="none"
            stroke={MARK_COLOR}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 }, stroke: { pointerEvents: 'none' } });
