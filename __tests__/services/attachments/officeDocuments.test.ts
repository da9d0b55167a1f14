import * as docx from 'docx';
import { Workbook, type CellValue } from 'exceljs';
import JSZip from 'jszip';
import PptxGenJS from 'pptxgenjs';

import { MAX_EXPANDED_BYTES } from '@/services/attachments/limits';

import { attachFile } from './attachFile';

const RELATIONSHIP_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function createDocx(
  children: docx.FileChild[],
  options: Partial<docx.IPropertiesOptions> = {},
): Promise<Buffer> {
  return docx.Packer.toBuffer(new docx.Document({ ...options, sections: [{ children }] }));
}

async function createXlsx(rowsBySheet: Record<string, CellValue[][]>): Promise<Uint8Array> {
  const workbook = new Workbook();
  for (const [name, rows] of Object.entries(rowsBySheet)) workbook.addWorksheet(name).addRows(rows);
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}

/** Each entry is a relationship's type and target. Its id is `r<index>`. */
function formatRelationships(...entries: [string, string][]): string {
  const elements = entries.map(
    ([type, target], index) =>
      `<Relationship Id="r${index}" Type="${RELATIONSHIP_TYPE}/${type}" Target="${target}"/>`,
  );
  return `<Relationships>${elements.join('')}</Relationships>`;
}

function createArchive(parts: Record<string, string | Uint8Array>): Promise<Buffer> {
  const archive = new JSZip();
  for (const [name, content] of Object.entries(parts)) archive.file(name, content);
  const compressionOptions = { level: 1 };
  return archive.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE', compressionOptions });
}

describe('docx', () => {
  test('reads paragraphs and list items as lines', async () => {
    const bytes = await createDocx([
      new docx.Paragraph({ text: 'R&D <2027>', tabStops: [{ type: 'left', position: 100 }] }),
      new docx.Paragraph({ text: 'Hire two people', bullet: { level: 0 } }),
    ]);

    expect(await attachFile('plan.docx', bytes)).toBe('R&D <2027>\n- Hire two people');
  });

  test('keeps an empty table cell in its column', async () => {
    const children = ['Tea', '', '3'].map(
      (text) => new docx.TableCell({ children: [new docx.Paragraph(text)] }),
    );
    const bytes = await createDocx([new docx.Table({ rows: [new docx.TableRow({ children })] })]);

    expect(await attachFile('plan.docx', bytes)).toBe('| Tea |  | 3 |');
  });

  test('reads tracked changes as accepted', async () => {
    const revision = { author: 'Test', date: '2027-01-01T00:00:00Z' };
    const children = [
      new docx.DeletedTextRun({ ...revision, id: 1, text: '13 May' }),
      new docx.InsertedTextRun({ ...revision, id: 2, text: '14 May' }),
    ];

    expect(await attachFile('a.docx', await createDocx([new docx.Paragraph({ children })]))).toBe(
      '14 May',
    );
  });

  test('appends footnotes', async () => {
    const footnotes = { 1: { children: [new docx.Paragraph('Before tax')] } };
    const bytes = await createDocx([new docx.Paragraph('Total')], { footnotes });

    expect(await attachFile('plan.docx', bytes)).toBe('Total\n\nFootnotes:\nBefore tax');
  });
});

