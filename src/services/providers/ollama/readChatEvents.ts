import { z } from 'zod';

import { parseJson } from '@/api/parseJson';
import { SatchelError } from '@/types/SatchelError';
import type { ReplyEvent } from '@/types/reply';

import { readLines } from '../readBody';
import { createOllamaError } from './createOllamaClient';
import { toolArgumentsSchema } from './toOllamaMessage';

const NANOSECONDS_PER_SECOND = 1e9;

const chatLineSchema = z.object({
  error: z.string().nullish(),
  message: z
    .object({
      content: z.string().nullish(),
      thinking: z.string().nullish(),
      tool_calls: z
        .array(
          z.object({
            id: z.string().optional(),
            function: z.object({ name: z.string(), arguments: toolArgumentsSchema.nullish() }),
          }),
        )
        .nullish(),
    })
    .nullish(),
  done: z.boolean().optional(),
  done_reason: z.string().optional(),
  // Ollama omits counts that are zero.
  eval_count: z.int().nonnegative().default(0),
  eval_duration: z.number().default(0),
});

/** Converts the NDJSON body of `/api/chat`. A body that ends without `done: true` has failed. */
export async function* readChatEvents(response: Response): AsyncIterable<ReplyEvent> {
  let toolCallCount = 0;
  for await (const text of readLines(response)) {
    const line = parseJson(chatLineSchema, text);
    if (line.error) throw createOllamaError(line.error);
    if (line.message?.thinking) yield { type: 'reasoning', text: line.message.thinking };
    if (line.message?.content) yield { type: 'text', text: line.message.content };
    // Each call arrives complete, and older servers send no index.
    for (const { id, function: call } of line.message?.tool_calls ?? []) {
      const callArguments = JSON.stringify(call.arguments ?? {});
      yield {
        type: 'toolCall',
        index: toolCallCount,
        id,
        name: call.name,
        arguments: callArguments,
      };
      toolCallCount += 1;
    }
    if (!line.done) continue;

    const durationSeconds = line.eval_duration / NANOSECONDS_PER_SECOND;
    const tokensPerSecond = durationSeconds > 0 ? line.eval_count / durationSeconds : undefined;
    yield { type: 'usage', outputTokens: line.eval_count, tokensPerSecond };
    const completeReason = toolCallCount > 0 ? 'tool_calls' : 'stop';
    yield { type: 'finish', reason: line.done_reason === 'length' ? 'length' : completeReason };
    return;
  }
  throw new SatchelError('reply_interrupted', 'stream ended without a done line');
}
