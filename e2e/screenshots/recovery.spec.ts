import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

/** Patches the SQLite adapter when the dev entry publishes it, which is before the app launches. */
async function launchWithSqliteError(app: AppDriver, errorMessage: string): Promise<void> {
  await app.page.addInitScript((message) => {
    Object.defineProperty(window, 'simulator', {
      set({ adapters }: Window['simulator']) {
        adapters.sqlite.open = () => Promise.reject(new Error(message));
      },
    });
  }, errorMessage);
  await app.launchApp();
}

for (const [name, errorMessage, expectedText] of [
  ['recovery-corrupt', 'database disk image is malformed', 'their file is damaged'],
  ['recovery-disk-full', 'database or disk is full', 'This device is out of space'],
] as const) {
  test(`recovery from "${errorMessage}"`, async ({ app, page }) => {
    await launchWithSqliteError(app, errorMessage);
    await expect(page.getByText(expectedText)).toBeVisible();
    await app.captureScreen(name);
  });
}

test('starting again after a corrupt database', async ({ app, page }) => {
  await launchWithSqliteError(app, 'database disk image is malformed');
  await app.getButton('Start again with no chats').click();
  await expect(page.getByText('Start again with no chats?')).toBeVisible();
  await app.captureScreen('recovery-start-again');
});

test('a screen that throws while it renders', async ({ app, page }) => {
  await app.continueOffline();
  await page.evaluate(() => {
    Object.defineProperty(window.simulator.adapters.device, 'appVersion', {
      get() {
        throw new Error('appVersion is unreadable');
      },
    });
  });
  await app.openTab('Settings');
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await app.captureScreen('recovery-crashed-screen');
});
