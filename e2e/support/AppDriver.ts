import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import type { DeviceSettings } from '../../dev/browser/deviceSettings';
import type {} from '../../dev/browser/startBrowserDevice';
import { SCRIPTED_MODEL_NAME } from '../../dev/gguf/scriptedReplies';
import { addresses } from './addresses';
import { captureScreen, type CaptureOptions } from './captureScreen';
import { createAccount, type AccountSettings, type TestAccount } from './devServer';
import type { ScreenEmulator } from './screenProfiles';

type TabName = 'Chats' | 'Files' | 'Models' | 'Plan' | 'Settings';

/** A cold Metro cache builds the bundle during the first page load. */
const LAUNCH_TIMEOUT_MS = 100_000;

/** Drives the app on a device of its own, and the simulated phone around it. */
export class AppDriver {
  private readonly deviceName = `test-${randomUUID()}`;

  constructor(
    readonly page: Page,
    readonly emulateScreen: ScreenEmulator,
  ) {}

  /** Loads the app. If it is running, this kills it first; its files and device settings stay. */
  async launchApp(url = `/?device=${this.deviceName}`): Promise<void> {
    const timeout = LAUNCH_TIMEOUT_MS;
    const [bundle] = await Promise.all([
      this.page.waitForResponse((response) => response.request().resourceType() === 'script', {
        timeout,
      }),
      this.page.goto(url, { timeout }),
    ]);
    if (!bundle.ok()) throw new Error(`The bundle failed to build: ${await bundle.text()}`);
    await expect(this.page.locator('#root')).toHaveText(/\w/, { timeout });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getTab(name: TabName): Locator {
    return this.page.getByRole('tab', { name, exact: true });
  }

  async openTab(name: TabName): Promise<void> {
    await this.getTab(name).click();
  }

  async continueOffline(): Promise<void> {
    await this.getButton('Continue offline').click();
    await expect(this.getTab('Chats')).toBeVisible();
  }

  /** Creates an account and signs in to it from the Sign-in screen. */
  async signIn(settings: AccountSettings = {}): Promise<TestAccount> {
    const testAccount = await createAccount(settings);
    await this.getButton('Use a password instead').click();
    await this.page.getByLabel('E-mail address', { exact: true }).fill(testAccount.email);
    await this.page.getByLabel('Password', { exact: true }).fill(testAccount.password);
    await this.getButton('Sign in').click();
    await expect(this.getTab('Chats')).toBeVisible();
    return testAccount;
  }

  /** Downloads the scripted GGUF by URL on the Models tab, and returns to the Chats tab. */
  async installScriptedModel(): Promise<void> {
    await this.openTab('Models');
    await this.getButton('Add').click();
    await this.page.getByLabel('Model URL', { exact: true }).fill(addresses.scriptedModelUrl);
    await this.getButton('Continue').click();
    await this.getButton('Download').click();
    await expect(this.getButton(`Details of ${SCRIPTED_MODEL_NAME}`)).toBeVisible();
    await this.openTab('Chats');
  }

  async updateDevice(settings: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate((change) => window.simulator.settings.setState(change), settings);
  }

  async setAirplaneMode(isAirplaneMode: boolean): Promise<void> {
    await this.updateDevice({ isAirplaneMode });
  }

  /** Waits until the microphone is open and speaks `text` into it. */
  async sayText(text: string): Promise<void> {
    await this.page.waitForFunction(() => window.simulator.adapters.speech.getListenerCount() > 0);
    await this.page.evaluate(
      (value) => window.simulator.adapters.speech.recognizeText(value),
      text,
    );
  }

  /** Presses `trigger` and answers the picker that it opens. */
  async pickFile(trigger: Locator, name: string, content: Uint8Array | string): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()]);
    const buffer = Buffer.from(content);
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
  }

  /** Returns the HTTP requests and socket frames that have left the device since the last launch. */
  getTraffic(): Promise<{ requests: { method: string; url: string }[]; sentFrames: string[] }> {
    return this.page.evaluate(() => {
      const { requests, sentFrames } = window.simulator.adapters.network;
      return { requests, sentFrames };
    });
  }

  captureScreen(name: string, options?: CaptureOptions): Promise<void> {
    return captureScreen(this.page, this.emulateScreen, name, options);
  }
}
