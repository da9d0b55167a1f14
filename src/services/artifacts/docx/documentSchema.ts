import { z } from 'zod';

import { listItemsSchema } from '../content/listItems';
import { decodeJson, isFields, isJsonLike, normalizeFields } from '../content/looseInput';
import { getColumnCount, textTableSchema } from '../content/tableRows';
import { rawTextSchema, textSchema } from '../content/textSchema';
import { parseMarkdownDocument } from '../markdown/parseMarkdownBlocks';

export const MAX_HEADING_LEVEL = 3;
/** Word's own limit. */
const MAX_COLUMN_COUNT = 63;

const TYPE_ALIASES = new Map([
  ...['header', 'title', 'subheading'].map((alias) => [alias, 'heading'] as const),
  ...['p', 'text'].map((alias) => [alias, 'paragraph'] as const),
  ...['bullet', 'bulletlist', 'list', 'ul'].map((alias) => [alias, 'bullets'] as const),
  ...['numberedlist', 'ol', 'orderedlist'].map((alias) => [alias, 'numbered'] as const),
]);

/** Converts a bare string, `{heading: "…"}` and synonyms of `type` to the documented form. */
function normalizeBlock(value: unknown): unknown {
  if (typeof value === 'string') return { type: 'paragraph', text: value };
  if (!isFields(value)) return value;

  const [firstName = ''] = Object.keys(value).filter((name) => name !== 'level');
  const typeName = typeof value.type === 'string' ? value.type : firstName;
  const alias = typeName.toLowerCase().replace(/[^a-z\d]/g, '');
  const headingLevel = /^h(?:eading)?([1-6])$/.exec(alias)?.[1];
  const type = headingLevel ? 'heading' : (TYPE_ALIASES.get(alias) ?? alias);
  const bodyNames = [typeName, 'content', 'text'];
  const block = normalizeFields(
    { level: headingLevel, ...value, type },
    {
      text: bodyNames,
      items: bodyNames,
      rows: ['data', ...bodyNames],
    },
  );
  if (type !== 'table' || !isFields(block) || isFields(block.rows)) return block;
  return { type, rows: block };
}

const blockSchema = z.preprocess(
  normalizeBlock,
  z.discriminatedUnion('type', [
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
  ]),
);

/** Accepts Markdown text or a bare list of blocks in place of `{title, blocks}`. */
function normalizeDocument(input: unknown, context: z.RefinementCtx): unknown {
  if (typeof input === 'string' && !isJsonLike(input)) return parseMarkdownDocument(input);
  const value = decodeJson(input, context);
  if (Array.isArray(value)) return { blocks: value };
  return normalizeFields(value, { blocks: ['content', 'body', 'paragraphs'] });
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
