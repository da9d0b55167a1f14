import { expect, test } from 'vitest';
import { parseConfig } from '../src/config.js';

const MINIMAL_ENVIRONMENT = {
  DATABASE_URL: 'postgresql:///satchel',
  PUBLIC_URL: 'https://satchel.test/',
};

test('applies safe defaults', () => {
  expect(parseConfig(MINIMAL_ENVIRONMENT)).toMatchObject({
    HOST: '127.0.0.1',
    PUBLIC_URL: 'https://satchel.test',
    TRUSTED_PROXY_COUNT: 0,
    ALLOW_SANDBOX_PURCHASES: false,
  });
});

test('defaults to one worker, and so to one SMPP bind, when SMPP_URL is set', () => {
  const smsVariables = { SMPP_URL: 'smpp://smsc.test', SMS_NUMBER: '+14155550100' };

  expect(parseConfig({ ...MINIMAL_ENVIRONMENT, ...smsVariables }).WORKER_COUNT).toBe(1);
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
  expect(() => parseConfig({ ...MINIMAL_ENVIRONMENT, ...variables })).toThrow(expectedMessage);
});
