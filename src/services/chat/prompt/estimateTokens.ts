import type { PromptMessage, ToolDefinition } from '@/types/reply';

export interface Prompt {
  messages: PromptMessage[];
  tools: ToolDefinition[];
}

/** Below the usual 4, so that an estimate errs towards a shorter prompt. */
const ASCII_CHARACTERS_PER_TOKEN = 3.5;
const TEMPLATE_TOKENS_PER_MESSAGE = 5;

/** Counts every character outside ASCII as a token, which is close for CJK and high for the rest. */
function estimateTextTokens(text: string): number {
  const asciiCount = text.replace(/[^\x00-\x7f]+/g, '').length;
  return Math.ceil(asciiCount / ASCII_CHARACTERS_PER_TOKEN) + text.length - asciiCount;
}

function estimateMessageTokens(message: PromptMessage): number {
  const calls = message.role === 'assistant' ? (message.toolCalls ?? []) : [];
  const text = message.text + calls.map((call) => call.arguments).join('');
  return TEMPLATE_TOKENS_PER_MESSAGE + estimateTextTokens(text);
}

/** Estimates the length of a prompt, without its images, for a model whose tokeniser is remote. */
export function estimatePromptTokens({ messages, tools }: Prompt): number {
  return messages.reduce(
    (total, message) => total + estimateMessageTokens(message),
    estimateTextTokens(JSON.stringify(tools)),
  );
}
