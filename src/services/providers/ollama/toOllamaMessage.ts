import { z } from 'zod';

import { tryParseJson } from '@/api/parseJson';
import type { PromptMessage, ToolCall } from '@/types/reply';

export const toolArgumentsSchema = z.record(z.string(), z.unknown());

interface OllamaToolCall {
  id: string;
  function: { name: string; arguments: Record<string, unknown> };
}

export interface OllamaMessage {
  role: PromptMessage['role'];
  content: string;
  /** Base64 without a `data:` prefix. */
  images?: string[];
  tool_calls?: OllamaToolCall[];
  tool_call_id?: string;
  tool_name?: string;
}

/** Ollama rejects `arguments` that are not an object, which an invalid earlier call may have. */
function toOllamaToolCall(call: ToolCall): OllamaToolCall {
  const callArguments = tryParseJson(toolArgumentsSchema, call.arguments) ?? {};
  return { id: call.id, function: { name: call.name, arguments: callArguments } };
}

export function toOllamaMessage(message: PromptMessage): OllamaMessage {
  const { role, text: content } = message;
  switch (role) {
    case 'system':
      return { role, content };
    case 'user':
      return { role, content, images: message.images?.map((image) => image.base64) };
    case 'assistant':
      return { role, content, tool_calls: message.toolCalls?.map(toOllamaToolCall) };
    case 'tool':
      return { role, content, tool_call_id: message.toolCallId, tool_name: message.toolName };
  }
}
