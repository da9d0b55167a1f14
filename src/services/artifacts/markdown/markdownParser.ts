import MarkdownIt from 'markdown-it';

/** Raw HTML stays text. An image becomes a link, so that no file refers to a resource. */
export const markdownParser = new MarkdownIt({ html: false, breaks: true }).disable('image');

markdownParser.validateLink = (url) => /^(https?:\/\/|mailto:)/i.test(url);
