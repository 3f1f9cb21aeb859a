import { sql } from 'kysely';
import type { Snapshot } from '../../protocol/snapshots';
import { ApiError } from '../apiError';
import type { Database } from '../database';
import { MAX_SNAPSHOTS_PER_ACCOUNT } from '../limits';

/**
 * Stores one snapshot per second; a later upload for the same second replaces the earlier one, so a
 * retry is idempotent. Returns the number of distinct seconds. The account must be locked by `transaction`.
 */
export async function storeSnapshots(
  transaction: Database,
  accountId: string,
  snapshots: readonly Snapshot[],
  now: Date,
): Promise<number> {
  const snapshotsBySecond = new Map(
    snapshots.map((snapshot) => [Math.floor(Date.parse(snapshot.at) / 1000), snapshot]),
  );
  const rows = [...snapshotsBySecond].map(([epochSeconds, snapshot]) => ({
    account_id: accountId,
    recorded_at: new Date(epochSeconds * 1000),
    battery_pct: snapshot.batteryPct,
    range_km: snapshot.rangeKm,
    power_kw: snapshot.powerKw,
    temp_c: snapshot.tempC,
    odometer_km: snapshot.odometerKm,
    assist_version: snapshot.assistVersion,
  }));
  const recordedTimes = rows.map((row) => row.recorded_at);

  const { numDeletedRows } = await transaction
    .deleteFrom('snapshots')
    .where('account_id', '=', accountId)
    .where('recorded_at', 'in', recordedTimes)
    .executeTakeFirstOrThrow();
  await transaction.insertInto('snapshots').values(rows).execute();
  const { snapshot_count } = await transaction
    .updateTable('accounts')
    .set({
      snapshot_count: sql`snapshot_count + ${rows.length - Number(numDeletedRows)}`,
      last_snapshot_received_at: now,
    })
    .where('id', '=', accountId)
    .returning('snapshot_count')
    .executeTakeFirstOrThrow();
  if (snapshot_count > MAX_SNAPSHOTS_PER_ACCOUNT) {
    throw new ApiError(
      'record_limit_reached',
      `An account holds at most ${MAX_SNAPSHOTS_PER_ACCOUNT} snapshots`,
    );
  }
  return rows.length;
}

export async function listSnapshots(
  database: Database,
  accountId: string,
  from: Date,
  to: Date,
): Promise<Snapshot[]> {
  const rows = await database
    .selectFrom('snapshots')
    .select([
      'recorded_at as at',
      'battery_pct as batteryPct',
      'range_km as rangeKm',
      'power_kw as powerKw',
      'temp_c as tempC',
      'odometer_km as odometerKm',
      'assist_version as assistVersion',
    ])
    .where('account_id', '=', accountId)
    .where('recorded_at', '>=', from)
    .where('recorded_at', '<', to)
    .orderBy('recorded_at')
    .execute();
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}
