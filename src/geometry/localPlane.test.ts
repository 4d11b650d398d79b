import fc from 'fast-check';
import { createPath, originArbitrary, SEEDED } from '../../test/geometry';
import { computeDistance } from './length';
import { projectToLocalPlane } from './localPlane';

test('projects to metres east and north of the first point', () => {
  const [[, point]] = projectToLocalPlane([
    createPath([
      [0, 0],
      [30, 40],
    ]),
  ]).paths;
  expect(point).toEqual({ x: expect.closeTo(30, 4), y: expect.closeTo(40, 4) });
});

test('unprojects to the original positions, however far apart they are', () => {
  fc.assert(
    fc.property(fc.array(originArbitrary, { minLength: 1, maxLength: 6 }), (positions) => {
      // Both poles at once have no centre from which both are visible.
      const path = positions.filter(({ lat }) => lat > -90);
      const plane = projectToLocalPlane([path]);
      plane.paths[0].forEach((point, index) => {
        expect(computeDistance(plane.unproject(point), path[index])).toBeLessThan(0.001);
      });
    }),
    SEEDED,
  );
});
