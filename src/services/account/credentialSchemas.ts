import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 8;
export const SMS_CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email }));

export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

/** Accepts the spaces and hyphens of a pasted code, and removes them. */
export function createCodeSchema(digitCount: number): z.ZodType<string, string> {
  return z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d+$/)
    .length(digitCount);
}
