import { startMockOllama } from '../../__tests__/services/connections/startMockOllama';
import { runCleanups } from '../../__tests__/support/cleanup';
import { startHttpServer } from '../../__tests__/support/startHttpServer';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { openPicker } from '../support/models';
import { openKeyScreen, REJECTED_KEY, submitKey, VALID_KEY } from '../support/openRouterKey';

async function testAddress(app: AppDriver, address: string): Promise<void> {
  await app.page.getByLabel('Ollama address').fill(address);
  await app.getButton('Test the Ollama server').click();
}

async function captureCard(app: AppDriver, name: string, text: string | RegExp): Promise<void> {
  const target = app.page.getByText(text);
  const scrollToEnd = () => target.evaluate((element) => element.scrollIntoView());
  await app.captureScreen(`ollama-${name}`, { prepareScreen: scrollToEnd });
}

test.beforeEach(({ app }) => app.continueOffline());
test.afterEach(() => runCleanups());

test('Ollama card failures', async ({ app }) => {
  await app.openTab('Models');
  await testAddress(app, 'http');
  await captureCard(app, 'invalid', /^Enter your computer’s address/);

  const { url, server } = await startHttpServer();
  server.close();
  await testAddress(app, url);
  await captureCard(app, 'refused', /^Nothing is listening/);

  await testAddress(app, (await startMockOllama({ token: 'proxy-token' })).url);
  await captureCard(app, 'token', /needs a valid access token/);

  await testAddress(app, (await startHttpServer(() => {})).url);
  await captureCard(app, 'testing', 'Your own server');
});

test('Ollama card connected', async ({ app, page }) => {
  const mock = await startMockOllama();
  mock.models = {};
  await app.openTab('Models');
  await testAddress(app, mock.url);
  await captureCard(app, 'no-models', /no chat models yet/);

  mock.models = { 'studio:14b': {}, 'coder:7b': {} };
  await testAddress(app, mock.url);
  await captureCard(app, 'connected', 'Connected · 2 models');

  await app.getButton('Ollama options').click();
  await expect(app.getButton('Remove server')).toBeInViewport();
  await app.captureScreen('ollama-menu');

  await app.getButton('Remove server').click();
  await expect(page.getByText('Remove this server?')).toBeVisible();
  await app.captureScreen('ollama-remove');
});

test('Ollama models in the picker', async ({ app, page }) => {
  const mock = await startMockOllama();
  mock.models = {
    'studio:14b': { capabilities: ['completion', 'tools', 'vision'] },
    'coder:7b-instruct-q4_K_M': { capabilities: ['completion', 'thinking'] },
  };
  await app.openTab('Models');
  await testAddress(app, mock.url);
  await expect(page.getByText('Connected · 2 models')).toBeVisible();
  await app.openTab('Chats');
  const picker = await openPicker(app);
  await expect(picker.getByText('studio:14b')).toBeVisible();
  await app.captureScreen('picker-ollama');

  mock.failureStatus = 502;
  await app.getButton('Close').click();
  await expect(picker).toBeHidden();
  await app.getButton(/^(Choose a model|Model: .*)$/).click();
  await picker.getByRole('tab', { name: 'Ollama' }).click();
  await expect(picker.getByText('Check server')).toHaveCount(2);
  await app.captureScreen('picker-ollama-unreachable');
});

test('OpenRouter key form', async ({ app, page }) => {
  await openKeyScreen(app);
  await app.captureScreen('openrouter-key-empty');

  await submitKey(app, REJECTED_KEY);
  await expect(page.getByText('Your OpenRouter key was rejected')).toBeVisible();
  await app.captureScreen('openrouter-key-rejected');
});

test('OpenRouter key saved', async ({ app, page }) => {
  await openKeyScreen(app);
  await submitKey(app, VALID_KEY);
  await expect(page.getByText(/^This key works/)).toBeVisible();
  await app.captureScreen('openrouter-key-saved');

  await app.setAirplaneMode(true);
  await app.getButton('Test key').click();
  await expect(page.getByText(/^Can’t reach OpenRouter/)).toBeVisible();
  await app.captureScreen('openrouter-key-offline');

  await app.getButton('Replace').click();
  await app.captureScreen('openrouter-key-replace');

  await app.getButton('Cancel').click();
  await app.getButton('Remove key').click();
  await expect(page.getByText('Remove this key?')).toBeVisible();
  await app.captureScreen('openrouter-key-remove');
});
