import type { WidgetNode } from './compileProgram';
import { UNSUPPORTED_TYPE } from './compileProgram';

export interface Size {
  width: number;
  height: number;
}

type Bounds = Size & { x: number; y: number };

export interface WidgetBox {
  id: number;
  parentId: number | null;
  widget: WidgetNode;
  bounds: Bounds;
  text: string | null;
  fontSize: number;
}

type State = Record<string, number>;

const BAR_HEIGHT = 56;
const FAB_SIZE = 56;
const MARGIN = 16;

/** The value of a string literal, with integer fields interpolated. */
export function evaluateString(literal: string, state: State): string {
  if (!/^['"]/.test(literal)) return '…';
  return literal
    .slice(1, -1)
    .replace(/\$\{(\w+)\}|\$(\w+)/g, (match, braced?: string, bare?: string) =>
      String(state[braced ?? bare ?? ''] ?? match),
    )
    .replace(/\\(.)/g, '$1');
}

function getText({ type, args }: WidgetNode, state: State): string | null {
  if (type === UNSUPPORTED_TYPE) return 'The stand-in preview cannot run this code';
  const literal = type === 'Text' ? args['0'] : args.tooltip;
  return literal === undefined ? null : evaluateString(literal, state);
}

function getFontSize({ slot, args }: WidgetNode): number {
  if (/display|headline/.test(args.style ?? '')) return 36;
  return slot === 'title' ? 22 : 14;
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

function measureWidget(widget: WidgetNode, state: State): Size {
  if (widget.type === 'Icon') return { width: 24, height: 24 };
  if (widget.type === 'Text' || widget.type === UNSUPPORTED_TYPE) {
    // Wide characters take two half-em cells.
    const cellCount = (getText(widget, state) ?? '').replace(/[\u3000-\uffff]/g, '  ').length;
    const fontSize = getFontSize(widget);
    return { width: Math.ceil(cellCount * fontSize * 0.52), height: Math.ceil(fontSize * 1.35) };
  }
  const sizes = widget.children.map((child) => measureWidget(child, state));
  const widths = sizes.map(({ width }) => width);
  const heights = sizes.map(({ height }) => height);
  if (widget.type === 'Row') return { width: sum(widths), height: Math.max(0, ...heights) };
  if (widget.type.endsWith('Button')) return { width: sum(widths) + 48, height: 40 };
  return { width: Math.max(0, ...widths), height: sum(heights) + (Number(widget.args.height) || 0) };
}

function centerWithin(parent: Bounds, size: Size): Bounds {
  return {
    ...size,
    x: parent.x + (parent.width - size.width) / 2,
    y: parent.y + (parent.height - size.height) / 2,
  };
}

function layoutScaffoldChild(scaffold: WidgetNode, slot: string, { width, height }: Size): Bounds {
  if (slot === 'appBar') return { x: 0, y: 0, width, height: BAR_HEIGHT };
  if (slot === 'floatingActionButton') {
    return { x: width - FAB_SIZE - MARGIN, y: height - FAB_SIZE - MARGIN, width: FAB_SIZE, height: FAB_SIZE };
  }
  const top = scaffold.children.some((child) => child.slot === 'appBar') ? BAR_HEIGHT : 0;
  return { x: 0, y: top, width, height: height - top };
}

function layoutChild(parent: WidgetNode, bounds: Bounds, child: WidgetNode, state: State): Bounds {
  const centered = centerWithin(bounds, measureWidget(child, state));
  const precedingSizes = parent.children
    .slice(0, parent.children.indexOf(child))
    .map((sibling) => measureWidget(sibling, state));
  switch (parent.type) {
    case 'Scaffold':
      return layoutScaffoldChild(parent, child.slot, bounds);
    case 'AppBar':
      return { ...centered, x: MARGIN };
    case 'Column':
      return { ...centered, y: bounds.y + sum(precedingSizes.map(({ height }) => height)) };
    case 'Row':
      return { ...centered, x: bounds.x + sum(precedingSizes.map(({ width }) => width)) };
    default:
      return parent.type === 'Center' || /^[A-Z]\w*Button$/.test(parent.type) ? centered : bounds;
  }
}

/** Approximates Flutter's layout of the App template. Parents come before their children. */
export function layoutWidgets(root: WidgetNode, viewSize: Size, state: State): WidgetBox[] {
  const boxes: WidgetBox[] = [];
  const addBox = (widget: WidgetNode, bounds: Bounds, parentId: number | null) => {
    const id = boxes.length + 1;
    boxes.push({ id, parentId, widget, bounds, text: getText(widget, state), fontSize: getFontSize(widget) });
    for (const child of widget.children) addBox(child, layoutChild(widget, bounds, child, state), id);
  };
  addBox(root, { x: 0, y: 0, ...viewSize }, null);
  return boxes;
}
