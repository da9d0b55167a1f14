import {
  createReplyStream,
  IDLE_TIMEOUT,
  type ReplyWriter,
} from '@/services/providers/createReplyStream';

import { installFakeClock } from '../support/installFakeClock';
import { getText, recordEvents, type RecordedReply } from './support/replies';

/** Starts a stream whose producer never settles, and returns its writer. */
function openStream(): { reply: RecordedReply; writer: ReplyWriter } {
  let writer!: ReplyWriter;
  const reply = recordEvents((signal) =>
    createReplyStream(signal, (streamWriter) => {
      writer = streamWriter;
      return new Promise(() => {});
    }),
  );
  return { reply, writer };
}

beforeEach(installFakeClock);

test('restarts an idle timeout with each text event', async () => {
  const { reply, writer } = openStream();
  writer.startTimeout(IDLE_TIMEOUT);

  await jest.advanceTimersByTimeAsync(50_000);
  writer.writeEvent({ type: 'text', text: 'a' });
  await jest.advanceTimersByTimeAsync(50_000);

  expect(reply.hasEnded).toBe(false);
});

test('does not restart an idle timeout with a phase event', async () => {
  const { reply, writer } = openStream();
  writer.startTimeout(IDLE_TIMEOUT);

  await jest.advanceTimersByTimeAsync(50_000);
  writer.writeEvent({ type: 'phase', phase: 'waiting' });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(reply.failure?.code).toBe('reply_timeout');
});

test('does not restart a deadline with a text event', async () => {
  const { reply, writer } = openStream();
  writer.startTimeout({ kind: 'deadline', durationMs: 1000, errorCode: 'reply_media_timeout' });

  await jest.advanceTimersByTimeAsync(900);
  writer.writeEvent({ type: 'text', text: 'a' });
  await jest.advanceTimersByTimeAsync(100);

  expect(reply.failure?.code).toBe('reply_media_timeout');
});

test('discards events that are written after a stop', async () => {
  const { reply, writer } = openStream();

  reply.stopReply();
  writer.writeEvent({ type: 'text', text: 'late' });

  expect(getText(await reply.completion)).toBe('');
});

test('leaves no timer after a stop', async () => {
  const { reply, writer } = openStream();
  writer.startTimeout(IDLE_TIMEOUT);

  reply.stopReply();
  await reply.completion;

  expect(jest.getTimerCount()).toBe(0);
});

test('does not run the producer when the signal is already aborted', async () => {
  const produceReply = jest.fn();

  await recordEvents(() => createReplyStream(AbortSignal.abort(), produceReply)).completion;

  expect(produceReply).not.toHaveBeenCalled();
});

test('aborts the producer when the consumer breaks out of its loop', async () => {
  let producerSignal: AbortSignal | undefined;
  const stream = createReplyStream(new AbortController().signal, (writer) => {
    producerSignal = writer.signal;
    writer.writeEvent({ type: 'text', text: 'a' });
    return new Promise(() => {});
  });

  for await (const event of stream) if (event.type === 'text') break;

  expect(producerSignal?.aborted).toBe(true);
});
