import { createMonthOfUsage, injectRequestFault, uploadUsage } from '../support/accounts';
import type { AppDriver } from '../support/AppDriver';
import { createConversation } from '../support/conversations';
import { updateAccount } from '../support/devServer';
import { expect, test } from '../support/fixtures';
import { PHONE, PHONES } from '../support/screenProfiles';

function captureAt(app: AppDriver, name: string, text: string): Promise<void> {
  const target = app.page.getByText(text, { exact: true }).last();
  return app.captureScreen(name, {
    prepareScreen: () => target.evaluate((element) => element.scrollIntoView()),
  });
}

test('plan of a local profile', async ({ app, page }) => {
  await app.continueOffline();
  const removeFault = await injectRequestFault(app, '/plans', 'refused');
  await app.openTab('Plan');
  await expect(page.getByText('Can’t reach Satchel')).toBeVisible();
  await app.captureScreen('plan-load-failed', PHONES);

  await removeFault();
  await app.getButton('Retry').click();
  await expect(page.getByRole('radio', { name: /^Starter/ })).toBeVisible();
  await app.captureScreen('plan-local');
});

test('plan before the prices have loaded', async ({ app, page }) => {
  await app.continueOffline();
  await injectRequestFault(app, '/plans', 'stall');
  await app.openTab('Plan');
  await expect(page.getByText('Loading plans')).toBeVisible();
  await app.captureScreen('plan-loading', { profiles: [PHONE] });

  await app.setAirplaneMode(true);
  await expect(page.getByText('to see plans and prices')).toBeVisible();
  await app.captureScreen('plan-offline', PHONES);
});

test('plan of a free account', async ({ app, page }) => {
  await app.signIn();
  await expect(page.getByText('Go ad-free with Starter')).toBeVisible();
  await app.captureScreen('ad-banner');

  await app.openTab('Plan');
  await expect(page.getByRole('radio', { name: /^Starter/ })).toBeVisible();
  await app.captureScreen('plan-free');
  await captureAt(app, 'plan-purchase-button', 'Premium');

  await app.updateDevice({ purchaseOutcome: 'unavailable' });
  await app.openTab('Chats');
  await app.openTab('Plan');
  await captureAt(app, 'plan-store-unavailable', 'Premium');
});

test('plan of a subscriber', async ({ app, page }) => {
  const { account, sessionToken } = await app.signIn({ plan: 'starter' });
  await uploadUsage(sessionToken, createMonthOfUsage());
  await updateAccount(account.id, { usedTokens: 187_600, prepaidTokens: 1_000_000 });
  await app.openTab('Plan');
  await expect(page.getByText('112,400')).toBeVisible();
  await app.captureScreen('plan-starter');
  await captureAt(app, 'plan-usage', 'Last 30 days');

  for (const [name, usedTokens] of [
    ['plan-low', 276_000],
    ['plan-exhausted', 299_900],
  ] as const) {
    await updateAccount(account.id, { usedTokens, prepaidTokens: 0 });
    await app.launchApp();
    await app.openTab('Plan');
    await expect(page.getByText(`${usedTokens.toLocaleString('en')} of 300,000`)).toBeVisible();
    await app.captureScreen(name, PHONES);
  }
});

test('plan offline', async ({ app, page }) => {
  await app.signIn({ plan: 'starter', usedTokens: 187_600 });
  await app.openTab('Plan');
  await app.installScriptedModel();
  await app.setAirplaneMode(true);
  await createConversation(app, 'What is 2+2?');
  await app.openTab('Plan');
  await expect(page.getByText('1 usage record waiting to sync')).toBeVisible();
  await app.captureScreen('plan-pending-sync', PHONES);

  await page.getByRole('radio', { name: /^Pro,/ }).click();
  await captureAt(app, 'plan-purchase-offline', 'Ultra');
});

test('purchase states', async ({ app, page }) => {
  await app.signIn({ plan: 'starter' });
  await app.openTab('Plan');
  await app.getButton('Buy tokens').click();
  await app.captureScreen('purchase-offer');
  await app.getButton('Close').click();

  for (const [purchaseOutcome, title] of [
    ['paid', 'Purchase complete'],
    ['pending', 'Payment pending'],
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'That didn’t work'],
    ['unavailable', 'Store unavailable'],
    ['paying', 'Waiting for the store'],
  ] as const) {
    await app.updateDevice({ purchaseOutcome });
    await app.getButton('Buy tokens').click();
    await app.getButton('Buy for $9.99').click();
    await expect(page.getByText(title)).toBeVisible();
    await app.captureScreen(`purchase-${purchaseOutcome}`, PHONES);
    await app.getButton('Close').click();
  }

  await injectRequestFault(app, '/purchases', 'refused');
  await app.updateDevice({ purchaseOutcome: 'paid' });
  await expect(page.getByText('Not confirmed yet')).toBeVisible();
  await app.captureScreen('purchase-unconfirmed', PHONES);
  await app.getButton('Done').click();
  await captureAt(app, 'purchase-history', 'Purchases');
});
