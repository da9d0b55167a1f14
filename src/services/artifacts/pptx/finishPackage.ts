import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { getChartColor } from '../documentTheme';

const COMPRESSION_LEVEL = 3;

/** Text is escaped in these parts, so no pattern can match inside it. */
const EDITS: { path: RegExp; editXml: (xml: string) => string }[] = [
  {
    // pptxgenjs repeats the paragraph's properties before each run; the schema allows them once.
    path: /^ppt\/slides\/[^/]+$/,
    editXml: (xml) => xml.replace(/<\/a:r><a:pPr\b.*?<\/a:pPr>/g, '</a:r>'),
  },
  {
    // It declares a slide master for each slide, and writes only the first.
    path: /^\[Content_Types\]\.xml$/,
    editXml: (xml) => xml.replace(/<Override [^>]*slideMaster(?!1\.)\d+\.xml[^>]*>/g, ''),
  },
  {
    // It has no option for theme colours, which shapes and charts that the user adds will take.
    path: /^ppt\/theme\/theme1\.xml$/,
    editXml: (xml) =>
      xml.replace(
        /(<a:accent(\d)><a:srgbClr val=")\w+/g,
        (_match, prefix: string, number: string) => prefix + getChartColor(Number(number) - 1),
      ),
  },
];

/** Corrects and compresses the package that pptxgenjs wrote, so that PowerPoint needs no repair. */
export function finishPackage(bytes: Uint8Array): Uint8Array {
  const parts = unzipSync(bytes, { filter: ({ name }) => !name.endsWith('/') });
  for (const [path, part] of Object.entries(parts)) {
    const edit = EDITS.find((candidate) => candidate.path.test(path));
    if (edit) parts[path] = strToU8(edit.editXml(strFromU8(part)));
  }
  return zipSync(parts, { level: COMPRESSION_LEVEL });
}
