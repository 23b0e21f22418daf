import { dequal } from 'dequal';
import { useState } from 'react';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';

import { useCanvasFit } from '@/components/organisms/canvas/useCanvasFit';
import type { Point } from '@/services/preview/widgetTree';
import { type Destination, moveNode, resizeNode } from '@/services/sketch/editSketch';
import {
  type ContainerDrop,
  containsPoint,
  findContainerDrop,
  findNodeAt,
} from '@/services/sketch/hitTesting';
import { type Frame, measureCanvas } from '@/services/sketch/layoutSketch';
import { createNode, type SketchNode, type WidgetType } from '@/services/sketch/SketchNode';
import { sizes, spacing } from '@/theme/tokens';

import type { SketchEditorState } from './useSketchEditor';

interface Drag {
  kind: 'add' | 'move' | 'resize';
  node: SketchNode;
  /** The node's frame while the pointer is at `startPoint`. */
  startFrame: Frame;
  startPoint: Point;
}

interface DragState {
  drag: Drag | null;
  containerDrop: ContainerDrop | null;
  /** The sketch as the resize in progress would leave it. */
  resizedNodes: SketchNode[] | null;
}

export type SketchDrag = ReturnType<typeof useSketchDrag>;

const IDLE_STATE: DragState = { drag: null, containerDrop: null, resizedNodes: null };

function getDraggedFrame({ kind, startFrame, startPoint }: Drag, point: Point): Frame {
  const [deltaX, deltaY] = [point.x - startPoint.x, point.y - startPoint.y];
  return kind === 'resize'
    ? { ...startFrame, width: startFrame.width + deltaX, height: startFrame.height + deltaY }
    : { ...startFrame, x: startFrame.x + deltaX, y: startFrame.y + deltaY };
}

/** Drags from the palette and on the canvas. Points are in the canvas's logical pixels. */
export function useSketchDrag({
  nodes,
  layouts,
  selected,
  selectNode,
  applyEdit,
  addWidget,
}: SketchEditorState) {
  const canvasSize = measureCanvas(nodes);
  const fit = useCanvasFit(canvasSize, spacing.lg);
  // A store, so that only the canvas redraws during a drag.
  const [store] = useState(() => createStore<DragState>(() => IDLE_STATE));
  const ghostPosition = useSharedValue<Point>({ x: 0, y: 0 });

  function startDrag(drag: Drag) {
    ghostPosition.set(drag.startFrame);
    store.setState({ drag });
  }

  function startPaletteDrag(type: WidgetType, point: Point) {
    const node = createNode('palette', type);
    const { width, height } = node;
    const startFrame = { x: point.x - width / 2, y: point.y - height / 2, width, height };
    startDrag({ kind: 'add', node, startFrame, startPoint: point });
  }

  function isOnResizeHandle({ x, y, width, height }: Frame, point: Point): boolean {
    const isNearCorner =
      Math.hypot(point.x - x - width, point.y - y - height) * fit.scale <= sizes.touchTarget / 2;
    // The handle's touch target would cover all of a small widget, and leave nothing to move it by.
    return isNearCorner && point.x > x + width * 0.6;
  }

  function startCanvasDrag(point: Point) {
    const isResize = selected !== null && isOnResizeHandle(selected.frame, point);
    // The selected container moves as a whole, even when the pointer is on one of its children.
    const isOnSelection = selected !== null && containsPoint(selected.frame, point);
    const layout = isResize || isOnSelection ? selected : findNodeAt(layouts, point);
    if (!layout || layout.node.type === 'AppBar') return;
    selectNode(layout.node.id);
    startDrag({
      kind: isResize ? 'resize' : 'move',
      node: layout.node,
      startFrame: layout.frame,
      startPoint: point,
    });
  }

  function updateDrag(point: Point) {
    const { drag } = store.getState();
    if (!drag) return;
    const frame = getDraggedFrame(drag, point);
    ghostPosition.set(frame);
    const changes =
      drag.kind === 'resize'
        ? { resizedNodes: resizeNode(nodes, drag.node.id, frame) }
        : { containerDrop: findContainerDrop(layouts, drag.node, point) };
    store.setState((state) => (dequal(state, { ...state, ...changes }) ? state : changes));
  }

  function getDestination(drag: Drag, point: Point): Destination {
    const drop = findContainerDrop(layouts, drag.node, point);
    if (drop) return { kind: 'container', containerId: drop.container.node.id, index: drop.index };
    const { x, y, height } = getDraggedFrame(drag, point);
    return { kind: 'screen', x, y: clamp(y, 0, canvasSize.height - height) };
  }

  /** A null `point` cancels the drag, as does a new widget's drop outside the screen. */
  function endDrag(point: Point | null) {
    const { drag } = store.getState();
    store.setState(IDLE_STATE);
    if (!drag || !point) return;
    const { kind, node } = drag;
    if (kind === 'resize') applyEdit((current) => resizeNode(current, node.id, getDraggedFrame(drag, point)));
    else if (kind === 'move') applyEdit((current) => moveNode(current, node.id, getDestination(drag, point)));
    else if (containsPoint({ x: 0, y: 0, ...canvasSize }, point))
      addWidget(node.type, getDestination(drag, point));
  }

  return { store, canvasSize, fit, ghostPosition, startPaletteDrag, startCanvasDrag, updateDrag, endDrag };
}
