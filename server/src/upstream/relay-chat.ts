import { StringDecoder } from 'node:string_decoder';
import { createParser } from 'eventsource-parser';
import { ReplyError } from '../chat/reply-error.js';
import type { DeltaContent, FinishReason } from '../chat/server-frames.js';
import type { ServerContext } from '../context.js';
import type { OutputMeter } from '../metering/output-meter.js';
import { parseChatChunk } from './chat-chunk.js';
import { DeltaBuffer } from './delta-buffer.js';
import { postUpstream, type UpstreamCall } from './post-upstream.js';

/** The receiver of a reply's content. */
export interface ReplySink {
  sendDelta(delta: DeltaContent): void;
  /** While the receiver is backlogged, returns a promise that settles when it has drained. */
  waitForDrain?(signal: AbortSignal): Promise<void> | undefined;
}

export interface RelayCall extends UpstreamCall {
  sink: ReplySink;
  meter: OutputMeter;
}

/**
 * Streams a chat completion into `sink`. The upstream is not read while the sink is backlogged.
 * An upstream that ignores `max_tokens` is cut off after `maxTokens` chunks.
 */
export async function relayChat(
  context: ServerContext,
  { upstream, sink, meter, signal: replySignal }: RelayCall,
  requestBody: object,
  maxTokens = Infinity,
): Promise<FinishReason> {
  const { upstreamIdleMs } = context.timeouts;
  const idleController = new AbortController();
  const signal = AbortSignal.any([replySignal, idleController.signal]);
  const idleTimer = setTimeout(() => {
    const message = `The upstream sent no event for ${upstreamIdleMs} ms`;
    idleController.abort(new ReplyError('upstream_timeout', message));
  }, upstreamIdleMs);

  const deltaBuffer = new DeltaBuffer((delta) => sink.sendDelta(delta));
  const pendingEvents: string[] = [];
  const parser = createParser({ onEvent: ({ data }) => pendingEvents.push(data) });
  const decoder = new StringDecoder('utf8');
  let finishReason: FinishReason | undefined;

  try {
    const call = { upstream, signal };
    const response = await postUpstream(context, call, '/chat/completions', requestBody);

    for await (const bytes of response as AsyncIterable<Buffer>) {
      parser.feed(decoder.write(bytes));
      if (pendingEvents.length > 0) idleTimer.refresh();
      for (const data of pendingEvents.splice(0)) {
        if (data === '[DONE]') {
          finishReason ??= 'stop';
          // Leaving the loop closes the connection. Reading to the end returns it to the pool.
          if (response.complete) break;
          return finishReason;
        }
        const chunk = parseChatChunk(data, context.getNow);
        if (chunk.deltas.length > 0 && meter.chunkCount >= maxTokens) return 'length';
        meter.recordChunk(chunk.deltas);
        if (chunk.completionTokens !== undefined) meter.recordUsage(chunk.completionTokens);
        finishReason ??= chunk.finishReason;
        for (const delta of chunk.deltas) deltaBuffer.addDelta(delta);
      }
      if (deltaBuffer.isEmpty) continue;

      deltaBuffer.flushDelta();
      await context.readPacer.pauseResponse(response, bytes.length);
      await sink.waitForDrain?.(signal);
    }
  } catch (error) {
    throw signal.aborted ? signal.reason : error;
  } finally {
    clearTimeout(idleTimer);
    deltaBuffer.flushDelta();
  }

  if (finishReason) return finishReason;
  throw new ReplyError('upstream_error', 'The upstream stream ended before a finish reason');
}
