import fc from 'fast-check';
import {
  createNumberArbitrary,
  createPath,
  createRectangle,
  expectWithinRatio,
  getArea,
  plotArbitrary,
  SEEDED,
  sumAreas,
} from '../../test/geometry';
import { PLOT_A } from '../../test/seed';
import { computePerimeter } from './length';
import { hasSelfIntersection } from './selfIntersection';
import { splitPolygon } from './splitPolygon';

const PLOT = { points: PLOT_A, holes: [] };
const NORTHWARDS = [
  { lat: 45.9999, lng: 14.0004 },
  { lat: 46.0011, lng: 14.0004 },
];
const SQUARE = { points: createRectangle(0, 0, 100, 100), holes: [] };
const SQUARE_WITH_POND = { ...SQUARE, holes: [createRectangle(40, 40, 60, 60)] };
const U_SHAPE = {
  points: createPath([
    [0, 0],
    [90, 0],
    [90, 100],
    [60, 100],
    [60, 20],
    [30, 20],
    [30, 100],
    [0, 100],
  ]),
  holes: [],
};

const splitByOffsets = (polygon, offsets) =>
  splitPolygon(polygon, { method: 'line', line: createPath(offsets) });

function expectAreas(pieces, expectedAreasM2) {
  expect(pieces.map(getArea)).toEqual(expectedAreasM2.map((areaM2) => expect.closeTo(areaM2, 2)));
}

/** Checks that `pieces` are valid shapes that together have the area and vertices of `polygon`. */
function expectPartition(pieces, polygon) {
  const listVertices = ({ points, holes }) => [points, ...holes].flat();
  const vertices = new Set(pieces.flatMap(listVertices));
  expectWithinRatio(sumAreas(pieces), getArea(polygon), 1e-6);
  expect(listVertices(polygon).filter((vertex) => !vertices.has(vertex))).toEqual([]);
  expect(pieces.filter(({ points }) => hasSelfIntersection(points))).toEqual([]);
}

describe('along a line', () => {
  test('divides Plot A at longitude 14.0004', () => {
    expectAreas(splitPolygon(PLOT, { method: 'line', line: NORTHWARDS }), [5_153.35, 3_435.57]);
  });

  test('cuts with a line that ends on the outline', () => {
    const line = [
      { lat: 46, lng: 14.0004 },
      { lat: 46.001, lng: 14.0004 },
    ];
    expectAreas(splitPolygon(PLOT, { method: 'line', line }), [5_153.35, 3_435.57]);
  });

  test('cuts from corner to corner into two triangles', () => {
    const pieces = splitPolygon(PLOT, { method: 'line', line: [PLOT_A[0], PLOT_A[2]] });
    expect(pieces.map(({ points }) => points.length)).toEqual([3, 3]);
  });

  test('ends at a concave corner without a spike', () => {
    const line = [...createPath([[-10, 33]]), U_SHAPE.points[5]];
    expectPartition(splitPolygon(U_SHAPE, { method: 'line', line }), U_SHAPE);
  });

  test('follows a bend', () => {
    expectAreas(
      splitByOffsets(SQUARE, [
        [30, -10],
        [30, 40],
        [110, 40],
      ]),
      [7_200, 2_800],
    );
  });

  test('gives neighbours the same vertices along the cut', () => {
    const [first, second] = splitByOffsets(SQUARE, [
      [30, -10],
      [35, 40],
      [110, 45],
    ]);
    const sharedVertices = first.points.filter((a) =>
      second.points.some((b) => a.lat === b.lat && a.lng === b.lng),
    );
    expect(sharedVertices).toHaveLength(3);
  });

  test('cuts off both arms of a concave plot', () => {
    expectAreas(
      splitByOffsets(U_SHAPE, [
        [-10, 50],
        [100, 50],
      ]),
      [3_600, 1_500, 1_500],
    );
  });

  test('leaves an arm that the line only enters without a slit', () => {
    const [rest] = splitByOffsets(U_SHAPE, [
      [-10, 50],
      [75, 50],
    ]);
    expect(computePerimeter(rest.points)).toBeCloseTo(440, 2);
  });

  test('cuts through a hole', () => {
    expectAreas(
      splitByOffsets(SQUARE_WITH_POND, [
        [45, -10],
        [45, 110],
      ]),
      [5_200, 4_400],
    );
  });

  test('keeps a hole in which the line ends', () => {
    const [rest] = splitByOffsets(SQUARE_WITH_POND, [
      [10, -10],
      [10, 110],
      [50, 110],
      [50, 50],
    ]);
    expect(rest.holes).toHaveLength(1);
    expect(computePerimeter(rest.points)).toBeCloseTo(380, 2);
  });

  test.each([
    [
      'misses',
      [
        [150, -10],
        [150, 110],
      ],
    ],
    [
      'stops inside',
      [
        [20, -10],
        [20, 90],
      ],
    ],
    [
      'stops in a hole',
      [
        [50, -10],
        [50, 50],
      ],
    ],
    [
      'lies inside',
      [
        [20, 10],
        [20, 90],
      ],
    ],
    [
      'runs along a side',
      [
        [0, -10],
        [0, 110],
      ],
    ],
    [
      'has no length',
      [
        [20, 20],
        [20, 20],
      ],
    ],
  ])('is null for a line that %s', (_, offsets) => {
    expect(splitByOffsets(SQUARE_WITH_POND, offsets)).toBeNull();
  });

  test('partitions any plot', () => {
    const coordinate = createNumberArbitrary(-1, 1);
    const bends = fc.array(fc.tuple(coordinate, coordinate), { maxLength: 6 });
    fc.assert(
      fc.property(plotArbitrary, bends, ({ origin, sizeM, polygon }, offsets) => {
        const path = [[-1.5, 0.1], [0, 0.22], ...offsets, [1.5, -0.1]];
        const line = createPath(
          path.map(([x, y]) => [x * sizeM, y * sizeM]),
          origin,
        );
        expectPartition(splitPolygon(polygon, { method: 'line', line }), polygon);
      }),
      SEEDED,
    );
  });
});

