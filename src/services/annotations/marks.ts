import { findWidgetAt, type Point, type PreviewWidget } from '../preview/widgetTree';
import { AnnotationError } from './AnnotationError';

export const MAX_MARK_COUNT = 30;
export const MAX_NOTE_LENGTH = 1000;
const MAX_WIDGETS_PER_MARK = 8;
const MIN_RADIUS = 32;
/** The fraction of a widget that must lie in a circle's bounding square for the widget to count as circled. */
const MIN_COVERAGE = 0.6;
/** A widget this many times as large as a circle is the background of what was circled. */
const BACKGROUND_AREA_RATIO = 6;

/** In logical pixels of the screenshot. */
export interface Circle extends Point {
  radius: number;
}

export type WidgetReference = Pick<PreviewWidget, 'type' | 'text' | 'location'>;

/** A circle and its note. Its number is its position in the annotation, from 1. */
export interface Mark {
  circle: Circle;
  note: string;
  /** The most likely subject first. */
  widgets: WidgetReference[];
}

/** The circle that a stroke means: a loop gives its outline, a line its diameter, and one point its centre. */
export function fitCircle(stroke: Point[]): Circle {
  const xValues = stroke.map(({ x }) => x);
  const yValues = stroke.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const radius = Math.max(MIN_RADIUS, (right - left) / 2, (bottom - top) / 2);
  return { x: Math.round((left + right) / 2), y: Math.round((top + bottom) / 2), radius: Math.round(radius) };
}

function containsPoint(circle: Circle, { x, y }: Point): boolean {
  return Math.hypot(x - circle.x, y - circle.y) <= circle.radius;
}

function isCircled({ bounds: { x, y, width, height } }: PreviewWidget, circle: Circle): boolean {
  const overlapWidth = Math.min(x + width, circle.x + circle.radius) - Math.max(x, circle.x - circle.radius);
  const overlapHeight =
    Math.min(y + height, circle.y + circle.radius) - Math.max(y, circle.y - circle.radius);
  return (
    containsPoint(circle, { x: x + width / 2, y: y + height / 2 }) &&
    overlapWidth * overlapHeight > MIN_COVERAGE * width * height
  );
}

/** The widget at the centre, then the circled ones from the outermost in. */
function listCircledWidgets(widgets: PreviewWidget[], circle: Circle): PreviewWidget[] {
  const circledWidgets = widgets.filter((widget) => isCircled(widget, circle));
  const centerWidget = findWidgetAt(widgets, circle);
  if (!centerWidget) return circledWidgets;
  const { width, height } = centerWidget.bounds;
  const isBackground = width * height > BACKGROUND_AREA_RATIO * Math.PI * circle.radius ** 2;
  return isBackground && circledWidgets.length > 0 ? circledWidgets : [centerWidget, ...circledWidgets];
}

export function addMark(marks: Mark[], circle: Circle, widgets: PreviewWidget[]): Mark[] {
  if (marks.length >= MAX_MARK_COUNT) {
    throw new AnnotationError('tooManyMarks', `An annotation holds at most ${MAX_MARK_COUNT} marks`, {
      limit: MAX_MARK_COUNT,
    });
  }
  const references = [...new Set(listCircledWidgets(widgets, circle))]
    .slice(0, MAX_WIDGETS_PER_MARK)
    .map(({ type, text, location }) => ({ type, text, location }));
  return [...marks, { circle, note: '', widgets: references }];
}

/** The index of the smallest circle around `point`. */
export function findMarkIndexAt(marks: Mark[], point: Point): number | null {
  const [smallest] = marks
    .filter(({ circle }) => containsPoint(circle, point))
    .sort((a, b) => a.circle.radius - b.circle.radius);
  return smallest ? marks.indexOf(smallest) : null;
}
