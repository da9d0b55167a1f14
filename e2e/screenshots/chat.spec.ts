import { readFileSync } from 'node:fs';

import type { LlamaOutput } from '@/adapters/Llama';

import type { AppDriver } from '../support/AppDriver';
import { ChatDriver } from '../support/ChatDriver';
import { createConversation } from '../support/conversations';
import { updateAccount } from '../support/devServer';
import { expect, test } from '../support/fixtures';
import { holdQueries, launchWithQueryControl, settleQueries } from '../support/queryControl';
import { PHONE, PHONES, TABLET } from '../support/screenProfiles';

const RICH_TEXT = String.raw`echo Tea is $3 and cake is $5. Area: $\pi r^2$, unlike $\unknown{x}$.

- [x] Book the ~~train~~ flight
- [ ] Pack
  1. Passport
  2. **Charger and *adapter***

$$\sum_{k=1}^{n} k^3 = \left(\frac{n(n+1)}{2}\right)^2 = \frac{n^4}{4} + \frac{n^3}{2} + \frac{n^2}{4} = \int_0^n x^3 \, dx + \frac{n^3}{2} + \frac{n^2}{4}$$

مرحبا بك في Satchel، مساحة عملك.

- البند الأول

| Storage | Append cost | Ordered reads | Suitable for |
| --- | --- | --- | --- |
| SQLite | One row | Indexed | Queues, history and anything else that grows |`;

async function startChat(app: AppDriver, modelName = 'Satchel Pro'): Promise<ChatDriver> {
  await app.signIn({ plan: 'pro' });
  const chat = new ChatDriver(app);
  await chat.startChat(modelName);
  return chat;
}

