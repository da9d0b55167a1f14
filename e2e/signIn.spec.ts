import {
  createEmailAddress,
  injectRequestFault,
  openSignInLink,
  requestSignInMail,
  submitSignInCode,
} from './support/accounts';
import type { AppDriver } from './support/AppDriver';
import { requestDevServer } from './support/devServer';
import { expect, test } from './support/fixtures';

async function createEmptyConversation(app: AppDriver): Promise<void> {
  await app.getButton('New chat').click();
  await app.getButton('Back').click();
}

test('signs in with the link in the mail', async ({ app, page }) => {
  const email = createEmailAddress();
  const { token } = await requestSignInMail(app, email);

  await openSignInLink(app, token);

  await app.openTab('Settings');
  await expect(page.getByText(email)).toBeVisible();
});

test('upgrades a local profile with a code and keeps its conversation', async ({ app, page }) => {
  await app.continueOffline();
  await createEmptyConversation(app);
  await app.openTab('Settings');
  await app.getButton('Sign in').click();
  const email = createEmailAddress();

  await submitSignInCode(app, (await requestSignInMail(app, email)).code);

  await expect(app.getButton(`${email}, Free`)).toBeVisible();
  await app.openTab('Chats');
  await expect(page.getByTestId('conversation-row')).toHaveCount(1);
});

test('signs in with a password that was set in Settings', async ({ app, page }) => {
  const email = createEmailAddress();
  await submitSignInCode(app, (await requestSignInMail(app, email)).code);
  await app.openTab('Settings');
  await app.getButton(`${email}, Free`).click();
  await app.getButton(/^Set a password/).click();
  await page.getByLabel('New password').fill('a long passphrase');
  await app.getButton('Save').click();
  await app.getButton('Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await app.getButton('Use a password instead').click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill('a long passphrase');
  await app.getButton('Sign in').click();

  await expect(app.getTab('Chats')).toBeVisible();
});

test('returns to Sign-in on a 401 and keeps the conversations', async ({ app, page }) => {
  const { sessionToken } = await app.signIn();
  await createEmptyConversation(app);
  const body = { password: 'changed on another device' };
  await requestDevServer('PUT', '/account/password', { body, sessionToken });

  await page.evaluate(() => window.simulator.adapters.lifecycle.emitEvent('foreground'));

  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await app.continueOffline();
  await expect(page.getByTestId('conversation-row')).toHaveCount(1);
});

test('reports a server that does not answer in 10 s and stays usable', async ({ app, page }) => {
  await injectRequestFault(app, '/auth/magic-link', 'stall');
  await page.getByLabel('E-mail address').fill(createEmailAddress());

  await app.getButton('Send me a sign-in link').click();

  await expect(page.getByText('taking too long')).toBeVisible({ timeout: 30_000 });
  await app.continueOffline();
});
