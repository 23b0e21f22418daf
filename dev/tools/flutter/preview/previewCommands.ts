import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { join } from 'node:path';

import { parseFlags, ToolExit } from '../commandLine';
import { startAppServer } from './app/startAppServer';
import { compileProject } from './compileProject';
import { MachineSession } from './MachineSession';

const flag = { type: 'boolean' } as const;
const compilerOptions = {
  target: { type: 'string', short: 't', default: 'lib/main.dart' },
  'dart-define': { type: 'string', multiple: true },
} as const;
const machineOptions = {
  ...compilerOptions,
  'device-id': { type: 'string', short: 'd', default: '' },
  machine: flag,
  dds: flag,
  devtools: flag,
} as const;

function assertTargetExists(target: string): void {
  if (!existsSync(target)) throw new ToolExit(`Target file "${target}" not found.`);
}

async function isCustomDevice(deviceId: string): Promise<boolean> {
  const path = join(homedir(), '.flutter_custom_devices.json');
  if (process.env.FLUTTER_CUSTOM_DEVICES !== 'true' || !existsSync(path)) return false;
  const config = JSON.parse(await readFile(path, 'utf8')) as { 'custom-devices': { id: string }[] };
  return config['custom-devices'].some(({ id }) => id === deviceId);
}

/** `flutter build bundle`. The stand-in engine reads the program from `kernel_blob.bin`. */
export async function runBuildBundleCommand(args: string[]): Promise<number> {
  const { values } = parseFlags(args, {
    ...compilerOptions,
    debug: flag,
    pub: flag,
    'target-platform': { type: 'string' },
    'asset-dir': { type: 'string', default: 'build/flutter_assets' },
  });
  assertTargetExists(values.target);
  const program = await compileProject();
  if (!program)
    throw new ToolExit('Target kernel_snapshot_program failed: Exception\nFailed to build bundle.');
  await mkdir(values['asset-dir'], { recursive: true });
  await writeFile(join(values['asset-dir'], 'kernel_blob.bin'), JSON.stringify(program));
  return 0;
}

/** `flutter attach`. It ends when the engine does. */
export async function runAttachCommand(args: string[]): Promise<number> {
  const { values } = parseFlags(args, { ...machineOptions, 'debug-url': { type: 'string', default: '' } });
  const { 'device-id': deviceId, 'debug-url': url } = values;
  if (!(await isCustomDevice(deviceId))) {
    throw new ToolExit(`No supported devices found with name or id matching '${deviceId}'.`);
  }
  const session = new MachineSession(deviceId, 'attach');
  const connection = await fetch(`${url}/frames`);
  session.sendEvent('app.progress', {
    id: '0',
    message: 'Syncing files to device Pipit...',
    finished: false,
  });
  session.serveRequests({ url });

  await Promise.allSettled([connection.body?.pipeTo(new WritableStream())]);
  console.log('Lost connection to device.');
  session.sendEvent('app.stop');
  process.stdin.destroy();
  return 0;
}

/** `flutter run`, for `-d web-server --machine` only. */
export async function runRunCommand(args: string[]): Promise<number> {
  const { values } = parseFlags(args, {
    ...machineOptions,
    pub: flag,
    'web-resources-cdn': flag,
    'web-hostname': { type: 'string' },
    'web-port': { type: 'string' },
    flavor: { type: 'string' },
  });
  if (values['device-id'] !== 'web-server' || !values.machine)
    throw new ToolExit('No supported devices connected.');
  assertTargetExists(values.target);

  const session = new MachineSession('web-server', 'run');
  console.log(`Launching ${values.target} on Web Server in debug mode...`);
  const message = 'Waiting for connection from debug service on Web Server...';
  session.sendEvent('app.progress', { id: '0', progressId: null, message, finished: false });
  const program = await compileProject();
  if (!program) {
    session.sendEvent('app.stop');
    throw new ToolExit('Failed to compile application.');
  }

  const server = await startAppServer(program, () => process.exit(1));
  session.sendEvent('app.webLaunchUrl', { url: server.url, launched: false });
  session.serveRequests(server);
  // Like flutter, it runs until a signal ends it, even after its stdin has closed.
  return new Promise(() => undefined);
}
