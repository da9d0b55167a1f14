import { and, desc, eq, getTableColumns, inArray, isNull, max, sql } from 'drizzle-orm';

import type {
  Artifact,
  ArtifactKind,
  ArtifactWithContent,
  ListedArtifact,
  NewArtifact,
} from '@/types/artifact';

import type { Session } from './Database';
import { artifacts } from './schema/artifacts';
import { conversations } from './schema/conversations';
import { messages } from './schema/messages';

const { content: contentColumn, ...columnsWithoutContent } = getTableColumns(artifacts);

/** Every column but `content`, which can hold megabytes. */
export const artifactColumns = columnsWithoutContent;

const listedArtifactColumns = {
  ...artifactColumns,
  conversationId: messages.conversationId,
  conversationTitle: conversations.title,
};

/** Inserts the row as the next version of its file name in its conversation. Call it in a transaction. */
export async function insertArtifact(session: Session, artifact: NewArtifact): Promise<Artifact> {
  const conversationIds = session
    .select({ id: messages.conversationId })
    .from(messages)
    .where(eq(messages.id, artifact.messageId));
  const [latest] = await session
    .select({ version: max(artifacts.version) })
    .from(artifacts)
    .innerJoin(messages, eq(messages.id, artifacts.messageId))
    .where(
      and(
        inArray(messages.conversationId, conversationIds),
        eq(artifacts.fileName, artifact.fileName),
      ),
    );
  const { content, ...fields } = { ...artifact, version: (latest?.version ?? 0) + 1 };
  await session.insert(artifacts).values({ ...fields, content });
  return fields;
}

export async function selectNewestArtifacts(
  session: Session,
  kinds: readonly ArtifactKind[],
  limit: number,
): Promise<ListedArtifact[]> {
  return session
    .select(listedArtifactColumns)
    .from(artifacts)
    .innerJoin(messages, eq(messages.id, artifacts.messageId))
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(and(inArray(artifacts.kind, [...kinds]), isNull(conversations.deletedAt)))
    .orderBy(desc(artifacts.createdAt), desc(sql`${artifacts}.rowid`))
    .limit(limit);
}

export async function selectArtifact(
  session: Session,
  artifactId: string,
): Promise<(ListedArtifact & ArtifactWithContent) | null> {
  const [artifact] = await session
    .select({ ...listedArtifactColumns, content: contentColumn })
    .from(artifacts)
    .innerJoin(messages, eq(messages.id, artifacts.messageId))
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(and(eq(artifacts.id, artifactId), isNull(conversations.deletedAt)));
  return artifact ?? null;
}

export async function deleteArtifactRow(session: Session, artifactId: string): Promise<void> {
  await session.delete(artifacts).where(eq(artifacts.id, artifactId));
}

export async function updateArtifactSize(
  session: Session,
  artifactId: string,
  bytes: number,
): Promise<void> {
  await session.update(artifacts).set({ bytes }).where(eq(artifacts.id, artifactId));
}
