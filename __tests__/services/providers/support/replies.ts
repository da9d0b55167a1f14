import { SatchelError, type Failure } from '@/types/SatchelError';
import { getModelSource, type Model } from '@/types/model';
import type { Provider, ReplyEvent, ReplyRequest, ToolDefinition } from '@/types/reply';

import { registerCleanup } from '../../../support/cleanup';

export const TEST_TOOL: ToolDefinition = {
  name: 'create_file',
  description: 'Creates a file.',
  parameters: { type: 'object' },
};

export function createModel(id: string, overrides: Partial<Model> = {}): Model {
  return {
    id,
    source: getModelSource(id) ?? 'hosted',
    name: id,
    capabilities: [],
    access: 'free',
    contextTokens: 4096,
    canChat: true,
    downloadState: 'none',
    ...overrides,
  };
}

export function createRequest(model: Model, overrides: Partial<ReplyRequest> = {}): ReplyRequest {
  return {
    requestId: '00000000-0000-4000-8000-000000000001',
    conversationId: 'conversation',
    model,
    messages: [{ role: 'user', text: 'Hello' }],
    tools: [],
    ...overrides,
  };
}

/** A reply that is being read in the background. */
export interface RecordedReply {
  events: ReplyEvent[];
  failure: Failure | null;
  hasEnded: boolean;
  /** Rejects if the stream throws anything but a SatchelError. */
  completion: Promise<RecordedReply>;
  stopReply(): void;
}

export function recordEvents(
  openStream: (signal: AbortSignal) => AsyncIterable<ReplyEvent>,
): RecordedReply {
  const controller = new AbortController();
  const stopReply = (): void => controller.abort();
  const reply = {
    events: [],
    failure: null,
    hasEnded: false,
    stopReply,
  } as unknown as RecordedReply;

  async function readStream(): Promise<RecordedReply> {
    try {
      for await (const event of openStream(controller.signal)) reply.events.push(event);
    } catch (error) {
      if (!(error instanceof SatchelError)) throw error;
      reply.failure = { code: error.code, params: error.params };
    }
    reply.hasEnded = true;
    return reply;
  }

  registerCleanup(stopReply);
  reply.completion = readStream();
  return reply;
}

export function startReply(provider: Provider, request: ReplyRequest): RecordedReply {
  return recordEvents((signal) => provider.streamReply(request, signal));
}

export function readReply(provider: Provider, request: ReplyRequest): Promise<RecordedReply> {
  return startReply(provider, request).completion;
}

export function getEvents<Type extends ReplyEvent['type']>(
  reply: RecordedReply,
  type: Type,
): Extract<ReplyEvent, { type: Type }>[] {
  return reply.events.filter(
    (event): event is Extract<ReplyEvent, { type: Type }> => event.type === type,
  );
}

export function getText(reply: RecordedReply, type: 'text' | 'reasoning' = 'text'): string {
  return getEvents(reply, type)
    .map((event) => event.text)
    .join('');
}

export function getPhase(reply: RecordedReply): string | undefined {
  return getEvents(reply, 'phase').at(-1)?.phase;
}
