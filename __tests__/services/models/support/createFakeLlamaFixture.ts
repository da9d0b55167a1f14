import { createTestAdapters } from '../../../support/createTestAdapters';
import { waitUntil } from '../../../support/waitUntil';
import { createFakeLlama } from './createFakeLlama';
import { createModelFixture } from './createModelFixture';

/** The model services with a fake Llama and one ready model. */
export async function createFakeLlamaFixture() {
  const llama = createFakeLlama();
  const fixture = await createModelFixture(createTestAdapters({ llama }));
  return {
    ...fixture,
    llama,
    modelId: await fixture.importModel(),
    waitForCompletion: (index = 0) => waitUntil(() => llama.completions[index]),
  };
}
