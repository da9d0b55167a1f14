import { once } from 'node:events';

import { RpcSession } from 'capnweb';
import { WebSocket } from 'ws';

import { bindRemote } from '../../dev/bindRemote';
import type { DeviceApi } from '../../dev/host/DeviceApi';
import { startDeviceHost } from '../../dev/host/startDeviceHost';
import { createRpcTransport } from '../../dev/node/createRpcTransport';
import { createTemporaryDirectory, registerCleanup } from '../support/cleanup';

const PREVIEW_ORIGIN = 'http://localhost:8081';
const OTHER_ORIGIN = 'https://other.example';

let hostUrl: string;

beforeEach(async () => {
  const rootDirectory = createTemporaryDirectory();
  const host = await startDeviceHost({ port: 0, rootDirectory, previewOrigin: PREVIEW_ORIGIN });
  registerCleanup(host.close);
  hostUrl = host.url;
});

async function connectFiles(name: string, origin = PREVIEW_ORIGIN): Promise<DeviceApi['files']> {
  const socket = new WebSocket(`${hostUrl}/devices/${name}`, { origin });
  await once(socket, 'open');
  const transport = createRpcTransport(socket, 'close', (text, done) => socket.send(text, done));
  const getDevice: unknown = new RpcSession(transport).getRemoteMain();
  return bindRemote((await (getDevice as () => Promise<DeviceApi>)()).files);
}

test('serves a byte range of the scripted model', async () => {
  const response = await fetch(`${hostUrl}/scripted.gguf`, { headers: { Range: 'bytes=0-3' } });

  expect([response.status, await response.text()]).toEqual([206, 'GGUF']);
});

test('refuses a socket from another origin', async () => {
  await expect(connectFiles('a', OTHER_ORIGIN)).rejects.toThrow('401');
});

test.each<[Record<string, string>, number]>([
  [{ Origin: PREVIEW_ORIGIN }, 200],
  [{ Referer: `${PREVIEW_ORIGIN}/` }, 200],
  [{ Origin: OTHER_ORIGIN }, 403],
  [{}, 403],
])('answers a file request with headers %j with status %i', async (headers, expectedStatus) => {
  await (await connectFiles('a')).writeBytes('note', Uint8Array.of(1));

  const response = await fetch(`${hostUrl}/devices/a/data/note`, { headers });

  expect(response.status).toBe(expectedStatus);
});

test('isolates the files of two devices', async () => {
  await (await connectFiles('a')).writeBytes('note', Uint8Array.of(1));

  expect(await (await connectFiles('b')).getSize('note')).toBeNull();
});

test('refuses a path outside the data directory', async () => {
  const files = await connectFiles('a');

  await expect(files.writeBytes('../note', Uint8Array.of(1))).rejects.toThrow('is outside of');
});

test('refuses to import a file from outside the device', async () => {
  const files = await connectFiles('a');

  await expect(files.importFile(`${hostUrl}/scripted.gguf`, 'a')).rejects.toThrow('is outside of');
});
