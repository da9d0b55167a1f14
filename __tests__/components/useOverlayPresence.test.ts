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

test('presents a second overlay only after the first has been dismissed', () => {
  const first = renderOverlay(true);
  first.rerender(false);
  const second = renderOverlay(true);

  advanceTime(REVEAL_DURATION_MS);
  const wasPresentedDuringDismissal = second.result.current;
  advanceTime(REVEAL_DURATION_MS);

  expect([wasPresentedDuringDismissal, second.result.current]).toEqual([false, true]);
});
