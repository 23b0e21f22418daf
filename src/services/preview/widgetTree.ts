import type { SourceLocation } from './sourceLocations';

export interface PreviewWidget {
  /** Stays the same for as long as the widget is mounted. */
  id: number;
  parentId: number | null;
  type: string;
  /** A Text's string, a button's tooltip or a field's label. */
  text: string | null;
  bounds: { x: number; y: number; width: number; height: number };
  location: SourceLocation;
}

/** The view's size and the visible widgets that the project's own files create, parents first, in logical pixels. */
export interface WidgetTree {
  width: number;
  height: number;
  widgets: PreviewWidget[];
}

export interface Point {
  x: number;
  y: number;
}

const BUTTON_TYPE_PATTERN = /(Button(WithIcon)?|Chip)(<.*>)?$/;

function containsPoint({ bounds }: PreviewWidget, { x, y }: Point): boolean {
  return x >= bounds.x && x <= bounds.x + bounds.width && y >= bounds.y && y <= bounds.y + bounds.height;
}

function getArea({ bounds }: PreviewWidget): number {
  return bounds.width * bounds.height;
}

/** Outermost first. */
export function listAncestors(widgets: PreviewWidget[], widget: PreviewWidget): PreviewWidget[] {
  const ancestors: PreviewWidget[] = [];
  let { parentId } = widget;
  // Parents precede their children, so one backward pass meets every ancestor.
  for (const candidate of [...widgets].reverse()) {
    if (candidate.id !== parentId) continue;
    ancestors.push(candidate);
    parentId = candidate.parentId;
  }
  return ancestors.reverse();
}

export function listChildren(widgets: PreviewWidget[], widget: PreviewWidget): PreviewWidget[] {
  return widgets.filter(({ parentId }) => parentId === widget.id);
}

/** The smallest widget under `point`, or the button around it: an icon or a label stands for its button. */
export function findWidgetAt(widgets: PreviewWidget[], point: Point): PreviewWidget | null {
  let smallest: PreviewWidget | null = null;
  for (const widget of widgets) {
    if (containsPoint(widget, point) && (!smallest || getArea(widget) <= getArea(smallest)))
      smallest = widget;
  }
  if (!smallest) return null;
  const innermostFirst = [smallest, ...listAncestors(widgets, smallest).reverse()];
  return innermostFirst.find(({ type }) => BUTTON_TYPE_PATTERN.test(type)) ?? smallest;
}
