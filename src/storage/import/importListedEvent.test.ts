import path from 'node:path';
import { readClips } from '../../../test/support/directoryContent';
import { importDrive } from '../../../test/support/importDrive';
import {
  createDrive,
  createLibraryServices,
  describeLibrary,
  getContainerDirectory,
  launchLibrary,
  listContainerFiles,
  listReferencedFiles,
  recordFileReads,
} from '../../../test/support/libraryFixture';
import { splitEventAtom } from '../library/editLibrary';
import { eventSummariesAtom, unplayableSummariesAtom } from '../library/eventSummaries';
import { requireOpenedEventAtom } from '../library/openedEvent';
import { libraryUsageAtom } from '../library/storageUsage';
import { importJobAtom } from './importJob';

const EVENT_ID = 'event-2026-11-15_09-00-05';
const damageBackClip = (camera: string) => (camera === 'back' ? ({ damage: 'noMoov' } as const) : undefined);
const SECOND_CAR = { getClipOverrides: () => ({ paddingBytesPerFrame: 8 }) };
const buildRecentEvent = (time: string, options = {}) =>
  ({ kind: 'recent', startLocalTime: `2026-11-15T${time}`, ...options }) as const;

describe('a first import', () => {
  test('copies every byte and stores what the library shows', async () => {
    const store = await launchLibrary();
    const drive = createDrive({});

    const summaries = await importDrive(store, drive);

    expect(summaries).toMatchObject([
      {
        id: EVENT_ID,
        kind: 'sentry',
        durationMs: 4000,
        storageKind: 'device',
        city: 'Oakland',
        cameraCount: 2,
      },
    ]);
    expect(readClips(getContainerDirectory(store))).toEqual(readClips(drive));
    expect(store.get(libraryUsageAtom)).toEqual({
      copiedBytes: summaries[0].sizeBytes,
      copiedEventCount: 1,
      linkedEventCount: 0,
    });
  });

  test('links without reading a clip', async () => {
    const { services, readFileNames } = recordFileReads(createLibraryServices());

    const summaries = await importDrive(await launchLibrary(services), createDrive({}), 'link');

    expect(summaries).toMatchObject([{ storageKind: 'drive', isDurationEstimated: true, copiedBytes: 0 }]);
    expect(new Set(readFileNames)).toEqual(new Set(['event.json', 'thumb.png']));
  });

  test('copies a damaged clip and reports it', async () => {
    const store = await launchLibrary();
    const drive = createDrive({ getClipOverrides: damageBackClip });

    await importDrive(store, drive);

    expect(store.get(importJobAtom)).toMatchObject({ importedEventIds: [EVENT_ID], damagedClipCount: 1 });
    expect(readClips(getContainerDirectory(store))).toEqual(readClips(drive));
  });

  test.each([
    ['noMoov', 'damaged', EVENT_ID],
    ['empty', 'empty', null],
    ['encrypted', 'encrypted', null],
  ] as const)('skips a directory whose clips are all %s', async (damage, reason, repairableEventId) => {
    const store = await launchLibrary();

    expect(await importDrive(store, createDrive({ getClipOverrides: () => ({ damage }) }))).toEqual([]);

    expect(store.get(importJobAtom)?.skippedEvents).toMatchObject([{ reason, repairableEventId }]);
    expect(store.get(unplayableSummariesAtom)[0]?.id ?? null).toBe(repairableEventId);
    expect(listContainerFiles(store)).toEqual(listReferencedFiles(store));
  });
});

describe('importing again', () => {
  test('copies no clip and duplicates nothing', async () => {
    const { services, readFileNames } = recordFileReads(createLibraryServices());
    const store = await launchLibrary(services);
    const drive = createDrive({});
    await importDrive(store, drive);
    readFileNames.length = 0;

    await importDrive(store, drive);

    expect(describeLibrary(store)).toEqual([`${EVENT_ID} 4000`]);
    expect(readFileNames).toEqual(['event.json']);
  });

  test('adds a missing clip and event.json', async () => {
    const store = await launchLibrary();
    await importDrive(store, createDrive({ cameras: ['front'], eventJson: '{"city":' }));

    expect(await importDrive(store, createDrive({}))).toMatchObject([
      { id: EVENT_ID, cameraCount: 2, city: 'Oakland' },
    ]);
    expect(listContainerFiles(store)).toEqual(listReferencedFiles(store));
  });

  test('replaces a link to a damaged clip that was never probed', async () => {
    const store = await launchLibrary();
    await importDrive(store, createDrive({ getClipOverrides: damageBackClip }), 'link');

    await importDrive(store, createDrive({}), 'link');

    const { timeline } = await store.set(requireOpenedEventAtom, EVENT_ID);
    expect(describeLibrary(store)).toEqual([`${EVENT_ID} 4000`]);
    expect(timeline.segments[0].clips.back?.status).toBe('ok');
  });

  test('corrects the kind of an event directory that was picked without its category', async () => {
    const store = await launchLibrary();
    const drive = createDrive({ eventJson: null });
    const eventDirectory = path.join(drive, 'TeslaCam/SentryClips/2026-11-15_09-00-05');
    expect(await importDrive(store, eventDirectory)).toMatchObject([{ kind: 'saved' }]);

    await importDrive(store, drive);

    expect(await importDrive(store, eventDirectory)).toMatchObject([{ kind: 'sentry' }]);
  });

  test('keeps a Saved and a Sentry directory with one name apart', async () => {
    const store = await launchLibrary();
    const drive = createDrive(
      { kind: 'saved' },
      { startLocalTime: '2026-11-15T08:59:58', segmentDurationsMs: [6000] },
    );
    await importDrive(store, drive);

    expect(await importDrive(store, drive)).toMatchObject([
      { kind: 'saved', durationMs: 4000 },
      { kind: 'sentry', durationMs: 6000 },
    ]);
  });

  test.each([
    ['damaged', 'readable'],
    ['readable', 'damaged'],
  ])('keeps the readable clip if a %s one is followed by a %s one', async (...order) => {
    const store = await launchLibrary();
    const drives = { damaged: createDrive({ getClipOverrides: damageBackClip }), readable: createDrive({}) };

    for (const name of order) await importDrive(store, drives[name]);

    expect(describeLibrary(store)).toEqual([`${EVENT_ID} 4000`]);
    expect(readClips(getContainerDirectory(store))).toEqual(readClips(drives.readable));
    expect(listContainerFiles(store)).toEqual(listReferencedFiles(store));
  });

  test('does not turn a copy into a link', async () => {
    const store = await launchLibrary();
    await importDrive(store, createDrive({}));

    expect(await importDrive(store, createDrive({}), 'link')).toMatchObject([{ storageKind: 'device' }]);
  });

  test.each(['copy', 'link'] as const)(
    "gives a second car's recording its own event in %s mode, once",
    async (mode) => {
      const store = await launchLibrary();
      const [firstDrive, secondDrive] = [createDrive({}), createDrive(SECOND_CAR)];
      const [firstSummary] = await importDrive(store, firstDrive, mode);

      for (const drive of [secondDrive, firstDrive]) await importDrive(store, drive, mode);
      const summaries = await importDrive(store, secondDrive, mode);

      expect(summaries).toEqual([
        expect.objectContaining({ id: EVENT_ID, sizeBytes: firstSummary.sizeBytes }),
        expect.objectContaining({ id: expect.stringMatching(/^event-2026-11-15_09-00-05\.\d+$/) }),
      ]);
    },
  );
});

