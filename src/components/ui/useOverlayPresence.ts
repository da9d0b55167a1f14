import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { REVEAL_DURATION_MS } from '@/theme/metrics';

// iOS ignores a modal that is presented while another one is leaving, so overlays take turns.
const exitingCountStore = createStore<number>(() => 0);

/** Returns whether an overlay is on screen, which lasts through its exit animation. */
export function useOverlayPresence(isOpen: boolean, onClosed?: () => void): boolean {
  const [isPresented, setIsPresented] = useState(false);
  const wasPresented = useRef(false);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  // A layout effect, so that it precedes the effect of an overlay that opens in the same commit.
  useLayoutEffect(() => {
    if (isOpen || !isPresented) return;
    exitingCountStore.setState((count) => count + 1);
    const timer = setTimeout(() => setIsPresented(false), REVEAL_DURATION_MS);
    return () => {
      clearTimeout(timer);
      exitingCountStore.setState((count) => count - 1);
    };
  }, [isOpen, isPresented]);

  useEffect(() => {
    if (!isOpen) return;
    const presentWhenIdle = (): void => {
      if (exitingCountStore.getState() === 0) setIsPresented(true);
    };
    presentWhenIdle();
    return exitingCountStore.subscribe(presentWhenIdle);
  }, [isOpen]);

  useEffect(() => {
    if (wasPresented.current && !isPresented) notifyClosed();
    wasPresented.current = isPresented;
  }, [isPresented]);

  return isPresented;
}
