import { createConversation, swipeRowLeft } from '../support/conversations';
import { expect, test } from '../support/fixtures';
import { PHONE, TABLET } from '../support/screenProfiles';

test('conversation list', async ({ app, page }) => {
  await app.continueOffline();
  await app.captureScreen('conversations-empty');

  await app.installScriptedModel();
  await createConversation(app, 'Plan four nights in Lisbon under €800, with a day trip to Sintra');
  await createConversation(app, 'Make a CSV of three fruits and prices');
  await createConversation(app, 'Bonjour, pourquoi le ciel est-il bleu ?');
  await createConversation(app, 'What is 2+2?');

  await app.getButton(/^Make a CSV/).click({ delay: 700 });
  await app.captureScreen('conversations-menu');
  await app.getButton('Pin').click();
  await expect(page.getByText('Pinned')).toBeVisible();
  await app.captureScreen('conversations-list');

  await swipeRowLeft(page, 'Bonjour');
  await app.captureScreen('conversations-swipe', { profiles: [PHONE] });
  await app.getButton('Rename').click();
  await app.captureScreen('conversations-rename');
  await app.getButton('Cancel').click();

  await app.getButton(/^Plan four/).click({ delay: 700 });
  await app.getButton('Select').click();
  await page.getByRole('checkbox', { name: /^What is/ }).click();
  await app.captureScreen('conversations-selection');
  await app.getButton('Delete').click();
  await app.captureScreen('conversations-delete');
  await app.getButton('Cancel').click();
  await app.getButton('Stop selecting').click();

  const searchField = page.getByLabel('Search chats and messages');
  await searchField.fill('reponse');
  await expect(page.getByTestId('search-result')).toBeVisible();
  await app.captureScreen('conversations-search');
  await searchField.fill('zebra');
  await expect(page.getByText('No results for “zebra”')).toBeVisible();
  await app.captureScreen('conversations-no-results');
  await app.getButton('Clear search').click();

  await app.emulateScreen(TABLET);
  await app.getButton(/^Make a CSV/).click();
  await expect(page.getByText('fruits.csv')).toBeVisible();
  await app.captureScreen('conversations-split', { profiles: [TABLET] });
});

test('a database that fails to read', async ({ app, page }) => {
  await app.continueOffline();
  await app.installScriptedModel();
  await createConversation(app, 'What is 2+2?');
  // The device has one connection, so opening another closes the app's.
  await page.evaluate(async () => void (await window.simulator.adapters.sqlite.open()));

  await page.getByLabel('Search chats and messages').fill('four');
  await expect(app.getButton('Retry')).toBeVisible();
  await app.captureScreen('conversations-search-error');

  await app.getButton('Clear search').click();
  await app.getButton(/^What is/).click();
  await expect(page.getByText('This chat couldn’t be opened')).toBeVisible();
  await app.captureScreen('chat-open-error');
});
