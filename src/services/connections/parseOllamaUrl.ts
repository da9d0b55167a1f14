const DEFAULT_PORT = '11434';
const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:\/\//i;

/** Paths that people copy along with the address. Any other path is a proxy's prefix. */
const API_PATH_PATTERN =
  /(\/+(api(\/(tags|chat|generate|version|show|ps))?|v1(\/(models|chat\/completions))?))*\/*$/;

/**
 * Returns the base URL, without a trailing slash, for an address as people type it, or null if the
 * address is incomplete. As in `OLLAMA_HOST`, an address without a scheme defaults to port 11434.
 */
export function parseOllamaUrl(input: string): string | null {
  const address = input.trim();
  const hasScheme = SCHEME_PATTERN.test(address);
  const urlText = hasScheme ? address : `http://${address}`;
  if (/\s/.test(address) || !URL.canParse(urlText)) return null;

  const url = new URL(urlText);
  // Credentials belong in secure storage, and the URL is saved with the preferences.
  if (!/^https?:$/.test(url.protocol) || url.username || url.password) return null;

  const [authority = ''] = address.split(/[/?#]/);
  if (!hasScheme && !/:\d+$/.test(authority)) {
    // A single word, such as `h` or `http`, is more likely unfinished input than a host name.
    if (!/\.[^.]|^\[|^localhost$/i.test(authority)) return null;
    url.port = DEFAULT_PORT;
  }
  return url.origin + url.pathname.replace(API_PATH_PATTERN, '');
}
