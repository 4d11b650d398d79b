import { PALETTE } from '../model/palette';
import { applyOpacity, getGlyphColor } from './color';

test.each([
  [0, '#E5484D00'],
  [0.3, '#E5484D4D'],
  [1, '#E5484DFF'],
])('opacity %d gives %s', (opacity, expected) => {
  expect(applyOpacity('#E5484D', opacity)).toBe(expected);
});

test('only yellow and white get a dark glyph', () => {
  const names = Object.keys(PALETTE).filter(
    (name) => getGlyphColor(PALETTE[name]) !== PALETTE.white,
  );

  expect(names).toEqual(['yellow', 'white']);
});
