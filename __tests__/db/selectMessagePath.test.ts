import { selectMessagePath } from '@/db/transcriptRepository';

import { launchChat, sendText, waitForReply } from '../services/chat/support/launchEngine';

/** The second question has two versions, and a third question follows the active one. */
async function launchEditedChat() {
  const { engine, chatId } = await launchChat();
  await sendText(engine, chatId, 'First');
  const inactiveReply = await sendText(engine, chatId, 'Second');
  const activeReply = await waitForReply(
    await engine.chat.editMessage(inactiveReply.parentId ?? '', 'Edited'),
  );
  await sendText(engine, chatId, 'Third');

  async function readPathTexts(messageId: string): Promise<string[]> {
    const path = await engine.database.read((session) => selectMessagePath(session, messageId));
    return path.map((message) => message.text);
  }
  return { activeReply, inactiveReply, readPathTexts };
}

test('the path of an active message omits other versions and later messages', async () => {
  const { activeReply, readPathTexts } = await launchEditedChat();

  expect(await readPathTexts(activeReply.id)).toEqual(['First', 'OK', 'Edited', 'OK']);
});

test('the path of an inactive message follows its own ancestors', async () => {
  const { inactiveReply, readPathTexts } = await launchEditedChat();

  expect(await readPathTexts(inactiveReply.id)).toEqual(['First', 'OK', 'Second', 'OK']);
});
