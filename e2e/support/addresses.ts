import { DEV_PORTS, getAddresses, type Ports } from '../../dev/addresses';

/** With REUSE_PREVIEW=1 the tests drive a running `npm run dev` instead of building the app. */
export const isPreviewReused = process.env.REUSE_PREVIEW === '1';

export const TEST_PORTS: Ports = {
  preview: 18081,
  server: 18787,
  upstream: 18788,
  deviceHost: 18789,
};

export const addresses = getAddresses(isPreviewReused ? DEV_PORTS : TEST_PORTS);
