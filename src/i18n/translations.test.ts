import './pluralRules';
import { LANGUAGES } from '../model/settings';
import { TRANSLATION_LOADERS } from './translations';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenMessages(section, prefix = '') {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function readMessages(language) {
  return new Map(flattenMessages(TRANSLATION_LOADERS[language]()));
}

function readPlaceholders(message) {
  return [...new Set(message.match(/{{.*?}}/g))].sort();
}

const englishMessages = readMessages('en');

describe.each(LANGUAGES)('%s', (language) => {
  const messages = readMessages(language);

  test('has exactly the English keys, in each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = new Set(
      [...englishMessages.keys()].flatMap((key) =>
        PLURAL_SUFFIX_PATTERN.test(key)
          ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
          : key,
      ),
    );

    expect({
      missingKeys: [...expectedKeys].filter((key) => !messages.has(key)),
      extraKeys: [...messages.keys()].filter((key) => !expectedKeys.has(key)),
    }).toEqual({ missingKeys: [], extraKeys: [] });
  });

  test('has the English placeholders in each message', () => {
    const mismatches = [...messages].filter(([key, message]) => {
      const englishMessage =
        englishMessages.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other')) ?? '';
      return String(readPlaceholders(message)) !== String(readPlaceholders(englishMessage));
    });

    expect(mismatches).toEqual([]);
  });

  test('has no blank message', () => {
    expect([...messages].filter(([, message]) => message.trim() === '')).toEqual([]);
  });
});
