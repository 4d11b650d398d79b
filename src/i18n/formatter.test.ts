import { LANGUAGES } from '../model/settings';
import { createI18n } from './createI18n';
import { createFormatter } from './formatter';

function buildFormatter(language = 'en', regionalFormat = undefined) {
  return createFormatter(createI18n(language, regionalFormat), regionalFormat);
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  [0, '0.00'],
  [0.004, '< 0.01'],
  [0.006, '0.01'],
  [9.994, '9.99'],
  [9.999, '10.0'],
  [376.87, '376.9'],
  [999.94, '999.9'],
  [999.96, '1,000'],
  [8_588.92, '8,589'],
])('%d shows as %s', (baseValue, expected) => {
  expect(buildFormatter().formatValue({ baseValue, unit: 'm' })).toBe(expected);
});

test.each([
  ['m2', '10,000 m²'],
  ['ha', '1.00 ha'],
  ['daa', '10.0 daa'],
  ['acre', '2.47 acre'],
  ['km2', '0.01 km²'],
  ['ft2', '107,639 ft²'],
  ['km', '10.0 km'],
  ['ft', '32,808 ft'],
  ['mi', '6.21 mi'],
])('10,000 base units in %s show as %s', (unit, expected) => {
  expect(buildFormatter().formatQuantity({ baseValue: 10_000, unit })).toBe(expected);
});

test('the number and the unit symbol follow the language', () => {
  expect(buildFormatter('ru').formatQuantity({ baseValue: 28_412, unit: 'ha' })).toBe('2,84 га');
});

describe("the region's separators", () => {
  const formatter = buildFormatter('en', {
    languageTag: 'en-US',
    separators: { decimal: ',', grouping: '.' },
  });

  test('replace the decimal separator of the language', () => {
    expect(formatter.formatValue({ baseValue: 2.5, unit: 'm' })).toBe('2,50');
  });

  test('replace the grouping separator of the language', () => {
    expect(formatter.formatInteger(1_234_567)).toBe('1.234.567');
  });
});

test('formatting again constructs no Intl formatter', () => {
  const formatter = buildFormatter();
  formatter.formatValue({ baseValue: 1, unit: 'm' });
  const constructorSpy = jest.spyOn(Intl, 'NumberFormat');

  formatter.formatValue({ baseValue: 2, unit: 'm' });

  expect(constructorSpy).not.toHaveBeenCalled();
});

test.each([
  ['en', '30%'],
  ['de', '30\u00A0%'],
])('a percentage in %s is %s', (language, expected) => {
  expect(buildFormatter(language).formatPercent(0.3)).toBe(expected);
});

test.each([
  ['en', new Date(2027, 2, 1, 0, 1), 'Edited today'],
  ['en', new Date(2027, 1, 28, 23, 59), 'Edited yesterday'],
  ['en', new Date(2027, 0, 4), 'Edited 4 Jan'],
  ['en', new Date(2026, 2, 1), 'Edited 1 Mar 2026'],
  ['ja', new Date(2027, 0, 4), '1月4日に編集'],
])('on 1 March 2027, %s shows %p as %s', (language, date, expected) => {
  jest.useFakeTimers({ now: new Date(2027, 2, 1, 0, 5) });

  expect(buildFormatter(language).formatEditedDate(date.toISOString())).toBe(expected);
});

describe('parseDecimal', () => {
  test.each([
    ['en', '1,250.5', 1_250.5],
    ['en', '1,250', 1_250],
    ['en', '1,5', 1.5],
    ['de', '1.250,5', 1_250.5],
    ['de', '1,250', 1.25],
    ['de', '1.5', 1.5],
    ['de', '0.125', 0.125],
    ['fr', ' 1 250,5 ', 1_250.5],
    ['ja', '１２．５', 12.5],
  ])('%s reads %s as %d', (language, text, expected) => {
    expect(buildFormatter(language).parseDecimal(text)).toBe(expected);
  });

  test.each(['', '.', '-1', '1e3', '1.2.3', '2 ha'])('rejects %p', (text) => {
    expect(buildFormatter().parseDecimal(text)).toBeNull();
  });

  test.each(LANGUAGES)('reads the numbers that %s shows', (language) => {
    const { formatValue, parseDecimal } = buildFormatter(language);
    const values = [0.25, 12.5, 1_234, 1_234_567];

    expect(values.map((baseValue) => parseDecimal(formatValue({ baseValue, unit: 'm' })))).toEqual(
      values,
    );
  });
});
