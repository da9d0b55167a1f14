/** Upper bounds for the advance widths of bold Arial, in ems. No font can be measured here. */
const WIDTH_CLASSES: [characters: string, width: number][] = [
  [" ijlI.,'|/\\", 0.28],
  ['frt:;!()[]-`*', 0.39],
  ['acekJsvxyz0123456789$#_€£', 0.56],
  ['bdghnopquFLTZ?+=<>~^"{}', 0.62],
  ['ABCDEGHKNOPQRSUVXYw&', 0.78],
  ['mMW%@', 0.98],
];
const WIDTHS_BY_CHARACTER = new Map(
  WIDTH_CLASSES.flatMap(([characters, width]) =>
    Array.from(characters, (character) => [character, width] as const),
  ),
);
const FIRST_SYMBOL_CODE = 0x2000;
const ALPHABETIC_WIDTH = 0.75;
const IDEOGRAPH_WIDTH = 1.05;
const EMOJI_WIDTH = 1.3;
const SPACE_WIDTH = 0.28;

const RIGHT_TO_LEFT_START = /^[^A-Za-z\u00C0-\u058F\u0900-\uD7FF]*[\u0590-\u08FF]/;

function measureCharacter(character: string): number {
  if (character.length > 1) return EMOJI_WIDTH;
  const isAlphabetic = character.charCodeAt(0) < FIRST_SYMBOL_CODE;
  return WIDTHS_BY_CHARACTER.get(character) ?? (isAlphabetic ? ALPHABETIC_WIDTH : IDEOGRAPH_WIDTH);
}

/** Estimates the width of one line in ems, erring on the wide side. */
export function measureText(text: string): number {
  let width = 0;
  for (const character of text) width += measureCharacter(character);
  return width;
}

/** Estimates the lines of `text` wrapped at spaces, or inside a word that is wider than `maxWidth` ems. */
export function wrapText(text: string, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const word of text.match(/[^ \n]* |[^ \n]*\n|[^ \n]+/g) ?? []) {
    const isTooWide = measureText(word.trimEnd()) > maxWidth;
    for (const [index, part] of (isTooWide ? Array.from(word) : [word]).entries()) {
      const width = measureText(part.trimEnd());
      if (line !== '' && (lineWidth + width > maxWidth || (isTooWide && index === 0))) {
        lines.push(line);
        line = '';
        lineWidth = 0;
      }
      line += part;
      lineWidth += width + (part.endsWith(' ') ? SPACE_WIDTH : 0);
    }
    if (word.endsWith('\n')) lineWidth = Infinity;
  }
  return [...lines, line];
}

/** Whether the first letter of `text` is Hebrew or Arabic. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_START.test(text);
}
