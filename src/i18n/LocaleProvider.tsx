import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Settings } from '../model/settings';
import { createI18n } from './createI18n';
import { createFormatter } from './formatter';
import { resolveLocale } from './locale';
import { FormatterContext } from './useFormatter';
import { LanguageContext } from './useLanguage';
import { useSystemLocale } from './useSystemLocale';

interface LocaleProviderProps {
  languageSetting: Settings['language'];
  children: ReactNode;
}

export function LocaleProvider({ languageSetting, children }: LocaleProviderProps) {
  const systemLocale = useSystemLocale();
  const { language, i18n, formatter } = useMemo(() => {
    const { language, regionalFormat } = resolveLocale(languageSetting, systemLocale);
    const i18n = createI18n(language, regionalFormat);
    return { language, i18n, formatter: createFormatter(i18n, regionalFormat) };
  }, [languageSetting, systemLocale]);

  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={language}>
        <FormatterContext value={formatter}>{children}</FormatterContext>
      </LanguageContext>
    </I18nextProvider>
  );
}
