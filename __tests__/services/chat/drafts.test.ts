import {
  attachImage,
  createConversation,
  launchChat,
  relaunchAfterKill,
} from './support/launchEngine';

test('a draft survives a restart', async () => {
  const { engine, chatId } = await launchChat();

  engine.conversations.saveDraft(chatId, 'Unsent');

  expect((await relaunchAfterKill(engine)).conversations.getDraft(chatId)).toBe('Unsent');
});

test('draft attachments are stored per conversation', async () => {
  const { engine, chatId } = await launchChat();
  const image = await attachImage(engine);

  engine.conversations.saveDraftAttachments(chatId, [image]);
  engine.conversations.saveDraftAttachments(await createConversation(engine), []);

  expect(engine.conversations.getDraftAttachments(chatId)).toEqual([image]);
});

test('a draft is deleted with its conversation', async () => {
  const { engine, chatId } = await launchChat();
  engine.conversations.saveDraft(chatId, 'Draft');

  await engine.conversations.deleteConversations([chatId]);

  expect(engine.conversations.getDraft(chatId)).toBe('');
});
