import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_DISTANCE = 48;

interface FollowEnd<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  isAwayFromEnd: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** For a change of the list's size or of its content's. */
  handleResize: () => void;
  stopFollowing: () => void;
  scrollToEnd: () => void;
}

/** Keeps a list at its end while it grows, until the user scrolls up. */
export function useFollowEnd<Item>(): FollowEnd<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isFollowing = useRef(true);
  const previous = useRef({ offset: 0, height: 0 });
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);

  function scrollToEnd(): void {
    isFollowing.current = true;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function handleScroll({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { offset, height } = previous.current;
    const distance =
      contentSize.height - layoutMeasurement.height - contentOffset.y;
    // Content that shrinks also lowers the offset, and is not the user's doing.
    const shrinkage = Math.max(height - contentSize.height, 0);
    if (distance < END_DISTANCE) {
      isFollowing.current = true;
    } else if (contentOffset.y < offset - shrinkage) {
      isFollowing.current = false;
    }
    previous.current = { offset: contentOffset.y, height: contentSize.height };
    setIsAwayFromEnd(!isFollowing.current);
  }

  return {
    listRef,
    isAwayFromEnd,
    handleScroll,
    handleResize: () => isFollowing.current && scrollToEnd(),
    stopFollowing: () => (isFollowing.current = false),
    scrollToEnd,
  };
}
