// SKELETON: the owner replaces this file and keeps these signatures working.
import { createStore } from 'zustand/vanilla';
import type { CoreServices } from '../core/CoreServices';
import type { SigningService } from '../signing/SigningService';

interface Dependencies extends CoreServices {
  signing: SigningService;
}

export class SetupService {
  constructor(readonly dependencies: Dependencies) {}

  readonly store = createStore(() => ({
    /** True once Setup has run to its end for the bundled payload. The root layout shows Setup until then. */ isComplete: true,
  }));
  async initialize(): Promise<void> {}
  /** Unpacks, creates the debug key and checks the tools. It completes Setup with no further step. */
  async runSetup(): Promise<void> {}
}
