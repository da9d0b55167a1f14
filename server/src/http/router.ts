import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { RequestIdVariables } from 'hono/request-id';
import type { Logger } from 'pino';
import type { ServerContext } from '../context.js';
import { ApiError } from './errors.js';

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: RequestIdVariables & { context: ServerContext; logger: Logger };
}

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Lists the paths and reasons of validation issues. It includes no input values. */
export function formatIssues(issues: { path: PropertyKey[]; message: string }[]): string {
  return issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

export function createRouter(): OpenAPIHono<AppEnv> {
  return new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (!result.success) throw new ApiError('invalid_request', formatIssues(result.error.issues));
    },
  });
}
