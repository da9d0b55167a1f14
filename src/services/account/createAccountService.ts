import type { Adapters } from '@/adapters/Adapters';
import { createApiClient } from '@/api/createApiClient';
import { readResponse } from '@/api/readResponse';
import { createAccountStore, SIGNED_OUT_STATE } from '@/store/accountStore';
import type { Account } from '@/types/account';
import { SatchelError, toFailure } from '@/types/SatchelError';

import type { AccountService } from './AccountService';
import { createSyncTask, type SyncTaskContext } from './createSyncTask';
import { scheduleRollover } from './scheduleRollover';

type AccountContext = SyncTaskContext & {
  adapters: Pick<Adapters, 'serverUrl' | 'network' | 'keyValue' | 'secrets'>;
};

/** Restores the stored session. The account is refreshed in the background. */
export async function createAccountService(context: AccountContext): Promise<AccountService> {
  const { serverUrl, network, keyValue, secrets } = context.adapters;
  const store = createAccountStore(keyValue);
  const wasSignedIn = store.getState().status === 'signedIn';
  let sessionToken = wasSignedIn ? await secrets.getSecret('sessionToken') : null;

  const api = createApiClient({
    serverUrl,
    fetch: (input, init) => network.fetch(input, init),
    getToken: () => sessionToken,
    onUnauthorized: handleUnauthorized,
  });
  const refreshTask = createSyncTask(context, async () => {
    if (sessionToken !== null) applyAccount(await readResponse(api.GET('/account')));
  });

  async function startSession(session: { sessionToken: string; account: Account }): Promise<void> {
    await secrets.setSecret('sessionToken', session.sessionToken);
    sessionToken = session.sessionToken;
    store.setState({ status: 'signedIn', account: session.account, isSessionExpired: false });
  }

  async function endSession({ isSessionExpired }: { isSessionExpired: boolean }): Promise<void> {
    sessionToken = null;
    store.setState({ ...SIGNED_OUT_STATE, isSessionExpired });
    await secrets.deleteSecret('sessionToken');
  }

  function handleUnauthorized(): void {
    if (store.getState().status !== 'signedIn') return;
    endSession({ isSessionExpired: true }).catch(toFailure);
  }

  function updateAccount(changes: Partial<Account>): void {
    store.setState(({ account }) => ({ account: account && { ...account, ...changes } }));
  }

  function applyAccount(account: Account): void {
    if (account.id === store.getState().account?.id) store.setState({ account });
  }

  async function signInWithLink(token: string): Promise<void> {
    try {
      await startSession(await readResponse(api.POST('/auth/verify', { body: { token } })));
    } catch (error) {
      if (!(error instanceof SatchelError) || error.code !== 'invalid_code') throw error;
      throw new SatchelError('invalid_sign_in_link', error.message);
    }
  }

  async function signOut(): Promise<void> {
    const headers = { Authorization: `Bearer ${sessionToken}` };
    await endSession({ isSessionExpired: false });
    // The device has discarded the token, so signing out does not wait for the server to revoke it.
    readResponse(api.POST('/auth/sign-out', { headers })).catch(toFailure);
  }

  // A backup restored on another phone has the account but not its token.
  if (sessionToken === null) handleUnauthorized();
  scheduleRollover(context, store);
  void refreshTask.runTask();

  return {
    store,
    api,
    getSessionToken: () => sessionToken,
    getAccountId: () => store.getState().account?.id ?? null,
    handleUnauthorized,
    applyBalance: updateAccount,
    applyAccount,
    refreshAccount: refreshTask.runTask,
    continueOffline: () => store.setState({ ...SIGNED_OUT_STATE, status: 'local' }),
    async requestSignInLink(email) {
      await readResponse(api.POST('/auth/magic-link', { body: { email } }));
    },
    signInWithLink,
    async signInWithCode(email, code) {
      await startSession(await readResponse(api.POST('/auth/verify', { body: { email, code } })));
    },
    async signInWithPassword(email, password) {
      const body = { email, password };
      await startSession(await readResponse(api.POST('/auth/password', { body })));
    },
    async setPassword(password) {
      await readResponse(api.PUT('/account/password', { body: { password } }));
      updateAccount({ hasPassword: true });
    },
    signOut,
    async deleteAccount() {
      await readResponse(api.DELETE('/account'));
      await endSession({ isSessionExpired: false });
    },
  };
}
