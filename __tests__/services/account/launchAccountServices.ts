import type { AccountService } from '@/services/account/AccountService';
import { createAccountService } from '@/services/account/createAccountService';
import { createDeviceService } from '@/services/account/createDeviceService';
import { createPurchaseService } from '@/services/account/createPurchaseService';
import type { DeviceService } from '@/services/account/DeviceService';
import type { PurchaseService } from '@/services/account/PurchaseService';
import { createUsageService } from '@/services/usage/createUsageService';
import type { UsageService } from '@/services/usage/UsageService';
import type { Account } from '@/types/account';

import { createTestAdapters, type TestAdapters } from '../../support/createTestAdapters';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import {
  MOCK_CREDENTIALS,
  startMockAccountServer,
  type MockAccountServer,
} from '../../support/startMockAccountServer';

export interface AccountServices extends TestContext {
  account: AccountService;
  usage: UsageService;
  purchases: PurchaseService;
  devices: DeviceService;
}

type ServicesWithServer = AccountServices & { server: MockAccountServer };

export async function launchAccountServices(adapters: TestAdapters): Promise<AccountServices> {
  const context = await createTestContext(adapters);
  const account = await createAccountService(context);
  return {
    ...context,
    account,
    usage: createUsageService(context, { account }),
    purchases: createPurchaseService(context, { account }),
    devices: createDeviceService(context, { account }),
  };
}

export async function relaunchServices(services: AccountServices): Promise<AccountServices> {
  await services.dispose();
  return launchAccountServices(services.adapters);
}

export async function launchSignedOut(overrides?: Partial<Account>): Promise<ServicesWithServer> {
  const server = await startMockAccountServer(overrides);
  const services = await launchAccountServices(createTestAdapters({ serverUrl: server.url }));
  return { ...services, server };
}

export function signIn(account: AccountService): Promise<void> {
  return account.signInWithPassword('user@example.com', MOCK_CREDENTIALS.password);
}

export async function launchSignedIn(overrides?: Partial<Account>): Promise<ServicesWithServer> {
  const services = await launchSignedOut(overrides);
  await signIn(services.account);
  await services.usage.syncEvents();
  return services;
}
