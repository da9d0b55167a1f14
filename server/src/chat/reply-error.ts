import type { Balance } from '../account/schemas.js';
import type { ReplyErrorCode } from './server-frames.js';

/** A failure whose code and message are safe to send in an `error` frame. */
export class ReplyError extends Error {
  readonly resetAt?: Date;
  /** The balance that caused a refusal. */
  readonly balance?: Balance;

  constructor(
    readonly code: ReplyErrorCode,
    message: string,
    options: { resetAt?: Date; balance?: Balance; cause?: unknown } = {},
  ) {
    super(message, options);
    this.resetAt = options.resetAt;
    this.balance = options.balance;
  }
}

export function createReplyLimitError(replyLimit: number): ReplyError {
  return new ReplyError('rate_limited', `Limit of ${replyLimit} concurrent replies exceeded`);
}
