import { createCliSuite } from './support/createCliSuite';

const createCli = createCliSuite();

describe('models', () => {
  test('prints a table of the models that the server runs, without control sequences', async () => {
    const cli = await createCli();

    const { stdout } = await cli.runCommand(['models']);

    expect(stdout.split('\n')).toEqual([
      'ID                           NAME       ACCESS  CAPABILITIES',
      'openrouter:vendor/chat:free  Free Chat  free',
      'hosted:pro                   Pro        plan    document',
      'openrouter:vendor/image      Image      free    image',
      '',
    ]);
  });
});

test.each([
  [['--help'], 0],
  [['unknown'], 2],
  [['ask', '--unknown'], 2],
])('exits for the arguments %j with %d', async (commandArguments, exitCode) => {
  const cli = await createCli();

  expect((await cli.runCommand(commandArguments)).exitCode).toBe(exitCode);
});
