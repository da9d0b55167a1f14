import { upgradeWebSocket } from '@hono/node-server';
import type { Context, MiddlewareHandler } from 'hono';
import type { WebSocket } from 'ws';
import { filterActiveTokenIds } from '../auth/access-tokens.js';
import { startRevocationListener } from '../auth/revocation-listener.js';
import type { ServerContext } from '../context.js';
import type { AppEnv } from '../http/router.js';
import { ChatConnection, CLOSE_CODES } from './chat-connection.js';
import { ReplyError } from './reply-error.js';

export const MAX_FRAME_BYTES = 16 * 1024 * 1024;

/** The open sockets of one instance. */
export interface SocketHub {
  handleUpgrade: MiddlewareHandler<AppEnv>;
  /** Ends every reply with an error, settles it and closes its socket. */
  close(): Promise<void>;
}

export async function startSocketHub(context: ServerContext): Promise<SocketHub> {
  const connections = new Set<ChatConnection>();

  /** Checks the sockets of one account, or all sockets. */
  async function closeRevokedConnections(accountId?: string): Promise<void> {
    const candidates = [...connections].flatMap((connection) => {
      const { principal } = connection;
      const isAffected = principal && (!accountId || principal.accountId === accountId);
      return isAffected ? { connection, tokenId: principal.tokenId } : [];
    });
    if (candidates.length === 0) return;

    try {
      const tokenIds = candidates.map(({ tokenId }) => tokenId);
      const activeTokenIds = await filterActiveTokenIds(context.db, tokenIds);
      for (const { connection, tokenId } of candidates) {
        if (!activeTokenIds.has(tokenId)) connection.closeAsRevoked();
      }
    } catch (error) {
      context.logger.warn({ err: error }, 'revocation check failed');
    }
  }

  const revocationListener = await startRevocationListener(
    context,
    (accountId) => void closeRevokedConnections(accountId),
  );
  const heartbeatTimer = setInterval(() => {
    for (const connection of connections) connection.sendPing();
    // This bounds the delay of a revocation whose notification was lost.
    void closeRevokedConnections();
  }, context.timeouts.heartbeatIntervalMs);

  const handleUpgrade = upgradeWebSocket((c: Context<AppEnv>) => {
    let connection: ChatConnection;
    return {
      onOpen(_event, socket) {
        connection = new ChatConnection(context, socket.raw as WebSocket, c.env.incoming.socket);
        connections.add(connection);
      },
      onMessage: ({ data }) => connection.handleMessage(data),
      onClose: () => void connection.close().then(() => connections.delete(connection)),
    };
  });

  async function close(): Promise<void> {
    clearInterval(heartbeatTimer);
    const error = new ReplyError('service_unavailable', 'The server is shutting down');
    await Promise.all([
      revocationListener.close(),
      ...[...connections].map((connection) =>
        connection.close(CLOSE_CODES.goingAway, error.message, error),
      ),
    ]);
  }

  return { handleUpgrade, close };
}
