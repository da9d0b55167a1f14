import { z } from 'zod';

import { listItemsSchema } from '../content/listItems';
import { decodeJson, isFields, isJsonLike, normalizeFields } from '../content/looseInput';
import { getColumnCount, textTableSchema } from '../content/tableRows';
import { rawTextSchema, textSchema } from '../content/textSchema';
import { parseMarkdownDocument } from '../markdown/parseMarkdownBlocks';
import { expandBlock } from './expandBlock';

const MAX_HEADING_LEVEL = 3;
/** Word's own limit. */
const MAX_COLUMN_COUNT = 63;

const BLOCKS_FIELD = /"blocks"\s*:/;

const blockSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('heading'),
    text: textSchema,
    level: z.coerce
      .number()
      .int()
      .min(1)
      .transform((level) => Math.min(level, MAX_HEADING_LEVEL))
      .catch(1),
  }),
  z.object({ type: z.literal(['paragraph', 'quote']), text: textSchema }),
  z.object({ type: z.literal('code'), text: rawTextSchema }),
  z.object({ type: z.literal('bullets'), items: listItemsSchema }),
  z.object({
    type: z.literal('numbered'),
    items: listItemsSchema.transform((items) =>
      items.map((item) => item.replace(/^\d{1,3}[.)]\s+/, '')),
    ),
    start: z.number().int().min(0).max(9999).optional().catch(undefined),
  }),
  z.object({
    type: z.literal('table'),
    rows: textTableSchema.refine(
      (rows) => getColumnCount(rows) <= MAX_COLUMN_COUNT,
      `must have at most ${MAX_COLUMN_COUNT} columns`,
    ),
  }),
]);

/** Accepts Markdown text or a bare list of blocks in place of `{title, blocks}`. */
function normalizeDocument(input: unknown, context: z.RefinementCtx): unknown {
  const isMarkdown = typeof input === 'string' && !isJsonLike(input) && !BLOCKS_FIELD.test(input);
  if (isMarkdown) return parseMarkdownDocument(input);
  const value = decodeJson(input, context);
  const document = normalizeFields(Array.isArray(value) ? { blocks: value } : value, {
    blocks: ['sections', 'content', 'body', 'paragraphs'],
  });
  if (!isFields(document) || !Array.isArray(document.blocks)) return document;
  return { ...document, blocks: document.blocks.flatMap((block) => expandBlock(block)) };
}

export const documentSchema = z.preprocess(
  normalizeDocument,
  z.object({
    title: textSchema.default(''),
    blocks: z.array(blockSchema).min(1, 'must have at least one block'),
  }),
);

export type DocumentContent = z.infer<typeof documentSchema>;
export type DocumentBlock = DocumentContent['blocks'][number];
