export interface UsageEvent {
  id: string;
  /** Null for a local profile's event, until the profile is upgraded to an account. */
  accountId: string | null;
  modelId: string;
  outputTokens: number;
  /** Epoch milliseconds. */
  occurredAt: number;
  synced: boolean;
}
