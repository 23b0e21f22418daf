import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { WebSocket } from 'ws';

import { HOST_PATHS } from '../bridge/hostPaths';
import { DevDevice } from '../device/DevDevice';
import type { LoopbackServer } from './listenOnLoopback';
import { startDevHost } from './startDevHost';

let device: DevDevice;
let host: LoopbackServer;
let token: string;

beforeEach(async () => {
  device = await DevDevice.start(await mkdtemp(join(tmpdir(), 'pipit-')));
  host = await startDevHost(device, { handleRequest: (_, response) => response.writeHead(404).end() });
  token = await (await fetch(host.url + HOST_PATHS.token)).text();
});

afterEach(async () => {
  await host.close();
  await device.stop();
  await rm(device.system.directory, { recursive: true });
});

function openBridge(bridgeToken: string, origin: string): Promise<unknown> {
  return once(new WebSocket(`${host.url}${HOST_PATHS.bridge}?token=${bridgeToken}`, { origin }), 'open');
}

test('refuses the bridge without the token', async () => {
  await expect(openBridge('wrong', host.url)).rejects.toThrow('403');
});

test('refuses the bridge to a page of another origin', async () => {
  await expect(openBridge(token, 'http://other.example')).rejects.toThrow('403');
});

test('changes the conditions through the control API', async () => {
  await fetch(`${host.url}${HOST_PATHS.control}?token=${token}`, {
    method: 'POST',
    body: '{"isOnline":false}',
  });

  expect(device.system.conditions.isOnline).toBe(false);
});
