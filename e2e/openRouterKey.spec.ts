import { addresses } from './support/addresses';
import type { AppDriver } from './support/AppDriver';
import { ChatDriver } from './support/ChatDriver';
import { expect, test } from './support/fixtures';
import { KEY_WITHOUT_CREDIT, saveKey, VALID_KEY } from './support/openRouterKey';

/** Saves `key`, then sends the first message of a new chat and accepts the OpenRouter notice. */
async function sendWithKey(app: AppDriver, key: string, modelName: string, text: string) {
  await saveKey(app, key);
  const chat = new ChatDriver(app);
  await chat.startChat(modelName);
  await chat.sendMessage(text);
  await app.getButton('Agree and send').click();
  return chat;
}

test('chats with a paid model directly, without the Satchel socket', async ({ app }) => {
  await app.signIn();

  const chat = await sendWithKey(app, VALID_KEY, 'Scripted Coder', 'What is 2+2?');

  await expect(chat.replies).toContainText('2 + 2 = 4.');
  const { requests, sentFrames } = await app.getTraffic();
  const url = `${addresses.openRouterBaseUrl}/chat/completions`;
  expect(requests).toContainEqual(expect.objectContaining({ method: 'POST', url }));
  expect(sentFrames).toEqual([]);
});

test('says that the credit is exhausted after a 402', async ({ app }) => {
  await app.continueOffline();

  const chat = await sendWithKey(app, KEY_WITHOUT_CREDIT, 'Scripted Coder', 'Hello');

  await expect(chat.replies).toContainText('Your OpenRouter credit is exhausted');
});

test('lets a local profile use a free model with its own key', async ({ app }) => {
  await app.continueOffline();

  const chat = await sendWithKey(app, VALID_KEY, 'Scripted Chat', 'What is 2+2?');

  await expect(chat.replies).toContainText('2 + 2 = 4.');
});
