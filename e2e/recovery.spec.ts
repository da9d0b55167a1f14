import { ChatDriver } from './support/ChatDriver';
import { createConversation } from './support/conversations';
import { expect, test } from './support/fixtures';

test('starts again after a corrupt database, still signed in', async ({ app, page }) => {
  await app.signIn({ plan: 'pro' });
  await createConversation(app, 'Hello');
  await page.evaluate(async () => {
    const connection = await window.simulator.adapters.sqlite.open();
    await connection.execute(
      "PRAGMA writable_schema = ON; UPDATE sqlite_schema SET sql = 'CREATE TABLE (' WHERE name = 'messages'",
    );
    await connection.close();
  });
  await app.launchApp();

  await app.getButton('Start again with no chats').click();
  await app.getButton('Start again').click();

  await expect(page.getByText('No conversations yet')).toBeVisible();
  const chat = new ChatDriver(app);
  await chat.startChat('Satchel Pro');
  await chat.completeTurn('echo Still signed in');
  await expect(chat.replies).toContainText('Still signed in');
});
