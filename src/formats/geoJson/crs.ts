import proj4 from 'proj4';
import type { LatLng } from '../../geometry/types';
import { isJsonObject } from '../decoding/splitJson';
import { FileError } from '../fileError';
import { createWrappedPosition } from '../values';

/** Converts a coordinate pair of the file to WGS84. Returns NaN for an invalid pair. */
export type PositionConverter = (x: number, y: number) => LatLng;

/** WGS84 and ETRS89 in degrees. The two datums differ by less than a metre. */
const GEOGRAPHIC_CODES = [4326, 4979, 4258, 4937];
const WEB_MERCATOR_CODES = [3857, 3785, 900913, 102100, 102113];
const UTM_CODE_RANGES = [
  { base: 25800, minZone: 28, maxZone: 38, parameters: '+ellps=GRS80' },
  { base: 32600, minZone: 1, maxZone: 60, parameters: '+datum=WGS84' },
  { base: 32700, minZone: 1, maxZone: 60, parameters: '+datum=WGS84 +south' },
];

const MAX_MERCATOR_COORDINATE = 40_075_017;
const MAX_UTM_EASTING = 2_000_000;
const MAX_UTM_NORTHING = 10_000_000;
const MAX_CRS_NAME_LENGTH = 60;

/** Takes the `crs` member of the 2008 GeoJSON specification. */
export function createPositionConverter(crs: unknown): PositionConverter {
  const name = getCrsName(crs);
  const digits = /(?:EPSG|ESRI)\b.*?(\d{4,})/i.exec(name)?.[1];
  const code = Number(digits);
  if (/(CRS|WGS)[: ]?84h?$/i.test(name) || GEOGRAPHIC_CODES.includes(code)) {
    return createWrappedPosition;
  }
  if (WEB_MERCATOR_CODES.includes(code)) {
    return createProjectedConverter(
      'EPSG:3857',
      (x, y) => Math.max(Math.abs(x), Math.abs(y)) <= MAX_MERCATOR_COORDINATE,
    );
  }
  for (const { base, minZone, maxZone, parameters } of UTM_CODE_RANGES) {
    const zone = code - base;
    if (zone >= minZone && zone <= maxZone) {
      return createProjectedConverter(`+proj=utm +zone=${zone} ${parameters}`, isUtmCoordinate);
    }
  }
  const crsName = digits && /EPSG/i.test(name) ? `EPSG:${digits}` : name;
  throw new FileError('unsupportedCrs', `Unsupported crs: ${name}`, { crsName });
}

function getCrsName(crs: unknown): string {
  const properties = isJsonObject(crs) && isJsonObject(crs.properties) ? crs.properties : {};
  const { name, href, code } = properties;
  const codeName = typeof code === 'number' || typeof code === 'string' ? `EPSG:${code}` : null;
  const text = [crs, name, href, codeName].find((value) => typeof value === 'string');
  return (text ?? '?').trim().slice(0, MAX_CRS_NAME_LENGTH);
}

/** A pair that is also valid in degrees comes from a file whose `crs` is wrong. */
function isUtmCoordinate(x: number, y: number): boolean {
  const isInDegreeRange = Math.abs(x) <= 360 && Math.abs(y) <= 360;
  return !isInDegreeRange && Math.abs(x) <= MAX_UTM_EASTING && Math.abs(y) <= MAX_UTM_NORTHING;
}

function createProjectedConverter(
  definition: string,
  isValid: (x: number, y: number) => boolean,
): PositionConverter {
  const projection = proj4(definition, 'WGS84');
  return (x, y) => {
    const position = isValid(x, y) ? projection.forward({ x, y }) : { x: NaN, y: NaN };
    return { lat: position.y, lng: position.x };
  };
}
