import { buildMarker, buildShape, PLOT_A } from '../../test/seed';
import { DRAFT } from '../../test/storage/support';
import { isDraft, isMarker, isShape } from './featureGuards';

describe.each([
  ['isShape', isShape, buildShape()],
  ['isMarker', isMarker, buildMarker()],
  ['isDraft', isDraft, DRAFT],
])('%s', (_name, guard, value) => {
  test('accepts a valid value', () => {
    expect(guard(value)).toBe(true);
  });

  test.each(Object.keys(value))('rejects a value without %s', (field) => {
    expect(guard({ ...value, [field]: undefined })).toBe(false);
  });
});

test.each([
  { lat: 90.1 },
  { lat: NaN },
  { lng: Infinity },
  { lng: '14' },
  { color: 'red' },
  { icon: 'toString' },
])('isMarker rejects %p', (fields) => {
  expect(isMarker(buildMarker(fields))).toBe(false);
});

test.each([
  ['a polygon of two points', { points: PLOT_A.slice(2) }],
  ['a null point', { points: [...PLOT_A, null] }],
  ['an empty hole', { holes: [[]] }],
  ['a negative area', { areaM2: -1 }],
  ['an unknown unit', { displayUnit: 'rood' }],
])('isShape rejects %s', (_title, fields) => {
  expect(isShape({ ...buildShape(), ...fields })).toBe(false);
});

test.each([
  ['no segments', []],
  ['a segment without points', [{ ...DRAFT.segments[0], points: [] }]],
])('isDraft rejects a draft with %s', (_title, segments) => {
  expect(isDraft({ ...DRAFT, segments })).toBe(false);
});
