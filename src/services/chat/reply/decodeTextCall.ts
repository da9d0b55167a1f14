import { z } from 'zod';

import { decodeJson } from '@/services/artifacts/content/looseInput';
import { FILE_TOOL } from '@/services/artifacts/fileTool';
import type { ToolCall } from '@/types/reply';

export type ParsedCall = Omit<ToolCall, 'id'>;

const functionSchema = z
  .object({
    name: z.string(),
    arguments: z.unknown().optional(),
    parameters: z.unknown().optional(),
  })
  .transform((call): ParsedCall => {
    const value = call.arguments ?? call.parameters ?? {};
    return {
      name: call.name,
      arguments: typeof value === 'string' ? value : JSON.stringify(value),
    };
  });

const callSchema = z.union([
  functionSchema,
  z.object({ function: functionSchema }).transform((call) => call.function),
]);

const callListSchema = z.preprocess(
  decodeJson,
  z.union([callSchema.transform((call) => [call]), z.array(callSchema).min(1)]),
);

/**
 * Decodes the text form of one call or of an array of calls. Any other `source` is returned as the
 * arguments of a file call, whose validation then tells the model what is wrong.
 */
export function decodeTextCall(source: string): ParsedCall[] {
  const json = source.slice(Math.max(0, source.search(/[{[]/)));
  return callListSchema.safeParse(json).data ?? [{ name: FILE_TOOL.name, arguments: json }];
}
