const UNLIMITED = 255;

const NAMES_BY_ARITY: [minCount: number, maxCount: number, names: string][] = [
  [0, 0, 'FALSE PI TODAY TRUE'],
  [0, 1, 'COLUMN ROW'],
  [1, 1, 'ABS COUNTBLANK DAY EXP INT ISBLANK ISERROR ISNUMBER ISTEXT LEN LN LOG10 LOWER MONTH'],
  [1, 1, 'NOT PROPER SQRT TRIM UPPER YEAR'],
  [1, 2, 'IRR LEFT LOG RIGHT WEEKDAY'],
  [1, UNLIMITED, 'AND AVERAGE CONCAT CONCATENATE COUNT COUNTA MAX MEDIAN MIN OR PRODUCT STDEV'],
  [1, UNLIMITED, 'SUM SUMPRODUCT'],
  [2, 2, 'CEILING COUNTIF DAYS EDATE EOMONTH FLOOR IFERROR IFNA LARGE MOD POWER ROUND ROUNDDOWN'],
  [2, 2, 'ROUNDUP SMALL TEXT'],
  [2, 3, 'AVERAGEIF IF INDEX MATCH NETWORKDAYS RANK SUMIF WORKDAY'],
  [2, UNLIMITED, 'COUNTIFS IFS NPV'],
  [3, 3, 'DATE DATEDIF MID'],
  [3, 4, 'HLOOKUP SUBSTITUTE VLOOKUP'],
  [3, 5, 'FV NPER PMT PV'],
  [3, 6, 'RATE'],
  [3, UNLIMITED, 'AVERAGEIFS MAXIFS MINIFS SUMIFS TEXTJOIN'],
  [4, 6, 'IPMT PPMT'],
];

/**
 * The only functions that a formula may call; none reads anything outside the workbook. Excel
 * reports a file as damaged when a call has the wrong number of arguments.
 */
export const FUNCTION_ARITIES: ReadonlyMap<string, { minCount: number; maxCount: number }> =
  new Map(
    NAMES_BY_ARITY.flatMap(([minCount, maxCount, names]) =>
      names.split(' ').map((name) => [name, { minCount, maxCount }] as const),
    ),
  );
