import { expect, onTestFinished, vi } from 'vitest';
import { BRIDGE_NUMBER, startSmsCenter, type CenterMessage } from '../../dev/sms/sms-center.js';
import type { AccountState } from '../../dev/test-accounts.js';
import { startTestServer, type TestServerOptions, type TestUser } from './server.js';

// From the French range that is reserved for fiction.
export const PHONE_NUMBER = '+33199001234';

/** Starts a server that is bound to its own SMS center. */
export async function startSmsServer(options: TestServerOptions = {}) {
  const smsCenter = await startSmsCenter();
  onTestFinished(() => smsCenter.close());
  const server = await startTestServer({
    ...options,
    timeouts: { smppRetryDelayMs: 10, ...options.timeouts },
    environment: { SMPP_URL: smsCenter.smppUrl, SMS_NUMBER: BRIDGE_NUMBER, ...options.environment },
  });
  await expect.poll(() => smsCenter.boundSessions.size).toBe(1);

  async function requestCode(user: TestUser, phoneNumber = PHONE_NUMBER): Promise<string> {
    await user.api.sendRequest('POST /sms/verification', { phoneNumber });
    return smsCenter.listMessages(phoneNumber)[0]?.code ?? '';
  }

  async function linkNumber(user: TestUser, phoneNumber = PHONE_NUMBER): Promise<void> {
    await user.api.sendRequest('POST /sms/confirmation', {
      code: await requestCode(user, phoneNumber),
    });
  }

  /** The texts to PHONE_NUMBER, oldest first, without verification codes. */
  function listResponses(): CenterMessage[] {
    return smsCenter
      .listMessages(PHONE_NUMBER)
      .filter(({ code }) => !code)
      .reverse();
  }

  function waitForResponse(index = 0): Promise<CenterMessage> {
    return vi.waitUntil(() => listResponses()[index], { timeout: 20_000, interval: 10 });
  }

  /** Sends `text` to the bridge from PHONE_NUMBER and returns the next text to that number. */
  async function exchangeText(text: string): Promise<CenterMessage> {
    const responseIndex = listResponses().length;
    await smsCenter.deliverText(PHONE_NUMBER, text);
    return waitForResponse(responseIndex);
  }

  return {
    server,
    smsCenter,
    requestCode,
    linkNumber,
    listResponses,
    waitForResponse,
    exchangeText,
  };
}

/** Also links PHONE_NUMBER to a new account. */
export async function startLinkedSmsServer(
  state: AccountState = { plan: 'pro' },
  options?: TestServerOptions,
) {
  const sms = await startSmsServer(options);
  const user = await sms.server.createUser(state);
  await sms.linkNumber(user);
  return { ...sms, user };
}
