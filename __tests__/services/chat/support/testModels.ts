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

function extendToolModel(id: string, fields: Partial<Model>): Model {
  return { ...TOOL_MODEL, id, name: id, ...fields };
}

export const PLAIN_MODEL = extendToolModel('ollama:plain', { capabilities: [] });
export const SMALL_MODEL = extendToolModel('ollama:small', { contextTokens: 2048 });
export const VISION_MODEL = extendToolModel('ollama:vision', { capabilities: ['vision'] });
export const IMAGE_CHAT_MODEL = extendToolModel('openrouter:image-chat', {
  source: 'openrouter',
  capabilities: ['document', 'image'],
});
export const IMAGE_MODEL = extendToolModel('openrouter:image', {
  source: 'openrouter',
  capabilities: ['image'],
  canChat: false,
});
export const VIDEO_MODEL = extendToolModel('openrouter:video', {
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
