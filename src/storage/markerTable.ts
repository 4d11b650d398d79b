import type { Marker } from '../model/marker';

/** A marker with the longest title and note is under 4 KB of JSON, so a chunk is under 128 KB. */
const MAX_CHUNK_MARKER_COUNT = 32;

interface Chunk {
  recordNumber: number;
  markers: Marker[];
}

/** A project's markers in insertion order. Each record is a chunk of consecutive markers. */
export class MarkerTable {
  readonly features = new Map<string, Marker>();
  private readonly chunksByMarkerId = new Map<string, Chunk>();
  private readonly changedChunks = new Set<Chunk>();
  private lastChunk: Chunk = { recordNumber: 0, markers: [] };

  /** `records` are in ascending order. A damaged one has a null value and reserves its number. */
  constructor(records: [number, Marker[] | null][]) {
    for (const [recordNumber, markers] of records) {
      if (markers) {
        this.lastChunk = { recordNumber, markers: [] };
        markers.forEach((marker) => this.appendToLastChunk(marker));
      } else {
        this.lastChunk = { recordNumber: recordNumber + 1, markers: [] };
      }
    }
  }

  put(marker: Marker): void {
    const chunk = this.chunksByMarkerId.get(marker.id);
    if (chunk) {
      chunk.markers[chunk.markers.findIndex(({ id }) => id === marker.id)] = marker;
      this.features.set(marker.id, marker);
    } else {
      if (this.lastChunk.markers.length >= MAX_CHUNK_MARKER_COUNT) {
        this.lastChunk = { recordNumber: this.lastChunk.recordNumber + 1, markers: [] };
      }
      this.appendToLastChunk(marker);
    }
    this.changedChunks.add(chunk ?? this.lastChunk);
  }

  delete(marker: Marker): void {
    const chunk = this.chunksByMarkerId.get(marker.id);
    if (chunk) {
      chunk.markers.splice(chunk.markers.indexOf(marker), 1);
      this.changedChunks.add(chunk);
    }
    this.chunksByMarkerId.delete(marker.id);
    this.features.delete(marker.id);
  }

  /** Returns copies of the records that changed since the last call. An empty one is undefined. */
  finishEdit(): [number, Marker[] | undefined][] {
    const chunks = [...this.changedChunks];
    this.changedChunks.clear();
    return chunks.map(({ recordNumber, markers }) => [
      recordNumber,
      markers.length > 0 ? markers.slice() : undefined,
    ]);
  }

  private appendToLastChunk(marker: Marker): void {
    this.lastChunk.markers.push(marker);
    this.chunksByMarkerId.set(marker.id, this.lastChunk);
    this.features.set(marker.id, marker);
  }
}
