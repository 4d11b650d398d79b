/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const ASCII_PATTERN = /^[ -~]*$/;

/** Removes case, accents, width variants and surrounding whitespace. Apply it to query and text. */
export function normalizeSearchText(text: string): string {
  // `normalize` is a slow platform call on Hermes, and ASCII does not need it.
  if (ASCII_PATTERN.test(text)) {
    return text.trim().toLowerCase();
  }
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase()
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter]);
}
