import { useEffect, useState } from 'react';

import { useReportError } from './useReportError';
import { useServices } from './useServices';

const CONFIRMATION_DURATION_MS = 2000;

/** `isCopied` is true for a moment after `copyText`, so that its button can confirm the copy. */
export function useCopyText(): { isCopied: boolean; copyText: (text: string) => void } {
  const { device } = useServices().adapters;
  const reportError = useReportError();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  function copyText(text: string): void {
    device.playHaptic('selection');
    device.copyText(text).then(() => setIsCopied(true), reportError);
  }

  return { isCopied, copyText };
}
