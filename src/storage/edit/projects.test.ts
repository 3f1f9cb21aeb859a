import { createMemoryKeyValueStore } from '../../../dev/node/memoryKeyValueStore';
import { buildEventData, composeReferenceFrame } from '../../../test/builders/buildEventData';
import { buildTimeline } from '../../../test/builders/buildTimeline';
import storedTexts from '../../../test/fixtures/storedFormats/project.v1.json';
import { createTestStore } from '../../../test/support/testServices';
import { addMask, removeMask, setMaskKeyframe, setMaskRange } from '../../domain/edit/editMasks';
import { putSpeedRange } from '../../domain/edit/editRanges';
import { setLayout } from '../../domain/edit/editStyle';
import { LAYOUT } from '../../domain/edit/layout';
import { getMaskRectAt } from '../../domain/edit/privacyMasks';
import type { Project } from '../../domain/edit/project';
import {
  getProjectTimeMapping,
  resolveMasks,
  resolveSpeedRanges,
  resolveTrimRange,
  setTrimRange,
} from '../../domain/edit/projectTimes';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import type { TimeRange } from '../../domain/time/timeRange';
import { createAppStore, type AppStore } from '../appStore';
import { settingsAtom } from '../preferences/settings';
import { getProject, saveProjectAtom } from './projects';

const firstTimeline = buildTimeline({ sourceEventId: 'first' });
const secondTimeline = buildTimeline({ sourceEventId: 'second', startLocalTime: '2026-11-15T09:01:00' });
const mergedTimeline = buildTimeline({ sourceEventId: 'first', segmentDurationsMs: [60_000, 60_000] });
mergedTimeline.segments[1]!.sourceEventId = 'second';

function editProject(store: AppStore, timeline: EventTimeline, update: (project: Project) => Project) {
  store.set(saveProjectAtom, timeline, update(getProject(store.get, timeline)));
}

function saveMask(store: AppStore, timeline: EventTimeline, id: string, range: TimeRange) {
  editProject(store, timeline, (project) => {
    const [source] = composeReferenceFrame(project, buildEventData({ timeline })).sources;
    return setMaskRange(addMask(project, timeline, id, source!, range.startMs), timeline, id, range);
  });
}

function readMasks(store: AppStore, timeline: EventTimeline) {
  return resolveMasks(getProject(store.get, timeline), timeline).sort(
    (first, second) => first.startMs - second.startMs,
  );
}

test('opens a project of version 1', () => {
  const { store } = createTestStore({ keyValueStore: createMemoryKeyValueStore(storedTexts) });

  const project = getProject(store.get, firstTimeline);

  expect(project).toMatchObject({ layoutId: 4, overlays: [{ text: '@owner' }], masks: [{ camera: 'back' }] });
  expect(getProjectTimeMapping(project, firstTimeline).outputDurationMs).toBe(28_750);
});

test('keeps an edit across a relaunch', () => {
  const { store, services } = createTestStore();

  editProject(store, firstTimeline, (project) => setLayout(project, LAYOUT.sixGrid));

  expect(getProject(createAppStore(services).get, firstTimeline).layoutId).toBe(8);
});

test('an event that was never edited gets the default handles', () => {
  const { store } = createTestStore();
  editProject(store, firstTimeline, (project) => setLayout(project, LAYOUT.sixGrid));

  store.set(settingsAtom, { defaultHandles: ['@owner'] });

  expect(getProject(store.get, secondTimeline)).toMatchObject({
    layoutId: 6,
    overlays: expect.arrayContaining([expect.objectContaining({ text: '@owner' })]),
  });
});

test('a merge keeps the masks of both events at their footage', () => {
  const { store } = createTestStore();

  saveMask(store, firstTimeline, 'plate', { startMs: 10_000, endMs: 20_000 });
  saveMask(store, secondTimeline, 'face', { startMs: 5_000, endMs: 6_000 });

  expect(readMasks(store, mergedTimeline)).toMatchObject([
    { id: 'plate', startMs: 10_000, endMs: 20_000 },
    { id: 'face', startMs: 65_000, endMs: 66_000 },
  ]);
});

test('a merge hides the location if either event did', () => {
  const { store } = createTestStore();

  editProject(store, secondTimeline, (project) => ({ ...project, isSpeedAndLocationHidden: true }));
  editProject(store, firstTimeline, (project) => setLayout(project, LAYOUT.single));

  expect(getProject(store.get, mergedTimeline)).toMatchObject({ isSpeedAndLocationHidden: true });
});

test('a merge does not trim the added event away', () => {
  const { store } = createTestStore();

  editProject(store, firstTimeline, (project) =>
    setTrimRange(project, firstTimeline, { startMs: 5_000, endMs: 9_000 }),
  );

  expect(resolveTrimRange(getProject(store.get, mergedTimeline), mergedTimeline)).toEqual({
    startMs: 5_000,
    endMs: 120_000,
  });
});

