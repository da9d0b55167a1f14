import type { ServiceContext } from '../ServiceContext';
import type { AccountService } from './AccountService';

/** Calls `listener` after each sign-in and sign-out, until the context is disposed. */
export function subscribeToAccountChange(
  context: Pick<ServiceContext, 'onDispose'>,
  account: Pick<AccountService, 'store'>,
  listener: () => void,
): void {
  const unsubscribe = account.store.subscribe((state, previousState) => {
    if (state.account?.id !== previousState.account?.id) listener();
  });
  context.onDispose(unsubscribe);
}
