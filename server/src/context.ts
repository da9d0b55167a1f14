import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database } from './db/database.js';
import type { Mailer } from './mail/mailer.js';
import type { ModelCatalog } from './models/model-catalog.js';
import type { StoreVerifiers } from './purchases/store-verifier.js';
import type { RateLimiter } from './rate-limits/rate-limiter.js';
import type { SmppClient } from './sms/smpp-client.js';
import type { Timeouts } from './timeouts.js';
import type { ReadPacer } from './upstream/read-pacer.js';
import type { UpstreamAgents } from './upstream/upstream-agents.js';

/** The dependencies of one server instance. Services take it as their first parameter. */
export interface ServerContext {
  config: Config;
  timeouts: Timeouts;
  logger: Logger;
  getNow: () => Date;
  db: Database;
  rateLimiter: RateLimiter;
  upstreamAgents: UpstreamAgents;
  readPacer: ReadPacer;
  catalog: ModelCatalog;
  /** Undefined when SMTP_URL is unset. */
  mailer: Mailer | undefined;
  /** Undefined when SMPP_URL is unset. */
  smppClient: SmppClient | undefined;
  storeVerifiers: StoreVerifiers;
}

/** The part of the context that needs only a database, as operator commands have. */
export type DatabaseContext = Pick<ServerContext, 'db' | 'getNow'>;
