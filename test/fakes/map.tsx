import { act } from '@testing-library/react-native';
import { PNG } from 'pngjs';
import { Component } from 'react';
import { PixelRatio, View } from 'react-native';
import {
  clampZoom,
  createViewport,
  NOMINAL_TILE_SIZE,
  projectToScreen,
  unprojectFromScreen,
} from '../../src/geometry/viewport';
import { WINDOW_SIZE } from '../phone';

/** Every channel of every pixel of a snapshot, alpha aside. */
const SNAPSHOT_GRAY_LEVEL = 200;

function createSnapshot() {
  const png = new PNG({
    width: PixelRatio.getPixelSizeForLayoutSize(WINDOW_SIZE.width),
    height: PixelRatio.getPixelSizeForLayoutSize(WINDOW_SIZE.height),
  });
  png.data.fill(Buffer.from([SNAPSHOT_GRAY_LEVEL, SNAPSHOT_GRAY_LEVEL, SNAPSHOT_GRAY_LEVEL, 255]));
  return PNG.sync.write(png, { filterType: 0 }).toString('base64');
}

/** The native map loses items that are reordered, and confuses items that share a key. */
function assertStableKeys(previousItems, items) {
  const previousIndexes = new Map(previousItems.map(({ key }, index) => [key, index]));
  const indexes = items.flatMap(({ key }) => previousIndexes.get(key) ?? []);
  if (indexes.some((index, position) => index < indexes[position - 1])) {
    throw new Error('MapView items that stay mounted must keep their relative order.');
  }
  if (new Set(items.map(({ key }) => key)).size < items.length) {
    throw new Error('MapView items must have unique keys.');
  }
}

/**
 * Returns a `MapView` that fills the window and answers asynchronously. `MapView.current` is the
 * instance that was mounted last. Tests may change `MapView.options` at any time.
 */
export function createFakeMapView({
  becomesReady = true,
  loadsTiles = true,
  tileSize = NOMINAL_TILE_SIZE,
  /** 'succeeds', 'fails' or 'hangs'. */
  snapshot = 'succeeds',
} = {}) {
  const options = { becomesReady, loadsTiles, tileSize, snapshot };
  const mountedMaps = [];

  return class FakeMapView extends Component {
    static options = options;

    static get current() {
      return mountedMaps.at(-1);
    }

    camera = this.props.initialCamera;
    isReady = false;
    renderCount = 0;
    timers = [];

    get viewport() {
      const frame = { ...WINDOW_SIZE, padding: this.props.padding };
      return createViewport(this.camera, frame, options.tileSize);
    }

    project(position) {
      return projectToScreen(this.viewport, position);
    }

    unproject(point) {
      return unprojectFromScreen(this.viewport, point);
    }

    /** Simulates a tap that reaches the map. */
    press(position) {
      return act(async () => this.props.onPress?.(position));
    }

    /** Simulates a pan or pinch on the map that ends at `camera`. */
    async moveByGesture(camera) {
      await act(async () => this.props.onGestureStart?.());
      this.camera = camera;
      await act(async () => this.reportRegion());
    }

    setCamera({ lat, lng, zoom }) {
      this.assertReady();
      this.camera = { lat, lng, zoom: clampZoom(zoom) };
      this.schedule(() => this.reportRegion());
    }

    animateCamera(camera) {
      this.setCamera(camera);
    }

    async takeSnapshot() {
      this.assertReady();
      await new Promise((resolve) => options.snapshot !== 'hangs' && this.schedule(resolve));
      if (options.snapshot === 'fails') {
        throw new Error('Map snapshot failed.');
      }
      return createSnapshot();
    }

    assertReady() {
      if (!this.isReady) {
        throw new Error('MapHandle must not be used before onReady.');
      }
    }

    schedule(callback) {
      this.timers.push(setTimeout(() => act(() => void callback()), 0));
    }

    reportRegion() {
      const longitudeSpan = (WINDOW_SIZE.width / this.viewport.worldSize) * 360;
      this.props.onRegionSettle?.({ camera: this.camera, longitudeSpan });
    }

    becomeReady() {
      this.isReady = true;
      this.props.onReady?.();
      this.schedule(() => this.reportRegion());
      if (options.loadsTiles) {
        this.schedule(() => this.props.onTilesLoad?.());
      }
    }

    componentDidMount() {
      mountedMaps.push(this);
      if (options.becomesReady) {
        this.schedule(() => this.becomeReady());
      }
    }

    componentDidUpdate({ shapes, annotations, padding }) {
      assertStableKeys(shapes, this.props.shapes);
      assertStableKeys(annotations, this.props.annotations);
      const { top, bottom } = this.props.padding;
      if (this.isReady && (top !== padding.top || bottom !== padding.bottom)) {
        this.schedule(() => this.reportRegion());
      }
    }

    componentWillUnmount() {
      mountedMaps.splice(mountedMaps.indexOf(this), 1);
      this.timers.forEach(clearTimeout);
    }

    render() {
      this.renderCount += 1;
      return (
        <View testID="map">
          {this.props.annotations.map(({ key, content }) => (
            <View key={key} testID="map-annotation">
              {content}
            </View>
          ))}
        </View>
      );
    }
  };
}
