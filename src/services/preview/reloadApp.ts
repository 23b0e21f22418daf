import { z } from 'zod';

import { getErrorText } from '../core/AppError';
import type { MachineClient } from './MachineClient';
import type { ReloadOutcome } from './previewState';
import { parseCompileErrors } from './sourceLocations';

const RELOAD_TIMEOUT_MS = 120_000;
// stderr is a separate pipe, so the lines that explain a failure can arrive after its response.
const STDERR_DELAY_MS = 50;
const RESTART_ADVICE = 'Try performing a hot restart instead.';

const resultSchema = z.object({ code: z.number(), message: z.string() });

interface ReloadReport {
  outcome: ReloadOutcome;
  /** What flutter printed meanwhile. */
  output: string;
}

/** The Web reports a rejection as it does a compile error, so the output decides. */
function classifyFailure(message: string, output: string): ReloadOutcome {
  if (`${message}\n${output}`.includes(RESTART_ADVICE)) {
    const reason = message.startsWith('Reload rejected: ')
      ? message.slice('Reload rejected: '.length)
      : output;
    return { kind: 'rejected', reason: reason.replace(RESTART_ADVICE, '').trim() };
  }
  const compileErrors = parseCompileErrors(output);
  return compileErrors.length > 0
    ? { kind: 'compileError', compileErrors }
    : { kind: 'failed', reason: message };
}

/** Sends one hot reload or hot restart. Every failure is an outcome. */
export async function reloadApp(
  client: Pick<MachineClient, 'sendRequest' | 'takeText'>,
  isFullRestart: boolean,
): Promise<ReloadReport> {
  const startedAtMs = Date.now();
  client.takeText();
  try {
    const params = { fullRestart: isFullRestart, pause: false, reason: 'save' };
    const { code, message } = resultSchema.parse(
      await client.sendRequest('app.restart', params, RELOAD_TIMEOUT_MS),
    );
    if (code !== 0) await new Promise<void>((resolve) => setTimeout(resolve, STDERR_DELAY_MS));
    const output = client.takeText();
    if (code !== 0) return { outcome: classifyFailure(message, output), output };
    if (output.includes('No client connected')) return { outcome: { kind: 'noPage' }, output };
    const durationMs = Date.now() - startedAtMs;
    return { outcome: { kind: isFullRestart ? 'restarted' : 'reloaded', durationMs }, output };
  } catch (error) {
    return { outcome: { kind: 'failed', reason: getErrorText(error) }, output: client.takeText() };
  }
}
