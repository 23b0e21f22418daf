import { Bridge } from '../bridge/Bridge';
import { HOST_PATHS } from '../bridge/hostPaths';
import type { AppProcess } from '../platform/startAppProcess';

export type HostedApp = Omit<AppProcess, 'kill'>;

/** Launches the app process in the dev host. Closing or reloading the page kills it. */
export async function connectToHost(): Promise<HostedApp> {
  const token = await (await fetch(HOST_PATHS.token)).text();
  const socket = new WebSocket(`ws://${location.host}${HOST_PATHS.bridge}?token=${token}`);
  await new Promise((resolve, reject) => {
    socket.addEventListener('open', resolve);
    socket.addEventListener('error', () => reject(new Error('The dev host refused the connection')));
  });

  const bridge = new Bridge((text) => socket.send(text));
  socket.addEventListener('message', (event: MessageEvent<string>) => bridge.receiveText(event.data));
  socket.addEventListener('close', () => {
    document.body.textContent =
      'The dev host stopped, or Pipit was opened in another tab. Reload to continue here.';
  });
  return (await bridge.callRoot()) as HostedApp;
}
