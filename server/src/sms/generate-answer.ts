import removeMarkdown from 'remove-markdown';
import { runReply } from '../chat/run-reply.js';
import type { ServerContext } from '../context.js';
import { truncateText } from './encode-message.js';
import { NOTICES } from './notices.js';

const MAX_ANSWER_PART_COUNT = 6;
// About twice what MAX_ANSWER_PART_COUNT parts hold, which leaves room for reasoning.
const MAX_OUTPUT_TOKENS = 512;
const SYSTEM_PROMPT =
  'You answer by SMS. Reply in the language of the question, in plain text without Markdown, in at most 300 characters.';

export interface Question {
  accountId: string;
  text: string;
}

export type Answer = { text: string } | { notice: string };

function toPlainText(markdown: string): string {
  return removeMarkdown(markdown, { stripListLeaders: false })
    .replace(/(?!\n)\p{Cc}/gu, ' ')
    .replace(/\n{2,}/g, '\n')
    .trim();
}

/** Runs a metered reply on the first hosted model, preferring one without reasoning. */
export async function generateAnswer(
  context: ServerContext,
  { accountId, text }: Question,
  signal: AbortSignal,
): Promise<Answer> {
  const { hostedModels } = context.catalog;
  const model =
    hostedModels.find(({ capabilities }) => !capabilities.includes('reasoning')) ?? hostedModels[0];
  if (!model) return { notice: NOTICES.failed };
  if (!(await context.rateLimiter.tryConsume('smsAnswersPerAccount', accountId))) {
    return { notice: NOTICES.dailyLimit };
  }

  let markdown = '';
  const finalFrame = await runReply(context, {
    accountId,
    frame: {
      type: 'send',
      conversationId: 'sms',
      modelId: model.id,
      text,
      history: [{ role: 'system', text: SYSTEM_PROMPT }],
      maxOutputTokens: MAX_OUTPUT_TOKENS,
    },
    sink: { sendDelta: (delta) => (markdown += delta.text ?? '') },
    signal,
  });

  // Partial text is charged, so it is delivered too.
  const plainText = toPlainText(markdown);
  if (plainText) return { text: truncateText(plainText, MAX_ANSWER_PART_COUNT) };
  const isOutOfTokens = finalFrame.type === 'error' && finalFrame.code === 'insufficient_tokens';
  return { notice: isOutOfTokens ? NOTICES.noTokens : NOTICES.failed };
}
