import { nativeModules } from '../../test/native/nativeModules';
import { localeService } from './locale';

const { getLocales, getNumberFormatSettings } = nativeModules.RNLocalize;

test('language tags keep the order of preference', () => {
  getLocales.mockReturnValueOnce([{ languageTag: 'sl-SI' }, { languageTag: 'de-AT' }]);
  expect(localeService.getLanguageTags()).toEqual(['sl-SI', 'de-AT']);
});

test('number separators follow the region setting', () => {
  getNumberFormatSettings.mockReturnValueOnce({ decimalSeparator: ',', groupingSeparator: '.' });
  expect(localeService.getNumberSeparators()).toEqual({ decimal: ',', grouping: '.' });
});
