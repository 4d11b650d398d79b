/**
 * Imports real map files and compares them with `manifest.tsv` (feature counts) and
 * `stated_areas.tsv` (field areas) in SAMPLES_DIRECTORY. The files are not in the repository.
 */

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import type { MapFile } from '../src/formats/mapFile';
import { parseMapFile } from '../src/formats/parseMapFile';

const MAX_RELATIVE_AREA_ERROR = 0.0001;

type Row = Record<string, string>;

const samplesDirectory = process.env.SAMPLES_DIRECTORY ?? '../shared/samples';

function readTable(fileName: string): Row[] {
  const text = readFileSync(path.join(samplesDirectory, fileName), 'utf8');
  return Papa.parse<Row>(text, { delimiter: '\t', header: true, skipEmptyLines: true }).data;
}

function compareCounts({ shapes, markers, skippedItems }: MapFile, expected: Row): string[] {
  const counts = {
    point_count: markers.length,
    line_count: shapes.filter(({ kind }) => kind === 'polyline').length,
    polygon_count: shapes.filter(({ kind }) => kind === 'polygon').length,
    hole_count: shapes.flatMap(({ holes }) => holes).length,
    degenerate_count: skippedItems.length,
  };
  return Object.entries(counts)
    .filter(([column, count]) => count !== Number(expected[column]))
    .map(([column, count]) => `${column} is ${count}, expected ${expected[column]}`);
}

function compareAreas({ shapes }: MapFile, expectedAreas: Row[]): string[] {
  return expectedAreas.flatMap(({ feature_index: index, sphere_area_m2: expectedM2 }) => {
    const areaM2 = shapes[Number(index)]?.areaM2 ?? NaN;
    return Math.abs(areaM2 / Number(expectedM2) - 1) <= MAX_RELATIVE_AREA_ERROR
      ? []
      : [`area of feature ${index} is ${areaM2} m², expected ${expectedM2}`];
  });
}

async function checkSample(expected: Row, expectedAreas: Row[]): Promise<string[]> {
  try {
    const file = await parseMapFile(readFileSync(path.join(samplesDirectory, expected.file)));
    return [...compareCounts(file, expected), ...compareAreas(file, expectedAreas)];
  } catch (error) {
    return [String(error)];
  }
}

async function checkSamples(): Promise<void> {
  const areaRows = readTable('stated_areas.tsv');
  for (const row of readTable('manifest.tsv')) {
    const expectedAreas = areaRows.filter(({ file }) => file === row.file);
    const failures = await checkSample(row, expectedAreas);
    console.log(`${failures.length === 0 ? 'ok  ' : 'FAIL'} ${row.file}`);
    for (const failure of failures) {
      console.log(`     ${failure}`);
      process.exitCode = 1;
    }
  }
}

if (existsSync(samplesDirectory)) {
  void checkSamples();
} else {
  console.log(`Skipped: SAMPLES_DIRECTORY ${samplesDirectory} does not exist.`);
}
