import {
  addCut,
  findCutCameraAt,
  getDirectorBands,
  moveCut,
  removeCut,
  type DirectorCut,
} from './directorCuts';

const cuts: DirectorCut[] = [
  { atMs: 10_000, camera: 'back' },
  { atMs: 20_000, camera: 'front' },
];

test.each([
  [9_999, null],
  [10_000, 'back'],
  [19_999, 'back'],
  [20_000, 'front'],
])('at %d ms the cut camera is %s', (eventTimeMs, expectedCamera) => {
  expect(findCutCameraAt(cuts, eventTimeMs)).toBe(expectedCamera);
});

test('inserts a cut in time order', () => {
  expect(addCut(cuts, { atMs: 15_000, camera: 'leftPillar' }).map((cut) => cut.atMs)).toEqual([
    10_000, 15_000, 20_000,
  ]);
});

test('replaces a cut at the same time', () => {
  expect(addCut(cuts, { atMs: 10_000, camera: 'leftPillar' }).map((cut) => cut.camera)).toEqual([
    'leftPillar',
    'front',
  ]);
});

test('extends the previous band over a removed cut', () => {
  expect(getDirectorBands(removeCut(cuts, 1), 60_000)).toEqual([
    { camera: 'back', startMs: 10_000, endMs: 60_000 },
  ]);
});

test.each([
  [0, -500, 0],
  [0, 25_000, 19_900],
  [1, 5_000, 10_100],
  [1, 30_000, 30_000],
  [1, 70_000, 59_900],
])('moves cut %d towards %d ms and stops at %d ms', (cutIndex, atMs, expectedAtMs) => {
  expect(moveCut(cuts, cutIndex, atMs, 60_000)[cutIndex]?.atMs).toBe(expectedAtMs);
});

test('does not move a cut whose neighbors leave no room', () => {
  const denseCuts = addCut(addCut(cuts, { atMs: 10_030, camera: 'front' }), { atMs: 10_060, camera: 'back' });

  expect(moveCut(denseCuts, 1, 50_000, 60_000)).toEqual(denseCuts);
});
