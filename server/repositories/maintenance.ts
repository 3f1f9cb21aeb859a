import { sql } from 'kysely';
import type { Database } from '../database';
import { DAY_MS } from '../limits';

const UNUSED_DEVICE_RETENTION_MS = 30 * DAY_MS;

export async function pingDatabase(database: Database): Promise<void> {
  await sql`SELECT 1`.execute(database);
}

export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  for (const table of ['rate_limits', 'pairing_codes', 'sign_in_codes'] as const) {
    await database.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
  // Such a device holds nothing, and the app registers again when its token is refused.
  await database
    .deleteFrom('devices')
    .where('group_id', 'is', null)
    .where('trial_started_at', 'is', null)
    .where('created_at', '<', new Date(now.getTime() - UNUSED_DEVICE_RETENTION_MS))
    .where('id', 'not in', database.selectFrom('sign_in_codes').select('device_id'))
    .execute();
}
