import pg from 'pg';
import type { ServerContext } from '../context.js';
import { getClientConfig } from '../db/database.js';
import { REVOCATION_CHANNEL } from './access-tokens.js';

export interface RevocationListener {
  close(): Promise<void>;
}

/**
 * Calls `onRevocation` with the account id whenever any instance revokes a token. After each
 * connection it is called without an id, because notifications in between are lost.
 */
export async function startRevocationListener(
  { config, logger, timeouts }: ServerContext,
  onRevocation: (accountId?: string) => void,
): Promise<RevocationListener> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  function logError(error: unknown): void {
    logger.warn({ err: error }, 'revocation listener disconnected');
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (!isClosed)
      reconnectTimer = setTimeout(() => void connectClient(), timeouts.databaseRetryDelayMs);
  }

  async function connectClient(): Promise<void> {
    client = new pg.Client(getClientConfig(config.DATABASE_URL));
    client.on('notification', ({ payload }) => onRevocation(payload));
    client.on('error', logError);
    client.once('end', scheduleReconnect);
    try {
      await client.connect();
      await client.query(`listen ${REVOCATION_CHANNEL}`);
      onRevocation();
    } catch (error) {
      logError(error);
      await client.end();
      scheduleReconnect();
    }
  }

  await connectClient();
  return {
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
