import { findLayout, layoutSketch, measureBottom, measureCanvas, measureHeight } from './layoutSketch';
import { SketchError } from './SketchError';
import {
  flattenNodes,
  GRID_SIZE,
  isContainer,
  MAX_SKETCH_HEIGHT,
  MAX_WIDGET_COUNT,
  MIN_WIDGET_SIZE,
  SCREEN_MARGIN,
  SCREEN_SIZE,
  type SketchNode,
} from './SketchNode';

export type Destination =
  | { kind: 'screen'; x: number; y: number }
  /** Under the lowest top-level widget. */
  | { kind: 'screenEnd' }
  | { kind: 'container'; containerId: string; index: number };

function snapToGrid(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, Math.round(value / GRID_SIZE) * GRID_SIZE));
}

function sortByPosition(nodes: SketchNode[]): SketchNode[] {
  return [...nodes].sort((a, b) => a.y - b.y || a.x - b.x);
}

function mapNode(
  nodes: SketchNode[],
  nodeId: string,
  update: (node: SketchNode) => SketchNode,
): SketchNode[] {
  return nodes.map((node) => {
    if (node.id === nodeId) return update(node);
    return isContainer(node) ? { ...node, children: mapNode(node.children, nodeId, update) } : node;
  });
}

/** Moves the top-level nodes that start at or below `top` down together, until they clear `bottom`. */
function pushNodesDown(nodes: SketchNode[], top: number, bottom: number): SketchNode[] {
  const firstY = Math.min(...nodes.map(({ y }) => y).filter((y) => y >= top));
  if (firstY >= bottom) return nodes;
  return nodes.map((node) => (node.y >= top ? { ...node, y: node.y + bottom + GRID_SIZE - firstY } : node));
}

/** Replaces a node. When that makes its top-level ancestor taller, the widgets below make room. */
function replaceNode(
  nodes: SketchNode[],
  nodeId: string,
  update: (node: SketchNode) => SketchNode,
): SketchNode[] {
  const root = nodes.find((node) => flattenNodes([node]).some(({ id }) => id === nodeId));
  if (!root) return nodes;
  const newBottom = measureBottom(mapNode([root], nodeId, update));
  return pushNodesDown(mapNode(nodes, nodeId, update), measureBottom([root]), newBottom);
}

function insertAt(nodes: SketchNode[], index: number, node: SketchNode): SketchNode[] {
  return [...nodes.slice(0, index), node, ...nodes.slice(index)];
}

/** An AppBar goes to the top of the screen, whatever `destination` is. */
export function insertNode(nodes: SketchNode[], node: SketchNode, destination: Destination): SketchNode[] {
  if (node.type === 'AppBar') return [node, ...pushNodesDown(nodes, 0, node.height)];
  const maxX = SCREEN_SIZE.width - node.width;
  switch (destination.kind) {
    case 'container':
      return replaceNode(nodes, destination.containerId, (container) => ({
        ...container,
        children: insertAt(container.children, destination.index, node),
      }));
    case 'screenEnd':
      return [
        ...nodes,
        { ...node, x: Math.min(SCREEN_MARGIN, maxX), y: measureBottom(nodes) + SCREEN_MARGIN },
      ];
    case 'screen': {
      const minY = measureBottom(nodes.filter(({ type }) => type === 'AppBar'));
      const x = snapToGrid(destination.x, 0, maxX);
      const y = snapToGrid(destination.y, minY, MAX_SKETCH_HEIGHT - measureHeight(node));
      return sortByPosition([...nodes, { ...node, x, y }]);
    }
  }
}

/** Where a tap on the palette adds: into the selected container, after a selected child, or at the end. */
export function getDefaultDestination(nodes: SketchNode[], selectedId: string | null): Destination {
  const selected = findLayout(layoutSketch(nodes), selectedId);
  if (selected && isContainer(selected.node)) {
    return { kind: 'container', containerId: selected.node.id, index: selected.node.children.length };
  }
  if (!selected?.parent) return { kind: 'screenEnd' };
  const { id, children } = selected.parent;
  return { kind: 'container', containerId: id, index: children.indexOf(selected.node) + 1 };
}

