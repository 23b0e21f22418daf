import { useRef } from 'react';

import type { CommandHistory } from '@/services/terminal/CommandHistory';

/** Steps through earlier command lines, and back down to the line that was being typed. */
export function useHistoryNavigation(history: CommandHistory) {
  // `depth` counts back from the newest line; 0 is the draft.
  const positionRef = useRef({ depth: 0, draft: '' });

  function moveCursor(direction: 'up' | 'down', currentLine: string): string {
    const lines = history.listLines();
    const position = positionRef.current;
    const draft = position.depth === 0 ? currentLine : position.draft;
    const depth = Math.min(lines.length, Math.max(0, position.depth + (direction === 'up' ? 1 : -1)));
    positionRef.current = { depth, draft };
    return lines[lines.length - depth] ?? draft;
  }

  function reset(): void {
    positionRef.current = { depth: 0, draft: '' };
  }
  return { moveCursor, reset };
}
