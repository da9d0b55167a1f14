import type { ErrorCode } from '@/i18n/errorMessages';

export type { ErrorCode };

/** Interpolation values for the translated text of an error code. */
export type ErrorParams = Record<string, string | number>;

/** The serialisable form of a SatchelError, as stored on a message or in a store. */
export interface Failure {
  code: ErrorCode;
  params?: ErrorParams;
}

/** A failure that the user can be told about. `message` is for developers; `code` selects the UI text. */
export class SatchelError extends Error {
  readonly code: ErrorCode;
  readonly params?: ErrorParams;

  constructor(
    code: ErrorCode,
    message: string,
    options: { params?: ErrorParams; cause?: unknown } = {},
  ) {
    super(message, { cause: options.cause });
    this.name = 'SatchelError';
    this.code = code;
    this.params = options.params;
  }
}

/** Converts a thrown value to a Failure. Anything but a SatchelError is logged and becomes `unexpected`. */
export function toFailure(error: unknown): Failure {
  if (error instanceof SatchelError) return { code: error.code, params: error.params };
  console.error(error);
  return { code: 'unexpected' };
}
