import { createEventFinder } from './eventFinder';
import { measureListedEvent, type ListedEvent } from './listing';

/** The keys are directory paths whose first name is the picked directory. */
function findEvents(fileNamesByDirectory: Record<string, string[]>) {
  const finder = createEventFinder();
  const findings = Object.entries(fileNamesByDirectory).map(([directory, names]) => {
    const lineage = directory.split('/');
    const files = names.map((name) => ({ name, sizeBytes: 1000 }));
    return finder.addDirectory({ directoryPath: lineage.slice(1).join('/'), lineage, files });
  });
  return { findings, events: [...findings.flatMap(({ events }) => events), ...finder.finish()] };
}

const nameClips = (...times: string[]) => times.map((time) => `2026-11-15_${time}-front.mp4`);
const listIds = (events: ListedEvent[]) => events.map((event) => event.map(({ id }) => id));

test.each([
  ['drive/TeslaCam/SentryClips/2026-11-15_09-00-20', 'sentry'],
  ['backup/2025/teslacam/savedclips/2026-11-15_09-00-20', 'saved'],
  ['SentryClips/2026-11-15_09-00-20', 'sentry'],
  ['SentryClips/old/SavedClips/2026-11-15_09-00-20', 'saved'],
  ['2026-11-15_09-00-20', null],
])('gives %s the same id and the category %s', (directory, category) => {
  expect(findEvents({ [directory]: nameClips('09-00-00') }).events).toMatchObject([
    [{ id: 'event-2026-11-15_09-00-20', category }],
  ]);
});

test('treats a renamed directory with an event.json as one event', () => {
  const { events } = findEvents({ 'backup/Accident': [...nameClips('09-00-00', '09-05-00'), 'EVENT.JSON'] });

  expect(events).toMatchObject([
    [{ id: 'event-2026-11-15_09-00-00', eventJson: { filePath: 'Accident/EVENT.JSON' } }],
  ]);
});

test('makes one event per run of the clips that lie directly in a category directory', () => {
  const { events } = findEvents({ SavedClips: nameClips('09-00-00', '09-01-00', '12-00-00') });

  expect(listIds(events)).toEqual([['event-2026-11-15_09-00-00'], ['event-2026-11-15_12-00-00']]);
});

test('groups loose clips into Recent drives where the names are at most 62 s apart', () => {
  const { events } = findEvents({ Downloads: nameClips('09-00-00', '09-01-02', '09-02-05') });

  expect(listIds(events)).toEqual([
    ['recent-2026-11-15_09-02-05'],
    ['recent-2026-11-15_09-00-00', 'recent-2026-11-15_09-01-02'],
  ]);
});

test('joins a drive that crosses midnight, and reports a later drive without waiting', () => {
  const { findings, events } = findEvents({
    'RecentClips/2026-11-15': nameClips('00-00-30', '09-00-00'),
    'RecentClips/2026-11-14': ['2026-11-14_23-59-30-front.mp4'],
  });

  expect(listIds(findings[0].events)).toEqual([['recent-2026-11-15_09-00-00']]);
  expect(listIds(events)[1]).toEqual(['recent-2026-11-14_23-59-30', 'recent-2026-11-15_00-00-30']);
});

test('keeps the Recent clips of two backups apart', () => {
  const { events } = findEvents({
    'backup/b/RecentClips/2026-11-15': nameClips('09-01-00'),
    'backup/a/RecentClips/2026-11-15': nameClips('09-00-00'),
  });

  expect(events).toHaveLength(2);
});

test('estimates the last segment from the save time, and a segment before a gap as a minute', () => {
  const { events } = findEvents({
    'SavedClips/2026-11-15_09-05-20': nameClips('09-00-00', '09-01-01', '09-05-00'),
  });

  expect(events[0][0].clips.map((clip) => clip.estimatedDurationMs)).toEqual([61_000, 60_000, 20_000]);
  expect(measureListedEvent(events[0])).toEqual({
    startLocalTime: '2026-11-15T09:00:00',
    durationMs: 141_000,
    sizeBytes: 3000,
  });
});

test('lists one clip for two name forms of the same camera', () => {
  const { events } = findEvents({
    RecentClips: ['2019-05-05_17-41-back.mp4', '2019-05-05_17-41-00-rear_view.mp4'],
  });

  expect(events[0][0].clips).toHaveLength(1);
});

test('counts the clips under EncryptedClips and lists no event for them', () => {
  const { findings } = findEvents({
    'TeslaCam/EncryptedClips/SavedClips/2026-11-15_09-01-20': [
      ...nameClips('09-00-00', '09-01-00'),
      'event.json',
    ],
  });

  expect(findings).toEqual([{ events: [], encryptedClipCount: 2, emptyDirectoryCount: 0 }]);
});

test('counts an event directory without clips', () => {
  const { findings } = findEvents({ 'SavedClips/2026-11-15_09-01-20': ['event.json', 'event.mp4'] });

  expect(findings).toEqual([{ events: [], encryptedClipCount: 0, emptyDirectoryCount: 1 }]);
});
