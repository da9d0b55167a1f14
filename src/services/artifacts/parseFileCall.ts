import { z } from 'zod';

import { SatchelError, toFailure, type Failure } from '@/types/SatchelError';
import { ARTIFACT_KINDS, type ArtifactKind } from '@/types/artifact';

import { decodeJson, normalizeFields } from './content/looseInput';
import { requiredTextSchema } from './content/textSchema';
import { csvSchema } from './csv/csvSchema';
import { documentSchema } from './docx/documentSchema';
import type { FileCall } from './FileCall';
import { sanitizeFileName } from './fileNames';
import { CONTENT_FORMATS } from './fileTool';
import { DEFAULT_FILE_TYPES } from './fileTypes';
import { assertContentSize } from './limits';
import { htmlSchema } from './pdf/htmlSchema';
import { deckSchema } from './pptx/deckSchema';
import { resolveKind } from './resolveKind';
import { workbookSchema } from './xlsx/workbookSchema';

export type FileCallResult =
  | { isValid: true; call: FileCall }
  | {
      isValid: false;
      /** What to tell the model. */
      message: string;
      /** What to tell the user. */
      failure: Failure;
      /** False when a size limit is exceeded, which a second attempt would repeat. */
      isRepairable: boolean;
    };

const MAX_REPORTED_ISSUE_COUNT = 3;

const argumentsSchema = z.preprocess(
  (value, context) =>
    normalizeFields(decodeJson(value, context), {
      kind: ['type', 'format'],
      fileName: ['filename', 'file_name', 'name'],
      content: ['data', 'text', 'html', 'prompt'],
    }),
  z.looseObject({
    kind: z.string().default(''),
    fileName: z.string().default(''),
    content: z.unknown().optional(),
  }),
);

function parseContent(kind: ArtifactKind, fileName: string, content: unknown): FileCall {
  switch (kind) {
    case 'csv':
      return { kind, fileName, content: csvSchema.parse(content) };
    case 'xlsx':
      return { kind, fileName, content: workbookSchema.parse(content) };
    case 'docx':
      return { kind, fileName, content: documentSchema.parse(content) };
    case 'pptx':
      return { kind, fileName, content: deckSchema.parse(content) };
    case 'pdf':
      return { kind, fileName, content: htmlSchema.parse(content) };
    default:
      return { kind, fileName, content: requiredTextSchema.parse(content) };
  }
}

function describeIssues(error: z.ZodError, rootName: string): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${[rootName, ...issue.path].join('.')}: ${issue.message}`)
    .join('; ');
}

function rejectCall(reason: string): FileCallResult {
  return {
    isValid: false,
    message: `No file was created. ${reason}. Call create_file again with the corrected arguments.`,
    failure: { code: 'file_invalid' },
    isRepairable: true,
  };
}

/** Validates the JSON arguments of a `create_file` call. It accepts unambiguous near misses. */
export function parseFileCall(argumentsJson: string): FileCallResult {
  const parsed = argumentsSchema.safeParse(argumentsJson);
  if (!parsed.success) return rejectCall(describeIssues(parsed.error, 'arguments'));

  const { kind: kindName, fileName, content: nestedContent, ...otherFields } = parsed.data;
  const kind = resolveKind(kindName, fileName);
  if (!kind) return rejectCall(`kind must be one of ${ARTIFACT_KINDS.join(', ')}`);

  // Small models sometimes write `sheets` or `slides` beside `kind`.
  const content = nestedContent ?? otherFields;
  try {
    assertContentSize(typeof content === 'string' ? content : JSON.stringify(content));
    const safeName = sanitizeFileName(fileName, DEFAULT_FILE_TYPES[kind].extension);
    return { isValid: true, call: parseContent(kind, safeName, content) };
  } catch (error) {
    if (error instanceof SatchelError) {
      const { message } = error;
      return { isValid: false, message, failure: toFailure(error), isRepairable: false };
    }
    if (!(error instanceof z.ZodError)) throw error;
    const expected = `For ${kind}, content is ${CONTENT_FORMATS[kind]}`;
    return rejectCall(`${describeIssues(error, 'content')}. ${expected}`);
  }
}
