import { sql } from 'kysely';
import type { Database } from '../database';
import { generateToken, hashText } from '../secrets';

export type Device = {
  id: string;
  accountId: string | null;
  /** Null unless the device syncs, as is `lastSequence`. */
  groupId: string | null;
  lastSequence: number | null;
  /** Changes whenever the database can have lost committed records. */
  databaseGeneration: string;
};

// A failover or a physical restore starts another PostgreSQL process, and a dump is restored into a new file.
const DATABASE_GENERATION = sql<string>`concat(
  extract(epoch FROM pg_postmaster_start_time())::bigint, '-', pg_relation_filenode('sync_records')
)`;

/** Returns the new device's token. Only its hash is stored. */
export async function registerDevice(database: Database, now: Date): Promise<string> {
  const token = generateToken();
  await database
    .insertInto('devices')
    .values({ token_hash: hashText(token), created_at: now })
    .execute();
  return token;
}

/** It also reads the group's `last_sequence`, so that a poll without changes needs no other query. */
export function findDeviceByToken(database: Database, token: string): Promise<Device | undefined> {
  return database
    .selectFrom('devices')
    .leftJoin('sync_groups', 'sync_groups.id', 'devices.group_id')
    .select(['devices.id', 'account_id as accountId', 'group_id as groupId', 'last_sequence as lastSequence'])
    .select(DATABASE_GENERATION.as('databaseGeneration'))
    .where('token_hash', '=', hashText(token))
    .executeTakeFirst();
}
