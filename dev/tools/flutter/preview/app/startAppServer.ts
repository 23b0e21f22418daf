import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { listenOnLoopback, type LoopbackServer } from '../../../../host/listenOnLoopback';
import type { Program } from './compileProgram';
import { StandInApp } from './StandInApp';

type AppRequest =
  | { method: 'resize'; width: number; height: number }
  | { method: 'tap'; x: number; y: number }
  | { method: 'load'; program: Program; keepsState: boolean }
  | { method: 'callExtension'; name: string; params: Record<string, string> };

export interface AppServer extends LoopbackServer {
  getPageCount: () => number;
}

const PAGE = `<!doctype html><html lang="en"><meta charset="utf-8"><title>Stand-in preview</title>
<meta name="viewport" content="width=device-width">
<body style="margin: 0; overflow: hidden; user-select: none"><script>
  const send = (request) => fetch('/', { method: 'POST', body: JSON.stringify(request) }).catch(console.warn);
  onresize = () => innerHeight > 0 && send({ method: 'resize', width: innerWidth, height: innerHeight });
  onpointerup = (event) => send({ method: 'tap', x: event.clientX, y: event.clientY });
  new EventSource('/frames').onmessage = (event) => (document.body.innerHTML = event.data);
  onresize();
</script>`;

async function applyRequest(app: StandInApp, request: AppRequest): Promise<unknown> {
  switch (request.method) {
    case 'resize':
      app.viewSize = { width: request.width, height: request.height };
      return null;
    case 'tap':
      app.tap(request.x, request.y);
      return null;
    case 'load':
      return app.loadProgram(request.program, request.keepsState);
    case 'callExtension':
      return app.callExtension(request.name, request.params);
  }
}

/** Serves a page that shows the app, and takes `AppRequest`s in place of the VM service. `onExit` is the app's `exit()`. */
export async function startAppServer(program: Program, onExit: () => void): Promise<AppServer> {
  const app = new StandInApp(program, onExit);
  const pages = new Set<ServerResponse>();
  let frame = app.render();

  function sendChangedFrame() {
    const previousFrame = frame;
    frame = app.render();
    if (frame !== previousFrame) for (const page of pages) page.write(`data: ${frame}\n\n`);
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    if (request.method === 'POST') {
      const result = await applyRequest(app, (await json(request)) as AppRequest);
      sendChangedFrame();
      response.end(JSON.stringify(result));
    } else if (request.url === '/frames') {
      pages.add(response.on('close', () => pages.delete(response)));
      response.writeHead(200, { 'content-type': 'text/event-stream' }).write(`data: ${frame}\n\n`);
    } else {
      response.writeHead(200, { 'content-type': 'text/html' }).end(PAGE);
    }
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) => response.writeHead(500).end(String(error)));
  });
  return { ...(await listenOnLoopback(server)), getPageCount: () => pages.size };
}

export async function sendAppRequest(url: string, request: AppRequest): Promise<unknown> {
  const response = await fetch(url, { method: 'POST', body: JSON.stringify(request) });
  if (!response.ok) throw new Error(await response.text());
  return response.json();
}
