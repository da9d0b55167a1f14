import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Scrolling up by less than this, from the end, counts as rounding. */
const DETACH_DISTANCE = 4;
/** Scrolling down to within this distance of the end follows the transcript again. */
const ATTACH_DISTANCE = 48;

export interface FollowLatest {
  isFollowing: boolean;
  jumpToLatest: () => void;
  /** Call it when the content or the viewport changes size. */
  scrollIfFollowing: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Keeps the end of a list in view until the user scrolls up. */
export function useFollowLatest<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  isInitiallyFollowing: boolean,
): FollowLatest {
  const [isFollowing, setIsFollowing] = useState(isInitiallyFollowing);
  // A size change can arrive between a scroll event and the render that it causes.
  const isFollowingRef = useRef(isInitiallyFollowing);
  const previousScroll = useRef({ offset: 0, maxOffset: 0 });

  function setFollowing(value: boolean): void {
    isFollowingRef.current = value;
    setIsFollowing(value);
  }

  function scrollIfFollowing(): void {
    if (isFollowingRef.current)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const maxOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const previous = previousScroll.current;
    previousScroll.current = { offset, maxOffset };

    // Shrinking content lowers the offset too, by at most the height that it lost.
    const shrinkDistance = Math.max(0, previous.maxOffset - maxOffset);
    const isScrollingUp = offset < previous.offset - shrinkDistance;
    const endDistance = maxOffset - offset;
    if (isScrollingUp && endDistance > DETACH_DISTANCE) setFollowing(false);
    else if (!isScrollingUp && offset !== previous.offset && endDistance < ATTACH_DISTANCE) {
      setFollowing(true);
    }
  }

  return {
    isFollowing,
    scrollIfFollowing,
    handleScroll,
    jumpToLatest: () => {
      setFollowing(true);
      scrollIfFollowing();
    },
  };
}
