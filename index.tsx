import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { createNativeAdapters } from '@/adapters/native/createNativeAdapters';
import { parseServerUrl } from '@/adapters/native/parseServerUrl';
import { App } from '@/App';

const adapters = createNativeAdapters({
  serverUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
  openRouterBaseUrl: 'https://openrouter.ai/api/v1',
});

function Root(): ReactElement {
  return <App adapters={adapters} />;
}

registerRootComponent(Root);
