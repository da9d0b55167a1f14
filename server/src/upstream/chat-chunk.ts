import { z } from 'zod';
import { ReplyError } from '../chat/reply-error.js';
import type { DeltaContent, FinishReason } from '../chat/server-frames.js';
import { parseJson } from '../lib/parse-json.js';
import { toReplyError, upstreamErrorSchema } from './upstream-error.js';

const optionalText = z.string().nullish();

const deltaSchema = z.object({
  content: optionalText,
  reasoning: optionalText,
  // The name that llama.cpp and vLLM use for `reasoning`.
  reasoning_content: optionalText,
  tool_calls: z
    .array(
      z.object({
        index: z.int().nullish(),
        id: optionalText,
        function: z.object({ name: optionalText, arguments: optionalText }).nullish(),
      }),
    )
    .nullish(),
});

// Compiled, because it parses every event of every stream.
const chunkSchema = z.compile(
  z.object({
    choices: z
      .array(z.object({ delta: deltaSchema.nullish(), finish_reason: optionalText }))
      .nullish(),
    usage: z.object({ completion_tokens: z.int().min(0).nullish() }).nullish(),
    error: upstreamErrorSchema.nullish(),
  }),
);

export interface ChatChunk {
  deltas: DeltaContent[];
  finishReason: FinishReason | undefined;
  completionTokens: number | undefined;
}

function toDeltas(delta: z.infer<typeof deltaSchema>): DeltaContent[] {
  const deltas: DeltaContent[] = [];
  const reasoning = delta.reasoning || delta.reasoning_content;
  if (reasoning) deltas.push({ reasoning });
  if (delta.content) deltas.push({ text: delta.content });

  for (const [callIndex, call] of (delta.tool_calls ?? []).entries()) {
    const toolCall = {
      index: call.index ?? callIndex,
      id: call.id ?? undefined,
      name: call.function?.name ?? undefined,
      arguments: call.function?.arguments ?? undefined,
    };
    deltas.push({ toolCall });
  }
  return deltas;
}

function toFinishReason(reason: string): FinishReason {
  const isKnown = reason === 'length' || reason === 'tool_calls' || reason === 'content_filter';
  return isKnown ? reason : 'stop';
}

/** Parses the data of one stream event. Throws a ReplyError for an error or a malformed event. */
export function parseChatChunk(data: string, getNow: () => Date): ChatChunk {
  const chunk = chunkSchema.safeParse(parseJson(data)).data;
  if (!chunk) throw new ReplyError('upstream_error', 'The upstream sent a malformed event');

  const choice = chunk.choices?.[0];
  if (chunk.error || choice?.finish_reason === 'error') {
    const error = chunk.error ?? undefined;
    throw toReplyError({ status: Number(error?.code) || 502, error }, getNow());
  }
  return {
    deltas: choice?.delta ? toDeltas(choice.delta) : [],
    finishReason: choice?.finish_reason ? toFinishReason(choice.finish_reason) : undefined,
    completionTokens: chunk.usage?.completion_tokens ?? undefined,
  };
}
