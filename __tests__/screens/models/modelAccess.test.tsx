import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ApiModel } from '@/services/models/toModel';

import { createGgufFixture } from '../../services/models/support/ggufFixtures';
import {
  createModelEntry,
  FREE_ENTRY,
  HOSTED_ENTRY,
  ONLINE_ENTRIES,
  PAID_ENTRY,
} from '../../services/models/support/modelEntries';
import { startFileServer } from '../../services/models/support/startFileServer';
import { startListingServer } from '../../services/models/support/startListingServer';
import { createTestAdapters } from '../../support/createTestAdapters';
import { pressButton } from '../../support/pressButton';
import { renderApp, type RenderedApp } from '../../support/renderApp';
import { sendMessage } from '../../support/userActions';

const LISTED_ENTRY = createModelEntry('local:compact', {
  name: 'Compact 3B',
  url: 'http://127.0.0.1:1/compact.gguf',
});

/** Launches a local profile with one conversation, whose model is `entry`. */
async function renderWithModel(entry: ApiModel, entries = ONLINE_ENTRIES): Promise<RenderedApp> {
  const server = await startListingServer(entries);
  return renderApp({
    adapters: createTestAdapters({ serverUrl: server.url }),
    hasLocalProfile: true,
    async prepareServices({ models, conversations }) {
      await models.refreshModels();
      const { id } = await conversations.createConversation();
      await conversations.setModel(id, models.getModel(entry.id)!);
    },
  });
}

async function openChatWithModel(entry: ApiModel, entries?: ApiModel[]): Promise<RenderedApp> {
  const app = await renderWithModel(entry, entries);
  fireEvent.press(await screen.findByTestId('conversation-row'));
  return app;
}

test('each picker row states what its model costs', async () => {
  await openChatWithModel(HOSTED_ENTRY, [HOSTED_ENTRY, PAID_ENTRY, LISTED_ENTRY]);

  await pressButton(/^Model: /);

  expect(await screen.findByLabelText(/^Satchel Pro, Hosted/)).toHaveTextContent(/Needs plan/);
  expect(screen.getByLabelText(/^Frontier Max,/)).toHaveTextContent(/Your key/);
  expect(screen.getByText('Free')).toBeOnTheScreen();
});

test('"Use a free model" lists only free models', async () => {
  await openChatWithModel(HOSTED_ENTRY);
  await sendMessage('Hello');

  await pressButton('Use a free model');

  const names = await screen.findAllByTestId('model-name');
  expect(names.map((name) => name.props.children)).toEqual(['Open 70B']);
});

test('a local profile that sends to a free model is asked to sign in and keeps its draft', async () => {
  await openChatWithModel(FREE_ENTRY);

  await sendMessage('Hello');

  expect(await screen.findByText('Sign in to use this model')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('the image button of a vision model attaches an image', async () => {
  const { adapters } = await openChatWithModel(HOSTED_ENTRY);
  adapters.pickers.queueFile('photo.jpg', Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));

  await pressButton('Attach an image');

  expect(await screen.findByLabelText('Remove photo.jpg')).toBeOnTheScreen();
});

test('a conversation whose local model has no file has no Offline badge', async () => {
  await renderWithModel(LISTED_ENTRY, [LISTED_ENTRY]);

  expect(await screen.findByTestId('conversation-row')).not.toHaveTextContent(/Offline/);
});

test('Cancel discards an interrupted download and its partial file', async () => {
  const fileServer = await startFileServer(createGgufFixture(), { stallOffset: 100 });
  const entry = { ...LISTED_ENTRY, url: fileServer.url };
  const { adapters } = await openChatWithModel(FREE_ENTRY, [FREE_ENTRY, entry]);
  await pressButton(/^Model: /);
  await pressButton('Download Compact 3B');
  await waitFor(() => expect(fileServer.requests).toHaveLength(1));
  fileServer.closeConnections();
  await screen.findByText('Interrupted');

  await pressButton('Cancel Compact 3B');
  await pressButton('Discard');

  expect(await screen.findByLabelText('Download Compact 3B')).toBeOnTheScreen();
  await waitFor(async () => expect(await adapters.files.listDirectory('models')).toEqual([]));
});

test('Cancel asks before it discards a download that has received no bytes', async () => {
  const fileServer = await startFileServer(createGgufFixture(), { stallOffset: 0 });
  await openChatWithModel(FREE_ENTRY, [FREE_ENTRY, { ...LISTED_ENTRY, url: fileServer.url }]);
  await pressButton(/^Model: /);
  await pressButton('Download Compact 3B');

  await pressButton('Cancel Compact 3B');

  expect(await screen.findByText('Discard this download?')).toBeOnTheScreen();
});
