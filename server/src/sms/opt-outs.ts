import { eq } from 'drizzle-orm';
import type { DatabaseContext } from '../context.js';
import { smsOptOuts } from '../db/schema.js';

export async function hasOptedOut({ db }: DatabaseContext, phoneNumber: string): Promise<boolean> {
  return (await db.$count(smsOptOuts, eq(smsOptOuts.phoneNumber, phoneNumber))) > 0;
}

/** Returns whether the state changed. */
export async function setOptOut(
  { db, getNow }: DatabaseContext,
  phoneNumber: string,
  isOptedOut: boolean,
): Promise<boolean> {
  const { rowCount } = isOptedOut
    ? await db.insert(smsOptOuts).values({ phoneNumber, createdAt: getNow() }).onConflictDoNothing()
    : await db.delete(smsOptOuts).where(eq(smsOptOuts.phoneNumber, phoneNumber));
  return rowCount === 1;
}
