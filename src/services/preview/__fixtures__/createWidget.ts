import type { PreviewWidget } from '../widgetTree';

export function createWidget(
  id: number,
  parentId: number | null,
  type: string,
  [x, y, width, height]: [number, number, number, number] = [0, 0, 400, 600],
): PreviewWidget {
  const location = { path: 'lib/main.dart', lineNumber: id, columnNumber: 1 };
  return { id, parentId, type, text: null, bounds: { x, y, width, height }, location };
}
