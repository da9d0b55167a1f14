import type { OllamaService } from '@/services/connections/OllamaService';
import { SatchelError } from '@/types/SatchelError';
import { getUpstreamName, type Model } from '@/types/model';
import type { Provider, ReplyRequest } from '@/types/reply';

import {
  createReplyStream,
  IDLE_TIMEOUT,
  type ReplyTimeout,
  type ReplyWriter,
} from '../createReplyStream';
import { toOpenAiTools } from '../openAiFormat';
import { readText } from '../readBody';
import { createOllamaClient, type OllamaClient } from './createOllamaClient';
import { monitorSilence } from './monitorSilence';
import { readChatEvents } from './readChatEvents';
import { toOllamaMessage } from './toOllamaMessage';

const LOAD_TIMEOUT: ReplyTimeout = {
  kind: 'deadline',
  durationMs: 5 * 60_000,
  errorCode: 'ollama_load_timeout',
};

/** A model that is already loaded answers within this time, so the phase does not flash. */
const LOADING_PHASE_DELAY_MS = 500;

export interface OllamaProviderOptions {
  fetch: typeof fetch;
  ollama: Pick<OllamaService, 'getConnection' | 'refreshModels'>;
}

/** A chat with no messages loads the model. Another `num_ctx` in the next request would reload it. */
async function preloadModel(
  client: OllamaClient,
  model: Model,
  writer: ReplyWriter,
): Promise<void> {
  const body = {
    model: getUpstreamName(model.id),
    messages: [],
    options: { num_ctx: model.contextTokens },
  };
  writer.startTimeout(LOAD_TIMEOUT);
  const phaseTimer = setTimeout(
    () => writer.writeEvent({ type: 'phase', phase: 'loadingModel' }),
    LOADING_PHASE_DELAY_MS,
  );
  try {
    await readText(await client.fetchResponse('/api/chat', { body, signal: writer.signal }));
  } finally {
    clearTimeout(phaseTimer);
  }
}

function toChatBody(request: ReplyRequest): object {
  return {
    model: getUpstreamName(request.model.id),
    messages: request.messages.map(toOllamaMessage),
    tools: toOpenAiTools(request.tools),
    stream: true,
    // By default Ollama drops the oldest turns silently. On a refusal the chat service drops them
    // instead, and tells the user.
    truncate: false,
    options: {
      num_ctx: request.model.contextTokens,
      num_predict: request.maxOutputTokens,
      temperature: request.temperature,
    },
  };
}

async function streamChat(
  client: OllamaClient,
  request: ReplyRequest,
  writer: ReplyWriter,
): Promise<void> {
  let lastEventAt = Date.now();

  async function relayEvents(): Promise<void> {
    const body = toChatBody(request);
    const response = await client.fetchResponse('/api/chat', { body, signal: writer.signal });
    for await (const event of readChatEvents(response)) {
      lastEventAt = Date.now();
      writer.writeEvent(event);
    }
  }

  writer.writeEvent({ type: 'phase', phase: 'waiting' });
  writer.startTimeout(IDLE_TIMEOUT);
  if (request.tools.length === 0) return relayEvents();
  await Promise.race([relayEvents(), monitorSilence(client, writer, () => lastEventAt)]);
}

export function createOllamaProvider({ fetch, ollama }: OllamaProviderOptions): Provider {
  async function produceReply(request: ReplyRequest, writer: ReplyWriter): Promise<void> {
    const connection = await ollama.getConnection();
    if (!connection) throw new SatchelError('ollama_not_configured', 'ollamaUrl is not set');
    const client = createOllamaClient(fetch, connection);
    try {
      if (!request.model.isRemote) await preloadModel(client, request.model, writer);
      await streamChat(client, request, writer);
    } catch (error) {
      // The server or the model may have gone, which the picker should show.
      if (!writer.signal.aborted) void ollama.refreshModels();
      throw error;
    }
  }

  return {
    streamReply: (request, signal) =>
      createReplyStream(signal, (writer) => produceReply(request, writer)),
  };
}
