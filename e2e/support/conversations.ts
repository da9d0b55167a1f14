import type { Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { ChatDriver } from './ChatDriver';

/** Starts a conversation from the list, waits for the reply to `text` and returns to the list. */
export async function createConversation(app: AppDriver, text: string): Promise<void> {
  const chat = new ChatDriver(app);
  await chat.startChat();
  await chat.completeTurn(text);
  await app.getButton('Back').click();
}

export async function swipeRowLeft(page: Page, title: string): Promise<void> {
  const row = page.getByTestId('conversation-row').filter({ hasText: title });
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error(`No visible conversation row has the title "${title}"`);
  await page.mouse.down();
  await page.mouse.move(box.x, box.y + box.height / 2, { steps: 12 });
  await page.mouse.up();
}
