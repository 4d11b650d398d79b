import { screen } from '@testing-library/react-native';
import { createFakeStorage } from './fakes/storage';
import { renderApp } from './renderApp';
import { buildMarker, buildShape, readStoredProjects, seedProject } from './seed';

test('renderApp resolves with the seeded projects on screen', async () => {
  const storage = createFakeStorage();
  await seedProject(storage, { name: 'Orchard' });
  await renderApp({ storage });
  expect(screen.getByText('Orchard')).toBeOnTheScreen();
});

test('restart reads the storage again', async () => {
  const { services, restart } = await renderApp();
  await seedProject(services.storage, { name: 'Orchard' });
  await restart();
  expect(screen.getByText('Orchard')).toBeOnTheScreen();
});

test('readStoredProjects returns the seeded features', async () => {
  const storage = createFakeStorage();
  await seedProject(storage, { shapes: [buildShape()], markers: [buildMarker({ title: 'Well' })] });
  expect(await readStoredProjects(storage)).toMatchObject([
    { shapes: [{ areaM2: expect.closeTo(8_588.92, 1) }], markers: [{ title: 'Well' }] },
  ]);
});
