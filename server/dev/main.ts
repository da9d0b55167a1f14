import { omitEmptyVariables, parseConfig, type Config } from '../src/config.js';
import { closeOnSignal, runCommand } from '../src/lib/run-command.js';
import { startServer } from '../src/start-server.js';
import { DEFAULT_DATABASE_URL } from './databases.js';
import { createDevModelsFile } from './dev-models.js';
import { createDevRoutes } from './dev-routes.js';
import { createFakeVerifiers } from './fake-verifier.js';
import { startMailInbox } from './inbox/mail-inbox.js';
import { prepareDatabase } from './prepare-database.js';
import { serveApp } from './serve-app.js';
import { BRIDGE_NUMBER, startSmsCenter } from './sms/sms-center.js';
import { createTestLogins, TEST_LOGINS, TEST_PASSWORD } from './test-accounts.js';
import {
  createScriptedUpstream,
  HOSTED_PATH,
  OPENROUTER_PATH,
  SERVER_OPENROUTER_KEY,
} from './upstream/scripted-upstream.js';

const DEFAULT_PORT = 8787;
const CHUNK_DELAY_MS = 10;

function printSummary({ PUBLIC_URL, HOSTED_BASE_URL, OPENROUTER_BASE_URL }: Config): void {
  console.log(`
Satchel server  ${PUBLIC_URL}
Mail inbox      ${PUBLIC_URL}/dev/inbox
SMS center      ${PUBLIC_URL}/dev/sms
Hosted engine   ${HOSTED_BASE_URL}
OpenRouter      ${OPENROUTER_BASE_URL}
Test logins     ${TEST_LOGINS.map(({ email }) => email).join(', ')}
Password        ${TEST_PASSWORD}
`);
}

await runCommand(async () => {
  const environment = omitEmptyVariables(process.env);
  const port = Number(environment.PORT ?? DEFAULT_PORT);
  const upstreamPort = Number(environment.UPSTREAM_PORT ?? port + 1);
  const upstreamApp = createScriptedUpstream(CHUNK_DELAY_MS);
  const upstream = await serveApp(upstreamApp.fetch, environment.HOST, upstreamPort);
  const inbox = await startMailInbox();
  const smsCenter = await startSmsCenter();

  const scriptedOpenRouter = {
    OPENROUTER_BASE_URL: upstream.url + OPENROUTER_PATH,
    OPENROUTER_API_KEY: SERVER_OPENROUTER_KEY,
  };
  const config = parseConfig({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    LOG_LEVEL: 'warn',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Satchel <sign-in@satchel.test>',
    SMPP_URL: smsCenter.smppUrl,
    SMS_NUMBER: BRIDGE_NUMBER,
    HOSTED_BASE_URL: upstream.url + HOSTED_PATH,
    // Every end-to-end test comes from one address and shares one image budget.
    IP_LIMIT_MULTIPLIER: '100000',
    ...(environment.OPENROUTER_API_KEY
      ? {}
      : { ...scriptedOpenRouter, FREE_DAILY_IMAGE_TOTAL_LIMIT: '100000' }),
    ...environment,
  });

  await prepareDatabase(config.DATABASE_URL);
  const server = await startServer(config, {
    modelsFile: createDevModelsFile(environment, config.MODELS_FILE),
    storeVerifiers: createFakeVerifiers(),
    extension: createDevRoutes(inbox, smsCenter),
  });
  await createTestLogins(server.context);

  closeOnSignal(async () => {
    await server.close();
    await Promise.all([upstream.close(), inbox.close(), smsCenter.close()]);
  });
  printSummary(config);
});
