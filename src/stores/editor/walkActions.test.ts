import { createSession } from '../../../test/editorSession';
import { createPath, expectWithinRatio } from '../../../test/geometry';
import { PLOT_A } from '../../../test/seed';
import { getDraftGaps, getDraftPoints } from '../../editor/draft';
import { undoDraft } from './draftActions';
import { setInputMethod, setMode } from './modeActions';
import { handleLocationFix, interruptWalk, pauseWalk, startWalk } from './walkActions';

async function startWalking(mode = 'polyline') {
  const session = await createSession({ mode, inputMethod: 'gpsTrack' });
  await startWalk(session.editor);
  let timestampMs = 0;

  function emitFix(position, { accuracyM = 2, elapsedMs = 1_000 } = {}) {
    timestampMs += elapsedMs;
    handleLocationFix(session.editor, { ...position, accuracyM, timestampMs });
  }

  return {
    ...session,
    emitFix,
    walkEastTo: (eastM, options) => emitFix(createPath([[eastM, 0]])[0], options),
    getPointCount: () => getDraftPoints(session.getState().draft).length,
    getGaps: () => getDraftGaps(session.getState().draft),
  };
}

test('fixes at the corners of Plot A give its area despite a distant, inaccurate fix', async () => {
  const { emitFix, getState } = await startWalking('polygon');
  PLOT_A.slice(0, 2).forEach((corner) => emitFix(corner, { accuracyM: 4 }));
  emitFix(createPath([[200, 0]], PLOT_A[1])[0], { accuracyM: 80 });
  PLOT_A.slice(2).forEach((corner) => emitFix(corner, { accuracyM: 4 }));
  expectWithinRatio(getState().draftShape.areaM2, 8_588.92, 1e-4);
});

test.each([
  ['a move shorter than 3 m', 2.9, 1, 1],
  ['a move shorter than the accuracy', 9, 10, 1],
  ['a fix worse than 25 m', 100, 26, 1],
  ['a move longer than 3 m and the accuracy', 26, 25, 2],
])('%s leaves the expected number of points', async (_name, eastM, accuracyM, expectedCount) => {
  const { walkEastTo, getPointCount } = await startWalking();
  walkEastTo(0);
  walkEastTo(eastM, { accuracyM });
  expect(getPointCount()).toBe(expectedCount);
});

test('the draft is stored as it grows', async () => {
  const { editor, walkEastTo } = await startWalking();
  [0, 5, 10].forEach((eastM) => walkEastTo(eastM));
  expect(getDraftPoints(editor.document.getDraft())).toHaveLength(3);
});

test('a lost signal leaves a gap', async () => {
  const { walkEastTo, getGaps } = await startWalking();
  walkEastTo(0);
  walkEastTo(50, { elapsedMs: 40_000 });
  expect(getGaps()).toEqual([
    createPath([
      [0, 0],
      [50, 0],
    ]),
  ]);
});

test('an interruption leaves a gap however soon the next fix comes', async () => {
  const { editor, walkEastTo, getGaps } = await startWalking();
  walkEastTo(0);
  interruptWalk(editor);
  walkEastTo(50);
  expect(getGaps()).toHaveLength(1);
});

test('standing still with a signal leaves no gap', async () => {
  const { walkEastTo, getGaps } = await startWalking();
  for (let second = 0; second < 60; second++) {
    walkEastTo(0);
  }
  walkEastTo(12);
  expect(getGaps()).toEqual([]);
});

test.each([
  ['pausing', pauseWalk, 2],
  ['Undo', undoDraft, 1],
  ['choosing another input method', (editor) => setInputMethod(editor, 'vertex'), 2],
  ['choosing Marker mode', (editor) => setMode(editor, 'marker'), 3],
])('after %s, a further fix leaves the expected number of points', async (_name, act, count) => {
  const { editor, walkEastTo, getPointCount } = await startWalking();
  walkEastTo(0);
  walkEastTo(20);
  act(editor);
  walkEastTo(40);
  expect(getPointCount()).toBe(count);
});

test('Undo removes about the last 10 m', async () => {
  const { editor, walkEastTo, getState } = await startWalking();
  for (let eastM = 0; eastM <= 40; eastM += 4) {
    walkEastTo(eastM);
  }
  undoDraft(editor);
  expect(getState().draftShape.lengthM).toBeCloseTo(28);
});

test('recording does not start if the input method changed during the prompt', async () => {
  const { editor, getState } = await createSession({ mode: 'polygon', inputMethod: 'gpsTrack' });
  const start = startWalk(editor);
  setInputMethod(editor, 'freehand');
  await start;
  expect(getState().walkStatus).toBe('idle');
});

test('the map follows a walker who leaves the centre', async () => {
  const { editor, walkEastTo } = await startWalking();
  walkEastTo(0);
  walkEastTo(60);
  expect(editor.camera.getViewport().camera).toEqual({ ...createPath([[60, 0]])[0], zoom: 18 });
});
