import { readFile } from 'node:fs/promises';

import type { AppDriver } from './support/AppDriver';
import { ChatDriver } from './support/ChatDriver';
import { expect, test } from './support/fixtures';

/** More than one page of messages. */
const TURN_COUNT = 30;
const FIRST_QUESTION = 'Zebra question: what is 2+2?';

async function createChat(app: AppDriver, turnCount: number): Promise<ChatDriver> {
  await app.continueOffline();
  await app.installScriptedModel();
  const chat = new ChatDriver(app);
  await chat.startChat();
  await chat.completeTurn(FIRST_QUESTION);
  for (let turnNumber = 2; turnNumber <= turnCount; turnNumber++) {
    await chat.completeTurn(`${turnNumber}. What is 2+2?`);
  }
  return chat;
}

test('scrolling up loads earlier pages back to the first message', async ({ app }) => {
  const chat = await createChat(app, TURN_COUNT);
  await app.launchApp();
  await app.getButton(/^Zebra question/).click();

  await expect(async () => {
    await chat.scrollBy(-3000);
    await expect(chat.questions.filter({ hasText: FIRST_QUESTION })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});

test('a search result opens at a message before the newest page', async ({ app, page }) => {
  const chat = await createChat(app, TURN_COUNT);
  await app.launchApp();

  await page.getByLabel('Search chats and messages').fill('zebra');
  await page.getByTestId('search-result').first().click();

  await expect(chat.questions.filter({ hasText: FIRST_QUESTION })).toBeInViewport();
});

for (const [formatName, expectedContent] of [
  ['Markdown', 'Two plus two equals four.'],
  ['PDF', '%PDF-'],
]) {
  test(`shares a conversation as ${formatName}`, async ({ app, page }) => {
    await createChat(app, 1);
    const download = page.waitForEvent('download');

    await app.getButton('Chat options').click();
    await app.getButton(`Share as ${formatName}`).click();

    expect(await readFile(await (await download).path(), 'latin1')).toContain(expectedContent);
  });
}
