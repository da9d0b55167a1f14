import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api/createApiClient';
import { readResponse } from '@/api/readResponse';
import type { AccountService } from '@/services/account/AccountService';
import { createSyncTask } from '@/services/account/createSyncTask';
import type { ServiceContext } from '@/services/ServiceContext';
import type { ModelListing } from '@/store/catalogStores';
import { toFailure } from '@/types/SatchelError';

import type { CatalogState } from './ModelCatalog';

const NOT_MODIFIED_STATUS = 304;

type RefreshStatus = Partial<Pick<CatalogState, 'isRefreshing' | 'refreshFailure'>>;

async function fetchListing(api: ApiClient, listing: StoreApi<ModelListing>): Promise<void> {
  const { etag } = listing.getState();
  const call = api.GET('/models', { headers: etag ? { 'If-None-Match': etag } : {} });
  // A rejected call is left to readResponse, which converts it to a SatchelError.
  const result = await call.catch(() => null);
  if (result?.response.status === NOT_MODIFIED_STATUS) return;
  const { models } = await readResponse(call);
  listing.setState({ etag: result?.response.headers.get('ETag') ?? null, entries: models });
}

/**
 * Keeps the cached `GET /models` current and returns the function that refreshes it. A local profile
 * makes no request until that function is first called, when the user looks for a model.
 */
export function startListingSync(
  context: Pick<ServiceContext, 'adapters' | 'networkState' | 'onDispose'>,
  account: Pick<AccountService, 'store' | 'api'>,
  listing: StoreApi<ModelListing>,
  onStatus: (status: RefreshStatus) => void,
): () => Promise<void> {
  let isRequested = false;
  const task = createSyncTask(context, async () => {
    const isSignedIn = account.store.getState().status === 'signedIn';
    if (context.adapters.serverUrl === null || !(isRequested || isSignedIn)) return;
    onStatus({ isRefreshing: true });
    try {
      await fetchListing(account.api, listing);
      onStatus({ isRefreshing: false, refreshFailure: null });
    } catch (error) {
      onStatus({ isRefreshing: false, refreshFailure: toFailure(error) });
      throw error;
    }
  });

  context.onDispose(
    account.store.subscribe((state, previous) => {
      if (state.status !== previous.status) void task.runTask();
    }),
  );
  void task.runTask();
  return () => {
    isRequested = true;
    return task.runTask();
  };
}
