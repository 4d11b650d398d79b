import 'leaflet/dist/leaflet.css';
import type { GridLayer, LeafletMouseEvent } from 'leaflet';
import { Component, createRef, type CSSProperties, type Ref } from 'react';
import type { Camera, Point } from '../../../src/geometry/types';
import {
  projectToScreen,
  unprojectFromScreen,
  type Viewport,
} from '../../../src/geometry/viewport';
import type { MapHandle, MapViewProps } from '../../../src/services/map';
import type { MapState } from '../../controls';
import { getScenario, useScenario } from '../../scenario';
import { createTileLayer } from './createTileLayer';
import { captureCanvases, drawOverlay, findAnnotationAt, getAnnotationOrigin } from './drawOverlay';
import { MapCamera } from './MapCamera';
import { MAP_STYLES, type MapStyle } from './mapStyles';

const READY_DELAY_MS = 50;
const REGION_DELAY_MS = 30;

const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  zIndex: 0,
};
const PASSIVE_FILL: CSSProperties = { ...FILL, pointerEvents: 'none' };

const mountedMaps: LeafletMapView[] = [];

function translateElement(element: HTMLElement, { x, y }: Point): void {
  element.style.translate = `${x}px ${y}px`;
}

export function getMapState(): MapState | undefined {
  return mountedMaps.at(-1)?.getState();
}

/** Leaflet supplies the gestures and the tiles. The instance is the `MapHandle`. */
class LeafletMapView extends Component<Omit<MapViewProps, 'ref'>> implements MapHandle {
  private readonly root = createRef<HTMLDivElement>();
  private readonly tilePane = createRef<HTMLDivElement>();
  private readonly overlay = createRef<HTMLCanvasElement>();
  private readonly annotationPane = createRef<HTMLDivElement>();
  private readonly resizeObserver = new ResizeObserver(() => this.updateFrame());
  private camera!: MapCamera;
  private tiles?: { layer: GridLayer; style: MapStyle };
  /** Those in the DOM. During an unfinished render, `props` already holds the next ones. */
  private annotations: MapViewProps['annotations'] = [];
  /** The viewport in which the annotations were last positioned. */
  private annotationViewport?: Viewport;
  private isReady = false;
  private isSettled = false;
  private readyTimer?: number;
  private regionTimer?: number;
  private unsubscribeFromScenario?: () => void;

  setCamera(camera: Camera) {
    this.camera.moveTo(camera);
  }

  animateCamera(camera: Camera, durationMs: number) {
    this.camera.moveTo(camera, durationMs);
  }

  async takeSnapshot() {
    const { snapshot } = getScenario();
    if (snapshot === 'failing') {
      throw new Error('Map snapshot failed.');
    }
    return snapshot === 'timeout'
      ? new Promise<string>(() => {})
      : captureCanvases(this.root.current!);
  }

  getState(): MapState {
    const isLoadingTiles = this.tiles?.layer.isLoading() ?? false;
    return {
      viewport: this.camera.getViewport(),
      shapes: this.props.shapes,
      annotations: this.annotations.map(({ content, ...placement }) => placement),
      isSettled: (this.isSettled && !isLoadingTiles) || getScenario().map === 'neverReady',
    };
  }

  override componentDidMount() {
    this.camera = new MapCamera(
      this.tilePane.current!,
      this.measureFrame(),
      this.props.initialCamera,
    );
    this.camera.map.on({
      movestart: () => this.handleMoveStart(),
      move: () => this.drawFeatures(),
      moveend: () => this.scheduleRegionReport(),
      click: (event) => this.handleClick(event),
    });
    this.resizeObserver.observe(this.root.current!);
    this.unsubscribeFromScenario = useScenario.subscribe(() => this.updateTiles());
    mountedMaps.push(this);
    if (getScenario().map !== 'neverReady') {
      this.readyTimer = window.setTimeout(() => this.becomeReady(), READY_DELAY_MS);
    }
  }

  override componentDidUpdate({ padding }: MapViewProps) {
    this.annotations = this.isReady ? this.props.annotations : [];
    this.annotationViewport = undefined;
    if (padding.top !== this.props.padding.top || padding.bottom !== this.props.padding.bottom) {
      this.updateFrame();
    }
    this.updateTiles();
    this.drawFeatures();
  }

