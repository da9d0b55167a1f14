import type { ErrorParams } from '@/types/SatchelError';

import { formatByteSize, formatDateTime, formatNumber } from './format';

function formatParam(name: string, value: string | number, locale: string): string {
  if (typeof value === 'string') return value;
  if (name.endsWith('Bytes')) return formatByteSize(value, locale);
  if (name.endsWith('At')) return formatDateTime(value, locale);
  return formatNumber(value, locale);
}

/** Formats numbers by parameter name: `…Bytes` is a size and `…At` is a time in epoch milliseconds. */
export function formatFailureParams(params: ErrorParams, locale: string): Record<string, string> {
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, formatParam(name, value, locale)]),
  );
}
