import type { PromptMessage } from '@/types/reply';

import type { Prompt } from '../prompt/estimateTokens';
import {
  formatTextCalls,
  formatToolExchange,
  type AnsweredCall,
} from '../prompt/formatCallExchange';
import { isJsonObject } from './isJsonObject';

/** Above the index of any exchange in the history. */
const REPAIR_EXCHANGE_INDEX = 999_999;

/** Returns the prompt's messages followed by the model's calls and the app's answer to each. */
export function buildRepairMessages(
  prompt: Prompt,
  text: string,
  calls: AnsweredCall[],
): PromptMessage[] {
  const exchange = { index: REPAIR_EXCHANGE_INDEX, text, calls };
  if (prompt.tools.length === 0) {
    const results = calls.map((call) => call.result).join('\n');
    return [...prompt.messages, formatTextCalls(exchange), { role: 'user', text: results }];
  }
  // Providers reject a history whose tool arguments are not a JSON object.
  const wellFormedCalls = calls.map((call) =>
    isJsonObject(call.arguments) ? call : { ...call, arguments: '{}' },
  );
  return [...prompt.messages, ...formatToolExchange({ ...exchange, calls: wellFormedCalls })];
}
