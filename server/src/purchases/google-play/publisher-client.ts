import { createPrivateKey } from 'node:crypto';
import { addSeconds } from 'date-fns';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../http/errors.js';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 8000;
const ASSERTION_LIFETIME_SECONDS = 3600;
const TOKEN_EXPIRY_MARGIN_SECONDS = 60;
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

export const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Paths are relative to `/applications/{packageName}/purchases`. */
export interface PublisherClient {
  /** Returns undefined when Google Play does not know the resource. */
  getResource<Resource>(path: string, schema: z.ZodType<Resource>): Promise<Resource | undefined>;
  postAction(path: string): Promise<void>;
}

export interface PublisherClientOptions {
  baseUrl: string;
  packageName: string;
  serviceAccount: z.infer<typeof serviceAccountSchema>;
  getNow: () => Date;
}

function createUnavailableError(cause: unknown): ApiError {
  return new ApiError('service_unavailable', 'The Google Play request failed', { cause });
}

async function sendRequest(
  url: string,
  init: RequestInit,
  toleratedStatuses: number[] = [],
): Promise<string | undefined> {
  try {
    const response = await fetch(url, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    const text = await response.text();
    if (response.ok) return text;
    if (toleratedStatuses.includes(response.status)) return undefined;
    throw new Error(`${new URL(url).host} responded with status ${response.status}`);
  } catch (error) {
    throw createUnavailableError(error);
  }
}

async function fetchAccessToken({ serviceAccount, getNow }: PublisherClientOptions) {
  const now = getNow();
  const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(serviceAccount.client_email)
    .setAudience(serviceAccount.token_uri)
    .setIssuedAt(now)
    .setExpirationTime(addSeconds(now, ASSERTION_LIFETIME_SECONDS))
    .sign(serviceAccount.private_key);
  const body = new URLSearchParams({
    grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
    assertion,
  });

  const text = await sendRequest(serviceAccount.token_uri, { method: 'POST', body });
  const token = tokenResponseSchema.parse(JSON.parse(text ?? ''));
  const expiresAt = addSeconds(now, token.expires_in - TOKEN_EXPIRY_MARGIN_SECONDS);
  return { value: token.access_token, expiresAt };
}

export function createPublisherClient(options: PublisherClientOptions): PublisherClient {
  const purchasesUrl = `${options.baseUrl}/androidpublisher/v3/applications/${options.packageName}/purchases`;
  let accessToken: { value: string; expiresAt: Date } | undefined;

  async function getHeaders(): Promise<Record<string, string>> {
    if (!accessToken || accessToken.expiresAt <= options.getNow()) {
      accessToken = await fetchAccessToken(options);
    }
    return { authorization: `Bearer ${accessToken.value}`, 'content-type': 'application/json' };
  }

  return {
    async getResource(path, schema) {
      const init = { headers: await getHeaders() };
      const text = await sendRequest(purchasesUrl + path, init, UNKNOWN_PURCHASE_STATUSES);
      return text === undefined ? undefined : schema.parse(JSON.parse(text));
    },
    async postAction(path) {
      await sendRequest(purchasesUrl + path, { method: 'POST', headers: await getHeaders() });
    },
  };
}
