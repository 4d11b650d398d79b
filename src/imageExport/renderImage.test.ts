import { PNG } from 'pngjs';
import { decodePng } from '../../test/decodedImage';
import { createFakeGraphics } from '../../test/fakes/graphics';
import { buildMarker, buildShape } from '../../test/seed';
import { createViewport, unprojectFromScreen } from '../geometry/viewport';
import { createI18n } from '../i18n/createI18n';
import { createFormatter } from '../i18n/formatter';
import { PALETTE } from '../model/palette';
import { LIGHT_COLORS } from '../theme/tokens';
import { ATTRIBUTION_HEIGHT } from './baseMap';
import { getImageSize } from './imageRequest';
import { renderPng } from './renderImage';

const FRAME = { width: 320, height: 480, padding: { top: 0, bottom: 0 } };
const VIEWPORT = createViewport({ lat: 46, lng: 14, zoom: 17 }, FRAME);
const BACKGROUND = LIGHT_COLORS.background;

let graphics;

beforeAll(async () => {
  graphics = await createFakeGraphics().loadGraphics();
});

afterEach(() => jest.restoreAllMocks());

const unproject = (x, y, viewport = VIEWPORT) => unprojectFromScreen(viewport, { x, y });

const createRing = (left, top, right, bottom, viewport = VIEWPORT) =>
  [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ].map(([x, y]) => unproject(x, y, viewport));

const buildRedShape = (fields) =>
  buildShape({ fillColor: PALETTE.red, strokeColor: PALETTE.red, opacity: 1, ...fields });

function render({ shapes = [], markers = [], language = 'en', scale = 1, ...fields }) {
  const i18n = createI18n(language);
  const indexById = (features) => new Map(features.map((feature) => [feature.id, feature]));
  const request = {
    features: { shapes: indexById(shapes), markers: indexById(markers) },
    viewport: VIEWPORT,
    baseMap: null,
    legendTitle: null,
    units: { areaUnit: 'm2', lengthUnit: 'm' },
    formatter: createFormatter(i18n),
    t: i18n.t,
    ...fields,
  };
  return decodePng(renderPng(graphics, request, getImageSize(FRAME, 1, scale)));
}

/** Returns each text that was painted and whether it has glyph 0, the missing glyph. */
function recordTexts(options) {
  const builder = graphics.skia.ParagraphBuilder.Make({}, graphics.fontProvider);
  const addText = jest.spyOn(Object.getPrototypeOf(builder), 'addText');
  const paragraphPrototype = Object.getPrototypeOf(builder.build());
  const paint = paragraphPrototype.paint;
  const texts = [];
  jest.spyOn(paragraphPrototype, 'paint').mockImplementation(function (...parameters) {
    const glyphIds = this.ref
      .getShapedLines()
      .flatMap(({ runs }) => runs.flatMap(({ glyphs }) => [...glyphs]));
    texts.push({ text: addText.mock.lastCall[0], hasMissingGlyph: glyphIds.includes(0) });
    paint.apply(this, parameters);
  });
  render(options);
  return texts;
}

const getPaintedTexts = (options) => recordTexts(options).map(({ text }) => text);

function createBaseMap(getLevel) {
  const png = new PNG(FRAME);
  png.data.forEach((_, offset) => {
    png.data[offset] = offset % 4 === 3 ? 255 : getLevel(Math.floor(offset / 4) % FRAME.width);
  });
  return { pngBase64: PNG.sync.write(png).toString('base64'), isDark: false };
}

describe('shapes', () => {
  it.each([1, 3])('has one blended pixel on the edge of an outline at %i×', (scale) => {
    const shape = buildRedShape({
      points: createRing(50, 50, 250, 250),
      opacity: 0,
      strokeWidth: 3,
    });
    const image = render({ shapes: [shape], scale });

    const colors = Array.from({ length: 10 * scale }, (_, index) =>
      image.getColor({ x: 40 * scale + index, y: 80 * scale }),
    );

    expect(colors.filter((color) => color !== BACKGROUND && color !== PALETTE.red)).toHaveLength(1);
  });

  it('leaves a hole unfilled', () => {
    const holes = [createRing(70, 70, 110, 110)];
    const image = render({
      shapes: [buildRedShape({ points: createRing(50, 50, 250, 250), holes })],
    });

    expect(image.getColor({ x: 90, y: 90 })).toBe(BACKGROUND);
    expect(image.getColor({ x: 60, y: 90 })).toBe(PALETTE.red);
  });

  it('applies a translucent fill once', () => {
    const shape = buildShape({
      points: createRing(50, 50, 250, 250),
      fillColor: '#000000',
      opacity: 0.2,
    });
    const image = render({ shapes: [shape], baseMap: createBaseMap(() => 255) });

    expect(image.getColor({ x: 70, y: 70 })).toBe('#CCCCCC');
  });

  it('neither closes nor fills a polyline', () => {
    const points = createRing(50, 50, 100, 100);
    const image = render({ shapes: [buildRedShape({ kind: 'polyline', points })] });

    expect(image.getColor({ x: 75, y: 50 })).toBe(PALETTE.red);
    expect(image.getColor({ x: 50, y: 75 })).toBe(BACKGROUND);
    expect(image.getColor({ x: 75, y: 75 })).toBe(BACKGROUND);
  });

  it('fills the image inside a polygon whose outline is out of view', () => {
    const image = render({ shapes: [buildRedShape({ points: createRing(-900, -900, 900, 900) })] });

    expect(image.getColor({ x: 300, y: 300 })).toBe(PALETTE.red);
  });

  it('draws a polygon across the antimeridian in one piece', () => {
    const viewport = createViewport({ lat: -16.8, lng: 180, zoom: 17 }, FRAME);
    const shapes = [buildRedShape({ points: createRing(100, 50, 220, 250, viewport) })];
    const image = render({ shapes, viewport });

    expect([50, 110, 210, 270].map((x) => image.getColor({ x, y: 60 }))).toEqual([
      BACKGROUND,
      PALETTE.red,
      PALETTE.red,
      BACKGROUND,
    ]);
  });
});