describe('Recent segments', () => {
  test.each(['copy', 'link'] as const)(
    'merge if they are adjacent or named a minute apart in %s mode',
    async (mode) => {
      const store = await launchLibrary();

      await importDrive(
        store,
        createDrive(
          buildRecentEvent('09:00:00'),
          buildRecentEvent('09:00:06'),
          buildRecentEvent('09:01:07'),
          buildRecentEvent('09:01:14'),
        ),
        mode,
      );

      expect(
        store.get(eventSummariesAtom).map(({ mergedFrom }) => mergedFrom.map((id) => id.slice(-8))),
      ).toEqual([['09-01-14'], ['09-00-00', '09-00-06', '09-01-07']]);
    },
  );

  test('are not linked if they are encrypted under the usual names', async () => {
    const store = await launchLibrary();
    const events = ['09:00:00', '09:01:00', '09:02:00'].map((time) =>
      buildRecentEvent(time, { getClipOverrides: () => ({ damage: 'encrypted' }) }),
    );

    expect(await importDrive(store, createDrive(...events), 'link')).toEqual([]);
    expect(store.get(importJobAtom)?.encryptedClipCount).toBe(6);
  });

  test('join two stored events when a later import fills the gap', async () => {
    const store = await launchLibrary();
    await importDrive(store, createDrive(buildRecentEvent('09:00:00'), buildRecentEvent('09:02:00')));

    await importDrive(store, createDrive(buildRecentEvent('09:01:00')));

    expect(describeLibrary(store)).toEqual(['recent-2026-11-15_09-00-00 12000']);
  });

  test('stay split when they are imported again', async () => {
    const store = await launchLibrary();
    const drive = createDrive(buildRecentEvent('09:00:00'), buildRecentEvent('09:01:00'));
    const [{ id }] = await importDrive(store, drive, 'link');
    await store.set(splitEventAtom, id);

    expect(await importDrive(store, drive)).toHaveLength(2);
  });

  test('keep a damaged last minute with the preceding one', async () => {
    const store = await launchLibrary();
    const damagedMinute = buildRecentEvent('09:01:00', { getClipOverrides: () => ({ damage: 'noMoov' }) });

    const [{ id }] = await importDrive(store, createDrive(buildRecentEvent('09:00:00'), damagedMinute));

    const { timeline } = await store.set(requireOpenedEventAtom, id);
    expect(timeline.segments.map((segment) => segment.durationMs)).toEqual([4000, 0]);
  });

  test('of two cars with the same names form two drives', async () => {
    const store = await launchLibrary();
    await importDrive(store, createDrive(buildRecentEvent('09:00:00')));

    const summaries = await importDrive(
      store,
      createDrive(buildRecentEvent('09:00:00', SECOND_CAR), buildRecentEvent('09:01:00', SECOND_CAR)),
    );

    expect(summaries.map((summary) => summary.durationMs)).toEqual([4000, 8000]);
  });

  test.each(['copy', 'link'] as const)(
    'of the repeated hour of a clock change form two drives in %s mode',
    async (mode) => {
      const drive = createDrive(
        ...['01:00:10', '01:00:40', '01:01:10', '01:01:40'].map((time) => buildRecentEvent(time)),
      );

      const summaries = await importDrive(await launchLibrary(), drive, mode);

      expect(summaries.map(({ mergedFrom }) => mergedFrom.map((id) => id.slice(-8)))).toEqual([
        ['01-00-40', '01-01-40'],
        ['01-00-10', '01-01-10'],
      ]);
    },
  );
});
