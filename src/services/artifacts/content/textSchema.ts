import { z } from 'zod';

/** Control characters, lone surrogates and noncharacters, which XML 1.0 forbids or discourages. */
const ILLEGAL_CHARACTERS = /[^\t\n\u0020-\u007E\u00A0-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Also converts CRLF and CR to LF. */
export function removeControlCharacters(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(ILLEGAL_CHARACTERS, '');
}

function convertToText(value: unknown): unknown {
  if (typeof value === 'string') return removeControlCharacters(value);
  if (value === null) return '';
  return typeof value === 'number' || typeof value === 'boolean' ? String(value) : value;
}

/** Text that is safe in an XML part. Numbers, booleans and null are converted. */
export const rawTextSchema = z.preprocess(convertToText, z.string());

export const textSchema = z.preprocess(convertToText, z.string().trim());

export const requiredTextSchema = textSchema.pipe(z.string().min(1, 'must not be empty'));
