import { escapeAttrValue, FilterXSS, safeAttrValue } from 'xss';

const PLAIN_TAGS = `abbr address article aside b blockquote br caption cite code dd del div dl dt em
  figcaption figure footer h1 h2 h3 h4 h5 h6 header hr i ins kbd li main mark p pre s section small
  span strong sub sup table tbody tfoot thead tr u ul`.split(/\s+/);
const COMMON_ATTRIBUTES = ['align', 'class', 'dir', 'lang', 'style'];
const CELL_ATTRIBUTES = [...COMMON_ATTRIBUTES, 'colspan', 'rowspan'];

/** No listed property loads a resource or moves content off the page. */
const STYLE_PROPERTIES = `color background-color font-style font-weight text-align text-decoration
  text-transform vertical-align page-break-after page-break-before`.split(/\s+/);
const LINK_URL = /^(https?:\/\/|mailto:|tel:)/i;

/** Tags that are not listed are removed and keep their text, so no element loads a resource. */
const filter = new FilterXSS({
  whiteList: {
    ...Object.fromEntries(PLAIN_TAGS.map((tag) => [tag, COMMON_ATTRIBUTES])),
    a: ['href'],
    ol: [...COMMON_ATTRIBUTES, 'start', 'type'],
    td: CELL_ATTRIBUTES,
    th: CELL_ATTRIBUTES,
  },
  css: { whiteList: Object.fromEntries(STYLE_PROPERTIES.map((name) => [name, true])) },
  stripIgnoreTag: true,
  safeAttrValue(tag, name, value, cssFilter) {
    if (name === 'href') return LINK_URL.test(value) ? escapeAttrValue(value) : '';
    return safeAttrValue(tag, name, value, cssFilter);
  },
});

export function sanitizeHtml(html: string): string {
  return filter.process(html);
}
