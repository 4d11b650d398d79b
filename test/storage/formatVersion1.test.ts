// Every release must open this store. Never regenerate the fixture; add one for a new version.
import storedValues from './fixtures/formatVersion1.json';
import { getProject, startStores } from './support';

const openFixture = () => startStores(Object.entries(storedValues));

test('the library opens without the deleted project and the interrupted import', async () => {
  const { library } = await openFixture();

  const { status, folders, projects, unreadableRecordCount } = library.getState();
  expect({ status, unreadableRecordCount }).toEqual({ status: 'ready', unreadableRecordCount: 0 });
  expect(folders).toMatchObject([{ id: 'family', name: 'Family land' }]);
  expect([...projects.keys()]).toEqual(['farm', 'trip']);
});

test('a project has its name, folder, view and summary', async () => {
  expect(getProject(await openFixture())).toMatchObject({
    name: 'Oak & Ash <畑> 🌾',
    folderId: 'family',
    camera: { lat: 46.0005, lng: 14.0005, zoom: 18 },
    mapType: 'satellite',
    updatedAt: '2026-05-01T08:00:00.000Z',
    summary: { shapeCount: 2, markerCount: 1, areaSumM2: expect.closeTo(6_441.69, 1) },
  });
});

test('a project has its shapes, markers and draft', async () => {
  const { libraryActions } = await openFixture();

  expect(await libraryActions.readProjectContent('farm')).toMatchObject({
    shapes: [
      { name: 'Meadow', kind: 'polygon', displayUnit: 'daa', holes: [[{}, {}, {}, {}]] },
      { name: 'Fence', kind: 'polyline', points: [{ lng: 14 }, { lng: 14.001 }] },
    ],
    markers: [{ title: 'Well', note: '井戸', icon: 'water', lat: 46.0005, lng: 14.0005 }],
    draft: { kind: 'polyline', segments: [{ method: 'gpsTrack', followsGap: true }] },
    unreadableRecordCount: 0,
  });
});

test('the settings are those that replaced the damaged record, which is kept', async () => {
  const { settings, storage } = await openFixture();

  expect(settings.getState()).toMatchObject({ areaUnit: 'ha', language: 'sl', pointSize: 'large' });
  expect(storage.values.get('library/settings@1')).toBe(storedValues['library/settings@1']);
});
