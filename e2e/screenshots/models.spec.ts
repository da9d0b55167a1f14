import {
  createGgufFixture,
  createProjectorFixture,
} from '../../__tests__/services/models/support/ggufFixtures';
import {
  createModelEntry,
  ONLINE_ENTRIES,
} from '../../__tests__/services/models/support/modelEntries';
import { startFileServer } from '../../__tests__/services/models/support/startFileServer';
import { runCleanups } from '../../__tests__/support/cleanup';
import { startHttpServer } from '../../__tests__/support/startHttpServer';
import type { AppDriver } from '../support/AppDriver';
import { ChatDriver } from '../support/ChatDriver';
import { updateAccount } from '../support/devServer';
import { expect, test } from '../support/fixtures';
import { openPicker, replaceListing, submitModelUrl } from '../support/models';

const LONG_NAME = 'Research Lab: Extraordinarily Long Model Name 235B A22B Instruct 2507 (free)';
const SLOW_CHUNK = Buffer.alloc(400_000).fill('GGUF', 0, 4);

test.afterEach(runCleanups);

/** `downloadUrl` is the link of the two listed GGUF files. */
async function serveSampleListing(app: AppDriver, downloadUrl: string): Promise<void> {
  const listed = { url: downloadUrl, capabilities: ['code' as const] };
  const models = [
    createModelEntry('local:coder', { ...listed, name: 'Coder 7B', fileSize: 4.4e9 }),
    createModelEntry('local:giant', { ...listed, name: 'Giant 70B', fileSize: 42.5e9 }),
    ...ONLINE_ENTRIES,
    createModelEntry('openrouter:lab/long:free', { name: LONG_NAME, capabilities: ['reasoning'] }),
  ];
  await replaceListing(app, models);
}

/** Serves a 4.4 GB file at about 2 MB a second. */
async function startSlowServer(): Promise<string> {
  const { url } = await startHttpServer((_, response) => {
    response.writeHead(200, { 'Content-Length': 4.4e9 });
    const timer = setInterval(() => response.write(SLOW_CHUNK), 200);
    response.on('close', () => clearInterval(timer));
  });
  return `${url}/coder-7b-q4_k_m.gguf`;
}

function scrollToCenter(element: Element): void {
  element.scrollIntoView({ block: 'center' });
}

async function importModel(app: AppDriver, content: Buffer): Promise<void> {
  await app.getButton('Add').click();
  await app.pickFile(app.getButton(/^Import from files/), 'notes.gguf', content);
}

test('model picker', async ({ app, page }) => {
  await serveSampleListing(app, await startSlowServer());
  await app.continueOffline();
  await app.installScriptedModel();
  const picker = await openPicker(app);
  await expect(picker.getByText('Open 70B')).toBeVisible();
  await app.captureScreen('picker');

  await picker.getByRole('checkbox', { name: 'Vision' }).click();
  await app.captureScreen('picker-locked');
  await picker.getByLabel(/^Search/).fill('zebra');
  await app.captureScreen('picker-no-results');
  await app.getButton('Clear filters').click();

  await picker.getByRole('tab', { name: 'Ollama' }).click();
  await app.captureScreen('picker-no-ollama');
  await picker.getByRole('tab', { name: 'Local' }).click();
  await app.getButton('Download Giant 70B').click();
  await app.captureScreen('picker-download-warning');
  await app.getButton('Cancel').click();
  await app.getButton('Download Coder 7B').click();
  await expect(page.getByText(/min left/).last()).toBeVisible();
  await app.captureScreen('picker-downloading');

  await app.setAirplaneMode(true);
  await picker.getByRole('tab', { name: 'All' }).click();
  await expect(picker.getByText('Satchel Pro')).toBeAttached();
  await app.captureScreen('picker-offline');
});

test('model picker while the listing loads', async ({ app, page }) => {
  await page.evaluate(() => {
    window.simulator.adapters.network.fetch = () => new Promise(() => {});
  });
  await app.continueOffline();
  await openPicker(app);
  await expect(page.getByText('Loading models')).toBeVisible();
  await app.captureScreen('picker-loading');
});

test('model picker after "Use a free model"', async ({ app, page }) => {
  const { account } = await app.signIn({ plan: 'starter' });
  const chat = new ChatDriver(app);
  await chat.startChat('Satchel Pro');
  await chat.completeTurn('What is 2+2?');
  await updateAccount(account.id, { usedTokens: 299_900 });
  await app.launchApp();
  await app.getButton(/^What is 2/).click();
  await chat.sendMessage('And 3+3?');
  await app.getButton('Use a free model').click();
  await expect(page.getByRole('checkbox', { name: 'Free' })).toBeChecked();
  await app.captureScreen('picker-free');
});

test('model picker without a listing', async ({ app, page }) => {
  await replaceListing(app, [], 503);
  await app.continueOffline();
  await openPicker(app);
  await expect(page.getByText('Couldn’t load the models')).toBeVisible();
  await app.captureScreen('picker-failed');
  await app.setAirplaneMode(true);
  await app.captureScreen('picker-empty-offline');
});

