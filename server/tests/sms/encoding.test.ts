import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeMessage, splitText, truncateText } from '../../src/sms/encode-message.js';
import { formatCodeNotice, NOTICES } from '../../src/sms/notices.js';

const SEED = 20_270_115;
const ADDRESSES = { from: '+1', to: '+2' };

test.each([
  ['160 GSM-7 characters', 'é'.repeat(160), [160]],
  ['161 GSM-7 characters', 'é'.repeat(161), [153, 8]],
  ['81 escaped characters', '€'.repeat(81), [76, 5]],
  ['70 UCS-2 characters', 'ê'.repeat(70), [70]],
  ['71 UCS-2 characters', 'ê'.repeat(71), [67, 4]],
  ['36 surrogate pairs', '🌞'.repeat(36), [66, 6]],
])('splits %s into parts of the expected length', (_description, text, expectedLengths) => {
  expect(splitText(text).map((part) => part.length)).toEqual(expectedLengths);
});

test.each([
  ['@é€', 0, '00051b65'],
  ['ê🌞', 8, '00ead83cdf1e'],
])('encodes %s with data_coding %i as %s', (text, dataCoding, hex) => {
  expect(encodeMessage({ ...ADDRESSES, text })).toMatchObject([
    { esm_class: 0, data_coding: dataCoding, short_message: Buffer.from(hex, 'hex') },
  ]);
});

test('starts each part with a concatenation header of one reference', () => {
  const parts = encodeMessage({ ...ADDRESSES, text: 'a'.repeat(200) });

  const headers = parts.map((part) => (part.short_message as Buffer).toString('hex', 0, 6));

  expect(headers.join(' ')).toMatch(/^050003(..)0201 050003\1(0202)$/);
});

test('never truncates to more than maxPartCount parts or inside a surrogate pair', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('a', ' ', '€', 'é', '🌞'),
    maxLength: 400,
    size: 'max',
  });

  fc.assert(
    fc.property(textArbitrary, (input) => {
      const parts = splitText(truncateText(input, 2));
      return parts.length <= 2 && parts.every((part) => !/\p{Cs}/u.test(part));
    }),
    { seed: SEED },
  );
});

test.each([...Object.values(NOTICES), formatCodeNotice('123456', 10)])(
  'fits "%s" in one part',
  (text) => {
    expect(splitText(text)).toHaveLength(1);
  },
);
