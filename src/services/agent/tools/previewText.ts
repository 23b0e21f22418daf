import { join } from 'pathe';

import type { ReloadOutcome } from '../../preview/previewState';
import { type CompileError, formatLocation, type SourceLocation } from '../../preview/sourceLocations';
import type { PreviewWidget, WidgetTree } from '../../preview/widgetTree';
import type { Project } from '../../projects/Project';
import { ToolError } from '../ToolError';

const MAX_INDENT_DEPTH = 30;
const MAX_WIDGET_TEXT_LENGTH = 200;

export const HIDDEN_PREVIEW_MESSAGE =
  'The preview cannot answer while it is hidden. Ask the user to bring Pipit forward with the preview showing, or to use split screen.';

/** The preview's paths are relative to the app directory, and the agent's to the project root. */
function formatProjectLocation({ appSubdirectory }: Project, location: SourceLocation): string {
  return formatLocation({ ...location, path: join(appSubdirectory, location.path) });
}

export function formatCompileErrors(project: Project, compileErrors: CompileError[]): string {
  return compileErrors
    .map((error) => `${formatProjectLocation(project, error)}: ${error.message}`)
    .join('\n');
}

/** Throws for an outcome in which the app did not get the new code. */
export function describeReload(project: Project, outcome: ReloadOutcome): string {
  switch (outcome.kind) {
    case 'reloaded':
      return `Hot reloaded in ${outcome.durationMs} ms.`;
    case 'restarted':
      return `Restarted in ${outcome.durationMs} ms.`;
    case 'compileError':
      throw new ToolError(
        `The previous code keeps running.\n${formatCompileErrors(project, outcome.compileErrors)}`,
      );
    case 'noPage':
      throw new ToolError(HIDDEN_PREVIEW_MESSAGE);
    case 'rejected':
    case 'failed':
      throw new ToolError(`The change was not applied. Call restart_preview.\n${outcome.reason}`);
  }
}

export function formatWidget(project: Project, { type, text, bounds, location }: PreviewWidget): string {
  const label = text === null ? '' : ` ${JSON.stringify(text.slice(0, MAX_WIDGET_TEXT_LENGTH))}`;
  const box = [bounds.x, bounds.y, bounds.width, bounds.height].map(Math.round).join(',');
  return `${type}${label} [${box}] ${formatProjectLocation(project, location)}`;
}

/** One line per widget, indented under its parent. */
export function formatWidgetLines(project: Project, { widgets }: WidgetTree): string[] {
  const depths = new Map<number | null, number>();
  return widgets.map((widget) => {
    const depth = (depths.get(widget.parentId) ?? -1) + 1;
    depths.set(widget.id, depth);
    return ' '.repeat(Math.min(depth, MAX_INDENT_DEPTH)) + formatWidget(project, widget);
  });
}
