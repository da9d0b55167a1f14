import { readFileSync, realpathSync } from 'node:fs';
import path from 'node:path';

import { strFromU8, unzipSync } from 'fflate';

import { buildCli, startProcess, type CliProcess } from '../__tests__/cli/support/cliProcess';
import { createTemporaryDirectory, runCleanups } from '../__tests__/support/cleanup';
import type { AppDriver } from './support/AppDriver';
import { updateAccount } from './support/devServer';
import { expect, test } from './support/fixtures';

interface PairedCli {
  directory: string;
  startCommand(...commandArguments: string[]): CliProcess;
}

/** Builds the bundle outside the checkout and runs the command that the Devices screen shows. */
async function pairCli(app: AppDriver): Promise<PairedCli> {
  const directory = realpathSync(createTemporaryDirectory());
  const bundlePath = buildCli(directory);

  function startCommand(...commandArguments: string[]): CliProcess {
    const cliProcess = startProcess([process.execPath, bundlePath, ...commandArguments], directory);
    cliProcess.child.stdin.end();
    return cliProcess;
  }

  await app.openTab('Settings');
  await app.getButton('Devices & CLI').click();
  await app.getButton('Generate a pairing code').click();
  const commandLine = await app.page.getByText(/^satchel login /).innerText();
  await startCommand(...commandLine.split(' ').slice(1), '--label', 'laptop').completion;
  await expect(app.page.getByText('laptop is now linked.')).toBeVisible();
  return { directory, startCommand };
}

test.afterEach(() => runCleanups());

test('a paired CLI works on the plan until it is downgraded', async ({ app, page }) => {
  const { account } = await app.signIn({ plan: 'starter' });
  const { directory, startCommand } = await pairCli(app);

  await test.step('answers a question', async () => {
    const result = await startCommand('ask', 'What is 2+2?').completion;
    expect(result).toEqual({ stdout: '2 + 2 = 4.\n', stderr: '', exitCode: 0 });
  });

  await test.step('writes a spreadsheet', async () => {
    const filePath = path.join(directory, 'budget-2027.xlsx');
    const { stdout } = await startCommand('ask', 'Make a budget spreadsheet').completion;
    expect(stdout).toContain(`${filePath}\n`);
    const parts = unzipSync(readFileSync(filePath));
    expect(strFromU8(parts['xl/sharedStrings.xml']!)).toContain('Marketing');
  });

  await test.step('increases the usage that the app shows', async () => {
    const { stdout } = await startCommand('usage').completion;
    const [usageText = ''] = /[1-9][\d,]* of 300,000 used/.exec(stdout) ?? [];
    expect(usageText).not.toBe('');
    await app.getButton('Back').click();
    await app.openTab('Plan');
    await expect(page.getByText(usageText, { exact: true })).toBeVisible();
  });

  await test.step('is refused after a downgrade', async () => {
    await updateAccount(account.id, { plan: 'free' });
    expect(await startCommand('ask', 'What is 2+2?').completion).toEqual({
      stdout: '',
      stderr: expect.stringContaining('your plan no longer includes the command-line tool'),
      exitCode: 3,
    });
  });
});

test('revoking the device in the app aborts a running reply', async ({ app }) => {
  await app.signIn({ plan: 'starter' });
  const { startCommand } = await pairCli(app);
  const { result, completion } = startCommand('ask', 'Never stop');
  await expect.poll(() => result.stdout).not.toBe('');

  await app.getButton('Revoke laptop').click();
  await app.getButton('Revoke').click();

  expect((await completion).exitCode).toBe(3);
});
