const MAX_TITLE_LENGTH = 60;
/** A word boundary before this index would leave too little of the title. */
const MIN_TITLE_LENGTH = 30;

/** Returns the start of a message on one line, cut at a word boundary where there is one. */
export function createTitle(text: string): string {
  const line = text
    .trim()
    .replace(/^(?:#+|>)\s+/, '')
    .replace(/\s+/g, ' ');
  const characters = Array.from(line.slice(0, 2 * MAX_TITLE_LENGTH + 2));
  if (characters.length <= MAX_TITLE_LENGTH) return line;
  const spaceIndex = characters.lastIndexOf(' ', MAX_TITLE_LENGTH);
  const length = spaceIndex >= MIN_TITLE_LENGTH ? spaceIndex : MAX_TITLE_LENGTH;
  return `${characters.slice(0, length).join('')}…`;
}
