import { normalizeSearchText } from '../model/search';

/**
 * Names of columns and properties in the app's languages. Earlier names take precedence, so those
 * with a second meaning come last: "Länge" is both a longitude and a length. One of `words` may be
 * part of a longer header, such as "Site name". One of `headers` must be the whole header.
 */
const FIELD_NAMES = {
  latitude: {
    words:
      'latitude lat breitengrad latitud latitudine широта 緯度 北緯 zemljepisnaširina breite širina',
    headers: 'decimallatitude gpslatitude gpslat y pointy ycoord coordy',
  },
  longitude: {
    words:
      'longitude lon lng längengrad laengengrad longitudine довгота долгота 経度 東経 ' +
      'longitudgeográfica zemljepisnadolžina geografskadolžina geografischelänge ' +
      'geographischelänge longitud long länge laenge dolžina',
    headers: 'decimallongitude gpslongitude gpslon gpslng x pointx xcoord coordx',
  },
  position: {
    words:
      'coordinates coords latlng latlon latlong koordinaten coordonnées coordenadas coordinate ' +
      'koordinate координаты координати 座標 gps',
    headers: 'wkt geometry position location',
  },
  name: {
    words:
      'name title bezeichnung titel nom titre nombre título nome titolo ime naziv название имя ' +
      'наименование назва 名前 名称 タイトル',
    headers: 'label placename place site ort lieu lugar local luogo kraj место місце 場所 地名',
  },
  note: {
    words:
      'description note notes desc comment comments beschreibung notiz bemerkung kommentar ' +
      'remarque commentaire descripción nota notas descrição observações descrizione opis opomba ' +
      'opombe описание заметка примечание опис нотатка примітка メモ 説明 備考',
    headers: 'info details remarks',
  },
};

type Field = keyof typeof FIELD_NAMES;

const MAX_HEADER_LENGTH = 80;
/** Ranks a word within a header just after the same word as a whole header. */
const PARTIAL_MATCH_PENALTY = 0.5;

/** Removes case, accents and a unit in brackets, and splits at spaces and punctuation. */
function splitWords(header: string): string[] {
  return normalizeSearchText(header.slice(0, MAX_HEADER_LENGTH))
    .replace(/[([（][^)\]）]*[)\]）]/g, ' ')
    .split(/[\s_.,:/°'’*#-]+/);
}

function createRanks(field: Field) {
  const { words, headers } = FIELD_NAMES[field];
  const rankNames = (names: string) =>
    new Map(names.split(' ').map((name, rank) => [normalizeSearchText(name), rank]));
  return { wordRanks: rankNames(words), headerRanks: rankNames(`${words} ${headers}`) };
}

const ranksByField: Partial<Record<Field, ReturnType<typeof createRanks>>> = {};

/** Returns the index of the header that best names `field`, or -1. */
export function findFieldIndex(headers: string[], field: Field): number {
  const { wordRanks, headerRanks } = (ranksByField[field] ??= createRanks(field));
  let bestIndex = -1;
  let bestRank = Infinity;
  headers.forEach((header, index) => {
    const words = splitWords(header);
    const wordRank = Math.min(...words.map((word) => wordRanks.get(word) ?? Infinity));
    const rank = headerRanks.get(words.join('')) ?? wordRank + PARTIAL_MATCH_PENALTY;
    if (rank < bestRank) {
      bestIndex = index;
      bestRank = rank;
    }
  });
  return bestIndex;
}

/** Returns a function that finds the name and the note among the properties of a feature. */
export function createPropertyReader() {
  // The features of a file mostly share their keys.
  const indexesByKeys = new Map<string, number[]>();
  return (properties: Partial<Record<string, unknown>>): { name: string; description: string } => {
    const keys = Object.keys(properties).filter((key) => properties[key] !== null);
    const cacheKey = keys.join('\n');
    const indexes = indexesByKeys.get(cacheKey) ?? [
      findFieldIndex(keys, 'name'),
      findFieldIndex(keys, 'note'),
    ];
    indexesByKeys.set(cacheKey, indexes);
    const [name, description] = indexes.map((index) => formatProperty(properties[keys[index]]));
    return { name, description };
  };
}

function formatProperty(value: unknown): string {
  // Converters from KML wrap an HTML description as {"@type": "html", "value": "..."}.
  const scalar = typeof value === 'object' && value && 'value' in value ? value.value : value;
  return typeof scalar === 'string' || typeof scalar === 'number' ? String(scalar) : '';
}
