import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { REVEAL_DURATION_MS } from '@/theme/metrics';

/** The system removes a modal asynchronously, after React has unmounted it. */
const DISMISSAL_DURATION_MS = 60;

// iOS ignores a modal that is presented during the dismissal of another, so presentation is serialised.
const exitingCountStore = createStore<number>(() => 0);

/** Returns whether an overlay is on screen, which lasts through its exit animation. */
export function useOverlayPresence(isOpen: boolean, onClosed?: () => void): boolean {
  const [phase, setPhase] = useState<'hidden' | 'presented' | 'dismissing'>('hidden');
  const isAnimatingOut = phase === 'presented' && !isOpen;
  const isExiting = isAnimatingOut || phase === 'dismissing';
  const notifyClosed = useEffectEvent(() => onClosed?.());

  // A layout effect, so that it precedes the effect of an overlay that opens in the same commit.
  useLayoutEffect(() => {
    if (!isExiting) return;
    exitingCountStore.setState((count) => count + 1);
    return () => exitingCountStore.setState((count) => count - 1);
  }, [isExiting]);

  useEffect(() => {
    if (!isOpen) return;
    const presentWhenIdle = (): void => {
      if (exitingCountStore.getState() === 0) setPhase('presented');
    };
    presentWhenIdle();
    return exitingCountStore.subscribe(presentWhenIdle);
  }, [isOpen]);

  useEffect(() => {
    if (!isAnimatingOut) return;
    const timer = setTimeout(() => setPhase('dismissing'), REVEAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isAnimatingOut]);

  useEffect(() => {
    if (phase !== 'dismissing') return;
    const timer = setTimeout(() => {
      setPhase('hidden');
      notifyClosed();
    }, DISMISSAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  return phase === 'presented';
}
