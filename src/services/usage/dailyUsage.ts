import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { Database } from '@/db/Database';
import { selectDailyModelTotals } from '@/db/usageEventRepository';
import type { DailyUsage } from '@/types/account';
import { getModelSource } from '@/types/model';

export const USAGE_DAY_COUNT = 30;

/** Positive east of UTC. */
export function getUtcOffsetMinutes(): number {
  return -new Date().getTimezoneOffset();
}

/** Returns one entry for each of the last USAGE_DAY_COUNT days, oldest first. */
export async function readDailyUsage(
  database: Database,
  accountId: string | null,
): Promise<DailyUsage[]> {
  const end = new Date();
  const start = startOfDay(subDays(end, USAGE_DAY_COUNT - 1));
  const query = { accountId, startMs: start.getTime(), utcOffsetMinutes: getUtcOffsetMinutes() };
  const totals = await database.read((session) => selectDailyModelTotals(session, query));

  const days = eachDayOfInterval({ start, end }).map((day) => {
    const date = formatISO(day, { representation: 'date' });
    return { date, local: 0, ollama: 0, hosted: 0, openrouter: 0 };
  });
  for (const total of totals) {
    const day = days.find(({ date }) => date === total.date);
    const source = getModelSource(total.modelId);
    if (day && source) day[source] += total.outputTokens;
  }
  return days;
}
