import { createI18n, resolveLocale, resources } from '@/i18n/createI18n';

function flattenTexts(value: string | object, prefix = ''): [key: string, text: string][] {
  if (typeof value === 'string') return [[prefix, value]];
  return Object.entries(value).flatMap(([key, child]) => flattenTexts(child, `${prefix}/${key}`));
}

function getPlaceholdersByKey(language: keyof typeof resources): Record<string, string[]> {
  return Object.fromEntries(
    flattenTexts(resources[language])
      .filter(([key]) => !key.endsWith('_many'))
      .map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]),
  );
}

test.each(['fr', 'es'] as const)('%s has the same keys and placeholders as English', (language) => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});

test('has no breaking space between French punctuation and its word', () => {
  const breakableTexts = flattenTexts(resources.fr).filter(([, text]) => / [?!:;»%]|« /.test(text));
  expect(breakableTexts).toEqual([]);
});

test('selects the singular for zero in French', () => {
  expect(createI18n('fr-FR').t('conversations:fileCount', { count: 0 })).toBe('0 fichier');
});

test.each([
  [null, 'fr-CA', 'fr-CA'],
  [null, 'de-DE', 'en'],
  ['en', 'en-GB', 'en-GB'],
  ['es', 'en-GB', 'es'],
])('resolves appLanguage %s on a %s device to %s', (appLanguage, deviceLocale, expected) => {
  expect(resolveLocale(appLanguage, deviceLocale)).toBe(expected);
});
