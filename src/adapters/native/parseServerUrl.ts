/**
 * Validates the server address of a production build. The platforms allow cleartext HTTP for
 * Ollama, so nothing else would keep session tokens from being sent unencrypted.
 */
export function parseServerUrl(value: string | undefined): string | null {
  if (!value) return null;
  if (!value.startsWith('https://')) {
    throw new RangeError(`EXPO_PUBLIC_SERVER_URL must start with https://, but is ${value}`);
  }
  return value.replace(/\/+$/, '');
}
