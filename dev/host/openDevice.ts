import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { DEVICE_LAYOUT } from '../deviceLayout';
import { createNodeDevice } from '../node/createNodeDevice';
import { writeKeyValueFile } from '../node/keyValueStore';
import { resolveInside } from '../node/resolveInside';
import type { DeviceApi } from './DeviceApi';
import { startRequest } from './startRequest';

/** 50 tokens a second, the rate of a small model on a recent phone. */
const TOKEN_INTERVAL_MS = 20;

/** Opens the device in `deviceDirectory`. Aborting `signal` acts like the end of the app's process. */
export function openDevice(deviceDirectory: string, signal: AbortSignal): DeviceApi {
  const device = createNodeDevice(deviceDirectory, TOKEN_INTERVAL_MS);
  signal.addEventListener('abort', device.dispose);

  function toFileUri(hostUri: string): string {
    const relativePath = new URL(hostUri).pathname.replace(/^\/devices\/[^/]+\//, '');
    return pathToFileURL(resolveInside(deviceDirectory, decodeURIComponent(relativePath))).href;
  }

  return {
    keyValueEntries: device.keyValue.getEntries(),
    files: {
      ...device.files,
      importFile: (sourceUri, filePath) => device.files.importFile(toFileUri(sourceUri), filePath),
    },
    llama: {
      async initLlama(params, onProgress) {
        const model = toFileUri(params.model);
        const context = await device.llama.initLlama({ ...params, model }, onProgress);
        return {
          ...context,
          initMultimodal: (options) =>
            context.initMultimodal({ ...options, path: toFileUri(options.path) }),
        };
      },
    },
    pdf: device.pdf,
    secrets: device.secrets,
    openSqlite: device.sqlite.open,
    moveSqliteFiles: device.sqlite.moveFiles,
    saveKeyValueEntries: async (entries) =>
      writeKeyValueFile(path.join(deviceDirectory, DEVICE_LAYOUT.keyValueFile), entries),
    startRequest: async (request) => startRequest(request, signal),
  };
}
