import { execFileSync, spawnSync } from 'node:child_process';
import path from 'node:path';
import { createDrive } from '../../test/support/libraryFixture';

const NODE_ARGUMENTS = ['--import', 'tsx', path.join(__dirname, 'inspectDrive.ts')];

// 02:30 on this day does not exist in Los Angeles, and 23:59 is the next day in UTC there.
const drive = createDrive(
  {
    startLocalTime: '2026-03-08T02:30:00',
    utcOffsetMinutes: 60,
    telemetry: (eventTimeMs) => ({ speedKph: eventTimeMs < 1500 ? 36 : 72 }),
  },
  {
    kind: 'recent',
    startLocalTime: '2026-03-07T23:59:58',
    segmentDurationsMs: [2000, 2000],
    utcOffsetMinutes: null,
  },
);

test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'reports the times as the car wrote them in the zone %s',
  (timeZone) => {
    const output = execFileSync(process.execPath, [...NODE_ARGUMENTS, drive], {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });

    expect(JSON.parse(output).events).toMatchObject([
      {
        id: 'event-2026-03-08_02-30-05',
        startLocalTime: '2026-03-08T02:30:00',
        utcOffsetMinutes: 60,
        triggerEventTimeMs: 2000,
        telemetryPerSecond: [{ speedKph: 36 }, { speedKph: 36 }, { speedKph: 72 }, { speedKph: 72 }],
      },
      { startLocalTime: '2026-03-07T23:59:58', durationMs: 4000, utcOffsetMinutes: null, analysis: null },
    ]);
  },
);

test('fails with a message for an absent directory', () => {
  const { status, stderr } = spawnSync(process.execPath, [...NODE_ARGUMENTS, path.join(drive, 'absent')], {
    encoding: 'utf8',
  });

  expect([status, stderr]).toEqual([1, expect.stringContaining('is absent')]);
});
