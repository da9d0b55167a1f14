import { createContext, use } from 'react';

import type { FilterChip } from '@/services/models/listPickerItems';
import type { TranscriptMessage } from '@/types/conversation';
import type { Model } from '@/types/model';

/** What a row can ask of the screen. Its identity is stable, so that rows do not re-render. */
export interface TranscriptActions {
  /** With `model`, the conversation switches to it first. */
  regenerateReply: (messageId: string, model?: Model) => void;
  continueReply: (messageId: string) => void;
  /** Opens the picker, whose choice regenerates the reply. */
  chooseModelForReply: (messageId: string, chip?: FilterChip) => void;
  openMenu: (message: TranscriptMessage) => void;
}

export const TranscriptActionsContext = createContext<TranscriptActions | null>(null);

export function useTranscriptActions(): TranscriptActions {
  const actions = use(TranscriptActionsContext);
  if (!actions)
    throw new Error('useTranscriptActions requires a TranscriptActionsContext ancestor');
  return actions;
}
