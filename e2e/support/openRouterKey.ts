import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** The scripted upstream accepts any other key that starts with `sk-or-`. */
export const REJECTED_KEY = 'sk-or-invalid';
export const KEY_WITHOUT_CREDIT = 'sk-or-no-credit';
export const VALID_KEY = 'sk-or-v1-0123456789ab9f2c';

export async function openKeyScreen(app: AppDriver): Promise<void> {
  await app.openTab('Settings');
  await app.getButton(/^OpenRouter key/).click();
}

export async function submitKey(app: AppDriver, key: string): Promise<void> {
  await app.page.getByLabel('API key', { exact: true }).fill(key);
  await app.getButton('Test and save').click();
}

/** Saves `key` in Settings and returns to the Chats tab. */
export async function saveKey(app: AppDriver, key = VALID_KEY): Promise<void> {
  await openKeyScreen(app);
  await submitKey(app, key);
  await expect(app.page.getByText(/^This key works/)).toBeVisible();
  await app.getButton('Back').click();
  await app.openTab('Chats');
}
