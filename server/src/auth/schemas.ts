import { z } from '@hono/zod-openapi';
import { accountSchema } from '../account/schemas.js';

export const SIGN_IN_CODE_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email }));

export const newPasswordSchema = z.string().min(8).max(MAX_PASSWORD_LENGTH);

export const passwordSignInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});

export const signInProofSchema = z.union([
  z.object({ token: z.string().min(1).max(200) }),
  z.object({ email: emailSchema, code: z.string().min(1).max(32) }),
]);

export const sessionSchema = z
  .object({ sessionToken: z.string(), account: accountSchema })
  .openapi('Session');

export type SignInProof = z.infer<typeof signInProofSchema>;
export type Session = z.infer<typeof sessionSchema>;
