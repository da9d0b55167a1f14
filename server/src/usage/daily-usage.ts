import { utc } from '@date-fns/utc';
import { addDays, addMinutes, format, startOfDay, subMinutes } from 'date-fns';
import { and, eq, gte, sql, sum } from 'drizzle-orm';
import type { DatabaseContext } from '../context.js';
import { usageEvents } from '../db/schema.js';
import type { DailyUsage } from './schemas.js';

/** Returns one entry for each of the last `dayCount` days at the given offset, oldest first. */
export async function getDailyUsage(
  { db, getNow }: DatabaseContext,
  accountId: string,
  { dayCount, utcOffsetMinutes }: { dayCount: number; utcOffsetMinutes: number },
): Promise<DailyUsage[]> {
  const today = startOfDay(addMinutes(getNow(), utcOffsetMinutes), { in: utc });
  const firstDay = addDays(today, 1 - dayCount);
  const localTime = sql`${usageEvents.occurredAt} at time zone 'UTC' + make_interval(mins => ${utcOffsetMinutes})`;

  const rows = await db
    .select({
      date: sql<string>`to_char(${localTime}, 'YYYY-MM-DD')`.as('date'),
      source: usageEvents.source,
      outputTokens: sum(usageEvents.outputTokens).mapWith(Number),
    })
    .from(usageEvents)
    .where(
      and(
        eq(usageEvents.accountId, accountId),
        gte(usageEvents.occurredAt, subMinutes(firstDay, utcOffsetMinutes)),
      ),
    )
    .groupBy(({ date, source }) => [date, source]);

  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = format(addDays(firstDay, dayIndex), 'yyyy-MM-dd');
    const usage: DailyUsage = { date, local: 0, ollama: 0, hosted: 0, openrouter: 0 };
    for (const row of rows) if (row.date === date) usage[row.source] = row.outputTokens;
    return usage;
  });
}
