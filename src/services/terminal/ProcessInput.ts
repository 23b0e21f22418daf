import type { ProcessHandle } from '@/platform/toolchain';

import type { PtyHandle, TerminalSize } from '../process/pty';

type Handle = ProcessHandle | PtyHandle;

/** Delivers input to one process in order, including what is typed before the process has started. */
export class ProcessInput {
  readonly attachProcess: (handle: Handle) => void;
  private queue: Promise<Handle>;

  constructor() {
    let resolveHandle: (handle: Handle) => void;
    this.queue = new Promise((resolve) => (resolveHandle = resolve));
    this.attachProcess = (handle) => resolveHandle(handle);
  }

  writeText(text: string): void {
    this.enqueue((handle) => handle.writeStdin(text));
  }

  closeStdin(): void {
    this.enqueue((handle) => handle.closeStdin());
  }

  resize(size: TerminalSize): void {
    this.enqueue((handle) => ('resize' in handle ? handle.resize(size) : Promise.resolve()));
  }

  private enqueue(task: (handle: Handle) => Promise<void>): void {
    this.queue = this.queue.then(async (handle) => {
      await task(handle).catch((error: unknown) => console.error('Terminal input was not delivered', error));
      return handle;
    });
  }
}
