import { SatchelError, type ErrorCode } from '@/types/SatchelError';

const MAX_CAUSE_DEPTH = 4;

/**
 * `fetch` has no standard error codes, so these match the texts of iOS, Android and Node, in order.
 * iOS translates its texts; one that matches nothing gets general advice.
 */
const CODE_BY_PATTERN: [pattern: RegExp, code: ErrorCode][] = [
  [/cleartext|App Transport Security/i, 'ollama_insecure_blocked'],
  [/ENOTFOUND|EAI_AGAIN|resolve host|hostname could not be found/i, 'ollama_host_unknown'],
  [/SSL|TLS|certificate|CERT_|trust anchor|secure connection/i, 'ollama_tls'],
  [/time[d ]*out|after \d+ms$/im, 'ollama_timeout'],
  [/refused|failed to connect|could not connect/i, 'ollama_refused'],
];

function describeError(error: unknown, depth: number): string {
  if (typeof error !== 'object' || error === null || depth === MAX_CAUSE_DEPTH) return '';
  const { code, message, cause } = error as Partial<Error> & { code?: unknown };
  return `${String(code)} ${message}\n${describeError(cause, depth + 1)}`;
}

/** Converts a rejection of `fetch` to the error whose text gives the matching advice. */
export function createTransportError(cause: unknown): SatchelError {
  const description = describeError(cause, 0);
  const code = CODE_BY_PATTERN.find(([pattern]) => pattern.test(description))?.[1];
  return new SatchelError(code ?? 'ollama_unreachable', 'request to Ollama failed', { cause });
}
