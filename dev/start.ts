import { existsSync } from 'node:fs';
import path from 'node:path';

import { concurrently } from 'concurrently';

import { DEV_PORTS, getAddresses } from './addresses';
import { createServerEnvironment, EXPO_ENVIRONMENT } from './environments';
import { startDeviceHost } from './host/startDeviceHost';

const { previewUrl, serverUrl, scriptedModelUrl } = getAddresses(DEV_PORTS);

const WELCOME_TEXT = `
Satchel is starting. Press Ctrl-C to stop it.

  App          ${previewUrl}
  Server       ${serverUrl}
  Mail inbox   ${serverUrl}/dev/inbox
  Test model   ${scriptedModelUrl}
`;

function reportServerExit(): void {
  console.warn(`The server is not running. The app still works offline at ${previewUrl}`);
  if (!existsSync('server/node_modules')) {
    console.warn("Install the server's packages with: npm ci --prefix server");
  }
}

async function startDevelopment(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  const deviceHost = await startDeviceHost({
    port: DEV_PORTS.deviceHost,
    rootDirectory: path.join(__dirname, '.data'),
    previewOrigin: previewUrl,
  });
  console.log(WELCOME_TEXT);

  const { commands, result } = concurrently([
    {
      name: 'app',
      command: `expo start dev --web --localhost --port ${DEV_PORTS.preview}`,
      env: EXPO_ENVIRONMENT,
    },
    {
      name: 'server',
      command: 'npm run --silent dev --prefix server',
      env: createServerEnvironment(DEV_PORTS),
    },
  ]);
  const [app, server] = commands;
  app?.close.subscribe(() => server?.kill());
  server?.close.subscribe(({ killed, exitCode }) => {
    if (!killed && exitCode !== 0) reportServerExit();
  });

  const [outcome] = await Promise.allSettled([result]);
  deviceHost.close();
  process.exitCode = outcome.status === 'fulfilled' ? 0 : 1;
}

void startDevelopment();
