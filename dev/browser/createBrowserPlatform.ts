import type { PickedFile } from '@/platform/handoff';
import type { Platform } from '@/platform/Platform';
import type { Unsubscribe } from '@/utils/Emitter';

type Subscribe<Value> = (listener: (value: Value) => void) => Unsubscribe;

/** The dev host's adapters, except for what is synchronous or belongs to the person at the browser. */
export function createBrowserPlatform(host: Platform): Platform {
  return {
    ...host,
    random: {
      createUuid: () => crypto.randomUUID(),
      getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    networkMonitor: { ...host.networkMonitor, subscribe: toLocalSubscribe(host.networkMonitor.subscribe) },
    notifications: { ...host.notifications, subscribe: toLocalSubscribe(host.notifications.subscribe) },
    appLifecycle: { subscribe: toLocalSubscribe(host.appLifecycle.subscribe) },
    fileHandoff: { ...host.fileHandoff, pickFile: () => pickFile(host) },
    systemShell: {
      ...host.systemShell,
      copyText: async (text) => {
        await host.systemShell.copyText(text);
        await navigator.clipboard.writeText(text);
      },
      openUrl: async (url) => {
        await host.systemShell.openUrl(url);
        if (new URL(url).hostname === '127.0.0.1') window.open(url, '_blank', 'noopener');
      },
    },
  };
}

/** Across the bridge, `subscribe` returns a promise of its disposer. */
function toLocalSubscribe<Value>(remoteSubscribe: Subscribe<Value>): Subscribe<Value> {
  return (listener) => {
    const disposer = Promise.resolve(remoteSubscribe(listener));
    return () => void disposer.then((unsubscribe) => unsubscribe());
  };
}

async function pickFile({ config, fileSystem }: Platform): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  const path = `${config.cacheDirectory}/${crypto.randomUUID()}`;
  await fileSystem.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
  return { name: file.name, path };
}
