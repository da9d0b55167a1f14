import { z } from 'zod';

import { listItemsSchema } from '../content/listItems';
import { decodeJson, isFields, normalizeFields } from '../content/looseInput';
import { getColumnCount, textTableSchema } from '../content/tableRows';
import { textSchema } from '../content/textSchema';
import { assertSlideCount } from '../limits';
import { chartSchema } from './chartSchema';

/** Within these limits the layout can fit any title and any table row on a slide. */
export const MAX_TITLE_LENGTH = 160;
const MAX_TABLE_COLUMN_COUNT = 10;
const MAX_TABLE_ROW_LENGTH = 400;

/** Models put a slide's text in any of these fields. Each becomes bullets, in this order. */
const BULLET_FIELDS =
  'subtitle description text body content bullets bulletPoints points items'.split(' ');

const titleSchema = textSchema.pipe(
  z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .max(MAX_TITLE_LENGTH),
);

const tableSchema = textTableSchema
  .refine(
    (rows) => getColumnCount(rows) <= MAX_TABLE_COLUMN_COUNT,
    `must have at most ${MAX_TABLE_COLUMN_COUNT} columns`,
  )
  .refine(
    (rows) => rows.every((row) => row.join('').length <= MAX_TABLE_ROW_LENGTH),
    `a row must have at most ${MAX_TABLE_ROW_LENGTH} characters`,
  );

/** Whether `value` holds no data, like the `[[""]]` or `{}` that models write for an unused part. */
function isBlank(value: unknown): boolean {
  if (isFields(value)) {
    return Object.entries(value).every(([name, field]) => name === 'type' || isBlank(field));
  }
  return Array.isArray(value) ? value.every(isBlank) : value === '' || value === null;
}

function normalizeSlide(value: unknown, context: z.RefinementCtx): unknown {
  if (!isFields(value)) return value;
  const fields = Object.fromEntries(Object.entries(value).filter(([, field]) => !isBlank(field)));
  const bullets = BULLET_FIELDS.flatMap((name) => fields[name] ?? []);
  // Dropping a list or an object would lose content without a trace.
  const unknownName = Object.keys(fields).find(
    (name) =>
      typeof fields[name] === 'object' &&
      ![...BULLET_FIELDS, 'table', 'chart', 'notes'].includes(name),
  );
  if (unknownName) context.addIssue({ code: 'custom', message: `unknown field "${unknownName}"` });
  return normalizeFields(
    { ...fields, bullets: bullets.length > 0 ? bullets : null },
    { title: ['heading'], notes: ['speakerNotes', 'speaker_notes'] },
  );
}

const slideSchema = z.preprocess(
  normalizeSlide,
  z.object({
    title: titleSchema.default(''),
    bullets: listItemsSchema.optional(),
    table: tableSchema.optional(),
    chart: chartSchema.optional(),
    notes: textSchema.optional(),
  }),
);

function normalizeDeck(input: unknown, context: z.RefinementCtx): unknown {
  const value = decodeJson(input, context);
  const deck = Array.isArray(value) ? { slides: value } : normalizeFields(value, {});
  if (isFields(deck) && Array.isArray(deck.slides)) assertSlideCount(deck.slides.length);
  return deck;
}

export const deckSchema = z.preprocess(
  normalizeDeck,
  z.object({
    title: titleSchema.default(''),
    subtitle: titleSchema.optional(),
    slides: z.array(slideSchema).min(1, 'must have at least one slide'),
  }),
);

export type DeckContent = z.infer<typeof deckSchema>;
export type SlideContent = DeckContent['slides'][number];
