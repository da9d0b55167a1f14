const MAX_DETAIL_LENGTH = 200;

/** Shortens a provider's own error text to one line that fits in a message. */
export function formatErrorDetail(text: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  return line.length > MAX_DETAIL_LENGTH ? `${line.slice(0, MAX_DETAIL_LENGTH)}…` : line;
}
