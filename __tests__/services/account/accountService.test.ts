import { addDays } from 'date-fns/addDays';

import { createTestAccount } from '../../support/accountFixtures';
import { MOCK_CREDENTIALS } from '../../support/startMockAccountServer';
import { waitUntil } from '../../support/waitUntil';
import { launchSignedIn, launchSignedOut, relaunchServices } from './launchAccountServices';

afterEach(() => jest.restoreAllMocks());

describe('local profile', () => {
  test('is created with no request', async () => {
    const { account, adapters } = await launchSignedOut();

    account.continueOffline();
    await account.refreshAccount();

    expect(adapters.network.requests).toEqual([]);
  });

  test('survives a relaunch', async () => {
    const services = await launchSignedOut();
    services.account.continueOffline();

    const { account } = await relaunchServices(services);

    expect(account.store.getState().status).toBe('local');
  });

  test('remains after a failed sign-in', async () => {
    const { account } = await launchSignedOut();
    account.continueOffline();

    await expect(account.signInWithCode('user@example.com', '00000000')).rejects.toMatchObject({
      code: 'invalid_code',
    });

    expect(account.store.getState().status).toBe('local');
  });
});

describe('sign-in', () => {
  test('stores the account that a link signs in to', async () => {
    const { account, server } = await launchSignedOut();

    await account.signInWithLink(MOCK_CREDENTIALS.linkToken);

    expect(account.store.getState()).toMatchObject({ status: 'signedIn', account: server.account });
  });

  test('reports a rejected link as invalid_sign_in_link', async () => {
    const { account } = await launchSignedOut();

    await expect(account.signInWithLink('used')).rejects.toMatchObject({
      code: 'invalid_sign_in_link',
    });
  });

  test('keeps the session token in secure storage only', async () => {
    const { adapters, server } = await launchSignedIn();

    expect(await adapters.secrets.getSecret('sessionToken')).toBe(server.sessionToken);
    expect(adapters.keyValue.getItem('account')).not.toContain(server.sessionToken);
  });
});

describe('launch', () => {
  test('restores the stored account while the server does not respond', async () => {
    const services = await launchSignedIn();
    services.server.faults.set('GET /account', 'stall');

    const { account } = await relaunchServices(services);

    expect(account.store.getState().account).toEqual(services.server.account);
  });

  test('refreshes the account in the background', async () => {
    const services = await launchSignedIn();
    services.server.account.plan = 'pro';

    const { account } = await relaunchServices(services);

    expect(await waitUntil(() => account.store.getState().account?.plan === 'pro')).toBe(true);
  });

  test('returns to sign-in when the stored account has no token', async () => {
    const services = await launchSignedIn();
    await services.adapters.secrets.deleteSecret('sessionToken');

    const { account } = await relaunchServices(services);

    expect(account.store.getState()).toMatchObject({ status: 'signedOut', isSessionExpired: true });
  });
});

describe('stored balance', () => {
  test('rolls over offline once the period has ended', async () => {
    const { account, adapters } = await launchSignedIn({ allowanceUsedTokens: 300_000 });
    adapters.network.setAirplaneMode(true);
    jest.spyOn(Date, 'now').mockReturnValue(addDays(Date.now(), 21).getTime());

    adapters.lifecycle.emitEvent('foreground');

    expect(account.store.getState().account?.remainingTokens).toBe(300_000);
  });

  test('ignores a late response for another account', async () => {
    const { account, server } = await launchSignedIn();

    account.applyAccount(createTestAccount({ plan: 'pro' }));

    expect(account.store.getState().account).toEqual(server.account);
  });
});

describe('end of a session', () => {
  test('a 401 signs out and deletes the token', async () => {
    const { account, adapters, server } = await launchSignedIn();
    server.sessionToken = 'another-session';

    await account.refreshAccount();

    expect(account.store.getState()).toMatchObject({ status: 'signedOut', isSessionExpired: true });
    expect(await adapters.secrets.getSecret('sessionToken')).toBeNull();
  });

  test('a server error keeps the session', async () => {
    const { account, server } = await launchSignedIn();
    server.faults.set('GET /account', 'serverError');

    await account.refreshAccount();

    expect(account.store.getState().status).toBe('signedIn');
  });

  test('signOut revokes the token on the server', async () => {
    const { account, server } = await launchSignedIn();

    await account.signOut();

    expect(await waitUntil(() => server.signOutCount)).toBe(1);
  });

  test('signOut works offline', async () => {
    const { account, adapters } = await launchSignedIn();
    adapters.network.setAirplaneMode(true);

    await account.signOut();

    expect(account.store.getState()).toMatchObject({ status: 'signedOut', account: null });
  });

  test('a failed deletion keeps the session', async () => {
    const { account, server } = await launchSignedIn();
    server.faults.set('DELETE /account', 'serverError');

    await expect(account.deleteAccount()).rejects.toMatchObject({ code: 'server_error' });

    expect(account.store.getState().status).toBe('signedIn');
  });
});
