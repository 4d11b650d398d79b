import { getFolderItems, getHomeItems } from './libraryItems';

const folders = [
  { id: 'trip', name: 'Trip 10' },
  { id: 'land', name: 'Trip 9' },
];

const projects = new Map(
  [
    { id: 'old', name: 'North field', folderId: null, updatedAt: '2026-01-01T00:00:00.000Z' },
    { id: 'new', name: 'Lake loop', folderId: null, updatedAt: '2026-06-01T00:00:00.000Z' },
    {
      id: 'cafes',
      name: 'Cafés in the north',
      folderId: 'trip',
      updatedAt: '2026-03-01T00:00:00.000Z',
    },
  ].map((project) => [project.id, project]),
);

const getKeys = (items) => items.map((item) => item.key);

test('Home lists folders by name, then top-level projects, last edited first', () => {
  expect(getKeys(getHomeItems(folders, projects, ''))).toEqual([
    'folders',
    'land',
    'trip',
    'projects',
    'new',
    'old',
  ]);
});

test('a search covers all folders and leaves out an empty section', () => {
  expect(getKeys(getHomeItems(folders, projects, 'NORTH'))).toEqual(['projects', 'cafes', 'old']);
});

test('a search matches all of its words in any order', () => {
  expect(getKeys(getHomeItems(folders, projects, 'north  cafe'))).toEqual(['projects', 'cafes']);
});

test('a search finds folders', () => {
  expect(getKeys(getHomeItems(folders, projects, '10'))).toEqual(['folders', 'trip']);
});

test('a blank search changes nothing', () => {
  expect(getHomeItems(folders, projects, '  ')).toEqual(getHomeItems(folders, projects, ''));
});

test('a folder lists only its own projects', () => {
  expect(getKeys(getFolderItems(projects, 'trip'))).toEqual(['cafes']);
});
