import type { NumberSeparators, RegionalFormat } from './locale';

interface NumberFormat {
  format(value: number, fractionDigitCount: number): string;
  /** Returns null unless all of `text` is one non-negative number. */
  parse(text: string): number | null;
}

/** Hermes on iOS has no `formatToParts`, so the separators are read from a sample. */
function readSeparators(oneDigitFormat: Intl.NumberFormat): NumberSeparators {
  const symbols = oneDigitFormat.format(1_000_000.5).replace(/\d/g, '');
  return { grouping: symbols.slice(0, -1).charAt(0), decimal: symbols.slice(-1) };
}

/**
 * Accepts a point or a comma as the decimal separator in every region, because keypads differ.
 * The region's `grouping` separator counts as one only between valid groups of digits.
 */
function parseNumber(text: string, { grouping }: NumberSeparators): number | null {
  let digits = text.normalize('NFKC').replace(/[\s'’]/g, '');
  if (grouping === '.' || grouping === ',') {
    const groupedPattern = new RegExp(
      `^[1-9]\\d{0,2}([${grouping}]\\d{2,3})*[${grouping}]\\d{3}(\\D\\d*)?$`,
    );
    if (groupedPattern.test(digits)) {
      digits = digits.split(grouping).join('');
    }
  }
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(digits) ? Number(digits.replace(',', '.')) : null;
}

export function createNumberFormat({ languageTag, separators }: RegionalFormat): NumberFormat {
  // Constructing an Intl formatter is slow on Android, so each is built once, on first use.
  const intlFormats: Intl.NumberFormat[] = [];
  const getIntlFormat = (fractionDigitCount: number) =>
    (intlFormats[fractionDigitCount] ??= new Intl.NumberFormat(languageTag, {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    }));

  let languageSeparators: NumberSeparators | undefined;
  const getLanguageSeparators = () => (languageSeparators ??= readSeparators(getIntlFormat(1)));

  return {
    format(value, fractionDigitCount) {
      const text = getIntlFormat(fractionDigitCount).format(value);
      if (!separators) {
        return text;
      }
      const { decimal } = getLanguageSeparators();
      return text.replace(/[^\d−-]/g, (symbol) =>
        symbol === decimal ? separators.decimal : separators.grouping,
      );
    },
    parse: (text) => parseNumber(text, separators ?? getLanguageSeparators()),
  };
}
