import type { Device } from '../../src/devices/schemas.js';
import { ApiClient } from './api-client.js';
import type { TestUser } from './server.js';

export async function createPairingCode(user: TestUser): Promise<string> {
  return (await user.api.sendRequest<{ code: string }>('POST /devices/pair')).body.code;
}

export async function pairDevice(user: TestUser) {
  const { body } = await new ApiClient(user.api.url).sendRequest<{
    deviceToken: string;
    device: Device;
  }>('POST /devices/claim', { code: await createPairingCode(user), label: 'Laptop' });
  const token = body.deviceToken;
  return { id: body.device.id, token, api: new ApiClient(user.api.url, token) };
}

export async function listDevices(user: TestUser): Promise<Device[]> {
  return (await user.api.sendRequest<{ devices: Device[] }>('GET /devices')).body.devices;
}
