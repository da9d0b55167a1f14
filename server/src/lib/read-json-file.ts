import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { ConfigError } from '../config.js';

/** Reads the JSON file that the configuration variable `variableName` points to. */
export function readJsonFile<Output>(
  variableName: string,
  filePath: string,
  schema: z.ZodType<Output>,
): Output {
  try {
    return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new ConfigError(`${variableName} ${filePath} is invalid:\n${reason}`);
  }
}
