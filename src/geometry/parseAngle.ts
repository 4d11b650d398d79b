const MAX_DEGREES = { lat: 90, lng: 180 } as const;
const HEMISPHERES = { lat: 'NS', lng: 'EW' } as const;
const MAX_TEXT_LENGTH = 80;

/**
 * Spellings that `normalizeAngleText` replaces, in order. "O" is absent because it means east in
 * German and west in French, Spanish, Italian and Portuguese.
 */
const REPLACEMENTS: [RegExp, string][] = [
  [/[−–—]/g, '-'],
  [/[º˚度]/g, '°'],
  [/[′’‘´`分]/g, "'"],
  [/''|[″”“秒]/g, '"'],
  [/、/g, ','],
  [/NORTH|北緯|(?:С|ПН)\.? ?Ш\.?/g, 'N'],
  [/SOUTH|南緯|(?:Ю|ПД)\.? ?Ш\.?/g, 'S'],
  [/EAST|東経|(?:В|СХ)\.? ?Д\.?/g, 'E'],
  [/WEST|西経|ЗХ?\.? ?Д\.?/g, 'W'],
];

const DECIMAL_PATTERN = /^[+-]?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?$/i;
const NUMBER = '(\\d+(?:[.,]\\d+)?)';
const ANGLE_PATTERN = new RegExp(
  `^([NSEW])? ?([+-])?${NUMBER}` +
    `(?:(?: ?[°:] ?| )${NUMBER}(?:(?: ?[':] ?| )${NUMBER} ?"?| ?')?| ?°)? ?([NSEW])?$`,
);

/** Converts to upper case, ASCII digits, single spaces and the symbols ° ' " N S E W. */
export function normalizeAngleText(text: string): string {
  const narrowText = text
    .replace(/[\uFF01-\uFF5E]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - 0xfee0),
    )
    .replace(/[\u200B-\u200F\u202A-\u202E]/g, '')
    .replace(/\s+/g, ' ');
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    narrowText.trim().toUpperCase(),
  );
}

/**
 * Parses one latitude or longitude: decimal degrees with a point or a comma, or degrees, minutes
 * and seconds, with a sign or a hemisphere. Returns null for other text and values out of range.
 */
export function parseAngle(text: string, axis: 'lat' | 'lng'): number | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TEXT_LENGTH) return null;
  const degrees = DECIMAL_PATTERN.test(trimmedText)
    ? Number(trimmedText)
    : parseSexagesimal(normalizeAngleText(trimmedText), HEMISPHERES[axis]);
  return degrees !== null && Math.abs(degrees) <= MAX_DEGREES[axis] ? degrees : null;
}

function parseSexagesimal(text: string, hemispheres: string): number | null {
  const match = ANGLE_PATTERN.exec(text);
  if (!match) return null;
  const [, prefix = '', sign, degreesText, minutesText, secondsText, suffix = ''] = match;
  const hemisphere = prefix + suffix;
  if (hemisphere && (hemisphere.length > 1 || !hemispheres.includes(hemisphere))) return null;
  // "-46 N" contradicts itself.
  if (sign === '-' && hemisphere === hemispheres[0]) return null;

  const components = [degreesText, minutesText, secondsText].filter(Boolean);
  if (components.slice(0, -1).some((component) => /[.,]/.test(component))) return null;
  const [degrees, minutes = 0, seconds = 0] = components.map((component) =>
    Number(component.replace(',', '.')),
  );
  if (minutes >= 60 || seconds >= 60) return null;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return sign === '-' || hemisphere === hemispheres[1] ? -magnitude : magnitude;
}
