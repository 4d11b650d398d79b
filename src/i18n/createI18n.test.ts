import { createI18n } from './createI18n';

test.each([
  ['sl', 1, '1 projekt'],
  ['sl', 2, '2 projekta'],
  ['sl', 3, '3 projekti'],
  ['sl', 5, '5 projektov'],
  ['sl', 102, '102 projekta'],
  ['ru', 21, '21 проект'],
  ['ru', 3, '3 проекта'],
  ['ru', 11, '11 проектов'],
  ['uk', 22, '22 проєкти'],
  ['uk', 5, '5 проєктів'],
  ['fr', 0, '0 projet'],
  ['pt', 2, '2 projetos'],
  ['ja', 2, 'プロジェクト2件'],
])('%s picks the plural form for %d', (language, count, expected) => {
  expect(createI18n(language).t('common.projectCount', { count })).toBe(expected);
});

test('a count has the separators of the language', () => {
  expect(createI18n('de').t('common.markerCount', { count: 10_000 })).toBe('10.000 Markierungen');
});

test("a user's text is inserted as it is", () => {
  const name = '<Oak & Ash> {{count}} $t(common.ok)';

  expect(createI18n('en').t('library.optionsFor', { name })).toBe(`Options for ${name}`);
});
