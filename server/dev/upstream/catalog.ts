import type { ModelsFile } from '../../src/models/models-file.js';

const CHAT = '/api/v1/chat/completions';
const NO_PRICE = { prompt: '0', completion: '0' };

interface EntryOptions {
  inputs?: string[];
  outputs?: string[];
  parameters?: string[];
  endpoints?: string[];
  pricing?: Record<string, string>;
  contextLength?: number;
}

function createEntry(id: string, name: string, options: EntryOptions) {
  const { inputs = ['text'], outputs = ['text'], contextLength = 131_072 } = options;
  return {
    id,
    name,
    description: 'A scripted test model.',
    context_length: contextLength,
    architecture: { input_modalities: inputs, output_modalities: outputs },
    pricing: options.pricing ?? NO_PRICE,
    top_provider: { max_completion_tokens: contextLength > 0 ? 16_384 : null },
    supported_parameters: options.parameters ?? [],
    endpoints: options.endpoints ?? [CHAT],
  };
}

const IMAGE_MODEL_ID = 'scripted/image-lite';
const SPEECH_MODEL_ID = 'scripted/speech';

export const OPENROUTER_ENTRIES = [
  createEntry('scripted/chat:free', 'Scripted Chat', {
    inputs: ['text', 'image'],
    parameters: ['tools', 'reasoning'],
  }),
  createEntry('scripted/plain:free', 'Scripted Plain', { contextLength: 32_768 }),
  createEntry(IMAGE_MODEL_ID, 'Scripted Image Lite', {
    outputs: ['image'],
    endpoints: ['/api/v1/images'],
    pricing: { ...NO_PRICE, image_output: '0.000003' },
    contextLength: 0,
  }),
  createEntry('scripted/coder', 'Scripted Coder', {
    parameters: ['tools', 'reasoning'],
    pricing: { prompt: '0.000003', completion: '0.000015' },
    contextLength: 200_000,
  }),
  createEntry('scripted/image-chat', 'Scripted Image Chat', {
    inputs: ['text', 'image'],
    outputs: ['text', 'image'],
    endpoints: [CHAT, '/api/v1/images'],
    pricing: { prompt: '0.00000025', completion: '0.0000015', image_output: '0.00003' },
  }),
  createEntry(SPEECH_MODEL_ID, 'Scripted Speech', {
    outputs: ['speech'],
    endpoints: ['/api/v1/audio/speech'],
    pricing: { prompt: '0.0000006', completion: '0' },
    contextLength: 0,
  }),
  createEntry('scripted/audio-chat', 'Scripted Audio Chat', {
    outputs: ['text', 'audio'],
    pricing: { prompt: '0.0000025', completion: '0.00001' },
  }),
  createEntry('scripted/video', 'Scripted Video', {
    outputs: ['video'],
    endpoints: ['/api/v1/videos'],
    contextLength: 0,
  }),
];

export const OPENROUTER_SPEECH_ENTRIES = [
  {
    id: SPEECH_MODEL_ID,
    output_modalities: [
      {
        type: 'speech',
        supported_parameters: {
          response_format: { type: 'enum', values: ['wav', 'pcm'] },
          voice: { type: 'enum', values: ['alloy', 'coral'] },
        },
      },
    ],
  },
];

export const SCRIPTED_MODELS_FILE: ModelsFile = {
  hosted: [
    {
      id: 'satchel-swift',
      name: 'Satchel Swift',
      upstreamModel: 'scripted-swift',
      capabilities: ['code', 'document'],
      contextTokens: 32_768,
      maxOutputTokens: 4096,
    },
    {
      id: 'satchel-pro',
      name: 'Satchel Pro',
      upstreamModel: 'scripted-pro',
      capabilities: ['code', 'reasoning', 'vision', 'document'],
      contextTokens: 131_072,
      maxOutputTokens: 8192,
    },
  ],
  freeImageModels: [{ id: IMAGE_MODEL_ID }],
  downloads: [],
};