describe('xlsx', () => {
  test('reads each sheet with values as CSV', async () => {
    const bytes = await createXlsx({
      Costs: [['Rent, May', null, 900]],
      Empty: [],
      Notes: [['ok']],
    });

    expect(await attachFile('budget.xlsx', bytes)).toBe(
      '## Sheet: Costs\n"Rent, May",,900\n\n## Sheet: Notes\nok',
    );
  });

  test.each<[string, CellValue, string]>([
    ['a date', new Date('2027-05-14T00:00:00Z'), '2027-05-14'],
    ['a date and time', new Date('2027-05-14T09:30:00Z'), '2027-05-14 09:30:00'],
    ['a time', new Date('1899-12-30T09:30:00Z'), '09:30:00'],
    ['a rounding error', 0.1 + 0.2, '0.3'],
    ['a formula whose result is 0', { formula: '1-1', result: 0 }, '0'],
    ['a formula without a result', { formula: 'B1*2' }, '=B1*2'],
    ['an error', { error: '#DIV/0!' }, '#DIV/0!'],
    ['rich text', { richText: [{ text: 'Q' }, { text: '1', font: { bold: true } }] }, 'Q1'],
    ['a link', { text: 'Site', hyperlink: 'https://example.com' }, 'Site'],
    ['a boolean', false, 'false'],
  ])('formats %s', async (_, value, expectedText) => {
    const bytes = await createXlsx({ A: [[value]] });

    expect(await attachFile('a.xlsx', bytes)).toBe(`## Sheet: A\n${expectedText}`);
  });
});

describe('pptx', () => {
  test('omits slide number fields', async () => {
    const deck = new PptxGenJS();
    deck.addSlide().addText('Agenda', {}).slideNumber = { x: 1, y: 1 };
    const bytes = (await deck.write({ outputType: 'uint8array' })) as Uint8Array;

    expect(await attachFile('deck.pptx', bytes)).toBe('## Slide 1\nAgenda');
  });

  test('reads slides in presentation order with their notes', async () => {
    const bytes = await createArchive({
      '_rels/.rels': formatRelationships(['officeDocument', 'ppt/presentation.xml']),
      'ppt/presentation.xml': '<p:sldIdLst><p:sldId r:id="r1"/><p:sldId r:id="r0"/></p:sldIdLst>',
      'ppt/_rels/presentation.xml.rels': formatRelationships(
        ['slide', 'slides/slide1.xml'],
        ['slide', '/ppt/slides/slide2.xml'],
      ),
      'ppt/slides/slide1.xml': '<a:p><a:t>Closing</a:t></a:p>',
      'ppt/slides/slide2.xml': '<a:p><a:t>Opening</a:t></a:p>',
      'ppt/slides/_rels/slide2.xml.rels': formatRelationships(['notesSlide', '../notes/n.xml']),
      'ppt/notes/n.xml': '<a:p><a:t>Speak slowly</a:t></a:p>',
    });

    expect(await attachFile('deck.pptx', bytes)).toBe(
      '## Slide 1\nOpening\n\nNotes:\nSpeak slowly\n\n## Slide 2\nClosing',
    );
  });
});

describe('invalid archives', () => {
  test.each(['docx', 'xlsx', 'pptx'])('reports a password-protected %s', async (extension) => {
    const compoundFile = Buffer.from('d0cf11e0a1b11ae1', 'hex');

    await expect(attachFile(`a.${extension}`, compoundFile)).rejects.toMatchObject({
      code: 'attachment_password_protected',
    });
  });

  test('reports a truncated archive as unreadable', async () => {
    const bytes = (await createDocx([new docx.Paragraph('Text')])).subarray(0, 2000);

    await expect(attachFile('a.docx', bytes)).rejects.toMatchObject({
      code: 'attachment_unreadable',
    });
  });

  test('reports a workbook named .docx as unreadable', async () => {
    await expect(attachFile('a.docx', await createXlsx({ A: [[1]] }))).rejects.toMatchObject({
      code: 'attachment_unreadable',
    });
  });

  test('rejects an archive that expands past MAX_EXPANDED_BYTES but declares 1 byte', async () => {
    const bytes = await createArchive({ 'zeros.xml': new Uint8Array(MAX_EXPANDED_BYTES + 1) });
    const uncompressedSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(1, uncompressedSizeOffset);

    await expect(attachFile('a.docx', bytes)).rejects.toMatchObject({
      code: 'attachment_expands_too_far',
    });
  });
});
