import type { Provider, ReplyEvent, ReplyRequest } from '@/types/reply';

import { FRUITS } from '../../artifacts/support/sampleContent';

/** An Error is thrown at its position in the stream. */
export type ScriptStep = ReplyEvent | Error;

/** A stream that stays open until the test ends it. It ignores the abort signal. */
export interface OpenStream {
  writeEvents(...steps: ScriptStep[]): void;
  endReply(): void;
}

export interface FakeProvider extends Provider {
  requests: ReplyRequest[];
  signals: AbortSignal[];
  /** Sets the complete events of the next request. With nothing queued, the reply is "OK". */
  queueReply(...steps: ScriptStep[]): void;
  queueOpenStream(): OpenStream;
}

export const FINISH: ReplyEvent = { type: 'finish', reason: 'stop' };

export function createTextEvent(text: string): ReplyEvent {
  return { type: 'text', text };
}

export function createCallEvent(fields: object = {}, index = 0): ReplyEvent {
  const callArguments = { kind: 'csv', fileName: 'fruits.csv', content: FRUITS, ...fields };
  return { type: 'toolCall', index, name: 'create_file', arguments: JSON.stringify(callArguments) };
}

function createStream(): OpenStream & { events: AsyncIterable<ReplyEvent> } {
  const steps: ScriptStep[] = [];
  let hasEnded = false;
  let resumeReader = (): void => {};

  async function* readEvents(): AsyncIterable<ReplyEvent> {
    while (steps.length > 0 || !hasEnded) {
      const step = steps.shift();
      if (step instanceof Error) throw step;
      if (step) yield step;
      else await new Promise<void>((resolve) => (resumeReader = resolve));
    }
  }

  return {
    events: readEvents(),
    writeEvents(...newSteps) {
      steps.push(...newSteps);
      resumeReader();
    },
    endReply() {
      hasEnded = true;
      resumeReader();
    },
  };
}

export function createFakeProvider(): FakeProvider {
  const streams: AsyncIterable<ReplyEvent>[] = [];
  const provider: FakeProvider = {
    requests: [],
    signals: [],
    queueOpenStream() {
      const stream = createStream();
      streams.push(stream.events);
      return stream;
    },
    queueReply(...steps) {
      const stream = provider.queueOpenStream();
      stream.writeEvents(...steps);
      stream.endReply();
    },
    async *streamReply(request, signal) {
      provider.requests.push(request);
      provider.signals.push(signal);
      if (streams.length === 0) provider.queueReply(createTextEvent('OK'), FINISH);
      yield* streams.shift() ?? [];
    },
  };
  return provider;
}
