import { createHash, randomBytes, randomInt } from 'node:crypto';

export const DIGITS = '0123456789';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

/** Removes the spaces, hyphens and lower case that a typed or pasted code can have. */
export function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, '').toUpperCase();
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
