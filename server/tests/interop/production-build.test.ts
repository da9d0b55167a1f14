import { execFile } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { ApiClient } from '../support/api-client.js';
import { createTemporaryDirectory, SERVER_DIRECTORY } from '../support/processes.js';
import { startServerProcess } from '../support/server-process.js';
import { createTestEnvironment } from '../support/server.js';
import { startTestUpstream } from '../support/upstream.js';

const BUILD_TIMEOUT_MS = 240_000;
const RELEASE_FILES = [
  'src',
  'migrations',
  'public',
  'models.json',
  'package.json',
  'tsconfig.json',
  'tsconfig.build.json',
];

test(
  'builds and serves without the dev directory',
  async () => {
    const directory = createTemporaryDirectory();
    for (const name of RELEASE_FILES) {
      cpSync(join(SERVER_DIRECTORY, name), join(directory, name), { recursive: true });
    }
    symlinkSync(join(SERVER_DIRECTORY, 'node_modules'), join(directory, 'node_modules'));
    await promisify(execFile)('npm', ['run', 'build'], { cwd: directory });

    const environment = createTestEnvironment(await startTestUpstream());
    const { url } = await startServerProcess(['dist/main.js'], environment, directory);

    const routes = ['GET /models', 'GET /sign-in', 'GET /assets/inter.woff2', 'GET /dev/inbox'];
    const responses = await Promise.all(
      routes.map((route) => new ApiClient(url).sendRequest(route)),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 404]);
  },
  BUILD_TIMEOUT_MS,
);
