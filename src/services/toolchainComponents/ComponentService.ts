// SKELETON: the owner replaces this file and keeps these signatures working.
import { createStore } from 'zustand/vanilla';
import type { CoreServices } from '../core/CoreServices';

export type ComponentId = 'debugEngine' | 'webPreview' | 'commonPlugins' | 'codeGeneration';

interface Dependencies extends CoreServices {}

export class ComponentService {
  constructor(readonly dependencies: Dependencies) {}

  readonly store = createStore(() => ({
    components: {} as Record<
      ComponentId,
      { status: 'absent' | 'downloading' | 'installed' | 'failed' } | undefined
    >,
  }));
  async initialize(): Promise<void> {}
  isInstalled(componentId: ComponentId): boolean {
    return true;
  }
  /** Resolves when the component is installed. */
  async installComponent(componentId: ComponentId): Promise<void> {}
  /** Path of the debug engine's libflutter.so. */
  getEngineLibraryPath(): string {
    return '';
  }
  /** The Web preview's fonts, laid out as under https://fonts.gstatic.com/s/. */
  getWebFontsDirectory(): string {
    return '';
  }
}
