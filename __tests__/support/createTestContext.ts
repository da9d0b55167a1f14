import { createContext } from '@/services/createContext';
import type { ServiceContext } from '@/services/ServiceContext';

import { registerCleanup } from './cleanup';
import { createTestAdapters, type TestAdapters } from './createTestAdapters';

export interface TestContext extends ServiceContext {
  adapters: TestAdapters;
  /** Runs the services' cleanup and closes the database. It also runs after the current test. */
  dispose(): Promise<void>;
}

export async function createTestContext(adapters = createTestAdapters()): Promise<TestContext> {
  const context = await createContext(adapters);
  registerCleanup(context.dispose);
  return { ...context, adapters };
}
