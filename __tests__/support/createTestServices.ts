import { createServices, type Services } from '@/services/createServices';
import type { Model } from '@/types/model';

import { generateScriptedGguf } from '../../dev/gguf/generateScriptedGguf';
import { registerCleanup } from './cleanup';
import { createTestAdapters, type TestAdapters } from './createTestAdapters';
import { waitUntil } from './waitUntil';

export interface TestServices extends Services {
  adapters: TestAdapters;
}

/** Creates the app's services as a launch does. They are disposed after the current test. */
export async function createTestServices(adapters = createTestAdapters()): Promise<TestServices> {
  const services = await createServices(adapters);
  registerCleanup(services.dispose);
  return { ...services, adapters };
}

/** Imports the scripted GGUF through the file picker and waits until it can be used. */
export async function installScriptedModel(services: TestServices): Promise<Model> {
  services.adapters.pickers.queueFile('scripted.gguf', generateScriptedGguf());
  const modelId = await services.localModels.importModel();
  if (!modelId) throw new Error('importModel returned no model id');
  return waitUntil(
    () => services.models.getAvailability(modelId).isAvailable && services.models.getModel(modelId),
  );
}
