import { and, eq, isNull, lte, or, sql, type SQL } from 'drizzle-orm';

import type { ArtifactWithContent } from '@/types/artifact';
import type { Attachment } from '@/types/attachment';
import type { Message, TranscriptMessage } from '@/types/conversation';

import { artifactColumns } from './artifactRepository';
import type { Session } from './Database';
import { groupRows } from './groupRows';
import { isInList } from './jsonParameters';
import { buildPathQuery, selectMessages } from './messageRepository';
import { artifacts } from './schema/artifacts';
import { attachments } from './schema/attachments';
import { messages } from './schema/messages';

export interface MessageContents {
  files: ArtifactWithContent[];
  attachments: Attachment[];
}

export type PathMessage = Pick<Message, 'id' | 'role' | 'text' | 'omittedMessageCount'> &
  MessageContents;

const artifactOrder = sql`${artifacts}.rowid`;

export async function selectAttachments(
  session: Session,
  messageIds: string[],
): Promise<(messageId: string) => Attachment[]> {
  const rows = await session
    .select()
    .from(attachments)
    .where(isInList(attachments.messageId, messageIds))
    .orderBy(attachments.id);
  const groups = groupRows(rows, (row) => row.messageId);
  return (messageId) => groups.get(messageId)?.map((row) => row.attachment) ?? [];
}

async function selectVersions(
  session: Session,
  rows: Message[],
): Promise<Map<string | null, { id: string }[]>> {
  const parentIds = rows.flatMap((row) => row.parentId ?? []);
  const root = rows.find((row) => row.parentId === null);
  const isRootVersion =
    root && and(isNull(messages.parentId), eq(messages.conversationId, root.conversationId));
  const versions = await session
    .select({ id: messages.id, parentId: messages.parentId })
    .from(messages)
    .where(or(isInList(messages.parentId, parentIds), isRootVersion))
    .orderBy(messages.seq);
  return groupRows(versions, (version) => version.parentId);
}

/** Adds what a transcript shows to messages of one conversation. */
export async function addTranscriptFields(
  session: Session,
  rows: Message[],
): Promise<TranscriptMessage[]> {
  const messageIds = rows.map((row) => row.id);
  const artifactRows = await session
    .select(artifactColumns)
    .from(artifacts)
    .where(isInList(artifacts.messageId, messageIds))
    .orderBy(artifactOrder);
  const artifactGroups = groupRows(artifactRows, (artifact) => artifact.messageId);
  const getAttachments = await selectAttachments(session, messageIds);
  const versions = await selectVersions(session, rows);
  return rows.map((row) => ({
    ...row,
    artifacts: artifactGroups.get(row.id) ?? [],
    attachments: getAttachments(row.id),
    versionIds: versions.get(row.parentId)?.map((version) => version.id) ?? [],
  }));
}

/** Adds attachments, and artifacts with their stored content, to `rows` in place. */
export async function addMessageContents<Row extends { id: string }>(
  session: Session,
  rows: Row[],
): Promise<(Row & MessageContents)[]> {
  const messageIds = rows.map((row) => row.id);
  const artifactRows = await session
    .select()
    .from(artifacts)
    .where(isInList(artifacts.messageId, messageIds))
    .orderBy(artifactOrder);
  const files = groupRows(artifactRows, (artifact) => artifact.messageId);
  const getAttachments = await selectAttachments(session, messageIds);
  return rows.map((row) =>
    Object.assign(row, { files: files.get(row.id) ?? [], attachments: getAttachments(row.id) }),
  );
}

/** A condition for a message and its ancestors. */
async function buildPathCondition(session: Session, messageId: string): Promise<SQL | undefined> {
  const [message] = await selectMessages(session, [messageId]);
  if (!message?.isActive) return sql`${messages.id} IN ${buildPathQuery(messageId)}`;
  // The active messages form one path, and a range scan is faster than following each `parentId`.
  return and(
    eq(messages.conversationId, message.conversationId),
    eq(messages.isActive, true),
    lte(messages.seq, message.seq),
  );
}

/** Returns a message and its ancestors, oldest first, without their reasoning. */
export async function selectMessagePath(
  session: Session,
  messageId: string,
): Promise<PathMessage[]> {
  const { id, role, text, omittedMessageCount } = messages;
  const rows = await session
    .select({ id, role, text, omittedMessageCount })
    .from(messages)
    .where(await buildPathCondition(session, messageId))
    .orderBy(messages.seq);
  return addMessageContents(session, rows);
}
