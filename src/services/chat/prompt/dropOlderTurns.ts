import type { PromptMessage } from '@/types/reply';

import { CONTINUE_PROMPT } from './buildContinuationPrompt';

export interface ShortenedPrompt {
  messages: PromptMessage[];
  droppedTurnCount: number;
}

/** The instruction to continue belongs to the turn that it extends. */
function isTurnStart(message: PromptMessage): boolean {
  return message.role === 'user' && message.text !== CONTINUE_PROMPT;
}

/** Drops the older half of the turns that precede the last. Returns null if there are none. */
export function dropOlderTurns(messages: PromptMessage[]): ShortenedPrompt | null {
  const turnStarts = messages.flatMap((message, index) => (isTurnStart(message) ? index : []));
  const droppedTurnCount = Math.floor(turnStarts.length / 2);
  if (droppedTurnCount === 0) return null;
  const systemMessages = messages.slice(0, turnStarts[0]);
  return {
    messages: [...systemMessages, ...messages.slice(turnStarts[droppedTurnCount])],
    droppedTurnCount,
  };
}
