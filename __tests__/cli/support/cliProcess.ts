import { execFileSync, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

export interface CliResult {
  stdout: string;
  stderr: string;
  exitCode: number | null;
}

export interface CliProcess {
  child: ChildProcessWithoutNullStreams;
  /** Grows while the process runs. */
  result: CliResult;
  completion: Promise<CliResult>;
}

/** Runs the project's build script and returns the path of the bundle in `directory`. */
export function buildCli(directory: string): string {
  const bundlePath = path.join(directory, 'satchel.cjs');
  execFileSync(process.execPath, ['--import', 'tsx', 'cli/build.ts', bundlePath], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'pipe',
  });
  return bundlePath;
}

/** Starts a command whose working directory and home are `directory`, with no other variables. */
export function startProcess(
  [executable = '', ...commandArguments]: string[],
  directory: string,
  environment: Record<string, string> = {},
): CliProcess {
  const env = { PATH: process.env.PATH, HOME: directory, ...environment };
  const child = spawn(executable, commandArguments, {
    cwd: directory,
    env: env as unknown as NodeJS.ProcessEnv,
  });
  const result: CliResult = { stdout: '', stderr: '', exitCode: null };
  child.stdout.setEncoding('utf8').on('data', (text) => (result.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (result.stderr += text));
  const completion = once(child, 'close').then(([exitCode]) => Object.assign(result, { exitCode }));
  return { child, result, completion };
}
