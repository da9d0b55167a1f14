import { useTranslation } from 'react-i18next';

import { translateFailure } from '@/i18n/errorMessages';
import * as format from '@/i18n/format';
import type { Failure } from '@/types/SatchelError';

export interface Formatters {
  locale: string;
  translateFailure(failure: Failure): string;
  formatNumber(value: number, fractionDigitCount?: number): string;
  formatByteSize(byteCount: number): string;
  formatMoney(amount: number, currency: string): string;
  formatDate(timeMs: number): string;
  formatDateTime(timeMs: number): string;
  formatListTime(timeMs: number): string;
}

/** Returns the formatting functions bound to the app's current locale. */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const locale = i18n.language;
  return {
    locale,
    translateFailure: (failure) => translateFailure(t, locale, failure),
    formatNumber: (value, fractionDigitCount) =>
      format.formatNumber(value, locale, fractionDigitCount),
    formatByteSize: (byteCount) => format.formatByteSize(byteCount, locale),
    formatMoney: (amount, currency) => format.formatMoney(amount, currency, locale),
    formatDate: (timeMs) => format.formatDate(timeMs, locale),
    formatDateTime: (timeMs) => format.formatDateTime(timeMs, locale),
    formatListTime: (timeMs) => format.formatListTime(timeMs, locale),
  };
}
