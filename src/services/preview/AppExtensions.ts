import { z } from 'zod';

import type { MachineClient } from './MachineClient';
import type { Point, PreviewWidget, WidgetTree } from './widgetTree';

const REQUEST_TIMEOUT_MS = 15_000;
const OUTPUT_TIMEOUT_MS = 3000;

const viewSchema = z.object({ width: z.number(), height: z.number() });
const screenshotSchema = viewSchema.extend({ pngBase64: z.string() });
// Pipit's own Dart code writes the widgets, and validating thousands of them would block the UI.
const widgetTreeSchema = viewSchema.extend({ widgets: z.custom<PreviewWidget[]>(Array.isArray) });
const outputSchema = z.object({
  entries: z.array(z.object({ id: z.number(), level: z.enum(['log', 'error']), text: z.string() })),
});

/** `width` and `height` are in logical pixels, like widget bounds. The image has up to twice as many. */
export type PreviewScreenshot = z.infer<typeof screenshotSchema>;

/** The service extensions that assets/bundled/preview/main.dart registers in the running app. */
export class AppExtensions {
  private lastOutputId = 0;

  constructor(private readonly client: Pick<MachineClient, 'sendRequest'>) {}

  async getWidgetTree(projectDirectory: string): Promise<WidgetTree> {
    return widgetTreeSchema.parse(await this.callExtension('getWidgetBounds', { projectDirectory }));
  }

  async injectTap({ x, y }: Point): Promise<void> {
    await this.callExtension('injectTap', { x: String(x), y: String(y) });
  }

  async captureScreenshot(): Promise<PreviewScreenshot> {
    return screenshotSchema.parse(await this.callExtension('captureScreenshot', {}));
  }

  /** The output since the previous successful call, so a call that times out loses nothing. */
  async readOutput(): Promise<z.infer<typeof outputSchema>['entries']> {
    const params = { afterId: String(this.lastOutputId) };
    const { entries } = outputSchema.parse(await this.callExtension('readOutput', params, OUTPUT_TIMEOUT_MS));
    this.lastOutputId = entries.at(-1)?.id ?? this.lastOutputId;
    return entries;
  }

  private callExtension(name: string, params: Record<string, string>, timeoutMs = REQUEST_TIMEOUT_MS) {
    return this.client.sendRequest(
      'app.callServiceExtension',
      { methodName: `ext.pipit.${name}`, params },
      timeoutMs,
    );
  }
}
