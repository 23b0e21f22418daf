import { join } from 'pathe';

import { throwIfCancelled } from '../core/cancellation';
import type { CoreServices } from '../core/CoreServices';
import { pathExists } from '../core/files';
import {
  BUNDLE_DIRECTORY,
  CUSTOM_DEVICE_ID,
  ENTRYPOINT_PATH,
  WEB_PAGE_PATH,
  writeCustomDevice,
  writeWebPage,
} from './generatedFiles';
import type { MachineClient } from './MachineClient';
import { PreviewError, ToolOutputError } from './PreviewError';
import type { StartStep } from './previewState';
import { parseCompileErrors } from './sourceLocations';

interface LaunchContext extends Pick<CoreServices, 'platform' | 'processes'> {
  client: MachineClient;
  appDirectory: string;
  dartDefines: string[];
  signal: AbortSignal;
  onStep: (step: StartStep) => void;
}

function createLaunchError(output: string): ToolOutputError {
  return new ToolOutputError(parseCompileErrors(output).length > 0 ? 'compileFailed' : 'toolFailed', output);
}

function getCompilerArgs({ dartDefines }: LaunchContext): string[] {
  return ['-t', ENTRYPOINT_PATH, ...dartDefines.map((define) => `--dart-define=${define}`)];
}

async function startMachineApp(context: LaunchContext, args: string[], environment?: Record<string, string>) {
  const { client, processes, appDirectory, signal } = context;
  try {
    await client.startApp(processes, {
      args: [...args, '--machine', '--no-dds', '--no-devtools', ...getCompilerArgs(context)],
      workingDirectory: appDirectory,
      environment,
      signal,
    });
  } catch (error) {
    throwIfCancelled(signal);
    throw error instanceof PreviewError ? createLaunchError(client.takeText()) : error;
  }
}

async function buildBundle(context: LaunchContext): Promise<void> {
  const { exitCode, stdout, stderr } = await context.processes.runCommand({
    tool: 'flutter',
    args: [
      ...['build', 'bundle', '--debug', '--no-pub', '--target-platform', 'android-arm64'],
      ...['--asset-dir', `${BUNDLE_DIRECTORY}/assets/flutter_assets`, ...getCompilerArgs(context)],
    ],
    workingDirectory: context.appDirectory,
    signal: context.signal,
  });
  if (exitCode !== 0) throw createLaunchError(`${stdout}${stderr}`);
}

/** The caller stops the engine, whether or not this succeeds. */
export async function launchEngine(
  context: LaunchContext,
  engine: { engineLibraryPath: string; onCrash: (reason: string) => void },
): Promise<void> {
  const { platform, appDirectory, onStep } = context;
  onStep('compiling');
  await Promise.all([buildBundle(context), writeCustomDevice(platform)]);

  onStep('startingEngine');
  const bundleDirectory = join(appDirectory, BUNDLE_DIRECTORY);
  const vmServiceUri = await platform.previewEngine.startEngine({ ...engine, bundleDirectory });

  onStep('connecting');
  const args = ['attach', '-d', CUSTOM_DEVICE_ID, '--debug-url', vmServiceUri];
  await startMachineApp(context, args, { FLUTTER_CUSTOM_DEVICES: 'true' });
}

/** Resolves to the URL of the page, which no browser has opened yet. */
export async function launchWeb(context: LaunchContext, flavor: string | null): Promise<string> {
  const { platform, appDirectory, client, onStep } = context;
  if (!(await pathExists(platform.fileSystem, join(appDirectory, 'web/index.html')))) {
    throw new PreviewError('webNotConfigured', `${appDirectory} has no web/index.html`);
  }
  onStep('compiling');
  await writeWebPage(platform, appDirectory);

  let serverUrl = '';
  client.events.subscribe(({ event, params }) => {
    if (event === 'app.webLaunchUrl') serverUrl = String(params.url);
  });
  // Without --web-hostname, the server listens on every network interface.
  await startMachineApp(context, [
    ...['run', '--no-pub', '-d', 'web-server', '--no-web-resources-cdn'],
    ...['--web-hostname', '127.0.0.1', '--web-port', '0'],
    ...(flavor === null ? [] : ['--flavor', flavor]),
  ]);
  return `${serverUrl}/${WEB_PAGE_PATH}`;
}
