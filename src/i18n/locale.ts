import { LANGUAGES, type Language, type Settings } from '../model/settings';

export interface NumberSeparators {
  decimal: string;
  grouping: string;
}

export interface RegionalFormat {
  /** The BCP 47 tag for numbers and dates. */
  languageTag: string;
  /** Replaces the separators of `languageTag`. */
  separators?: NumberSeparators;
}

export interface SystemLocale {
  languageTags: string[];
  separators: NumberSeparators;
}

/** The regional variants in which the translations are written. */
const DEFAULT_LANGUAGE_TAGS: Record<string, string | undefined> = { en: 'en-GB', pt: 'pt-BR' };

export function getDefaultRegionalFormat(language: string): RegionalFormat {
  return { languageTag: DEFAULT_LANGUAGE_TAGS[language] ?? language };
}

function findLanguage(languageTag: string): Language | undefined {
  const [languageCode] = languageTag.split('-');
  return LANGUAGES.find((language) => language === languageCode);
}

/** A phone's region can set separators that differ from its language's, as in English in Germany. */
export function resolveLocale(
  languageSetting: Settings['language'],
  { languageTags, separators }: SystemLocale,
): { language: Language; regionalFormat: RegionalFormat } {
  const followsSystem = languageSetting === 'system';
  const language = followsSystem
    ? (languageTags.map(findLanguage).find(Boolean) ?? 'en')
    : languageSetting;
  const languageTag =
    languageTags.find((tag) => findLanguage(tag) === language) ??
    getDefaultRegionalFormat(language).languageTag;
  return {
    language,
    regionalFormat: followsSystem ? { languageTag, separators } : { languageTag },
  };
}
