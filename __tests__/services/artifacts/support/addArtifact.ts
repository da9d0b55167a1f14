import { randomUUID } from 'node:crypto';

import { insertArtifact } from '@/db/artifactRepository';
import { insertMessage } from '@/db/messageRepository';
import type { MediaInput } from '@/services/artifacts/ArtifactService';
import type { DocumentCall } from '@/services/artifacts/FileCall';
import type { Services } from '@/services/createServices';
import type { Artifact } from '@/types/artifact';
import type { Message } from '@/types/conversation';

type ArtifactServices = Pick<Services, 'artifacts' | 'conversations' | 'database'>;

/** Stores a finished reply, in a new conversation titled "Quarterly review" unless one is given. */
export async function addReply(
  services: ArtifactServices,
  text = '',
  conversationId?: string,
): Promise<Message> {
  const id = conversationId ?? (await services.conversations.createConversation()).id;
  await services.conversations.updateConversation(id, { title: 'Quarterly review' });
  return services.database.transaction((session) =>
    insertMessage(session, {
      id: randomUUID(),
      conversationId: id,
      role: 'assistant',
      status: 'done',
      text,
      modelId: 'local:test',
      modelName: 'Test model',
      createdAt: Date.now(),
    }),
  );
}

/** Writes and commits a file as the chat service does, on a new reply unless one is given. */
export async function addArtifact(
  services: ArtifactServices,
  source: DocumentCall | MediaInput,
  reply?: Message,
): Promise<Artifact> {
  const { artifacts, database } = services;
  const { id } = reply ?? (await addReply(services));
  const row = await ('bytes' in source
    ? artifacts.writeMedia(id, source)
    : artifacts.writeDocument(id, source));
  return database.transaction((session) => insertArtifact(session, row));
}
