import type { TFunction } from 'i18next';

import type { Failure } from '@/types/SatchelError';

import { formatFailureParams } from './formatFailureParams';
import type { errors } from './locales/en/errors';

/** A code exists when the English error table has a text for it. */
export type ErrorCode = keyof typeof errors;

export function translateFailure(t: TFunction, locale: string, failure: Failure): string {
  const replace = formatFailureParams(failure.params ?? {}, locale);
  return t(failure.code, { ns: 'errors', replace });
}
