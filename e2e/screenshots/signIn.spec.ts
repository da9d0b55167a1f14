import {
  createEmailAddress,
  injectRequestFault,
  openSignInLink,
  requestSignInMail,
  submitSignInCode,
} from '../support/accounts';
import { requestDevServer } from '../support/devServer';
import { expect, test } from '../support/fixtures';
import { PHONE, PHONES } from '../support/screenProfiles';

test('sign-in by link and code', async ({ app, page }) => {
  await app.captureScreen('sign-in');

  await page.getByLabel('E-mail address').fill('name');
  await app.getButton('Send me a sign-in link').click();
  await app.captureScreen('sign-in-invalid-email', PHONES);

  await requestSignInMail(app, createEmailAddress());
  await app.captureScreen('sign-in-code');
  await submitSignInCode(app, '00000000');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await app.captureScreen('sign-in-code-refused', PHONES);

  await openSignInLink(app, 'expired');
  await expect(page.getByText('That link has expired')).toBeVisible();
  await app.captureScreen('sign-in-link-refused', PHONES);
});

test('sign-in with no connection', async ({ app, page }) => {
  await app.setAirplaneMode(true);
  await page.getByLabel('E-mail address').fill(createEmailAddress());
  await app.getButton('Send me a sign-in link').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureScreen('sign-in-offline', PHONES);
});

test('sign-in by password', async ({ app, page }) => {
  await app.getButton('Use a password instead').click();
  await app.captureScreen('sign-in-password');

  await page.getByLabel('E-mail address').fill(createEmailAddress());
  await page.getByLabel('Password', { exact: true }).fill('not-the-password');
  await app.getButton('Sign in').click();
  await expect(page.getByText('don’t match')).toBeVisible();
  await app.captureScreen('sign-in-password-refused', PHONES);

  await injectRequestFault(app, '/auth/password', 'stall');
  await app.getButton('Sign in').click();
  await app.captureScreen('sign-in-waiting', { profiles: [PHONE] });
});

test('sign-in after a refused session, and from a local profile', async ({ app, page }) => {
  const { sessionToken } = await app.signIn();
  await requestDevServer('DELETE', '/account', { sessionToken });
  await app.launchApp();
  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await app.captureScreen('sign-in-expired', PHONES);

  await app.continueOffline();
  await app.openTab('Settings');
  await app.getButton('Sign in').click();
  await app.captureScreen('sign-in-upgrade');
});
