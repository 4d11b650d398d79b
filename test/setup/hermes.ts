// Node has these APIs and Hermes does not, so code that uses one must fail here as on a phone.
// A test that needs one for its own work imports it from a `node:` module.
const MISSING_APIS = [
  [globalThis, ['TextDecoder', 'structuredClone', 'crypto']],
  [
    Intl,
    ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter', 'DisplayNames'],
  ],
  [Intl.NumberFormat.prototype, ['formatToParts']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
];

for (const [owner, names] of MISSING_APIS) {
  for (const name of names) {
    delete owner[name];
  }
}
