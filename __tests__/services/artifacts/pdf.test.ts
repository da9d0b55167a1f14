import { parseContent, renderContent } from './support/renderContent';
import { INVOICE } from './support/sampleContent';

async function renderPage(html: string): Promise<string> {
  return new TextDecoder().decode((await renderContent('pdf', html)).bytes);
}

async function renderBody(html: string): Promise<string> {
  return /<body>([\s\S]*)<\/body>/.exec(await renderPage(html))?.[1]?.trim() ?? '';
}

test.each([
  ['a script', '<p>a</p><script>run()</script>'],
  ['an event handler', '<p onclick="run()">a</p>'],
  ['a remote image', '<p>a<img src="https://example.invalid/a.png"></p>'],
  ['a local frame', '<p>a</p><iframe src="file:///notes.txt"></iframe>'],
  [
    'a stylesheet',
    '<link rel="stylesheet" href="https://example.invalid/a.css"><style>@import "b";</style><p>a</p>',
  ],
  ['a redirect', '<meta http-equiv="refresh" content="0;url=https://example.invalid"><p>a</p>'],
  ['an SVG', '<p>a</p><svg><image href="https://example.invalid/a.png"/></svg>'],
  [
    'the page around the body',
    '<!DOCTYPE html><html><head><title>T</title></head><body><p>a</p></body></html>',
  ],
])('removes %s', async (_name, html) => {
  expect(await renderBody(html)).toBe('<p>a</p>');
});

test('keeps text styles and removes styles that load a resource', async () => {
  const body = await renderBody(
    '<p style="color:red;background-image:url(https://example.invalid/a)">a</p>',
  );
  expect(body).toBe('<p style="color:red;">a</p>');
});

test('keeps a web link and removes the href of any other', async () => {
  const body = await renderBody(
    '<p><a href="https://example.com">a</a><a href="javascript:run()">b</a></p>',
  );
  expect(body).toBe('<p><a href="https://example.com">a</a><a href>b</a></p>');
});

test('keeps escaped markup in a title as text', async () => {
  expect(await renderPage('<h1>R&amp;D &lt;/title&gt;</h1>')).toContain(
    '<title>R&amp;D &lt;/title&gt;</title>',
  );
});

test('forbids scripts and resources with a content security policy', async () => {
  expect(await renderPage('<p>a</p>')).toContain(
    `content="default-src 'none'; style-src 'unsafe-inline'"`,
  );
});

test('marks the header, numeric columns and total of a table', async () => {
  const body = await renderBody(
    '<table><tr><th>A</th><th>B</th></tr><tr><td>Total</td><td>€5</td></tr></table>',
  );
  expect(body).toBe(
    '<table><thead><tr><th>A</th><th class="numeric">B</th></tr></thead><tr class="total"><td>Total</td><td class="numeric">€5</td></tr></table>',
  );
});

test('converts Markdown to HTML', async () => {
  expect(await renderBody('# A\n\n**b**')).toBe('<h1>A</h1>\n<p><strong>b</strong></p>');
});

test('previews the first heading and the text after it', async () => {
  expect((await renderContent('pdf', INVOICE)).preview).toMatchObject({
    title: 'Invoice 2027-014',
    excerpt: expect.stringMatching(/^Example Studio 12 Sample Street/),
  });
});

test.each([
  ['en-US', 612],
  ['fr-CA', 612],
  ['en-GB', 595.28],
  ['es', 595.28],
])('prints for %s on a page %d points wide', async (locale, width) => {
  const printHtml = jest.fn(async () => new Uint8Array(1));
  await renderContent('pdf', INVOICE, { locale, printHtml });
  expect(printHtml).toHaveBeenCalledWith(expect.any(String), expect.objectContaining({ width }));
});

test('reports a printer failure as a typed error', async () => {
  const printHtml = () => Promise.reject(new Error('web view crashed'));
  await expect(renderContent('pdf', INVOICE, { printHtml })).rejects.toMatchObject({
    code: 'file_render_failed',
  });
});

test.each([
  ['HTML without visible text', '<script>run()</script><p> </p>'],
  ['JSON', '{"title":"A"}'],
])('rejects %s', (_name, content) => {
  expect(parseContent('pdf', content).isValid).toBe(false);
});
