import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { EXPO_ENVIRONMENT } from '../../dev/environments';

export const BUILD_TIMEOUT_MS = 900_000;

export async function runExpo(args: string[], projectDirectory: string): Promise<void> {
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    timeout: BUILD_TIMEOUT_MS,
    // Jest sets NODE_ENV to `test`, which would change Babel's output.
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production', JEST_WORKER_ID: undefined },
  });
}
