import './pluralRules';
import { createInstance, type FormatterModule, type i18n } from 'i18next';
import type { Language } from '../model/settings';
import { getDefaultRegionalFormat, type RegionalFormat } from './locale';
import { createNumberFormat } from './numberFormat';
import { TRANSLATION_LOADERS } from './translations';

/** Writes `{{count}}`, and any `{{name, number}}`, as an integer with the region's separators. */
function createCountFormatter(regionalFormat: RegionalFormat): FormatterModule {
  const numberFormat = createNumberFormat(regionalFormat);
  return {
    type: 'formatter',
    init() {},
    add() {},
    addCached() {},
    format: (value, format, _language, options) =>
      format === 'number' || options?.interpolationkey === 'count'
        ? numberFormat.format(value, 0)
        : value,
  };
}

/** Returns an initialised instance that is fixed to `language`. */
export function createI18n(
  language: Language,
  regionalFormat = getDefaultRegionalFormat(language),
): i18n {
  const instance = createInstance().use(createCountFormatter(regionalFormat));
  void instance.init({
    // A bare language code: the plural rules polyfill rejects regional tags on Hermes.
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: { translation: TRANSLATION_LOADERS.en() },
      [language]: { translation: TRANSLATION_LOADERS[language]() },
    },
    initAsync: false,
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return instance;
}
