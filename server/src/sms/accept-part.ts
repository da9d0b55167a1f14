import type { ServerContext } from '../context.js';
import { assembleMessage, recordDelivery } from './assemble-message.js';
import type { MessagePart } from './decode-part.js';
import type { Question } from './generate-answer.js';
import { authenticateNumber } from './linked-numbers.js';
import { NOTICES } from './notices.js';
import { hasOptedOut, setOptOut } from './opt-outs.js';

const KEYWORDS = ['stop', 'start', 'help'] as const;

type Keyword = (typeof KEYWORDS)[number];

const PATTERN_BY_KEYWORD: Record<Keyword, RegExp> = {
  stop: /^\s*(stop|stopall|unsubscribe|cancel|end|quit)[\s.!]*$/i,
  start: /^\s*(start|unstop)[\s.!]*$/i,
  help: /^\s*(help|info)[\s.!?]*$/i,
};

export type Reaction =
  | { type: 'none' }
  | { type: 'notice'; notice: string; isLinked: boolean }
  | { type: 'answer'; question: Question };

const NO_REACTION: Reaction = { type: 'none' };

function findKeyword({ text, position }: MessagePart): Keyword | undefined {
  if (position) return undefined;
  return KEYWORDS.find((keyword) => PATTERN_BY_KEYWORD[keyword].test(text));
}

/** Returns whether the keyword's notice is due. A repeated keyword gets none. */
function applyKeyword(context: ServerContext, keyword: Keyword, from: string): Promise<boolean> {
  if (keyword === 'help') return recordDelivery(context, from, keyword);
  return setOptOut(context, from, keyword === 'stop');
}

/** Records an inbound part before it is acknowledged, and returns the response that is due. */
export async function acceptPart(context: ServerContext, part: MessagePart): Promise<Reaction> {
  const accountId = await authenticateNumber(context, part.from);

  const keyword = findKeyword(part);
  if (keyword) {
    if (!(await applyKeyword(context, keyword, part.from))) return NO_REACTION;
    return { type: 'notice', notice: NOTICES[keyword], isLinked: accountId !== undefined };
  }
  if (!accountId || (await hasOptedOut(context, part.from))) return NO_REACTION;

  const text = await assembleMessage(context, part);
  if (!text?.trim() || !(await recordDelivery(context, part.from, text))) return NO_REACTION;
  return { type: 'answer', question: { accountId, text } };
}
