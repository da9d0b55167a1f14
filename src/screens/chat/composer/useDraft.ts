import { useState } from 'react';

import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import type { ReplyOptions, SendResult } from '@/services/chat/ChatService';
import type { DraftEdit } from '@/services/chat/ConversationService';
import type { Attachment } from '@/types/attachment';
import type { TranscriptMessage } from '@/types/conversation';

/** The composer's content: a new message, or a new version of an earlier one. */
export interface Draft {
  text: string;
  attachments: Attachment[];
  /** The name of the document whose text is being extracted. */
  readingFileName: string | null;
  isEditing: boolean;
  setText: (text: string) => void;
  attachDocument: () => void;
  attachImage: () => void;
  removeAttachment: (attachment: Attachment) => void;
  /** The new-message draft is kept, and returns when editing ends. */
  startEditing: (message: TranscriptMessage) => void;
  cancelEditing: () => void;
  /** Clears what it sent, and nothing if the request is blocked. */
  sendDraft: (options: ReplyOptions) => Promise<SendResult>;
}

/** `onChange` runs when the user changes the content, which outdates a blocked request for it. */
export function useDraft(conversationId: string, onChange: () => void): Draft {
  const { chat, conversations, attachments: attachmentService } = useServices();
  const reportError = useReportError();
  const [newText, setNewText] = useState(() => conversations.getDraft(conversationId));
  const [edit, setEdit] = useState(() => conversations.getDraftEdit(conversationId));
  const [attachments, setAttachments] = useState(() =>
    conversations.getDraftAttachments(conversationId),
  );
  const [readingFileName, setReadingFileName] = useState<string | null>(null);

  function saveNewText(text: string): void {
    setNewText(text);
    conversations.saveDraft(conversationId, text);
  }

  function saveEdit(updatedEdit: DraftEdit | null): void {
    setEdit(updatedEdit);
    conversations.saveDraftEdit(conversationId, updatedEdit);
  }

  function updateAttachments(update: (current: Attachment[]) => Attachment[]): void {
    const updatedAttachments = update(conversations.getDraftAttachments(conversationId));
    setAttachments(updatedAttachments);
    conversations.saveDraftAttachments(conversationId, updatedAttachments);
  }

  function addAttachment(pick: Promise<Attachment | null>): void {
    pick
      .then((attachment) => attachment && updateAttachments((current) => [...current, attachment]))
      .catch(reportError)
      .finally(() => setReadingFileName(null));
  }

  function dropAttachments(dropped: Attachment[]): void {
    updateAttachments((current) => current.filter((attachment) => !dropped.includes(attachment)));
  }

  async function sendDraft(options: ReplyOptions): Promise<SendResult> {
    if (edit) {
      const result = await chat.editMessage(edit.messageId, edit.text, options);
      if (result.status === 'started') saveEdit(null);
      return result;
    }
    const result = await chat.sendMessage(conversationId, { text: newText, attachments }, options);
    if (result.status === 'started') {
      // The user may have typed more while the request was being checked.
      const currentText = conversations.getDraft(conversationId);
      if (currentText.startsWith(newText)) saveNewText(currentText.slice(newText.length));
      dropAttachments(attachments);
    }
    return result;
  }

  function notifyBefore<Arguments extends unknown[]>(change: (...args: Arguments) => void) {
    return (...args: Arguments): void => {
      onChange();
      change(...args);
    };
  }

  return {
    text: edit?.text ?? newText,
    attachments: edit ? [] : attachments,
    readingFileName,
    isEditing: edit !== null,
    setText: notifyBefore((text) => (edit ? saveEdit({ ...edit, text }) : saveNewText(text))),
    attachDocument: notifyBefore(() =>
      addAttachment(attachmentService.pickDocument(setReadingFileName)),
    ),
    attachImage: notifyBefore(() => addAttachment(attachmentService.pickImage())),
    removeAttachment: notifyBefore((attachment) => {
      dropAttachments([attachment]);
      attachmentService.discardAttachment(attachment).catch(reportError);
    }),
    startEditing: notifyBefore((message) =>
      saveEdit({ messageId: message.id, text: message.text }),
    ),
    cancelEditing: notifyBefore(() => saveEdit(null)),
    sendDraft,
  };
}
