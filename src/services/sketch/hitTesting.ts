import type { Point } from '../preview/widgetTree';
import { CONTAINER_PADDING, type Frame, getAxes, insetFrame, type NodeLayout } from './layoutSketch';
import { flattenNodes, isContainer, type SketchNode } from './SketchNode';

/** A drop this close to the edge of a nested container goes beside it, not into it. */
const NESTED_EDGE_WIDTH = 8;
const INDICATOR_THICKNESS = 4;

export interface ContainerDrop {
  container: NodeLayout;
  /** Among the container's children other than the dragged node. */
  index: number;
  /** The line that shows where the node goes. */
  indicator: Frame;
}

export function containsPoint(frame: Frame, { x, y }: Point): boolean {
  return x >= frame.x && x <= frame.x + frame.width && y >= frame.y && y <= frame.y + frame.height;
}

/** The topmost node under `point`. */
export function findNodeAt(layouts: NodeLayout[], point: Point): NodeLayout | null {
  return layouts.filter(({ frame }) => containsPoint(frame, point)).at(-1) ?? null;
}

/** The containers that can hold `node`: all but itself and its descendants, and none for an AppBar. */
export function listValidParents(layouts: NodeLayout[], node: SketchNode): NodeLayout[] {
  if (node.type === 'AppBar') return [];
  const subtreeIds = new Set(flattenNodes([node]).map(({ id }) => id));
  return layouts.filter((layout) => isContainer(layout.node) && !subtreeIds.has(layout.node.id));
}

/** Where `node` goes when it is dropped at `point`. Null when no container is there. */
export function findContainerDrop(
  layouts: NodeLayout[],
  node: SketchNode,
  point: Point,
): ContainerDrop | null {
  const container = listValidParents(layouts, node)
    .filter(({ frame, parent }) => containsPoint(insetFrame(frame, parent ? NESTED_EDGE_WIDTH : 0), point))
    .at(-1);
  if (!container) return null;

  const { position, size } = getAxes(container.node).main;
  const precedingFrames = layouts
    .filter((layout) => layout.parent === container.node && layout.node.id !== node.id)
    .map(({ frame }) => frame)
    .filter((frame) => frame[position] + frame[size] / 2 < point[position]);
  const previousFrame = precedingFrames.at(-1);
  const previousEnd = previousFrame
    ? previousFrame[position] + previousFrame[size]
    : container.frame[position];

  const indicator = insetFrame(container.frame, CONTAINER_PADDING);
  indicator[position] = previousEnd + INDICATOR_THICKNESS / 2;
  indicator[size] = INDICATOR_THICKNESS;
  return { container, index: precedingFrames.length, indicator };
}
