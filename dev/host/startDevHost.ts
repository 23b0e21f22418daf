import { randomUUID } from 'node:crypto';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { Duplex } from 'node:stream';

import { type WebSocket, WebSocketServer } from 'ws';

import { Bridge } from '../bridge/Bridge';
import { HOST_PATHS } from '../bridge/hostPaths';
import type { DevDevice } from '../device/DevDevice';
import { handleControlRequest } from './handleControlRequest';
import { listenOnLoopback, type LoopbackServer } from './listenOnLoopback';

/** Where the app's web build comes from: Expo's development server or an export. */
export interface AppSource {
  handleRequest: RequestListener;
  handleUpgrade?: (request: IncomingMessage, socket: Duplex, head: Buffer) => void;
}

/**
 * Serves the app and gives its page the device's adapters. Those run programs and read files, so the
 * bridge requires this run's token, which only a page of the host's own origin can read.
 */
export async function startDevHost(
  device: DevDevice,
  appSource: AppSource,
  port = 0,
): Promise<LoopbackServer> {
  const token = randomUUID();
  const bridgeServer = new WebSocketServer({ noServer: true });

  const server = createServer((request, response) => {
    if (!isFromOwnOrigin(request)) response.writeHead(403).end();
    else if (request.url === HOST_PATHS.token)
      response.writeHead(200, { 'cache-control': 'no-store' }).end(token);
    else if (request.url !== `${HOST_PATHS.control}?token=${token}`)
      appSource.handleRequest(request, response);
    else void handleControlRequest(device.system, request, response);
  });

  server.on('upgrade', (request, socket, head) => {
    const isBridgeRequest = request.url?.startsWith(HOST_PATHS.bridge) === true;
    if (isFromOwnOrigin(request) && request.url === `${HOST_PATHS.bridge}?token=${token}`) {
      for (const previousPage of bridgeServer.clients) previousPage.terminate();
      bridgeServer.handleUpgrade(request, socket, head, (webSocket) => serveApp(device, webSocket));
    } else if (isFromOwnOrigin(request) && !isBridgeRequest && appSource.handleUpgrade) {
      appSource.handleUpgrade(request, socket, head);
    } else {
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    }
  });

  const { url, close } = await listenOnLoopback(server, port);
  return {
    url,
    close: () => {
      for (const page of bridgeServer.clients) page.terminate();
      return close();
    },
  };
}

/** The Host check defeats DNS rebinding; the Origin check, requests made by other sites' pages. */
function isFromOwnOrigin({ headers, socket }: IncomingMessage): boolean {
  const ownHosts = ['127.0.0.1', 'localhost'].map((hostname) => `${hostname}:${String(socket.localPort)}`);
  const { host = '', origin = `http://${host}` } = headers;
  return ownHosts.includes(host) && origin === `http://${host}`;
}

function serveApp(device: DevDevice, webSocket: WebSocket): void {
  const appProcess = device.launchApp();
  const bridge = new Bridge(
    (text) => webSocket.send(text),
    async () => {
      const { platform, surfaceChannel } = await appProcess;
      return { platform, surfaceChannel };
    },
  );
  webSocket.on('message', (data: Buffer) => bridge.receiveText(data.toString()));
  webSocket.on('error', () => webSocket.terminate());
  webSocket.on('close', () => void appProcess.then(({ kill }) => kill()));
}
