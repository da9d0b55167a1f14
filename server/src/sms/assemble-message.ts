import { addMinutes } from 'date-fns';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { DatabaseContext } from '../context.js';
import { smsDeliveries, smsParts } from '../db/schema.js';
import { runTransaction } from '../db/transaction.js';
import { hashSecret } from '../lib/secrets.js';
import type { MessagePart } from './decode-part.js';

const PART_LIFETIME_MINUTES = 10;
const REDELIVERY_WINDOW_MINUTES = 10;

/** Stores the part. Once all parts are there, deletes them and returns the whole text. */
export async function assembleMessage(
  { db, getNow }: DatabaseContext,
  { from: phoneNumber, text, position }: MessagePart,
): Promise<string | undefined> {
  if (!position) return text;
  const { reference, partCount, partNumber } = position;
  const isSameMessage = and(
    eq(smsParts.phoneNumber, phoneNumber),
    eq(smsParts.reference, reference),
  );
  const values = {
    content: Buffer.from(text, 'utf16le').toString('base64'),
    expiresAt: addMinutes(getNow(), PART_LIFETIME_MINUTES),
  };

  return runTransaction(db, async (tx) => {
    // Without the lock, the last two parts could each miss the other's uncommitted row.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${phoneNumber}))`);
    await tx
      .insert(smsParts)
      .values({ phoneNumber, reference, partNumber, ...values })
      .onConflictDoUpdate({
        target: [smsParts.phoneNumber, smsParts.reference, smsParts.partNumber],
        set: values,
      });

    const parts = await tx
      .select()
      .from(smsParts)
      .where(
        and(isSameMessage, lte(smsParts.partNumber, partCount), gt(smsParts.expiresAt, getNow())),
      )
      .orderBy(smsParts.partNumber);
    if (parts.length < partCount) return undefined;

    await tx.delete(smsParts).where(isSameMessage);
    return Buffer.concat(parts.map(({ content }) => Buffer.from(content, 'base64'))).toString(
      'utf16le',
    );
  });
}

/**
 * Returns false for a redelivery. SMPP gives an inbound message no id, so the same text from the
 * same number within REDELIVERY_WINDOW_MINUTES counts as one.
 */
export async function recordDelivery(
  { db, getNow }: DatabaseContext,
  phoneNumber: string,
  text: string,
): Promise<boolean> {
  const now = getNow();
  const expiresAt = addMinutes(now, REDELIVERY_WINDOW_MINUTES);
  const { rowCount } = await db
    .insert(smsDeliveries)
    .values({ digest: hashSecret(`${phoneNumber}:${text}`), expiresAt })
    .onConflictDoUpdate({
      target: smsDeliveries.digest,
      set: { expiresAt },
      setWhere: lte(smsDeliveries.expiresAt, now),
    });
  return rowCount === 1;
}
