import { z } from 'zod';

/** Runs in the previewed page. Flutter Web sends `print` output and exceptions only to the browser console. */
export const consoleForwardingScript = `(() => {
  if (window.isPipitConsoleForwarded) return;
  window.isPipitConsoleForwarded = true;
  const post = (level, text) => window.ReactNativeWebView?.postMessage(JSON.stringify({ level, text }));
  for (const method of ['log', 'info', 'warn', 'error']) {
    const original = console[method].bind(console);
    console[method] = (...values) => {
      original(...values);
      post(method === 'error' ? 'error' : 'log', values.map(String).join(' '));
    };
  }
  window.addEventListener('error', (event) => post('error', String(event.error?.stack ?? event.message)));
  window.addEventListener('unhandledrejection', (event) => post('error', String(event.reason)));
})();
true;`;

const consoleMessageSchema = z.object({ level: z.enum(['log', 'error']), text: z.string() });

/** Null for anything else that the page posts. */
export function parseConsoleMessage(data: string): z.infer<typeof consoleMessageSchema> | null {
  try {
    return consoleMessageSchema.parse(JSON.parse(data));
  } catch {
    return null;
  }
}
