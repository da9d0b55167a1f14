import { snapshotDevice } from '../../support/createTestAdapters';
import { createTestServices } from '../../support/createTestServices';

const EDIT = { messageId: 'message', text: 'Edited question' };

async function saveEdit() {
  const services = await createTestServices();
  const { id } = await services.conversations.createConversation();
  services.conversations.saveDraftEdit(id, EDIT);
  return { ...services, conversationId: id };
}

test('keeps an edit in progress after a relaunch', async () => {
  const { adapters, conversationId } = await saveEdit();

  const { conversations } = await createTestServices(snapshotDevice(adapters));

  expect(conversations.getDraftEdit(conversationId)).toEqual(EDIT);
});

test('erases an edit in progress with its conversation', async () => {
  const { conversations, conversationId } = await saveEdit();

  await conversations.deleteAllConversations();

  expect(conversations.getDraftEdit(conversationId)).toBeNull();
});
