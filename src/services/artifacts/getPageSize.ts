import type { PageSize } from '@/adapters/Pdf';

const MARGIN_POINTS = 56;
const A4: PageSize = { width: 595.28, height: 841.89, margin: MARGIN_POINTS };
export const LETTER: PageSize = { width: 612, height: 792, margin: MARGIN_POINTS };

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGION = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)(-|$)/;

/** Returns Letter or A4 for the region of a BCP 47 `locale`. */
export function getPageSize(locale: string): PageSize {
  return LETTER_REGION.test(locale) ? LETTER : A4;
}
