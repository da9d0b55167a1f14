import type JSZip from 'jszip';

import { extractMarkupText } from './extractMarkupText';
import { readPart } from './officePackage';
import { readRelationships } from './readRelationships';

/** The related parts that hold text, by relationship type. */
const LABEL_BY_TYPE = new Map([
  ['header', 'Header'],
  ['footer', 'Footer'],
  ['footnotes', 'Footnotes'],
  ['endnotes', 'Endnotes'],
  ['comments', 'Comments'],
  ['diagramData', 'Diagram'],
  ['notesSlide', 'Notes'],
]);

/** Returns the text of a Word document or a slide, followed by the labelled text of its related parts. */
export async function readPartWithRelatedText(archive: JSZip, partName: string): Promise<string> {
  // A document repeats the same header for its first, odd and even pages.
  const sections = new Set([extractMarkupText(await readPart(archive, partName))]);
  for (const relationship of await readRelationships(archive, partName)) {
    const label = LABEL_BY_TYPE.get(relationship.type);
    if (!label) continue;
    const text = extractMarkupText(await readPart(archive, relationship.partName));
    if (text) sections.add(`${label}:\n${text}`);
  }
  return [...sections].join('\n\n').trim();
}
