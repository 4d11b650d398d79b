import { parseAngle } from './parseAngle';

test.each([
  ['46.05', 'lat', 46.05],
  [' -46,05 ', 'lat', -46.05],
  ['0', 'lat', 0],
  ['1e-5', 'lng', 0.00001],
  ['180', 'lng', 180],
  ['46.5°', 'lat', 46.5],
  ['46.5 s', 'lat', -46.5],
  ['W 14° 30.6′', 'lng', -14.51],
  ['46°30\'36,0"N', 'lat', 46.51],
  ['46:30:36', 'lat', 46.51],
  ['46 30 36', 'lat', 46.51],
  ["-0°30'", 'lng', -0.5],
])('reads %j as a %s of %d', (text, axis, expected) => {
  expect(parseAngle(text, axis)).toBeCloseTo(expected, 9);
});

test.each([
  ['', 'lat'],
  ['north', 'lat'],
  ['90.1', 'lat'],
  ['-181', 'lng'],
  ['0x10', 'lat'],
  ['14 E', 'lat'],
  ['14 O', 'lng'],
  ['-46 N', 'lat'],
  ['N 46 N', 'lat'],
  ["46°60'", 'lat'],
  ["46.5°30'", 'lat'],
])('rejects %j as a %s', (text, axis) => {
  expect(parseAngle(text, axis)).toBeNull();
});
