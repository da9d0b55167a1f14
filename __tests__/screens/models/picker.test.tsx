import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ApiModel } from '@/services/models/toModel';

import {
  createModelEntry,
  generateModelEntries,
  ONLINE_ENTRIES,
} from '../../services/models/support/modelEntries';
import { startListingServer } from '../../services/models/support/startListingServer';
import { createTestAdapters } from '../../support/createTestAdapters';
import { pressButton } from '../../support/pressButton';
import { renderApp } from '../../support/renderApp';

async function openPicker(entries: ApiModel[] = ONLINE_ENTRIES, isDown = false) {
  const server = Object.assign(await startListingServer(entries), { isDown });
  const adapters = createTestAdapters({ serverUrl: server.url });
  await renderApp({ adapters, hasLocalProfile: true });
  await pressButton('New chat');
  await pressButton('Choose a model');
  await (isDown
    ? screen.findByText('Couldn’t load the models')
    : screen.findAllByTestId('model-name'));
  return { adapters, server };
}

function getModelNames(): string[] {
  return screen.queryAllByTestId('model-name').map((name) => name.props.children);
}

test('acceptance 5: the video filter lists only models that make video', async () => {
  await openPicker();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Video' }));

  await waitFor(() => expect(getModelNames()).toEqual(['Motion 2']));
});

test('acceptance 6: without a key, a paid OpenRouter model is locked', async () => {
  await openPicker();

  expect(screen.getByRole('button', { name: /^Frontier Max,/ })).toHaveTextContent(
    /Add OpenRouter key/,
  );
  expect(screen.queryByRole('radio', { name: /^Frontier Max,/ })).toBeNull();
});

test('acceptance 6: without a key, a free OpenRouter model is selectable', async () => {
  await openPicker();

  fireEvent.press(screen.getByRole('radio', { name: /^Open 70B,/ }));

  expect(await screen.findByRole('button', { name: 'Model: Open 70B' })).toBeOnTheScreen();
});

test.each([
  ['Frontier Max', 'OpenRouter key'],
  ['Satchel Pro', 'Plan & usage'],
])('the locked row %s opens the screen "%s"', async (modelName, title) => {
  await openPicker();

  await pressButton(new RegExp(`^${modelName},`));

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('an online model is disabled and marked Offline in airplane mode', async () => {
  const { adapters } = await openPicker();

  act(() => adapters.network.setAirplaneMode(true));

  expect(screen.getByRole('button', { name: /^Open 70B,.*Offline/ })).toBeDisabled();
});

test('a listed model that is too large needs confirmation before its download', async () => {
  const entry = { name: 'Giant', url: 'http://127.0.0.1:1/giant.gguf', fileSize: 42.5e9 };
  const { adapters } = await openPicker([createModelEntry('local:giant', entry)]);

  await pressButton('Download Giant');

  expect(await screen.findByText(/needs about 42.8 GB .* can spare 5.3 GB/)).toBeOnTheScreen();
  expect(adapters.network.requests.map(({ url }) => url)).not.toContain(entry.url);
});

test('Retry loads the list after a failure', async () => {
  const { server } = await openPicker(ONLINE_ENTRIES, true);
  server.isDown = false;

  await pressButton('Retry');

  expect(await screen.findByText('Open 70B')).toBeOnTheScreen();
});

test('search finds a model outside the mounted window', async () => {
  await openPicker(generateModelEntries(1000));

  fireEvent.changeText(screen.getByLabelText('Search 1,000 models'), 'model 999');

  await waitFor(() => expect(getModelNames()).toEqual(['Lab: Model 999']));
});
