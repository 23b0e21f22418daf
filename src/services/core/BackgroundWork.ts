import { Mutex } from 'async-mutex';

import type { ForegroundService } from '@/platform/system';

export type ReleaseHold = () => void;

/** Keeps the one foreground service running while at least one piece of long work holds it. */
export class BackgroundWork {
  private holds: { title: string }[] = [];
  private readonly serviceMutex = new Mutex();

  constructor(private readonly foregroundService: ForegroundService) {}

  /** `title` is translated text for the service's notification, which shows the newest hold. */
  acquireHold(title: string): ReleaseHold {
    const hold = { title };
    this.holds.push(hold);
    this.updateService();
    return () => {
      this.holds = this.holds.filter((other) => other !== hold);
      this.updateService();
    };
  }

  async runWithHold<Result>(title: string, task: () => Promise<Result>): Promise<Result> {
    const releaseHold = this.acquireHold(title);
    try {
      return await task();
    } finally {
      releaseHold();
    }
  }

  private updateService(): void {
    this.serviceMutex
      .runExclusive(() => {
        const newestHold = this.holds.at(-1);
        return newestHold ? this.foregroundService.start(newestHold.title) : this.foregroundService.stop();
      })
      // The work itself continues while the app is in the foreground.
      .catch((error: unknown) => console.error('The foreground service could not be updated', error));
  }
}
