import { readFile } from 'node:fs/promises';

import { claimPairingCode, requestSmsCode } from './support/accounts';
import type { AppDriver } from './support/AppDriver';
import { createConversation } from './support/conversations';
import { getAccount, requestDevServer } from './support/devServer';
import { expect, test } from './support/fixtures';

async function deleteAccountAndChats(app: AppDriver): Promise<void> {
  await app.getButton('Delete account').click();
  await app.page.getByRole('checkbox', { name: /^Also erase/ }).click();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await expect(app.page.getByText('Account deleted')).toBeVisible();
}

test('acceptance 11: the free plan has no Devices & CLI or SMS bridge', async ({ app, page }) => {
  await app.signIn({ plan: 'free' });

  await app.openTab('Settings');

  await expect(app.getButton('Delete account')).toBeVisible();
  await expect(page.getByText(/Devices & CLI|SMS bridge/)).toHaveCount(0);
});

test('deletes the account on the server', async ({ app }) => {
  const testAccount = await app.signIn();
  await app.openTab('Settings');

  await deleteAccountAndChats(app);

  await expect(getAccount(testAccount)).rejects.toThrow('status 401');
});

test('imports an export twice into an erased device with no duplicate', async ({ app, page }) => {
  await app.signIn();
  await app.installScriptedModel();
  await createConversation(app, 'Make a CSV of three fruits and prices');
  await app.openTab('Settings');
  const download = page.waitForEvent('download');
  await app.getButton('Export all conversations').click();
  const archive = await readFile(await (await download).path());
  await deleteAccountAndChats(app);
  await app.continueOffline();
  await app.openTab('Settings');

  await app.pickFile(app.getButton('Import conversations'), 'export.zip', archive);
  await expect(page.getByText('Imported 1 conversation.')).toBeVisible();
  await app.pickFile(app.getButton('Import conversations'), 'export.zip', archive);
  await expect(page.getByText('already here')).toBeVisible();

  await app.openTab('Chats');
  await page.getByTestId('conversation-row').click();
  await app.getButton(/^Open/).click();
  await expect(page.getByText('apple').last()).toBeVisible();
});

test('revokes a paired device', async ({ app, page }) => {
  await app.signIn({ plan: 'starter' });
  await app.openTab('Settings');
  await app.getButton('Devices & CLI').click();
  await app.getButton('Generate a pairing code').click();
  const deviceToken = await claimPairingCode(app, 'laptop');

  await app.getButton('Revoke laptop').click();
  await app.getButton('Revoke').click();

  await expect(page.getByText('No devices linked yet')).toBeVisible();
  const request = requestDevServer('GET', '/account', { sessionToken: deviceToken });
  await expect(request).rejects.toThrow('status 401');
});

test('links a phone number with a texted code', async ({ app, page }) => {
  await app.signIn({ plan: 'starter' });
  await app.openTab('Settings');
  await app.getButton('SMS bridge').click();
  const code = await requestSmsCode(app);

  await page.getByLabel('6-digit code').fill(code);
  await app.getButton('Verify').click();

  await expect(page.getByText('Text your questions to')).toBeVisible();
  await app.getButton('Back').click();
  await expect(app.getButton('SMS bridge, Verified')).toBeVisible();
});
