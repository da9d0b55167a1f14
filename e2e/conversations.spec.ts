import { ChatDriver } from './support/ChatDriver';
import { createConversation, swipeRowLeft } from './support/conversations';
import { expect, test } from './support/fixtures';
import { PHONE, TABLET } from './support/screenProfiles';

test('acceptance 1: New on a fresh offline profile lists one untitled conversation', async ({
  app,
  page,
}) => {
  await app.continueOffline();
  await expect(page.getByText('No conversations yet – start one')).toBeVisible();
  await new ChatDriver(app).startChat();
  await app.getButton('Back').click();
  await expect(page.getByTestId('conversation-row')).toHaveText([/New chat/]);
});

test.describe('with two conversations', () => {
  test.beforeEach(async ({ app }) => {
    await app.continueOffline();
    await app.installScriptedModel();
    await createConversation(app, 'Lisbon trip');
    await createConversation(app, 'What is 2+2?');
  });

  test('deletes a swiped conversation after confirmation', async ({ app, page }) => {
    await swipeRowLeft(page, 'Lisbon trip');
    await app.getButton('Delete').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByTestId('conversation-row')).toHaveText([/What is 2\+2\?/]);
  });

  test('opens a search result at its message', async ({ page }) => {
    await page.getByLabel('Search chats and messages').fill('EQUALS');
    await page.getByTestId('search-result').click();
    await expect(page.getByText('Two plus two equals four.').last()).toBeInViewport();
  });

  test('keeps the open chat and its draft when a tablet window narrows', async ({ app }) => {
    const { composer } = new ChatDriver(app);
    await app.emulateScreen(TABLET);
    await app.getButton(/^Lisbon trip,/).click();
    await composer.fill('Half a thought');
    await app.emulateScreen(PHONE);
    await expect(composer).toHaveValue('Half a thought');
  });
});
