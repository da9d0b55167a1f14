import { waitUntil } from '../support/waitUntil';
import type { CliProcess } from './support/cliProcess';
import { createCliSuite, type TestCli } from './support/createCliSuite';
import { createTextReply } from './support/startCliServer';

const createCli = createCliSuite();

/** The prompt library hides the cursor each time it starts to read a key. */
const HIDE_CURSOR = '\x1b[?25l';
const CONTROL_C = '\x03';
const ARROW_DOWN = '\x1b[B';

/** Types each entry into its own prompt, starting at the prompt with index `firstPromptIndex`. */
async function typeEntries(chat: CliProcess, entries: string[], firstPromptIndex = 0) {
  for (const [index, entry] of entries.entries()) {
    const getPromptCount = () => chat.result.stdout.split(HIDE_CURSOR).length - 1;
    await waitUntil(() => getPromptCount() > firstPromptIndex + index);
    chat.child.stdin.write(`${entry}\r`);
  }
}

async function runChat(entries: string[]): Promise<TestCli> {
  const cli = await createCli();
  cli.server.replies.push(createTextReply('First answer'), createTextReply('Second answer'));
  const chat = cli.startInTerminal('chat');
  await typeEntries(chat, [...entries, '/exit']);
  await chat.completion;
  return cli;
}

test('exits with 2 instead of prompting when there is no terminal', async () => {
  const cli = await createCli();

  const result = await cli.runCommand(['chat']);

  expect(result).toMatchObject({
    exitCode: 2,
    stderr: expect.stringContaining('needs a terminal'),
  });
});

test('sends the earlier turns with the next message', async () => {
  const cli = await runChat(['One', 'Two']);

  expect(cli.server.frames.at(-1)).toMatchObject({
    text: 'Two',
    history: [{ role: 'system' }, { text: 'One' }, { text: 'First answer' }],
  });
});

test('reports that it dropped older turns after prompt_too_long', async () => {
  const cli = await createCli();
  const tooLongFrame = { type: 'error', code: 'prompt_too_long', message: '', outputTokens: 0 };
  cli.server.replies.push(createTextReply('First'), [tooLongFrame], createTextReply('Second'));
  const chat = cli.startInTerminal('chat');

  await typeEntries(chat, ['One', 'Two', '/exit']);
  await chat.completion;

  expect(chat.result.stdout).toContain('older messages were left out');
});

test('clears the earlier turns after /new', async () => {
  const cli = await runChat(['One', '/new', 'Two']);

  expect(cli.server.frames.at(-1)).toMatchObject({ text: 'Two', history: [{ role: 'system' }] });
});

test('sends to the model that was chosen with /model', async () => {
  const cli = await runChat(['/model', ARROW_DOWN.repeat(2), 'One']);

  expect(cli.server.frames.at(-1)).toMatchObject({ modelId: 'openrouter:vendor/chat:free' });
});

test('stops the reply on Ctrl-C and returns to the prompt', async () => {
  const cli = await createCli();
  cli.server.replies.push([{ type: 'delta', text: 'Partial' }]);
  const chat = cli.startInTerminal('chat');
  await typeEntries(chat, ['One']);
  await waitUntil(() => chat.result.stdout.includes('Partial'));

  chat.child.stdin.write(CONTROL_C);
  await typeEntries(chat, ['/exit'], 1);

  expect((await chat.completion).exitCode).toBe(0);
  expect(cli.server.frames.at(-1)?.type).toBe('stop');
});
