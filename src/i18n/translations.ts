import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { ja } from './locales/ja';
import { pt } from './locales/pt';
import { ru } from './locales/ru';
import { sl } from './locales/sl';
import { uk } from './locales/uk';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Functions, so that Metro's inline requires evaluate only the language in use. */
export const TRANSLATION_LOADERS = {
  en: () => en,
  de: () => de,
  fr: () => fr,
  es: () => es,
  ru: () => ru,
  pt: () => pt,
  it: () => it,
  ja: () => ja,
  sl: () => sl,
  uk: () => uk,
};
