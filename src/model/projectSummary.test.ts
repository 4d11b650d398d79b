import { buildMarker, buildShape, PLOT_A } from '../../test/seed';
import { buildRing } from '../../test/storage/support';
import { createThumbnail, sumMeasurements } from './projectSummary';

test('sumMeasurements adds the areas of polygons and the lengths of polylines only', () => {
  const polygon = buildShape({ areaM2: 100, lengthM: 40 });
  const polyline = buildShape({ kind: 'polyline', lengthM: 7 });

  expect(sumMeasurements([polygon, polygon, polyline])).toEqual({ areaSumM2: 200, lengthSumM: 7 });
});

describe('createThumbnail', () => {
  test('keeps the corners of a simple shape', () => {
    expect(createThumbnail([buildShape()], []).shapes[0].points).toEqual(PLOT_A);
  });

  test('keeps both ends of a long line', () => {
    const points = [PLOT_A[0], ...buildRing(1_000), PLOT_A[1]];

    const [outline] = createThumbnail([buildShape({ kind: 'polyline', points })], []).shapes;

    expect([outline.points[0], outline.points.at(-1)]).toEqual([PLOT_A[0], PLOT_A[1]]);
  });

  test('reads a bounded number of features and points', () => {
    function* repeatForever(feature) {
      while (true) {
        yield feature;
      }
    }
    const shape = buildShape({ points: buildRing(2_000) });

    const { shapes, markers } = createThumbnail(repeatForever(shape), repeatForever(buildMarker()));

    expect(shapes.flatMap(({ points }) => points)).toHaveLength(128);
    expect(markers).toHaveLength(16);
  });
});
