import { CliError } from '../CliError';
import { createChatSession } from '../createChatSession';
import type { ProgramOptions } from '../createProgram';
import { readPipedInput } from '../readPipedInput';
import { runTurn } from '../runTurn';

export async function runAsk(prompt: string, options: ProgramOptions): Promise<void> {
  const parts = [prompt, await readPipedInput()].filter((part) => part.trim() !== '');
  if (parts.length === 0) throw new CliError('usage', 'Give a prompt as an argument or on stdin.');
  const session = await createChatSession(options);
  await runTurn(session, parts.join('\n\n'));
}
