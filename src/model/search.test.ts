import { normalizeSearchText } from './search';

test.each([
  [' North FIELD ', 'north field'],
  ['Café', 'cafe'],
  ['Šmarješke', 'smarjeske'],
  ['Straße', 'STRASSE'],
  ['Ёлки', 'елки'],
  ['Đurđevo', 'durdevo'],
  ['L’étang', "l'etang"],
  ['ｶﾌｪ１', 'カフェ1'],
])('%s matches %s', (text, query) => {
  expect(normalizeSearchText(text)).toBe(normalizeSearchText(query));
});

test('Japanese voicing marks are not accents', () => {
  expect(normalizeSearchText('バス')).not.toBe(normalizeSearchText('パス'));
});
