import type { Cell } from './Sheet';
import type { CellContent } from './workbookSchema';

export const DATE_FORMAT = 'yyyy-mm-dd';

/** Excel keeps 15 significant digits, so a longer number is an identifier. */
const MAX_DIGIT_COUNT = 15;
export const MS_PER_DAY = 86_400_000;
export const UNIX_EPOCH_SERIAL = 25_569;

const ISO_DATE = /^(19[1-9]\d|2\d{3})-\d{2}-\d{2}$/;
/** A leading zero, as in `007`, does not match. */
const POINT_NUMBER =
  /^(?<sign>-?)(?<prefix>[$€£¥₹]?)(?<whole>0|[1-9]\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(?<fraction>\d+))?(?<suffix> ?[%€])?$/;
/** A decimal comma is unambiguous only before a unit, as in `1 200,50 €`. */
const COMMA_NUMBER =
  /^(?<sign>-?)(?<whole>0|[1-9]\d*|[1-9]\d{0,2}(?:[ .]\d{3})+)(?:,(?<fraction>\d{1,2}))?(?<suffix> ?[%€])$/;

function parseDate(text: string): Cell | null {
  if (!ISO_DATE.test(text)) return null;
  const timeMs = Date.parse(text);
  // An impossible date, such as February 30, parses as NaN or overflows into another month.
  if (new Date(timeMs).getUTCMonth() + 1 !== Number(text.slice(5, 7))) return null;
  return { value: timeMs / MS_PER_DAY + UNIX_EPOCH_SERIAL, numberFormat: DATE_FORMAT };
}

function parseNumber(text: string): Cell | null {
  const spacedText = text.replace(/[\u00A0\u202F]/g, ' ');
  const groups = (POINT_NUMBER.exec(spacedText) ?? COMMA_NUMBER.exec(spacedText))?.groups;
  if (!groups) return null;
  const { sign = '', prefix = '', whole = '', fraction = '', suffix = '' } = groups;
  const digits = whole.replace(/\D/g, '');
  if (digits.length + fraction.length > MAX_DIGIT_COUNT) return null;
  // `1.200 €` is 1.2 in English and 1200 in German.
  if (suffix.endsWith('€') && /^[1-9]\d{0,2}[.,]\d{3} ?€$/.test(spacedText)) return null;

  const decimalText = `${sign}${digits}.${fraction || '0'}`;
  const decimals = fraction ? `.${'0'.repeat(fraction.length)}` : '';
  if (suffix.endsWith('%')) {
    return { value: Number(`${decimalText}e-2`), numberFormat: `0${decimals}%` };
  }
  const value = Number(decimalText);
  if (!prefix && !suffix && whole === digits) return { value };
  return {
    value,
    numberFormat: `${prefix && `"${prefix}"`}#,##0${decimals}${suffix && `"${suffix}"`}`,
  };
}

/** Types a literal cell: numbers, amounts, percentages and ISO dates written as text become numbers. */
export function parseCell(content: CellContent): Cell {
  if (typeof content !== 'string') return { value: content };
  const text = content.trim();
  if (text === '') return { value: null };
  return parseNumber(text) ?? parseDate(text) ?? { value: text };
}
