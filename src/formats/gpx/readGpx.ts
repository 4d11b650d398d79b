import type { LatLng } from '../../geometry/types';
import { readXml, type XmlAttributes } from '../decoding/readXml';
import { parseDescription } from '../description';
import { checkLimit } from '../fileError';
import { MAX_IMPORT_ITEM_COUNT } from '../limits';
import type { SourceDocument, SourceFeature } from '../mapFile';
import type { Task } from '../task';
import { parseNumber } from '../values';
import { parseGpxColor, parseGpxSymbol } from './gpxStyles';

const FEATURE_ELEMENTS = new Set<string | undefined>(['wpt', 'rte', 'trk']);

export async function readGpx(chunks: string[], task: Task): Promise<SourceDocument> {
  const document: SourceDocument = { name: '', features: [], skippedItems: [] };
  let feature: SourceFeature | null = null;
  let path: LatLng[] = [];
  let isInPathPoint = false;
  let text = '';
  let textParentName: string | undefined;

  function startPath(kind: 'point' | 'polyline'): void {
    path = [];
    feature?.geometries.push({ kind, paths: [path] });
  }

  function addPosition({ lat, lon }: XmlAttributes): void {
    path.push({ lat: parseNumber(lat), lng: parseNumber(lon) });
  }

  function openElement(name: string, attributes: XmlAttributes, parentName?: string): void {
    // Garmin stores the road between two route points as `rpt` elements inside the first.
    if (name === 'trkpt' || name === 'rtept' || name === 'rpt') {
      isInPathPoint = true;
      addPosition(attributes);
      return;
    }
    if (isInPathPoint) {
      return;
    }
    text = '';
    textParentName = parentName;
    if (FEATURE_ELEMENTS.has(name)) {
      feature = { name: '', note: '', style: {}, geometries: [] };
      checkLimit('tooManyItems', document.features.push(feature), MAX_IMPORT_ITEM_COUNT);
    }
    if (name === 'wpt') {
      startPath('point');
      addPosition(attributes);
    } else if (name === 'rte' || name === 'trkseg') {
      startPath('polyline');
    }
  }

  function appendText(fragment: string): void {
    if (!isInPathPoint) {
      text += fragment;
    }
  }

  function closeElement(name: string): void {
    if (isInPathPoint) {
      isInPathPoint = name !== 'trkpt' && name !== 'rtept';
    } else if (FEATURE_ELEMENTS.has(name)) {
      feature = null;
    } else if (feature && FEATURE_ELEMENTS.has(textParentName)) {
      setField(feature, name, text.trim());
    } else if (feature) {
      setExtensionField(feature, name, text.trim());
    } else if (name === 'name' && (textParentName === 'metadata' || textParentName === 'gpx')) {
      document.name = text;
    }
  }

  await readXml(chunks, { openElement, appendText, closeElement }, task);
  return document;
}

function setField(feature: SourceFeature, name: string, text: string): void {
  if (name === 'name') {
    feature.name = text;
  } else if (name === 'sym') {
    feature.style.markerIcon = parseGpxSymbol(text);
  } else if ((name === 'desc' || name === 'cmt') && !feature.note.includes(text)) {
    // Devices often write the same text to both elements.
    const note = parseDescription(text);
    feature.note = note.includes(feature.note) ? note : `${feature.note}\n${note}`;
  }
}

/** Reads the gpx_style, OsmAnd and Garmin extensions. */
function setExtensionField({ style }: SourceFeature, name: string, text: string): void {
  if (name === 'color' || name === 'DisplayColor') {
    style.strokeColor ??= parseGpxColor(text);
    style.markerColor = style.strokeColor;
  } else if (name === 'opacity') {
    style.strokeOpacity = parseNumber(text);
  } else if (name === 'width') {
    style.strokeWidth = parseNumber(text);
  }
}
