import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { BuildLogReader } from '@/services/build/BuildLogReader';

const PAGE_LINE_COUNT = 100;
const MAX_WINDOW_LINE_COUNT = 600;
const LIVE_REFRESH_INTERVAL_MS = 250;

interface LogPosition {
  /** The lines to load. Null follows the end of the log. */
  range: { startIndex: number; endIndex: number } | null;
  /** The line to scroll to and highlight. */
  targetIndex: number | null;
  /** Changes with each jump, so that the list can start afresh. */
  jumpCount: number;
}

function createPosition(target: number | 'start' | 'end', jumpCount: number): LogPosition {
  if (target === 'end') return { range: null, targetIndex: null, jumpCount };
  const lineIndex = target === 'start' ? 0 : target;
  const range = {
    startIndex: Math.max(0, lineIndex - PAGE_LINE_COUNT),
    endIndex: lineIndex + PAGE_LINE_COUNT,
  };
  return { range, targetIndex: target === 'start' ? null : target, jumpCount };
}

/** Holds a few hundred lines around the reader's position, so a log of any length takes the same memory. */
export function useLogWindow(
  reader: BuildLogReader,
  isLive: boolean,
  initialTarget: number | 'start' | 'end',
) {
  const [position, setPosition] = useState(() => createPosition(initialTarget, 0));
  const query = useQuery({
    queryKey: ['buildLog', reader.path, position, isLive],
    queryFn: async () => {
      const lineCount = await reader.countLines();
      const tailRange = { startIndex: Math.max(0, lineCount - PAGE_LINE_COUNT), endIndex: lineCount };
      const { startIndex, endIndex } = position.range ?? tailRange;
      const lines = await reader.readLines(startIndex, endIndex);
      return {
        position,
        lineCount,
        lines: lines.map((text, offset) => ({ index: startIndex + offset, text })),
      };
    },
    refetchInterval: isLive && LIVE_REFRESH_INTERVAL_MS,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const firstIndex = query.data?.lines[0]?.index ?? 0;
  const loadedEndIndex = firstIndex + (query.data?.lines.length ?? 0);

  function setRange(startIndex: number, endIndex: number) {
    // While a jump is loading, scroll events still come from the old lines.
    if (!query.isPlaceholderData) setPosition({ ...position, range: { startIndex, endIndex } });
  }

  return {
    query,
    isFollowing: position.range === null,
    jumpTo: (target: number | 'end') => setPosition(({ jumpCount }) => createPosition(target, jumpCount + 1)),
    stopFollowing: () => setRange(firstIndex, loadedEndIndex + PAGE_LINE_COUNT),
    loadEarlierLines: () => {
      if (position.range === null || firstIndex === 0) return;
      const startIndex = Math.max(0, firstIndex - PAGE_LINE_COUNT);
      setRange(startIndex, Math.min(position.range.endIndex, startIndex + MAX_WINDOW_LINE_COUNT));
    },
    loadLaterLines: () => {
      if (position.range === null) return;
      const endIndex = loadedEndIndex + PAGE_LINE_COUNT;
      setRange(Math.max(firstIndex, endIndex - MAX_WINDOW_LINE_COUNT), endIndex);
    },
  };
}

export type LogWindow = ReturnType<typeof useLogWindow>;

/** The indexes of the lines that contain `text`. */
export function useLogMatches(reader: BuildLogReader, text: string, isLive: boolean) {
  return useQuery({
    queryKey: ['buildLog', reader.path, 'matches', text, isLive],
    queryFn: ({ signal }) => reader.findLines(text, signal),
    enabled: text !== '',
    gcTime: 0,
  });
}
