import type { DeviceToken } from '@/types/account';

import { waitUntil } from '../../support/waitUntil';
import { launchSignedIn } from './launchAccountServices';

const CLI_DEVICE: DeviceToken = {
  id: 'device-1',
  kind: 'cli',
  label: 'laptop',
  createdAt: '2027-01-01T00:00:00.000Z',
  lastUsedAt: null,
};

async function launchWithDevice() {
  const services = await launchSignedIn();
  services.server.devices = [CLI_DEVICE];
  await services.devices.refreshDevices();
  return services;
}

test('removes a device that was already revoked elsewhere', async () => {
  const { devices, server } = await launchWithDevice();
  server.devices = [];

  await devices.revokeDevice(CLI_DEVICE.id);

  expect(devices.store.getState().devices).toEqual([]);
});

test('keeps a device whose revocation failed', async () => {
  const { devices, server } = await launchWithDevice();
  server.faults.set(`DELETE /devices/${CLI_DEVICE.id}`, 'serverError');

  await expect(devices.revokeDevice(CLI_DEVICE.id)).rejects.toMatchObject({ code: 'server_error' });

  expect(devices.store.getState().devices).toEqual([CLI_DEVICE]);
});

test('clears the list on sign-out', async () => {
  const { devices, account } = await launchWithDevice();

  await account.signOut();

  expect(devices.store.getState().devices).toBeNull();
});

test('refreshes the account when the server refuses pairing for the plan', async () => {
  const { devices, account, server } = await launchSignedIn();
  server.account.plan = 'free';

  await expect(devices.createPairingCode()).rejects.toMatchObject({ code: 'paid_plan_required' });

  expect(await waitUntil(() => account.store.getState().account?.plan === 'free')).toBe(true);
});
