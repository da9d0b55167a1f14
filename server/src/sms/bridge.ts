import type { ServerContext } from '../context.js';
import { GLOBAL_SUBJECT } from '../rate-limits/rate-limiter.js';
import { acceptPart, type Reaction } from './accept-part.js';
import { generateAnswer } from './generate-answer.js';
import { hasOptedOut } from './opt-outs.js';

// With doubling delays, this outlasts the longest reconnection delay.
const SEND_RETRY_COUNT = 8;

/** Every text costs money and its sender can be forged, so notices are rate-limited too. */
async function permitNotice(
  { rateLimiter }: ServerContext,
  phoneNumber: string,
  isLinked: boolean,
): Promise<boolean> {
  if (!(await rateLimiter.tryConsume('smsNoticesPerNumber', phoneNumber))) return false;
  return isLinked || rateLimiter.tryConsume('smsNoticesToUnknownInTotal', GLOBAL_SUBJECT);
}

/** Returns the text to send to `phoneNumber`, if any. */
async function getResponseText(
  context: ServerContext,
  phoneNumber: string,
  reaction: Reaction,
  signal: AbortSignal,
): Promise<string | undefined> {
  switch (reaction.type) {
    case 'none':
      return undefined;
    case 'notice':
      return (await permitNotice(context, phoneNumber, reaction.isLinked))
        ? reaction.notice
        : undefined;
    case 'answer': {
      const answer = await generateAnswer(context, reaction.question, signal);
      // STOP can arrive during generation.
      if (await hasOptedOut(context, phoneNumber)) return undefined;
      if ('text' in answer) return answer.text;
      return (await permitNotice(context, phoneNumber, true)) ? answer.notice : undefined;
    }
  }
}

/** Answers inbound texts if SMPP is configured. Returns a function that stops the bridge. */
export function startSmsBridge(context: ServerContext): () => Promise<void> {
  const { smppClient, logger } = context;
  const stopController = new AbortController();
  const runningResponses = new Set<Promise<void>>();

  async function sendResponse(phoneNumber: string, reaction: Reaction): Promise<void> {
    try {
      const text = await getResponseText(context, phoneNumber, reaction, stopController.signal);
      if (text) await smppClient?.sendText(phoneNumber, text, SEND_RETRY_COUNT);
    } catch (error) {
      logger.error({ err: error }, 'SMS response failed');
    }
  }

  // The part is acknowledged before the model runs, or the SMS center would deliver it again.
  smppClient?.connectSession(async (part) => {
    stopController.signal.throwIfAborted();
    const response = sendResponse(part.from, await acceptPart(context, part));
    runningResponses.add(response);
    void response.then(() => runningResponses.delete(response));
  });

  return async () => {
    stopController.abort();
    await Promise.all(runningResponses);
    await smppClient?.close();
  };
}
