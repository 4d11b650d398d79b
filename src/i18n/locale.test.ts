import { resolveLocale } from './locale';

const separators = { decimal: '.', grouping: '’' };

test('the system setting takes the first supported language, with its region', () => {
  expect(
    resolveLocale('system', { languageTags: ['rm-CH', 'de-CH', 'en-US'], separators }),
  ).toEqual({
    language: 'de',
    regionalFormat: { languageTag: 'de-CH', separators },
  });
});

test('the system setting falls back to English and keeps the separators', () => {
  expect(resolveLocale('system', { languageTags: ['zh-Hans-CN'], separators })).toEqual({
    language: 'en',
    regionalFormat: { languageTag: 'en-GB', separators },
  });
});

test('Portuguese of Portugal gets the Portuguese text', () => {
  expect(resolveLocale('system', { languageTags: ['pt-PT'], separators }).language).toBe('pt');
});

test("a chosen language ignores the system's separators", () => {
  expect(resolveLocale('ja', { languageTags: ['de-CH'], separators })).toEqual({
    language: 'ja',
    regionalFormat: { languageTag: 'ja' },
  });
});
