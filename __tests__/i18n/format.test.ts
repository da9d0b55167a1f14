import { subDays } from 'date-fns/subDays';

import { formatByteSize, getDateSection } from '@/i18n/format';
import { formatFailureParams } from '@/i18n/formatFailureParams';

test.each([
  [0, 'en', '0\u00A0B'],
  [7200, 'en', '7\u00A0KB'],
  [999_700, 'en', '1.0\u00A0MB'],
  [310_000_000, 'en', '310\u00A0MB'],
  [42_500_000_000, 'en', '42.5\u00A0GB'],
  [4_400_000_000, 'fr', '4,4\u00A0Go'],
])('formats %d bytes in %s as %s', (byteCount, locale, expected) => {
  expect(formatByteSize(byteCount, locale)).toBe(expected);
});

test.each([
  [-3, 'today'],
  [0, 'today'],
  [1, 'yesterday'],
  [6, 'thisWeek'],
  [7, 'earlier'],
])('puts a time %d days ago in the section %s', (dayCount, expected) => {
  expect(getDateSection(subDays(Date.now(), dayCount).getTime())).toBe(expected);
});

test('formats failure parameters by their names', () => {
  const params = { neededBytes: 4_400_000_000, cellCount: 200_000, fileName: 'a.csv' };
  expect(formatFailureParams(params, 'en')).toEqual({
    neededBytes: '4.4\u00A0GB',
    cellCount: '200,000',
    fileName: 'a.csv',
  });
});
