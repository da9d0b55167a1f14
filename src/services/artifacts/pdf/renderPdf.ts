import { DomUtils, parseDocument } from 'htmlparser2';

import { isRightToLeft } from '../content/textMetrics';
import { getPageSize } from '../getPageSize';
import { markdownParser } from '../markdown/markdownParser';
import { createTextPreview } from '../previews';
import type { RenderedDocument, RenderOptions } from '../RenderedDocument';
import { annotateTables, type HtmlElement } from './annotateTables';
import { createPrintStylesheet } from './createPrintStylesheet';
import { sanitizeHtml } from './sanitizeHtml';

/** A second barrier behind the sanitiser: the web view runs no script and loads nothing. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";
/** Elements whose content is not text for the reader. */
const HIDDEN_TAG = /^(script|style|title|template|noscript|svg|iframe|object)$/;
const TEXT_BLOCK_TAG = /^(h[1-6]|p|ul|ol|blockquote|table)$/;
const EXCERPT_NODE_COUNT = 40;

type HtmlDocument = ReturnType<typeof parseDocument>;
type HtmlNode = Parameters<typeof DomUtils.isText>[0];

function getText(element: HtmlElement | undefined): string {
  if (!element) return '';
  return DomUtils.filter(DomUtils.isText, element).map(DomUtils.textContent).join(' ').trim();
}

/** Returns the first text of the page outside its headings. */
function createExcerpt(tree: HtmlDocument): string {
  const isBodyText = (node: HtmlNode) =>
    DomUtils.isText(node) &&
    node.data.trim() !== '' &&
    !(node.parent && DomUtils.isTag(node.parent) && /^h\d$/.test(node.parent.name));
  const nodes = DomUtils.filter(isBodyText, tree, true, EXCERPT_NODE_COUNT);
  return nodes
    .map(DomUtils.textContent)
    .join(' ')
    .replace(/\s+([.,;:])/g, '$1');
}

export async function renderPdf(
  html: string,
  { locale, printHtml }: RenderOptions,
): Promise<RenderedDocument> {
  const tree = parseDocument(html);
  const elements = DomUtils.findAll(() => true, tree);
  const title =
    getText(elements.find((element) => /^h[12]$/.test(element.name))) ||
    getText(elements.find((element) => element.name === 'title'));

  for (const element of elements) {
    delete element.attribs.class;
    if (HIDDEN_TAG.test(element.name)) DomUtils.removeElement(element);
    if (TEXT_BLOCK_TAG.test(element.name) && isRightToLeft(getText(element))) {
      element.attribs.dir ??= 'rtl';
    }
  }
  annotateTables(elements);

  const { escapeHtml } = markdownParser.utils;
  const pageSize = getPageSize(locale);
  const page = `<!DOCTYPE html>
<html lang="${escapeHtml(locale)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(title)}</title>
<style>${createPrintStylesheet(pageSize)}</style>
</head>
<body>${sanitizeHtml(DomUtils.getOuterHTML(tree, { encodeEntities: 'utf8' }))}</body>
</html>`;
  return {
    bytes: await printHtml(page, pageSize),
    preview: createTextPreview(title, createExcerpt(tree)),
  };
}
