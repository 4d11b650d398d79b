import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { LocaleService } from '../services/device';
import { useServices } from '../services/services';
import type { SystemLocale } from './locale';

function readSystemLocale(locale: LocaleService): SystemLocale {
  return { languageTags: locale.getLanguageTags(), separators: locale.getNumberSeparators() };
}

/** The system sends no event for a locale change, so it is read again on each return to the app. */
export function useSystemLocale(): SystemLocale {
  const { locale } = useServices();
  const [systemLocale, setSystemLocale] = useState(() => readSystemLocale(locale));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        const next = readSystemLocale(locale);
        setSystemLocale((previous) =>
          JSON.stringify(previous) === JSON.stringify(next) ? previous : next,
        );
      }
    });
    return () => subscription.remove();
  }, [locale]);

  return systemLocale;
}
