import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { Conversation } from '@/types/conversation';

/** Gives a conversation that began without a model the first one that becomes usable. */
export function useDefaultModel({ id, modelId }: Conversation): void {
  const { conversations, models } = useServices();
  const defaultModel = useStore(models.store, () =>
    modelId === null ? models.getDefaultModel() : undefined,
  );

  useEffect(() => {
    // On failure the conversation keeps no model, and sending asks the user to choose one.
    if (defaultModel) conversations.setModel(id, defaultModel).catch(console.error);
  }, [conversations, id, defaultModel]);
}
