import type { PromptMessage } from '@/types/reply';

export interface ShortenedPrompt {
  messages: PromptMessage[];
  droppedTurnCount: number;
}

/** Drops the older half of the turns that precede the last. Returns null if there are none. */
export function dropOlderTurns(messages: PromptMessage[]): ShortenedPrompt | null {
  const turnStarts = messages.flatMap((message, index) => (message.role === 'user' ? index : []));
  const droppedTurnCount = Math.floor(turnStarts.length / 2);
  if (droppedTurnCount === 0) return null;
  const systemMessages = messages.slice(0, turnStarts[0]);
  return {
    messages: [...systemMessages, ...messages.slice(turnStarts[droppedTurnCount])],
    droppedTurnCount,
  };
}
