import { screen, waitFor } from '@testing-library/react-native';
import { COLOR_FEATURES, EXPECTED_FEATURE_COLORS, readFeatureColors } from '../colorProject';
import { decodePng } from '../decodedImage';
import { chooseOption, openExportScreen, pressButton } from '../exportScreen';
import { createFakeMapView } from '../fakes/map';
import { PIXEL_RATIO, WINDOW_SIZE } from '../phone';

const PIXELS_PER_DP = 2 * PIXEL_RATIO;

/** The fake map's snapshot is this grey throughout. */
const SNAPSHOT_COLOR = '#C8C8C8';

/** The tile size differs from the nominal one, so an uncalibrated image misses the line. */
const createMapView = () => createFakeMapView({ tileSize: 280 });

/** Expects each feature at the pixel where the editor's map shows it. */
function expectFeaturesAtMapPositions(pngBytes, editorMap) {
  const image = decodePng(pngBytes);

  expect(image).toMatchObject({
    width: WINDOW_SIZE.width * PIXELS_PER_DP,
    height: WINDOW_SIZE.height * PIXELS_PER_DP,
  });
  expect(
    readFeatureColors(image, (position) => editorMap.project(position), PIXELS_PER_DP),
  ).toEqual(EXPECTED_FEATURE_COLORS);
  expect(image.getColor({ x: 5, y: 5 })).toBe(SNAPSHOT_COLOR);
}

it('acceptance 9: saving at 2× puts a PNG of twice the screen’s pixel size in the gallery', async () => {
  const { gallery, MapView } = await openExportScreen(COLOR_FEATURES, { MapView: createMapView() });

  chooseOption('2×');
  await pressButton('Save to gallery');

  await screen.findByText('Saved to your gallery');
  expect(gallery.savedImages).toHaveLength(1);
  expectFeaturesAtMapPositions(gallery.savedImages[0].bytes, MapView.current);
});

it('acceptance 10: Share opens the share sheet with the image attached', async () => {
  const { share, MapView } = await openExportScreen(COLOR_FEATURES, { MapView: createMapView() });

  await pressButton('Share');

  await waitFor(() => expect(share.sharedFiles).toHaveLength(1));
  expect(share.sharedFiles[0]).toMatchObject({ name: 'Hillside farm.png', mimeType: 'image/png' });
  expectFeaturesAtMapPositions(share.sharedFiles[0].bytes, MapView.current);
});
