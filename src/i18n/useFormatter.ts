import { createContext, useContext } from 'react';
import type { Formatter } from './formatter';

export const FormatterContext = createContext<Formatter | null>(null);

/** The result keeps its identity until the locale changes. */
export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) {
    throw new Error('useFormatter must be called inside LocaleProvider.');
  }
  return formatter;
}
