import { FILE_TOOL, formatFileArguments } from '@/services/artifacts/fileTool';
import type { ArtifactWithContent } from '@/types/artifact';
import type { Attachment, ImageAttachment } from '@/types/attachment';
import type { MessageRole } from '@/types/conversation';
import type { Model } from '@/types/model';
import type { PromptMessage } from '@/types/reply';

import { formatCreatedResult, formatTextCalls, formatToolExchange } from './formatCallExchange';

export interface HistoryMessage {
  role: MessageRole;
  text: string;
  attachments?: Attachment[];
  files?: Pick<ArtifactWithContent, 'kind' | 'fileName' | 'content'>[];
}

/** A user message and the replies to it: the unit in which history is trimmed. */
export interface Turn {
  /** The index of the user message in the history. */
  historyIndex: number;
  text: string;
  images: ImageAttachment[];
  replies: PromptMessage[];
}

/** Replaces a failed reply, because many chat templates require the roles to alternate. */
const MISSING_REPLY_TEXT = '(No reply.)';

function formatAttachment(attachment: Attachment, hasVision: boolean): string {
  const name = JSON.stringify(attachment.fileName);
  if (attachment.kind === 'document') {
    return `<document name=${name}>\n${attachment.text}\n</document>\n\n`;
  }
  return hasVision ? '' : `(The user attached the image ${name}, which you cannot see.)\n\n`;
}

function formatReply(message: HistoryMessage, index: number, model: Model): PromptMessage[] {
  const { text, files = [] } = message;
  if (files.length === 0) {
    return [{ role: 'assistant', text: text.trim() === '' ? MISSING_REPLY_TEXT : text }];
  }
  const calls = files.map((file) => ({
    name: FILE_TOOL.name,
    arguments: formatFileArguments(file),
    result: formatCreatedResult(file.fileName),
  }));
  if (!model.capabilities.includes('document')) return [formatTextCalls({ index, text, calls })];
  // Some chat templates reject a user message that directly follows a tool result.
  const confirmation = calls.map((call) => call.result).join(' ');
  return [...formatToolExchange({ index, text, calls }), { role: 'assistant', text: confirmation }];
}

export function formatTurns(history: HistoryMessage[], model: Model): Turn[] {
  const hasVision = model.capabilities.includes('vision');
  const turns: Turn[] = [];
  history.forEach((message, historyIndex) => {
    if (message.role === 'system') return;
    if (message.role === 'assistant') {
      turns[turns.length - 1]?.replies.push(...formatReply(message, historyIndex, model));
      return;
    }
    const attachments = message.attachments ?? [];
    const attachmentText = attachments.map((item) => formatAttachment(item, hasVision)).join('');
    turns.push({
      historyIndex,
      text: attachmentText + message.text,
      images: hasVision ? attachments.filter((item) => item.kind === 'image') : [],
      replies: [],
    });
  });
  return turns;
}
