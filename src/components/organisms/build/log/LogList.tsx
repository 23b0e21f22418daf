import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { LogWindow } from '@/hooks/useBuildLog';
import type { SourceLocation } from '@/services/build/BuildFailure';
import { spacing } from '@/theme/tokens';

import { LogLine } from './LogLine';

type Data = NonNullable<LogWindow['query']['data']>;

type Props = {
  logWindow: LogWindow;
  data: Data;
  searchText: string;
  onOpenLocation: (location: SourceLocation) => unknown;
};

const CONTEXT_LINE_COUNT = 3;
const FOLLOW_TOLERANCE_DP = 24;
const SCROLLING_DRAW_DISTANCE_DP = 250;
const contentStyle = { paddingVertical: spacing.md };

/** Scrolls to its position when it mounts, so the parent gives it a new key for each jump. */
export function LogList({ logWindow, data: { lines, position }, searchText, onOpenLocation }: Props) {
  const listRef = useRef<FlashListRef<Data['lines'][number]>>(null);
  const lastScroll = useRef({ offset: 0, contentHeight: 0 });
  const { isFollowing } = logWindow;
  const targetOffset = position.targetIndex === null ? 0 : position.targetIndex - (lines[0]?.index ?? 0);

  function followEnd() {
    if (isFollowing) listRef.current?.scrollToEnd({ animated: false });
  }

  // New lines change the content's height, so only the user moves the list up at the same height.
  function stopFollowingOnScrollUp({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const scroll = { offset: nativeEvent.contentOffset.y, contentHeight: nativeEvent.contentSize.height };
    const isUpward =
      scroll.offset < lastScroll.current.offset && scroll.contentHeight === lastScroll.current.contentHeight;
    const distanceFromEnd = scroll.contentHeight - scroll.offset - nativeEvent.layoutMeasurement.height;
    lastScroll.current = scroll;
    if (isFollowing && isUpward && distanceFromEnd > FOLLOW_TOLERANCE_DP) logWindow.stopFollowing();
  }

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={lines}
      extraData={searchText}
      keyExtractor={({ index }) => String(index)}
      // While following, a refresh may replace every line, so rows outside the viewport are wasted work.
      drawDistance={isFollowing ? 0 : SCROLLING_DRAW_DISTANCE_DP}
      initialScrollIndex={isFollowing ? lines.length - 1 : Math.max(0, targetOffset - CONTEXT_LINE_COUNT)}
      maintainVisibleContentPosition={{ disabled: isFollowing }}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={followEnd}
      onScroll={stopFollowingOnScrollUp}
      onScrollBeginDrag={isFollowing ? logWindow.stopFollowing : undefined}
      onStartReached={logWindow.loadEarlierLines}
      onEndReached={logWindow.loadLaterLines}
      renderItem={({ item }) => (
        <LogLine
          text={item.text}
          isTarget={item.index === position.targetIndex}
          searchText={searchText}
          onOpenLocation={onOpenLocation}
        />
      )}
    />
  );
}
