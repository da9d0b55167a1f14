import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { z } from 'zod';
import { throwRequestedError, throwScriptedError } from './errors.js';
import { encodeBase64, MP4_BYTES, PCM_BYTES, PNG_BYTES, WAV_BYTES } from './media.js';

const promptSchema = z.object({ model: z.string(), prompt: z.string() });
const speechSchema = z.object({
  model: z.string(),
  input: z.string(),
  response_format: z.enum(['wav', 'pcm']).default('pcm'),
});

/** OpenRouter's image, speech and video routes. A video job completes on its second poll. */
export function createMediaRoutes(): Hono {
  const pollCountByJobId = new Map<string, number>();

  return new Hono()
    .post('/images', async (c) => {
      throwRequestedError(promptSchema.parse(await c.req.json()).prompt);
      return c.json({
        created: Math.floor(Date.now() / 1000),
        data: [{ b64_json: encodeBase64(PNG_BYTES), media_type: 'image/png' }],
      });
    })
    .post('/audio/speech', async (c) => {
      const { input, response_format: format } = speechSchema.parse(await c.req.json());
      throwRequestedError(input);
      const bytes = format === 'wav' ? WAV_BYTES : PCM_BYTES;
      return c.body(bytes, 200, { 'Content-Type': `audio/${format}` });
    })
    .post('/videos', async (c) => {
      throwRequestedError(promptSchema.parse(await c.req.json()).prompt);
      const id = randomUUID();
      pollCountByJobId.set(id, 0);
      return c.json({ id, polling_url: `${c.req.url}/${id}`, status: 'pending' }, 202);
    })
    .get('/videos/:id', (c) => {
      const id = c.req.param('id');
      const pollCount = pollCountByJobId.get(id) ?? throwScriptedError('404');
      pollCountByJobId.set(id, pollCount + 1);
      const job = { id, polling_url: c.req.url };
      if (pollCount === 0) return c.json({ ...job, status: 'in_progress' });
      return c.json({ ...job, status: 'completed', unsigned_urls: [`${c.req.url}/content`] });
    })
    .get('/videos/:id/content', (c) => {
      if (!pollCountByJobId.has(c.req.param('id'))) throwScriptedError('404');
      return c.body(MP4_BYTES, 200, { 'Content-Type': 'video/mp4' });
    });
}
