import type { TextStyle } from 'react-native';

const FIRST_LETTER_PATTERN = /\p{L}/u;
/** Hebrew, Arabic, Syriac, Thaana and N'Ko, with their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const RIGHT_TO_LEFT_STYLE: TextStyle = { writingDirection: 'rtl', textAlign: 'right' };

/** The first letter decides, as in the Unicode bidirectional algorithm. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(FIRST_LETTER_PATTERN.exec(text)?.[0] ?? '');
}

export function getDirectionStyle(text: string): TextStyle | undefined {
  return isRightToLeft(text) ? RIGHT_TO_LEFT_STYLE : undefined;
}
