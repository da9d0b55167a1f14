import type { Executor } from './database.js';

// PostgreSQL keeps no state for an unnamed statement, so it works behind a transaction pooler.
const UNNAMED_STATEMENT = '';

/**
 * Returns a getter that builds the query once per executor. This is for the queries of every
 * reply, where building the SQL text again is a large part of the CPU cost.
 */
export function cacheStatement<Statement>(
  buildQuery: (executor: Executor) => { prepare(name: string): Statement },
): (executor: Executor) => Statement {
  const statementByExecutor = new WeakMap<Executor, Statement>();
  return (executor) => {
    const statement =
      statementByExecutor.get(executor) ?? buildQuery(executor).prepare(UNNAMED_STATEMENT);
    statementByExecutor.set(executor, statement);
    return statement;
  };
}