export function removeNode(nodes: SketchNode[], nodeId: string): SketchNode[] {
  return nodes
    .filter(({ id }) => id !== nodeId)
    .map((node) => (isContainer(node) ? { ...node, children: removeNode(node.children, nodeId) } : node));
}

/** A container's `index` counts its children without the moved node. A node cannot move into itself. */
export function moveNode(nodes: SketchNode[], nodeId: string, destination: Destination): SketchNode[] {
  const node = flattenNodes(nodes).find(({ id }) => id === nodeId);
  if (!node) return nodes;
  const newNodes = insertNode(removeNode(nodes, nodeId), node, destination);
  return flattenNodes(newNodes).some(({ id }) => id === nodeId) ? newNodes : nodes;
}

export function resizeNode(
  nodes: SketchNode[],
  nodeId: string,
  size: Partial<Pick<SketchNode, 'width' | 'height'>>,
): SketchNode[] {
  const layout = findLayout(layoutSketch(nodes), nodeId);
  if (!layout || layout.node.type === 'AppBar') return nodes;
  const { node, parent } = layout;
  const maxWidth = SCREEN_SIZE.width - (parent ? 0 : node.x);
  const width = snapToGrid(size.width ?? node.width, MIN_WIDGET_SIZE, maxWidth);
  const height = snapToGrid(size.height ?? node.height, MIN_WIDGET_SIZE, measureCanvas(nodes).height);
  return replaceNode(nodes, nodeId, () => ({ ...node, width, height }));
}

export function updateNode(
  nodes: SketchNode[],
  nodeId: string,
  { label, properties }: Partial<Pick<SketchNode, 'label' | 'properties'>>,
): SketchNode[] {
  return replaceNode(nodes, nodeId, (node) => ({
    ...node,
    label: label ?? node.label,
    properties: { ...node.properties, ...properties },
  }));
}

/** Swaps a node with its previous (-1) or next (1) sibling. Returns `nodes` itself when there is none. */
export function reorderNode(nodes: SketchNode[], nodeId: string, offset: -1 | 1): SketchNode[] {
  const layout = findLayout(layoutSketch(nodes), nodeId);
  if (!layout) return nodes;
  const { node, parent } = layout;
  const siblings = parent?.children ?? nodes;
  const index = siblings.indexOf(node) + offset;
  const sibling = siblings[index];
  if (!sibling || sibling.type === 'AppBar' || node.type === 'AppBar') return nodes;
  if (parent) return moveNode(nodes, nodeId, { kind: 'container', containerId: parent.id, index });

  const [upper, lower] = offset === 1 ? [node, sibling] : [sibling, node];
  const swappedPair =
    upper.y === lower.y
      ? [
          { ...lower, x: upper.x },
          { ...upper, x: Math.max(0, lower.x + lower.width - upper.width) },
        ]
      : [
          { ...lower, y: upper.y },
          { ...upper, y: measureBottom([upper, lower]) - measureHeight(upper) },
        ];
  return sortByPosition([...swappedPair, ...nodes.filter((other) => other !== upper && other !== lower)]);
}

export function assertValidSketch(nodes: SketchNode[]): void {
  const allNodes = flattenNodes(nodes);
  if (allNodes.filter(({ type }) => type === 'AppBar').length > 1) {
    throw new SketchError('duplicateAppBar', 'A sketch can hold only one AppBar');
  }
  if (allNodes.length > MAX_WIDGET_COUNT) {
    throw new SketchError('tooManyWidgets', `${allNodes.length} widgets exceed ${MAX_WIDGET_COUNT}`, {
      limit: MAX_WIDGET_COUNT,
    });
  }
  const height = measureBottom(nodes);
  if (height > MAX_SKETCH_HEIGHT) {
    throw new SketchError('tooTall', `Height ${height} exceeds ${MAX_SKETCH_HEIGHT}`);
  }
}
