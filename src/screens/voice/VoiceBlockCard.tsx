import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SendBlockCard } from '@/components/chat/SendBlockCard';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';

interface VoiceBlockCardProps {
  conversationId: string;
  modelId: string | null;
}

/** Shows a blocked voice message with the same card and remedies as a typed one. */
export function VoiceBlockCard({ conversationId, modelId }: VoiceBlockCardProps): ReactElement {
  const { voice } = useServices();
  const notice = useStore(voice.store, (state) => state.notice);
  const reportError = useReportError();
  return (
    <SendBlockCard
      conversationId={conversationId}
      modelId={modelId}
      guard={{
        blockReason: notice?.type === 'blocked' ? notice.reason : null,
        resubmitRequest: ({ prepareSend, options }) =>
          Promise.resolve(prepareSend?.()).then(() => voice.resendTranscript(options), reportError),
        dismissBlock: voice.dismissNotice,
      }}
    />
  );
}
