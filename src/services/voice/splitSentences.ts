/** Lower-case abbreviations that a capitalised word usually follows, in the app's three languages and German. */
const ABBREVIATIONS = new Set(
  'mr mrs ms dr prof st mt jr sr vs fig inc e.g i.e mm mme mlle pr ste cf av bd sra srta dra ud uds hr fr nr bzw z.b'.split(
    ' ',
  ),
);

// A line break, a CJK terminator, or another terminator before white space; each with closing marks.
const BOUNDARY = /\n|[。！？]+[」』”）]*|[.!?…؟।](?:[ \u00a0\u202f]?»|["'”’)\]])?(?=\s)/g;
const LOOKAROUND_LENGTH = 12;

function continuesAfterPeriod(text: string, periodIndex: number): boolean {
  const before = text.slice(Math.max(0, periodIndex - LOOKAROUND_LENGTH), periodIndex);
  const word = before.split(/[\s(]/).pop() ?? '';
  const isInitial = /^(?:[A-ZÀ-Þ]\.)*[A-ZÀ-Þ]$/.test(word);
  const next = text
    .slice(periodIndex + 1, periodIndex + LOOKAROUND_LENGTH)
    .trimStart()
    .charAt(0);
  const isNextLowerCase = next !== next.toUpperCase();
  return isInitial || isNextLowerCase || ABBREVIATIONS.has(word.toLowerCase());
}

export interface SentenceSplit {
  sentences: string[];
  /** The text after the last boundary, which more streamed text may extend. */
  remainder: string;
}

export function splitSentences(text: string): SentenceSplit {
  const sentences: string[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(BOUNDARY)) {
    if (match[0] === '.' && continuesAfterPeriod(text, match.index)) continue;
    const endIndex = match.index + match[0].length;
    const sentence = text.slice(startIndex, endIndex).trim();
    if (sentence) sentences.push(sentence);
    startIndex = endIndex;
  }
  return { sentences, remainder: text.slice(startIndex).trim() };
}

/** Splits text into parts of at most `maxLength` code units, at a space where there is one. */
export function splitAtLength(text: string, maxLength: number): string[] {
  const parts: string[] = [];
  let rest = text;
  while (rest.length > maxLength) {
    const spaceIndex = rest.lastIndexOf(' ', maxLength);
    const splitsSurrogatePair = /[\udc00-\udfff]/.test(rest.charAt(maxLength));
    const hardIndex = splitsSurrogatePair ? maxLength - 1 : maxLength;
    const endIndex = spaceIndex > 0 ? spaceIndex : hardIndex;
    parts.push(rest.slice(0, endIndex));
    rest = rest.slice(endIndex).trimStart();
  }
  return rest ? [...parts, rest] : parts;
}
