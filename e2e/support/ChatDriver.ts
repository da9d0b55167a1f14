import { expect, type Locator } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** Drives the Chat screen. */
export class ChatDriver {
  readonly composer: Locator;
  readonly transcript: Locator;
  readonly questions: Locator;
  readonly replies: Locator;

  constructor(private readonly app: AppDriver) {
    const { page } = app;
    this.composer = page.getByRole('textbox', { name: 'Message', exact: true });
    this.transcript = page.getByTestId('transcript');
    this.questions = page.getByTestId('user-message');
    this.replies = page.getByTestId('assistant-message');
  }

  async startChat(modelName?: string): Promise<void> {
    await this.app.getButton(/^New( chat)?$/).click();
    await expect(this.composer).toBeVisible();
    if (!modelName) return;
    await this.app.getButton(/^(Model: |Choose a model)/).click();
    await this.pickModel(modelName);
    await expect(this.app.getButton(`Model: ${modelName}`)).toBeVisible();
  }

  /** Chooses a model in the open picker. */
  async pickModel(modelName: string): Promise<void> {
    const picker = this.app.page.getByRole('dialog');
    await picker.getByPlaceholder(/^Search/).fill(modelName);
    await picker
      .getByRole('radio', { name: `${modelName},` })
      .first()
      .click();
    await expect(picker).toBeHidden();
  }

  async sendMessage(text: string): Promise<void> {
    await this.composer.fill(text);
    await this.app.getButton('Send').click();
  }

  /** Sends `text` and waits until its reply has ended. */
  async completeTurn(text: string): Promise<void> {
    await this.sendMessage(text);
    await expect(this.questions.filter({ hasText: text.slice(0, 40) }).last()).toBeAttached();
    await expect(this.app.getButton('Start voice mode')).toBeVisible();
  }

  /** Returns the messages' texts in screen order, which a recycling list does not keep in the DOM. */
  async readVisibleMessages(): Promise<string[]> {
    return this.questions.or(this.replies).evaluateAll((elements) =>
      elements
        .map((element) => ({ top: element.getBoundingClientRect().top, text: element.textContent }))
        .sort((first, second) => first.top - second.top)
        .map(({ text }) => text ?? ''),
    );
  }

  async scrollBy(distance: number): Promise<void> {
    await this.transcript.evaluate((element, top) => element.scrollBy({ top }), distance);
  }
}
