import type { Account } from '@/types/account';

import { HOSTED_MODEL } from '../../support/accountFixtures';
import { createTestAdapters } from '../../support/createTestAdapters';
import type { TestServices } from '../../support/createTestServices';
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
    async prepareServices(services) {
      await services.account.signInWithPassword('user@example.com', MOCK_CREDENTIALS.password);
      await options.prepareServices?.(services);
    },
  });
}

export async function createHostedConversation(services: TestServices): Promise<void> {
  await services.models.refreshModels();
  const { id } = await services.conversations.createConversation();
  await services.conversations.setModel(id, services.models.getModel(HOSTED_MODEL.id)!);
}
