import { sql } from 'drizzle-orm';

import type { Session } from './Database';
import { toJsonRows } from './jsonParameters';

const storedFiles = sql`(
  SELECT message_id, local_path FROM artifacts
  UNION ALL
  SELECT message_id, local_path FROM attachments WHERE local_path IS NOT NULL)`;

/** Returns the paths of a conversation's artifacts and image attachments. */
export async function selectConversationPaths(
  session: Session,
  conversationId: string,
): Promise<string[]> {
  const rows = await session.values<[string]>(sql`
    SELECT DISTINCT local_path FROM ${storedFiles}
    WHERE message_id IN (SELECT id FROM messages WHERE conversation_id = ${conversationId})`);
  return rows.map(([path]) => path);
}

/** Returns the members of `paths` that no artifact or attachment refers to. */
export async function selectUnreferencedPaths(
  session: Session,
  paths: string[],
): Promise<string[]> {
  const rows = await session.values<[string]>(sql`
    SELECT value FROM ${toJsonRows(paths)}
    WHERE value NOT IN (SELECT local_path FROM ${storedFiles})`);
  return rows.map(([path]) => path);
}
