import { rmSync } from 'node:fs';
import path from 'node:path';
import { importDrive } from '../../../test/support/importDrive';
import {
  createDrive,
  createLibraryServices,
  describeLibrary,
  launchLibrary,
  listContainerFiles,
} from '../../../test/support/libraryFixture';
import { deleteEventsAtom } from '../library/editLibrary';
import { openEventAtom, requireOpenedEventAtom } from '../library/openedEvent';
import { importJobAtom } from './importJob';
import { copyLinkedEventsAtom } from './startImport';

const EVENT_ID = 'event-2026-11-15_09-00-05';
const BACK_CLIP_PATH = 'TeslaCam/SentryClips/2026-11-15_09-00-05/2026-11-15_09-00-00-back.mp4';
const RECENT_ID = 'recent-2026-11-15_09-00-00';
const READY_ON_DEVICE = { status: 'ready', event: { summary: { storageKind: 'device', durationMs: 4000 } } };

async function linkDrive(drive: string, services = createLibraryServices()) {
  const store = await launchLibrary(services);
  await importDrive(store, drive, 'link');
  return store;
}

describe('a copy of a linked event', () => {
  test('opens without its drive although a clip is encrypted', async () => {
    const drive = createDrive({
      getClipOverrides: (camera) => (camera === 'back' ? { damage: 'encrypted' } : undefined),
    });
    const store = await linkDrive(drive);

    await store.set(copyLinkedEventsAtom, [EVENT_ID]);

    rmSync(drive, { recursive: true });
    expect(await store.set(openEventAtom, EVENT_ID)).toMatchObject(READY_ON_DEVICE);
  });

  test.each(['the library', 'a scan'])(
    'from %s opens without its drive although the car has overwritten its first minute',
    async (origin) => {
      const drive = createDrive(
        { kind: 'recent', cameras: ['front'] },
        { kind: 'recent', cameras: ['front'], startLocalTime: '2026-11-15T09:01:00' },
      );
      const store = await linkDrive(drive);
      rmSync(path.join(drive, 'TeslaCam/RecentClips/2026-11-15_09-00-00-front.mp4'));

      await (origin === 'a scan' ? importDrive(store, drive) : store.set(copyLinkedEventsAtom, [RECENT_ID]));

      rmSync(drive, { recursive: true });
      expect(await store.set(openEventAtom, RECENT_ID)).toMatchObject(READY_ON_DEVICE);
    },
  );

  test('gets a vanished clip back from a later import', async () => {
    const drive = createDrive({});
    const store = await linkDrive(drive);
    rmSync(path.join(drive, BACK_CLIP_PATH));
    await store.set(copyLinkedEventsAtom, [EVENT_ID]);

    await importDrive(store, createDrive({}));

    const { timeline } = await store.set(requireOpenedEventAtom, EVENT_ID);
    expect(timeline.segments[0].clips.back?.status).toBe('ok');
  });

  test('keeps every link if no clip could be copied', async () => {
    const drive = createDrive({});
    const store = await linkDrive(drive);
    rmSync(path.join(drive, 'TeslaCam/SentryClips'), { recursive: true });

    await store.set(copyLinkedEventsAtom, [EVENT_ID]);

    expect(await store.set(openEventAtom, EVENT_ID)).toMatchObject({ status: 'sourceAbsent' });
  });
});

test('events that are deleted during or before their copy stay deleted', async () => {
  const eventIds = [EVENT_ID, 'event-2026-11-15_10-00-05'];
  const services = createLibraryServices();
  const store = await linkDrive(createDrive({}, { startLocalTime: '2026-11-15T10:00:00' }), services);
  const { copyFile } = services.externalStorage;
  jest.spyOn(services.externalStorage, 'copyFile').mockImplementationOnce(async (...copyArguments) => {
    await store.set(deleteEventsAtom, eventIds);
    return copyFile(...copyArguments);
  });

  await store.set(copyLinkedEventsAtom, eventIds);

  expect(describeLibrary(store)).toEqual([]);
  expect(listContainerFiles(store)).toEqual([]);
  expect(store.get(importJobAtom)).toMatchObject({ status: 'completed', skippedEvents: [] });
});
