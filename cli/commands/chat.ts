import { intro, isCancel, outro, select, text } from '@clack/prompts';

import { SatchelError } from '@/types/SatchelError';

import { CliError } from '../CliError';
import { createChatSession, type ChatSession } from '../createChatSession';
import type { ProgramOptions } from '../createProgram';
import { reportError } from '../reportError';
import { runTurn } from '../runTurn';
import { sanitizeText, writeNotice } from '../terminal';

const HELP_TEXT = '/model switches the model, /new starts over, /exit quits. Ctrl-C stops a reply.';
const MAX_VISIBLE_MODEL_COUNT = 10;

/** Prompts go to stderr, so that redirecting stdout keeps only the answers. */
const output = process.stderr;

async function chooseModel(session: ChatSession): Promise<void> {
  const model = await select({
    output,
    message: 'Model',
    initialValue: session.model,
    maxItems: MAX_VISIBLE_MODEL_COUNT,
    options: session.models.map((value) => ({
      value,
      label: sanitizeText(value.name),
      hint: value.source === 'openrouter' ? 'free, sent to OpenRouter' : 'hosted',
    })),
  });
  if (!isCancel(model)) session.model = model;
}

async function handleInput(session: ChatSession, input: string): Promise<void> {
  if (input === '/model') return chooseModel(session);
  if (input === '/new') {
    session.history = [];
    writeNotice('Started a new conversation.');
    return;
  }
  if (/^\/\w*$/.test(input)) return writeNotice(HELP_TEXT);
  try {
    await runTurn(session, input);
  } catch (error) {
    if (error instanceof SatchelError && error.code === 'session_expired') throw error;
    await reportError(error, session.options);
  }
}

export async function runChat(options: ProgramOptions): Promise<void> {
  // Without this check, the prompt library exits with 0 when stdin closes.
  if (!process.stdin.isTTY || !output.isTTY) {
    throw new CliError('usage', '"satchel chat" needs a terminal. In scripts, use "satchel ask".');
  }
  const session = await createChatSession(options);
  intro('Satchel', { output });
  writeNotice(HELP_TEXT);
  for (;;) {
    const message = `Message ${sanitizeText(session.model.name)}`;
    const input = await text({ output, message });
    if (isCancel(input) || input.trim() === '/exit') break;
    if (input.trim() !== '') await handleInput(session, input.trim());
  }
  outro('This conversation was not saved.', { output });
}
