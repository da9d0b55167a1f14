import type { PromptMessage } from '@/types/reply';

import type { ParsedCall } from '../reply/decodeTextCall';
import { CALL_END_TAG, CALL_START_TAG } from '../reply/markers';

export interface AnsweredCall extends ParsedCall {
  /** What the app told the model. */
  result: string;
}

export interface CallExchange {
  /** Unique in the prompt, and the same in every prompt of the conversation. */
  index: number;
  text: string;
  calls: AnsweredCall[];
}

/** Mistral's chat templates accept only ids of nine letters and digits. */
function formatCallId(exchangeIndex: number, callIndex: number): string {
  return `c${String(exchangeIndex).padStart(6, '0')}${String(callIndex).padStart(2, '0')}`;
}

export function formatCreatedResult(fileName: string): string {
  return `Created ${fileName}.`;
}

/** Returns an assistant message with tool calls, followed by the result of each. */
export function formatToolExchange({ index, text, calls }: CallExchange): PromptMessage[] {
  const toolCalls = calls.map((call, callIndex) => ({
    id: formatCallId(index, callIndex),
    name: call.name,
    arguments: call.arguments,
  }));
  const results = calls.map((call, callIndex): PromptMessage => ({
    role: 'tool',
    text: call.result,
    toolCallId: formatCallId(index, callIndex),
    toolName: call.name,
  }));
  return [{ role: 'assistant', text, toolCalls }, ...results];
}

/** Returns an assistant message with calls in the text form, for a model without tool support. */
export function formatTextCalls({ text, calls }: CallExchange): PromptMessage {
  const callTexts = calls.map(
    (call) =>
      `${CALL_START_TAG}{"name":${JSON.stringify(call.name)},"arguments":${call.arguments}}${CALL_END_TAG}`,
  );
  return { role: 'assistant', text: [text, ...callTexts].join('\n').trim() };
}
