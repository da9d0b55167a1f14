import { expect, test } from 'vitest';
import type { OpenRouterEntry } from '../../src/models/openrouter-listing.js';
import { isUsable, toModel } from '../../src/models/openrouter-model.js';

const CHAT_ENDPOINT = '/api/v1/chat/completions';
const ZERO_PRICING = { prompt: '0', completion: '0' };

function createEntry(fields: Partial<OpenRouterEntry> & { inputs?: string[]; outputs?: string[] }) {
  const { inputs = ['text'], outputs = ['text'] } = fields;
  const architecture = { input_modalities: inputs, output_modalities: outputs };
  return { id: 'vendor/model', name: 'Model', architecture, pricing: ZERO_PRICING, ...fields };
}

test.each([
  ['vendor/model:free', ZERO_PRICING, 'free'],
  ['openrouter/free', ZERO_PRICING, 'free'],
  ['vendor/model:free', { ...ZERO_PRICING, discount: 0.5 }, 'free'],
  ['vendor/model', ZERO_PRICING, 'byok'],
  ['vendor/model:free', { ...ZERO_PRICING, request: '0.04' }, 'byok'],
  ['vendor/model:free', { ...ZERO_PRICING, overrides: [{ prompt: '0.000001' }] }, 'byok'],
  ['openrouter/auto', { prompt: '-1', completion: '-1' }, 'byok'],
])('gives %s with pricing %j the access %s', (id, pricing, expectedAccess) => {
  expect(toModel(createEntry({ id, pricing })).access).toBe(expectedAccess);
});

test.each([
  [
    { prompt: '0.00000025', completion: '0.000015' },
    { promptUsdPerMillion: 0.25, completionUsdPerMillion: 15 },
  ],
  [{ prompt: '-1', completion: '-1' }, null],
  [{ ...ZERO_PRICING, request: '0.1' }, null],
])('converts pricing %j to price %j', (pricing, expectedPrice) => {
  expect(toModel(createEntry({ pricing })).price).toEqual(expectedPrice);
});

test.each([
  [{}, []],
  [{ id: 'vendor/model-coder' }, ['code']],
  [{ description: 'Built for agentic coding.' }, ['code']],
  [{ inputs: ['text', 'image'] }, ['vision']],
  [{ inputs: ['text', 'video'] }, []],
  [{ supported_parameters: ['reasoning', 'tools'] }, ['reasoning', 'document']],
])('derives from %j the capabilities %j', (fields, expectedCapabilities) => {
  expect(toModel(createEntry(fields)).capabilities).toEqual(expectedCapabilities);
});

test.each([
  [['image'], ['/api/v1/images'], 'image', 'images', false],
  [['image', 'text'], [CHAT_ENDPOINT, '/api/v1/images'], 'image', 'images', true],
  [['text', 'image'], [CHAT_ENDPOINT], 'image', 'chat', true],
  [['speech'], ['/api/v1/audio/speech'], 'audio', 'speech', false],
  [['text', 'audio'], [CHAT_ENDPOINT], 'audio', 'chat', true],
  [['video'], undefined, 'video', 'videos', false],
])(
  'maps outputs %j at endpoints %j to %s through %s',
  (outputs, endpoints, capability, mediaEndpoint, canChat) => {
    expect(toModel(createEntry({ outputs, endpoints }))).toMatchObject({
      capabilities: [capability],
      mediaEndpoint,
      canChat,
    });
  },
);

test.each([
  [{}, true],
  [{ expiration_date: '2027-02-01' }, true],
  [{ expiration_date: '2027-01-01' }, false],
  [{ id: 'vendor/model:batch' }, false],
  [{ endpoints: ['/api/v1/batches'] }, false],
  [{ outputs: ['embeddings'] }, false],
  [{ inputs: ['audio'] }, false],
])('isUsable for an entry with %j is %s', (fields, expectedUsability) => {
  expect(isUsable(createEntry(fields), new Date('2027-01-15'))).toBe(expectedUsability);
});
