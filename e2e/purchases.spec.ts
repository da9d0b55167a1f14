import { injectRequestFault } from './support/accounts';
import type { AppDriver } from './support/AppDriver';
import { getAccount } from './support/devServer';
import { expect, test } from './support/fixtures';

async function buyTokens(app: AppDriver): Promise<void> {
  await app.getButton('Buy tokens').click();
  await app.getButton('Buy for $9.99').click();
}

test('an annual subscription applies the plan and removes the ad', async ({ app, page }) => {
  await app.signIn();
  await app.getButton(/^Go ad-free/).click();
  await page.getByRole('tab', { name: /^Annual/ }).click();
  await page.getByRole('radio', { name: /^Pro,/ }).click();

  await app.getButton('Get Pro for $149.90/yr').click();

  await expect(page.getByText('You’re on Pro now.')).toBeVisible();
  await app.getButton('Done').click();
  await expect(page.getByText('0 of 2,000,000 used')).toBeVisible();
  await expect(page.getByText('Go ad-free')).toHaveCount(0);
});

test('a purchase that is not paid credits nothing', async ({ app, page }) => {
  const testAccount = await app.signIn({ plan: 'starter' });
  await app.openTab('Plan');

  for (const [purchaseOutcome, text] of [
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'The payment didn’t go through'],
    ['forged', 'The store couldn’t confirm this purchase'],
    ['unavailable', 'Store unavailable'],
    ['pending', 'Payment pending'],
    ['paying', 'Waiting for the store'],
  ] as const) {
    await app.updateDevice({ purchaseOutcome });
    await buyTokens(app);
    await expect(page.getByText(text)).toBeVisible();
    await app.getButton('Close').click();
  }

  expect((await getAccount(testAccount)).prepaidTokens).toBe(0);
});

test('a pending purchase is credited when the store approves it', async ({ app, page }) => {
  await app.signIn({ plan: 'starter' });
  await app.openTab('Plan');
  await app.updateDevice({ purchaseOutcome: 'pending' });
  await buyTokens(app);
  await expect(page.getByText('Payment pending')).toBeVisible();

  await page.evaluate(() => window.simulator.adapters.billing.approvePendingPurchases());

  await expect(page.getByText('1,000,000 tokens were added')).toBeVisible();
});

test('a receipt that the server did not receive is credited after a restart', async ({
  app,
  page,
}) => {
  await app.signIn({ plan: 'starter' });
  await app.openTab('Plan');
  await injectRequestFault(app, '/purchases', 'refused');
  await buyTokens(app);
  await expect(page.getByText('Not confirmed yet')).toBeVisible();

  await app.launchApp();

  await app.openTab('Plan');
  await expect(page.getByText('1,000,000 prepaid')).toBeVisible();
});

test('restoring a credited purchase does not credit it again', async ({ app, page }) => {
  const testAccount = await app.signIn({ plan: 'starter' });
  await app.openTab('Plan');
  await buyTokens(app);
  await app.getButton('Done').click();

  await app.getButton('Restore purchases').click();

  await expect(page.getByText('Purchases restored')).toBeVisible();
  expect((await getAccount(testAccount)).prepaidTokens).toBe(1_000_000);
});
