import { registerRootComponent } from 'expo';
import { use, type ReactElement } from 'react';

import { App } from '@/App';

// The phone's native modules cannot load in a browser, so each platform imports only its own side.
const adaptersPromise =
  process.env.EXPO_OS === 'web'
    ? import('./browser/startBrowserDevice').then((module) => module.startBrowserDevice())
    : import('./phone/createPhoneAdapters').then((module) => module.createPhoneAdapters());

function DevRoot(): ReactElement {
  return <App adapters={use(adaptersPromise)} />;
}

registerRootComponent(DevRoot);
