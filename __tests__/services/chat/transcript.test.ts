import { waitUntil } from '../../support/waitUntil';
import { launchChat, launchEngine, openTranscript, sendText } from './support/launchEngine';
import { seedConversation } from './support/seedConversation';

async function openLongTranscript() {
  const engine = await launchEngine();
  const texts = Array.from({ length: 120 }, (_, index) => String(index));
  const { chatId, messageIds } = await engine.database.transaction((session) =>
    seedConversation(session, texts),
  );
  const transcript = await openTranscript(engine, chatId);
  const getTexts = () => transcript.store.getState().messages.map(({ text }) => text);
  return { transcript, texts, messageIds, getTexts };
}

test('opens with the newest page', async () => {
  const { transcript, texts, getTexts } = await openLongTranscript();

  expect(getTexts()).toEqual(texts.slice(-50));
  expect(transcript.store.getState().hasEarlier).toBe(true);
});

test('loads overlapping requests for earlier pages without duplicates', async () => {
  const { transcript, texts, getTexts } = await openLongTranscript();

  await Promise.all([1, 2, 3].map(transcript.loadEarlier));

  expect(getTexts()).toEqual(texts);
  expect(transcript.store.getState().hasEarlier).toBe(false);
});

test('loads the pages up to a revealed message', async () => {
  const { transcript, texts, messageIds, getTexts } = await openLongTranscript();

  await transcript.revealMessage(messageIds[10] ?? '');

  expect(getTexts()).toEqual(texts.slice(6));
});

test('shows a file that was saved from a reply', async () => {
  const { engine, chatId } = await launchChat();
  const reply = await sendText(engine, chatId, 'Hi');
  const { store } = await openTranscript(engine, chatId);

  await engine.artifacts.saveReply(reply, 'docx');

  const artifact = await waitUntil(() => store.getState().messages[1]?.artifacts[0]);
  expect(artifact.kind).toBe('docx');
});

test('has the status missing when its conversation is deleted', async () => {
  const { engine, chatId } = await launchChat();
  const { store } = await openTranscript(engine, chatId);

  await engine.conversations.deleteConversations([chatId]);

  expect(store.getState().status).toBe('missing');
});
