import { newWebSocketRpcSession } from 'capnweb';

import type { Adapters } from '@/adapters/Adapters';

import { bindRemote } from '../bindRemote';
import { DEVICE_LAYOUT } from '../deviceLayout';
import { createMemoryKeyValueStore } from '../fakes/keyValueStore';
import type { DeviceApi } from '../host/DeviceApi';
import { RPC_OPTIONS } from '../rpcOptions';
import { createHostFetch } from './hostFetch';

export type HostAdapters = Pick<
  Adapters,
  'files' | 'keyValue' | 'llama' | 'pdf' | 'secrets' | 'sqlite'
> & { fetch: typeof fetch };

/** Returns the adapters that run on the device host. `deviceUrl` is `<host>/devices/<name>`. */
export async function connectDeviceHost(deviceUrl: string): Promise<HostAdapters> {
  const socketUrl = deviceUrl.replace(/^http/, 'ws');
  const session: unknown = newWebSocketRpcSession(socketUrl, undefined, RPC_OPTIONS);
  const getDevice = session as () => Promise<DeviceApi>;
  const device = bindRemote(await getDevice());

  return {
    fetch: createHostFetch(device.startRequest),
    files: {
      ...bindRemote(device.files),
      getUri: (path) => `${deviceUrl}/${DEVICE_LAYOUT.dataDirectory}/${encodeURI(path)}`,
    },
    keyValue: createMemoryKeyValueStore(device.keyValueEntries, device.saveKeyValueEntries),
    llama: { initLlama: async (...args) => bindRemote(await device.llama.initLlama(...args)) },
    pdf: bindRemote(device.pdf),
    secrets: bindRemote(device.secrets),
    sqlite: {
      open: async () => bindRemote(await device.openSqlite()),
      getUri: () => `${deviceUrl}/${DEVICE_LAYOUT.databaseFile}`,
      moveFiles: device.moveSqliteFiles,
    },
  };
}
