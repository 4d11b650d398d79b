import { sumMeasurements, type MeasurementSums } from '../model/projectSummary';
import type { Shape } from '../model/shape';

/** A project's shapes in drawing order. Each is one record, numbered in that order. */
export class ShapeTable {
  readonly features = new Map<string, Shape>();
  /** Keeps the numbers of deleted shapes, so that undo restores the drawing order. */
  private readonly recordNumbers = new Map<string, number>();
  private readonly changedRecords = new Map<number, Shape | undefined>();
  private readonly sums: MeasurementSums;
  private polygonCount = 0;
  private nextRecordNumber = 0;
  private isOrdered = true;

  /** `records` are in ascending order. A damaged one has a null value and reserves its number. */
  constructor(records: [number, Shape | null][]) {
    for (const [recordNumber, shape] of records) {
      this.nextRecordNumber = recordNumber + 1;
      if (shape) {
        this.features.set(shape.id, shape);
        this.recordNumbers.set(shape.id, recordNumber);
        this.polygonCount += shape.areaM2 === null ? 0 : 1;
      }
    }
    this.sums = sumMeasurements(this.features.values());
  }

  put(shape: Shape): void {
    const previousShape = this.features.get(shape.id);
    if (previousShape) {
      this.addToSums(previousShape, -1);
    } else if (this.recordNumbers.has(shape.id)) {
      this.isOrdered = false;
    }
    this.addToSums(shape, 1);
    this.features.set(shape.id, shape);
    this.changedRecords.set(this.assignRecordNumber(shape.id), shape);
  }

  delete(shape: Shape): void {
    this.addToSums(shape, -1);
    this.features.delete(shape.id);
    this.changedRecords.set(this.assignRecordNumber(shape.id), undefined);
  }

  /** Returns the records that changed since the last call. A deleted one is undefined. */
  finishEdit(): [number, Shape | undefined][] {
    if (!this.isOrdered) {
      this.restoreOrder();
    }
    const records = [...this.changedRecords];
    this.changedRecords.clear();
    return records;
  }

  /** Running sums keep rounding errors, which must not show as a negative or phantom total. */
  getSums(): MeasurementSums {
    const polylineCount = this.features.size - this.polygonCount;
    return {
      areaSumM2: this.polygonCount > 0 ? Math.max(0, this.sums.areaSumM2) : 0,
      lengthSumM: polylineCount > 0 ? Math.max(0, this.sums.lengthSumM) : 0,
    };
  }

  private assignRecordNumber(shapeId: string): number {
    const recordNumber = this.recordNumbers.get(shapeId) ?? this.nextRecordNumber++;
    this.recordNumbers.set(shapeId, recordNumber);
    return recordNumber;
  }

  private addToSums({ areaM2, lengthM }: Shape, sign: 1 | -1): void {
    if (areaM2 === null) {
      this.sums.lengthSumM += sign * lengthM;
    } else {
      this.sums.areaSumM2 += sign * areaM2;
      this.polygonCount += sign;
    }
  }

  /** A Map can only append. `recordNumbers` is in drawing order, so it guides the reinsertion. */
  private restoreOrder(): void {
    for (const shapeId of this.recordNumbers.keys()) {
      const shape = this.features.get(shapeId);
      if (shape) {
        this.features.delete(shapeId);
        this.features.set(shapeId, shape);
      }
    }
    this.isOrdered = true;
  }
}
