import type { HistoryMessage, InputImage, SendFrame } from '../chat/client-frames.js';

/** The history followed by the frame's own message, if it has one. */
export function listMessages({ history = [], text, images }: SendFrame): HistoryMessage[] {
  return text || images?.length ? [...history, { role: 'user', text, images }] : history;
}

function toUserContent(text: string, images: InputImage[] = []): string | object[] {
  if (images.length === 0) return text;
  const imageParts = images.map(({ mimeType, base64 }) => ({
    type: 'image_url',
    image_url: { url: `data:${mimeType};base64,${base64}` },
  }));
  return text ? [{ type: 'text', text }, ...imageParts] : imageParts;
}

function toUpstreamMessage(message: HistoryMessage): object {
  const { role, text: content } = message;
  switch (message.role) {
    case 'system':
      return { role, content };
    case 'user':
      return { role, content: toUserContent(content, message.images) };
    case 'tool':
      return { role, content, tool_call_id: message.toolCallId };
    case 'assistant': {
      const toolCalls = message.toolCalls?.map(({ id, ...call }) => ({
        id,
        type: 'function',
        function: call,
      }));
      return { role, content, tool_calls: toolCalls?.length ? toolCalls : undefined };
    }
  }
}

export interface ChatRequestOptions {
  upstreamModel: string;
  supportsTools: boolean;
  maxTokens: number | undefined;
}

/**
 * Builds the body from known fields only. A field such as OpenRouter's `models` or `plugins`
 * would bill the server's key even on a free model.
 */
export function buildChatRequest(frame: SendFrame, options: ChatRequestOptions): object {
  const tools = frame.tools?.map((tool) => ({ type: 'function', function: tool }));
  return {
    model: options.upstreamModel,
    messages: listMessages(frame).map(toUpstreamMessage),
    tools: options.supportsTools && tools?.length ? tools : undefined,
    temperature: frame.temperature,
    max_tokens: options.maxTokens,
    stream: true,
    stream_options: { include_usage: true },
  };
}
