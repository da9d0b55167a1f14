import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDirectory, registerCleanup } from '../../support/cleanup';
import { buildCli, startProcess, type CliProcess, type CliResult } from './cliProcess';
import { DEVICE_TOKEN, startCliServer, type CliServer } from './startCliServer';

interface RunOptions {
  input?: string;
  environment?: Record<string, string>;
}

export interface TestCli {
  server: CliServer;
  /** The working and home directory, outside the checkout. */
  directory: string;
  /** Starts with stdin closed, after writing `input` to it. */
  startCommand(commandArguments: string[], options?: RunOptions): CliProcess;
  runCommand(commandArguments: string[], options?: RunOptions): Promise<CliResult>;
  /** Starts in a pseudo-terminal, where stdout includes stderr. */
  startInTerminal(commandLine: string): CliProcess;
}

/** Builds the bundle once for the calling test file, and returns the factory for its tests. */
export function createCliSuite(): (options?: { isPaired?: boolean }) => Promise<TestCli> {
  let bundlePath: string;
  beforeAll(() => {
    bundlePath = buildCli(mkdtempSync(path.join(tmpdir(), 'satchel-cli-')));
  });
  afterAll(() => rmSync(path.dirname(bundlePath), { recursive: true }));

  return async ({ isPaired = true } = {}) => {
    const server = await startCliServer();
    const directory = realpathSync(createTemporaryDirectory());
    const credentials = { SATCHEL_SERVER_URL: server.url, SATCHEL_TOKEN: DEVICE_TOKEN };

    function startChild(command: string[], environment?: Record<string, string>): CliProcess {
      const cliProcess = startProcess(command, directory, {
        ...(isPaired && credentials),
        ...environment,
      });
      registerCleanup(() => cliProcess.child.kill('SIGKILL'));
      return cliProcess;
    }

    const startCommand: TestCli['startCommand'] = (commandArguments, options = {}) => {
      const command = [process.execPath, bundlePath, ...commandArguments];
      const cliProcess = startChild(command, options.environment);
      cliProcess.child.stdin.end(options.input);
      return cliProcess;
    };

    return {
      server,
      directory,
      startCommand,
      runCommand: (commandArguments, options) => startCommand(commandArguments, options).completion,
      startInTerminal(commandLine) {
        const shellLine = `stty cols 120 rows 40; exec '${process.execPath}' '${bundlePath}' ${commandLine}`;
        // The options of `script` differ between BSD and util-linux.
        const command =
          process.platform === 'darwin'
            ? ['script', '-q', '/dev/null', 'sh', '-c', shellLine]
            : ['script', '-qec', shellLine, '/dev/null'];
        return startChild(command, { TERM: 'xterm' });
      },
    };
  };
}
