import type { LlamaCompletionParams, CompletionOutput, LlamaContext } from '@/adapters/Llama';
import { SatchelError } from '@/types/SatchelError';
import type { FinishReason, ReplyRequest } from '@/types/reply';

import { IDLE_TIMEOUT, type ReplyWriter } from '../createReplyStream';
import { createOutputDiffer } from './createOutputDiffer';
import { toLlamaChat } from './toLlamaChat';

const UNLIMITED_TOKEN_COUNT = -1;

function toCompletionParams(request: ReplyRequest): LlamaCompletionParams {
  const { tools, temperature, maxOutputTokens } = request;
  return {
    ...toLlamaChat(request),
    ...(tools.length > 0 && { tool_choice: 'auto' }),
    ...(temperature !== undefined && { temperature }),
    jinja: true,
    reasoning_format: 'auto',
    n_predict: maxOutputTokens ?? UNLIMITED_TOKEN_COUNT,
  };
}

function getFinishReason(result: CompletionOutput): FinishReason {
  if (!result.stopped_eos && !result.stopping_word) return 'length';
  return result.tool_calls?.length ? 'tool_calls' : 'stop';
}

function toCompletionError(cause: unknown): SatchelError {
  const isContextFull = /context is full/i.test(String(cause));
  const code = isContextFull ? 'reply_prompt_too_long' : 'model_completion_failed';
  return new SatchelError(code, `completion failed: ${String(cause)}`, { cause });
}

/** Streams one completion to `writer`. Resolves only when the context is idle, also after an abort. */
export async function runCompletion(
  context: LlamaContext,
  request: ReplyRequest,
  writer: ReplyWriter,
  signal: AbortSignal,
): Promise<void> {
  const diffOutput = createOutputDiffer();
  let callbackCount = 0;
  let eventCount = 0;
  const stopCompletion = (): void => void context.stopCompletion();
  const writeOutput = (output: Parameters<typeof diffOutput>[0]): void => {
    const events = diffOutput(output);
    eventCount += events.length;
    events.forEach(writer.writeEvent);
  };

  signal.addEventListener('abort', stopCompletion);
  const result = await context
    .completion(toCompletionParams(request), (output) => {
      // llama.rn ignores a stop that arrives while it is still formatting the prompt.
      if (signal.aborted) return stopCompletion();
      callbackCount++;
      // Evaluating a long prompt can take minutes, so the timeout starts at the first token.
      writer.startTimeout(IDLE_TIMEOUT);
      writeOutput(output);
    })
    .catch((cause: unknown) => Promise.reject(toCompletionError(cause)))
    .finally(() => signal.removeEventListener('abort', stopCompletion));
  if (signal.aborted) return;

  writeOutput(result);
  // Output that llama.cpp cannot parse has no parsed fields at all.
  if (eventCount === 0) writeOutput({ content: result.text });
  writer.writeEvent({
    type: 'usage',
    // tokens_predicted omits the token that is sampled from the prompt.
    outputTokens: Math.max(result.tokens_predicted, callbackCount),
    tokensPerSecond: result.timings.predicted_per_second || undefined,
  });
  writer.writeEvent({ type: 'finish', reason: getFinishReason(result) });
}
