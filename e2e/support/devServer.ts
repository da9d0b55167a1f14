import type { components } from '@/api/schema';

import { addresses } from './addresses';

type Account = components['schemas']['Account'];

export interface AccountSettings {
  plan?: Account['plan'];
  usedTokens?: number;
  prepaidTokens?: number;
}

export interface TestAccount {
  email: string;
  password: string;
  sessionToken: string;
  account: Account;
}

export interface MailMessage {
  subject: string;
  code: string;
  token: string;
  link: string;
}

/** Sends a JSON request to the dev server and returns the response body. */
export async function requestDevServer<T>(
  method: string,
  path: string,
  { body, sessionToken }: { body?: object; sessionToken?: string } = {},
): Promise<T> {
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (sessionToken) headers.set('Authorization', `Bearer ${sessionToken}`);
  const response = await fetch(addresses.serverUrl + path, {
    method,
    headers,
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok)
    throw new Error(`${method} ${path} returned status ${response.status}: ${text}`);
  return text ? JSON.parse(text) : (undefined as T);
}

export function createAccount(settings: AccountSettings = {}): Promise<TestAccount> {
  return requestDevServer('POST', '/dev/accounts', { body: settings });
}

export async function updateAccount(accountId: string, settings: AccountSettings): Promise<void> {
  await requestDevServer('PATCH', `/dev/accounts/${accountId}`, { body: settings });
}

export function getAccount({ sessionToken }: TestAccount): Promise<Account> {
  return requestDevServer('GET', '/account', { sessionToken });
}

/** Returns the mail sent to `email`, newest first. */
export async function listMail(email: string): Promise<MailMessage[]> {
  const path = `/dev/inbox/messages?to=${encodeURIComponent(email)}`;
  return (await requestDevServer<{ messages: MailMessage[] }>('GET', path)).messages;
}