describe('markers and labels', () => {
  it('draws a cluster with its count instead of its pins', () => {
    const markers = Array.from({ length: 201 }, () => buildMarker(unproject(100, 100)));
    const image = render({ markers });

    expect(getPaintedTexts({ markers })).toContain('201');
    expect(image.getColor({ x: 100, y: 88 })).toBe(LIGHT_COLORS.primary);
    expect(image.getColor({ x: 100, y: 70 })).toBe(BACKGROUND);
  });

  it('labels a polygon once', () => {
    const shapes = [buildShape({ name: 'Orchard', points: createRing(50, 50, 250, 250) })];

    expect(getPaintedTexts({ shapes }).filter((text) => text === 'Orchard')).toHaveLength(1);
  });

  it('leaves out a label that the edge of the image would cut', () => {
    const shapes = [buildShape({ name: 'Orchard', points: createRing(-90, 50, 110, 250) })];

    expect(getPaintedTexts({ shapes })).not.toContain('Orchard');
  });
});

describe('legend', () => {
  const buildSmallShape = (name, left = 20) =>
    buildShape({ name, points: createRing(left, 20, left + 10, 30) });

  it('lists only the shapes that show in the image', () => {
    const shapes = [buildSmallShape('Inside'), buildSmallShape('Outside', -40)];

    const texts = getPaintedTexts({ shapes, legendTitle: 'Farm' });

    expect(texts).toEqual(expect.arrayContaining(['Farm', 'Inside']));
    expect(texts).not.toContain('Outside');
  });

  it.each([
    ['ja', '北の畑と果樹園'],
    ['uk', 'Ґанок, їхнє поле є'],
    ['sl', 'Čebelnjak, šotor, žaga'],
  ])('has no missing glyph in %s', (language, name) => {
    const shapes = Array.from({ length: 9 }, () => buildSmallShape(name));

    const texts = recordTexts({ shapes, language, legendTitle: `${name} 🌾` });

    expect(texts.map(({ text }) => text)).toContain(createI18n(language).t('features.sumOfAreas'));
    expect(texts.filter(({ hasMissingGlyph }) => hasMissingGlyph)).toEqual([]);
  });

  it('would report a glyph that no font has', () => {
    const texts = recordTexts({ legendTitle: 'ก' });

    expect(texts).toContainEqual({ text: 'ก', hasMissingGlyph: true });
  });

  it('leaves the strip with the provider’s logo untouched', () => {
    const shapes = Array.from({ length: 30 }, () => buildSmallShape('Plot'));
    const image = render({ shapes, legendTitle: 'Farm', baseMap: createBaseMap(() => 64) });

    const colors = new Set();
    for (let y = FRAME.height - ATTRIBUTION_HEIGHT; y < FRAME.height; y++) {
      for (let x = 0; x < FRAME.width; x++) {
        colors.add(image.getColor({ x, y }));
      }
    }

    expect([...colors]).toEqual(['#404040']);
    expect(image.getColor({ x: 160, y: FRAME.height - ATTRIBUTION_HEIGHT - 12 })).toBe('#FFFFFF');
  });
});

describe('base map', () => {
  it('is copied pixel for pixel at 1×', () => {
    const image = render({ baseMap: createBaseMap((x) => (x % 2) * 255) });

    expect([100, 101].map((x) => image.getColor({ x, y: 100 }))).toEqual(['#000000', '#FFFFFF']);
  });

  it('shows the provider’s logo through the features', () => {
    const shapes = [buildRedShape({ points: createRing(-900, -900, 900, 900) })];
    const image = render({ shapes, baseMap: createBaseMap(() => 64) });

    expect(image.getColor({ x: 200, y: FRAME.height - ATTRIBUTION_HEIGHT })).toBe('#404040');
    expect(image.getColor({ x: 200, y: FRAME.height - ATTRIBUTION_HEIGHT - 14 })).toBe(PALETTE.red);
  });

  it('is refused when it cannot be decoded', () => {
    const baseMap = { pngBase64: 'AAAA', isDark: false };

    expect(() => render({ baseMap })).toThrow('MakeImageFromEncoded');
  });
});

describe('memory', () => {
  it('throws when Skia cannot allocate the surface', () => {
    jest.spyOn(graphics.skia.Surface, 'Make').mockReturnValue(null);

    expect(() => render({})).toThrow('Surface.Make');
  });

  it('frees the surface and its paints after a failure', () => {
    const makeSurface = jest.spyOn(graphics.skia.Surface, 'Make');
    const makePaint = jest.spyOn(graphics.skia, 'Paint');
    jest.spyOn(graphics.skia.Path, 'MakeFromSVGString').mockReturnValue(null);

    expect(() => render({ shapes: [buildShape({ points: createRing(0, 0, 9, 9) })] })).toThrow();

    const objects = [...makeSurface.mock.results, ...makePaint.mock.results];
    expect(objects.map(({ value }) => value.ref.isDeleted())).toEqual([true, true, true]);
  });
});
