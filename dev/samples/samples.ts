import { MARKER_ICONS } from '../../src/model/marker';
import { PALETTE, type PaletteColorName } from '../../src/model/palette';
import {
  convertLandscapeToLatLng,
  getFieldCorner,
  getFieldCorners,
  getLakeOutline,
  hashCell,
} from '../standIns/map/landscape';
import { buildFolder, buildMarker, buildProject, buildShape } from './builders';

const COLORS = Object.keys(PALETTE).slice(0, 9) as PaletteColorName[];

function createList<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

function traceCorners(...corners: [column: number, row: number][]) {
  return corners.map(([column, row]) => getFieldCorner(column, row));
}

function buildField(index: number) {
  const corners = getFieldCorners(2 * (index % 14) - 14, 2 * Math.floor(index / 14) - 14);
  return buildShape('polygon', `Field ${index + 1}`, COLORS[index % COLORS.length], corners);
}

/** `spread` is the side, in landscape units, of the square around the origin that they cover. */
function scatterMarkers(count: number, spread: number) {
  return createList(count, (index) =>
    buildMarker(
      `Place ${index + 1}`,
      MARKER_ICONS[index % MARKER_ICONS.length],
      COLORS[index % COLORS.length],
      {
        x: (hashCell(index, count, 1) - 0.5) * spread,
        y: (hashCell(index, count, 2) - 0.5) * spread,
      },
    ),
  );
}

function buildFarm() {
  const northField = traceCorners(
    [0, -1],
    [1, -1],
    [2, -1],
    [2, 0],
    [2, 1],
    [1, 1],
    [0, 1],
    [0, 0],
  );
  const track = createList(21, (index) => ({
    x: -72 + 130 * (index / 20) ** 5 + 7 * Math.sin(index / 2.4),
    y: -85 + 335 * Math.sin((index / 20) * 1.45),
  }));
  return {
    camera: { ...convertLandscapeToLatLng({ x: 45, y: 40 }), zoom: 16.7 },
    shapes: [
      buildShape('polygon', 'North field', 'orange', northField),
      buildShape('polygon', 'Orchard', 'green', getFieldCorners(0, 1)),
      buildShape('polyline', 'Farm track', 'blue', track),
    ],
    markers: [
      buildMarker('Farmhouse', 'home', 'violet', track[0]),
      buildMarker('Well', 'water', 'sky', track[20], 'Dry from July to September.'),
      buildMarker('Old oak', 'tree', 'green', { x: 140, y: -170 }),
    ],
  };
}

function buildLakeLoop() {
  const trail = getLakeOutline(0, 0, 1.2).slice(12);
  return {
    shapes: [
      { ...buildShape('polyline', 'Shore trail', 'red', trail), displayUnit: 'km' as const },
    ],
    markers: [
      buildMarker('Car park', 'parking', 'violet', trail[0]),
      buildMarker(
        'Night one',
        'camp',
        'teal',
        trail[90],
        'Flat ground by the stream. Water 50 m east.',
      ),
    ],
  };
}

function buildLisbonMarkers() {
  return scatterMarkers(24, 2_400).map((marker) => ({
    ...marker,
    lat: marker.lat - 7.275,
    lng: marker.lng - 23.15,
  }));
}

export const SAMPLES = {
  projects() {
    const familyLand = buildFolder('Family land');
    const summerTrip = buildFolder('Summer trip');
    const projects = [
      buildProject('Hillside farm', buildFarm()),
      buildProject('Lake loop', { ...buildLakeLoop(), ageDays: 1 }),
      buildProject('Lisbon favourites', { markers: buildLisbonMarkers(), ageDays: 7 }),
      ...['River meadow', 'Top paddock', 'Vineyard'].map((name, index) =>
        buildProject(name, { folder: familyLand, ageDays: 9 + index, shapes: [buildField(index)] }),
      ),
      ...['Beaches', 'Campsites', 'Cafés', 'Viewpoints', 'Fuel stops'].map((name, index) =>
        buildProject(name, {
          folder: summerTrip,
          ageDays: 150 + index,
          markers: scatterMarkers(4 + index, 1_500),
        }),
      ),
    ];
    return { folders: [familyLand, summerTrip], projects };
  },

  longNames() {
    const folder = buildFolder('Grundstücksverkehrsgenehmigungen und Flurbereinigungsflächen');
    const { camera, shapes, markers } = buildFarm();
    const name = 'The long meadow between the old mill race and the north gate';
    const content = {
      camera,
      shapes: shapes.map((shape) => ({ ...shape, name })),
      markers: markers.map((marker) => ({ ...marker, title: name, note: `${name}. `.repeat(8) })),
    };
    const projects = [
      'Boundary survey of the upper and lower pastures with the proposed new fence line',
      'Сельскохозяйственные угодья и землеустроительные работы на северном склоне',
      '北側の斜面にある棚田と果樹園の境界を測量するための長期計画と現地調査の記録 🌾',
    ].map((projectName, ageDays) => buildProject(projectName, { ...content, ageDays }));
    return {
      folders: [folder],
      projects: [...projects, buildProject(name, { ...content, folder })],
    };
  },

  largeProject() {
    const camera = { ...convertLandscapeToLatLng({ x: 0, y: 0 }), zoom: 15 };
    const content = {
      camera,
      shapes: createList(200, buildField),
      markers: scatterMarkers(10_000, 8_000),
    };
    return { folders: [], projects: [buildProject('Large survey', content)] };
  },

  manyProjects() {
    const projects = createList(1_000, (index) =>
      buildProject(`Plot ${index + 1}`, { ageDays: index, shapes: [buildField(index)] }),
    );
    return { folders: [], projects };
  },
};
