import type { SendFrame } from '@/api/chatSocket';
import type { components } from '@/api/schema';
import type { PromptImage, PromptMessage, ReplyRequest } from '@/types/reply';

type Schemas = components['schemas'];

// The server validates `mimeType`, and answers an unsupported one with `invalid_frame`.
function toInputImages(images: PromptImage[] | undefined): Schemas['InputImage'][] | undefined {
  return images as Schemas['InputImage'][] | undefined;
}

function toHistoryMessage(message: PromptMessage): Schemas['HistoryMessage'] {
  if (message.role !== 'user') return message;
  return { role: 'user', text: message.text, images: toInputImages(message.images) };
}

/** A trailing user message becomes `text`. After a tool result, every message is history. */
export function toSendFrame(request: ReplyRequest): SendFrame {
  const { messages, tools, media } = request;
  const lastMessage = messages[messages.length - 1];
  const userMessage = lastMessage?.role === 'user' ? lastMessage : undefined;
  const history = userMessage ? messages.slice(0, -1) : messages;
  return {
    type: 'send',
    conversationId: request.conversationId,
    requestId: request.requestId,
    modelId: request.model.id,
    text: userMessage?.text ?? '',
    images: toInputImages(userMessage?.images),
    history: history.map(toHistoryMessage),
    tools: tools.length > 0 ? tools : undefined,
    temperature: request.temperature,
    maxOutputTokens: request.maxOutputTokens,
    mediaKind: media?.kind === 'video' ? undefined : media?.kind,
  };
}
