import {
  attachImage,
  createConversation,
  launchChat,
  launchEngine,
  readTexts,
} from './support/launchEngine';
import { IMAGE_CHAT_MODEL, SMALL_MODEL } from './support/testModels';

describe('a blocked message', () => {
  test('is neither saved nor sent when the model is unavailable', async () => {
    const { engine, chatId } = await launchChat();
    engine.models.getAvailability = () => ({ isAvailable: false, reason: 'needs_tokens' });

    const result = await engine.chat.sendMessage(chatId, { text: 'Hi' });

    expect(result).toEqual({
      status: 'blocked',
      reason: { type: 'unavailable', reason: 'needs_tokens' },
    });
    expect(engine.provider.requests).toEqual([]);
    expect(await readTexts(engine, chatId)).toEqual([]);
  });

  test('keeps its draft when it is too long', async () => {
    const { engine, chatId } = await launchChat(SMALL_MODEL);
    const text = 'word '.repeat(3000);
    engine.conversations.saveDraft(chatId, text);

    const result = await engine.chat.sendMessage(chatId, { text });

    expect(result).toMatchObject({ reason: { failure: { code: 'message_too_long' } } });
    expect(engine.conversations.getDraft(chatId)).toBe(text);
  });

  test('reports noModel when the conversation has none', async () => {
    const engine = await launchEngine();
    engine.models.getDefaultModel = () => undefined;

    const result = await engine.chat.sendMessage(await createConversation(engine), { text: 'Hi' });

    expect(result).toMatchObject({ reason: { type: 'noModel' } });
  });

  test('reports openRouterNotice until the notice is accepted', async () => {
    const { engine, chatId } = await launchChat(IMAGE_CHAT_MODEL);
    engine.preferences.setState({ hasAcceptedOpenRouterNotice: false });

    const result = await engine.chat.sendMessage(chatId, { text: 'Hi' });

    expect(result).toMatchObject({ reason: { type: 'openRouterNotice' } });
  });

  test('reports an image for a model without vision', async () => {
    const { engine, chatId } = await launchChat();
    const attachments = [await attachImage(engine)];

    const result = await engine.chat.sendMessage(chatId, { text: 'Hi', attachments });

    expect(result).toMatchObject({ reason: { failure: { code: 'vision_required' } } });
  });

  test('reports whitespace as empty', async () => {
    const { engine, chatId } = await launchChat();

    const result = await engine.chat.sendMessage(chatId, { text: ' \n' });

    expect(result).toMatchObject({ reason: { failure: { code: 'text_required' } } });
  });

  test('is the second of two simultaneous sends', async () => {
    const { engine, chatId } = await launchChat();

    const results = await Promise.all([
      engine.chat.sendMessage(chatId, { text: 'Hi' }),
      engine.chat.sendMessage(chatId, { text: 'Hi' }),
    ]);

    expect(results).toMatchObject([
      { status: 'started' },
      { reason: { failure: { code: 'reply_in_progress' } } },
    ]);
  });
});
