import type { StoreApi } from 'zustand/vanilla';

import type { DeviceToken } from '@/types/account';
import type { Failure } from '@/types/SatchelError';

export interface DeviceState {
  /** The tokens that are not revoked, newest first. Null until loaded. */
  devices: DeviceToken[] | null;
  /** The number that users text. Null when the server has no SMS bridge. */
  smsNumber: string | null;
  /** Why the last refresh failed. */
  failure: Failure | null;
}

export interface PairingCode {
  code: string;
  /** Epoch milliseconds on this device's clock. */
  expiresAt: number;
}

/** Every function but `refreshDevices` rejects with a SatchelError on failure. */
export interface DeviceService {
  store: StoreApi<DeviceState>;
  refreshDevices(): Promise<void>;
  createPairingCode(): Promise<PairingCode>;
  revokeDevice(deviceId: string): Promise<void>;
  /** `phoneNumber` is in E.164 format. */
  requestSmsCode(phoneNumber: string): Promise<void>;
  confirmSmsCode(code: string): Promise<void>;
}
