import { getProperty, isContainer, SCREEN_SIZE, type SketchNode } from './SketchNode';

export const CONTAINER_PADDING = 8;

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface NodeLayout {
  node: SketchNode;
  parent: SketchNode | null;
  depth: number;
  /** Relative to the screen. */
  frame: Frame;
}

/** The fraction of the free space that lies before the children. */
const ALIGNMENT_FACTORS = { start: 0, center: 0.5, end: 1, spaceBetween: 0, stretch: 0 };

const AXES = {
  horizontal: { position: 'x', size: 'width' },
  vertical: { position: 'y', size: 'height' },
} as const;

export function getAxes({ type }: SketchNode) {
  return type === 'Row'
    ? { main: AXES.horizontal, cross: AXES.vertical }
    : { main: AXES.vertical, cross: AXES.horizontal };
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function getTotalSpacing(container: SketchNode): number {
  return Number(getProperty(container, 'spacing')) * Math.max(0, container.children.length - 1);
}

export function measureHeight(node: SketchNode): number {
  if (!isContainer(node)) return node.height;
  const heights = node.children.map(measureHeight);
  const contentHeight =
    node.type === 'Row' ? Math.max(0, ...heights) : sumValues(heights) + getTotalSpacing(node);
  return Math.max(node.height, contentHeight + 2 * CONTAINER_PADDING);
}

export function measureBottom(nodes: SketchNode[]): number {
  return Math.max(0, ...nodes.map((node) => node.y + measureHeight(node)));
}

/** One screen, or more when the widgets reach past it. */
export function measureCanvas(nodes: SketchNode[]) {
  return { width: SCREEN_SIZE.width, height: Math.max(SCREEN_SIZE.height, measureBottom(nodes)) };
}

export function insetFrame({ x, y, width, height }: Frame, inset: number): Frame {
  return {
    x: x + inset,
    y: y + inset,
    width: Math.max(0, width - 2 * inset),
    height: Math.max(0, height - 2 * inset),
  };
}

function layoutChildren(container: SketchNode, frame: Frame): { node: SketchNode; frame: Frame }[] {
  const { main, cross } = getAxes(container);
  const content = insetFrame(frame, CONTAINER_PADDING);
  const mainAlignment = getProperty(container, 'mainAxisAlignment');
  const crossAlignment = getProperty(container, 'crossAxisAlignment');
  const children = container.children.map((node) => ({
    node,
    width: node.width,
    height: measureHeight(node),
  }));

  // Children that are too wide for a Row shrink in proportion, with the spacing between them.
  const requiredSize = sumValues(children.map((child) => child[main.size])) + getTotalSpacing(container);
  const shrinkFactor = Math.min(1, content[main.size] / requiredSize);
  const freeSize = Math.max(0, content[main.size] - requiredSize);
  const extraGap = mainAlignment === 'spaceBetween' ? freeSize / Math.max(1, children.length - 1) : 0;
  const gap = Number(getProperty(container, 'spacing')) * shrinkFactor + extraGap;

  let mainPosition = content[main.position] + freeSize * ALIGNMENT_FACTORS[mainAlignment];
  return children.map((child) => {
    const childFrame = { ...content };
    childFrame[main.position] = mainPosition;
    childFrame[main.size] = child[main.size] * shrinkFactor;
    if (crossAlignment !== 'stretch')
      childFrame[cross.size] = Math.min(child[cross.size], content[cross.size]);
    childFrame[cross.position] +=
      (content[cross.size] - childFrame[cross.size]) * ALIGNMENT_FACTORS[crossAlignment];
    mainPosition += childFrame[main.size] + gap;
    return { node: child.node, frame: childFrame };
  });
}

function layoutSubtree(layout: NodeLayout): NodeLayout[] {
  const descendants = layoutChildren(layout.node, layout.frame).flatMap((child) =>
    layoutSubtree({ ...child, parent: layout.node, depth: layout.depth + 1 }),
  );
  return [layout, ...descendants];
}

/** The frame of every node, in paint order: parents first. */
export function layoutSketch(nodes: SketchNode[]): NodeLayout[] {
  return nodes.flatMap((node) => {
    const frame = { x: node.x, y: node.y, width: node.width, height: measureHeight(node) };
    return layoutSubtree({ node, parent: null, depth: 0, frame });
  });
}

export function findLayout(layouts: NodeLayout[], nodeId: string | null): NodeLayout | null {
  return layouts.find(({ node }) => node.id === nodeId) ?? null;
}
