import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

/** Drizzle's query builder, valid until the callback that received it settles. */
export type Session = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

/**
 * Serialised access to the one connection. A callback must use its `session` and never call `read`
 * or `transaction` itself, which would deadlock. Statements throw the SatchelErrors `disk_full` and
 * `database_corrupt`.
 */
export interface Database {
  /** True when this launch created the schema. */
  isNew: boolean;
  read<T>(callback: (session: Session) => PromiseLike<T>): Promise<T>;
  /** Commits when `callback` resolves, and rolls back when it rejects. */
  transaction<T>(callback: (session: Session) => PromiseLike<T>): Promise<T>;
  /** Waits for queued callbacks, then closes the connection. */
  close(): Promise<void>;
}
