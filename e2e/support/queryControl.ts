import type { AppDriver } from './AppDriver';

/** A held query returns its real rows, returns no rows, or fails. */
type QueryOutcome = 'rows' | 'empty' | 'error';

declare global {
  interface Window {
    queryHold?: PromiseWithResolvers<QueryOutcome> & { pattern: RegExp };
  }
}

/** Runs in the page. The app opens its database at launch, so the adapter is wrapped before that. */
function installQueryControl(): void {
  function wrapSqlite(simulator: Window['simulator']): void {
    Object.defineProperty(window, 'simulator', { value: simulator });
    const { sqlite } = simulator.adapters;
    const { open } = sqlite;
    sqlite.open = async () => {
      const connection = await open();
      return {
        ...connection,
        async query(sql, params) {
          const hold = window.queryHold;
          const outcome = hold?.pattern.test(sql) ? await hold.promise : 'rows';
          if (outcome === 'error') throw new Error('disk I/O error');
          return outcome === 'empty' ? [] : connection.query(sql, params);
        },
      };
    };
  }
  Object.defineProperty(window, 'simulator', { configurable: true, set: wrapSqlite });
}

/** Relaunches the app with a database that `holdQueries` can stall. */
export async function launchWithQueryControl(app: AppDriver): Promise<void> {
  await app.page.addInitScript(installQueryControl);
  await app.launchApp();
}

/** Keeps the queries that match `sqlPattern` pending until `settleQueries`. */
export async function holdQueries(app: AppDriver, sqlPattern: RegExp): Promise<void> {
  await app.page.evaluate((pattern) => {
    window.queryHold = { pattern, ...Promise.withResolvers<QueryOutcome>() };
  }, sqlPattern);
}

/** Applies `outcome` to the held queries, and to later ones that match their pattern. */
export async function settleQueries(app: AppDriver, outcome: QueryOutcome): Promise<void> {
  await app.page.evaluate((value) => window.queryHold?.resolve(value), outcome);
}
