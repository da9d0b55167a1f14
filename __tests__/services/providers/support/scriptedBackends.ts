import { json } from 'node:stream/consumers';

import { createOllamaProvider } from '@/services/providers/ollama/createOllamaProvider';
import { createOpenRouterProvider } from '@/services/providers/openrouter/createOpenRouterProvider';
import { createServerProvider } from '@/services/providers/satchel/createServerProvider';
import type { Model } from '@/types/model';
import type { Provider } from '@/types/reply';

import { startHttpServer } from '../../../support/startHttpServer';
import { createStubAccount } from './createStubAccount';
import { createModel } from './replies';
import { openSocket, REPLY_IDS, startSocketServer } from './startSocketServer';
import { createSplittingFetch, encodeNdjson, encodeSse, splitBytes } from './wire';

/** What a model does, independent of the wire format. Reasoning precedes text, and text the call. */
export interface ReplyScript {
  reasoning: string[];
  text: string[];
  /** The fragments of one `create_file` call's JSON arguments. */
  callArguments: string[];
  ending: 'stop' | 'length' | 'error' | 'stall';
  outputTokens: number;
  /** The byte lengths at which the wire data is split, repeated as needed. */
  chunkLengths: number[];
}

export interface ScriptedBackend {
  provider: Provider;
  model: Model;
  /** Whether the model was told to stop generating. */
  isCancelled(): boolean;
}

function getFinishReason({ ending, callArguments }: ReplyScript): string {
  return callArguments.length > 0 ? 'tool_calls' : ending;
}

/** Only the first fragment of a call has its id and name. */
function getCallFragments(
  script: ReplyScript,
): { id?: string; name?: string; arguments: string }[] {
  return script.callArguments.map((fragment, index) => ({
    ...(index === 0 && { id: 'call-1', name: 'create_file' }),
    arguments: fragment,
  }));
}

/** Serves `body` to each chat request that has messages. The ending `stall` keeps the response open. */
async function serveBody(script: ReplyScript, body: string) {
  let isCancelled = false;
  const { url } = await startHttpServer(async (request, response) => {
    const { messages } = (await json(request)) as { messages: unknown[] };
    if (messages.length === 0) return response.end();
    response.on('close', () => (isCancelled = !response.writableEnded));
    response.write(body);
    if (script.ending !== 'stall') response.end();
  });
  return { url, fetch: createSplittingFetch(script.chunkLengths), isCancelled: () => isCancelled };
}

export async function startOllamaBackend(script: ReplyScript): Promise<ScriptedBackend> {
  const messages: object[] = [
    ...script.reasoning.map((thinking) => ({ content: '', thinking })),
    ...script.text.map((content) => ({ content })),
  ];
  if (script.callArguments.length > 0) {
    const call = { name: 'create_file', arguments: JSON.parse(script.callArguments.join('')) };
    messages.push({ content: '', tool_calls: [{ id: 'call-1', function: call }] });
  }
  const lastLine = { done: true, done_reason: script.ending, eval_count: script.outputTokens };
  const endings = {
    stop: [lastLine],
    length: [lastLine],
    error: [{ error: 'crash' }],
    stall: [],
  };
  const lines = [
    ...messages.map((message) => ({ message, done: false })),
    ...endings[script.ending],
  ];

  const { url, fetch, isCancelled } = await serveBody(script, encodeNdjson(lines));
  const ollama = {
    getConnection: async () => ({ baseUrl: url, token: null }),
    refreshModels: async () => {},
  };
  const provider = createOllamaProvider({ fetch, ollama });
  return { provider, model: createModel('ollama:test'), isCancelled };
}

export async function startOpenRouterBackend(script: ReplyScript): Promise<ScriptedBackend> {
  const deltas = [
    ...script.reasoning.map((reasoning) => ({ content: null, reasoning })),
    ...script.text.map((content) => ({ content })),
    ...getCallFragments(script).map(({ id, ...call }) => ({
      tool_calls: [{ index: 0, id, function: call }],
    })),
  ];
  const lastChunk = { choices: [{ delta: {}, finish_reason: getFinishReason(script) }] };
  const usage = { completion_tokens: script.outputTokens };
  const successEvents = [lastChunk, { ...lastChunk, usage }, '[DONE]'];
  const errorEvents = [{ ...lastChunk, error: { code: 502, message: 'crash' } }];
  const endings = { stop: successEvents, length: successEvents, error: errorEvents, stall: [] };
  const events = [...deltas.map((delta) => ({ choices: [{ delta }] })), ...endings[script.ending]];

  const body = `: OPENROUTER PROCESSING\n\n${encodeSse(events)}`;
  const { url, fetch, isCancelled } = await serveBody(script, body);
  const openRouterKey = { getKey: async () => 'sk-or-test' };
  const provider = createOpenRouterProvider({ baseUrl: url, fetch, openRouterKey });
  return { provider, model: createModel('openrouter:test', { access: 'byok' }), isCancelled };
}

export async function startServerBackend(script: ReplyScript): Promise<ScriptedBackend> {
  const { outputTokens } = script;
  const doneFrames = [{ type: 'done', outputTokens, finishReason: getFinishReason(script) }];
  const errorFrames = [{ type: 'error', outputTokens, code: 'upstream_error', message: 'crash' }];
  const frames = [
    ...script.reasoning.map((reasoning) => ({ type: 'delta', reasoning })),
    ...script.text.map((text) => ({ type: 'delta', text })),
    ...getCallFragments(script).map((call) => ({ type: 'delta', toolCall: { index: 0, ...call } })),
    ...{ stop: doneFrames, length: doneFrames, error: errorFrames, stall: [] }[script.ending],
  ];

  const server = await startSocketServer({
    send(socket) {
      for (const frame of frames) {
        const chunks = splitBytes(JSON.stringify({ ...REPLY_IDS, ...frame }), script.chunkLengths);
        chunks.forEach((chunk, index) => {
          socket.send(chunk, { binary: false, fin: index === chunks.length - 1 });
        });
      }
    },
  });
  const account = createStubAccount();
  return {
    provider: createServerProvider({ serverUrl: server.url, openSocket, account }),
    model: createModel('hosted:test', { access: 'plan' }),
    isCancelled: () => server.frames.some((frame) => frame.type === 'stop'),
  };
}
