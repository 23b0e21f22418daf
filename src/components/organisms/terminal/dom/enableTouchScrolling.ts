import type { Terminal } from '@xterm/xterm';

/** The share of a fling's speed that remains after each frame. */
const FLING_DECAY = 0.95;
const MIN_FLING_SPEED = 2;

/** xterm.js 6.0 scrolls only with a mouse wheel. Returns a function that removes the listeners. */
export function enableTouchScrolling(container: HTMLElement, terminal: Terminal): () => void {
  const listeners = new AbortController();
  let lastTouchY = 0;
  /** In pixels per frame. */
  let speed = 0;
  let pendingDistance = 0;
  let flingFrame = 0;

  function scrollBy(distance: number): void {
    const rowHeight = container.clientHeight / terminal.rows;
    pendingDistance += distance;
    const rowCount = Math.trunc(pendingDistance / rowHeight);
    pendingDistance -= rowCount * rowHeight;
    if (rowCount !== 0) terminal.scrollLines(rowCount);
  }

  function handleTouchStart({ touches }: TouchEvent): void {
    cancelAnimationFrame(flingFrame);
    lastTouchY = touches[0]?.clientY ?? 0;
    speed = 0;
  }

  function handleTouchMove({ touches }: TouchEvent): void {
    const touchY = touches[0]?.clientY ?? lastTouchY;
    speed = lastTouchY - touchY;
    lastTouchY = touchY;
    scrollBy(speed);
  }

  function continueFling(): void {
    if (Math.abs(speed) < MIN_FLING_SPEED) return;
    scrollBy(speed);
    speed *= FLING_DECAY;
    flingFrame = requestAnimationFrame(continueFling);
  }

  // xterm replaces a row's elements as it scrolls, and a removed element's touch events no longer bubble.
  container.querySelector<HTMLElement>('.xterm-rows')?.style.setProperty('pointer-events', 'none');
  const options = { passive: true, signal: listeners.signal };
  container.addEventListener('touchstart', handleTouchStart, options);
  container.addEventListener('touchmove', handleTouchMove, options);
  container.addEventListener('touchend', continueFling, options);
  return () => {
    cancelAnimationFrame(flingFrame);
    listeners.abort();
  };
}
