import { ChatDriver } from './support/ChatDriver';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, page }) => {
  await page.evaluate(() => window.simulator.adapters.speech.setUtteranceDuration(60_000));
  await app.continueOffline();
  await app.installScriptedModel();
  await app.getButton('New chat').click();
});

test.describe('with the microphone denied', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.updateDevice({ isMicrophoneGranted: false });
    await app.getButton('Start voice mode').click();
    await expect(page.getByText('Voice needs microphone access')).toBeVisible();
  });

  test('acceptance 9: the explanation links to Settings', async ({ app, page }) => {
    await app.getButton('Open Settings').click();
    expect(
      await page.evaluate(() => window.simulator.adapters.device.systemSettingsOpenCount),
    ).toBe(1);
  });

  test('the composer still sends', async ({ app, page }) => {
    await app.getButton('Type instead').click();
    await new ChatDriver(app).sendMessage('What is 2+2?');
    await expect(page.getByText('Two plus two equals four.')).toBeVisible();
  });
});

test('acceptance 10: a French voice shows the transcript and speaks the reply in French', async ({
  app,
  page,
}) => {
  const prompts = await page.evaluateHandle(() => {
    const { llama } = window.simulator.adapters;
    const { initLlama } = llama;
    const recordedPrompts: string[] = [];
    llama.initLlama = async (...args) => {
      const context = await initLlama(...args);
      return {
        ...context,
        completion(params, onToken) {
          recordedPrompts.push(JSON.stringify(params.messages));
          return context.completion(params, onToken);
        },
      };
    };
    return recordedPrompts;
  });
  await app.setAirplaneMode(true);
  await app.getButton('Start voice mode').click();
  await app.getButton(/^Language:/).click();
  await page.getByRole('radio', { name: /^Français/ }).click();
  await app.getButton('Start listening').click();
  await app.sayText('Bonjour, comment vas-tu ?');

  await expect(page.getByText('Speaking', { exact: true })).toBeVisible();
  await expect(page.getByText('Bonjour, comment vas-tu ?').last()).toBeVisible();
  expect(await prompts.jsonValue()).toEqual([expect.stringContaining('Answer briefly in French')]);
  await expect
    .poll(() =>
      page.evaluate(() => {
        const { recognitions, utterances } = window.simulator.adapters.speech;
        return { recognition: recognitions.at(-1), utterances };
      }),
    )
    .toMatchObject({
      recognition: { language: 'fr-FR', isOnDevice: true },
      utterances: [{ text: 'Salut, voilà une réponse en français.', voiceId: 'test.fr-FR.amelie' }],
    });
});

test('saves a spoken exchange in the current conversation', async ({ app, page }) => {
  await app.getButton('Start voice mode').click();
  await app.sayText('What is 2+2?');
  await expect(page.getByText('Speaking', { exact: true })).toBeVisible();
  await app.getButton('Close voice').click();
  await expect(page.getByText('Two plus two equals four.')).toBeVisible();
});
