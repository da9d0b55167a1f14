import { readResponse } from '@/api/readResponse';
import { SatchelError } from '@/types/SatchelError';

import { deleteConfiguration, readConfiguration, type Configuration } from '../configuration';
import type { ProgramOptions } from '../createProgram';
import { createClient } from '../credentials';
import { writeJson, writeNotice } from '../terminal';

/** Returns false if the server did not confirm that the token is invalid. */
async function revokeToken({ serverUrl, token }: Configuration): Promise<boolean> {
  try {
    await readResponse(createClient(serverUrl, token).POST('/auth/sign-out'));
    return true;
  } catch (error) {
    if (!(error instanceof SatchelError)) throw error;
    return error.code === 'session_expired';
  }
}

/** Acts on the saved token only. It is deleted even when the server is unreachable. */
export async function runLogout(options: ProgramOptions): Promise<void> {
  const configuration = await readConfiguration();
  const isRevoked = configuration !== null && (await revokeToken(configuration));
  await deleteConfiguration();

  if (options.json) writeJson({ isRevoked });
  else if (!configuration) writeNotice('This computer is not paired.');
  else if (isRevoked) writeNotice('Logged out.');
  else writeNotice('Logged out here, but the server didn’t answer. Revoke the token in the app.');
}
