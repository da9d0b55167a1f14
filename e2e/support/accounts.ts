import { randomInt, randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import { addresses } from './addresses';
import type { AppDriver } from './AppDriver';
import { listMail, requestDevServer, type MailMessage } from './devServer';

/** `lostResponse` sends the request and then fails. `stall` answers only by aborting. */
type RequestFault = 'lostResponse' | 'stall' | 'refused';

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@satchel.test`;
}

/** Returns a number in the range that is reserved for fiction, in the US national format. */
function createPhoneNumber(): { text: string; e164: string } {
  const areaCode = randomInt(201, 210);
  const lineNumber = `0${randomInt(101, 200)}`;
  return { text: `(${areaCode}) 555-${lineNumber}`, e164: `+1${areaCode}555${lineNumber}` };
}

/** Asks for a sign-in link from the Sign-in screen and returns the mail. */
export async function requestSignInMail(app: AppDriver, email: string): Promise<MailMessage> {
  await app.page.getByLabel('E-mail address', { exact: true }).fill(email);
  await app.getButton('Send me a sign-in link').click();
  await expect(app.page.getByText('Check your e-mail')).toBeVisible();
  const [mail] = await listMail(email);
  if (!mail) throw new Error(`The inbox has no mail for ${email}`);
  return mail;
}

export async function submitSignInCode(app: AppDriver, code: string): Promise<void> {
  await app.page.getByLabel('8-digit code').fill(code);
  await app.getButton('Sign in').click();
}

/** Launches the app with the path and query of `satchel://sign-in?token=…`. */
export async function openSignInLink(app: AppDriver, token: string): Promise<void> {
  await app.launchApp(`/sign-in?token=${token}`);
}

/** Claims the pairing code that the Devices screen shows, as the CLI does. */
export async function claimPairingCode(app: AppDriver, label: string): Promise<string> {
  const code = await app.page.getByText(/^\w{4}-\w{4}$/).textContent();
  const { deviceToken } = await requestDevServer<{ deviceToken: string }>(
    'POST',
    '/devices/claim',
    { body: { code, label } },
  );
  return deviceToken;
}

/** Asks for a code on the SMS bridge screen and returns it from the dev server's SMS center. */
export async function requestSmsCode(app: AppDriver): Promise<string> {
  const { text, e164 } = createPhoneNumber();
  await app.page.getByLabel('Your mobile number').fill(text);
  await app.getButton('Text me a code').click();
  await expect(app.page.getByText('Check your messages')).toBeVisible();
  const path = `/dev/sms/messages?to=${encodeURIComponent(e164)}`;
  const { messages } = await requestDevServer<{ messages: { code: string }[] }>('GET', path);
  if (!messages[0]) throw new Error(`The SMS center has no message for ${e164}`);
  return messages[0].code;
}

/** Makes the app's requests to `path` fail, until the returned function is called. */
export async function injectRequestFault(
  app: AppDriver,
  path: string,
  fault: RequestFault,
): Promise<() => Promise<void>> {
  const handle = await app.page.evaluateHandle(
    (options) => {
      const { network } = window.simulator.adapters;
      const { fetch } = network;
      network.fetch = async (input, init) => {
        if ((input as Request).url !== options.url) return fetch(input, init);
        if (options.fault === 'lostResponse') await fetch(input, init);
        if (options.fault === 'stall') {
          await new Promise((resolve) => init?.signal?.addEventListener('abort', resolve));
        }
        throw new TypeError(`Network request failed: ${options.fault}`);
      };
      return () => void (network.fetch = fetch);
    },
    { url: addresses.serverUrl + path, fault },
  );
  return () => handle.evaluate((removeFault) => removeFault());
}

/** Uploads usage for the account as another device would. `daysAgo` counts from today. */
export async function uploadUsage(
  sessionToken: string,
  entries: { modelId: string; outputTokens: number; daysAgo: number }[],
): Promise<void> {
  const events = entries.map(({ daysAgo, ...event }) => ({
    ...event,
    id: randomUUID(),
    occurredAt: subDays(Date.now(), daysAgo).toISOString(),
  }));
  await requestDevServer('POST', '/usage', { body: { events }, sessionToken });
}

/** Returns 26 days of usage from each of the four model sources. */
export function createMonthOfUsage(): Parameters<typeof uploadUsage>[1] {
  const modelIds = ['local:a', 'ollama:b', 'hosted:satchel-swift', 'openrouter:c'];
  return Array.from({ length: 26 }, (_, daysAgo) =>
    modelIds.map((modelId, index) => {
      const outputTokens = (((daysAgo + 3) * (index + 5) * 7) % 11) * (400 - 80 * index);
      return { modelId, daysAgo, outputTokens };
    }),
  ).flat();
}
