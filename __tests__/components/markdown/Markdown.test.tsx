import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Image, ScrollView } from 'react-native';

import { Markdown } from '@/components/markdown/Markdown';
import { ToastProvider } from '@/components/ui/Toast';
import { ServicesContext } from '@/hooks/useServices';
import { COLORS } from '@/theme/colors';
import { ThemeScope } from '@/theme/ThemeScope';
import { FONT_FAMILIES } from '@/theme/typography';

import { createTestServices, type TestServices } from '../../support/createTestServices';

async function renderMarkdown(text: string): Promise<TestServices> {
  const services = await createTestServices();
  render(
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <ToastProvider>
          <Markdown text={text} />
        </ToastProvider>
      </I18nextProvider>
    </ServicesContext>,
  );
  return services;
}

test('recolours finished text when the colour scheme changes', () => {
  const markdown = <Markdown text="- Item" />;
  render(<ThemeScope scheme="light">{markdown}</ThemeScope>);

  screen.rerender(<ThemeScope scheme="dark">{markdown}</ThemeScope>);

  expect(screen.getByText('Item')).toHaveStyle({ color: COLORS.dark.ink });
});

test('opens an https link', async () => {
  const { adapters } = await renderMarkdown('[Docs](https://example.com/docs)');

  fireEvent.press(screen.getByRole('link', { name: 'Docs' }));

  expect(adapters.device.openedUrls).toEqual(['https://example.com/docs']);
});

test.each(['tel:5550100', 'satchel://sign-in?token=x', 'javascript:alert(1)', '/relative'])(
  'shows a link to %s as plain text',
  async (url) => {
    await renderMarkdown(`[Docs](${url})`);

    expect(screen.getByText(/Docs/)).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  },
);

test('shows a remote image as its description and loads nothing', async () => {
  await renderMarkdown('![A chart](https://example.com/chart.png)');

  expect(screen.getByText('Image: A chart')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('highlights code under its language name', async () => {
  await renderMarkdown('```ts\nconst total = 1;\n```');

  expect(await screen.findByText('const')).toHaveStyle({ color: COLORS.light.violet });
  expect(screen.getByText('TypeScript')).toBeOnTheScreen();
});

test('copies code without its fence', async () => {
  const { adapters } = await renderMarkdown('```\nfirst\n\nsecond\n```');

  fireEvent.press(screen.getByLabelText('Copy code'));

  await screen.findByText('Copied');
  expect(adapters.device.copiedTexts).toEqual(['first\n\nsecond']);
});

test('numbers a list from its first number', async () => {
  await renderMarkdown('3. Third\n4. Fourth');

  expect(screen.getByText('4.')).toBeOnTheScreen();
});

test('labels the state of a task', async () => {
  await renderMarkdown('- [x] Book');

  expect(screen.getByRole('img', { name: 'Done' })).toBeOnTheScreen();
});

test('combines bold and italic in one font family', async () => {
  await renderMarkdown('**Very *much* so**');

  expect(screen.getByText('much')).toHaveStyle({ fontFamily: FONT_FAMILIES.semiboldItalic });
});

test('aligns a right-to-left paragraph to the right', async () => {
  await renderMarkdown('12 مرحبا Satchel');

  expect(screen.getByText(/مرحبا/)).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
});

test('typesets one formula and keeps prices literal', async () => {
  await renderMarkdown('Tea is $3 and cake is $5. Area: $\\pi r^2$.');

  const formulas = await screen.findAllByRole('img');

  expect(formulas.map((formula) => formula.props['aria-label'])).toEqual(['\\pi r^2']);
  expect(screen.getByText(/^Tea is \$3 and cake is \$5\./)).toBeOnTheScreen();
});

test('scrolls a 200-character inline formula horizontally', async () => {
  await renderMarkdown(`Sum: $${'x + '.repeat(50)}1$`);

  const formula = await screen.findByRole('img');

  expect(screen.UNSAFE_getByType(ScrollView).props.horizontal).toBe(true);
  expect(screen.UNSAFE_getByType(ScrollView).findAll((node) => node === formula)).toHaveLength(1);
});

test.each(['$\\unknowncommand x$', '$\\frac{1$'])('shows the source of %s', async (source) => {
  await renderMarkdown(`$y$ and ${source}`);

  await screen.findByRole('img', { name: 'y' });

  expect(screen.getByText(source)).toBeOnTheScreen();
});
