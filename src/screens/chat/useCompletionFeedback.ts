import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { TranscriptMessage } from '@/types/conversation';

/** Plays a haptic and tells screen readers when the reply on screen finishes. */
export function useCompletionFeedback(lastMessage: TranscriptMessage | undefined): void {
  const { t } = useTranslation('chat');
  const { device } = useServices().adapters;
  const status = lastMessage?.status;
  const wasInProgress = useRef(false);

  useEffect(() => {
    if (wasInProgress.current && status === 'done') {
      device.playHaptic('completion');
      AccessibilityInfo.announceForAccessibility(t('reply.finished'));
    }
    wasInProgress.current = status === 'pending' || status === 'streaming';
  }, [device, status, t]);
}
