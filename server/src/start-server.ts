import type { Server } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import { createAdaptorServer } from '@hono/node-server';
import type { Hono } from 'hono';
import type { Logger } from 'pino';
import { WebSocketServer } from 'ws';
import { createApp } from './app.js';
import { MAX_FRAME_BYTES, startSocketHub } from './chat/socket-hub.js';
import type { Config } from './config.js';
import type { ServerContext } from './context.js';
import { createDatabase } from './db/database.js';
import type { AppEnv } from './http/router.js';
import { listenOnPort } from './lib/listen-on-port.js';
import { createLogger } from './logger.js';
import { createMailer } from './mail/mailer.js';
import { scheduleMaintenance } from './maintenance.js';
import { createModelCatalog } from './models/model-catalog.js';
import { readModelsFile, type ModelsFile } from './models/models-file.js';
import { createStoreVerifiers } from './purchases/create-store-verifiers.js';
import type { StoreVerifiers } from './purchases/store-verifier.js';
import { createRateLimiter } from './rate-limits/rate-limiter.js';
import { createRateLimitRules } from './rate-limits/rules.js';
import { startSmsBridge } from './sms/bridge.js';
import { createSmppClient } from './sms/smpp-client.js';
import { DEFAULT_TIMEOUTS, type Timeouts } from './timeouts.js';
import { ReadPacer } from './upstream/read-pacer.js';
import { createUpstreamAgents } from './upstream/upstream-agents.js';

/** Replacements for what the server otherwise derives from its configuration. */
export interface ServerOverrides {
  logger?: Logger;
  getNow?: () => Date;
  timeouts?: Partial<Timeouts>;
  modelsFile?: ModelsFile;
  storeVerifiers?: StoreVerifiers;
  extension?: Hono<AppEnv>;
}

export interface RunningServer {
  context: ServerContext;
  port: number;
  /** Stops accepting, settles the open replies and releases every resource. */
  close(): Promise<void>;
}

function createContext(config: Config, overrides: ServerOverrides): ServerContext {
  const { logger = createLogger(config.LOG_LEVEL), getNow = () => new Date() } = overrides;
  const timeouts = { ...DEFAULT_TIMEOUTS, ...overrides.timeouts };
  const modelsFile = overrides.modelsFile ?? readModelsFile(config.MODELS_FILE);
  const storeVerifiers = overrides.storeVerifiers ?? createStoreVerifiers(config, getNow);
  const db = createDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);

  return {
    config,
    timeouts,
    logger,
    getNow,
    db,
    rateLimiter: createRateLimiter(db.$client, createRateLimitRules(config), getNow),
    upstreamAgents: createUpstreamAgents(),
    readPacer: new ReadPacer(timeouts.deltaIntervalMs),
    catalog: createModelCatalog({ config, logger, getNow }, modelsFile),
    mailer: createMailer(config),
    smppClient: createSmppClient({ config, logger, timeouts }),
    storeVerifiers,
  };
}

/** The database must already be migrated. */
export async function startServer(
  config: Config,
  overrides: ServerOverrides = {},
): Promise<RunningServer> {
  const context = createContext(config, overrides);
  const socketHub = await startSocketHub(context);
  const socketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
  const httpServer = createAdaptorServer({
    fetch: createApp(context, socketHub, overrides.extension).fetch,
    websocket: { server: socketServer },
  }) as Server;
  const port = await listenOnPort(httpServer, config.HOST, config.PORT);
  const stopMaintenance = scheduleMaintenance(context);
  const stopSmsBridge = startSmsBridge(context);

  async function close(): Promise<void> {
    const httpClosed = new Promise((resolve) => httpServer.close(resolve));
    await Promise.race([
      Promise.all([socketHub.close(), stopSmsBridge(), stopMaintenance(), httpClosed]),
      delay(context.timeouts.shutdownMs, undefined, { ref: false }),
    ]);
    for (const socket of socketServer.clients) socket.terminate();
    httpServer.closeAllConnections();
    context.upstreamAgents.http.destroy();
    context.upstreamAgents.https.destroy();
    await context.db.$client.end();
  }

  return { context, port, close };
}
