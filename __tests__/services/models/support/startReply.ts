import type { Model } from '@/types/model';
import type { ReplyEvent, ReplyRequest } from '@/types/reply';

import type { ModelFixture } from './createModelFixture';

export interface RunningReply {
  events: ReplyEvent[];
  /** Resolves when the stream ends: to null, or to what it threw. */
  outcome: Promise<unknown>;
  getText(): string;
  stop(): void;
}

export function getCatalogModel({ catalog }: ModelFixture, modelId: string): Model {
  const model = catalog.getModel(modelId);
  if (!model) throw new Error(`modelId ${modelId} is not in the catalogue`);
  return model;
}

/** Sends "hi" to the local provider and collects its events. */
export function startReply(
  fixture: ModelFixture,
  modelId: string,
  overrides: Partial<ReplyRequest> = {},
): RunningReply {
  const controller = new AbortController();
  const events: ReplyEvent[] = [];
  const request: ReplyRequest = {
    requestId: 'request',
    conversationId: 'conversation',
    model: getCatalogModel(fixture, modelId),
    messages: [{ role: 'user', text: 'hi' }],
    tools: [],
    ...overrides,
  };
  async function collectEvents(): Promise<null> {
    const stream = fixture.localModels.provider.streamReply(request, controller.signal);
    for await (const event of stream) events.push(event);
    return null;
  }
  return {
    events,
    outcome: collectEvents().catch((error: unknown) => error),
    getText: () => events.map((event) => (event.type === 'text' ? event.text : '')).join(''),
    stop: () => controller.abort(),
  };
}
