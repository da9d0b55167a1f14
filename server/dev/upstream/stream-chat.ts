import { once } from 'node:events';
import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import { streamSSE } from 'hono/streaming';
import { getPrompt, type ChatRequest } from './chat-request.js';
import { throwRequestedError } from './errors.js';
import { encodeBase64, PCM_BYTES, PNG_BYTES } from './media.js';
import { selectScript, type Script } from './scripts.js';

// Long enough for the client to receive the partial text before the connection drops.
const DISCONNECT_DELAY_MS = 100;

function splitWords(text = ''): string[] {
  return text.match(/\s*\S+|\s+$/g) ?? [];
}

function splitFragments(text: string): string[] {
  return text.match(/.{1,24}/gsu) ?? [];
}

/** A model that is sent no tools writes its calls as text. */
function listFileDeltas({ fileCalls = [] }: Script, hasTools: boolean): object[] {
  return fileCalls.flatMap((call, index): object[] => {
    const name = 'create_file';
    if (!hasTools) {
      const text = `\n<tool_call>${JSON.stringify({ name, arguments: call })}</tool_call>`;
      return splitFragments(text).map((content) => ({ content }));
    }
    const fragments = [
      { index, id: `call_${index}`, type: 'function', function: { name, arguments: '' } },
      ...splitFragments(JSON.stringify(call)).map((text) => ({
        index,
        function: { arguments: text },
      })),
    ];
    return fragments.map((fragment) => ({ tool_calls: [fragment] }));
  });
}

function listDeltas(request: ChatRequest, script: Script): object[] {
  if (request.modalities.includes('audio')) return [{ audio: { data: encodeBase64(PCM_BYTES) } }];
  if (request.modalities.includes('image')) {
    const url = `data:image/png;base64,${encodeBase64(PNG_BYTES)}`;
    return [{ images: [{ type: 'image_url', image_url: { url } }] }];
  }
  return [
    ...splitWords(script.reasoning).map((reasoning) => ({ reasoning })),
    ...splitWords(script.text).map((content) => ({ content })),
    ...listFileDeltas(script, request.tools.length > 0),
  ];
}

function getFinishReason(request: ChatRequest, script: Script, isTruncated: boolean): string {
  if (isTruncated || script.ending === 'length') return 'length';
  return script.fileCalls && request.tools.length > 0 ? 'tool_calls' : 'stop';
}

/** Replays the prompt's script in OpenRouter's stream format. Each chunk counts as one token. */
export function streamChat(
  c: Context<{ Bindings: HttpBindings }>,
  request: ChatRequest,
  defaultChunkDelayMs: number,
): Response {
  const prompt = getPrompt(request);
  throwRequestedError(prompt.text);
  const script = selectScript(prompt);
  const deltas = listDeltas(request, script);
  const scriptLength = script.ending === 'repeat' ? Infinity : deltas.length;
  const maxTokens = request.max_completion_tokens ?? request.max_tokens ?? Infinity;
  const tokenCount = Math.min(scriptLength, maxTokens);
  const chunkDelayMs = script.chunkDelayMs ?? defaultChunkDelayMs;

  return streamSSE(c, async (stream) => {
    function writeChunk(delta: unknown, finishReason: string | null, fields = {}): Promise<void> {
      const choices = [{ index: 0, delta, finish_reason: finishReason }];
      return stream.writeSSE({
        data: JSON.stringify({ model: request.model, choices, ...fields }),
      });
    }

    await stream.write(': OPENROUTER PROCESSING\n\n');
    for (let index = 0; index < tokenCount && !stream.aborted; index += 1) {
      await writeChunk(deltas[index % deltas.length], null);
      if (chunkDelayMs > 0) await stream.sleep(chunkDelayMs);
    }

    if (script.ending === 'silence') return void (await once(c.env.outgoing, 'close'));
    if (script.ending === 'disconnect') {
      await stream.sleep(DISCONNECT_DELAY_MS);
      return void c.env.outgoing.destroy();
    }
    if (script.ending === 'errorEvent') {
      return writeChunk({}, 'error', { error: { code: 502, message: 'Provider disconnected.' } });
    }

    const finishReason = getFinishReason(request, script, tokenCount < scriptLength);
    const usage = { prompt_tokens: splitWords(prompt.text).length, completion_tokens: tokenCount };
    await writeChunk({}, finishReason);
    await writeChunk({}, finishReason, { usage });
    await stream.writeSSE({ data: '[DONE]' });
  });
}
