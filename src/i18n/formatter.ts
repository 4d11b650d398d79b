import type { i18n } from 'i18next';
import type { Quantity } from '../model/quantity';
import { convertToUnit, type Unit } from '../model/units';
import { getDefaultRegionalFormat } from './locale';
import { createNumberFormat } from './numberFormat';

export interface Formatter {
  /** "2.84" */
  formatValue(quantity: Quantity): string;
  /** "2.84 ha" */
  formatQuantity(quantity: Quantity): string;
  /** "ha" */
  getUnitSymbol(unit: Unit): string;
  /** "Hectares" */
  getUnitName(unit: Unit): string;
  formatInteger(value: number): string;
  /** 0.3 gives "30%". */
  formatPercent(fraction: number): string;
  /** "Edited today", "Edited 4 Jan" or "Edited 4 Jan 2020". */
  formatEditedDate(isoDate: string): string;
  /** Returns null unless all of `text` is one non-negative number. */
  parseDecimal(text: string): number | null;
}

const SMALLEST_SHOWN_VALUE = 0.01;

/** The thresholds apply to the rounded value, so 9.999 shows as 10.0 and not as 10.00. */
function getFractionDigitCount(value: number): number {
  if (Number(value.toFixed(2)) < 10) {
    return 2;
  }
  return Number(value.toFixed(1)) < 1_000 ? 1 : 0;
}

export function createFormatter(
  { t, language }: i18n,
  regionalFormat = getDefaultRegionalFormat(language),
): Formatter {
  const numberFormat = createNumberFormat(regionalFormat);
  const unitSymbols: Partial<Record<Unit, string>> = {};
  const dateFormats: { withYear?: Intl.DateTimeFormat; withoutYear?: Intl.DateTimeFormat } = {};

  function formatValue({ baseValue, unit }: Quantity): string {
    const value = convertToUnit(baseValue, unit);
    const fractionDigitCount = getFractionDigitCount(value);
    // Rounded here, because the platforms' Intl implementations break ties differently.
    const roundedValue = Number(value.toFixed(fractionDigitCount));
    return roundedValue === 0 && value > 0
      ? `< ${numberFormat.format(SMALLEST_SHOWN_VALUE, fractionDigitCount)}`
      : numberFormat.format(roundedValue, fractionDigitCount);
  }

  function getUnitSymbol(unit: Unit): string {
    return (unitSymbols[unit] ??= t(`common.unitSymbols.${unit}`));
  }

  function formatInteger(value: number): string {
    return numberFormat.format(Math.round(value), 0);
  }

  function formatDate(date: Date, includesYear: boolean): string {
    const dateFormat = (dateFormats[includesYear ? 'withYear' : 'withoutYear'] ??=
      new Intl.DateTimeFormat(regionalFormat.languageTag, {
        day: 'numeric',
        month: 'short',
        year: includesYear ? 'numeric' : undefined,
      }));
    return dateFormat.format(date);
  }

  function formatEditedDate(isoDate: string): string {
    const date = new Date(isoDate);
    const today = new Date();
    const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
    switch (date.toDateString()) {
      case today.toDateString():
        return t('common.editedToday');
      case yesterday.toDateString():
        return t('common.editedYesterday');
      default:
        return t('common.editedOn', {
          date: formatDate(date, date.getFullYear() !== today.getFullYear()),
        });
    }
  }

  return {
    formatValue,
    formatQuantity: (quantity) => `${formatValue(quantity)} ${getUnitSymbol(quantity.unit)}`,
    getUnitSymbol,
    getUnitName: (unit) => t(`common.unitNames.${unit}`),
    formatInteger,
    formatPercent: (fraction) => t('common.percent', { value: formatInteger(fraction * 100) }),
    formatEditedDate,
    parseDecimal: numberFormat.parse,
  };
}
