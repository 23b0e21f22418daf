// Usage: npm run dev, or npm run dev:demo for a separate device with demo projects and history.
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { getErrorText } from '@/services/core/AppError';

import { seedDemoData } from './demo/seedDemoData';
import { DevDevice } from './device/DevDevice';
import { startExpoServer } from './host/expoCli';
import { HOST_PORT } from './host/hostPort';
import { startDevHost } from './host/startDevHost';
import { findExecutable } from './tools/findExecutable';

const PREREQUISITES = { git: 'Git', keytool: 'JDK 17', jarsigner: 'JDK 17' };
/** Slow enough for a person to see each stage. */
const INTERACTIVE_CONDITIONS = { unpackDurationMs: 4000, buildDurationMs: 10_000 };

async function startDevelopment(isDemo: boolean): Promise<void> {
  for (const [executable, product] of Object.entries(PREREQUISITES)) {
    if (!findExecutable(executable))
      throw new Error(`Install ${product} first: ${executable} is not on PATH.`);
  }
  if (!findExecutable('dart'))
    console.log('The Dart SDK is not on PATH, so analysis and packages are unavailable.');

  const deviceDirectory = join(__dirname, '.data', isDemo ? 'demo' : 'device');
  const isNewDevice = !existsSync(deviceDirectory);
  const device = await DevDevice.start(deviceDirectory);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => void device.stop().finally(() => process.exit(0)));
  }

  const [appSource] = await Promise.all([
    startExpoServer(),
    isDemo && isNewDevice ? seedDemoData(device) : null,
  ]);
  device.system.setConditions(INTERACTIVE_CONDITIONS);
  device.system.events.subscribe(({ kind, ...details }) =>
    console.log(`[device] ${kind}`, JSON.stringify(details)),
  );
  const { url } = await startDevHost(device, appSource, HOST_PORT);
  console.log(`Pipit is running at ${url} (Ctrl-C stops it)`);
}

startDevelopment(process.argv.includes('--demo')).catch((error: unknown) => {
  const isPortInUse = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
  console.error(isPortInUse ? `Port ${HOST_PORT} is in use. Set PORT to another one.` : getErrorText(error));
  process.exit(1);
});
