import type { z } from '@hono/zod-openapi';
import { errorBodySchema, STATUS_BY_ERROR_CODE, type ErrorCode } from './errors.js';

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export const BEARER_SECURITY = [{ bearerToken: [] }];

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> & { description: string } {
  return { description, content: { 'application/json': { schema } } };
}

/** Returns one response per HTTP status, described by the error codes that share the status. */
export function describeErrors(...codes: ErrorCode[]): object {
  const responses = codes.map((code) => {
    const status = STATUS_BY_ERROR_CODE[code];
    const description = codes.filter((other) => STATUS_BY_ERROR_CODE[other] === status).join(', ');
    return [status, describeJsonResponse(errorBodySchema, description)] as const;
  });
  return Object.fromEntries(responses);
}
