import { z } from 'zod';
import { readJsonFile } from '../lib/read-json-file.js';
import { capabilitySchema } from './schemas.js';

const entryShape = {
  id: z.string().min(1),
  name: z.string().min(1),
  capabilities: z.array(capabilitySchema.exclude(['image', 'audio', 'video'])),
  contextTokens: z.int().positive(),
};

function createUniqueListSchema<Entry extends { id: string }>(entrySchema: z.ZodType<Entry>) {
  return z
    .array(entrySchema)
    .refine((entries) => new Set(entries.map(({ id }) => id)).size === entries.length, {
      error: 'Each id must be unique',
    })
    .default([]);
}

const modelsFileSchema = z.object({
  hosted: createUniqueListSchema(
    z.object({
      ...entryShape,
      upstreamModel: z.string().min(1),
      maxOutputTokens: z.int().positive(),
    }),
  ),
  freeImageModels: createUniqueListSchema(z.object({ id: z.string().min(1) })),
  downloads: createUniqueListSchema(
    z.object({
      ...entryShape,
      url: z.url({ protocol: /^https?$/ }),
      fileSize: z.int().positive(),
      sha256: z.hash('sha256').toLowerCase(),
    }),
  ),
});

export type ModelsFile = z.infer<typeof modelsFileSchema>;

export function readModelsFile(filePath: string): ModelsFile {
  return readJsonFile('MODELS_FILE', filePath, modelsFileSchema);
}
