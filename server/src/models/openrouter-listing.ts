import { z } from 'zod';

const REQUEST_TIMEOUT_MS = 8000;

const entrySchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string().nullish(),
  context_length: z.int().nullish(),
  architecture: z.object({
    input_modalities: z.array(z.string()),
    output_modalities: z.array(z.string()),
  }),
  pricing: z.record(z.string(), z.unknown()),
  top_provider: z.object({ max_completion_tokens: z.int().nullish() }).nullish(),
  supported_parameters: z.array(z.string()).nullish(),
  supported_voices: z.array(z.string()).nullish(),
  endpoints: z.array(z.string()).nullish(),
  expiration_date: z.string().nullish(),
});

const enumParameterSchema = z.object({ values: z.array(z.string()).optional() }).nullish();

const speechEntrySchema = z.object({
  id: z.string(),
  output_modalities: z.array(
    z.object({
      supported_parameters: z
        .object({ response_format: enumParameterSchema, voice: enumParameterSchema })
        .nullish(),
    }),
  ),
});

const listSchema = z.object({ data: z.array(z.unknown()) });

export type OpenRouterEntry = z.infer<typeof entrySchema>;
export type OpenRouterSpeechEntry = z.infer<typeof speechEntrySchema>;

/** Skips entries of an unexpected shape, so that one of them cannot hide the whole list. */
function parseEntries<Entry>(body: unknown, schema: z.ZodType<Entry>): Entry[] {
  return listSchema.parse(body).data.flatMap((entry) => schema.safeParse(entry).data ?? []);
}

async function fetchJson(url: string): Promise<unknown> {
  const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (response.ok) return response.json();
  await response.body?.cancel();
  throw new Error(`GET ${url} responded with status ${response.status}`);
}

export async function fetchEntries(baseUrl: string): Promise<OpenRouterEntry[]> {
  // The default listing omits the models that output no text.
  const url = `${baseUrl}/models?output_modalities=text,image,audio,speech,video`;
  const entries = parseEntries(await fetchJson(url), entrySchema);
  if (entries.length === 0) throw new Error(`GET ${url} listed no readable model`);
  return entries;
}

export async function fetchSpeechEntries(baseUrl: string): Promise<OpenRouterSpeechEntry[]> {
  const body = await fetchJson(`${baseUrl}/audio/speech/models`);
  return parseEntries(body, speechEntrySchema);
}
