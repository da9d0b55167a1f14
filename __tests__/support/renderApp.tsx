import { render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';

import { registerCleanup } from './cleanup';
import { createTestAdapters, snapshotDevice, type TestAdapters } from './createTestAdapters';
import { createTestServices, installScriptedModel, type TestServices } from './createTestServices';
import { waitUntil } from './waitUntil';

const ACT_ENVIRONMENT_FLAG = 'IS_REACT_ACT_ENVIRONMENT';

export interface RenderAppOptions {
  adapters?: TestAdapters;
  /** Starts with the local profile instead of the Sign-in screen. */
  hasLocalProfile?: boolean;
  /** Starts with the scripted GGUF installed. It implies `hasLocalProfile`. */
  hasScriptedModel?: boolean;
  /** Stores data through the services of an earlier launch. */
  prepareServices?: (services: TestServices) => unknown;
}

export interface RenderedApp {
  adapters: TestAdapters;
  /** Kills the app and launches it on the files as they were at that instant. */
  relaunchApp(): Promise<RenderedApp>;
}

/** Real I/O updates the app at any time, as on a phone, so React must not expect `act` around updates. */
function disableActWarnings(): void {
  const previousValue = Reflect.get(globalThis, ACT_ENVIRONMENT_FLAG);
  Reflect.set(globalThis, ACT_ENVIRONMENT_FLAG, false);
  registerCleanup(() => Reflect.set(globalThis, ACT_ENVIRONMENT_FLAG, previousValue));
}

async function prepareDevice(adapters: TestAdapters, options: RenderAppOptions): Promise<void> {
  const hasLocalProfile = options.hasLocalProfile || options.hasScriptedModel;
  if (!hasLocalProfile && !options.prepareServices) return;
  const services = await createTestServices(adapters);
  if (hasLocalProfile) services.account.continueOffline();
  if (options.hasScriptedModel) await installScriptedModel(services);
  await options.prepareServices?.(services);
  await services.dispose();
}

/** Renders the whole app and waits for its first screen. Query it through `screen`. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const adapters = options.adapters ?? createTestAdapters();
  await prepareDevice(adapters, options);

  disableActWarnings();
  const view = render(<App adapters={adapters} />);
  async function closeApp(): Promise<void> {
    view.unmount();
    // The app closes its database after every service has stopped.
    await waitUntil(() => !adapters.sqlite.isOpen());
  }
  registerCleanup(closeApp);
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));

  return {
    adapters,
    async relaunchApp() {
      const snapshot = snapshotDevice(adapters);
      await closeApp();
      return renderApp({ adapters: snapshot });
    },
  };
}
