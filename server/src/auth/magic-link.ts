import { addMinutes } from 'date-fns';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { ensureAccount, findAccountByEmail } from '../account/accounts.js';
import type { ServerContext } from '../context.js';
import { signInRequests } from '../db/schema.js';
import { ApiError } from '../http/errors.js';
import { DIGITS, generateCode, generateToken, hashSecret, normalizeCode } from '../lib/secrets.js';
import { renderSignInMail } from '../mail/sign-in-mail.js';
import { SIGN_IN_CODE_LENGTH, type Session, type SignInProof } from './schemas.js';
import { createSession } from './sessions.js';

const LIFETIME_MINUTES = 15;
const MAX_CODE_ATTEMPT_COUNT = 5;

type SignInRequestRow = typeof signInRequests.$inferSelect;

/** Mails a link and a code that replace any earlier ones. Returns their expiry. */
export async function sendMagicLink(
  context: ServerContext,
  email: string,
  clientIp: string,
): Promise<Date> {
  const { mailer, rateLimiter } = context;
  if (!mailer) throw new ApiError('feature_unavailable', 'SMTP_URL is not configured');
  await rateLimiter.consumePermit('magicLinksPerIp', clientIp);
  const addressPermit = await rateLimiter.consumePermit('magicLinksPerAddress', email);

  const token = generateToken();
  const code = generateCode(DIGITS, SIGN_IN_CODE_LENGTH);
  const link = `${context.config.PUBLIC_URL}/sign-in?token=${token}`;
  const request = {
    tokenHash: hashSecret(token),
    codeHash: hashSecret(code),
    attemptCount: 0,
    expiresAt: addMinutes(context.getNow(), LIFETIME_MINUTES),
  };
  await context.db
    .insert(signInRequests)
    .values({ email, ...request })
    .onConflictDoUpdate({ target: signInRequests.email, set: request });

  try {
    const mail = await renderSignInMail({ link, code, lifetimeMinutes: LIFETIME_MINUTES });
    await mailer.sendMail(email, mail);
  } catch (error) {
    // The request is deleted with its permit, so that failed sends give no extra code attempts.
    await context.db.delete(signInRequests).where(eq(signInRequests.tokenHash, request.tokenHash));
    await addressPermit.releasePermit();
    throw new ApiError('service_unavailable', 'The SMTP server did not accept the mail', {
      cause: error,
    });
  }
  return request.expiresAt;
}

async function findSignInRequest(
  { db, getNow }: ServerContext,
  proof: SignInProof,
): Promise<SignInRequestRow | undefined> {
  const isNotExpired = gt(signInRequests.expiresAt, getNow());
  if ('token' in proof) {
    const [request] = await db
      .select()
      .from(signInRequests)
      .where(and(eq(signInRequests.tokenHash, hashSecret(proof.token)), isNotExpired));
    return request;
  }

  // Counting and checking the attempt in one statement bounds concurrent guesses too.
  const [request] = await db
    .update(signInRequests)
    .set({ attemptCount: sql`${signInRequests.attemptCount} + 1` })
    .where(
      and(
        eq(signInRequests.email, proof.email),
        lt(signInRequests.attemptCount, MAX_CODE_ATTEMPT_COUNT),
        isNotExpired,
      ),
    )
    .returning();
  return request?.codeHash === hashSecret(normalizeCode(proof.code)) ? request : undefined;
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'The token or code is wrong, used or expired');
}

/** Consumes the link and the code, and creates the account if it does not exist. */
export async function verifySignIn(
  context: ServerContext,
  proof: SignInProof,
  clientIp: string,
): Promise<Session> {
  await context.rateLimiter.consumePermit('signInAttemptsPerIp', clientIp);
  const request = await findSignInRequest(context, proof);
  if (!request) throw createInvalidCodeError();

  const isNewAccount = !(await findAccountByEmail(context, request.email));
  if (isNewAccount) await context.rateLimiter.consumePermit('newAccountsPerIp', clientIp);

  const { rowCount } = await context.db
    .delete(signInRequests)
    .where(eq(signInRequests.tokenHash, request.tokenHash));
  if (rowCount === 0) throw createInvalidCodeError();

  return createSession(context, await ensureAccount(context, request.email));
}
