import { waitUntil } from '../support/waitUntil';
import { createCliSuite, type TestCli } from './support/createCliSuite';
import { createTextReply, DONE_FRAME } from './support/startCliServer';

const createCli = createCliSuite();
const PARTIAL_REPLY = [{ type: 'delta', text: 'Partial' }];

async function createCliWithReplies(...replies: object[][]): Promise<TestCli> {
  const cli = await createCli();
  cli.server.replies.push(...replies);
  return cli;
}

function getSendFrames(cli: TestCli): object[] {
  return cli.server.frames.filter((frame) => frame.type === 'send');
}

describe('prompt', () => {
  test('joins the arguments and the piped input', async () => {
    const cli = await createCliWithReplies(createTextReply('Fine.'));

    await cli.runCommand(['ask', 'Review', 'this'], { input: 'let é = 1;\n' });

    expect(getSendFrames(cli)).toMatchObject([{ text: 'Review this\n\nlet é = 1;\n' }]);
  });

  test('goes to the hosted model by default', async () => {
    const cli = await createCliWithReplies(createTextReply('4'));

    await cli.runCommand(['ask', '2+2']);

    expect(getSendFrames(cli)).toMatchObject([{ modelId: 'hosted:pro' }]);
  });

  test('sends no tools to a model that lacks them', async () => {
    const cli = await createCliWithReplies(createTextReply('4'));

    await cli.runCommand(['ask', '--model', 'vendor/chat:free', '2+2']);

    expect(getSendFrames(cli)).toMatchObject([{ modelId: 'openrouter:vendor/chat:free' }]);
    expect(getSendFrames(cli)[0]).not.toHaveProperty('tools');
  });

  test.each([
    ['no prompt', [], ''],
    ['binary input', ['Describe'], '\x89PNG\0'],
    ['input that exceeds the context', [], 'word '.repeat(20_000)],
    ['a model that needs a key', ['--model', 'Paid', 'Hi'], ''],
  ])('exits with 2 and sends nothing for %s', async (_name, commandArguments, input) => {
    const cli = await createCli();

    const { exitCode } = await cli.runCommand(['ask', ...commandArguments], { input });

    expect([exitCode, cli.server.frames]).toEqual([2, []]);
  });
});

describe('output', () => {
  test('prints only the answer, without reasoning', async () => {
    const cli = await createCliWithReplies(
      createTextReply('<thi', 'nk>2+2</th', 'ink>It is', ' 4.'),
    );

    expect(await cli.runCommand(['ask', '2+2'])).toEqual({
      stdout: 'It is 4.\n',
      stderr: '',
      exitCode: 0,
    });
  });

  test('removes control sequences from the answer', async () => {
    const reply = createTextReply('a\x1b[2J', '\x1b]0;title\x07b\r', '\x9b31mc\x08\x1b', '\td');
    const cli = await createCliWithReplies(reply);

    expect((await cli.runCommand(['ask', 'Hi'])).stdout).toBe('abc\td\n');
  });

  test('prints one JSON document with --json', async () => {
    const cli = await createCliWithReplies([
      { type: 'delta', reasoning: 'Add.' },
      ...createTextReply('4'),
    ]);

    const { stdout } = await cli.runCommand(['ask', '--json', '2+2']);

    expect(JSON.parse(stdout)).toEqual({
      status: 'done',
      modelId: 'hosted:pro',
      text: '4',
      reasoning: 'Add.',
      files: [],
      finishReason: 'stop',
      outputTokens: DONE_FRAME.outputTokens,
    });
  });

  test('escapes control characters in JSON', async () => {
    const cli = await createCliWithReplies(createTextReply('a\x1b\x9b\x7fb'));

    const { stdout } = await cli.runCommand(['ask', '--json', 'Hi']);

    expect(stdout).toContain(String.raw`"text":"a\u001b\u009b\u007fb"`);
  });
});

describe('interruption', () => {
  test('stops the reply on SIGINT and keeps the streamed text', async () => {
    const cli = await createCliWithReplies(PARTIAL_REPLY);
    const { child, result, completion } = cli.startCommand(['ask', 'Hi']);
    await waitUntil(() => result.stdout === 'Partial');

    child.kill('SIGINT');

    expect(await completion).toMatchObject({ stdout: 'Partial\n', exitCode: 130 });
    expect(cli.server.frames.at(-1)?.type).toBe('stop');
  });

  test('exits with 5 and does not resend when the connection is lost', async () => {
    const cli = await createCliWithReplies(PARTIAL_REPLY);
    const { result, completion } = cli.startCommand(['ask', 'Hi']);
    await waitUntil(() => result.stdout);

    cli.server.connections[0]?.terminate();

    expect(await completion).toMatchObject({ stdout: 'Partial\n', exitCode: 5 });
    expect(getSendFrames(cli)).toHaveLength(1);
  });

  test('exits with 141 and an empty stderr when the stdout pipe is closed', async () => {
    const cli = await createCliWithReplies(PARTIAL_REPLY);

    const { child, completion } = cli.startCommand(['ask', 'Hi']);
    child.stdout.destroy();

    expect(await completion).toMatchObject({ stderr: '', exitCode: 141 });
  });
});

describe('failures', () => {
  test.each([
    ['insufficient_tokens', 4, 'satchel: You’re out of hosted tokens. Buy tokens in the app'],
    ['upstream_timeout', 6, 'satchel: No answer after 60 s.'],
  ])('exits for the error %s with %d', async (code, exitCode, text) => {
    const cli = await createCliWithReplies([{ type: 'error', code, message: '', outputTokens: 0 }]);

    const result = await cli.runCommand(['ask', 'Hi']);

    expect(result).toEqual({ stdout: '', stderr: expect.stringContaining(text), exitCode });
  });

  test('writes the error as JSON to stderr with --json', async () => {
    const cli = await createCli();
    cli.server.isRevoked = true;

    const { stderr } = await cli.runCommand(['ask', '--json', 'Hi']);

    expect(JSON.parse(stderr)).toEqual({
      error: { category: 'authentication', message: expect.stringContaining('no longer paired') },
    });
  });
});
