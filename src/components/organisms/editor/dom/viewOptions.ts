import { Facet } from '@codemirror/state';

import type { ViewMessage, ViewRequest, ViewResults } from '@/services/editor/viewProtocol';

export interface ViewOptions {
  isWordWrapEnabled: boolean;
  isAnalysisRunning: boolean;
  labels: Record<'content' | 'toolbar' | 'actions' | 'info' | 'definition' | 'format' | 'noInfo', string>;
  /** Translations of CodeMirror's own phrases, keyed by their English text. */
  phrases: Record<string, string>;
}

export const viewOptions = Facet.define<ViewOptions, ViewOptions | undefined>({
  combine: (values) => values[0],
});

export type PostMessage = (message: ViewMessage | ViewRequest) => Promise<unknown>;

/** How one document's extensions reach the host. */
export class HostLink {
  constructor(
    private readonly postMessage: PostMessage,
    readonly documentId: number,
  ) {}

  sendMessage(message: ViewMessage): void {
    void this.postMessage(message);
  }

  sendRequest<Type extends keyof ViewResults>(request: Omit<ViewRequest<Type>, 'documentId'>) {
    return this.postMessage({ ...request, documentId: this.documentId }) as Promise<ViewResults[Type]>;
  }
}