async function closeSheet(app: AppDriver): Promise<void> {
  await app.getButton('Close').click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

test('a chat on a local model', async ({ app, page }) => {
  const chat = new ChatDriver(app);
  await app.continueOffline();
  await chat.startChat();
  await app.captureScreen('chat-no-model');

  await app.getButton('Back').click();
  await app.installScriptedModel();
  await chat.startChat();
  await app.captureScreen('chat-new');

  await app.setAirplaneMode(true);
  await chat.completeTurn('Make a CSV of three fruits and prices');
  await app.captureScreen('chat-offline-file');

  await chat.sendMessage('word '.repeat(2000));
  await expect(page.getByText('Not sent')).toBeVisible();
  await app.captureScreen('chat-too-long');

  await app.getButton('Chat options').click();
  await app.captureScreen('chat-menu');
  await app.getButton('Chat settings').click();
  await page.getByRole('checkbox', { name: /^Set the temperature/ }).click();
  await app.captureScreen('chat-settings');
  await app.captureScreen('chat-settings-end', {
    prepareScreen: () =>
      page.getByRole('dialog').getByText('Fits this device').scrollIntoViewIfNeeded(),
  });

  await app.getButton('Manage presets').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.captureScreen('presets');
  await app.getButton(/^New preset/).click();
  await app.getButton('Save').click();
  await app.captureScreen('preset-editor');
});

test('a local model that is loading, and was killed during the load', async ({ app, page }) => {
  const chat = new ChatDriver(app);
  await app.continueOffline();
  await app.installScriptedModel();
  await chat.startChat();
  await page.evaluate(() => {
    const { adapters } = window.simulator;
    const { initLlama } = adapters.llama;
    adapters.llama.initLlama = (params, onProgress) =>
      params.vocab_only ? initLlama(params, onProgress) : new Promise(() => onProgress(60));
  });
  await chat.sendMessage('hi');
  await expect(page.getByText('Loading model')).toBeVisible();
  await app.captureScreen('chat-loading-model');

  await app.launchApp();
  await app.getButton(/^hi/i).click();
  await app.captureScreen('chat-load-warning');
});

test('a chat that is loading, and was deleted meanwhile', async ({ app, page }) => {
  await launchWithQueryControl(app);
  await app.continueOffline();
  await app.installScriptedModel();
  await createConversation(app, 'What is 2+2?');
  await holdQueries(app, /from "conversations"/);
  await app.getButton(/^What is 2/).click();
  await expect(page.getByText('Opening the chat')).toBeVisible();
  await app.captureScreen('chat-loading', PHONES);

  await settleQueries(app, 'empty');
  await expect(app.getButton('Back to chats')).toBeVisible();
  await app.captureScreen('chat-deleted', PHONES);
});

test('a draft of two lines on a tablet', async ({ app }) => {
  await app.emulateScreen(TABLET);
  const chat = await startChat(app);
  await chat.composer.fill('Translate this:');
  await app.getButton('New line').click();
  await chat.composer.pressSequentially('See you at noon.');
  await expect(chat.composer).toHaveValue('Translate this:\nSee you at noon.');
  await app.captureScreen('chat-new-line', { profiles: [TABLET] });
});

test('a reply before its first text', async ({ app, page }) => {
  const chat = new ChatDriver(app);
  await app.continueOffline();
  await app.installScriptedModel();
  await chat.startChat();
  const completion = await page.evaluateHandle(() => {
    const { llama } = window.simulator.adapters;
    const { initLlama } = llama;
    const controls: { emitToken?: (output: LlamaOutput) => void } = {};
    llama.initLlama = async (params, onProgress) => ({
      ...(await initLlama(params, onProgress)),
      completion: (_params, onToken) => new Promise(() => (controls.emitToken = onToken)),
    });
    return controls;
  });
  await chat.sendMessage('Is 91 a prime number?');
  await expect(page.getByText('Waiting for the model')).toBeVisible();
  await app.captureScreen('chat-waiting');

  await completion.evaluate(({ emitToken }) =>
    emitToken?.({ reasoning_content: 'It is odd, and its digits add up to 10. Try 7 next:' }),
  );
  await app.getButton('Thinking').click();
  await app.captureScreen('chat-thinking');
});

test('formatted replies', async ({ app, page }) => {
  const chat = await startChat(app);
  await chat.completeTurn('Explain compound interest in markdown');
  await expect(page.getByRole('img', { name: 'P', exact: true })).toBeAttached();
  await app.captureScreen('chat-markdown');

  await chat.completeTurn(RICH_TEXT);
  await app.captureScreen('chat-rich-text');
  await app.captureScreen('chat-scrolled', {
    // Just after a change of width, the transcript returns to its end unless it is being dragged.
    prepareScreen: () =>
      expect(async () => {
        await chat.scrollBy(-10_000);
        await expect(app.getButton('Jump to latest')).toBeVisible({ timeout: 500 });
      }).toPass(),
  });
});

test('the states and actions of a reply', async ({ app, page }) => {
  const chat = await startChat(app);
  await chat.completeTurn('Think about the better deal');
  await app.getButton(/^Thought for/).click();
  await app.getButton('Regenerate').click();
  await expect(page.getByText('2/2')).toBeVisible();
  await app.getButton(/^Thought for/).click();
  await app.captureScreen('chat-reasoning');

  await app.getButton('Message options').click();
  await app.captureScreen('chat-message-menu');
  await app.getButton('Select text').click();
  await expect(page.getByRole('heading', { name: 'Select text' })).toBeVisible();
  await app.captureScreen('chat-select-text');
  await closeSheet(app);

  await app.getButton('Think about the better deal').click();
  await app.getButton('Edit and resend').click();
  await expect(app.getButton('Cancel editing')).toBeVisible();
  await app.captureScreen('chat-editing');
  await app.getButton('Cancel editing').click();

  await chat.completeTurn('Make a 5-second video of it');
  await chat.completeTurn('Answer with an error midstream');
  await app.captureScreen('chat-errors');

  await chat.completeTurn('Write until the length limit');
  await app.captureScreen('chat-cut-off');

  await chat.sendMessage('Never stop');
  await expect(page.getByText('●')).toBeVisible();
  await app.captureScreen('chat-streaming', { profiles: [PHONE] });
  await app.getButton('Stop').click();
  await app.captureScreen('chat-stopped');
});

test('blocked messages on a plan', async ({ app, page }) => {
  const { account } = await app.signIn({ plan: 'starter', usedTokens: 280_000 });
  const chat = new ChatDriver(app);
  await chat.startChat('Satchel Pro');
  await chat.completeTurn('What is 2+2?');
  await app.pickFile(app.getButton('Attach a document'), 'quarterly-costs-2027.csv', 'a;b\n1;2');
  await expect(app.getButton(/^Remove/)).toBeVisible();
  await app.pickFile(app.getButton('Attach an image'), 'icon.png', readFileSync('assets/icon.png'));
  await expect(page.getByRole('button', { name: /^Remove/ })).toHaveCount(2);
  await chat.composer.fill('Compare these two');
  await app.captureScreen('chat-attachments');
  await app.getButton('Send').click();
  await expect(page.getByText(/I can see 1 image/)).toBeVisible();

  await app.setAirplaneMode(true);
  await chat.sendMessage('And the rest?');
  await app.captureScreen('chat-blocked-offline');

  await app.setAirplaneMode(false);
  await updateAccount(account.id, { usedTokens: 299_900 });
  await app.launchApp();
  await app.getButton(/^What is 2/).click();
  await app.getButton('Send').click();
  await expect(app.getButton('Buy tokens')).toBeVisible();
  await app.captureScreen('chat-blocked-tokens');

  await app.getButton('Use a free model').click();
  await chat.pickModel('Scripted Chat');
  await expect(app.getButton('Agree and send')).toBeVisible();
  await app.captureScreen('chat-openrouter-notice');
});

test('blocked messages on a local profile', async ({ app, page }) => {
  const chat = new ChatDriver(app);
  await app.continueOffline();
  await chat.startChat('Scripted Chat');
  await chat.sendMessage('Hello');
  await expect(app.getButton('Sign in')).toBeVisible();
  await app.captureScreen('chat-blocked-sign-in');

  await app.getButton(/^Model: /).click();
  await page.getByLabel(/^Search \d/).fill('Scripted Video');
  await app.getButton(/^Scripted Video/).click();
  await page.getByLabel('API key', { exact: true }).fill('sk-or-v1-0123456789abcdef');
  await app.getButton('Test and save').click();
  await expect(app.getButton(/^Remove/)).toBeVisible();
  await app.getButton('Back').click();
  await app.getButton(/^Model: /).click();
  await chat.pickModel('Scripted Video');
  await chat.composer.fill('');
  await app.captureScreen('chat-new-video');

  await chat.sendMessage('Waves on a black sand beach');
  await app.getButton('Agree and send').click();
  await app.captureScreen('chat-video-confirmation');
  await app.getButton('Make video').click();
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await app.captureScreen('chat-making-file', { profiles: [PHONE] });
});
