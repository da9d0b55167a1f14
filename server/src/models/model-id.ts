export const MODEL_SOURCES = ['local', 'ollama', 'hosted', 'openrouter'] as const;

export type ModelSource = (typeof MODEL_SOURCES)[number];

export function formatModelId(source: ModelSource, name: string): string {
  return `${source}:${name}`;
}

/** Returns undefined when `modelId` does not start with a known `<source>:` prefix. */
export function getModelSource(modelId: string): ModelSource | undefined {
  return MODEL_SOURCES.find((source) => modelId.startsWith(`${source}:`));
}
