import { posix } from 'node:path';

import { strFromU8, unzipSync } from 'fflate';
import { SaxesParser } from 'saxes';

export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  /** The text of the element and its descendants. */
  text: string;
}

export interface OfficePackage {
  paths: string[];
  /** Returns the elements called `name` in the parts whose path matches, in document order. */
  findElements(path: string | RegExp, name: string): XmlElement[];
}

/** Throws if `xml` is not well-formed. */
function parseXml(path: string, xml: string): XmlElement[] {
  const elements: XmlElement[] = [];
  const ancestors: XmlElement[] = [];
  const parser = new SaxesParser({ fileName: path, xmlns: false });
  parser.on('opentag', ({ name, attributes }) => {
    const element = { name, attributes: { ...attributes }, children: [], text: '' };
    ancestors.at(-1)?.children.push(element);
    ancestors.push(element);
    elements.push(element);
  });
  parser.on('text', (text) => ancestors.forEach((element) => (element.text += text)));
  parser.on('closetag', () => ancestors.pop());
  parser.write(xml).close();
  return elements;
}

function getReferencedPath(partPath: string, { name, attributes }: XmlElement): string | null {
  const target = name === 'Override' ? attributes.PartName : attributes.Target;
  if (!target || attributes.TargetMode === 'External') return null;
  return posix.resolve('/', posix.dirname(posix.dirname(partPath)), target).slice(1);
}

/**
 * Opens an Office file with none of the libraries that wrote it. Throws if a part is malformed, if a
 * relationship or content type names a missing part, or if an embedded workbook has such a fault.
 */
export function readPackage(bytes: Uint8Array): OfficePackage {
  const files = unzipSync(bytes);
  const parts = new Map<string, XmlElement[]>();
  for (const [path, content] of Object.entries(files)) {
    if (path.endsWith('.xlsx')) readPackage(content);
    if (!/\.(xml|rels)$/.test(path)) continue;
    const elements = parseXml(path, strFromU8(content));
    for (const element of elements) {
      const target = getReferencedPath(path, element);
      if (target && !(target in files)) throw new Error(`${path} refers to missing part ${target}`);
    }
    parts.set(path, elements);
  }
  return {
    paths: Object.keys(files),
    findElements: (path, name) =>
      [...parts]
        .filter(([partPath]) =>
          typeof path === 'string' ? partPath === path : path.test(partPath),
        )
        .flatMap(([, elements]) => elements.filter((element) => element.name === name)),
  };
}

export function getTexts(elements: XmlElement[]): string[] {
  return elements.map((element) => element.text);
}
