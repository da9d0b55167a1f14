import { Parser } from 'htmlparser2';

/** These repeat text that occurs elsewhere, or define tab stops and list styles. */
const SKIPPED_ELEMENTS = ['Fallback', 'moveFrom', 'tabs', 'tabLst', 'lstStyle'];

const TEXT_BY_ELEMENT = new Map([
  ['tab', '\t'],
  ['br', '\n'],
  ['cr', '\n'],
  ['noBreakHyphen', '-'],
  // The paragraph properties that make a list item.
  ['numPr', '- '],
  ['buChar', '- '],
  ['buAutoNum', '- '],
]);

function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

function formatCell(text: string): string {
  return `| ${text.trim().replace(/\s+/g, ' ').replaceAll('|', '\\|')} `;
}

/**
 * Returns the text of a Word or PowerPoint XML part, which use the same names for paragraphs (`p`),
 * text (`t`), rows (`tr`) and cells (`tc`). Each paragraph and each table row becomes a line.
 */
export function extractMarkupText(xml: string): string {
  /** The text that precedes each open cell. */
  const outerTexts: string[] = [];
  let text = '';
  let skippedDepth = 0;
  let isInTextElement = false;

  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        const name = getLocalName(qualifiedName);
        const isSlideNumber = attributes.type === 'slidenum';
        if (skippedDepth > 0 || isSlideNumber || SKIPPED_ELEMENTS.includes(name)) {
          skippedDepth += 1;
          return;
        }
        isInTextElement = name === 't';
        text += TEXT_BY_ELEMENT.get(name) ?? '';
        if (name !== 'tc') return;
        outerTexts.push(text);
        text = '';
      },
      ontext(content) {
        if (isInTextElement) text += content;
      },
      onclosetag(qualifiedName) {
        isInTextElement = false;
        if (skippedDepth > 0) {
          skippedDepth -= 1;
          return;
        }
        const name = getLocalName(qualifiedName);
        if (name === 'p') text += '\n';
        if (name === 'tr') text += '|\n';
        if (name === 'tc') text = outerTexts.pop() + formatCell(text);
      },
    },
    { xmlMode: true },
  );
  parser.end(xml);
  return text.replace(/\n{3,}/g, '\n\n').trim();
}
