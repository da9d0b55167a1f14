import type { Page } from '@playwright/test';

import type { RecognitionEvent } from '@/adapters/Speech';

import { ChatDriver } from '../support/ChatDriver';
import { expect, test } from '../support/fixtures';
import { holdQueries, launchWithQueryControl, settleQueries } from '../support/queryControl';

function emitRecognitionEvent(page: Page, event: RecognitionEvent): Promise<void> {
  return page.evaluate((value) => window.simulator.adapters.speech.emitEvent(value), event);
}

/** Drops the pause, silence and end timers, which would change the phase during a capture. */
function disableLongTimers(page: Page): Promise<void> {
  return page.evaluate(() => {
    const scheduleTimer = window.setTimeout;
    window.setTimeout = ((callback: () => void, delayMs = 0) =>
      delayMs >= 1000 ? 0 : scheduleTimer(callback, delayMs)) as typeof window.setTimeout;
  });
}

test('voice phases', async ({ app, page }) => {
  await app.continueOffline();
  await app.installScriptedModel();
  await app.getButton('New chat').click();
  await disableLongTimers(page);
  await app.getButton('Start voice mode').click();
  await app.sayText('Make a CSV of three fruits and prices');
  await expect(page.getByText('Speaking', { exact: true })).toBeVisible();
  await app.captureScreen('voice-speaking-file');

  await app.getButton('Interrupt').click();
  await app.sayText('What is 2+2?');
  await expect(page.getByText('Speaking', { exact: true })).toBeVisible();
  await app.captureScreen('voice-speaking');

  await app.getButton('Interrupt').click();
  await expect(page.getByText('Listening', { exact: true })).toBeVisible();
  await emitRecognitionEvent(page, {
    type: 'result',
    transcript: 'Never stop counting from there',
    isFinal: false,
  });
  await emitRecognitionEvent(page, { type: 'volume', level: 0.7 });
  await app.captureScreen('voice-listening');
  await emitRecognitionEvent(page, { type: 'speechEnd' });
  await app.captureScreen('voice-transcribing');
  await emitRecognitionEvent(page, { type: 'end' });
  await app.captureScreen('voice-thinking');
});

test('voice while its conversation and its model load', async ({ app, page }) => {
  await launchWithQueryControl(app);
  await app.continueOffline();
  await app.installScriptedModel();
  await new ChatDriver(app).startChat();
  await disableLongTimers(page);
  await page.evaluate(() => {
    const { llama } = window.simulator.adapters;
    const { initLlama } = llama;
    llama.initLlama = (params, onProgress) =>
      params.vocab_only ? initLlama(params, onProgress) : new Promise(() => onProgress(60));
  });
  await holdQueries(app, /from "conversations"/);
  await app.getButton('Start voice mode').click();
  await expect(page.getByText('Listening', { exact: true })).toBeVisible();
  await app.captureScreen('voice-loading');

  await settleQueries(app, 'rows');
  await app.sayText('What is 2+2?');
  await expect(page.getByText('Loading model').last()).toBeVisible();
  await app.captureScreen('voice-loading-model');
});

test('voice replies that fail', async ({ app, page }) => {
  await app.signIn({ plan: 'pro' });
  await new ChatDriver(app).startChat('Satchel Pro');
  await app.getButton('Start voice mode').click();
  await app.sayText('Make a video of waves');
  await expect(app.getButton('Show video models')).toBeVisible();
  await app.captureScreen('voice-missing-capability');

  await app.getButton('Start listening').click();
  await app.sayText('Answer with an error midstream');
  await expect(page.getByText(/^The model is not responding/).last()).toBeVisible();
  await app.captureScreen('voice-error');
});

test('voice notices and settings', async ({ app, page }) => {
  await app.continueOffline();
  await app.getButton('New chat').click();
  await app.getButton('Start voice mode').click();
  await app.sayText('Hello there');
  await expect(app.getButton('Start listening')).toBeVisible();
  await app.captureScreen('voice-blocked');

  await app.updateDevice({ isMicrophoneGranted: false });
  await app.getButton('Start listening').click();
  await app.captureScreen('voice-microphone-denied');
  await app.updateDevice({ isMicrophoneGranted: true });

  await app.getButton(/^Voice:/).click();
  await app.captureScreen('voice-voices');
  await app.getButton('Close').click();
  await app.getButton(/^Language:/).click();
  await app.captureScreen('voice-languages');
  await page.getByRole('radio', { name: /^日本語/ }).click();
  await app.getButton('Start listening').click();
  await app.captureScreen('voice-system-service');

  await app.setAirplaneMode(true);
  await app.getButton('Close voice').click();
  await app.getButton('Start voice mode').click();
  await expect(app.getButton('Download language')).toBeVisible();
  await app.captureScreen('voice-language-missing');

  await app.getButton('Close voice').click();
  await app.getButton('Back').click();
  await app.openTab('Settings');
  await app.getButton(/^Voice and language/).click();
  await app.captureScreen('voice-settings');
});
