// Playwright's web server: a production web build of the dev entry, with its own device host, dev
// server and database. The preview's port opens last, and SIGTERM removes everything.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { waitUntil } from '../../__tests__/support/waitUntil';
import { createServerEnvironment, EXPO_ENVIRONMENT } from '../../dev/environments';
import { startDeviceHost } from '../../dev/host/startDeviceHost';
import { createDatabaseUrl, dropDatabase } from '../../server/dev/databases';
import { addresses, TEST_PORTS } from './addresses';

const SERVER_START_TIMEOUT_MS = 60_000;

function runCommand(args: string[], environment: Record<string, string>): ChildProcess {
  const child = spawn('npm', args, { env: { ...process.env, ...environment }, stdio: 'inherit' });
  return child.on('exit', (exitCode) => {
    if (!exitCode) return;
    console.error(`npm ${args.join(' ')} exited with code ${exitCode}`);
    process.kill(process.pid, 'SIGTERM');
  });
}

async function exportApp(outputDirectory: string): Promise<void> {
  const args = ['export', '--platform=web', '--no-minify', '--output-dir', outputDirectory, 'dev'];
  const child = runCommand(['exec', '--', 'expo', ...args], {
    ...EXPO_ENVIRONMENT,
    EXPO_PUBLIC_SERVER_URL: addresses.serverUrl,
    EXPO_PUBLIC_OPENROUTER_BASE_URL: addresses.openRouterBaseUrl,
    EXPO_PUBLIC_DEVICE_HOST_URL: addresses.deviceHostUrl,
  });
  await once(child, 'exit');
}

async function startDevServer(databaseUrl: string): Promise<void> {
  const environment = { ...createServerEnvironment(TEST_PORTS), DATABASE_URL: databaseUrl };
  runCommand(['run', 'dev', '--prefix', 'server'], environment);
  const isHealthy = () =>
    fetch(`${addresses.serverUrl}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await waitUntil(isHealthy, SERVER_START_TIMEOUT_MS);
}

async function startServers(): Promise<void> {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'satchel-e2e-'));
  const databaseUrl = createDatabaseUrl('satchel_e2e');
  process.on('SIGTERM', async () => {
    const removal = rm(rootDirectory, { recursive: true, force: true, maxRetries: 3 });
    await Promise.allSettled([removal, dropDatabase(databaseUrl)]);
    process.exit(1);
  });

  const root = path.join(rootDirectory, 'web');
  const previewOrigin = addresses.previewUrl;
  await startDeviceHost({ port: TEST_PORTS.deviceHost, rootDirectory, previewOrigin });
  await startDevServer(databaseUrl);
  await exportApp(root);

  const app = new Hono().use(serveStatic({ root }), serveStatic({ root, path: 'index.html' }));
  serve({
    fetch: app.fetch,
    hostname: 'localhost',
    port: TEST_PORTS.preview,
    overrideGlobalObjects: false,
  });
}

void startServers();
