import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { parseConfig } from '../../src/config.js';
import { readModelsFile } from '../../src/models/models-file.js';
import { createTemporaryDirectory } from '../support/processes.js';

test('the default models file has one free image model and no download', () => {
  const config = parseConfig({
    DATABASE_URL: 'postgresql:///satchel',
    PUBLIC_URL: 'https://satchel.test',
  });

  expect(readModelsFile(config.MODELS_FILE)).toEqual({
    hosted: [],
    freeImageModels: [{ id: expect.any(String) }],
    downloads: [],
  });
});

test('names the invalid field of a models file', () => {
  const filePath = join(createTemporaryDirectory(), 'models.json');
  writeFileSync(filePath, JSON.stringify({ hosted: [{ id: 'a' }] }));

  expect(() => readModelsFile(filePath)).toThrow(/MODELS_FILE[^]*hosted\[0\]\.upstreamModel/);
});
