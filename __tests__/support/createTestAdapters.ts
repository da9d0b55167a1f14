import { cpSync } from 'node:fs';
import path from 'node:path';

import type { Adapters } from '@/adapters/Adapters';

import { DEVICE_LAYOUT } from '../../dev/deviceLayout';
import { createFakeAdSlot } from '../../dev/fakes/adSlot';
import { createFakeBilling } from '../../dev/fakes/billing';
import { createFakeDevice } from '../../dev/fakes/device';
import { createFakeDisk } from '../../dev/fakes/disk';
import { createFakeLifecycle } from '../../dev/fakes/lifecycle';
import { createFakeNetwork, type Transport } from '../../dev/fakes/network';
import { createFakeSpeech } from '../../dev/fakes/speech';
import { createNodeDevice } from '../../dev/node/createNodeDevice';
import { createNodeTransport } from '../../dev/node/transport';
import { createTemporaryDirectory, registerCleanup } from './cleanup';
import { createFakePickers } from './fakePickers';
import { createFakeSharing } from './fakeSharing';

const TOKEN_INTERVAL_MS = 2;
const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];

/** Fails every fetch that would leave this machine, as an unreachable host does. */
function createLoopbackTransport(): Transport {
  const transport = createNodeTransport();
  return {
    ...transport,
    async fetch(input, init) {
      const { hostname } = new URL(input instanceof Request ? input.url : input);
      if (!LOOPBACK_HOSTNAMES.includes(hostname)) {
        throw new TypeError(`Network request failed: hostname ${hostname} is not loopback`);
      }
      return transport.fetch(input, init);
    },
  };
}

function createStorageAdapters(deviceDirectory: string) {
  const { dispose, files, llama, pdf, ...storage } = createNodeDevice(
    deviceDirectory,
    TOKEN_INTERVAL_MS,
  );
  registerCleanup(dispose);
  return {
    ...storage,
    files: createFakeDisk(files),
    llama: llama as Adapters['llama'],
    pdf: pdf as Adapters['pdf'],
  };
}

function createDefaultAdapters(deviceDirectory: string) {
  return {
    ...createStorageAdapters(deviceDirectory),
    serverUrl: null as string | null,
    openRouterBaseUrl: 'https://openrouter.invalid/api/v1',
    adSlot: createFakeAdSlot(),
    billing: createFakeBilling(),
    device: createFakeDevice(),
    lifecycle: createFakeLifecycle(),
    network: createFakeNetwork(createLoopbackTransport()),
    pickers: createFakePickers(path.join(deviceDirectory, DEVICE_LAYOUT.pickedDirectory)),
    sharing: createFakeSharing(),
    speech: createFakeSpeech(),
  } satisfies Adapters;
}

/** The app's adapters, with the controls and recordings of each fake. */
export type TestAdapters = ReturnType<typeof createDefaultAdapters>;

/**
 * Creates a new device: real SQLite, files, sockets, llama.cpp and PDF printing, and fakes for the
 * rest. It is removed after the current test. Pass `deviceDirectory` to reopen an existing device.
 */
export function createTestAdapters(
  overrides: Partial<Adapters> & { deviceDirectory?: string } = {},
): TestAdapters {
  const defaults = createDefaultAdapters(overrides.deviceDirectory ?? createTemporaryDirectory());
  return Object.assign(defaults, overrides);
}

/**
 * Returns adapters for a copy of the device's files as they are at this instant, under another root
 * directory. This is what the app finds after its process is killed, or after an update.
 */
export function snapshotDevice(adapters: TestAdapters): TestAdapters {
  const deviceDirectory = createTemporaryDirectory();
  cpSync(adapters.deviceDirectory, deviceDirectory, { recursive: true });
  return { ...adapters, ...createStorageAdapters(deviceDirectory) };
}
