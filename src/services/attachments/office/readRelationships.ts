import { DomUtils, parseDocument } from 'htmlparser2';
import type JSZip from 'jszip';

import { readPart } from './officePackage';

export interface Relationship {
  id: string;
  /** The last segment of the relationship's type, such as `slide` or `footnotes`. */
  type: string;
  partName: string;
}

/** Returns the attributes of every element named `tagName` in a part, in document order. */
export async function readElementAttributes(
  archive: JSZip,
  partName: string,
  tagName: string,
): Promise<Record<string, string>[]> {
  const document = parseDocument(await readPart(archive, partName), { xmlMode: true });
  return DomUtils.getElementsByTagName(tagName, document).map((element) => element.attribs);
}

/** Returns the parts that a part refers to. The empty `partName` is the package itself. */
export async function readRelationships(archive: JSZip, partName: string): Promise<Relationship[]> {
  const relationshipsPartName = partName.replace(/[^/]*$/, '_rels/$&.rels');
  if (!archive.file(relationshipsPartName)) return [];
  const elements = await readElementAttributes(archive, relationshipsPartName, 'Relationship');
  return elements
    .filter((attributes) => attributes.TargetMode !== 'External')
    .map(({ Id = '', Type = '', Target = '' }) => ({
      id: Id,
      type: Type.slice(Type.lastIndexOf('/') + 1),
      partName: decodeURI(new URL(Target, `file:///${partName}`).pathname.slice(1)),
    }));
}

/** Returns the name of the document, workbook or presentation part, which must be in `directory`. */
export async function findMainPart(archive: JSZip, directory: string): Promise<string> {
  const relationships = await readRelationships(archive, '');
  const partName = relationships.find(({ type }) => type === 'officeDocument')?.partName;
  if (!partName?.startsWith(`${directory}/`)) {
    throw new Error(`The archive's main part ${partName} is not in ${directory}/`);
  }
  return partName;
}
