import { createFeature } from '../src/model/feature';
import { DEFAULT_MARKER_STYLE } from '../src/model/marker';
import { createId } from '../src/model/id';
import { DEFAULT_SHAPE_STYLES } from '../src/model/shape';
import { measureShape } from '../src/model/shapeGeometry';
import { createStores } from '../src/stores/createStores';
import { createFakeStorage } from './fakes/storage';
import { PLOT_A } from './plotA';

const PROJECT_ID = 'project';

export { PLOT_A };

/** Shows Plot A at about 186 x 268 dp. */
export const PLOT_A_CAMERA = { lat: 46.0005, lng: 14.0005, zoom: 18 };

/** Returns a measured shape, by default Plot A. */
export function buildShape({ kind = 'polygon', points = PLOT_A, holes = [], ...fields } = {}) {
  const geometry = { kind, points, holes };
  const content = { ...geometry, ...DEFAULT_SHAPE_STYLES[kind], ...measureShape(geometry) };
  return {
    ...createFeature(content, PROJECT_ID),
    name: '',
    note: '',
    displayUnit: null,
    ...fields,
  };
}

/** Returns a marker, by default at the centre of Plot A. */
export function buildMarker(fields = {}) {
  const content = { lat: 46.0005, lng: 14.0005, title: '', note: '', ...DEFAULT_MARKER_STYLE };
  return { ...createFeature(content, PROJECT_ID), ...fields };
}

/** Call the `seed` functions before `renderApp`: a running app does not read `storage` again. */
export async function seedFolder(storage, fields = {}) {
  const now = new Date().toISOString();
  const folder = { id: createId(), name: 'Family land', createdAt: now, updatedAt: now, ...fields };
  await createStores(storage).libraryActions.addProjects({ folders: [folder], projects: [] });
  return folder;
}

export async function seedProject(storage, { shapes = [], markers = [], draft, ...fields } = {}) {
  const now = new Date().toISOString();
  const project = {
    id: createId(),
    name: 'Hillside farm',
    folderId: null,
    camera: PLOT_A_CAMERA,
    mapType: 'standard',
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
  const assignProject = (feature) => ({ ...feature, projectId: project.id });
  const content = { shapes: shapes.map(assignProject), markers: markers.map(assignProject), draft };
  await createStores(storage).libraryActions.addProjects({
    folders: [],
    projects: [{ project, ...content }],
  });
  return project;
}

export async function seedSettings(storage, patch) {
  const stores = createStores(storage);
  await stores.loaded;
  stores.updateSettings(patch);
  await stores.save();
}

/** Returns each project in `storage` with its `shapes`, `markers` and `draft`. */
export async function readStoredProjects(storage) {
  // Loading removes garbage, which must not happen behind the running app's back.
  const { loaded, library, libraryActions } = createStores(createFakeStorage(storage.values));
  await loaded;
  return Promise.all(
    [...library.getState().projects.values()].map(async (project) => ({
      ...project,
      ...(await libraryActions.readProjectContent(project.id)),
    })),
  );
}
