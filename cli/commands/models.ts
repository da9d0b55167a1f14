import { fetchModels } from '../catalog';
import type { ProgramOptions } from '../createProgram';
import { loadCredentials } from '../credentials';
import { writeJson, writeTable } from '../terminal';

export async function runModels(options: ProgramOptions): Promise<void> {
  const models = await fetchModels(await loadCredentials());
  if (options.json) {
    const entries = models.map(({ id, name, access, capabilities, contextTokens }) => {
      return { id, name, access, capabilities, contextTokens };
    });
    writeJson({ models: entries });
    return;
  }
  writeTable([
    ['ID', 'NAME', 'ACCESS', 'CAPABILITIES'],
    ...models.map((model) => [model.id, model.name, model.access, model.capabilities.join(', ')]),
  ]);
}
