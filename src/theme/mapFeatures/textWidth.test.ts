import { createFakeGraphics } from '../../../test/fakes/graphics';
import { measureTextWidth } from '../../imageExport/text';
import { estimateTextWidth } from './textWidth';

const FONT = { weight: 'semiBold', size: 12, color: '#000000' };

it.each([
  'North field',
  'Orchard',
  'WWW MMM',
  'Größere Wiese',
  '1,111 ft²',
  '40 848 m²',
  '< 0.01 km²',
  'Северное поле',
  'Ґанок і ЩЕДРИК',
  'Čebelnjak',
  '北の畑 🌾',
])('overestimates the width of %j by less than a quarter', async (text) => {
  const actualWidth = measureTextWidth(await createFakeGraphics().loadGraphics(), {
    text,
    font: FONT,
  });

  const ratio = estimateTextWidth(text, FONT.size) / actualWidth;

  expect(ratio).toBeGreaterThanOrEqual(1);
  expect(ratio).toBeLessThan(1.25);
});
