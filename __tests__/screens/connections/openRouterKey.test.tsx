import { screen } from '@testing-library/react-native';

import {
  startMockKeyEndpoint,
  VALID_KEY,
  type MockKeyEndpoint,
} from '../../services/connections/startMockKeyEndpoint';
import { createTestAdapters } from '../../support/createTestAdapters';
import { pressButton } from '../../support/pressButton';
import { renderApp } from '../../support/renderApp';
import { openTab, typeText } from '../../support/userActions';

async function renderKeyScreen({ hasKey = false } = {}): Promise<MockKeyEndpoint> {
  const mock = await startMockKeyEndpoint();
  const adapters = createTestAdapters({ openRouterBaseUrl: mock.url });
  await renderApp({
    adapters,
    hasLocalProfile: true,
    prepareServices: (services) => hasKey && services.openRouterKey.saveKey(VALID_KEY),
  });
  await openTab('Settings');
  await pressButton(/^OpenRouter key/);
  return mock;
}

test('shows a saved key masked, with its spending', async () => {
  await renderKeyScreen();

  await typeText('API key', ` ${VALID_KEY}\n`);
  await pressButton('Test and save');

  await screen.findByText('This key works · $1.50 spent, $8.50 left of its limit');
  expect(screen.getByLabelText('Saved key ending in 9f2c')).toHaveTextContent('•••• 9f2c');
});

test('keeps the typed key in the field when OpenRouter rejects it', async () => {
  await renderKeyScreen();

  await typeText('API key', 'sk-or-v1-revoked');
  await pressButton('Test and save');

  await screen.findByText('Your OpenRouter key was rejected');
  expect(screen.getByLabelText('API key')).toHaveDisplayValue('sk-or-v1-revoked');
});

test('reports a saved key that has since been revoked', async () => {
  const mock = await renderKeyScreen({ hasKey: true });
  mock.validKeys = [];

  await pressButton('Test key');

  expect(await screen.findByText('Your OpenRouter key was rejected')).toBeOnTheScreen();
});

test('warns when the spending limit of the key is reached', async () => {
  const mock = await renderKeyScreen({ hasKey: true });
  mock.data.limit_remaining = 0;

  await pressButton('Test key');

  expect(await screen.findByText(/reached its spending limit/)).toBeOnTheScreen();
});

test('returns to the empty form after a confirmed removal', async () => {
  await renderKeyScreen({ hasKey: true });

  await pressButton('Remove key');
  await pressButton('Remove');

  expect(await screen.findByText('Use your own key')).toBeOnTheScreen();
});