const directedPlotArbitrary = fc
  .tuple(plotArbitrary, createNumberArbitrary(0, 2 * Math.PI))
  .map(([{ origin, sizeM, polygon }, angle]) => ({
    polygon,
    direction: createPath(
      [
        [0, 0],
        [sizeM * Math.cos(angle), sizeM * Math.sin(angle)],
      ],
      origin,
    ),
  }));

/** Checks that the first few of `pieces` add up to `areaM2`. */
function expectLeadingArea(pieces, areaM2) {
  let sumM2 = 0;
  const errors = pieces.map((piece) => Math.abs((sumM2 += getArea(piece)) / areaM2 - 1));
  expect(Math.min(...errors)).toBeLessThan(1e-6);
}

describe('into equal shares', () => {
  test('divides Plot A into three', () => {
    const pieces = splitPolygon(PLOT, {
      method: 'equalShares',
      direction: NORTHWARDS,
      shareCount: 3,
    });
    expectAreas(pieces, [2_862.97, 2_862.97, 2_862.97]);
  });

  test('makes each piece of a disconnected share a polygon', () => {
    const direction = createPath([
      [100, 0],
      [0, 0],
    ]);
    const pieces = splitPolygon(U_SHAPE, { method: 'equalShares', direction, shareCount: 2 });
    expectAreas(pieces, [3_300, 1_650, 1_650]);
  });

  test('is null without a direction', () => {
    const direction = [PLOT_A[0], PLOT_A[0]];
    expect(splitPolygon(PLOT, { method: 'equalShares', direction, shareCount: 2 })).toBeNull();
  });

  test('partitions any plot equally', () => {
    fc.assert(
      fc.property(
        directedPlotArbitrary,
        fc.integer({ min: 2, max: 10 }),
        ({ polygon, direction }, shareCount) => {
          const pieces = splitPolygon(polygon, { method: 'equalShares', direction, shareCount });
          expectPartition(pieces, polygon);
          for (let count = 1; count < shareCount; count++) {
            expectLeadingArea(pieces, (getArea(polygon) * count) / shareCount);
          }
        },
      ),
      SEEDED,
    );
  });
});

describe('by a target area', () => {
  const cutOff = (areaM2, direction = NORTHWARDS) =>
    splitPolygon(PLOT, { method: 'targetArea', direction, areaM2 });

  test('cuts from the left of the direction', () => {
    expect(cutOff(1_000)[0].points).toContain(PLOT_A[0]);
    expect(cutOff(1_000, [...NORTHWARDS].reverse())[0].points).toContain(PLOT_A[1]);
  });

  test('cuts off 1 m² of Plot A', () => {
    expectWithinRatio(getArea(cutOff(1)[0]), 1, 1e-4);
  });

  test.each([0, -5, 8_589, NaN])('is null for %d m²', (areaM2) => {
    expect(cutOff(areaM2)).toBeNull();
  });

  test('cuts any share off any plot', () => {
    fc.assert(
      fc.property(
        directedPlotArbitrary,
        createNumberArbitrary(0.001, 0.999),
        ({ polygon, direction }, share) => {
          const areaM2 = getArea(polygon) * share;
          const pieces = splitPolygon(polygon, { method: 'targetArea', direction, areaM2 });
          expectPartition(pieces, polygon);
          expectLeadingArea(pieces, areaM2);
        },
      ),
      SEEDED,
    );
  });
});
