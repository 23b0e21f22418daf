import type { Unsubscribe } from '@/utils/Emitter';

import { RESET_TERMINAL } from './ansi';
import type { Scrollback } from './Scrollback';

/** xterm parses a write in one task, which takes a few milliseconds at this length. */
const MAX_WRITE_LENGTH = 8192;

/**
 * Copies a scrollback to the screen one bounded write at a time. The next write waits for `acknowledgeWrite`,
 * so a flood never queues up on the WebView's bridge: what the screen cannot keep up with is skipped.
 */
export class ScreenFeed {
  private scrollback: Scrollback | null = null;
  /** Negative until the first write, which therefore finds a gap and resets the screen. */
  private offset = -1;
  private replayEndOffset = 0;
  private isPaused = false;
  private pendingWrite: { isReplay: boolean } | null = null;

  constructor(private readonly writeToScreen: (text: string) => void) {}

  /** Replaces what the screen shows. */
  attachScrollback(scrollback: Scrollback): Unsubscribe {
    this.scrollback = scrollback;
    this.offset = -1;
    this.replayEndOffset = scrollback.getEndOffset();
    this.writeNextSlice();
    const unsubscribe = scrollback.changes.subscribe(() => this.writeNextSlice());
    return () => {
      unsubscribe();
      this.scrollback = null;
    };
  }

  /** A hidden screen gets nothing, and catches up when it is shown. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    this.writeNextSlice();
  }

  acknowledgeWrite(): void {
    this.pendingWrite = null;
    this.writeNextSlice();
  }

  /** The screen answers the queries in replayed output again, and the process must not get those answers. */
  isReplaying(): boolean {
    return this.pendingWrite?.isReplay ?? false;
  }

  private writeNextSlice(): void {
    if (this.pendingWrite || this.isPaused || !this.scrollback) return;
    const { text, endOffset, hasGap } = this.scrollback.readSlice(this.offset, MAX_WRITE_LENGTH);
    if (text === '' && !hasGap) return;
    this.pendingWrite = { isReplay: this.offset < this.replayEndOffset };
    this.offset = endOffset;
    this.writeToScreen(hasGap ? RESET_TERMINAL + text : text);
  }
}
