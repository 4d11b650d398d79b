import fc from 'fast-check';
import { createHistory } from '../../src/editor/history';
import { buildMarker, buildShape } from '../seed';
import { buildNewProject, DRAFT, seedStores, startStores } from './support';

const SHAPE = buildShape();
const MARKER = buildMarker();
const MAX_UNDO_COUNT = 30;

/** A feature is `[serialNumber, text]`. Its serial number gives the expected drawing order. */
const EMPTY_MODEL = { name: 'farm', shapes: [], markers: [], draft: null };

const FAILURE_MODES = {
  none: () => false,
  allWrites: ({ method }) => method === 'setMany' || method === 'removeMany',
  removals: ({ method }) => method === 'removeMany',
  stagedWrites: ({ method, keys }) =>
    method === 'setMany' && keys.length < 400 && keys.some((key) => key.startsWith('pending@')),
};

const toShape = ([serialNumber, name]) => ({ ...SHAPE, id: String(serialNumber), name });
const toMarker = ([serialNumber, title]) => ({ ...MARKER, id: String(serialNumber), title });

/** Drives the real stores and a plain model of one project with the same commands. */
class Simulation {
  model = EMPTY_MODEL;
  /** The states that a crash may leave: the last one known to be saved, and all later ones. */
  recoverableModels = [EMPTY_MODEL];
  serialNumber = 0;

  async start(values) {
    this.stores = await startStores(values);
    this.failureMode = 'none';
    await this.open();
  }

  async open() {
    this.handle = this.stores.openDocument('farm');
    this.document = await this.handle.document;
    this.history = createHistory(this.document);
    this.undoStack = [];
    this.redoStack = [];
  }

  setModel(patch) {
    this.model = { ...this.model, ...patch };
    this.recoverableModels.push(this.model);
  }

  getFeatures() {
    return { shapes: this.model.shapes, markers: this.model.markers };
  }

  applyEdit(edit, patch) {
    this.document.applyEdit(edit);
    this.undoStack = [...this.undoStack, this.getFeatures()].slice(-MAX_UNDO_COUNT);
    this.redoStack = [];
    this.setModel(patch);
  }

  createFeatures(count) {
    return Array.from({ length: count }, () => [++this.serialNumber, 'new']);
  }

  add(shapeCount, markerCount) {
    const shapes = this.createFeatures(shapeCount);
    const markers = this.createFeatures(markerCount);
    this.applyEdit(
      { putShapes: shapes.map(toShape), putMarkers: markers.map(toMarker) },
      { shapes: [...this.model.shapes, ...shapes], markers: [...this.model.markers, ...markers] },
    );
  }

  change(list, offset) {
    const features = this.model[list];
    if (features.length > 0) {
      const index = offset % features.length;
      const feature = [features[index][0], `changed ${++this.serialNumber}`];
      this.applyEdit(
        list === 'shapes' ? { putShapes: [toShape(feature)] } : { putMarkers: [toMarker(feature)] },
        { [list]: features.with(index, feature) },
      );
    }
  }

  remove(list, offset, count) {
    const features = [...this.model[list]];
    if (features.length > 0) {
      const ids = features.splice(offset % features.length, count).map(([id]) => String(id));
      this.applyEdit(list === 'shapes' ? { deleteShapeIds: ids } : { deleteMarkerIds: ids }, {
        [list]: features,
      });
    }
  }

  undo() {
    this.history.undo();
    this.replay(this.undoStack, this.redoStack);
  }

  redo() {
    this.history.redo();
    this.replay(this.redoStack, this.undoStack);
  }

  replay(source, target) {
    if (source.length > 0) {
      target.push(this.getFeatures());
      this.setModel(source.pop());
    }
  }

  toggleDraft() {
    this.setModel({ draft: this.model.draft ? null : DRAFT });
    this.document.setDraft(this.model.draft);
  }

  rename() {
    this.setModel({ name: `farm ${++this.serialNumber}` });
    this.stores.libraryActions.renameProject('farm', this.model.name);
  }

  setFailureMode(failureMode) {
    this.failureMode = failureMode;
    this.stores.storage.shouldFail = FAILURE_MODES[failureMode];
  }

  async save() {
    await this.stores.save();
    if (!this.stores.saveStatus.getState().hasUnsavedChanges) {
      this.recoverableModels = [this.model];
    } else {
      expect(this.failureMode).not.toBe('none');
    }
  }

  /** Lets a write proceed part of the way. */
  async wait(microtaskCount) {
    for (let index = 0; index < microtaskCount; index++) {
      await Promise.resolve();
    }
  }

  async reopen() {
    this.handle.release();
    await this.wait(1);
    await this.open();
  }

  async crash() {
    await this.start(this.stores.storage.values);
    const state = this.readState();
    this.model = this.recoverableModels.findLast((model) => JSON.stringify(model) === state);
    expect(this.model).toBeDefined();
    this.recoverableModels = [this.model];
  }

  readState() {
    const { name, summary } = this.stores.library.getState().projects.get('farm');
    const shapes = [...this.document.shapes.values()].map(({ id, name }) => [Number(id), name]);
    const markers = [...this.document.markers.values()].map(({ id, title }) => [Number(id), title]);
    markers.sort((first, second) => first[0] - second[0]);
    expect([summary.shapeCount, summary.markerCount]).toEqual([shapes.length, markers.length]);
    expect(summary.areaSumM2).toBeCloseTo(shapes.length * SHAPE.areaM2, 3);
    return JSON.stringify({ name, shapes, markers, draft: this.document.getDraft() });
  }
}

function createCommand(weight, method, ...parameters) {
  return { weight, arbitrary: fc.tuple(fc.constant(method), ...parameters) };
}

const list = fc.constantFrom('shapes', 'markers');
const commandArbitrary = fc.oneof(
  createCommand(12, 'add', fc.integer({ min: 1, max: 3 }), fc.nat(40)),
  createCommand(1, 'add', fc.constant(410), fc.nat(40)),
  createCommand(8, 'change', list, fc.nat()),
  createCommand(8, 'remove', list, fc.nat(), fc.constantFrom(1, 1, 40, 500)),
  createCommand(10, 'undo'),
  createCommand(6, 'redo'),
  createCommand(3, 'toggleDraft'),
  createCommand(2, 'rename'),
  createCommand(6, 'setFailureMode', fc.constantFrom(...Object.keys(FAILURE_MODES))),
  createCommand(8, 'save'),
  createCommand(8, 'wait', fc.nat(30)),
  createCommand(3, 'reopen'),
  createCommand(4, 'crash'),
);

test('1,000 random sequences of edits, undo, failed writes and crashes match a model', async () => {
  const { storage } = await seedStores([buildNewProject('farm')]);

  async function runSequence(commands) {
    const simulation = new Simulation();
    await simulation.start(storage.values);
    const finalCommands = [['setFailureMode', 'none'], ['save'], ['crash']];
    for (const [method, ...parameters] of [...commands, ...finalCommands]) {
      await simulation[method](...parameters);
      expect(simulation.readState()).toBe(JSON.stringify(simulation.model));
    }
    const records = [...simulation.stores.storage.values.keys()].map((key) => key.split('@')[0]);
    expect(records.filter((record) => /^(pending|deleted)/.test(record))).toEqual([]);
    expect(new Set(records).size).toBe(records.length);
  }

  await fc.assert(
    fc.asyncProperty(fc.array(commandArbitrary, { minLength: 10, maxLength: 30 }), runSequence),
    { seed: 20270111, numRuns: 1_000 },
  );
});
