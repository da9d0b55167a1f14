import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** Starts a conversation from the list, waits for the reply to `text` and returns to the list. */
export async function createConversation(app: AppDriver, text: string): Promise<void> {
  await app.getButton(/^New( chat)?$/).click();
  await app.page.getByRole('textbox', { name: 'Message', exact: true }).fill(text);
  await app.getButton('Send').click();
  await expect(app.page.getByText(/\d+ tokens/).last()).toBeVisible();
  await app.getButton('Back').click();
}

export async function swipeRowLeft(page: Page, title: string): Promise<void> {
  await page.getByTestId('conversation-row').filter({ hasText: title }).hover();
  await page.mouse.down();
  await page.mouse.move(20, await getRowCenterY(page, title), { steps: 12 });
  await page.mouse.up();
}

async function getRowCenterY(page: Page, title: string): Promise<number> {
  const box = await page.getByTestId('conversation-row').filter({ hasText: title }).boundingBox();
  if (!box) throw new Error(`No visible conversation row has the title "${title}"`);
  return box.y + box.height / 2;
}
