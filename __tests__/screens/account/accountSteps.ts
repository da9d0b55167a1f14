import { fireEvent, screen } from '@testing-library/react-native';

import type { Account } from '@/types/account';

import { HOSTED_MODEL } from '../../support/accountFixtures';
import { createTestAdapters } from '../../support/createTestAdapters';
import type { TestServices } from '../../support/createTestServices';
import { pressButton } from '../../support/pressButton';
import { renderApp, type RenderAppOptions, type RenderedApp } from '../../support/renderApp';
import {
  MOCK_CREDENTIALS,
  startMockAccountServer,
  type MockAccountServer,
} from '../../support/startMockAccountServer';

export type AppWithServer = RenderedApp & { server: MockAccountServer };

export async function renderAppWithServer(
  accountOverrides: Partial<Account> = {},
  options: RenderAppOptions = {},
): Promise<AppWithServer> {
  const server = await startMockAccountServer(accountOverrides);
  const adapters = createTestAdapters({ serverUrl: server.url });
  return { ...(await renderApp({ ...options, adapters })), server };
}

export function renderSignedInApp(
  accountOverrides: Partial<Account> = {},
  options: RenderAppOptions = {},
): Promise<AppWithServer> {
  return renderAppWithServer(accountOverrides, {
    ...options,
    async prepare(services) {
      await services.account.signInWithPassword('user@example.com', MOCK_CREDENTIALS.password);
      await options.prepare?.(services);
    },
  });
}

export async function createHostedConversation(services: TestServices): Promise<void> {
  await services.models.refreshModels();
  const { id } = await services.conversations.createConversation();
  await services.conversations.setModel(id, services.models.getModel(HOSTED_MODEL.id)!);
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function sendMessage(text: string): Promise<void> {
  await typeText('Message', text);
  await pressButton('Send');
}
