import type { ServerContext } from '../context.js';
import { consumeFreeQuota } from '../metering/free-quota.js';
import { reserveReply, type Reservation } from '../metering/reservations.js';
import type { RateLimitPermit } from '../rate-limits/rate-limiter.js';
import type { SendFrame } from './client-frames.js';
import { resolveTarget, type ReplyTarget } from './resolve-target.js';

export interface Admission {
  target: ReplyTarget;
  reservation: Reservation;
  /** The upstream's `max_tokens`. For a hosted model it equals the reservation. */
  maxTokens: number | undefined;
  /** Undefined for a hosted model. */
  freeQuotaPermit: RateLimitPermit | undefined;
}

/** Decides whether the account may start the reply, and throws a ReplyError when it may not. */
export async function admitReply(
  context: ServerContext,
  accountId: string,
  frame: SendFrame & { requestId: string },
): Promise<Admission> {
  const target = await resolveTarget(context, frame);
  const { model } = target;
  const requestedTokens =
    frame.maxOutputTokens && Math.min(frame.maxOutputTokens, model.maxOutputTokens ?? Infinity);

  const freeQuotaPermit =
    model.source === 'hosted'
      ? undefined
      : await consumeFreeQuota(context.rateLimiter, accountId, target.mediaKind === 'image');

  try {
    const reservation = await reserveReply(context, {
      accountId,
      requestId: frame.requestId,
      model,
      maxOutputTokens: requestedTokens ?? model.maxOutputTokens ?? undefined,
    });
    const maxTokens = reservation.reservedTokens ?? requestedTokens;
    return { target, reservation, maxTokens, freeQuotaPermit };
  } catch (error) {
    await freeQuotaPermit?.releasePermit();
    throw error;
  }
}
