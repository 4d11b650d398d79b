import { renderHook } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/services';
import { buildMarker, buildShape, PLOT_A_CAMERA } from '../../../test/seed';
import { createViewport } from '../../geometry/viewport';
import { LocaleProvider } from '../../i18n/LocaleProvider';
import { ServicesContext } from '../../services/services';
import { createStores } from '../../stores/createStores';
import { StoresProvider } from '../../stores/StoresProvider';
import { useSceneAnnotations } from './useSceneAnnotations';

const FRAME = { width: 390, height: 844, padding: { top: 0, bottom: 0 } };
const VIEWPORT = createViewport(PLOT_A_CAMERA, FRAME);

const shape = buildShape({ name: 'North field' });
const marker = buildMarker({ lat: 46.0012 });
const otherMarker = buildMarker({ lat: 46.0013 });

/** Returns a function that renders the hook again with other features, and gives its result. */
async function mountHook() {
  const services = createFakeServices();
  const stores = createStores(services.storage);
  await stores.loaded;
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <StoresProvider stores={stores}>
        <LocaleProvider languageSetting="en">{children}</LocaleProvider>
      </StoresProvider>
    </ServicesContext>
  );
  const { result, rerender } = renderHook(
    ({ shapes = [], markers = [], viewport = VIEWPORT, selectedId = null }) =>
      useSceneAnnotations({ shapes, markers, clusters: [] }, viewport, selectedId),
    { wrapper, initialProps: {} },
  );
  return (props) => {
    rerender(props);
    return result.current;
  };
}

const countNewObjects = (before, after) => after.filter((item) => !before.includes(item)).length;

it('replaces only the annotation of an edited marker', async () => {
  const getAnnotations = await mountHook();
  const before = getAnnotations({ shapes: [shape], markers: [marker, otherMarker] });

  const after = getAnnotations({
    shapes: [shape],
    markers: [{ ...marker, icon: 'camp' }, otherMarker],
  });

  expect(after).toHaveLength(3);
  expect(countNewObjects(before, after)).toBe(1);
});

it('keeps a pin whose note was edited', async () => {
  const getAnnotations = await mountHook();
  const before = getAnnotations({ markers: [marker] });

  expect(getAnnotations({ markers: [{ ...marker, note: 'Gate' }] })[0]).toBe(before[0]);
});

it('keeps every annotation during a pan, including a label that a pin has displaced', async () => {
  const getAnnotations = await mountHook();
  const features = { shapes: [shape], markers: [buildMarker()] };
  const before = getAnnotations(features);

  const viewport = createViewport({ ...PLOT_A_CAMERA, lat: 46.00061 }, FRAME);

  expect(countNewObjects(before, getAnnotations({ ...features, viewport }))).toBe(0);
});

it('keeps its order when the scene lists the markers in another', async () => {
  const getAnnotations = await mountHook();
  const before = getAnnotations({ markers: [marker, otherMarker] });

  expect(getAnnotations({ markers: [otherMarker, marker] })).toEqual(before);
});

it('gives pins at one coordinate different keys', async () => {
  const getAnnotations = await mountHook();

  const [first, second] = getAnnotations({ markers: [buildMarker(), buildMarker()] });

  expect(first.key).not.toBe(second.key);
});

it('enlarges the selected pin and lifts it above the others', async () => {
  const getAnnotations = await mountHook();
  const [normal] = getAnnotations({ markers: [marker] });

  const [selected] = getAnnotations({ markers: [marker], selectedId: marker.id });

  expect(selected.size.width).toBeGreaterThan(normal.size.width);
  expect(selected.zIndex).toBeGreaterThan(normal.zIndex);
});
