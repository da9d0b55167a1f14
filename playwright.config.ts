import { existsSync } from 'node:fs';

import { defineConfig } from '@playwright/test';

import { findChromium } from './cli/findChromium';
import { addresses, isPreviewReused } from './e2e/support/addresses';
import { PHONE } from './e2e/support/screenProfiles';

if (existsSync('.env')) process.loadEnvFile();

const WEB_SERVER = {
  command: 'node --import tsx e2e/support/startServers.ts',
  url: addresses.previewUrl,
  timeout: 600_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
} as const;

export default defineConfig({
  webServer: isPreviewReused ? undefined : WEB_SERVER,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: addresses.previewUrl,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    viewport: PHONE.viewport,
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
