import { test as base, expect, type Page } from '@playwright/test';

import { createEmailAddress, createMonthOfUsage, uploadUsage } from '../support/accounts';
import { addresses } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import {
  createAccount,
  requestDevServer,
  updateAccount,
  type TestAccount,
} from '../support/devServer';
import { createScreenEmulator } from '../support/screenProfiles';

interface AccountPageFixtures {
  /** Waits for `expectedText` and captures the whole page as `account-page-<name>`. */
  capturePage: (name: string, expectedText: string) => Promise<void>;
}

const test = base.extend<AccountPageFixtures>({
  baseURL: addresses.serverUrl,
  async capturePage({ page }, use) {
    const emulateScreen = await createScreenEmulator(page);
    await use(async (name, expectedText) => {
      await expect(page.getByRole('main')).toContainText(expectedText);
      await captureScreen(page, emulateScreen, `account-page-${name}`, { isFullPage: true });
    });
  },
});

async function submitForm(
  page: Page,
  buttonName: string,
  valueByLabel: Record<string, string> = {},
): Promise<void> {
  for (const [label, value] of Object.entries(valueByLabel)) {
    await page.getByLabel(label).fill(value);
  }
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: buttonName, exact: true }).click(),
  ]);
}

async function signIn(page: Page, { email, password }: TestAccount): Promise<void> {
  await page.goto('/sign-in/password');
  await submitForm(page, 'Sign in', { 'E-mail address': email, Password: password });
}

test('account pages for signing in', async ({ page, capturePage }) => {
  const email = createEmailAddress();
  await page.goto('/');
  await capturePage('sign-in', 'Sign in to Satchel');

  await submitForm(page, 'Send me a sign-in link', { 'E-mail address': email });
  await capturePage('code', 'Check your e-mail');
  await submitForm(page, 'Sign in', { Code: '0' });
  await capturePage('code-refused', 'wrong or has expired');

  await page.goto('/sign-in/password');
  await submitForm(page, 'Sign in', { 'E-mail address': email, Password: 'not-the-password' });
  await capturePage('password-refused', 'E-mail me a link instead');

  await page.goto('/sign-in?token=expired');
  await capturePage('link', 'Finish signing in');
  await submitForm(page, 'Continue in this browser');
  await capturePage('link-refused', 'This link no longer works');
});

test('account pages of a free account', async ({ page, capturePage }) => {
  await signIn(page, await createAccount());
  await capturePage('plan-free', 'No card');

  await page.goto('/my/devices');
  await capturePage('devices-needs-plan', 'Needs a paid plan');
  await page.goto('/my/devices/unknown/revoke');
  await capturePage('error', 'That didn’t work');
});

test('account pages of a subscriber', async ({ page, capturePage }) => {
  const testAccount = await createAccount({ plan: 'starter' });
  await uploadUsage(testAccount.sessionToken, createMonthOfUsage());
  await updateAccount(testAccount.account.id, { usedTokens: 187_600, prepaidTokens: 1_000_000 });
  await signIn(page, testAccount);
  await capturePage('plan', '112,400');

  await page.goto('/my/devices');
  await capturePage('devices-empty', 'No devices');
  await submitForm(page, 'Generate a pairing code');
  await capturePage('devices-code', 'satchel login');

  const [, , code] = (await page.getByRole('code').innerText()).split(' ');
  const label = 'build-server-eu-west-1.internal.example.com';
  await requestDevServer('POST', '/devices/claim', { body: { code, label } });
  await page.goto('/my/devices');
  await capturePage('devices-linked', label);
  await page.getByRole('link', { name: `Revoke ${label}` }).click();
  await capturePage('devices-revoke', 'Revoke this device?');
});

test('account pages for deleting the account', async ({ page, capturePage }) => {
  const testAccount = await createAccount({ plan: 'starter' });
  await signIn(page, testAccount);
  await page.goto('/my/account');
  await capturePage('account', testAccount.email);

  await page.getByRole('link', { name: 'Delete account' }).click();
  await capturePage('delete', 'Delete your account?');
  await submitForm(page, 'Delete my account', { 'E-mail address': createEmailAddress() });
  await capturePage('delete-refused', 'That isn’t this account’s address');
  await submitForm(page, 'Delete my account', { 'E-mail address': testAccount.email });
  await capturePage('deleted', 'Your account is deleted');
});
