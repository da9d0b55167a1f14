export type Marker =
  | { type: 'reasoningStart' | 'reasoningEnd' | 'callEnd'; length: number }
  /** `length` covers the text before the call's JSON. */
  | { type: 'callStart'; length: number; isFenced: boolean };

/** `partial` means that more text could still complete a marker. */
export type MarkerMatch = Marker | { type: 'partial' } | null;

export const CALL_START_TAG = '<tool_call>';
export const CALL_END_TAG = '</tool_call>';
export const CODE_FENCE = '```';

const REASONING_TAG_NAMES = ['think', 'thinking', 'thought', 'reasoning'];

const TAGS: [string, Marker][] = [
  ...REASONING_TAG_NAMES.flatMap((name): [string, Marker][] => [
    [`<${name}>`, { type: 'reasoningStart', length: name.length + 2 }],
    [`</${name}>`, { type: 'reasoningEnd', length: name.length + 3 }],
  ]),
  [CALL_START_TAG, { type: 'callStart', length: CALL_START_TAG.length, isFenced: false }],
  [CALL_END_TAG, { type: 'callEnd', length: CALL_END_TAG.length }],
];

const FENCE_OPENINGS = ['', 'json', 'xml', 'tool_call', 'tool_code'].map(
  (language) => CODE_FENCE + language,
);
const CALL_PREFIXES = ['', '[tool_calls]', '<|python_tag|>', ...FENCE_OPENINGS];
const JSON_OPENINGS = [
  '{"name":"create_file"',
  '{"type":"function","name":"create_file"',
  '{"type":"function","function":{"name":"create_file"',
  '{"arguments":{"kind"',
].flatMap((opening) => [opening, `[${opening}`]);

/** The ways in which models begin a call outside the tag, in lower case and without whitespace. */
const CALL_OPENINGS = [
  ...CALL_PREFIXES.flatMap((prefix) =>
    JSON_OPENINGS.map((json) => ({ prefix, text: prefix + json })),
  ),
  ...FENCE_OPENINGS.map((fence) => ({
    prefix: fence + CALL_START_TAG,
    text: fence + CALL_START_TAG,
  })),
];

/** The most text that is withheld while it may still become a marker. */
const MAX_MARKER_LENGTH = 128;

/** Returns the length of the prefix of `text` that holds `count` characters besides whitespace. */
function measurePrefix(text: string, count: number): number {
  return new RegExp(`^(?:\\s*\\S){${count}}`).exec(text)?.[0].length ?? 0;
}

function matchTag(text: string): MarkerMatch {
  const marker = TAGS.find(([tag]) => text.startsWith(tag))?.[1];
  if (marker) return marker;
  return TAGS.some(([tag]) => tag.startsWith(text)) ? { type: 'partial' } : null;
}

function matchCallOpening(text: string): MarkerMatch {
  const compactText = text.replace(/\s+/g, '');
  const prefix = CALL_OPENINGS.find((opening) => compactText.startsWith(opening.text))?.prefix;
  if (prefix !== undefined) {
    const length = measurePrefix(text, prefix.length);
    return { type: 'callStart', length, isFenced: prefix.startsWith(CODE_FENCE) };
  }
  const isPartial =
    text.length < MAX_MARKER_LENGTH &&
    CALL_OPENINGS.some((opening) => opening.text.startsWith(compactText));
  return isPartial ? { type: 'partial' } : null;
}

/** Matches the start of `text` against the markup of reasoning and of file calls. */
export function matchMarker(text: string): MarkerMatch {
  const head = text.slice(0, MAX_MARKER_LENGTH).toLowerCase();
  return matchTag(head) ?? matchCallOpening(head);
}
