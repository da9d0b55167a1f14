import { screen, waitFor } from '@testing-library/react-native';

import { createFakeLlama } from '../../services/models/support/createFakeLlama';
import { createGgufFixture } from '../../services/models/support/ggufFixtures';
import {
  type FileServerOptions,
  startFileServer,
} from '../../services/models/support/startFileServer';
import { createTestAdapters, type TestAdapters } from '../../support/createTestAdapters';
import { pressButton } from '../../support/pressButton';
import { renderApp, type RenderAppOptions } from '../../support/renderApp';
import { openTab, typeText } from '../../support/userActions';
import { waitUntil } from '../../support/waitUntil';

const LARGE_FILE_OPTIONS = { announcedSize: 4.4e9, stallOffset: 1000 };

async function openModelsTab(options: RenderAppOptions = {}): Promise<TestAdapters> {
  const { adapters } = await renderApp({ hasLocalProfile: true, ...options });
  await openTab('Models');
  return adapters;
}

async function submitFileUrl(content: Buffer, options?: Partial<FileServerOptions>) {
  const server = await startFileServer(content, options);
  await pressButton('Add');
  await typeText('Model URL', server.url);
  await pressButton('Continue');
  return server;
}

/** Opens the details of an imported model. `isLoadPending` leaves the marker of a crashed load. */
async function openModelDetails(adapters = createTestAdapters(), isLoadPending = false) {
  await openModelsTab({
    adapters,
    async prepareServices({ localModels, models }) {
      adapters.pickers.queueFile('model.gguf', createGgufFixture());
      const modelId = await localModels.importModel();
      await waitUntil(() => models.getModel(modelId ?? '')?.downloadState === 'ready');
      if (isLoadPending) localModels.store.setState({ loadingModelId: modelId });
    },
  });
  await pressButton('Details of Compact 3B');
  return adapters;
}

test('a download by URL ends in a ready row with its quantisation and memory fit', async () => {
  await openModelsTab();
  await submitFileUrl(createGgufFixture());

  await pressButton('Download');

  expect(await screen.findByRole('button', { name: 'Details of Compact 3B' })).toHaveTextContent(
    /4 KB · Q4_K_M.*Fits this device/,
  );
});

test('a link to a web page shows its error and keeps the typed link', async () => {
  await openModelsTab();

  const { url } = await submitFileUrl(Buffer.from('<html></html>'));

  expect(await screen.findByText(/^This is a web page/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Model URL')).toHaveDisplayValue(url);
});

test('a large download on mobile data shows a warning first', async () => {
  const adapters = createTestAdapters();
  adapters.network.setMetered(true);
  await openModelsTab({ adapters });

  await submitFileUrl(createGgufFixture(), LARGE_FILE_OPTIONS);

  expect(await screen.findByText(/mobile data. This download uses 4.4 GB/)).toBeOnTheScreen();
});

test('a file that does not fit shows the space that it needs', async () => {
  const adapters = await openModelsTab();
  adapters.files.setFreeBytes(1e9);
  await submitFileUrl(createGgufFixture(), LARGE_FILE_OPTIONS);

  await pressButton('Download');

  expect(await screen.findByText('Not enough space (needs 4.4 GB)')).toBeOnTheScreen();
});

test('a paused download completes after Resume', async () => {
  await openModelsTab();
  const server = await submitFileUrl(createGgufFixture(), { stallOffset: 1000 });
  await pressButton('Download');
  await pressButton('Pause model');
  server.stallOffset = null;

  await pressButton('Resume model');

  expect(await screen.findByText('Compact 3B')).toBeOnTheScreen();
});

test('a download offers no Pause during verification', async () => {
  const adapters = await openModelsTab();
  const content = createGgufFixture();
  const headerRead = Promise.withResolvers<Uint8Array>();
  adapters.files.readBytes = () => headerRead.promise;
  await submitFileUrl(content);

  await pressButton('Download');

  await screen.findByText('Checking the file…');
  expect(screen.queryByRole('button', { name: 'Pause model' })).not.toBeOnTheScreen();
  headerRead.resolve(content);
  await screen.findByText('Compact 3B');
});

test('Import from files adds the picked model', async () => {
  const adapters = await openModelsTab();
  adapters.pickers.queueFile('model.gguf', createGgufFixture());
  await pressButton('Add');

  await pressButton(/^Import from files/);

  expect(await screen.findByText('Compact 3B')).toBeOnTheScreen();
});

test('Delete removes the file after a confirmation', async () => {
  const adapters = await openModelDetails();
  await pressButton('Delete');
  await screen.findByText('Delete Compact 3B?');

  await pressButton('Delete');

  await screen.findByText('No models on this device yet');
  await waitFor(async () => expect(await adapters.files.listDirectory('models')).toEqual([]));
});

test('a larger context size shows its memory cost', async () => {
  await openModelDetails();

  await pressButton('Increase Context size');

  expect(await screen.findByText(/takes about 1.9 GB of memory/)).toBeOnTheScreen();
});

test('after a crash during a load, a chat names the model and offers a CPU-only retry', async () => {
  const llama = createFakeLlama();
  await openModelDetails(createTestAdapters({ llama }), true);

  await pressButton('New chat');

  await screen.findByRole('button', { name: 'Pick another model' });
  expect(screen.getAllByText('Satchel closed while it was loading Compact 3B.')).not.toEqual([]);
  expect(screen.getAllByRole('button', { name: 'Retry on CPU only' })).not.toEqual([]);
  expect(llama.loads).toEqual([]);
});

test('Load anyway dismisses the memory warning', async () => {
  const adapters = createTestAdapters();
  adapters.device.totalMemoryBytes = 1e9;
  await openModelDetails(adapters);
  await screen.findByText('This model may not fit in memory');

  await pressButton('Load anyway');

  expect(screen.queryByText('This model may not fit in memory')).toBeNull();
});
