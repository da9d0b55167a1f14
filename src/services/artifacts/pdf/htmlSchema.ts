import { z } from 'zod';

import { isFields, isJsonLike, removeEnclosingFence } from '../content/looseInput';
import { textSchema } from '../content/textSchema';
import { markdownParser } from '../markdown/markdownParser';

const HTML_TAG = /<\/(html|body|div|section|h[1-6]|p|ul|ol|li|table|b|strong|em|span)>|^<[a-z!]/i;
const INVISIBLE_MARKUP = /<(script|style|title)\b[\s\S]*?(<\/\1>|$)|<[^<>]*>/gi;

function convertToHtml(text: string): string {
  return HTML_TAG.test(text) ? text : markdownParser.render(text);
}

/** Unsanitised HTML with visible text. Markdown and plain text are converted. */
export const htmlSchema = z.preprocess(
  (value) => (isFields(value) ? (value.html ?? value) : value),
  textSchema
    .refine((text) => !isJsonLike(text), 'must be HTML, not JSON')
    .transform((text) => convertToHtml(removeEnclosingFence(text)))
    .refine((html) => html.replace(INVISIBLE_MARKUP, '').trim() !== '', 'must have visible text'),
);
