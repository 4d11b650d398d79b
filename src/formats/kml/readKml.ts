import { readXml, type XmlAttributes } from '../decoding/readXml';
import { parseDescription } from '../description';
import { createPropertyReader } from '../fieldNames';
import { checkLimit } from '../fileError';
import { MAX_IMPORT_ITEM_COUNT } from '../limits';
import type { SourceDocument, SourceFeature } from '../mapFile';
import type { Task } from '../task';
import { parseMarkerIcon } from '../values';
import { filterChildren, findElement, findText, type KmlElement } from './kmlElement';
import { readKmlGeometries } from './kmlGeometry';
import { readStyleReference, resolveStyle, type StyleReference } from './kmlStyles';

const STYLE_ELEMENTS = ['Style', 'StyleMap', 'CascadingStyle'];
const OVERLAY_ELEMENTS = ['GroundOverlay', 'PhotoOverlay'];
const RECORD_ELEMENTS = ['Placemark', 'NetworkLink', ...STYLE_ELEMENTS, ...OVERLAY_ELEMENTS];

/** `archivePaths` lists the files that are imported together with this one. */
export async function readKml(
  chunks: string[],
  archivePaths: string[],
  task: Task,
): Promise<SourceDocument> {
  const document: SourceDocument = { name: '', features: [], skippedItems: [] };
  const sharedStyles = new Map<string, StyleReference>();
  const placemarks: { feature: SourceFeature; styleReference: StyleReference }[] = [];
  const readProperties = createPropertyReader();

  function addPlacemark(placemark: KmlElement, name: string): void {
    const data = readExtendedData(placemark);
    const properties = readProperties(data);
    const styleReference = readStyleReference(placemark);
    styleReference.style.markerIcon = parseMarkerIcon(data['marker-symbol']);
    const feature = {
      name: name || properties.name,
      note: parseDescription(findText(placemark, 'description') || properties.description),
      style: {},
      geometries: readKmlGeometries(placemark),
    };
    const placemarkCount = placemarks.push({ feature, styleReference });
    checkLimit('tooManyItems', placemarkCount, MAX_IMPORT_ITEM_COUNT);
  }

  function addRecord(record: KmlElement): void {
    const name = findText(record, 'name') ?? '';
    if (record.name === 'Placemark') {
      addPlacemark(record, name);
    } else if (record.name === 'name') {
      document.name ||= record.text;
    } else if (STYLE_ELEMENTS.includes(record.name)) {
      sharedStyles.set(record.id ?? '', readStyleReference(record));
    } else if (OVERLAY_ELEMENTS.includes(record.name)) {
      document.skippedItems.push({ reason: 'imageOverlay', name });
    } else if (!archivePaths.includes(findText(record, 'Link', 'href') ?? '')) {
      document.skippedItems.push({ reason: 'link', name });
    }
  }

  await readRecords(chunks, addRecord, task.createSubtask(0, 0.95));
  // A shared style may follow the placemarks that use it.
  await task.createSubtask(0.95, 1).forEach(placemarks, ({ feature, styleReference }) => {
    feature.style = resolveStyle(styleReference, sharedStyles);
    document.features.push(feature);
  });
  return document;
}

function readExtendedData(placemark: KmlElement): Partial<Record<string, string>> {
  const extendedData = findElement(placemark, 'ExtendedData');
  const fields = [
    ...filterChildren(extendedData, 'Data'),
    ...filterChildren(findElement(extendedData, 'SchemaData'), 'SimpleData'),
  ];
  return Object.fromEntries(
    fields.map((field) => [field.id ?? '', findText(field, 'value') ?? field.text]),
  );
}

/** Builds a tree for each record and for the document's name, and discards the rest. */
function readRecords(
  chunks: string[],
  onRecord: (record: KmlElement) => void,
  task: Task,
): Promise<void> {
  const openElements: KmlElement[] = [];
  let current: KmlElement | undefined;
  /** The depth of HTML elements that a description holds without escaping. */
  let markupDepth = 0;

  function appendText(text: string): void {
    if (current) {
      current.text += text;
    }
  }

  function openElement(name: string, attributes: XmlAttributes, parentName?: string): void {
    if (current?.name === 'description') {
      markupDepth++;
      appendText(`<${name}>`);
    } else if (
      current ||
      RECORD_ELEMENTS.includes(name) ||
      (name === 'name' && parentName === 'Document')
    ) {
      const id = attributes.name ?? attributes.id ?? attributes['kml:id'];
      const element = { name, id, text: '', children: [] };
      current?.children.push(element);
      openElements.push(element);
      current = element;
    }
  }

  function closeElement(name: string): void {
    if (markupDepth > 0) {
      markupDepth--;
      appendText(`</${name}>`);
      return;
    }
    const element = openElements.pop();
    current = openElements[openElements.length - 1];
    if (element && !current) {
      onRecord(element);
    }
  }

  return readXml(chunks, { openElement, appendText, closeElement }, task);
}
