import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { TranscriptMessage } from '@/types/conversation';

/** Tells screen readers when the reply on screen finishes. */
export function useCompletionAnnouncement(lastMessage: TranscriptMessage | undefined): void {
  const { t } = useTranslation('chat');
  const status = lastMessage?.status;
  const wasInProgress = useRef(false);

  useEffect(() => {
    if (wasInProgress.current && status === 'done') {
      AccessibilityInfo.announceForAccessibility(t('reply.finished'));
    }
    wasInProgress.current = status === 'pending' || status === 'streaming';
  }, [status, t]);
}
