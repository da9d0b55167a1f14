import { act, renderHook } from '@testing-library/react-native';

import { useOverlayPresence } from '@/components/ui/useOverlayPresence';
import { REVEAL_DURATION_MS } from '@/theme/metrics';

function renderOverlay(isOpen: boolean, onClosed?: () => void) {
  return renderHook((isOpenNow: boolean) => useOverlayPresence(isOpenNow, onClosed), {
    initialProps: isOpen,
  });
}

function advanceTime(durationMs: number): void {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());

test('does not call onClosed in the commit that unmounts the modal', () => {
  const onClosed = jest.fn();
  const overlay = renderOverlay(true, onClosed);

  overlay.rerender(false);
  advanceTime(REVEAL_DURATION_MS);

  expect(overlay.result.current).toBe(false);
  expect(onClosed).not.toHaveBeenCalled();
});

test('calls onClosed after the modal has been dismissed', () => {
  const onClosed = jest.fn();
  const overlay = renderOverlay(true, onClosed);
  overlay.rerender(false);
  advanceTime(REVEAL_DURATION_MS);

  act(() => jest.runOnlyPendingTimers());

  expect(onClosed).toHaveBeenCalledTimes(1);
});

test('presents a second overlay only after the first has been dismissed', () => {
  const firstOverlay = renderOverlay(true);
  firstOverlay.rerender(false);
  const secondOverlay = renderOverlay(true);

  advanceTime(REVEAL_DURATION_MS);
  const wasPresentedDuringDismissal = secondOverlay.result.current;
  advanceTime(REVEAL_DURATION_MS);

  expect([wasPresentedDuringDismissal, secondOverlay.result.current]).toEqual([false, true]);
});
