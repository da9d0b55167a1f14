import { expect, type Locator } from '@playwright/test';

import type { ApiModel } from '@/services/models/toModel';

import type { AppDriver } from './AppDriver';

/** Starts a chat from the Chats tab and opens its model picker. */
export async function openPicker(app: AppDriver): Promise<Locator> {
  await app.getButton('New chat').click();
  await app.page
    .getByRole('button', { name: /^(Choose a model|Model: .*)$/ })
    .first()
    .click();
  const picker = app.page.getByRole('dialog', { name: 'Choose a model' });
  await expect(picker).toBeVisible();
  return picker;
}

/** Enters a link in the Add sheet of the Models tab. */
export async function submitModelUrl(app: AppDriver, url: string): Promise<void> {
  await app.getButton('Add').click();
  await app.page.getByLabel('Model URL', { exact: true }).fill(url);
  await app.getButton('Continue').click();
}

/** Answers the app's `GET /models` until its next launch. */
export async function replaceListing(
  app: AppDriver,
  models: ApiModel[],
  status = 200,
): Promise<void> {
  await app.page.evaluate(
    (listing) => {
      const { network } = window.simulator.adapters;
      const { fetch } = network;
      network.fetch = async (input, init) => {
        const url = input instanceof Request ? input.url : String(input);
        return url.endsWith('/models') ? Response.json(listing, listing) : fetch(input, init);
      };
    },
    { models, status },
  );
}
