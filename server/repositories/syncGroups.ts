import { sql, type NotNull } from 'kysely';
import type { LinkedDevice } from '../../protocol/devices';
import { ApiError } from '../apiError';
import type { Database } from '../database';

/** The devices of one user and the records they share. */
export type SyncGroup = { id: string; lastSequence: number; recordCount: number };

const UNLINKED_DEVICE_COLUMNS = { group_id: null, name: null, linked_at: null };

export function createNotLinkedError(): ApiError {
  return new ApiError('not_linked', 'The device is in no sync group: it was unlinked or never enabled sync');
}

/**
 * Locks the group of each device until the transaction ends, and returns them in the order of
 * `deviceIds`. Every change to a group's records or devices holds this lock.
 */
export async function lockGroups(
  transaction: Database,
  deviceIds: string[],
): Promise<(SyncGroup | undefined)[]> {
  async function readGroupIds(): Promise<(string | null)[]> {
    const devices = await transaction
      .selectFrom('devices')
      .select(['id', 'group_id'])
      .where('id', 'in', deviceIds)
      .execute();
    return deviceIds.map((deviceId) => devices.find(({ id }) => id === deviceId)?.group_id ?? null);
  }

  const groupIds = await readGroupIds();
  await sql`SAVEPOINT before_group_locks`.execute(transaction);
  const groups = await transaction
    .selectFrom('sync_groups')
    .select(['id', 'last_sequence as lastSequence', 'record_count as recordCount'])
    .where((builder) => builder('id', '=', builder.fn.any(builder.val(groupIds))))
    .orderBy('id')
    .forUpdate()
    .execute();
  // A pairing or an unlinking can move a device while this transaction waits for the lock.
  const hasMoved = (await readGroupIds()).some((groupId, index) => groupId !== groupIds[index]);
  if (!hasMoved) return groupIds.map((groupId) => groups.find(({ id }) => id === groupId));
  // Keeping these locks would acquire the next ones out of `id` order, which can deadlock.
  await sql`ROLLBACK TO SAVEPOINT before_group_locks`.execute(transaction);
  return lockGroups(transaction, deviceIds);
}

export async function lockRequiredGroup(transaction: Database, deviceId: string): Promise<SyncGroup> {
  const [group] = await lockGroups(transaction, [deviceId]);
  if (!group) throw createNotLinkedError();
  return group;
}

/** Gives the device a group of its own, unless it has one. */
export async function enableSync(
  database: Database,
  deviceId: string,
  name: string,
  now: Date,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const device = await transaction
      .selectFrom('devices')
      .select('group_id')
      .where('id', '=', deviceId)
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (device.group_id !== null) return;
    const group = await transaction
      .insertInto('sync_groups')
      .defaultValues()
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction
      .updateTable('devices')
      .set({ group_id: group.id, name, linked_at: now })
      .where('id', '=', deviceId)
      .execute();
  });
}

export async function listGroupDevices(
  database: Database,
  groupId: string,
): Promise<Omit<LinkedDevice, 'isCurrent'>[]> {
  const devices = await database
    .selectFrom('devices')
    .select(['id', 'name', 'linked_at'])
    .where('group_id', '=', groupId)
    .orderBy('linked_at')
    .orderBy('id')
    .$narrowType<{ name: NotNull; linked_at: NotNull }>()
    .execute();
  return devices.map(({ id, name, linked_at }) => ({ id, name, linkedAt: linked_at.getTime() }));
}

/** Removing the last device deletes the group, whose records would be unreachable. */
export async function unlinkDevice(database: Database, callerId: string, deviceId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const group = await lockRequiredGroup(transaction, callerId);
    const devices = await listGroupDevices(transaction, group.id);
    if (!devices.some(({ id }) => id === deviceId)) {
      throw new ApiError('not_found', `No linked device has the id ${deviceId}`);
    }
    await transaction
      .updateTable('devices')
      .set(UNLINKED_DEVICE_COLUMNS)
      .where('id', '=', deviceId)
      .execute();
    if (devices.length === 1)
      await transaction.deleteFrom('sync_groups').where('id', '=', group.id).execute();
  });
}

/** Unlinks every device of the group, so that none of them uploads the records again. */
export async function deleteGroupOfDevice(database: Database, deviceId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const [group] = await lockGroups(transaction, [deviceId]);
    if (!group) return;
    await transaction
      .updateTable('devices')
      .set(UNLINKED_DEVICE_COLUMNS)
      .where('group_id', '=', group.id)
      .execute();
    await transaction.deleteFrom('sync_groups').where('id', '=', group.id).execute();
  });
}
