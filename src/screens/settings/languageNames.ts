import type { Language } from '../../model/settings';

/** Never translated, so that anyone can find their language from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  ru: 'Русский',
  pt: 'Português',
  it: 'Italiano',
  ja: '日本語',
  sl: 'Slovenščina',
  uk: 'Українська',
};
