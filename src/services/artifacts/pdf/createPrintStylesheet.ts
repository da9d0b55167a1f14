import type { PageSize } from '@/adapters/Pdf';

import { DOCUMENT_COLORS } from '../documentTheme';

/** Chromium takes the paper from `@page`, and prints the page number from version 131. */
export function createPrintStylesheet({ width, height, margin }: PageSize): string {
  const { accent, border, ink, muted, navy, paper, stripe, tint } = DOCUMENT_COLORS;
  const fonts = `'Helvetica Neue', Helvetica, Roboto, Arial, sans-serif`;
  return `
@page {
  size: ${width}pt ${height}pt;
  margin: ${margin}pt;
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 8.5pt ${fonts}; color: #${muted}; }
}
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #${ink}; font: 10.5pt/1.5 ${fonts}; overflow-wrap: break-word; }
h1, h2, h3, h4, h5, h6 { line-height: 1.2; break-after: avoid; page-break-after: avoid; }
h1 { margin: 24pt 0 16pt; padding-bottom: 10pt; border-bottom: 1.5pt solid #${accent}; color: #${navy}; font-size: 25pt; letter-spacing: -0.4pt; }
h2 { margin: 20pt 0 6pt; color: #${navy}; font-size: 15pt; }
h3 { margin: 14pt 0 4pt; color: #${accent}; font-size: 12pt; }
h4, h5, h6 { margin: 12pt 0 3pt; font-size: 10.5pt; }
body > :first-child, body > :first-child > :first-child { margin-top: 0; }
p, ul, ol, dl, address { margin: 0 0 8pt; orphans: 2; widows: 2; }
address { font-style: normal; }
ul, ol { padding-inline-start: 18pt; }
li { margin-bottom: 3pt; }
li > ul, li > ol, li > p { margin: 3pt 0; }
li::marker { color: #${accent}; font-weight: 700; }
dt { font-weight: 700; }
dd { margin: 0 0 6pt; }
a { color: #${accent}; }
small, caption, figcaption, footer { color: #${muted}; font-size: 9pt; }
footer { margin-top: 20pt; padding-top: 8pt; border-top: 0.5pt solid #${border}; }
hr { margin: 16pt 0; border: 0; border-top: 0.5pt solid #${border}; }
blockquote, aside { margin: 10pt 0; padding: 8pt 12pt; border-inline-start: 2.5pt solid #${accent}; background: #${stripe}; }
blockquote > :last-child, aside > :last-child { margin-bottom: 0; }
code, kbd, pre { font: 9pt/1.5 Menlo, 'Roboto Mono', monospace; background: #${stripe}; border-radius: 3pt; }
pre { margin: 0 0 10pt; padding: 9pt 11pt; white-space: pre-wrap; }
table { width: 100%; margin: 10pt 0 14pt; border-collapse: collapse; font-size: 9.5pt; font-variant-numeric: tabular-nums; }
caption { padding-bottom: 5pt; text-align: start; }
tr { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 6pt 8pt; border-bottom: 0.5pt solid #${border}; text-align: start; vertical-align: top; }
thead th, thead td { background: #${navy}; color: #${paper}; font-weight: 700; vertical-align: bottom; }
tfoot { display: table-row-group; }
.total > * { background: #${tint}; font-weight: 700; }
.numeric, [align='right'] { text-align: right; }
td.numeric { white-space: nowrap; }
[align='center'] { text-align: center; }
.wide { table-layout: fixed; font-size: 7.5pt; }
.wide th, .wide td { padding: 4pt 3pt; white-space: normal; }
`;
}
