import * as fc from 'fast-check';
import { toLocalMs } from '../time/localTimestamp';
import {
  formatFileTimestamp,
  isIgnoredDirectory,
  parseCategory,
  parseClipName,
  parseDirectoryTimestamp,
} from './fileNames';

test.each([
  ['2026-11-15_09-00-07-front.mp4', '2026-11-15T09:00:07', 'front'],
  ['2026-11-15_09-00-07-left_pillar.mp4', '2026-11-15T09:00:07', 'leftPillar'],
  ['2026-11-15_09-00-07-RIGHT_REPEATER.MP4', '2026-11-15T09:00:07', 'rightRepeater'],
  ['2019-05-05_17-41-rear_view.mp4', '2019-05-05T17:41:00', 'back'],
  ['2024-02-29_23-59-59-back.mp4', '2024-02-29T23:59:59', 'back'],
  ['2026-03-08_02-30-00-front.mp4', '2026-03-08T02:30:00', 'front'],
])('parses the clip name %s', (fileName, timestamp, camera) => {
  expect(parseClipName(fileName)).toEqual({ timestamp, camera });
});

test.each([
  'event.mp4',
  '._2026-11-15_09-00-07-front.mp4',
  '2026-0~1.MP4',
  '2026-11-15_09-00-07-front.mp4~',
  '2026-11-15_09-00-07-constructor.mp4',
  '2026-02-30_09-00-07-front.mp4',
  '2026-11-15_24-00-00-front.mp4',
  '../2026-11-15_09-00-07-front.mp4',
])('ignores the file %s', (fileName) => {
  expect(parseClipName(fileName)).toBeNull();
});

test.each([
  ['2026-11-15_09-10-07', '2026-11-15T09:10:07'],
  ['2019-05-05_17-42', '2019-05-05T17:42:00'],
  ['2026-11-15_09-10-07 hit and run', '2026-11-15T09:10:07'],
  ['2026-11-15', null],
])('reads the timestamp of the directory %s', (directoryName, timestamp) => {
  expect(parseDirectoryTimestamp(directoryName)).toBe(timestamp);
});

test('recognizes a category in any letter case', () => {
  expect(['SentryClips', 'savedclips', 'RECENTCLIPS', 'Clips'].map(parseCategory)).toEqual([
    'sentry',
    'saved',
    'recent',
    null,
  ]);
});

test('ignores hidden, short-name and non-dashcam directories', () => {
  const names = ['.Trashes', '2026-0~1', 'TeslaTrackMode', 'photobooth', '$RECYCLE.BIN', 'TeslaCam'];

  expect(names.filter((name) => !isIgnoredDirectory(name))).toEqual(['TeslaCam']);
});

test('gives a name with one character changed either no result or a time that it spells', () => {
  const fileName = '2026-11-15_09-00-07-front.mp4';
  const character = fc.oneof(fc.constantFrom(...'0123456789'), fc.string({ unit: 'binary', maxLength: 2 }));
  fc.assert(
    fc.property(fc.nat(fileName.length), character, (index, text) => {
      const changedName = fileName.slice(0, index) + text + fileName.slice(index + 1);
      const clipName = parseClipName(changedName);
      return (
        clipName === null ||
        (Number.isFinite(toLocalMs(clipName.timestamp)) &&
          changedName.startsWith(formatFileTimestamp(clipName.timestamp)))
      );
    }),
    { seed: 1, numRuns: 3000 },
  );
});
