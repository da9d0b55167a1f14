import { createStore } from 'zustand/vanilla';

import { readResponse } from '@/api/readResponse';
import type { DeviceToken } from '@/types/account';
import { SatchelError, toFailure } from '@/types/SatchelError';

import type { ServiceContext } from '../ServiceContext';
import type { AccountService } from './AccountService';
import type { DeviceService, DeviceState } from './DeviceService';
import { subscribeToAccountChange } from './subscribeToAccountChange';

// The countdown uses this instead of the server's expiresAt, which a wrong device clock would shift.
const PAIRING_CODE_LIFETIME_MS = 10 * 60_000;

const INITIAL_STATE: DeviceState = { devices: null, smsNumber: null, failure: null };

export function createDeviceService(
  context: Pick<ServiceContext, 'onDispose'>,
  {
    account,
  }: { account: Pick<AccountService, 'store' | 'api' | 'getAccountId' | 'refreshAccount'> },
): DeviceService {
  const { api } = account;
  const store = createStore<DeviceState>(() => INITIAL_STATE);
  subscribeToAccountChange(context, account, () => store.setState(INITIAL_STATE));

  function getDevicesExcept(isExcluded: (device: DeviceToken) => boolean): DeviceToken[] {
    return (store.getState().devices ?? []).filter((device) => !isExcluded(device));
  }

  /** A refusal for the plan means that the stored account is stale. */
  function rethrowAfterPlanCheck(error: unknown): never {
    if (error instanceof SatchelError && error.code === 'paid_plan_required') {
      void account.refreshAccount();
    }
    throw error;
  }

  return {
    store,
    async refreshDevices() {
      const accountId = account.getAccountId();
      const changes = await readResponse(api.GET('/devices')).then(
        (list) => ({ ...list, failure: null }),
        (error: unknown) => ({ failure: toFailure(error) }),
      );
      if (accountId === account.getAccountId()) store.setState(changes);
    },
    async createPairingCode() {
      const expiresAt = Date.now() + PAIRING_CODE_LIFETIME_MS;
      const { code } = await readResponse(api.POST('/devices/pair')).catch(rethrowAfterPlanCheck);
      return { code, expiresAt };
    },
    async revokeDevice(id) {
      try {
        await readResponse(api.DELETE('/devices/{id}', { params: { path: { id } } }));
      } catch (error) {
        const isAlreadyRevoked =
          error instanceof SatchelError && error.code === 'resource_not_found';
        if (!isAlreadyRevoked) throw error;
      }
      store.setState({ devices: getDevicesExcept((device) => device.id === id) });
    },
    async requestSmsCode(phoneNumber) {
      const call = api.POST('/sms/verification', { body: { phoneNumber } });
      await readResponse(call).catch(rethrowAfterPlanCheck);
    },
    async confirmSmsCode(code) {
      const call = api.POST('/sms/confirmation', { body: { code } });
      const { device, smsNumber } = await readResponse(call).catch(rethrowAfterPlanCheck);
      const devices = [device, ...getDevicesExcept(({ kind }) => kind === 'sms')];
      store.setState({ devices, smsNumber });
    },
  };
}
