import fc from 'fast-check';

import { parseOllamaUrl } from '@/services/connections/parseOllamaUrl';

test.each([
  [' ollama.example:11434/ ', 'http://ollama.example:11434'],
  ['http://ollama.example:11434/api/tags', 'http://ollama.example:11434'],
  ['http://ollama.example:11434/v1', 'http://ollama.example:11434'],
  ['HTTP://Ollama.Example:11434/v1/chat/completions/?a=1#b', 'http://ollama.example:11434'],
  ['192.168.1.20', 'http://192.168.1.20:11434'],
  ['studio.local', 'http://studio.local:11434'],
  ['studio:8080', 'http://studio:8080'],
  ['studio.local:80', 'http://studio.local'],
  ['localhost', 'http://localhost:11434'],
  ['[fd00::1]', 'http://[fd00::1]:11434'],
  ['https://ollama.example', 'https://ollama.example'],
  ['https://proxy.example/ollama/api/tags', 'https://proxy.example/ollama'],
  ['https://proxy.example/api/ollama/', 'https://proxy.example/api/ollama'],
])('normalises %j to %s', (input, expected) => {
  expect(parseOllamaUrl(input)).toBe(expected);
});

test.each([
  '',
  'h',
  'http',
  'http:',
  'http:/',
  'http://',
  'studio.',
  'my computer.local',
  'studio.local:99999',
  'ftp://ollama.example',
  'https://user:password@ollama.example',
])('rejects %j', (input) => {
  expect(parseOllamaUrl(input)).toBeNull();
});

test('is idempotent', () => {
  const parts = ['http://', 'https://', 'a', '.', ':', '80', '/', '/api', '/v1', '?', '@', '[::1]'];
  const inputs = fc.oneof(fc.string(), fc.string({ unit: fc.constantFrom(...parts) }));
  fc.assert(
    fc.property(inputs, (input) => {
      const url = parseOllamaUrl(input);
      expect(url && parseOllamaUrl(url)).toBe(url);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
