import { normalizeAngleText, parseAngle } from './parseAngle';
import type { LatLng } from './types';

const MAX_PAIR_LENGTH = 120;
const MAX_TEXT_LENGTH = 10_000;

const LINK_PATTERN = /(?:https?:\/\/|geo:|\b[a-z]+\.[a-z]{2,}\/)\S+/i;

/** Each captures a latitude and a longitude, or both as one text. Pins precede view centres. */
const LINK_COORDINATE_PATTERNS = [
  // A Google Maps link lists the places visited before the one that it shows.
  /^.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=([^&#]+)&mlon=([^&#]+)/,
  /[?&](?:q|query|coordinate|daddr|destination)=(?:loc:)?([^&#(]+)/,
  /\/maps\/(?:place|search)\/([^/?]+)/,
  /\/dir\/[^/]*\/([^/?@]+)/,
  // "geo:0,0?q=…" is a search, not a position.
  /^geo:(?!0(?:\.0+)?,0(?:\.0+)?\?q=)([^,]+),([^,;?]+)/i,
  /[?&](?:ll|center|viewpoint)=([^&#]+)/,
  /@(-?[\d.]+),(-?[\d.]+)/,
  /[#&]map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/,
  /[?&]lat=([^&#]+)&(?:lon|lng)=([^&#]+)/,
];

/** Yandex Maps uses parameter names that other maps use too, but puts the longitude first. */
const YANDEX_HOST_PATTERN = /^(?:https?:\/\/)?(?:\w+\.)?yandex\./i;
const YANDEX_COORDINATE_PATTERNS = [
  /[?&](?:pt|whatshere\[point\]|poi\[point\])=(-?[\d.]+),(-?[\d.]+)/,
  /[?&]ll=(-?[\d.]+),(-?[\d.]+)/,
];

/**
 * Reads a position from typed or pasted text: a latitude and a longitude in any form that
 * `parseAngle` accepts, a map link or a `geo:` URI. Returns null when the text holds no
 * coordinates or has more than one reading.
 */
export function parseCoordinates(text: string): LatLng | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const link = LINK_PATTERN.exec(text)?.[0];
  return link ? parseLink(decodeLink(link)) : parsePair(text);
}

function decodeLink(link: string): string {
  return link.replace(/\+/g, ' ').replace(/(?:%[\da-f]{2})+/gi, (sequence) => {
    try {
      return decodeURIComponent(sequence);
    } catch {
      // A place name that is not UTF-8 must not hide the coordinates beside it.
      return sequence;
    }
  });
}

function parseLink(link: string): LatLng | null {
  const isYandex = YANDEX_HOST_PATTERN.test(link);
  for (const pattern of isYandex ? YANDEX_COORDINATE_PATTERNS : LINK_COORDINATE_PATTERNS) {
    const captures = pattern.exec(link)?.slice(1) ?? [];
    const position = parsePair((isYandex ? captures.reverse() : captures).join(';'));
    if (position) return position;
  }
  return null;
}

/** A comma or a space can be part of an angle or separate two, so every division is tried. */
function parsePair(rawText: string): LatLng | null {
  if (rawText.length > MAX_PAIR_LENGTH) return null;
  const text = normalizeAngleText(rawText)
    .replace(/LAT(?:ITUDE)? ?[:=]?(.*?)(?:LNG|LON(?:G(?:ITUDE)?)?) ?[:=]?/, '$1 ')
    .replace(/^[([ ]+|[)\]. ]+$/g, '');

  const readings: { position: LatLng; isSymmetric: boolean }[] = [];
  for (let index = 1; index < text.length; index++) {
    if (!/[,;/ NSEW]/.test(text[index]) && !/[NSEW]/.test(text[index - 1])) continue;
    const first = text.slice(0, index);
    const second = text.slice(index).replace(/^ *[,;/]/, '');
    const position = parseAngles(first, second) ?? parseLongitudeFirst(first, second);
    if (position) {
      readings.push({ position, isSymmetric: countNumbers(first) === countNumbers(second) });
    }
  }

  // Without symbols or hemispheres, only two angles with equally many components are plausible.
  const hasMarks = /[°NSEW]/.test(text);
  const symmetricReadings = readings.filter(({ isSymmetric }) => isSymmetric);
  const [first, ...others] = (
    symmetricReadings.length > 0 || !hasMarks ? symmetricReadings : readings
  ).map(({ position }) => position);
  return first && others.every(({ lat, lng }) => lat === first.lat && lng === first.lng)
    ? first
    : null;
}

function parseAngles(latText: string, lngText: string): LatLng | null {
  const lat = parseAngle(latText, 'lat');
  const lng = parseAngle(lngText, 'lng');
  return lat === null || lng === null ? null : { lat, lng };
}

function parseLongitudeFirst(first: string, second: string): LatLng | null {
  return /[EW]/.test(first) && /[NS]/.test(second) ? parseAngles(second, first) : null;
}

function countNumbers(text: string): number {
  return text.match(/\d+(?:[.,]\d+)?/g)?.length ?? 0;
}
