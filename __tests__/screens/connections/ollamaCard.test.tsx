import { screen } from '@testing-library/react-native';

import { startMockOllama } from '../../services/connections/startMockOllama';
import { pressButton } from '../../support/pressButton';
import { renderApp, type RenderAppOptions, type RenderedApp } from '../../support/renderApp';
import { openTab, typeText } from '../../support/userActions';

const ADDRESS_ERROR_TEXT = /^Enter your computer’s address/;

async function renderOllamaCard(
  prepareServices?: RenderAppOptions['prepareServices'],
): Promise<RenderedApp> {
  const app = await renderApp({ hasLocalProfile: true, prepareServices });
  await openTab('Models');
  return app;
}

async function submitAddress(address: string): Promise<void> {
  await typeText('Ollama address', address);
  await pressButton('Test the Ollama server');
}

test('shows the model count and the normalised address after a successful test', async () => {
  const { url } = await startMockOllama();
  await renderOllamaCard();

  await submitAddress(`${url}/api/tags`);

  expect(await screen.findByText('Connected · 1 model')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ollama address')).toHaveDisplayValue(url);
});

test('shows an inline error and makes no request for an incomplete address', async () => {
  const { adapters } = await renderOllamaCard();

  await submitAddress('http://');

  expect(await screen.findByText(ADDRESS_ERROR_TEXT)).toBeOnTheScreen();
  expect(adapters.network.requests).toEqual([]);
});

test('launches normally and shows an inline error when the stored address is incomplete', async () => {
  await renderOllamaCard((services) => services.preferences.setState({ ollamaUrl: 'http' }));

  expect(await screen.findByText(ADDRESS_ERROR_TEXT)).toBeOnTheScreen();
});

test('asks for the token after a 401 and connects with it', async () => {
  const { url } = await startMockOllama({ prefix: '/ollama', token: 'proxy-token' });
  await renderOllamaCard();
  await submitAddress(url);

  await typeText('Access token', 'proxy-token');
  await pressButton('Test the Ollama server');

  expect(await screen.findByText('Connected · 1 model')).toBeOnTheScreen();
});

test('shows why the saved server is unreachable', async () => {
  const mock = await startMockOllama();

  await renderOllamaCard(async (services) => {
    await services.ollama.connectServer({ url: mock.url });
    mock.failureStatus = 403;
  });

  expect(await screen.findByText(/^The server refused the request/)).toBeOnTheScreen();
});

test('clears the address when the server is removed', async () => {
  const { url } = await startMockOllama();
  await renderOllamaCard((services) => services.ollama.connectServer({ url }));

  await pressButton('Ollama options');
  await pressButton('Remove server');
  await pressButton('Remove');

  expect(await screen.findByDisplayValue('')).toHaveAccessibleName('Ollama address');
});
