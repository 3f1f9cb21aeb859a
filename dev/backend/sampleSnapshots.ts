import type { Database } from '../../server/database';
import { upsertAccount } from '../../server/repositories/accounts';
import { storeSnapshots } from '../../server/repositories/snapshots';
import { generateSnapshots } from '../generateSnapshots';

/** Each range covers one or two events of dev/sampleDrive. */
const SAMPLE_DRIVE_RANGES = [
  ['2026-09-13T19:20:00-07:00', '2026-09-13T19:55:00-07:00'],
  ['2026-09-13T22:30:00-07:00', '2026-09-13T22:45:00-07:00'],
  ['2026-09-14T02:10:00-07:00', '2026-09-14T02:20:00-07:00'],
  ['2026-09-14T16:35:00-07:00', '2026-09-14T16:50:00-07:00'],
] as const;

export async function loadSampleSnapshots(database: Database, email: string, now: Date): Promise<void> {
  const snapshots = SAMPLE_DRIVE_RANGES.flatMap(([from, to]) =>
    generateSnapshots({ startEpochMs: Date.parse(from), endEpochMs: Date.parse(to) }),
  ).map(({ epochMs, ...fields }) => ({ at: new Date(epochMs).toISOString(), ...fields }));

  await database.transaction().execute(async (transaction) => {
    await storeSnapshots(transaction, await upsertAccount(transaction, email), snapshots, now);
  });
}
