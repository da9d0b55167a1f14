import type { Conversation, TranscriptMessage } from '@/types/conversation';

export type TranscriptRow =
  | { type: 'user' | 'assistant'; key: string; message: TranscriptMessage; isLast: boolean }
  | { type: 'modelChange'; key: string; modelName: string };

/** Adds a marker wherever the model changes, including a change that no message has used yet. */
export function buildTranscriptRows(
  messages: TranscriptMessage[],
  { modelId, modelName }: Pick<Conversation, 'modelId' | 'modelName'>,
): TranscriptRow[] {
  const rows: TranscriptRow[] = [];
  messages.forEach((message, index) => {
    const previousMessage = messages[index - 1];
    if (previousMessage && previousMessage.modelId !== message.modelId) {
      rows.push({ type: 'modelChange', key: `model:${message.id}`, modelName: message.modelName });
    }
    const type = message.role === 'user' ? 'user' : 'assistant';
    rows.push({ type, key: message.id, message, isLast: index === messages.length - 1 });
  });

  const lastMessage = messages[messages.length - 1];
  if (lastMessage && modelName !== null && lastMessage.modelId !== modelId) {
    rows.push({ type: 'modelChange', key: 'model:next', modelName });
  }
  return rows;
}
