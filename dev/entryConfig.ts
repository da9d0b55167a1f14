import { DEV_PORTS, getAddresses } from './addresses';

const defaults = getAddresses(DEV_PORTS);

/** The addresses that the dev entry calls. Expo inlines each `process.env.EXPO_PUBLIC_*` expression. */
export const entryConfig = {
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL || defaults.serverUrl,
  openRouterBaseUrl: process.env.EXPO_PUBLIC_OPENROUTER_BASE_URL || defaults.openRouterBaseUrl,
  deviceHostUrl: process.env.EXPO_PUBLIC_DEVICE_HOST_URL || defaults.deviceHostUrl,
};
