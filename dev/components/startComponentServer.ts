import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';

import type { Component } from '@/services/toolchainComponents/catalog';

import type { DeviceSystem } from '../device/DeviceSystem';
import { listenOnLoopback } from '../host/listenOnLoopback';
import { createFixtureCatalog, FIXTURE_ARCHIVES } from './fixtureCatalog';

const CHUNK_COUNT = 50;
const SLOW_CHUNK_DELAY_MS = 400;
/** In `interrupted` mode the connection breaks once this share of the file has been sent. */
const INTERRUPTION_RATIO = 0.4;
/** Lets the client store the bytes that it has received before the connection breaks. */
const INTERRUPTION_DELAY_MS = 200;

/** Serves the archive components with Range support, under the device's `isOnline` and `downloadMode`. */
export async function startComponentServer(
  system: DeviceSystem,
): Promise<{ catalog: Component[]; close: () => Promise<void> }> {
  const server = createServer((request, response) => void sendArchive(system, request, response));
  const { url, close } = await listenOnLoopback(server);
  return { catalog: createFixtureCatalog(url), close };
}

async function sendArchive(system: DeviceSystem, request: IncomingMessage, response: ServerResponse) {
  const archive = Object.entries(FIXTURE_ARCHIVES).find(([id]) => request.url === `/${id}.zip`)?.[1];
  if (!archive) return void response.writeHead(404).end();
  const totalBytes = archive.bytes.length;
  const offset = Number(/^bytes=(\d+)-$/.exec(request.headers.range ?? '')?.[1] ?? 0);
  if (offset >= totalBytes) return void response.writeHead(416).end();

  response.writeHead(offset > 0 ? 206 : 200, {
    'Content-Length': totalBytes - offset,
    ...(offset > 0 && { 'Content-Range': `bytes ${offset}-${totalBytes - 1}/${totalBytes}` }),
  });
  const isCorrupt = system.conditions.downloadMode === 'corrupt';
  await sendChunks(system, response, isCorrupt ? archive.bytes.map((byte) => ~byte) : archive.bytes, offset);
}

async function sendChunks(system: DeviceSystem, response: ServerResponse, bytes: Uint8Array, offset: number) {
  const chunkBytes = Math.ceil(bytes.length / CHUNK_COUNT);
  for (let index = offset; index < bytes.length && !response.destroyed; index += chunkBytes) {
    const { isOnline, downloadMode } = system.conditions;
    if (!isOnline || (downloadMode === 'interrupted' && index >= bytes.length * INTERRUPTION_RATIO)) {
      await delay(INTERRUPTION_DELAY_MS);
      return void response.destroy();
    }
    response.write(bytes.subarray(index, index + chunkBytes));
    if (downloadMode === 'slow') await delay(SLOW_CHUNK_DELAY_MS, undefined, { ref: false });
  }
  response.end();
}
