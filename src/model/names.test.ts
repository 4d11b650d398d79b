import { normalizeName, truncateText } from './names';

describe('truncateText', () => {
  test('counts code points, not UTF-16 units', () => {
    expect(truncateText('🌾🌾🌾🌾', 3)).toBe('🌾🌾🌾');
  });

  test.each([
    ['a joined emoji', '👨‍👩‍👧'],
    ['a flag', '🇸🇮'],
    ['a flag made of tags', '🏴󠁧󠁢󠁷󠁬󠁳󠁿'],
    ['an emoji with a skin tone', '👍🏽'],
    ['a keycap', '1️⃣'],
    ['a letter with a combining accent', 'c\u030C'],
  ])('keeps or drops %s whole', (_title, grapheme) => {
    const codePointCount = Array.from(grapheme).length;

    expect(truncateText(`a${grapheme}b`, codePointCount)).toBe('a');
    expect(truncateText(`a${grapheme}b`, codePointCount + 1)).toBe(`a${grapheme}`);
  });

  test('cuts between two flags', () => {
    expect(truncateText('🇸🇮🇺🇦', 3)).toBe('🇸🇮');
  });

  test('keeps line breaks', () => {
    expect(truncateText('a\nbc', 3)).toBe('a\nb');
  });
});

describe('normalizeName', () => {
  test('returns the fallback for whitespace', () => {
    expect(normalizeName(' \t\u3000\n', 10, 'Untitled')).toBe('Untitled');
  });

  test('joins lines with a space', () => {
    expect(normalizeName('North\r\nfield', 20)).toBe('North field');
  });

  test('trims before and after truncating', () => {
    expect(normalizeName('  North field', 6)).toBe('North');
  });
});
