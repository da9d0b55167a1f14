import { createGgufFixture } from '../__tests__/services/models/support/ggufFixtures';
import { generateModelEntries } from '../__tests__/services/models/support/modelEntries';
import { startFileServer } from '../__tests__/services/models/support/startFileServer';
import { runCleanups } from '../__tests__/support/cleanup';
import { SCRIPTED_MODEL_NAME } from '../dev/gguf/scriptedReplies';
import { expect, test } from './support/fixtures';
import { openPicker, replaceListing, submitModelUrl } from './support/models';
import { SMALL_PHONE } from './support/screenProfiles';

test.afterEach(runCleanups);

test('acceptance 5: the video filter lists only models that make video', async ({ app }) => {
  await app.continueOffline();
  const picker = await openPicker(app);
  await expect(picker.getByText('Scripted Chat', { exact: true })).toBeVisible();

  await picker.getByRole('checkbox', { name: 'Video' }).click();

  await expect(picker.getByTestId('model-name')).toHaveText(['Scripted Video']);
});

test('acceptance 6: without a key, paid OpenRouter models are locked and free ones are selectable', async ({
  app,
}) => {
  await app.continueOffline();
  const picker = await openPicker(app);
  await picker.getByRole('tab', { name: 'OpenRouter' }).click();

  const paidRow = picker.getByRole('button', { name: /^Scripted Coder,/ });
  await expect(paidRow).toContainText('Add OpenRouter key');
  await picker.getByRole('radio', { name: /^Scripted Chat,/ }).click();

  await expect(app.getButton('Model: Scripted Chat')).toBeVisible();
});

test('the picker mounts only a window of 5,000 models while it scrolls', async ({ app, page }) => {
  await replaceListing(app, generateModelEntries(5000));
  await app.continueOffline();
  const picker = await openPicker(app);
  await picker.getByText('Lab: Model 0', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(picker.getByText('Lab: Model 4999')).toBeVisible({ timeout: 1000 });
  }).toPass();

  expect(await picker.getByTestId('model-name').count()).toBeLessThan(50);
});

test('a listed model downloads inside the picker and can then be chosen', async ({ app }) => {
  await app.continueOffline();
  const picker = await openPicker(app);

  await app.getButton(`Download ${SCRIPTED_MODEL_NAME}`).click();
  await picker.getByRole('radio', { name: SCRIPTED_MODEL_NAME }).click();

  await expect(app.getButton(`Model: ${SCRIPTED_MODEL_NAME}`)).toBeVisible();
});

test('a download resumes from its partial file after a restart', async ({ app, page }) => {
  const content = createGgufFixture({ fileSize: 3_200_000 });
  const server = await startFileServer(content, { stallOffset: 2_000_000 });
  await app.continueOffline();
  await app.openTab('Models');
  await submitModelUrl(app, server.url);
  await app.getButton('Download').click();
  await page.waitForFunction(() => window.simulator.adapters.files.backupExcludedPaths.length > 0);

  await app.launchApp();
  server.stallOffset = null;
  await app.openTab('Models');
  await app.getButton('Resume model').click();

  await expect(app.getButton('Details of Compact 3B')).toBeVisible();
  expect(server.requests.at(-1)?.range).toMatch(/^bytes=[1-9]\d+-$/);
});

test('keeps a downloaded model after a restart in airplane mode', async ({ app }) => {
  await app.continueOffline();
  await app.installScriptedModel();
  await app.setAirplaneMode(true);

  await app.launchApp();
  await app.openTab('Models');

  await expect(app.getButton(`Details of ${SCRIPTED_MODEL_NAME}`)).toBeVisible();
});

test('"Set up Ollama" scrolls the Models tab to the Ollama card', async ({ app }) => {
  await app.emulateScreen(SMALL_PHONE);
  await app.continueOffline();
  const picker = await openPicker(app);
  await picker.getByRole('tab', { name: 'Ollama' }).click();

  await app.getButton('Set up Ollama').click();

  await expect(app.getButton('Test the Ollama server')).toBeInViewport();
});