test('a split leaves both parts the style and their share of the trim and of a speed range', () => {
  const { store } = createTestStore();

  editProject(store, mergedTimeline, (project) => {
    const trimmedProject = setTrimRange(setLayout(project, LAYOUT.single), mergedTimeline, {
      startMs: 5_000,
      endMs: 100_000,
    });
    return putSpeedRange(trimmedProject, mergedTimeline, {
      id: 'range',
      speed: 4,
      startMs: 50_000,
      endMs: 70_000,
    });
  });

  const parts = [firstTimeline, secondTimeline].map((timeline) => {
    const project = getProject(store.get, timeline);
    return [project.layoutId, resolveTrimRange(project, timeline), resolveSpeedRanges(project, timeline)];
  });
  expect(parts).toMatchObject([
    [1, { startMs: 5_000, endMs: 60_000 }, [{ startMs: 50_000, endMs: 60_000 }]],
    [1, { startMs: 0, endMs: 40_000 }, [{ startMs: 0, endMs: 10_000 }]],
  ]);
});

test('a mask that moves across a split continues from where it was', () => {
  const { store } = createTestStore();
  const rect = { x: 0, y: 0, width: 0.1, height: 0.1 };
  saveMask(store, mergedTimeline, 'plate', { startMs: 50_000, endMs: 70_000 });

  editProject(store, mergedTimeline, (project) =>
    setMaskKeyframe(project, mergedTimeline, 'plate', 50_000, rect),
  );
  editProject(store, mergedTimeline, (project) =>
    setMaskKeyframe(project, mergedTimeline, 'plate', 70_000, { ...rect, x: 0.5 }),
  );

  const [mask] = readMasks(store, secondTimeline);
  expect(mask).toMatchObject({ startMs: 0, endMs: 10_000 });
  expect(getMaskRectAt(mask!.keyframes, 0).x).toBe(0.25);
});

test('a mask that was removed after a split stays removed after the next merge', () => {
  const { store } = createTestStore();
  saveMask(store, mergedTimeline, 'plate', { startMs: 10_000, endMs: 20_000 });
  saveMask(store, mergedTimeline, 'face', { startMs: 70_000, endMs: 80_000 });

  editProject(store, secondTimeline, (project) => removeMask(project, 'face'));

  expect(readMasks(store, mergedTimeline).map(({ id }) => id)).toEqual(['plate']);
});

test('a mask across a split that was moved in the later part keeps that movement after the next merge', () => {
  const { store } = createTestStore();
  const rect = { x: 0.75, y: 0, width: 0.1, height: 0.1 };
  saveMask(store, mergedTimeline, 'plate', { startMs: 50_000, endMs: 70_000 });

  editProject(store, secondTimeline, (project) =>
    setMaskKeyframe(project, secondTimeline, 'plate', 5_000, rect),
  );

  expect(
    readMasks(store, mergedTimeline).map(({ keyframes }) => getMaskRectAt(keyframes, 65_000)),
  ).toContainEqual(rect);
});

test('an edit wins over an older one even if the clock went back', () => {
  let epochMs = 2_000;
  const { store } = createTestStore({ clock: { getEpochMs: () => epochMs, getMonotonicMs: () => 0 } });
  editProject(store, firstTimeline, (project) => setLayout(project, LAYOUT.single));

  epochMs = 1_000;
  editProject(store, mergedTimeline, (project) => setLayout(project, LAYOUT.sixGrid));

  expect(getProject(store.get, mergedTimeline).layoutId).toBe(8);
});

describe('after a repair gives a segment its duration', () => {
  const repairedTimeline = buildTimeline({ segmentDurationsMs: [60_000, 60_000, 60_000] });

  function buildDamagedTimeline(segmentDurationsMs: number[]) {
    const timeline = buildTimeline({ segmentDurationsMs });
    timeline.segments.forEach((segment, index) => {
      segment.timestamp = repairedTimeline.segments[index]!.timestamp;
    });
    return timeline;
  }

  test.each([[[0, 60_000, 60_000]], [[60_000, 60_000, 0]]])(
    'a mask of the whole event %j also covers that segment',
    (segmentDurationsMs) => {
      const { store } = createTestStore();

      saveMask(store, buildDamagedTimeline(segmentDurationsMs), 'plate', { startMs: 0, endMs: 120_000 });

      expect(readMasks(store, repairedTimeline)).toMatchObject([{ startMs: 0, endMs: 180_000 }]);
    },
  );

  test('a mask across that segment still ends on the same frame', () => {
    const { store } = createTestStore();

    saveMask(store, buildDamagedTimeline([60_000, 0, 60_000]), 'plate', { startMs: 50_000, endMs: 70_000 });

    expect(readMasks(store, repairedTimeline)).toMatchObject([{ startMs: 50_000, endMs: 130_000 }]);
  });
});

test('a mask across a split that was removed in one part still covers the other after the next merge', () => {
  const { store } = createTestStore();
  saveMask(store, mergedTimeline, 'plate', { startMs: 50_000, endMs: 70_000 });

  editProject(store, firstTimeline, (project) => removeMask(project, 'plate'));

  expect(readMasks(store, mergedTimeline)).toMatchObject([{ endMs: 70_000 }]);
});
