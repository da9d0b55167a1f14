import type { Model } from '@/types/model';

export const TOOL_MODEL: Model = {
  id: 'ollama:tools',
  source: 'ollama',
  name: 'Tool model',
  capabilities: ['document'],
  access: 'free',
  contextTokens: 32_768,
  canChat: true,
  downloadState: 'none',
};

function createModel(id: string, fields: Partial<Model>): Model {
  return { ...TOOL_MODEL, id, name: id, ...fields };
}

export const PLAIN_MODEL = createModel('ollama:plain', { capabilities: [] });
export const SMALL_MODEL = createModel('ollama:small', { contextTokens: 2048 });
export const VISION_MODEL = createModel('ollama:vision', { capabilities: ['vision'] });
export const IMAGE_CHAT_MODEL = createModel('openrouter:image-chat', {
  source: 'openrouter',
  capabilities: ['document', 'image'],
});
export const IMAGE_MODEL = createModel('openrouter:image', {
  source: 'openrouter',
  capabilities: ['image'],
  canChat: false,
});
export const VIDEO_MODEL = createModel('openrouter:video', {
  source: 'openrouter',
  access: 'byok',
  capabilities: ['video'],
  canChat: false,
});

export const TEST_MODELS = [
  TOOL_MODEL,
  PLAIN_MODEL,
  SMALL_MODEL,
  VISION_MODEL,
  IMAGE_CHAT_MODEL,
  IMAGE_MODEL,
  VIDEO_MODEL,
];
