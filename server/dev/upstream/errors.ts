import { HTTPException } from 'hono/http-exception';

const RATE_LIMIT_RESET_DELAY_MS = 60_000;

interface ScriptedError {
  status: number;
  message: string;
  metadata?: Record<string, string>;
}

const ERRORS = {
  '400': {
    status: 400,
    message: "This endpoint's maximum context length is exceeded.",
    metadata: { error_type: 'context_length_exceeded' },
  },
  '401': { status: 401, message: 'User not found.' },
  '402': {
    status: 402,
    message: 'Insufficient credits.',
    metadata: { limit_source: 'openrouter_credits' },
  },
  '403': { status: 403, message: 'The input was flagged by moderation.' },
  '404': { status: 404, message: 'No endpoints found.' },
  '429': { status: 429, message: 'Rate limit exceeded: free-models-per-min.' },
  '500': { status: 500, message: 'Internal server error.' },
  '503': { status: 503, message: 'No provider is available.' },
  daily: { status: 429, message: 'Rate limit exceeded: free-models-per-day.' },
} satisfies Record<string, ScriptedError>;

type ErrorName = keyof typeof ERRORS;

export function throwScriptedError(name: ErrorName): never {
  const { status, ...fields } = ERRORS[name];
  const resetAtMs =
    name === 'daily' ? new Date().setUTCHours(24, 0, 0, 0) : Date.now() + RATE_LIMIT_RESET_DELAY_MS;
  const headers = status === 429 ? { 'X-RateLimit-Reset': String(resetAtMs) } : undefined;
  const res = Response.json({ error: { code: status, ...fields } }, { status, headers });
  throw new HTTPException(status as 400, { res });
}

/** Throws the HTTP error that a prompt such as "error 429" asks for. */
export function throwRequestedError(prompt: string): void {
  const names = Object.keys(ERRORS) as ErrorName[];
  const name = names.find((candidate) => prompt.toLowerCase().includes(`error ${candidate}`));
  if (name) throwScriptedError(name);
}
