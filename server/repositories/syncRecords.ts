import { sql } from 'kysely';
import { getRecordKey, isNewerVersion, serializeRecord, type SyncRecord } from '../../protocol/syncRecord';
import type { Database } from '../database';
import { MAX_RECORDS_PER_GROUP } from '../limits';
import type { SyncGroup } from './syncGroups';

export type SequencedRecord = { sequence: number; record: SyncRecord };

export async function listRecordsAfter(
  database: Database,
  groupId: string,
  sequence: number,
  maxCount: number,
): Promise<SequencedRecord[]> {
  const rows = await database
    .selectFrom('sync_records')
    .select(['sequence', 'content'])
    .where('group_id', '=', groupId)
    .where('sequence', '>', sequence)
    .orderBy('sequence')
    .limit(maxCount)
    .execute();
  return rows.map((row) => ({ sequence: row.sequence, record: JSON.parse(row.content) as SyncRecord }));
}

async function readRecordsByKey(
  database: Database,
  groupId: string,
  recordKeys: string[],
): Promise<Map<string, SyncRecord>> {
  const rows = await database
    .selectFrom('sync_records')
    .select(['record_key', 'content'])
    .where('group_id', '=', groupId)
    .where((builder) => builder('record_key', '=', builder.fn.any(builder.val(recordKeys))))
    .execute();
  return new Map(rows.map((row) => [row.record_key, JSON.parse(row.content) as SyncRecord]));
}

/**
 * Stores each record that is newer than the group's version, and returns the keys of the new records
 * that exceed `MAX_RECORDS_PER_GROUP`.
 *
 * `group` must be locked by `transaction`. Sequence numbers are then assigned in commit order, so a
 * reader that has seen one number has seen every lower one.
 */
export async function storeNewerRecords(
  transaction: Database,
  group: SyncGroup,
  records: readonly SyncRecord[],
): Promise<Set<string>> {
  const currentRecords = await readRecordsByKey(transaction, group.id, records.map(getRecordKey));
  const changedContents = new Map<string, string>();
  const refusedKeys = new Set<string>();
  let { recordCount } = group;

  for (const record of records) {
    const key = getRecordKey(record);
    const currentRecord = currentRecords.get(key);
    if (!currentRecord && recordCount >= MAX_RECORDS_PER_GROUP) {
      refusedKeys.add(key);
    } else if (!currentRecord || isNewerVersion(record, currentRecord)) {
      if (!currentRecord) recordCount += 1;
      currentRecords.set(key, record);
      changedContents.set(key, serializeRecord(record));
    }
  }
  if (changedContents.size === 0) return refusedKeys;

  await sql`
    INSERT INTO sync_records (group_id, record_key, sequence, content)
    SELECT ${group.id}::uuid, record_key, ${group.lastSequence}::bigint + ordinality, content
    FROM unnest(${[...changedContents.keys()]}::text[], ${[...changedContents.values()]}::text[])
      WITH ORDINALITY AS changes (record_key, content, ordinality)
    ON CONFLICT (group_id, record_key) DO UPDATE SET sequence = excluded.sequence, content = excluded.content
  `.execute(transaction);
  await transaction
    .updateTable('sync_groups')
    .set({ last_sequence: group.lastSequence + changedContents.size, record_count: recordCount })
    .where('id', '=', group.id)
    .execute();
  return refusedKeys;
}
