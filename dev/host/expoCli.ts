import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';

import { createProxyServer } from 'http-proxy-3';

import { listenOnLoopback } from './listenOnLoopback';
import type { AppSource } from './startDevHost';

const DEV_DIRECTORY = join(__dirname, '..');
export const EXPORT_DIRECTORY = join(DEV_DIRECTORY, 'dist');

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // With lazy bundling, a dynamic import of a file outside dev/ returns 404.
  EXPO_NO_METRO_LAZY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Notices that need no action: this project supports Node 20 and needs no web set-up. */
const STARTUP_NOTICE_PATTERN = /^$|is outdated and unsupported|nodejs\.org|Skipping web setup/;

function spawnExpo(args: string[]): ChildProcess {
  const expo = spawn(
    process.execPath,
    ['--dns-result-order=ipv4first', require.resolve('expo/bin/cli'), ...args],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      // Its standard output advertises a URL that works only through the dev host.
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
  createInterface(expo.stderr).on('line', (line) => {
    if (!STARTUP_NOTICE_PATTERN.test(line)) console.error(line);
  });
  return expo;
}

/** Writes the production web build of the dev entry to `EXPORT_DIRECTORY`. */
export async function exportWebBuild(): Promise<void> {
  const [exitCode] = (await once(spawnExpo(['export', '--platform', 'web']), 'exit')) as [number];
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

/** Starts Expo's development server, which ends with this process, and proxies to it. */
export async function startExpoServer(): Promise<AppSource> {
  const { url, close } = await listenOnLoopback(createServer());
  await close();
  const expo = spawnExpo(['start', '--web', '--localhost', '--port', new URL(url).port]);
  process.on('exit', () => expo.kill());

  while (!(await isListening(url))) {
    if (expo.exitCode !== null) throw new Error(`expo start exited with code ${expo.exitCode}`);
    await delay(200);
  }
  const proxy = createProxyServer({ target: url });
  // A closed tab resets its connections, which must not end the host.
  proxy.on('error', (_error, _request, connection) => connection.destroy());
  return {
    handleRequest: (request, response) => proxy.web(request, response),
    handleUpgrade: (request, socket, head) => proxy.ws(request, socket, head),
  };
}

function isListening(url: string): Promise<boolean> {
  return fetch(`${url}/status`).then(
    () => true,
    () => false,
  );
}
