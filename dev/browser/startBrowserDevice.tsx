import './preview.css';

import { createRoot } from 'react-dom/client';

import type { Adapters } from '@/adapters/Adapters';

import { createBrowserAdapters } from './createBrowserAdapters';
import { DevControls, type DevControlsProps } from './DevControls';
import { createDeviceSettingsStore } from './deviceSettings';

declare global {
  interface Window {
    /** The simulated phone, for Playwright and the browser console. */
    simulator: DevControlsProps;
  }
}

/** `?device=<name>` selects a device. The name is kept for the tab, since navigation rewrites the URL. */
function resolveDeviceName(): string {
  const name =
    new URLSearchParams(location.search).get('device') ??
    sessionStorage.getItem('deviceName') ??
    'default';
  sessionStorage.setItem('deviceName', name);
  return name;
}

function mountDevControls(props: DevControlsProps): void {
  const container = document.body.appendChild(document.createElement('aside'));
  container.id = 'dev-controls';
  createRoot(container).render(<DevControls {...props} />);
}

/** Makes the page a simulated phone and returns its adapters. */
export async function startBrowserDevice(): Promise<Adapters> {
  const adapters = await createBrowserAdapters(resolveDeviceName());
  window.simulator = { adapters, settings: createDeviceSettingsStore(adapters) };
  // An automated browser uses `window.simulator`, and its screenshots show only the app.
  if (!navigator.webdriver) mountDevControls(window.simulator);
  return adapters;
}
