import { DARK_COLORS, LIGHT_COLORS } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'surface', 'surfaceMuted', 'surfaceRaised', 'primaryContainer'],
  textSecondary: ['background', 'surface', 'surfaceMuted', 'primaryContainer'],
  primary: ['background', 'surface', 'primaryContainer'],
  danger: ['surface', 'surfaceMuted', 'dangerContainer'],
  onPrimary: ['primary'],
  onDanger: ['danger'],
  onWarningContainer: ['warningContainer'],
  onOverlay: ['overlay'],
  onOverlaySecondary: ['overlay'],
  overlayAccent: ['overlay'],
  inversePrimary: ['text'],
};

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('all text in the %s theme has enough contrast', (_name, colors) => {
  const failingPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR)
    .flatMap(([text, backgrounds]) => backgrounds.map((background) => [text, background]))
    .filter(
      ([text, background]) => computeContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
    );

  expect(failingPairs).toEqual([]);
});