test('Models screen', async ({ app, page }) => {
  const slowUrl = await startSlowServer();
  await serveSampleListing(app, slowUrl);
  await app.continueOffline();
  await app.openTab('Models');
  await expect(page.getByText('Coder 7B')).toBeVisible();
  await app.captureScreen('models-empty');

  await submitModelUrl(app, (await startFileServer(Buffer.from('<html>'))).url);
  await expect(page.getByText(/^This is a web page/)).toBeVisible();
  await app.captureScreen('models-add-error');
  await page.getByLabel('Model URL').fill(slowUrl);
  await app.captureScreen('models-add');
  await app.updateDevice({ isMetered: true });
  await app.getButton('Continue').click();
  await expect(app.getButton('Download anyway')).toBeVisible();
  await app.captureScreen('models-review');
  await app.updateDevice({ isMetered: false });
  await app.getButton('Close').click();

  await importModel(app, createGgufFixture({ fileSize: 9_600_000 }));
  await app.getButton('Download Coder 7B').click();
  await expect(page.getByText(/min left/)).toBeVisible();
  await app.updateDevice({ freeDiskBytes: 2e9 });
  await app.getButton('Download Giant 70B').click();
  await app.getButton('Download anyway').click();
  await expect(page.getByText(/^Not enough space/)).toBeVisible();
  await app.captureScreen('models');

  await app.getButton('Pause Coder 7B').click();
  await importModel(app, createProjectorFixture());
  await expect(page.getByText(/^This is a vision projector/)).toBeVisible();
  await app.captureScreen('models-paused');
  await app.getButton('Cancel Coder 7B').click();
  await app.captureScreen('models-discard');
});

test('models that are being installed', async ({ app, page }) => {
  await serveSampleListing(app, (await startFileServer(createGgufFixture())).url);
  await app.continueOffline();
  await page.evaluate(() => {
    const { files } = window.simulator.adapters;
    files.importFile = () => new Promise(() => {});
    files.readBytes = () => new Promise(() => {});
  });
  await app.openTab('Models');
  await importModel(app, createGgufFixture());
  await expect(page.getByText('Importing…')).toBeVisible();
  await app.captureScreen('models-importing');

  await app.getButton('Download Coder 7B').click();
  await expect(page.getByText('Checking the file…')).toBeVisible();
  await app.captureScreen('models-verifying');
});

test('Models screen offline', async ({ app, page }) => {
  await serveSampleListing(app, await startSlowServer());
  await app.continueOffline();
  await app.openTab('Models');
  await expect(page.getByText('Coder 7B')).toBeVisible();
  await app.setAirplaneMode(true);
  await app.captureScreen('models-offline', {
    prepareScreen: () => page.getByText('Giant 70B').evaluate(scrollToCenter),
  });
});

test('details of a loaded model', async ({ app, page }) => {
  await app.continueOffline();
  await app.installScriptedModel();
  const chat = new ChatDriver(app);
  await chat.startChat();
  await chat.completeTurn('What is 2+2?');
  await app.getButton('Back').click();
  await app.openTab('Models');
  await app.getButton(/^Details of/).click();
  await app.captureScreen('model-loaded', {
    prepareScreen: () => page.getByText(/^Loaded on the/).evaluate(scrollToCenter),
  });
});

test('cancelling an import', async ({ app, page }) => {
  await app.continueOffline();
  await app.openTab('Models');
  await page.evaluate(() => {
    window.simulator.adapters.files.importFile = () => new Promise(() => {});
  });
  await importModel(app, createGgufFixture());
  await app.getButton(/^Cancel .*notes/).click();
  await expect(page.getByText('Discard this import?')).toBeVisible();
  await app.captureScreen('model-cancel-import');
});

test('model details', async ({ app, page }) => {
  await app.continueOffline();
  await app.openTab('Models');
  const metadata = { 'tokenizer.chat_template': 'tools <think>', 'llama.context_length': 131_072 };
  await importModel(app, createGgufFixture({ metadata }));
  await app.getButton('Details of Compact 3B').click();
  await app.captureScreen('model-details');

  await app.getButton(/^Add a vision projector/).click();
  await app.captureScreen('model-add-projector');
  await app.pickFile(app.getButton(/^Import from files/), 'mmproj.gguf', createProjectorFixture());
  await expect(app.getButton('Delete the vision projector')).toBeVisible();
  for (let step = 0; step < 3; step++) await app.getButton('Increase Context size').click();
  await expect(page.getByText('This model may not fit in memory')).toBeVisible();
  await app.captureScreen('model-details-too-large');

  await app.getButton('Delete').click();
  await expect(page.getByText('Delete Compact 3B?')).toBeVisible();
  await app.captureScreen('model-delete');
  await app.getButton('Cancel').click();
  await app.getButton('New chat').click();
  await expect(app.getButton('Pick a smaller model')).toBeVisible();
  await app.captureScreen('model-memory-warning');
});

test('a crash during a load', async ({ app, page }) => {
  await app.continueOffline();
  await app.installScriptedModel();
  await page.evaluate(() => {
    const { llama } = window.simulator.adapters;
    const { initLlama } = llama;
    llama.initLlama = (params, onProgress) =>
      params.vocab_only ? initLlama(params, onProgress) : new Promise(() => {});
  });
  await app.getButton('New chat').click();
  await page.getByLabel('Message', { exact: true }).fill('hi');
  await app.getButton('Send').click();
  await expect(page.getByText(/^Loading/).last()).toBeVisible();

  await app.launchApp();
  await app.getButton(/^hi,/).click();
  await expect(app.getButton('Retry on CPU only')).toBeVisible();
  await app.captureScreen('model-crash-warning');
});