  override componentWillUnmount() {
    clearTimeout(this.readyTimer);
    clearTimeout(this.regionTimer);
    this.resizeObserver.disconnect();
    this.unsubscribeFromScenario?.();
    this.camera.map.off('movestart move moveend click').remove();
    mountedMaps.splice(mountedMaps.indexOf(this), 1);
  }

  private getStyle(): MapStyle {
    return MAP_STYLES[this.props.mapType === 'satellite' ? 'satellite' : this.props.colorScheme];
  }

  private measureFrame() {
    const { clientWidth: width, clientHeight: height } = this.root.current!;
    return { width, height, padding: this.props.padding };
  }

  private updateFrame() {
    const frame = this.measureFrame();
    // A screen under another one has no size.
    if (frame.width > 0) {
      this.camera.setFrame(frame);
    }
  }

  private becomeReady() {
    this.isReady = true;
    this.updateTiles();
    this.forceUpdate();
    this.props.onReady?.();
    this.scheduleRegionReport();
  }

  private updateTiles() {
    const { network, map } = getScenario();
    const hasTiles = this.isReady && network !== 'offline' && map !== 'noTiles';
    const style = hasTiles ? this.getStyle() : undefined;
    if (style !== this.tiles?.style) {
      this.tiles?.layer.remove();
      this.tiles = style && { style, layer: createTileLayer(style) };
      this.tiles?.layer.on('load', () => this.props.onTilesLoad?.()).addTo(this.camera.map);
    }
  }

  private drawFeatures() {
    if (!this.isReady) {
      return;
    }
    const viewport = this.camera.getViewport();
    drawOverlay(this.overlay.current!, viewport, this.props.shapes, this.getStyle());
    if (viewport.worldSize !== this.annotationViewport?.worldSize) {
      this.annotationViewport = viewport;
      this.annotations.forEach((annotation, index) => {
        const element = this.annotationPane.current!.children[index] as HTMLElement;
        translateElement(element, getAnnotationOrigin(viewport, annotation));
      });
    }
    // A pan moves the whole pane, which the browser does without painting it again.
    const { camera } = this.annotationViewport;
    const start = projectToScreen(this.annotationViewport, camera);
    const end = projectToScreen(viewport, camera);
    translateElement(this.annotationPane.current!, { x: end.x - start.x, y: end.y - start.y });
  }

  private handleMoveStart() {
    this.isSettled = false;
    clearTimeout(this.regionTimer);
    if (this.isReady && !this.camera.isStartingMove) {
      this.props.onGestureStart?.();
    }
  }

  private scheduleRegionReport() {
    this.isSettled = false;
    clearTimeout(this.regionTimer);
    if (this.isReady) {
      this.regionTimer = window.setTimeout(() => {
        const { camera, frame, worldSize } = this.camera.getViewport();
        this.isSettled = true;
        this.props.onRegionSettle?.({ camera, longitudeSpan: (frame.width / worldSize) * 360 });
      }, REGION_DELAY_MS);
    }
  }

  private handleClick({ containerPoint }: LeafletMouseEvent) {
    if (this.isReady) {
      const viewport = this.camera.getViewport();
      const annotation = findAnnotationAt(viewport, this.annotations, containerPoint);
      this.props.onPress?.(annotation?.position ?? unprojectFromScreen(viewport, containerPoint));
    }
  }

  override render() {
    if (getScenario().map === 'renderError') {
      throw new Error('Simulated render error.');
    }
    const backgroundColor = this.props.colorScheme === 'dark' ? '#161D19' : '#ECEAE2';
    return (
      <div
        ref={this.root}
        data-testid="map"
        style={{ ...FILL, overflow: 'hidden', backgroundColor }}
      >
        <div ref={this.tilePane} style={{ ...FILL, background: 'none' }} />
        <canvas ref={this.overlay} style={PASSIVE_FILL} />
        <div ref={this.annotationPane} style={{ ...PASSIVE_FILL, willChange: 'translate' }}>
          {this.isReady &&
            this.props.annotations.map(({ key, size, zIndex, content }) => (
              <div
                key={key}
                data-testid="map-annotation"
                style={{ position: 'absolute', display: 'flex', zIndex, ...size }}
              >
                {content}
              </div>
            ))}
        </div>
      </div>
    );
  }
}

export function MapView({ ref, ...props }: MapViewProps) {
  return <LeafletMapView ref={ref as Ref<LeafletMapView>} {...props} />;
}
