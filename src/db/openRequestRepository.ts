import type { UsageEvent } from '@/types/usage';

import type { Session } from './Database';
import { isInList } from './jsonParameters';
import { openRequests } from './schema/openRequests';
import { usageEvents } from './schema/usageEvents';

export type OpenRequest = Omit<UsageEvent, 'synced'>;

export async function selectOpenRequests(session: Session): Promise<OpenRequest[]> {
  return session.select().from(openRequests);
}

export async function saveOpenRequests(session: Session, requests: OpenRequest[]): Promise<void> {
  for (const request of requests) {
    await session
      .insert(openRequests)
      .values(request)
      .onConflictDoUpdate({ target: openRequests.id, set: { outputTokens: request.outputTokens } });
  }
}

/** Records each request as an unsynced usage event. Call it in a transaction. */
export async function closeRequests(session: Session, requests: OpenRequest[]): Promise<void> {
  if (requests.length === 0) return;
  const requestIds = requests.map((request) => request.id);
  await session.insert(usageEvents).values(requests).onConflictDoNothing();
  await session.delete(openRequests).where(isInList(openRequests.id, requestIds));
}
