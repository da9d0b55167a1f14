import { openOfficePackage } from './officePackage';
import { readPartWithRelatedText } from './readPartWithRelatedText';
import { findMainPart } from './readRelationships';

export async function readDocx(bytes: Uint8Array, fileName: string): Promise<string> {
  const archive = await openOfficePackage(bytes, fileName);
  return readPartWithRelatedText(archive, await findMainPart(archive, 'word'));
}
