import { createHash } from 'node:crypto';

import { getAddresses, type Ports } from './addresses';
import { generateScriptedGguf } from './gguf/generateScriptedGguf';

/** Keeps the Expo CLI from calling Expo's services, opening a browser or editing tsconfig.json. */
export const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
};

/** Returns the variables that make the dev server use `ports` and list the scripted model. */
export function createServerEnvironment(ports: Ports): Record<string, string> {
  const model = generateScriptedGguf();
  return {
    PORT: String(ports.server),
    UPSTREAM_PORT: String(ports.upstream),
    SCRIPTED_GGUF_URL: getAddresses(ports).scriptedModelUrl,
    SCRIPTED_GGUF_SIZE: String(model.length),
    SCRIPTED_GGUF_SHA256: createHash('sha256').update(model).digest('hex'),
  };
}
