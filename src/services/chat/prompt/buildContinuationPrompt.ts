import { SatchelError } from '@/types/SatchelError';

import { buildPrompt, type BuiltPrompt, type PromptInput } from './buildPrompt';

export const CONTINUE_PROMPT =
  'Your reply was cut off. Continue it from exactly where it stopped, without repeating anything.';
/** A shorter suffix is too little for the model to continue from. */
const MIN_SUFFIX_LENGTH = 200;

function getSecondHalf(text: string): string {
  const characters = Array.from(text);
  return characters.slice(Math.floor(characters.length / 2)).join('');
}

/**
 * Builds the prompt that extends the reply at the end of `input.history`. A reply that ended because
 * it filled the context no longer fits, so the prompt then holds only its suffix.
 */
export async function buildContinuationPrompt(input: PromptInput): Promise<BuiltPrompt> {
  const { history } = input;
  const prompt = await buildPrompt({
    ...input,
    history: [...history, { role: 'user', text: CONTINUE_PROMPT }],
  });
  if (prompt.omittedMessageCount < history.length) return prompt;

  const reply = history[history.length - 1];
  if (!reply || reply.text.length < 2 * MIN_SUFFIX_LENGTH) {
    const message = `The turn to continue exceeds contextTokens ${input.model.contextTokens}`;
    throw new SatchelError('reply_prompt_too_long', message);
  }
  const shortenedReply = { ...reply, text: getSecondHalf(reply.text) };
  return buildContinuationPrompt({ ...input, history: [...history.slice(0, -1), shortenedReply] });
}
