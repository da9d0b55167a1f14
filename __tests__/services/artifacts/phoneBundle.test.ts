import { runInNewContext } from 'node:vm';

import { build, type BuildOptions } from 'esbuild';

import { getTexts, readPackage } from './support/readPackage';
import { SAMPLE_CONTENT } from './support/sampleContent';

const ENTRY_SOURCE = `
  import { parseFileCall } from '@/services/artifacts/parseFileCall';
  import { renderDocument } from '@/services/artifacts/renderDocument';
  export { createArtifactService } from '@/services/artifacts/createArtifactService';
  export { loadDocumentView } from '@/services/artifacts/loadDocumentView';
  export async function renderArguments(json) {
    const printHtml = async (html) => new TextEncoder().encode(html);
    return (await renderDocument(parseFileCall(json).call, { locale: 'en-US', printHtml })).bytes;
  }`;

/** Resolves packages as Metro does for iOS and Android. */
const BUILD_OPTIONS = {
  stdin: { contents: ENTRY_SOURCE, resolveDir: process.cwd() },
  bundle: true,
  write: false,
  platform: 'browser',
  mainFields: ['react-native', 'browser', 'main'],
  conditions: ['react-native'],
  logLevel: 'silent',
} satisfies BuildOptions;

let bundleSource: string;

beforeAll(async () => {
  const { outputFiles } = await build({ ...BUILD_OPTIONS, globalName: 'files', minify: true });
  bundleSource = outputFiles[0]?.text ?? '';
});

/** Runs the bundle with the globals of React Native: no Buffer, no DOM and no Node modules. */
async function renderInPhoneScope(kind: keyof typeof SAMPLE_CONTENT): Promise<Uint8Array> {
  const scope = {
    atob,
    console,
    performance,
    setImmediate,
    setTimeout,
    clearTimeout,
    TextDecoder,
    TextEncoder,
  };
  const json = JSON.stringify({ kind, fileName: 'a', content: SAMPLE_CONTENT[kind] });
  const script = `var global = globalThis, window = globalThis, self = globalThis;
    var process = { env: {} }, navigator = { product: 'ReactNative' };
    ${bundleSource}; files.renderArguments(json);`;
  return Uint8Array.from(await runInNewContext(script, { ...scope, json }));
}

test.each([
  ['xlsx', 'xl/worksheets/sheet1.xml', 'v', '484150'],
  ['docx', 'word/document.xml', 'w:t', 'Results by region'],
  ['pptx', 'ppt/slides/slide4.xml', 'a:t', 'North America'],
] as const)('renders %s without Buffer or a DOM', async (kind, path, elementName, expected) => {
  const file = readPackage(await renderInPhoneScope(kind));
  expect(getTexts(file.findElements(path, elementName))).toContain(expected);
});

test.each([
  ['csv', 'banana,0.50'],
  ['pdf', '<h1>Invoice 2027-014</h1>'],
] as const)('renders %s without Buffer or a DOM', async (kind, expected) => {
  expect(new TextDecoder().decode(await renderInPhoneScope(kind))).toContain(expected);
});

test('imports no document library before first use', async () => {
  const { metafile } = await build({ ...BUILD_OPTIONS, metafile: true });
  const evaluatedPaths = new Set(['<stdin>']);
  for (const path of evaluatedPaths) {
    const imports = metafile.inputs[path]?.imports.filter(({ kind }) => kind !== 'dynamic-import');
    imports?.forEach((entry) => evaluatedPaths.add(entry.path));
  }
  const isLibraryPath = (path: string) =>
    /node_modules\/(exceljs|docx|pptxgenjs|fast-formula-parser|@formulajs|numfmt|xss|htmlparser2)\//.test(
      path,
    );
  expect(Object.keys(metafile.inputs).some(isLibraryPath)).toBe(true);
  expect([...evaluatedPaths].filter(isLibraryPath)).toEqual([]);
});
