import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

const DEFAULT_MODELS_FILE = fileURLToPath(new URL('../models.json', import.meta.url));
const MAX_DEFAULT_WORKER_COUNT = 4;

const requiredString = z.string({ error: 'is required' });
const baseUrl = requiredString
  .pipe(z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' }))
  .transform((url) => url.replace(/\/+$/, ''));
const count = z.coerce.number().int().min(0);

const variablesSchema = z.object({
  DATABASE_URL: requiredString.regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
  DATABASE_POOL_SIZE: count.min(1).default(20),
  HOST: z.string().default('127.0.0.1'),
  PORT: count.max(65_535).default(8787),
  WORKER_COUNT: count.min(1).optional(),
  PUBLIC_URL: baseUrl,
  TRUSTED_PROXY_COUNT: count.default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),

  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s) URL' }).optional(),
  MAIL_FROM: z.string().optional(),

  MODELS_FILE: z.string().default(DEFAULT_MODELS_FILE),
  HOSTED_BASE_URL: baseUrl.refine((url) => url.endsWith('/v1'), 'must end in /v1').optional(),
  HOSTED_API_KEY: z.string().optional(),
  OPENROUTER_BASE_URL: baseUrl.default('https://openrouter.ai/api/v1'),
  OPENROUTER_API_KEY: z.string().optional(),

  FREE_DAILY_REQUEST_LIMIT: count.default(50),
  FREE_DAILY_IMAGE_LIMIT: count.default(5),
  FREE_DAILY_IMAGE_TOTAL_LIMIT: count.default(200),
  CONCURRENT_REPLY_LIMIT: count.min(1).default(8),
  IP_LIMIT_MULTIPLIER: count.min(1).default(1),

  APP_STORE_BUNDLE_ID: z.string().optional(),
  APP_STORE_APP_ID: count.optional(),
  APP_STORE_ROOT_CERTIFICATE_FILE: z.string().optional(),
  GOOGLE_PLAY_PACKAGE_NAME: z.string().optional(),
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: z.string().optional(),
  GOOGLE_PLAY_BASE_URL: baseUrl.default('https://androidpublisher.googleapis.com'),
  ALLOW_SANDBOX_PURCHASES: z.stringbool().default(false),

  SMPP_URL: z.url({ protocol: /^s?smpp$/, error: 'must be an smpp or ssmpp URL' }).optional(),
  SMS_NUMBER: z.e164('must be a phone number in E.164 format').optional(),
  SMS_DAILY_MESSAGE_LIMIT: count.default(50),
});

type Variables = z.infer<typeof variablesSchema>;

export type Config = Variables & { WORKER_COUNT: number };

/** The variables of a group enable one feature, so they are all set or all unset. */
const VARIABLE_GROUPS: (keyof Config)[][] = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['APP_STORE_BUNDLE_ID', 'APP_STORE_APP_ID', 'APP_STORE_ROOT_CERTIFICATE_FILE'],
  ['GOOGLE_PLAY_PACKAGE_NAME', 'GOOGLE_PLAY_SERVICE_ACCOUNT_FILE'],
  ['SMPP_URL', 'SMS_NUMBER'],
];

const configSchema = variablesSchema.superRefine((config, refinement) => {
  for (const group of VARIABLE_GROUPS) {
    const setName = group.find((name) => config[name] !== undefined);
    if (!setName) continue;
    for (const missingName of group.filter((name) => config[name] === undefined)) {
      const message = `is required when ${setName} is set`;
      refinement.addIssue({ code: 'custom', path: [missingName], message });
    }
  }
});

export class ConfigError extends Error {}

export type Environment = Record<string, string | undefined>;

export function omitEmptyVariables(environment: Environment): Environment {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
}

function parseVariables<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const result = schema.safeParse(omitEmptyVariables(environment));
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
}

/** Each worker holds an SMPP bind, and an SMPP account can be limited to one. */
function getDefaultWorkerCount({ SMPP_URL }: Variables): number {
  return SMPP_URL ? 1 : Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT);
}

/** An empty variable counts as unset. Throws a ConfigError that names each invalid variable. */
export function parseConfig(environment: Environment): Config {
  const variables = parseVariables(configSchema, environment);
  return { ...variables, WORKER_COUNT: variables.WORKER_COUNT ?? getDefaultWorkerCount(variables) };
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseVariables(variablesSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
