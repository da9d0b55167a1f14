import { test as base, expect } from '@playwright/test';

import { addresses } from './addresses';
import { AppDriver } from './AppDriver';
import { createScreenEmulator, PHONE } from './screenProfiles';

const METRO_SOCKET_URL = new RegExp(`^${addresses.previewUrl.replace('http', 'ws')}/`);

/** `app` is a fresh install at the Sign-in screen. An uncaught error in the page fails the test. */
export const test = base.extend<{ app: AppDriver }>({
  async app({ page }, use) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // Otherwise a saved source file would reload a reused preview in the middle of a test.
    await page.routeWebSocket(METRO_SOCKET_URL, () => {});

    const app = new AppDriver(page, await createScreenEmulator(page));
    await app.emulateScreen(PHONE);
    await app.launchApp();
    await use(app);

    expect(pageErrors).toEqual([]);
  },
});

export { expect };
