import { randomUUID } from 'node:crypto';
import pRetry from 'p-retry';
import { AccountNotFoundError } from '../account/accounts.js';
import type { ServerContext } from '../context.js';
import { toBalance } from '../metering/balance.js';
import { OutputMeter } from '../metering/output-meter.js';
import { renewReservation, settleReply, type Reservation } from '../metering/reservations.js';
import { buildChatRequest } from '../upstream/chat-request.js';
import { relayChat, type RelayCall, type ReplySink } from '../upstream/relay-chat.js';
import { relayMedia } from '../upstream/relay-media.js';
import { ToolsUnsupportedError } from '../upstream/upstream-error.js';
import { admitReply, type Admission } from './admit-reply.js';
import type { SendFrame } from './client-frames.js';
import { ReplyError } from './reply-error.js';
import type { FinalFrame, FinishReason, ReplyErrorCode } from './server-frames.js';

const SETTLEMENT_RETRY_COUNT = 30;

export interface ReplyRequest {
  accountId: string;
  frame: SendFrame;
  sink: ReplySink;
  /** Aborting stops the reply. A ReplyError as the reason makes it end with that error. */
  signal: AbortSignal;
}

type Outcome =
  | { type: 'done'; finishReason: FinishReason }
  | { type: 'stop' }
  | { type: 'error'; code: ReplyErrorCode; message: string; resetAt?: string };

type SettlementFields = Pick<FinalFrame, 'outputTokens' | 'balance'>;

function toErrorOutcome(
  { logger }: ServerContext,
  error: unknown,
  fallbackCode: ReplyErrorCode,
): Outcome {
  const { code, message, resetAt, cause } =
    error instanceof ReplyError
      ? error
      : new ReplyError(fallbackCode, 'The reply failed', { cause: error });
  if (cause) logger.warn({ err: cause, code }, message);
  return { type: 'error', code, message, resetAt: resetAt?.toISOString() };
}

async function relayTarget(
  context: ServerContext,
  call: RelayCall,
  { target, maxTokens }: Admission,
  frame: SendFrame,
): Promise<FinishReason> {
  if (target.mediaKind) return relayMedia(context, call, target, frame.text);
  const { model, upstreamModel } = target;
  const relayRequest = (supportsTools: boolean) => {
    const requestBody = buildChatRequest(frame, { upstreamModel, supportsTools, maxTokens });
    return relayChat(context, call, requestBody, maxTokens);
  };
  try {
    return await relayRequest(model.capabilities.includes('document'));
  } catch (error) {
    if (error instanceof ToolsUnsupportedError) return relayRequest(false);
    throw error;
  }
}

async function relayReply(
  context: ServerContext,
  { frame, sink, signal }: ReplyRequest,
  admission: Admission,
  meter: OutputMeter,
): Promise<Outcome> {
  const renewalTimer = setInterval(() => {
    renewReservation(context, admission.reservation).catch((error: unknown) =>
      context.logger.warn({ err: error }, 'reservation renewal failed'),
    );
  }, context.timeouts.reservationRenewalIntervalMs);

  try {
    signal.throwIfAborted();
    const call = { upstream: admission.target.upstream, sink, meter, signal };
    return { type: 'done', finishReason: await relayTarget(context, call, admission, frame) };
  } catch (error) {
    if (!signal.aborted) return toErrorOutcome(context, error, 'upstream_error');
    if (!(signal.reason instanceof ReplyError)) return { type: 'stop' };
    return toErrorOutcome(context, signal.reason, 'service_unavailable');
  } finally {
    clearInterval(renewalTimer);
  }
}

/** Retries through a database outage. If that fails too, the reservation expires uncharged. */
async function chargeReply(
  context: ServerContext,
  reservation: Reservation,
  measuredTokens: number,
): Promise<SettlementFields> {
  try {
    const { outputTokens, account } = await pRetry(
      () => settleReply(context, reservation, measuredTokens),
      {
        retries: SETTLEMENT_RETRY_COUNT,
        factor: 1,
        minTimeout: context.timeouts.databaseRetryDelayMs,
        shouldRetry: (error) => !(error instanceof AccountNotFoundError),
      },
    );
    const isMetered = reservation.reservedTokens !== undefined;
    return { outputTokens, balance: isMetered ? toBalance(account) : undefined };
  } catch (error) {
    context.logger.error({ err: error, requestId: reservation.requestId }, 'settlement failed');
    return { outputTokens: measuredTokens };
  }
}

async function executeReply(
  context: ServerContext,
  request: ReplyRequest,
  requestId: string,
): Promise<Outcome & SettlementFields> {
  let admission: Admission;
  try {
    admission = await admitReply(context, request.accountId, { ...request.frame, requestId });
  } catch (error) {
    const balance = error instanceof ReplyError ? error.balance : undefined;
    return { ...toErrorOutcome(context, error, 'service_unavailable'), outputTokens: 0, balance };
  }

  const meter = new OutputMeter();
  const outcome = await relayReply(context, request, admission, meter);
  const charge = await chargeReply(context, admission.reservation, meter.getOutputTokens());

  if (outcome.type === 'error' && meter.chunkCount === 0) {
    await admission.freeQuotaPermit
      ?.releasePermit()
      .catch((error: unknown) => context.logger.warn({ err: error }, 'quota release failed'));
  }
  return { ...outcome, ...charge };
}

/** Admits, relays and settles one reply. It never rejects: a failure is an `error` frame. */
export async function runReply(context: ServerContext, request: ReplyRequest): Promise<FinalFrame> {
  const { conversationId, modelId, requestId = randomUUID() } = request.frame;
  const startedAtMs = performance.now();
  const result = await executeReply(context, request, requestId);

  context.logger.info(
    {
      requestId,
      accountId: request.accountId,
      modelId,
      outcome: result.type === 'error' ? result.code : result.type,
      outputTokens: result.outputTokens,
      durationMs: Math.round(performance.now() - startedAtMs),
    },
    'reply',
  );
  return { ...result, conversationId, requestId };
}
