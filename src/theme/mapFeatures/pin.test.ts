import { createFakeGraphics } from '../../../test/fakes/graphics';
import { MARKER_ICONS } from '../../model/marker';
import { PALETTE } from '../../model/palette';
import { createClusterDrawing } from './cluster';
import { createPinDrawing } from './pin';

/** Returns the smallest distance from a path of `drawing`, with its stroke, to the drawing's edge. */
async function measureMargin({ size, layers }) {
  const { skia } = await createFakeGraphics().loadGraphics();
  const margins = layers
    .filter(({ type }) => type === 'path')
    .flatMap(({ path, stroke, transform = { x: 0, y: 0, scale: 1 } }) => {
      const { x, y, width, height } = skia.Path.MakeFromSVGString(path).computeTightBounds();
      const halfStroke = (stroke?.width ?? 0) / 2;
      return [
        transform.x + (x - halfStroke) * transform.scale,
        transform.y + (y - halfStroke) * transform.scale,
        size.width - transform.x - (x + width + halfStroke) * transform.scale,
        size.height - transform.y - (y + height + halfStroke) * transform.scale,
      ];
    });
  return Math.min(...margins);
}

it.each(MARKER_ICONS)('keeps the %s pin inside its bitmap', async (icon) => {
  expect(await measureMargin(createPinDrawing({ color: PALETTE.red, icon }))).toBeGreaterThan(0);
});

it('keeps a cluster inside its bitmap', async () => {
  expect(await measureMargin(createClusterDrawing(48))).toBeCloseTo(0);
});

it('gives each icon its own glyph', () => {
  const paths = MARKER_ICONS.map(
    (icon) => createPinDrawing({ color: PALETTE.red, icon }).layers.at(-1).path,
  );

  expect(new Set(paths).size).toBe(MARKER_ICONS.length);
});
