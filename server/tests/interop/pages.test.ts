import { AxeBuilder } from '@axe-core/playwright';
import { chromium, type Browser, type Page } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import which from 'which';
import { TEST_PASSWORD } from '../../dev/test-accounts.js';
import { listDevices, pairDevice } from '../support/devices.js';
import { startMailTestServer } from '../support/mail.js';
import { findFreePort } from '../support/processes.js';
import { submitFakeReceipt } from '../support/purchases.js';
import type { TestUser } from '../support/server.js';
import { spendTokens } from '../support/usage.js';

const EMAIL = 'user@satchel.test';
const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

let browser: Browser;

beforeAll(async () => {
  const pathMatch = BROWSER_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  const executablePath = process.env.CHROMIUM_PATH || pathMatch;
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is unset');
  browser = await chromium.launch({ executablePath });
});

afterAll(() => browser.close());

async function submitForm(
  page: Page,
  buttonName: string,
  valueByLabel: Record<string, string> = {},
) {
  for (const [label, value] of Object.entries(valueByLabel))
    await page.getByLabel(label).fill(value);
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: buttonName, exact: true }).click(),
  ]);
}

async function signIn(page: Page, { email }: TestUser): Promise<void> {
  await page.goto('/sign-in/password');
  await submitForm(page, 'Sign in', { 'E-mail address': email, Password: TEST_PASSWORD });
}

function getHeading(page: Page): Promise<string | null> {
  return page.getByRole('heading', { level: 1 }).textContent();
}

async function listLayoutDefects(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const isOverflowing = await page.evaluate(
    () => document.documentElement.scrollWidth > innerWidth,
  );
  return [...violations.map(({ id }) => id), ...(isOverflowing ? ['overflow'] : [])];
}

describe.each([
  [320, 'light'],
  [1280, 'dark'],
] as const)('at width %i in %s mode', (width, colorScheme) => {
  async function openSite() {
    const port = await findFreePort();
    const environment = { PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${port}` };
    const server = await startMailTestServer({ environment });
    const viewport = { width, height: 800 };
    const context = await browser.newContext({ baseURL: server.url, viewport, colorScheme });
    onTestFinished(() => context.close());
    return { server, page: await context.newPage() };
  }

  test('signs in with a code after a wrong one', async () => {
    const { server, page } = await openSite();
    await page.goto('/');
    await submitForm(page, 'Send me a sign-in link', { 'E-mail address': EMAIL });

    await submitForm(page, 'Sign in', { Code: '0' });
    const alertText = await page.getByRole('alert').textContent();
    await submitForm(page, 'Sign in', { Code: server.inbox.listMessages()[0]?.code ?? '' });

    expect(alertText).toContain('wrong or has expired');
    expect(await getHeading(page)).toBe('Plan & usage');
  });

  test('continues in the browser from a link, once', async () => {
    const { server, page } = await openSite();
    const { link } = await server.requestMail(EMAIL);
    async function followLink(): Promise<string | null> {
      await page.goto(link);
      await submitForm(page, 'Continue in this browser');
      return getHeading(page);
    }

    expect([await followLink(), await followLink()]).toEqual([
      'Plan & usage',
      'This link no longer works',
    ]);
  });

  test('shows the remaining allowance', async () => {
    const { server, page } = await openSite();

    await signIn(page, await server.createUser({ plan: 'starter', usedTokens: 187_600 }));

    expect(await page.getByRole('main').textContent()).toContain('112,400 tokens left');
  });

  test('shows a pairing command whose code works', async () => {
    const { server, page } = await openSite();
    await signIn(page, await server.createUser({ plan: 'pro' }));
    await page.getByRole('link', { name: 'Devices' }).click();

    await submitForm(page, 'Generate a pairing code');

    const [, , code] = (await page.getByRole('code').innerText()).split(' ');
    expect(
      (await server.api.sendRequest('POST /devices/claim', { code, label: 'Desk' })).status,
    ).toBe(200);
  });

  test('revokes a device after a confirmation', async () => {
    const { server, page } = await openSite();
    const user = await server.createUser({ plan: 'pro' });
    await pairDevice(user);
    await signIn(page, user);

    await page.goto('/my/devices');
    await page.getByRole('link', { name: 'Revoke Laptop' }).click();
    await page.waitForLoadState();
    await submitForm(page, 'Revoke device');

    expect(await listDevices(user)).toEqual([]);
  });

  test('deletes the account after a confirmation', async () => {
    const { server, page } = await openSite();
    const user = await server.createUser();
    await signIn(page, user);

    await page.goto('/my/account/delete');
    await submitForm(page, 'Delete my account', { 'E-mail address': user.email });

    expect((await user.api.sendRequest('GET /account')).status).toBe(401);
  });

  test.each([
    '/sign-in?token=a',
    '/sign-in/password',
    '/my/plan',
    '/my/devices',
    '/my/account/delete',
  ])('%s has no accessibility violation or horizontal overflow', async (path) => {
    const { server, page } = await openSite();
    const user = await server.createUser();
    await submitFakeReceipt(user, { productId: 'satchel.ultra.annual' });
    await Promise.all([spendTokens(user, 1000), pairDevice(user)]);
    await page
      .context()
      .addCookies([{ name: 'satchel_session', value: user.token, url: server.url }]);

    await page.goto(path);

    expect(await listLayoutDefects(page)).toEqual([]);
  });
});
