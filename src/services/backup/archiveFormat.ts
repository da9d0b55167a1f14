import { z } from 'zod';

import { errors } from '@/i18n/locales/en/errors';
import { findFileType } from '@/services/artifacts/fileTypes';
import { hasJsonContent } from '@/services/artifacts/storedContent';
import { presetInputSchema } from '@/services/chat/PresetService';
import { isJsonObject } from '@/services/chat/reply/isJsonObject';
import type { ErrorCode } from '@/types/SatchelError';
import { ARTIFACT_KINDS, artifactPreviewSchema } from '@/types/artifact';

export const ARCHIVE_FORMAT = 'satchel-export';
export const ARCHIVE_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';

export function getConversationPath(conversationId: string): string {
  return `conversations/${conversationId}.json`;
}

/** The directory holds one file. Import ignores its name, which other ZIP tools may re-encode. */
export function getFileDirectory(fileId: string): string {
  return `files/${fileId}/`;
}

/** The largest time that a Date can hold. */
const MAX_TIME_MS = 8.64e15;

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const timeSchema = z.int().min(0).max(MAX_TIME_MS);
const countSchema = z.int().min(0);

/** The fields that every version of the manifest has. */
export const manifestHeaderSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.int().min(1),
});

export const manifestSchema = manifestHeaderSchema.extend({
  appVersion: z.string(),
  exportedAt: timeSchema,
  conversationIds: z.array(idSchema),
  presets: z.array(presetInputSchema.extend({ id: idSchema })),
});

const failureSchema = z.object({
  // Another version of the app may have codes that this one has no text for.
  code: z.enum(Object.keys(errors) as ErrorCode[]).catch('unexpected'),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

const artifactSchema = z
  .object({
    id: idSchema,
    kind: z.enum(ARTIFACT_KINDS),
    fileName: z.string(),
    mimeType: z.string(),
    bytes: countSchema,
    preview: artifactPreviewSchema.nullable(),
    content: z.string(),
    createdAt: timeSchema,
    /** False if the file was already missing from the exporting device. */
    hasFile: z.boolean(),
  })
  .refine(
    ({ kind, mimeType }) => findFileType(mimeType)?.kind === kind,
    'mimeType does not match kind',
  )
  .refine(
    ({ kind, content }) => !hasJsonContent(kind) || isJsonObject(content),
    'content is not JSON',
  );

const attachmentFields = { id: idSchema, fileName: z.string(), bytes: countSchema };
const attachmentSchema = z.discriminatedUnion('kind', [
  z.object({ ...attachmentFields, kind: z.literal('document'), text: z.string() }),
  z.object({ ...attachmentFields, kind: z.literal('image'), mimeType: z.literal('image/jpeg') }),
]);

const messageSchema = z.object({
  id: idSchema,
  parentId: idSchema.nullable(),
  isActive: z.boolean(),
  role: z.enum(['user', 'assistant', 'system']),
  text: z.string(),
  reasoning: z.string(),
  reasoningDurationMs: countSchema.nullable(),
  status: z.enum(['done', 'error', 'stopped']),
  failure: failureSchema.nullable(),
  finishReason: z.enum(['stop', 'length', 'tool_calls', 'content_filter']).nullable(),
  modelId: z.string(),
  modelName: z.string(),
  outputTokens: countSchema,
  tokensPerSecond: z.number().nullable(),
  omittedMessageCount: countSchema,
  createdAt: timeSchema,
  artifacts: z.array(artifactSchema),
  attachments: z.array(attachmentSchema),
});

/** Ids are unique and each parent precedes its children, which also excludes cycles. */
function isOrderedTree(messages: { id: string; parentId: string | null }[]): boolean {
  const earlierIds = new Set<string>();
  for (const { id, parentId } of messages) {
    if (earlierIds.has(id) || (parentId !== null && !earlierIds.has(parentId))) return false;
    earlierIds.add(id);
  }
  return true;
}

export const conversationSchema = z.object({
  title: z.string(),
  modelId: z.string().nullable(),
  modelName: z.string().nullable(),
  isPinned: z.boolean(),
  presetId: z.string().nullable(),
  temperature: z.number().min(0).nullable(),
  maxOutputTokens: z.int().min(1).nullable(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
  /** Every version of every message, in the order of `seq`. */
  messages: z.array(messageSchema).refine(isOrderedTree, 'messages are not an ordered tree'),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ArchivedConversation = z.infer<typeof conversationSchema>;
export type ArchivedMessage = z.infer<typeof messageSchema>;
export type ArchivedArtifact = z.infer<typeof artifactSchema>;
export type ArchivedAttachment = z.infer<typeof attachmentSchema>;
