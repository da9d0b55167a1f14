import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];
const FRENCH_BYTE_UNITS = ['o', 'ko', 'Mo', 'Go', 'To'];
const NO_BREAK_SPACE = '\u00A0';
const BYTES_PER_KILOBYTE = 1000;
const GIGABYTE_EXPONENT = 3;
const DAYS_PER_WEEK = 7;

export function formatNumber(value: number, locale: string, fractionDigitCount = 0): string {
  return value.toLocaleString(locale, {
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  });
}

/** Uses decimal units, as iOS and Android do: 1 KB is 1,000 bytes. */
export function formatByteSize(byteCount: number, locale: string): string {
  const units = locale.startsWith('fr') ? FRENCH_BYTE_UNITS : BYTE_UNITS;
  let value = byteCount;
  let exponent = 0;
  while (Math.round(value) >= BYTES_PER_KILOBYTE && exponent < units.length - 1) {
    value /= BYTES_PER_KILOBYTE;
    exponent += 1;
  }
  const hasFraction = exponent >= GIGABYTE_EXPONENT || (exponent === 2 && value < 10);
  return `${formatNumber(value, locale, hasFraction ? 1 : 0)}${NO_BREAK_SPACE}${units[exponent]}`;
}

export function formatMoney(amount: number, currency: string, locale: string): string {
  return amount.toLocaleString(locale, { style: 'currency', currency });
}

export function formatTime(timeMs: number, locale: string): string {
  return new Date(timeMs).toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' });
}

/** Omits the year when it is the current one. */
export function formatDate(timeMs: number, locale: string): string {
  const year = isSameYear(timeMs, Date.now()) ? undefined : 'numeric';
  return new Date(timeMs).toLocaleDateString(locale, { day: 'numeric', month: 'short', year });
}

/** Omits the date when it is today's. */
export function formatDateTime(timeMs: number, locale: string): string {
  const time = formatTime(timeMs, locale);
  const isToday = differenceInCalendarDays(Date.now(), timeMs) === 0;
  return isToday ? time : `${formatDate(timeMs, locale)}, ${time}`;
}

export type DateSection = 'today' | 'yesterday' | 'thisWeek' | 'earlier';

/** Returns the list section of a time. A time in the future counts as today. */
export function getDateSection(timeMs: number): DateSection {
  const dayCount = differenceInCalendarDays(Date.now(), timeMs);
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return dayCount < DAYS_PER_WEEK ? 'thisWeek' : 'earlier';
}

/** Formats a list row's time: the clock time, the weekday within a week, or the date. */
export function formatListTime(timeMs: number, locale: string): string {
  const section = getDateSection(timeMs);
  if (section === 'earlier') return formatDate(timeMs, locale);
  if (section !== 'thisWeek') return formatTime(timeMs, locale);
  return new Date(timeMs).toLocaleDateString(locale, { weekday: 'short' });
}
