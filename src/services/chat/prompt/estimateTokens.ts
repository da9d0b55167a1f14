import type { PromptMessage, ToolDefinition } from '@/types/reply';

export interface Prompt {
  messages: PromptMessage[];
  tools: ToolDefinition[];
}

/** Below the usual 4, so that an estimate errs towards a shorter prompt. */
const ASCII_CHARACTERS_PER_TOKEN = 3.5;
/** Accented Latin, Greek, Cyrillic, Hebrew and Arabic. */
const ALPHABETIC_CHARACTERS_PER_TOKEN = 2;
const TEMPLATE_TOKENS_PER_MESSAGE = 5;

/** Digits, CJK characters and emoji count as one token each. */
function estimateTextTokens(text: string): number {
  const withoutAscii = text.replace(/[^\d\u0080-\uffff]+/g, '');
  const wholeTokenCount = withoutAscii.replace(/[\u0080-\u07ff]+/g, '').length;
  return Math.ceil(
    (text.length - withoutAscii.length) / ASCII_CHARACTERS_PER_TOKEN +
      (withoutAscii.length - wholeTokenCount) / ALPHABETIC_CHARACTERS_PER_TOKEN +
      wholeTokenCount,
  );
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
