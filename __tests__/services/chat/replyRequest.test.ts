import { SatchelError } from '@/types/SatchelError';

import { createTextEvent, FINISH } from './support/fakeProvider';
import {
  attachImage,
  createDocument,
  launchChat,
  sendText,
  waitForReply,
} from './support/launchEngine';
import { SMALL_MODEL, VISION_MODEL } from './support/testModels';

describe('the request', () => {
  test('omits earlier reasoning', async () => {
    const { engine, chatId } = await launchChat();
    engine.provider.queueReply(createTextEvent('<think>secret</think>4'), FINISH);
    await sendText(engine, chatId, 'First');

    await sendText(engine, chatId, 'Second');

    const texts = engine.provider.requests[1]?.messages.slice(1).map(({ text }) => text);
    expect(texts).toEqual(['First', '4', 'Second']);
  });

  test("uses the conversation's preset and settings", async () => {
    const { engine, chatId } = await launchChat();
    const preset = await engine.presets.createPreset({ name: 'Poet', systemPrompt: 'Rhyme.' });
    const settings = { temperature: 0, maxOutputTokens: 256 };
    await engine.conversations.updateConversation(chatId, { presetId: preset.id, ...settings });

    await sendText(engine, chatId, 'Hi');

    expect(engine.provider.requests[0]).toMatchObject({
      ...settings,
      messages: [{ text: expect.stringMatching(/^Rhyme\./) }, { text: 'Hi' }],
    });
  });

  test('includes the text of an earlier document', async () => {
    const { engine, chatId } = await launchChat();
    await sendText(engine, chatId, 'Read this', [createDocument('Exam date: 14 May')]);

    await sendText(engine, chatId, 'When is it?');

    expect(engine.provider.requests[1]?.messages[1]?.text).toContain('Exam date: 14 May');
  });

  test('includes an image for a vision model', async () => {
    const { engine, chatId } = await launchChat(VISION_MODEL);

    await sendText(engine, chatId, '', [await attachImage(engine, 'jpeg')]);

    expect(engine.provider.requests[0]?.messages[1]).toMatchObject({
      images: [{ mimeType: 'image/jpeg', base64: btoa('jpeg') }],
    });
  });

  test('skips an earlier image whose file is missing', async () => {
    const { engine, chatId } = await launchChat(VISION_MODEL);
    await sendText(engine, chatId, 'Look', [await attachImage(engine)]);
    await engine.adapters.files.deletePath('attachments');

    await sendText(engine, chatId, 'Again');

    expect(engine.provider.requests[1]?.messages[1]).toEqual({ role: 'user', text: 'Look' });
  });

  test('stores on the reply how many messages it omitted', async () => {
    const { engine, chatId } = await launchChat(SMALL_MODEL);
    await sendText(engine, chatId, 'x'.repeat(3000));

    const reply = await sendText(engine, chatId, 'y'.repeat(3000));

    expect(reply.omittedMessageCount).toBe(2);
  });
});

describe('a prompt that the provider rejects as too long', () => {
  const PROMPT_TOO_LONG_ERROR = new SatchelError(
    'reply_prompt_too_long',
    'context_length_exceeded',
  );

  test('is sent again without its older turns', async () => {
    const { engine, chatId } = await launchChat();
    for (const text of ['First', 'Second']) await sendText(engine, chatId, text);
    engine.provider.queueReply(PROMPT_TOO_LONG_ERROR);

    const reply = await sendText(engine, chatId, 'Third');

    const texts = engine.provider.requests[3]?.messages.slice(1).map(({ text }) => text);
    expect(texts).toEqual(['Second', 'OK', 'Third']);
    expect(reply).toMatchObject({ status: 'done', omittedMessageCount: 2 });
  });

  test('fails instead of dropping the turn that it continues', async () => {
    const { engine, chatId } = await launchChat();
    const { id } = await sendText(engine, chatId, 'Hi');
    engine.provider.queueReply(PROMPT_TOO_LONG_ERROR);

    const reply = await waitForReply(await engine.chat.continueReply(id));

    expect(reply).toMatchObject({ text: 'OK', failure: { code: 'reply_prompt_too_long' } });
  });

  test('fails when only the last turn is left', async () => {
    const { engine, chatId } = await launchChat();
    engine.provider.queueReply(PROMPT_TOO_LONG_ERROR);

    expect((await sendText(engine, chatId, 'Hi')).failure?.code).toBe('reply_prompt_too_long');
  });
});
