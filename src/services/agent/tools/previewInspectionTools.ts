import { z } from 'zod';

import { PreviewError } from '../../preview/PreviewError';
import { listAncestors, type Point, type PreviewWidget, type WidgetTree } from '../../preview/widgetTree';
import { ToolError } from '../ToolError';
import { defineTool, type ToolContext } from './AgentTool';
import { joinLines } from './boundedText';
import { assertPreviewRunning, findPreviewState } from './previewControlTools';
import { formatCompileErrors, formatWidget, formatWidgetLines, HIDDEN_PREVIEW_MESSAGE } from './previewText';
import { raceWithTimeout, TIMED_OUT } from './raceWithTimeout';

const INSPECTION_TIMEOUT_MS = 40_000;
/** An app that answers in the background does so well within this time. */
const BACKGROUND_TIMEOUT_MS = 3000;
const MAX_PNG_BASE64_LENGTH = 5_000_000;

const getRuntimeErrorsTool = defineTool({
  name: 'get_runtime_errors',
  description:
    'Returns the preview’s state, its compile errors, and the exceptions since it started, newest first.',
  inputSchema: z.object({
    include_logs: z.boolean().optional().describe('Also return what the app printed'),
  }),
  isReadOnly: true,
  timeoutMs: INSPECTION_TIMEOUT_MS,
  run: ({ include_logs: includesLogs }, context) => {
    const state = findPreviewState(context);
    if (!state) return Promise.reject(new ToolError('The preview has not run. Call start_preview.'));
    const { status, lastReload } = state;
    const compileErrors = [status, lastReload].flatMap((source) =>
      source && 'compileErrors' in source ? source.compileErrors : [],
    );
    const messages = context.preview.console.store
      .getState()
      .entries.filter(({ level }) => includesLogs === true || level === 'error')
      .map(({ level, text, repeatCount }) => `[${level}${repeatCount > 1 ? ` x${repeatCount}` : ''}] ${text}`)
      .reverse();
    const details = [formatCompileErrors(context.project, compileErrors), ...messages].filter(
      (text) => text !== '',
    );
    const summary = `Preview state: ${status.phase}.${details.length === 0 ? ' No errors.' : ''}`;
    return Promise.resolve({ text: joinLines([summary, ...details], 'They are older.') });
  },
});

const getWidgetTreeTool = defineTool({
  name: 'get_widget_tree',
  description:
    'Returns the visible widgets that the project’s code creates, indented by parent, as: ' +
    'Type "text" [x,y,width,height] path:line. Lengths are in logical pixels.',
  inputSchema: z.object({}),
  isReadOnly: true,
  timeoutMs: INSPECTION_TIMEOUT_MS,
  run: async (_input, context) => {
    const tree = await getWidgetTree(context);
    const lines = [`View: ${tree.width}x${tree.height}`, ...formatWidgetLines(context.project, tree)];
    return { text: joinLines(lines, 'Use take_screenshot to see the rest.') };
  },
});

const takeScreenshotTool = defineTool({
  name: 'take_screenshot',
  description: 'Returns a PNG of the running preview.',
  inputSchema: z.object({}),
  isReadOnly: true,
  timeoutMs: INSPECTION_TIMEOUT_MS,
  run: async (_input, context) => {
    const { width, height, pngBase64 } = await askApp(context, (id) => context.preview.captureScreenshot(id));
    if (pngBase64.length > MAX_PNG_BASE64_LENGTH) {
      throw new ToolError('The screenshot is too large to send. Use get_widget_tree.');
    }
    return { text: `The view is ${width}x${height} logical pixels, the unit of tap_widget.`, pngBase64 };
  },
});

const tapWidgetTool = defineTool({
  name: 'tap_widget',
  description:
    'Taps the running preview: pass a widget’s text, tooltip or label, or else x and y in logical pixels.',
  inputSchema: z.object({
    text: z.string().min(1).max(500).optional(),
    x: z.number().min(0).optional(),
    y: z.number().min(0).optional(),
  }),
  timeoutMs: INSPECTION_TIMEOUT_MS,
  run: async ({ text, x, y }, context) => {
    const tree = await getWidgetTree(context);
    const point = text === undefined ? toPoint(x, y) : getCenter(findWidgetByText(context, tree, text));
    if (point.x > tree.width || point.y > tree.height || point.x < 0 || point.y < 0) {
      throw new ToolError(`${point.x},${point.y} is outside the ${tree.width}x${tree.height} view.`);
    }
    await askApp(context, (id) => context.preview.injectTap(id, point));
    return { text: `Tapped at ${point.x},${point.y}.` };
  },
});

export const previewInspectionTools = [
  getRuntimeErrorsTool,
  getWidgetTreeTool,
  takeScreenshotTool,
  tapWidgetTool,
];

function getWidgetTree(context: ToolContext): Promise<WidgetTree> {
  return askApp(context, (projectId) => context.preview.getWidgetTree(projectId));
}

/** Android pauses a hidden WebView and draws no frames for a hidden surface. */
async function askApp<Result>(context: ToolContext, request: (projectId: string) => Promise<Result>) {
  assertPreviewRunning(context);
  try {
    const response = request(context.project.id);
    const result = await (context.isAppInBackground()
      ? raceWithTimeout(response, BACKGROUND_TIMEOUT_MS)
      : response);
    if (result !== TIMED_OUT) return result;
  } catch (error) {
    if (!(error instanceof PreviewError && error.code === 'pageNotLoaded')) throw error;
  }
  throw new ToolError(HIDDEN_PREVIEW_MESSAGE);
}

/** An exact match wins over a partial one. A button and the label inside it count as one match. */
function findWidgetByText({ project }: ToolContext, { widgets }: WidgetTree, text: string): PreviewWidget {
  const exactMatches = widgets.filter((widget) => widget.text === text);
  const partialMatches = widgets.filter((widget) => widget.text?.toLowerCase().includes(text.toLowerCase()));
  const allMatches = exactMatches.length > 0 ? exactMatches : partialMatches;
  const matches = allMatches.filter(
    (widget) => !listAncestors(widgets, widget).some((ancestor) => allMatches.includes(ancestor)),
  );

  const [match] = matches;
  if (!match)
    throw new ToolError(`No visible widget has the text ${JSON.stringify(text)}. Call get_widget_tree.`);
  if (matches.length === 1) return match;
  const lines = matches.map((widget) => formatWidget(project, widget));
  throw new ToolError(`${matches.length} widgets match. Tap one by x and y:\n${lines.join('\n')}`);
}

function toPoint(x: number | undefined, y: number | undefined): Point {
  if (x === undefined || y === undefined) throw new ToolError('Pass text, or both x and y.');
  return { x, y };
}

function getCenter({ bounds }: PreviewWidget): Point {
  return { x: Math.round(bounds.x + bounds.width / 2), y: Math.round(bounds.y + bounds.height / 2) };
}
