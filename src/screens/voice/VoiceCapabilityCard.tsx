import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { getMissingKind, MissingCapabilityCard } from '@/components/chat/MissingCapabilityCard';
import { ModelPicker } from '@/components/modelPicker/ModelPicker';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import type { Model } from '@/types/model';

interface VoiceCapabilityCardProps {
  conversationId: string;
  modelId: string | null;
}

/** Offers the models that can make the requested media. The chosen one answers the request. */
export function VoiceCapabilityCard({
  conversationId,
  modelId,
}: VoiceCapabilityCardProps): ReactElement {
  const { voice, conversations } = useServices();
  const reportError = useReportError();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const kind = useStore(voice.store, ({ notice }) =>
    notice?.type === 'failure' ? getMissingKind(notice.failure) : undefined,
  );

  function resendWithModel(model: Model): void {
    conversations.setModel(conversationId, model).then(() => voice.resendTranscript(), reportError);
  }

  return (
    <>
      {kind && <MissingCapabilityCard kind={kind} onShowModels={() => setIsPickerOpen(true)} />}
      <ModelPicker
        isOpen={isPickerOpen}
        selectedModelId={modelId}
        initialChip={kind}
        onSelect={resendWithModel}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
