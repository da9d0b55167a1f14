import { isFields, type Fields } from '../content/looseInput';

const MAX_NESTING_DEPTH = 4;

/** The names that models give each block type, as its `type` or as the field that holds it. */
const ALIASES_BY_TYPE = {
  heading: 'heading header subheading title',
  paragraph: 'paragraph p text content body',
  quote: 'quote blockquote',
  code: 'code',
  bullets: 'bullets bullet bulletlist bulletpoints items list ul',
  numbered: 'numbered numberedlist ol orderedlist',
  table: 'table rows data',
};
const TYPES_BY_ALIAS = new Map(
  Object.entries(ALIASES_BY_TYPE).flatMap(([type, aliases]) =>
    aliases.split(' ').map((alias) => [alias, type] as const),
  ),
);

interface BlockType {
  type: string;
  level?: string;
}

function resolveType(name: string): BlockType | null {
  const alias = name.toLowerCase().replace(/[^a-z\d]/g, '');
  const level = /^h(?:eading)?([1-6])$/.exec(alias)?.[1];
  const type = level ? 'heading' : TYPES_BY_ALIAS.get(alias);
  return type ? { type, level } : null;
}

function createBlock({ type, level }: BlockType, body: unknown, source: Fields): Fields {
  if (type === 'bullets' || type === 'numbered') return { type, items: body, start: source.start };
  if (type === 'table') return { type, rows: isFields(body) ? body : { ...source, rows: body } };
  return { type, text: body, level: source.level ?? level };
}

/** Returns the field that holds the body of a block whose `type` is declared. */
function findBodyName(source: Fields, { type }: BlockType): string | undefined {
  const isList = type === 'bullets' || type === 'numbered';
  const names = Object.keys(source).filter((name) => resolveType(name)?.type === type);
  return [
    ...(isList ? ['items'] : []),
    ...(type === 'table' ? names : []),
    'text',
    'content',
    ...names,
  ].find((name) => name in source);
}

/**
 * Converts one block as a model wrote it to blocks in the documented form. A section such as
 * `{heading, text, bullets}` gives a block for each field, so that none of its text is dropped.
 */
export function expandBlock(value: unknown, depth = 0): unknown[] {
  if (typeof value === 'string') return [{ type: 'paragraph', text: value }];
  if (!isFields(value) || depth > MAX_NESTING_DEPTH) return [value];

  const declaredType = typeof value.type === 'string' ? resolveType(value.type) : null;
  const bodyName = declaredType && findBodyName(value, declaredType);
  const blocks = Object.entries(value).flatMap(([name, body]) => {
    const blockType = name === bodyName ? declaredType : resolveType(name);
    const isTableHeader = name === 'header' && Array.isArray(body);
    const isNested = name === 'blocks' || blockType?.type === 'paragraph';
    if (isNested && Array.isArray(body))
      return body.flatMap((item) => expandBlock(item, depth + 1));
    return blockType && body !== null && !isTableHeader
      ? [createBlock(blockType, body, value)]
      : [];
  });
  return blocks.length > 0 ? blocks : [value];
}
