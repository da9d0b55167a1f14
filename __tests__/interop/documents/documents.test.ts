import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';

import { FRAMES } from '@/services/artifacts/pptx/SlideLayout';
import { FUNCTION_ARITIES } from '@/services/artifacts/xlsx/functionArities';
import type { DocumentKind } from '@/types/artifact';

import { FORMULA_CASES, FORMULA_INPUT_ROWS } from '../../services/artifacts/support/formulaCases';
import { renderContent } from '../../services/artifacts/support/renderContent';
import { BUDGET, DECK, INVOICE, REPORT } from '../../services/artifacts/support/sampleContent';
import { createTestAdapters } from '../../support/createTestAdapters';
import { convertWithLibreOffice, readWithPoppler } from './convertFile';

const SCRIPT_SAMPLES = ['Crème brûlée', '日本語のテキスト', 'مرحبا', '🎉'];
/** Comma, double quote, UTF-8. */
const CSV_OPTIONS = '44,34,76';
const CSV_FORMAT = `csv:Text - txt - csv (StarCalc):${CSV_OPTIONS}`;

async function renderBytes(
  kind: DocumentKind,
  content: unknown,
  locale = 'en-GB',
): Promise<Uint8Array> {
  const { printHtml } = createTestAdapters().pdf;
  return (await renderContent(kind, content, { locale, printHtml })).bytes;
}

async function readSheet(
  bytes: Uint8Array,
  extension = 'xlsx',
  importFilter?: string,
): Promise<string[][]> {
  const csv = await convertWithLibreOffice(bytes, extension, CSV_FORMAT, importFilter);
  return Papa.parse<string[]>(csv.toString(), { delimiter: ',', skipEmptyLines: true }).data;
}

async function printToText(
  kind: 'docx' | 'pptx',
  content: unknown,
  options = ['-layout'],
): Promise<string> {
  const pdf = await convertWithLibreOffice(await renderBytes(kind, content), kind, 'pdf');
  return readWithPoppler('pdftotext', pdf, options);
}

/** Removes the cached results, so that LibreOffice must compute each formula itself. */
function removeCachedValues(bytes: Uint8Array): Uint8Array {
  const parts = unzipSync(bytes);
  const path = 'xl/worksheets/sheet1.xml';
  const xml = strFromU8(parts[path]!).replace(/<\/f><v>[^<]*<\/v>/g, '</f>');
  return zipSync({ ...parts, [path]: strToU8(xml) });
}

describe('LibreOffice Calc', () => {
  test('reads a CSV file with every script, and runs no formula in it', async () => {
    const bytes = await renderBytes('csv', [SCRIPT_SAMPLES, ['a,"b"', '-5', '=1+1', 'x\ny']]);
    expect(await readSheet(bytes, 'csv', `CSV:${CSV_OPTIONS}`)).toEqual([
      SCRIPT_SAMPLES,
      ['a,"b"', '-5', "'=1+1", 'x\ny'],
    ]);
  });

  test('reads a workbook with every script and typed cells', async () => {
    const rows = [SCRIPT_SAMPLES, ['007', '2027-03-15', '12.5%', '=HYPERLINK("a")']];
    expect(await readSheet(await renderBytes('xlsx', { sheets: [{ rows }] }))).toEqual(rows);
  });

  test('shows the formatted totals of a budget', async () => {
    const rows = await readSheet(await renderBytes('xlsx', BUDGET));
    expect(rows.at(-1)).toEqual([
      'Total',
      '$113,900',
      '$117,250',
      '$121,200',
      '$131,800',
      '$484,150',
      '100.0%',
    ]);
  });

  test('computes the same result as the app for every formula', async () => {
    const formulaRows = FORMULA_CASES.map(([formula]) => [null, null, null, null, formula]);
    const bytes = await renderBytes('xlsx', {
      sheets: [{ rows: [...FORMULA_INPUT_ROWS, ...formulaRows] }],
    });
    const rows = (await readSheet(removeCachedValues(bytes))).slice(FORMULA_INPUT_ROWS.length);
    const results = FORMULA_CASES.map(([formula, expected], index) => {
      const text = rows[index]?.[4] ?? '';
      if (typeof expected === 'boolean') return [formula, text === 'TRUE'];
      return [formula, typeof expected === 'number' ? Number(text.replace(/,/g, '')) : text];
    });
    expect(results).toEqual(FORMULA_CASES);
  });

  test('has a formula case for every function whose result is not a constant or the date', () => {
    const formulas = FORMULA_CASES.map(([formula]) => formula).join();
    const uncoveredNames = [...FUNCTION_ARITIES.keys()].filter(
      (name) => !new RegExp(`\\b${name}\\(`).test(formulas),
    );
    expect(uncoveredNames).toEqual(['FALSE', 'TODAY', 'TRUE']);
  });
});

