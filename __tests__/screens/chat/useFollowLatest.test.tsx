import { act, renderHook } from '@testing-library/react-native';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useFollowLatest, type FollowLatest } from '@/screens/chat/transcript/useFollowLatest';

const VIEWPORT = { width: 390, height: 600 };
const CONTENT = { width: 390, height: 2000 };
const END_OFFSET = CONTENT.height - VIEWPORT.height;

function emitScroll(follow: FollowLatest, y: number): void {
  const nativeEvent = { contentOffset: { y }, contentSize: CONTENT, layoutMeasurement: VIEWPORT };
  act(() => follow.handleScroll({ nativeEvent } as NativeSyntheticEvent<NativeScrollEvent>));
}

/** Renders the hook for a list that has just been laid out and is at its end. */
function renderDuringRelayout(): { current: FollowLatest } {
  const { result } = renderHook(() => useFollowLatest({ current: null }, true));
  act(() => {
    result.current.handleContentSizeChange(CONTENT.width, CONTENT.height);
    result.current.handleLayout({ nativeEvent: { layout: VIEWPORT } } as LayoutChangeEvent);
  });
  emitScroll(result.current, END_OFFSET);
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keeps following when the list corrects its offset during a relayout', () => {
  const follow = renderDuringRelayout();

  emitScroll(follow.current, END_OFFSET - 300);

  expect(follow.current.isAwayFromLatest).toBe(false);
});

test('stops following when the user drags upwards during a relayout', () => {
  const follow = renderDuringRelayout();

  follow.current.handleScrollBeginDrag();
  emitScroll(follow.current, END_OFFSET - 300);

  expect(follow.current.isAwayFromLatest).toBe(true);
});
