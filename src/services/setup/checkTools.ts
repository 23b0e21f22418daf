import type { ToolName } from '@/platform/toolchain';

import { getErrorText } from '../core/AppError';
import type { CoreServices } from '../core/CoreServices';
import { SetupError } from './SetupError';

// The first start of flutter on a slow phone takes far longer than later ones.
const TIMEOUT_MS = 180_000;

const TOOL_CHECKS: { tool: ToolName; args: string[] }[] = [
  // This also records the choice in Flutter's own settings, for processes that do not get Pipit's environment.
  { tool: 'flutter', args: ['--disable-analytics'] },
  { tool: 'dart', args: ['--version'] },
  { tool: 'git', args: ['--version'] },
  { tool: 'ssh', args: ['-V'] },
  { tool: 'keytool', args: ['-help'] },
  { tool: 'jarsigner', args: ['-help'] },
  { tool: 'apksigner', args: ['version'] },
];

/** Starts each installed tool once. Rejects with `toolFailed`, naming the first one that does not start. */
export async function checkTools(core: CoreServices): Promise<void> {
  const checks = TOOL_CHECKS.filter(({ tool }) => core.processes.hasTool(tool));
  const failures = await Promise.all(checks.map(({ tool, args }) => findStartFailure(core, tool, args)));
  const failure = failures.find((error) => error !== null);
  if (failure) throw failure;
}

async function findStartFailure({ processes, platform }: CoreServices, tool: ToolName, args: string[]) {
  const createError = (detail: string) =>
    new SetupError('toolFailed', `${tool} did not start: ${detail}`, { tool, detail });
  try {
    const workingDirectory = platform.toolchain.layout.homeDirectory;
    const result = await processes.runCommand({ tool, args, workingDirectory, timeoutMs: TIMEOUT_MS });
    if (result.exitCode === 0) return null;
    return createError(result.stderr.trim().split('\n', 1)[0] || `exit code ${result.exitCode}`);
  } catch (error) {
    return createError(getErrorText(error));
  }
}
