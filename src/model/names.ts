/** A flag, or a character with its combining marks, emoji modifiers, tags and joined characters. */
const GRAPHEME_PATTERN =
  /\p{Regional_Indicator}{2}|[^](?:\p{M}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D[^]?)*/gu;

const CONTROL_CHARACTERS_PATTERN = /[\p{Cc}\u2028\u2029]+/gu;

/** Shortens `text` to at most `maxLength` code points, at a grapheme boundary. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  // A code point is at most two UTF-16 units, and one more shows whether a grapheme continues.
  const graphemes = text.slice(0, 2 * (maxLength + 2)).match(GRAPHEME_PATTERN) ?? [];
  let truncatedText = '';
  let codePointCount = 0;
  for (const grapheme of graphemes) {
    codePointCount += Array.from(grapheme).length;
    if (codePointCount > maxLength) {
      break;
    }
    truncatedText += grapheme;
  }
  return truncatedText;
}

/** Returns `text` as one trimmed line of at most `maxLength` code points, or `fallback` if blank. */
export function normalizeName(text: string, maxLength: number, fallback = ''): string {
  const line = text.replace(CONTROL_CHARACTERS_PATTERN, ' ').trim();
  return truncateText(line, maxLength).trimEnd() || fallback;
}
