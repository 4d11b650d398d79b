import { buildShape, PLOT_A } from '../../test/seed';
import { createI18n } from '../i18n/createI18n';
import { createFormatter } from '../i18n/formatter';
import { createLegendContent } from './legendContent';

const MAX_ROW_COUNT = 4;

/** Returns a copy of Plot A that overlaps no copy with another `index`. */
const buildPlot = (index, fields = {}) =>
  buildShape({
    name: `Plot ${index}`,
    points: PLOT_A.map(({ lat, lng }) => ({ lat, lng: lng + index * 0.002 })),
    ...fields,
  });

const buildPlots = (count) => Array.from({ length: count }, (_, index) => buildPlot(index));

const buildLine = () => buildShape({ kind: 'polyline', points: PLOT_A.slice(1, 3) });

function getRows(shapes, { language = 'en', areaUnit = 'm2' } = {}) {
  const i18n = createI18n(language);
  const localization = {
    units: { areaUnit, lengthUnit: 'm' },
    formatter: createFormatter(i18n),
    t: i18n.t,
  };
  const { shapeRows, sumRows } = createLegendContent('Farm', shapes, MAX_ROW_COUNT, localization);
  return [...shapeRows, ...sumRows].map(({ label, value }) =>
    (value ? `${label}: ${value}` : label).replace(/\s/g, ' '),
  );
}

it('lists each shape with its measurement, and sums the areas', () => {
  expect(getRows([...buildPlots(2), buildLine()])).toEqual([
    'Plot 0: 8,589 m²',
    'Plot 1: 8,589 m²',
    'Line: 111.2 m',
    'Sum of areas: 17,178 m²',
  ]);
});

it('lists a full table without shortening it', () => {
  expect(getRows(buildPlots(MAX_ROW_COUNT))).toContain('Plot 3: 8,589 m²');
});

it('shortens a long list, and still sums all of it', () => {
  expect(getRows(buildPlots(10)).slice(2)).toEqual([
    'Plot 2: 8,589 m²',
    'and 7 more',
    'Sum of areas: 85,889 m²',
  ]);
});

it('gives the length of a single line that the list leaves out', () => {
  expect(getRows([...buildPlots(5), buildLine()])).toContain('Sum of lengths: 111.2 m');
});

it('says when the sum counts ground twice', () => {
  expect(getRows([buildPlot(0), buildPlot(0)])).toContain('Some areas overlap');
});

it('sums in the unit that all the shapes are shown in', () => {
  const shapes = [buildPlot(0, { displayUnit: 'ha' }), buildPlot(1, { displayUnit: 'ha' })];

  expect(getRows(shapes)).toContain('Sum of areas: 1.72 ha');
});

it('sums in the default unit when the units of the shapes differ', () => {
  expect(getRows([buildPlot(0, { displayUnit: 'ha' }), buildPlot(1)])).toContain(
    'Sum of areas: 17,178 m²',
  );
});

it('follows the language and the default unit', () => {
  expect(getRows(buildPlots(2), { language: 'de', areaUnit: 'ha' })).toContain(
    'Summe der Flächen: 1,72 ha',
  );
});
