import { SatchelError, type ErrorCode } from '@/types/SatchelError';
import type { ReplyEvent } from '@/types/reply';

export interface ReplyTimeout {
  /** An `idle` timeout restarts with every event other than a phase. A `deadline` never restarts. */
  kind: 'idle' | 'deadline';
  durationMs: number;
  errorCode: ErrorCode;
}

export const IDLE_TIMEOUT: ReplyTimeout = {
  kind: 'idle',
  durationMs: 60_000,
  errorCode: 'reply_timeout',
};

export interface ReplyWriter {
  /** Aborts when the stream ends for any reason: completion, stop, timeout or failure. */
  signal: AbortSignal;
  /** Queues an event. Events written after the stream has ended are discarded. */
  writeEvent(event: ReplyEvent): void;
  /** Replaces the running timeout. A stream has none until this is called. */
  startTimeout(timeout: ReplyTimeout): void;
  stopTimeout(): void;
}

type Outcome = { type: 'end' } | { type: 'error'; error: unknown };

/**
 * Runs a callback-style producer as a provider's event stream. The stream ends when `produce`
 * settles, and at once, without waiting for `produce`, on a timeout or when `stopSignal` aborts.
 * A failure is thrown after the events that preceded it; a stop discards the queued events.
 */
export async function* createReplyStream(
  stopSignal: AbortSignal,
  produce: (writer: ReplyWriter) => Promise<void>,
): AsyncIterable<ReplyEvent> {
  if (stopSignal.aborted) return;

  const controller = new AbortController();
  const queue: ReplyEvent[] = [];
  let outcome = null as Outcome | null;
  let wakeConsumer = (): void => {};
  let activeTimeout: ReplyTimeout | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stopTimeout(): void {
    activeTimeout = undefined;
    clearTimeout(timer);
  }

  function settleStream(result: Outcome): void {
    outcome ??= result;
    stopTimeout();
    controller.abort();
    wakeConsumer();
  }

  function startTimeout(timeout: ReplyTimeout): void {
    if (outcome) return;
    activeTimeout = timeout;
    clearTimeout(timer);
    timer = setTimeout(() => {
      const message = `${timeout.kind} timeout of ${timeout.durationMs} ms elapsed`;
      settleStream({ type: 'error', error: new SatchelError(timeout.errorCode, message) });
    }, timeout.durationMs);
  }

  function writeEvent(event: ReplyEvent): void {
    if (outcome) return;
    if (activeTimeout?.kind === 'idle' && event.type !== 'phase') startTimeout(activeTimeout);
    queue.push(event);
    wakeConsumer();
  }

  const endStream = (): void => settleStream({ type: 'end' });
  stopSignal.addEventListener('abort', endStream);
  try {
    const writer = { signal: controller.signal, writeEvent, startTimeout, stopTimeout };
    produce(writer).then(endStream, (error) => settleStream({ type: 'error', error }));
    while (!stopSignal.aborted) {
      const event = queue.shift();
      if (event) yield event;
      else if (outcome?.type === 'error') throw outcome.error;
      else if (outcome) return;
      else await new Promise<void>((resolve) => (wakeConsumer = resolve));
    }
  } finally {
    stopSignal.removeEventListener('abort', endStream);
    endStream();
  }
}