describe('LibreOffice Writer', () => {
  test('reads every script', async () => {
    const bytes = await renderBytes('docx', { title: 'R&D <2027>', blocks: SCRIPT_SAMPLES });
    const text = await convertWithLibreOffice(bytes, 'docx', 'txt:Text (encoded):UTF8');
    expect(text.toString().trim().split('\n')).toEqual(['R&D <2027>', ...SCRIPT_SAMPLES]);
  });

  test('prints a report with its table, list numbers and page number', async () => {
    expect(await printToText('docx', REPORT)).toMatch(
      /Europe +\$860,000 +22%[\s\S]*3\. +Hire a support[\s\S]*1 ?\/ ?1/,
    );
  });
});

describe('LibreOffice Impress', () => {
  test('reads every script', async () => {
    const bytes = await renderBytes('pptx', { slides: [{ title: 'A', bullets: SCRIPT_SAMPLES }] });
    const xml = (await convertWithLibreOffice(bytes, 'pptx', 'fodp')).toString();
    expect(SCRIPT_SAMPLES.filter((sample) => !xml.includes(sample))).toEqual([]);
  });

  test('prints a deck with its bullets, chart values and table', async () => {
    expect(await printToText('pptx', DECK)).toMatch(
      /• +Europe grew fastest[\s\S]*2,410[\s\S]*Asia-Pacific +\$310,000/,
    );
  });

  test('keeps long text above the footer and inside the margins', async () => {
    const sentence = 'WIDE MAMMOTH words, 日本語のテキスト and **bold** ones wrap at the edge. ';
    const table = Array.from({ length: 14 }, (_, index) => [
      `Row ${index}`,
      sentence,
      sentence.repeat(3),
    ]);
    const slides = [
      { title: sentence.repeat(2), bullets: Array(12).fill(sentence.repeat(2)) },
      { title: 'One bullet', bullets: [sentence.repeat(40)] },
      { title: 'Table', table },
    ];
    const words = [
      ...(await printToText('pptx', { slides }, ['-bbox'])).matchAll(
        /xMax="([\d.]+)" yMax="([\d.]+)">(?!\d+<)/g,
      ),
    ];
    const { x, y, width, height } = FRAMES.body;
    expect(words.length).toBeGreaterThan(1000);
    expect(Math.max(...words.map((word) => Number(word[1])))).toBeLessThanOrEqual(x + width + 1);
    expect(Math.max(...words.map((word) => Number(word[2])))).toBeLessThanOrEqual(y + height);
  });
});

describe('poppler', () => {
  test('selects the text of every script', async () => {
    const bytes = await renderBytes(
      'pdf',
      SCRIPT_SAMPLES.map((sample) => `<p>${sample}</p>`).join(''),
    );
    // Shaped Arabic can be stored as presentation forms, which NFKC maps back to letters.
    const text = (await readWithPoppler('pdftotext', bytes)).normalize('NFKC');
    expect(SCRIPT_SAMPLES.filter((sample) => !text.includes(sample))).toEqual([]);
  });

  test('finds the total of an invoice on its row', async () => {
    expect(
      await readWithPoppler('pdftotext', await renderBytes('pdf', INVOICE), ['-layout']),
    ).toMatch(/Total due +€8,376\.30/);
  });

  test.each([
    ['en-US', '(letter)'],
    ['fr-FR', '(A4)'],
  ])('reports the paper of %s as %s', async (locale, paperName) => {
    expect(await readWithPoppler('pdfinfo', await renderBytes('pdf', INVOICE, locale))).toContain(
      paperName,
    );
  });
});
