import type { FlashListRef } from '@shopify/flash-list';
import { createContext, useCallback, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Scrolling up by less than this, from the end, counts as rounding. */
const DETACH_DISTANCE = 4;
/** Scrolling down to within this distance of the end follows the transcript again. */
const ATTACH_DISTANCE = 48;
/** After a change of width the list corrects its own offset while it measures the rows again. */
const RELAYOUT_DURATION_MS = 500;

/** A row calls this before a press changes its height, so that the pressed control stays in place. */
export const StopFollowingContext = createContext<() => void>(() => {});

export interface FollowLatest {
  /** True while the list does not follow its end and the end is out of view. */
  isAwayFromLatest: boolean;
  jumpToLatest: () => void;
  stopFollowing: () => void;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleContentSizeChange: (width: number, height: number) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleScrollBeginDrag: () => void;
  handleLoad: () => void;
}

/** Keeps the end of a list in view until the user scrolls up. */
export function useFollowLatest<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  isInitiallyFollowing: boolean,
): FollowLatest {
  const [isAwayFromLatest, setIsAwayFromLatest] = useState(false);
  const isFollowing = useRef(isInitiallyFollowing);
  const size = useRef({ contentHeight: 0, viewportHeight: 0, viewportWidth: 0 });
  const relayoutEndAt = useRef(0);
  const lastScroll = useRef({ offset: 0, maxOffset: 0 });

  function updateJumpButton(): void {
    const { contentHeight, viewportHeight } = size.current;
    const endDistance = contentHeight - viewportHeight - lastScroll.current.offset;
    setIsAwayFromLatest(!isFollowing.current && endDistance > ATTACH_DISTANCE);
  }

  function followEnd(): void {
    if (isFollowing.current)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    updateJumpButton();
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const maxOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const previous = lastScroll.current;
    lastScroll.current = { offset, maxOffset };

    // Shrinking content lowers the offset too, by at most the height that it lost.
    const shrinkDistance = Math.max(0, previous.maxOffset - maxOffset);
    const endDistance = maxOffset - offset;
    if (offset < previous.offset - shrinkDistance && endDistance > DETACH_DISTANCE) {
      if (performance.now() < relayoutEndAt.current) return followEnd();
      isFollowing.current = false;
    } else if (offset > previous.offset && endDistance < ATTACH_DISTANCE) {
      isFollowing.current = true;
    }
    updateJumpButton();
  }

  return {
    isAwayFromLatest,
    jumpToLatest: () => {
      isFollowing.current = true;
      followEnd();
    },
    stopFollowing: useCallback(() => {
      isFollowing.current = false;
    }, []),
    handleLayout: ({ nativeEvent }) => {
      const { width, height } = nativeEvent.layout;
      if (width !== size.current.viewportWidth) {
        relayoutEndAt.current = performance.now() + RELAYOUT_DURATION_MS;
      }
      size.current = { ...size.current, viewportHeight: height, viewportWidth: width };
      followEnd();
    },
    handleContentSizeChange: (_width, height) => {
      size.current.contentHeight = height;
      followEnd();
    },
    handleScroll,
    // The scroll events of a drag are the user's, also during a relayout.
    handleScrollBeginDrag: () => {
      relayoutEndAt.current = 0;
    },
    handleLoad: followEnd,
  };
}
