import { z } from '@hono/zod-openapi';

export const deviceSchema = z
  .object({
    id: z.uuid(),
    label: z.string().describe('For kind `sms`, the phone number in E.164 format.'),
    kind: z.enum(['cli', 'sms']),
    createdAt: z.iso.datetime(),
    lastUsedAt: z.iso.datetime().nullable(),
  })
  .openapi('Device');

export type Device = z.infer<typeof deviceSchema>;
