import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { parseConfig } from '../src/config.js';
import { readModelsFile } from '../src/models/models-file.js';
import { createTemporaryDirectory } from './support/processes.js';

const MINIMAL = { DATABASE_URL: 'postgresql:///satchel', PUBLIC_URL: 'https://satchel.test/' };

test('applies safe defaults', () => {
  expect(parseConfig(MINIMAL)).toMatchObject({
    HOST: '127.0.0.1',
    PUBLIC_URL: 'https://satchel.test',
    TRUSTED_PROXY_COUNT: 0,
    ALLOW_SANDBOX_PURCHASES: false,
  });
});

test('names every missing variable', () => {
  expect(() => parseConfig({ DATABASE_URL: '' })).toThrow(
    /DATABASE_URL: is required\s+PUBLIC_URL: is required/,
  );
});

test.each([
  [{ HOSTED_BASE_URL: 'http://engine.test' }, 'HOSTED_BASE_URL: must end in /v1'],
  [{ SMTP_URL: 'smtp://mail.test' }, 'MAIL_FROM: is required when SMTP_URL is set'],
  [{ PORT: 'eighty' }, 'PORT: '],
])('rejects %o', (variables, expectedMessage) => {
  expect(() => parseConfig({ ...MINIMAL, ...variables })).toThrow(expectedMessage);
});

test('ships a models file with one free image model and no download', () => {
  expect(readModelsFile(parseConfig(MINIMAL).MODELS_FILE)).toEqual({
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
