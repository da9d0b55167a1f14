import { translateFailure } from '@/i18n/errorMessages';
import { AppError } from '@/types/AppError';
import type { ReplyEvent } from '@/types/reply';

import { snapshotDevice } from '../../support/createTestAdapters';
import { waitUntil } from '../../support/waitUntil';
import { createCallEvent, createFakeProvider, FINISH } from './support/fakeProvider';
import {
  createDocument,
  launchChat,
  launchEngine,
  readMessages,
  sendText,
  waitForReply,
} from './support/launchEngine';
import { IMAGE_CHAT_MODEL, IMAGE_MODEL, VIDEO_MODEL } from './support/testModels';

const BYTES = new Uint8Array([1, 2, 3]);
const IMAGE: ReplyEvent = { type: 'media', kind: 'image', mimeType: 'image/png', bytes: BYTES };
const VIDEO: ReplyEvent = { type: 'media', kind: 'video', mimeType: 'video/mp4', bytes: BYTES };
const JOB: ReplyEvent = { type: 'mediaJob', jobId: 'job-1' };
const IMAGE_CALL = createCallEvent({ kind: 'image', fileName: 'sea.png', content: 'A calm sea' });
const CONFIRMED = { isVideoConfirmed: true };

describe('a model that cannot chat', () => {
  test("takes the user's text as its prompt", async () => {
    const { engine, chatId } = await launchChat(IMAGE_MODEL);
    engine.provider.queueReply(IMAGE, FINISH);

    const reply = await sendText(engine, chatId, 'A lighthouse');

    expect(engine.provider.requests).toMatchObject([
      { media: { kind: 'image' }, messages: [{ text: 'A lighthouse' }] },
    ]);
    expect(reply).toMatchObject({ status: 'done', artifacts: [{ fileName: 'a-lighthouse.png' }] });
  });

  test('refuses attachments', async () => {
    const { engine, chatId } = await launchChat(IMAGE_MODEL);

    const input = { text: 'A lighthouse', attachments: [createDocument('notes')] };

    expect(await engine.chat.sendMessage(chatId, input)).toMatchObject({
      reason: { failure: { code: 'description_required' } },
    });
  });
});

describe('a call for media', () => {
  test('becomes a media request when the model has the capability', async () => {
    const { engine, chatId } = await launchChat(IMAGE_CHAT_MODEL);
    engine.provider.queueReply(IMAGE_CALL, FINISH);
    engine.provider.queueReply(IMAGE, FINISH);

    const reply = await sendText(engine, chatId, 'Draw the sea');

    expect(engine.provider.requests[1]?.messages).toEqual([{ role: 'user', text: 'A calm sea' }]);
    expect(reply.artifacts).toMatchObject([{ fileName: 'sea.png' }]);
  });

  test('names the filter to use when the model lacks the capability', async () => {
    const { engine, chatId } = await launchChat();
    engine.provider.queueReply(createCallEvent({ kind: 'video', fileName: 'a.mp4' }), FINISH);

    const { failure } = await sendText(engine, chatId, 'Make a video');

    expect(failure && translateFailure(engine.i18n.t, 'en', failure)).toBe(
      "This model can't make video – pick one with the video filter.",
    );
  });

  test('is answered by the model that the user picks next', async () => {
    const { engine, chatId } = await launchChat();
    engine.provider.queueReply(IMAGE_CALL, FINISH);
    engine.provider.queueReply(IMAGE, FINISH);
    const failedReply = await sendText(engine, chatId, 'Draw the sea');
    await engine.conversations.setModel(chatId, IMAGE_MODEL);

    const reply = await waitForReply(await engine.chat.regenerateReply(failedReply.id));

    expect(engine.provider.requests[1]?.messages).toEqual([{ role: 'user', text: 'A calm sea' }]);
    expect(reply).toMatchObject({ modelId: IMAGE_MODEL.id, artifacts: [{ kind: 'image' }] });
  });
});

describe('a video', () => {
  async function failVideo(error: AppError) {
    const { engine, chatId } = await launchChat(VIDEO_MODEL);
    engine.provider.queueReply(JOB, error);
    const result = await engine.chat.sendMessage(chatId, { text: 'Waves' }, CONFIRMED);
    return { engine, reply: await waitForReply(result) };
  }

  test('needs confirmation', async () => {
    const { engine, chatId } = await launchChat(VIDEO_MODEL);

    expect(await engine.chat.sendMessage(chatId, { text: 'Waves' })).toMatchObject({
      reason: { type: 'videoConfirmation' },
    });
  });

  test('resumes its job after a kill', async () => {
    const { engine, chatId } = await launchChat(VIDEO_MODEL);
    engine.provider.queueOpenStream().write(JOB);
    await engine.chat.sendMessage(chatId, { text: 'Waves' }, CONFIRMED);
    await waitUntil(async () => (await readMessages(engine, chatId))[1]?.jobId);
    const provider = createFakeProvider();
    provider.queueReply(VIDEO, FINISH);

    const relaunched = await launchEngine(snapshotDevice(engine.adapters), provider);

    await waitUntil(() => !relaunched.chat.store.getState().activeReplies[chatId]);
    expect(provider.requests).toMatchObject([{ media: { kind: 'video', jobId: 'job-1' } }]);
    expect((await readMessages(relaunched, chatId))[1]).toMatchObject({
      status: 'done',
      jobId: null,
      artifacts: [{ fileName: 'waves.mp4' }],
    });
  });

  test('collects the same job on Retry after a lost connection', async () => {
    const { engine, reply } = await failVideo(new AppError('openrouter_unreachable', 'offline'));

    await waitForReply(await engine.chat.regenerateReply(reply.id));

    expect(engine.provider.requests[1]?.media).toEqual({ kind: 'video', jobId: 'job-1' });
  });

  test.each(['reply_video_failed', 'reply_media_missing', 'file_media_too_large'] as const)(
    'needs a new confirmation on Retry after %s',
    async (code) => {
      const { engine, reply } = await failVideo(new AppError(code, 'job failed'));

      expect(await engine.chat.regenerateReply(reply.id)).toMatchObject({
        reason: { type: 'videoConfirmation' },
      });
    },
  );
});
