import { randomUUID } from 'node:crypto';
import { createInterface } from 'node:readline';

import { sendAppRequest } from './app/startAppServer';
import { compileProject } from './compileProject';

interface MachineRequest {
  id: number;
  method: string;
  params: { appId: string; fullRestart?: boolean; methodName?: string; params?: Record<string, string> };
}

interface RunningApp {
  url: string;
  /** Only the Web has pages. */
  getPageCount?: () => number;
}

const RESTART_ADVICE = 'Try performing a hot restart instead.';

function sendMessage(message: object): void {
  console.log(JSON.stringify([message]));
}

/** The tool's side of the `--machine` protocol, for one app. */
export class MachineSession {
  private readonly appId = randomUUID();

  constructor(deviceId: string, launchMode: 'run' | 'attach') {
    sendMessage({ event: 'daemon.connected', params: { version: '0.6.1', pid: process.pid } });
    const directory = launchMode === 'run' ? process.cwd() : null;
    this.sendEvent('app.start', { deviceId, directory, supportsRestart: true, launchMode, mode: 'debug' });
  }

  sendEvent(event: string, params: object = {}): void {
    sendMessage({ event, params: { appId: this.appId, ...params } });
  }

  /** Reports the app as started and answers requests until the process ends. */
  serveRequests(app: RunningApp): void {
    createInterface({ input: process.stdin }).on('line', (line) => {
      const [request] = JSON.parse(line) as [MachineRequest];
      this.handleRequest(request, app).then(
        (result) => sendMessage({ id: request.id, result }),
        (error: unknown) => sendMessage({ id: request.id, error: String(error) }),
      );
    });
    this.sendEvent('app.started');
  }

  private async handleRequest({ method, params }: MachineRequest, app: RunningApp): Promise<unknown> {
    if (params.appId !== this.appId) throw new Error(`app '${params.appId}' not found`);
    if (method === 'app.restart') return reloadApp(app, params.fullRestart ?? false);
    if (method !== 'app.callServiceExtension') throw new Error(`command not understood: ${method}`);
    if (app.getPageCount?.() === 0) throw new Error('Null check operator used on a null value');
    const request = { name: params.methodName ?? '', params: params.params ?? {} };
    return sendAppRequest(app.url, { method: 'callExtension', ...request });
  }
}

async function reloadApp(
  app: RunningApp,
  isFullRestart: boolean,
): Promise<{ code: number; message: string }> {
  const isWeb = app.getPageCount !== undefined;
  const program = await compileProject();
  if (!program) {
    return { code: 1, message: isWeb ? 'Failed to recompile application.' : 'DevFS synchronization failed' };
  }

  const rejection = await sendAppRequest(app.url, { method: 'load', program, keepsState: !isFullRestart });
  if (typeof rejection === 'string' && isWeb) {
    console.error(`${rejection}\nHot reload rejected due to unsupported changes. ${RESTART_ADVICE}`);
    return { code: 1, message: 'Failed to recompile application.' };
  }
  if (typeof rejection === 'string') {
    console.error(`Hot reload was rejected:\n${rejection}\n${RESTART_ADVICE}`);
    return { code: 1, message: `Reload rejected: ${rejection}\n${RESTART_ADVICE}` };
  }

  if (app.getPageCount?.() === 0) console.log('Recompile complete. No client connected.');
  return { code: 0, message: isWeb || isFullRestart ? '' : 'Reloaded 1 of 1 libraries' };
}
