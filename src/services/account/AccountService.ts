import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api/createApiClient';
import type { AccountState } from '@/store/accountStore';
import type { Account, Balance } from '@/types/account';

/** Functions that call the server reject with a SatchelError and then change nothing. */
export interface AccountService {
  store: StoreApi<AccountState>;
  /** Sends the session token, and calls `handleUnauthorized` when the server refuses it. */
  api: ApiClient;
  getSessionToken(): string | null;
  /** Null unless signed in. */
  getAccountId(): string | null;
  /** Returns to Sign-in. Conversations and unsynced usage are kept. */
  handleUnauthorized(): void;
  applyBalance(balance: Balance): void;
  /** Stores an account from a response, unless another account has signed in since the request. */
  applyAccount(account: Account): void;
  /** Never rejects: a failure is retried with backoff. */
  refreshAccount(): Promise<void>;
  /** Creates the local profile, with no server call. */
  continueOffline(): void;
  requestSignInLink(email: string): Promise<void>;
  signInWithLink(token: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<void>;
  signInWithPassword(email: string, password: string): Promise<void>;
  setPassword(password: string): Promise<void>;
  /** Works offline too. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}
