import { z } from 'zod';

import { isFields } from './looseInput';
import { rawTextSchema } from './textSchema';

export interface ListItem {
  text: string;
  /** 0 for a top-level item. */
  level: number;
}

export const MAX_LIST_LEVEL = 2;
export const LIST_INDENT = '  ';

const NEXT_MARKER = /\n(?= *[-*•] )/;
const BULLET_MARKER = /^( *)[-*•]\s+/;

/** Splits an item into its text and the nesting level that its leading spaces encode. */
export function parseListItem(item: string): ListItem {
  const text = item.trimStart();
  const level = Math.floor((item.length - text.length) / LIST_INDENT.length);
  return { text, level: Math.min(level, MAX_LIST_LEVEL) };
}

function flattenItems(value: unknown, level: number): unknown[] {
  if (typeof value === 'string') {
    return value.split(NEXT_MARKER).map((item) => LIST_INDENT.repeat(level) + item);
  }
  if (level > MAX_LIST_LEVEL + 1) return [value];
  if (Array.isArray(value)) return value.flatMap((item) => flattenItems(item, level + 1));
  if (!isFields(value) || typeof value.text !== 'string') return [value];
  const children = value.items ?? value.bullets ?? value.children ?? [];
  return [...flattenItems(value.text, level), ...flattenItems(children, level)];
}

function normalizeItems(value: unknown): unknown {
  if (typeof value === 'string') return value.split('\n');
  return Array.isArray(value) ? value.flatMap((item) => flattenItems(item, 0)) : value;
}

/** List items without typed bullet markers or empty items. Nested lists become indented items. */
export const listItemsSchema = z.preprocess(
  normalizeItems,
  z
    .array(rawTextSchema)
    .transform((items) =>
      items.map((item) => item.replace(BULLET_MARKER, '$1').trimEnd()).filter(Boolean),
    ),
);
