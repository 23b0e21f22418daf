// SKELETON: the owner replaces this file and keeps these signatures working.
import { createServer } from 'node:http';

import type { DeviceSystem } from '../device/DeviceSystem';
import { listenOnLoopback, type LoopbackServer } from '../host/listenOnLoopback';

export function startFixtureRegistry(system: DeviceSystem, port: number): Promise<LoopbackServer> {
  return listenOnLoopback(
    createServer((_, response) => response.writeHead(404).end()),
    port,
  );
}
