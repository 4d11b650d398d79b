import { createContext, useContext } from 'react';
import type { Language } from '../model/settings';

export const LanguageContext = createContext<Language>('en');

/** Returns the language on screen, with the `system` setting resolved. */
export function useLanguage(): Language {
  return useContext(LanguageContext);
}
