import { getLocales, getNumberFormatSettings } from 'react-native-localize';
import type { LocaleService } from '../services/device';

export const localeService: LocaleService = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getNumberSeparators() {
    const { decimalSeparator, groupingSeparator } = getNumberFormatSettings();
    return { decimal: decimalSeparator, grouping: groupingSeparator };
  },
};
