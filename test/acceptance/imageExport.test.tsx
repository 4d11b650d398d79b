import { screen, waitFor } from '@testing-library/react-native';
import { PALETTE } from '../../src/model/palette';
import { decodePng } from '../decodedImage';
import { chooseOption, openExportScreen, pressButton } from '../exportScreen';
import { createFakeMapView } from '../fakes/map';
import { PIXEL_RATIO, WINDOW_SIZE } from '../phone';
import { buildMarker, buildShape } from '../seed';

const PIXELS_PER_DP = 2 * PIXEL_RATIO;
const LINE_START = { lat: 46.0012, lng: 14 };
const MARKER_POSITION = { lat: 46.0005, lng: 13.9998 };

const FEATURES = {
  shapes: [
    buildShape({ fillColor: PALETTE.red, opacity: 1 }),
    buildShape({
      kind: 'polyline',
      points: [LINE_START, { ...LINE_START, lng: 14.001 }],
      strokeColor: PALETTE.green,
    }),
  ],
  markers: [buildMarker({ ...MARKER_POSITION, color: PALETTE.blue })],
};

/** The tile size differs from the nominal one, so an uncalibrated image misses the line. */
const createMapView = () => createFakeMapView({ tileSize: 280 });

/** Expects each feature at the pixel where the editor's map shows it. */
function expectFeaturesAtMapPositions(pngBytes, editorMap) {
  const image = decodePng(pngBytes);
  const getColorAt = (position, offsetY = 0) => {
    const { x, y } = editorMap.project(position);
    return image.getColor({ x, y: y + offsetY }, PIXELS_PER_DP);
  };

  expect(image).toMatchObject({
    width: WINDOW_SIZE.width * PIXELS_PER_DP,
    height: WINDOW_SIZE.height * PIXELS_PER_DP,
  });
  expect(getColorAt({ lat: 46.0009, lng: 14.0001 })).toBe(PALETTE.red);
  expect(getColorAt({ ...LINE_START, lng: 14.0001 })).toBe(PALETTE.green);
  expect(getColorAt(MARKER_POSITION, -8)).toBe(PALETTE.blue);
  expect(getColorAt({ ...LINE_START, lng: 14.0001 }, -3)).toBe('#C8C8C8');
}

it('acceptance 9: saving at 2× puts a PNG of twice the screen’s pixel size in the gallery', async () => {
  const { gallery, MapView } = await openExportScreen(FEATURES, { MapView: createMapView() });

  chooseOption('2×');
  await pressButton('Save to gallery');

  await screen.findByText('Saved to your gallery');
  expect(gallery.savedImages).toHaveLength(1);
  expectFeaturesAtMapPositions(gallery.savedImages[0].bytes, MapView.current);
});

it('acceptance 10: Share opens the share sheet with the image attached', async () => {
  const { share, MapView } = await openExportScreen(FEATURES, { MapView: createMapView() });

  await pressButton('Share');

  await waitFor(() => expect(share.sharedFiles).toHaveLength(1));
  expect(share.sharedFiles[0]).toMatchObject({ name: 'Hillside farm.png', mimeType: 'image/png' });
  expectFeaturesAtMapPositions(share.sharedFiles[0].bytes, MapView.current);
});
