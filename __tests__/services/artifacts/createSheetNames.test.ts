import { createSheetNames } from '@/services/artifacts/xlsx/createSheetNames';

test.each([
  [['Q1/Q2: [draft]?'], ['Q1 Q2 draft']],
  [
    ['Data', 'data', 'History'],
    ['Data', 'data (2)', 'History (2)'],
  ],
  [
    ['', "'quoted'"],
    ['Sheet1', 'quoted'],
  ],
  [
    ['x'.repeat(40), 'x'.repeat(40)],
    ['x'.repeat(31), `${'x'.repeat(27)} (2)`],
  ],
])('sanitises the sheet names %j', (requestedNames, expected) => {
  expect(createSheetNames(requestedNames)).toEqual(expected);
});
