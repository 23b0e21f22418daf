import { z } from 'zod';

import { ToolOutputError } from '../../preview/PreviewError';
import { isAppRunning, type PreviewState, type ReloadOutcome } from '../../preview/previewState';
import { ToolError } from '../ToolError';
import { defineTool, type ToolContext } from './AgentTool';
import { describeReload } from './previewText';
import { raceWithTimeout, TIMED_OUT } from './raceWithTimeout';

/** A first start takes minutes on a phone, and most clients give up on a call after 60 s. */
const START_WAIT_MS = 45_000;
const RELOAD_TIMEOUT_MS = 180_000;

const startPreviewTool = defineTool({
  name: 'start_preview',
  description: `Runs the app in Pipit’s preview. If it is still compiling after ${START_WAIT_MS / 1000} s, the call returns; call it again to keep waiting.`,
  inputSchema: z.object({
    target: z
      .enum(['engine', 'web'])
      .optional()
      .describe('The debug engine or Flutter Web. Default: the user’s choice'),
  }),
  timeoutMs: START_WAIT_MS + 15_000,
  run: async ({ target }, context) => {
    const { preview, project, signal } = context;
    const phase = findPreviewState(context)?.status.phase;
    const isStarting = () => findPreviewState(context)?.status.phase === 'starting';
    // A cancellation stops only a start that this call began.
    if (phase !== 'starting')
      signal.addEventListener('abort', () => isStarting() && void preview.stopPreview());

    const start = explainFailure(preview.startPreview(project, target));
    const hasTimedOut = (await raceWithTimeout(start, START_WAIT_MS)) === TIMED_OUT;
    return {
      text: hasTimedOut
        ? 'The preview is still starting. Call start_preview again.'
        : 'The preview is running.',
    };
  },
});

const stopPreviewTool = defineTool({
  name: 'stop_preview',
  description: 'Stops this project’s preview.',
  inputSchema: z.object({}),
  timeoutMs: 30_000,
  run: async (_input, context) => {
    if (findPreviewState(context)) await context.preview.stopPreview();
    return { text: 'The preview is stopped.' };
  },
});

const reloadPreviewTool = defineTool({
  name: 'reload_preview',
  description: 'Hot reloads the running preview and keeps the app’s state. Reports compile errors.',
  inputSchema: z.object({}),
  timeoutMs: RELOAD_TIMEOUT_MS,
  run: (_input, context) => applyCode(context, () => context.preview.reloadPreview(context.project.id)),
});

const restartPreviewTool = defineTool({
  name: 'restart_preview',
  description:
    'Restarts the running preview, which resets the app’s state. Needed after changing main or pubspec.yaml.',
  inputSchema: z.object({}),
  timeoutMs: RELOAD_TIMEOUT_MS,
  run: (_input, context) => applyCode(context, () => context.preview.restartPreview(context.project.id)),
});

export const previewControlTools = [startPreviewTool, stopPreviewTool, reloadPreviewTool, restartPreviewTool];

/** Null when the latest preview was another project's. */
export function findPreviewState({ preview, project }: ToolContext): PreviewState | null {
  const state = preview.store.getState();
  return state.projectId === project.id ? state : null;
}

export function assertPreviewRunning(context: ToolContext): void {
  const status = findPreviewState(context)?.status;
  if (!status || !isAppRunning(status))
    throw new ToolError('The preview is not running. Call start_preview.');
}

async function applyCode(context: ToolContext, reload: () => Promise<ReloadOutcome>) {
  assertPreviewRunning(context);
  await context.editor.saveAll(context.project);
  return { text: describeReload(context.project, await explainFailure(reload())) };
}

/** The user's wording of these failures points at the console, which the agent cannot see. */
async function explainFailure<Result>(task: Promise<Result>): Promise<Result> {
  try {
    return await task;
  } catch (error) {
    throw error instanceof ToolOutputError ? new ToolError(error.message) : error;
  }
}
