import { createI18n } from '@/i18n/createI18n';
import { translateFailure } from '@/i18n/errorMessages';

test.each([
  ['en', "This model can't make images – pick one with the image filter."],
  ['fr', 'Ce modèle ne peut pas créer d’images – choisissez-en un avec le filtre image.'],
  ['es', 'Este modelo no puede crear imágenes: elige uno con el filtro de imagen.'],
])('names a missing image capability in %s', (locale, expectedText) => {
  const failure = { code: 'missing_capability', params: { kind: 'image' } } as const;

  expect(translateFailure(createI18n(locale).t, locale, failure)).toBe(expectedText);
});
