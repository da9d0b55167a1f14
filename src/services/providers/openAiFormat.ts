import type { PromptImage, PromptMessage, ToolCall, ToolDefinition } from '@/types/reply';

export type OpenAiContentPart =
  { type: 'text'; text: string } | { type: 'image_url'; image_url: { url: string } };

export interface OpenAiToolCall {
  id: string;
  type: 'function';
  function: { name: string; arguments: string };
}

export interface OpenAiMessage {
  role: PromptMessage['role'];
  content: string | OpenAiContentPart[];
  tool_calls?: OpenAiToolCall[];
  tool_call_id?: string;
}

export interface OpenAiTool {
  type: 'function';
  function: ToolDefinition;
}

function toImagePart(image: PromptImage): OpenAiContentPart {
  return { type: 'image_url', image_url: { url: `data:${image.mimeType};base64,${image.base64}` } };
}

function toOpenAiToolCall(call: ToolCall): OpenAiToolCall {
  return {
    id: call.id,
    type: 'function',
    function: { name: call.name, arguments: call.arguments },
  };
}

/** `content` is a string unless the message has images, which some chat templates require. */
export function toOpenAiMessage(message: PromptMessage): OpenAiMessage {
  const { role, text } = message;
  if (role === 'user' && message.images?.length) {
    return { role, content: [{ type: 'text', text }, ...message.images.map(toImagePart)] };
  }
  if (role === 'assistant' && message.toolCalls?.length) {
    return { role, content: text, tool_calls: message.toolCalls.map(toOpenAiToolCall) };
  }
  if (role === 'tool') return { role, content: text, tool_call_id: message.toolCallId };
  return { role, content: text };
}

/** Returns undefined for no tools, because a model without tool support rejects even an empty list. */
export function toOpenAiTools(tools: ToolDefinition[]): OpenAiTool[] | undefined {
  if (tools.length === 0) return undefined;
  return tools.map((tool) => ({ type: 'function', function: tool }));
}
