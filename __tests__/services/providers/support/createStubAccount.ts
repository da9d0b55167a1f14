import type { AccountService } from '@/services/account/AccountService';

type StubAccount = Pick<AccountService, 'getSessionToken' | 'applyBalance' | 'handleUnauthorized'>;

/** The account dependency of the server provider. A null `sessionToken` is a local profile. */
export function createStubAccount(sessionToken: string | null = 'session-token'): StubAccount {
  return { getSessionToken: () => sessionToken, applyBalance() {}, handleUnauthorized() {} };
}
