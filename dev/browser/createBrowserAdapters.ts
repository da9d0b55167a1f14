import type { Adapters } from '@/adapters/Adapters';
import type { Socket } from '@/adapters/Network';

import { entryConfig } from '../entryConfig';
import { createFakeAdSlot, type FakeAdSlot } from '../fakes/adSlot';
import { createFakeBilling, type FakeBilling } from '../fakes/billing';
import { createFakeDevice, type FakeDevice } from '../fakes/device';
import { createFakeDisk, type FakeDisk } from '../fakes/disk';
import { createFakeLifecycle, type FakeLifecycle } from '../fakes/lifecycle';
import { createFakeNetwork, type FakeNetwork } from '../fakes/network';
import { createFakeSpeech, type FakeSpeech } from '../fakes/speech';
import { connectDeviceHost } from './connectDeviceHost';
import { createBrowserPickers } from './pickers';
import { createBrowserSharing } from './sharing';

export interface BrowserAdapters extends Adapters {
  adSlot: FakeAdSlot;
  billing: FakeBilling;
  device: FakeDevice;
  files: FakeDisk;
  lifecycle: FakeLifecycle;
  network: FakeNetwork;
  speech: FakeSpeech;
}

const UTTERANCE_DURATION_MS = 1500;

function createBrowserDevice(): FakeDevice {
  const device = createFakeDevice();
  const { copyText, openUrl } = device;
  return Object.assign(device, {
    locale: navigator.language,
    async copyText(text: string) {
      await copyText(text);
      await navigator.clipboard.writeText(text);
    },
    async openUrl(url: string) {
      await openUrl(url);
      window.open(url, '_blank', 'noopener');
    },
  });
}

export async function createBrowserAdapters(deviceName: string): Promise<BrowserAdapters> {
  const deviceUrl = `${entryConfig.deviceHostUrl}/devices/${deviceName}`;
  const { fetch, files, ...hostAdapters } = await connectDeviceHost(deviceUrl);
  const openSocket = (url: string): Socket => new WebSocket(url) as unknown as Socket;
  const speech = createFakeSpeech();
  speech.setUtteranceDuration(UTTERANCE_DURATION_MS);
  return {
    ...hostAdapters,
    serverUrl: entryConfig.serverUrl,
    openRouterBaseUrl: entryConfig.openRouterBaseUrl,
    adSlot: createFakeAdSlot(),
    billing: createFakeBilling(),
    device: createBrowserDevice(),
    files: createFakeDisk(files),
    lifecycle: createFakeLifecycle(),
    network: createFakeNetwork({ fetch, openSocket }),
    pickers: createBrowserPickers(deviceUrl),
    sharing: createBrowserSharing(),
    speech,
  };
}
