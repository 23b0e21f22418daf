import { once } from 'node:events';
import { createWriteStream, statSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { get, type IncomingMessage } from 'node:http';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { Downloader, DownloadOptions, TcpServer, TcpServerOptions } from '@/platform/network';
import { PlatformError } from '@/platform/PlatformError';

import { withPlatformErrors } from './nodeErrors';
import { toPromise } from './toPromise';

const PARTIAL_CONTENT = 206;

/** Downloads from the fixture servers, which speak plain HTTP. `appExit` aborts every download. */
export function createNodeDownloader(appExit: AbortSignal): Downloader {
  return {
    downloadFile: async (options) => {
      try {
        await downloadFile({ ...options, signal: AbortSignal.any([options.signal, appExit]) });
      } catch (error) {
        const code = options.signal.aborted ? 'cancelled' : 'downloadFailed';
        throw new PlatformError(code, `The download of ${options.url} stopped`, { cause: error });
      }
    },
  };
}

async function downloadFile({ url, targetPath, onProgress, signal }: DownloadOptions): Promise<void> {
  const existingBytes = statSync(targetPath, { throwIfNoEntry: false })?.size ?? 0;
  const headers = existingBytes > 0 ? { range: `bytes=${existingBytes}-` } : {};
  await mkdir(dirname(targetPath), { recursive: true });
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    get(url, { headers, signal }, resolve).on('error', reject);
  });
  const isResumed = response.statusCode === PARTIAL_CONTENT;
  if (!isResumed && response.statusCode !== 200)
    throw new Error(`HTTP status ${String(response.statusCode)}`);

  let receivedBytes = isResumed ? existingBytes : 0;
  response.on('data', (chunk: Buffer) => onProgress((receivedBytes += chunk.length)));
  await pipeline(response, createWriteStream(targetPath, { flags: isResumed ? 'a' : 'w' }));
}

export const startTcpServer = withPlatformErrors(async (options: TcpServerOptions): Promise<TcpServer> => {
  const sockets = new Set<Socket>();
  let nextConnectionId = 0;
  const server = createServer({ noDelay: true }, (socket) => {
    const connectionId = nextConnectionId++;
    sockets.add(socket);
    options.onConnection(connectionId, {
      write: (bytes) => new Promise((resolve) => socket.write(bytes, () => resolve())),
      close: () => toPromise(() => socket.destroySoon()),
    });
    socket.on('data', (bytes) => options.onData(connectionId, bytes));
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      sockets.delete(socket);
      options.onClose(connectionId);
    });
  });
  server.listen(options.port, '127.0.0.1');
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        for (const socket of sockets) socket.destroy();
      }),
  };
});
