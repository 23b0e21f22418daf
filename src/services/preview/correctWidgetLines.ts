import { escapeRegExp } from '@/utils/escapeRegExp';

import type { PreviewWidget } from './widgetTree';

function correctLine(widget: PreviewWidget, sourceLines: string[]): PreviewWidget {
  const { lineNumber } = widget.location;
  const className = widget.type.replace(/<.*/, '');
  if (sourceLines[lineNumber - 1]?.includes(className)) return widget;

  // A constructor's declaration has `{`, `this.` or `super.` after its parenthesis; a call does not.
  const callPattern = new RegExp(
    `(?<!\\w)${escapeRegExp(className)}(<.*>)?(\\.\\w+)?\\((?!\\{|this\\.|super\\.)`,
  );
  const [nearestLineNumber] = sourceLines
    .flatMap((line, index) => (callPattern.test(line) ? [index + 1] : []))
    .sort((first, second) => Math.abs(first - lineNumber) - Math.abs(second - lineNumber));
  if (nearestLineNumber === undefined) return widget;
  return { ...widget, location: { ...widget.location, lineNumber: nearestLineNumber } };
}

/**
 * A hot reload does not rebuild the widget passed to `runApp` or one held in a field, so those keep their old
 * line. Moves each widget whose line no longer names its class to the nearest call of its constructor.
 */
export async function correctWidgetLines(
  widgets: PreviewWidget[],
  readSource: (path: string) => Promise<string | null>,
): Promise<PreviewWidget[]> {
  const linesByPath = new Map<string, string[]>();
  const paths = new Set(widgets.map(({ location }) => location.path));
  await Promise.all(
    [...paths].map(async (path) => linesByPath.set(path, (await readSource(path))?.split('\n') ?? [])),
  );
  return widgets.map((widget) => correctLine(widget, linesByPath.get(widget.location.path) ?? []));
}
