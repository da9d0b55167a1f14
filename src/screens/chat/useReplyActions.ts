import { useMemo, useState } from 'react';

import type { SendGuard } from '@/components/chat/useSendGuard';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import type { FilterChip } from '@/services/models/listPickerItems';
import type { TranscriptMessage } from '@/types/conversation';
import type { Model } from '@/types/model';

import type { TranscriptActions } from './transcript/TranscriptActions';

interface PickerRequest {
  /** The reply that the chosen model regenerates. */
  messageId?: string;
  chip?: FilterChip;
}

export interface ReplyActions {
  transcriptActions: TranscriptActions;
  /** Null while the picker is closed. */
  pickerRequest: PickerRequest | null;
  openPicker: () => void;
  closePicker: () => void;
  selectModel: (model: Model) => void;
  /** Null while the message menu is closed. */
  menuMessage: TranscriptMessage | null;
  closeMenu: () => void;
}

/** Connects the transcript's buttons to the chat service, the model picker and the message menu. */
export function useReplyActions(conversationId: string, guard: SendGuard): ReplyActions {
  const { chat, conversations } = useServices();
  const reportError = useReportError();
  const { submitRequest } = guard;
  const [pickerRequest, setPickerRequest] = useState<PickerRequest | null>(null);
  const [menuMessage, setMenuMessage] = useState<TranscriptMessage | null>(null);

  const transcriptActions = useMemo<TranscriptActions>(
    () => ({
      regenerateReply: (messageId, model) =>
        void submitRequest(
          (options) => chat.regenerateReply(messageId, options),
          model && (() => conversations.setModel(conversationId, model)),
        ),
      continueReply: (messageId) =>
        void submitRequest((options) => chat.continueReply(messageId, options)),
      chooseModelForReply: (messageId, chip) => setPickerRequest({ messageId, chip }),
      openMenu: setMenuMessage,
    }),
    [chat, conversations, conversationId, submitRequest],
  );

  function selectModel(model: Model): void {
    if (pickerRequest?.messageId) {
      transcriptActions.regenerateReply(pickerRequest.messageId, model);
      return;
    }
    guard.dismissBlock();
    conversations.setModel(conversationId, model).catch(reportError);
  }

  return {
    transcriptActions,
    pickerRequest,
    openPicker: () => setPickerRequest({}),
    closePicker: () => setPickerRequest(null),
    selectModel,
    menuMessage,
    closeMenu: () => setMenuMessage(null),
  };
}
