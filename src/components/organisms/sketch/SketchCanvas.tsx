import { type Ref, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { findNodeAt } from '@/services/sketch/hitTesting';
import { findLayout, layoutSketch } from '@/services/sketch/layoutSketch';
import { SCREEN_SIZE } from '@/services/sketch/SketchNode';

import { DragGhost } from './DragGhost';
import { PhoneFrame } from './PhoneFrame';
import { SketchOverlay } from './SketchOverlay';
import { SketchWidgets } from './SketchWidgets';
import type { SketchDrag } from './useSketchDrag';
import type { SketchEditorState } from './useSketchEditor';
import { materialColors } from './widgets/material';
import { MaterialText } from './widgets/MaterialText';

type Props = { ref: Ref<ViewInstance>; editor: SketchEditorState; sketchDrag: SketchDrag };

export function SketchCanvas({ ref, editor, sketchDrag }: Props) {
  const { t } = useTranslation('sketch');
  const { canvasSize, fit, ghostPosition } = sketchDrag;
  const { drag, containerDrop, resizedNodes } = useStore(sketchDrag.store);
  const layouts = resizedNodes ? layoutSketch(resizedNodes) : editor.layouts;
  const selected = drag?.kind === 'add' ? null : findLayout(layouts, editor.selected?.node.id ?? null);
  const startPoint = useRef({ x: 0, y: 0 });

  const pan = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    minDistance: 6,
    onBegin: (event) => {
      startPoint.current = fit.toCanvasPoint(event);
    },
    onActivate: () => sketchDrag.startCanvasDrag(startPoint.current),
    onUpdate: (event) => sketchDrag.updateDrag(fit.toCanvasPoint(event)),
    onDeactivate: (event) => sketchDrag.endDrag(event.canceled ? null : fit.toCanvasPoint(event)),
  });
  const tap = useTapGesture({
    runOnJS: true,
    onActivate: (event) => editor.selectNode(findNodeAt(layouts, fit.toCanvasPoint(event))?.node.id ?? null),
  });

  const overlay = (
    <>
      <SketchOverlay
        selected={selected}
        isMoving={drag?.kind === 'move'}
        containerDrop={containerDrop}
        scale={fit.scale}
      />
      {drag && drag.kind !== 'resize' && (
        <DragGhost node={drag.node} frame={drag.startFrame} position={ghostPosition} />
      )}
    </>
  );

  return (
    <GestureDetector gesture={useCompetingGestures(pan, tap)}>
      <View
        ref={ref}
        accessible
        role="img"
        aria-label={t('canvas')}
        onLayout={fit.onLayout}
        style={styles.area}
      >
        <PhoneFrame size={canvasSize} fit={fit} overlay={overlay}>
          {layouts.length === 0 && (
            <MaterialText
              variant="titleLarge"
              color={materialColors.onSurfaceVariant}
              numberOfLines={3}
              style={styles.hint}
            >
              {t('canvasHint')}
            </MaterialText>
          )}
          {canvasSize.height > SCREEN_SIZE.height && <View style={styles.belowFold} />}
          <SketchWidgets layouts={layouts} />
        </PhoneFrame>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  hint: { margin: 'auto', textAlign: 'center' },
  belowFold: {
    position: 'absolute',
    inset: 0,
    top: SCREEN_SIZE.height,
    opacity: 0.5,
    backgroundColor: materialColors.surfaceContainerHighest,
  },
});
