/** The ports of one running copy of the preview and its servers. */
export interface Ports {
  preview: number;
  server: number;
  upstream: number;
  deviceHost: number;
}

export interface Addresses {
  previewUrl: string;
  serverUrl: string;
  openRouterBaseUrl: string;
  deviceHostUrl: string;
  scriptedModelUrl: string;
}

export const DEV_PORTS: Ports = { preview: 8081, server: 8787, upstream: 8788, deviceHost: 8789 };

export function getAddresses(ports: Ports): Addresses {
  return {
    previewUrl: `http://localhost:${ports.preview}`,
    serverUrl: `http://127.0.0.1:${ports.server}`,
    openRouterBaseUrl: `http://127.0.0.1:${ports.upstream}/api/v1`,
    deviceHostUrl: `http://127.0.0.1:${ports.deviceHost}`,
    scriptedModelUrl: `http://127.0.0.1:${ports.deviceHost}/scripted.gguf`,
  };
}
