import { z } from 'zod';
import { findAccountByEmail, grantPlan } from '../account/accounts.js';
import { emailSchema } from '../auth/schemas.js';
import { ConfigError, parseDatabaseUrl } from '../config.js';
import { createDatabase } from '../db/database.js';
import { runCommand } from '../lib/run-command.js';
import { createLogger } from '../logger.js';
import { PLAN_IDS } from '../plans/plans.js';

const USAGE = `Usage: npm run account:set-plan -- <email> <${PLAN_IDS.join('|')}>`;

await runCommand(async () => {
  const parsedArguments = z.tuple([emailSchema, z.enum(PLAN_IDS)]).safeParse(process.argv.slice(2));
  if (!parsedArguments.success) throw new ConfigError(USAGE);
  const [email, plan] = parsedArguments.data;

  const db = createDatabase(parseDatabaseUrl(process.env), 1, createLogger('warn'));
  const context = { db, getNow: () => new Date() };
  const existingAccount = await findAccountByEmail(context, email);
  if (!existingAccount)
    throw new ConfigError(`No account has email ${email}; it must sign in once.`);

  const account = await grantPlan(context, existingAccount.id, plan);
  await db.$client.end();
  const remark = account.plan === plan ? '' : ` A store subscription outranks the granted ${plan}.`;
  console.log(`${email} has plan ${account.plan}.${remark}`);
});
