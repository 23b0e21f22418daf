import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { PlatformError } from '@/platform/PlatformError';
import type { EngineOptions, PreviewEngine } from '@/platform/preview';

import type { Program } from '../tools/flutter/preview/app/compileProgram';
import { type AppServer, startAppServer } from '../tools/flutter/preview/app/startAppServer';

/** What the browser's EngineSurface needs from the engine. */
export interface SurfaceChannel {
  /** The page that shows the running app, or null when none runs. */
  getSurfaceUrl: () => Promise<string | null>;
}

/** Runs the program that the stand-in `flutter build bundle` wrote. An app that calls `exit()` crashes it. */
export function createStandInEngine(): { engine: PreviewEngine; surfaceChannel: SurfaceChannel } {
  let server: AppServer | null = null;

  async function stopEngine() {
    const stoppingServer = server;
    server = null;
    await stoppingServer?.close();
  }

  async function startEngine({ bundleDirectory, onCrash }: EngineOptions) {
    if (server) throw new PlatformError('engineFailed', 'The engine is already running');
    const kernel = await readFile(join(bundleDirectory, 'assets/flutter_assets/kernel_blob.bin'), 'utf8');
    server = await startAppServer(JSON.parse(kernel) as Program, () => {
      onCrash('The app called exit().');
      void stopEngine();
    });
    return server.url;
  }

  return {
    engine: { startEngine, stopEngine },
    surfaceChannel: { getSurfaceUrl: () => Promise.resolve(server?.url ?? null) },
  };
}
