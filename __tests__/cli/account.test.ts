import { existsSync, mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createCliSuite, type TestCli } from './support/createCliSuite';
import { DEVICE_TOKEN, PAIRING_CODE, startCliServer } from './support/startCliServer';

const createCli = createCliSuite();

function getConfigurationPath(cli: TestCli): string {
  return path.join(cli.directory, '.config/satchel/config.json');
}

function writeConfigurationFile(cli: TestCli, text: string): void {
  mkdirSync(path.dirname(getConfigurationPath(cli)), { recursive: true });
  writeFileSync(getConfigurationPath(cli), text, { mode: 0o644 });
}

async function createCliWithSavedToken(): Promise<TestCli> {
  const cli = await createCli({ isPaired: false });
  const configuration = { serverUrl: cli.server.url, token: DEVICE_TOKEN };
  writeConfigurationFile(cli, JSON.stringify(configuration));
  return cli;
}

describe('login', () => {
  test('saves the server and the device token', async () => {
    const cli = await createCli({ isPaired: false });

    await cli.runCommand(['login', PAIRING_CODE, '--server', `${cli.server.url}/`]);

    expect(JSON.parse(readFileSync(getConfigurationPath(cli), 'utf8'))).toEqual({
      serverUrl: cli.server.url,
      token: DEVICE_TOKEN,
    });
  });

  test('replaces a malformed, world-readable file with one that only its owner can read', async () => {
    const cli = await createCli({ isPaired: false });
    writeConfigurationFile(cli, '{');

    await cli.runCommand(['login', PAIRING_CODE, '--server', cli.server.url]);

    expect(statSync(getConfigurationPath(cli)).mode & 0o777).toBe(0o600);
  });

  test('exits with 3 and saves nothing for a wrong code', async () => {
    const cli = await createCli({ isPaired: false });

    const result = await cli.runCommand(['login', 'WRONG', '--server', cli.server.url]);

    expect(result).toMatchObject({ exitCode: 3, stderr: expect.stringContaining('code is wrong') });
    expect(existsSync(getConfigurationPath(cli))).toBe(false);
  });

  test.each([[[]], [['--server', 'http://satchel.invalid']]])(
    'exits with 2 for the server options %j',
    async (options) => {
      const cli = await createCli({ isPaired: false });

      expect((await cli.runCommand(['login', PAIRING_CODE, ...options])).exitCode).toBe(2);
    },
  );
});

describe('logout', () => {
  test('revokes the token and deletes the configuration', async () => {
    const cli = await createCliWithSavedToken();

    await cli.runCommand(['logout']);

    expect(cli.server.authorizedRequests).toEqual(['POST /auth/sign-out']);
    expect(existsSync(getConfigurationPath(cli))).toBe(false);
  });

  test('deletes the configuration and warns when the server is unreachable', async () => {
    const cli = await createCliWithSavedToken();
    cli.server.httpServer.close();

    const { stderr } = await cli.runCommand(['logout']);

    expect(stderr).toContain('Revoke the token in the app');
    expect(existsSync(getConfigurationPath(cli))).toBe(false);
  });
});

describe('credentials', () => {
  test('prefers SATCHEL_TOKEN to the saved token', async () => {
    const cli = await createCliWithSavedToken();

    const result = await cli.runCommand(['usage'], { environment: { SATCHEL_TOKEN: 'other' } });

    expect([result.exitCode, cli.server.authorizedRequests]).toEqual([3, []]);
  });

  test('does not send the saved token to another SATCHEL_SERVER_URL', async () => {
    const cli = await createCliWithSavedToken();
    const otherServer = await startCliServer();

    const environment = { SATCHEL_SERVER_URL: otherServer.url };
    const { stderr } = await cli.runCommand(['usage'], { environment });

    expect(stderr).toContain(`not paired with ${otherServer.url}`);
    expect(otherServer.authorizedRequests).toEqual([]);
  });

  test('exits with 3 and names the login command when no token is saved', async () => {
    const cli = await createCli({ isPaired: false });

    const result = await cli.runCommand(['usage']);

    expect(result).toMatchObject({ exitCode: 3, stderr: expect.stringContaining('satchel login') });
  });

  test('exits with 5 when the server is unreachable', async () => {
    const cli = await createCli();
    cli.server.httpServer.close();

    expect((await cli.runCommand(['usage'])).exitCode).toBe(5);
  });
});

describe('usage', () => {
  test('prints the used allowance', async () => {
    const cli = await createCliWithSavedToken();

    expect((await cli.runCommand(['usage'])).stdout).toContain('1,234 of 300,000 used');
  });

  test('prints the account with --json', async () => {
    const cli = await createCli();

    const { stdout } = await cli.runCommand(['usage', '--json']);

    expect(JSON.parse(stdout).account.allowanceUsedTokens).toBe(1234);
  });
});
