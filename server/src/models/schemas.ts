import { z } from '@hono/zod-openapi';
import { MODEL_SOURCES } from './model-id.js';

export const capabilitySchema = z
  .enum(['code', 'reasoning', 'vision', 'image', 'audio', 'video', 'document'])
  .openapi('Capability', { description: '`document` means that the model supports tools.' });

export const modelSchema = z
  .object({
    id: z.string().describe('`<source>:<name>`'),
    source: z.enum(MODEL_SOURCES).openapi('ModelSource'),
    name: z.string(),
    capabilities: z.array(capabilitySchema),
    access: z.enum(['free', 'plan', 'byok']).openapi('ModelAccess'),
    contextTokens: z.int().describe('0 when unknown, as for most media models.'),
    maxOutputTokens: z.int().nullable(),
    canChat: z.boolean().describe('False for a model that only turns a prompt into media.'),
    mediaEndpoint: z
      .enum(['chat', 'images', 'speech', 'videos'])
      .nullable()
      .describe('The OpenRouter endpoint that produces media with this model.'),
    price: z
      .object({ promptUsdPerMillion: z.number(), completionUsdPerMillion: z.number() })
      .nullable()
      .describe('Null unless the model is billed to the user at a fixed rate per token.'),
    speech: z
      .object({ voices: z.array(z.string()), format: z.enum(['mp3', 'wav', 'pcm']) })
      .optional()
      .describe('Parameters of the speech endpoint.'),
    url: z.string().optional().describe('GGUF download URL.'),
    sha256: z.string().optional().describe('GGUF digest in lower-case hex.'),
    fileSize: z.int().optional().describe('GGUF size in bytes.'),
  })
  .openapi('Model');

export type Capability = z.infer<typeof capabilitySchema>;
export type Model = z.infer<typeof modelSchema>;
