import { hostname } from 'node:os';

import { readResponse } from '@/api/readResponse';

import { CliError } from '../CliError';
import { readConfiguration, writeConfiguration } from '../configuration';
import type { ProgramOptions } from '../createProgram';
import { createClient, parseServerUrl } from '../credentials';
import { writeJson, writeNotice } from '../terminal';

export interface LoginOptions extends ProgramOptions {
  server?: string;
  label?: string;
}

export async function runLogin(code: string, options: LoginOptions): Promise<void> {
  const address =
    options.server || process.env.SATCHEL_SERVER_URL || (await readConfiguration())?.serverUrl;
  if (!address) {
    throw new CliError('usage', 'Name your Satchel server with --server or SATCHEL_SERVER_URL.');
  }
  const serverUrl = parseServerUrl(address);
  const body = { code, label: options.label ?? hostname() };
  const { deviceToken, device } = await readResponse(
    createClient(serverUrl, null).POST('/devices/claim', { body }),
  );
  await writeConfiguration({ serverUrl, token: deviceToken });

  if (options.json) writeJson({ serverUrl, device });
  else writeNotice(`Paired with ${serverUrl} as "${device.label}".`);
}
