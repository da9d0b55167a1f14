import { openOfficePackage } from './officePackage';
import { readPartWithRelatedText } from './readPartWithRelatedText';
import { findMainPart, readElementAttributes, readRelationships } from './readRelationships';

/** Returns each slide that has text, in presentation order, under its number. */
export async function readPptx(bytes: Uint8Array, fileName: string): Promise<string> {
  const archive = await openOfficePackage(bytes, fileName);
  const presentationPartName = await findMainPart(archive, 'ppt');
  const relationships = await readRelationships(archive, presentationPartName);
  const partNameById = new Map(relationships.map(({ id, partName }) => [id, partName]));
  const slides = await readElementAttributes(archive, presentationPartName, 'p:sldId');

  const sections: string[] = [];
  for (const [index, { 'r:id': relationshipId = '' }] of slides.entries()) {
    const partName = partNameById.get(relationshipId);
    if (!partName) throw new Error(`The presentation has no relationship ${relationshipId}`);
    const text = await readPartWithRelatedText(archive, partName);
    if (text) sections.push(`## Slide ${index + 1}\n${text}`);
  }
  return sections.join('\n\n');
}
