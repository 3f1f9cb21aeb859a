import { MAX_LINKED_DEVICE_COUNT } from '../../protocol/devices';
import { ApiError } from '../apiError';
import type { Database } from '../database';
import { MAX_RECORDS_PER_GROUP } from '../limits';
import { generatePairingCode, getCodeExpiry, hashText } from '../secrets';
import { createNotLinkedError, listGroupDevices, lockGroups, lockRequiredGroup } from './syncGroups';
import { listRecordsAfter, storeNewerRecords } from './syncRecords';

const MERGE_BATCH_SIZE = 1_000;

/** Replaces the device's previous code. */
export async function createPairingCode(database: Database, deviceId: string, now: Date): Promise<string> {
  const code = generatePairingCode();
  const columns = { code_hash: hashText(code), expires_at: getCodeExpiry(now) };
  await database
    .insertInto('pairing_codes')
    .values({ device_id: deviceId, ...columns })
    .onConflict((conflict) => conflict.column('device_id').doUpdateSet(columns))
    .execute();
  return code;
}

/** Moves the devices and records of the caller's group into the group that issued `code`. */
export async function redeemPairingCode(
  database: Database,
  deviceId: string,
  code: string,
  now: Date,
): Promise<void> {
  const invalidCodeError = new ApiError('invalid_code', 'The pairing code is wrong, expired or used');
  await database.transaction().execute(async (transaction) => {
    const issuer = await transaction
      .deleteFrom('pairing_codes')
      .where('code_hash', '=', hashText(code))
      .where('expires_at', '>', now)
      .returning('device_id as id')
      .executeTakeFirst();
    if (!issuer) throw invalidCodeError;
    if (issuer.id === deviceId) throw new ApiError('own_pairing_code', 'This device issued the pairing code');

    const [sourceGroup, targetGroup] = await lockGroups(transaction, [deviceId, issuer.id]);
    if (!sourceGroup) throw createNotLinkedError();
    if (!targetGroup) throw invalidCodeError;
    if (sourceGroup.id === targetGroup.id) return;

    await moveDevices(transaction, sourceGroup.id, targetGroup.id, now);
    await copyRecords(transaction, sourceGroup.id, issuer.id);
    await transaction.deleteFrom('sync_groups').where('id', '=', sourceGroup.id).execute();
  });
}

async function moveDevices(
  transaction: Database,
  sourceGroupId: string,
  targetGroupId: string,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('devices')
    .set({ group_id: targetGroupId, linked_at: now })
    .where('group_id', '=', sourceGroupId)
    .execute();
  if ((await listGroupDevices(transaction, targetGroupId)).length > MAX_LINKED_DEVICE_COUNT) {
    throw new ApiError('device_limit_reached', `At most ${MAX_LINKED_DEVICE_COUNT} devices can be linked`);
  }
}

async function copyRecords(
  transaction: Database,
  sourceGroupId: string,
  targetDeviceId: string,
): Promise<void> {
  let copiedSequence = 0;
  for (;;) {
    const batch = await listRecordsAfter(transaction, sourceGroupId, copiedSequence, MERGE_BATCH_SIZE);
    const lastRow = batch.at(-1);
    if (!lastRow) return;
    // The group is read for each batch, because the previous batch advanced its counters.
    const targetGroup = await lockRequiredGroup(transaction, targetDeviceId);
    const records = batch.map(({ record }) => record);
    if ((await storeNewerRecords(transaction, targetGroup, records)).size > 0) {
      throw new ApiError(
        'record_limit_reached',
        `The devices hold more than ${MAX_RECORDS_PER_GROUP} records`,
      );
    }
    copiedSequence = lastRow.sequence;
  }
}
