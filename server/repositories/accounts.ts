import { sql } from 'kysely';
import type { Account } from '../../protocol/account';
import { getAccess } from '../access';
import type { Database } from '../database';
import { DAY_MS } from '../limits';
import { generateToken, hashText } from '../secrets';

const NO_UPLOAD_KEY_COLUMNS = { upload_key_hash: null, upload_key_created_at: null };

/** Returns the id of the address's account. The address itself is not stored. */
export async function upsertAccount(database: Database, email: string): Promise<string> {
  const columns = { email_hash: hashText(email) };
  const account = await database
    .insertInto('accounts')
    .values(columns)
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(columns))
    .returning('id')
    .executeTakeFirstOrThrow();
  return account.id;
}

/** Records the earliest trial start on both the device and the account. Returns the account's id. */
export function signInDevice(
  database: Database,
  deviceId: string,
  email: string,
  now: Date,
): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    const accountId = await upsertAccount(transaction, email);
    const deviceTrialStart = transaction
      .selectFrom('devices')
      .select('trial_started_at')
      .where('id', '=', deviceId);
    const { trial_started_at } = await transaction
      .updateTable('accounts')
      .set({ trial_started_at: sql`LEAST(trial_started_at, ${deviceTrialStart}, ${now})` })
      .where('id', '=', accountId)
      .returning('trial_started_at')
      .executeTakeFirstOrThrow();
    await transaction
      .updateTable('devices')
      .set({ account_id: accountId, trial_started_at })
      .where('id', '=', deviceId)
      .execute();
    return accountId;
  });
}

export async function signOutDevice(database: Database, deviceId: string): Promise<void> {
  await database.updateTable('devices').set({ account_id: null }).where('id', '=', deviceId).execute();
}

export async function getAccount(database: Database, accountId: string, now: Date): Promise<Account> {
  const account = await database
    .selectFrom('accounts')
    .select([
      'trial_started_at as trialStartedAt',
      'access_extended_until as accessExtendedUntil',
      'upload_key_created_at',
      'last_snapshot_received_at',
    ])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  return {
    ...getAccess(account, now),
    uploadKeyCreatedAt: account.upload_key_created_at?.getTime() ?? null,
    lastSnapshotReceivedAt: account.last_snapshot_received_at?.getTime() ?? null,
  };
}

/** Adds the days to the remaining access, or to `now` if it has ended. Returns null for an unknown address. */
export async function extendAccountAccess(
  database: Database,
  email: string,
  dayCount: number,
  now: Date,
): Promise<Date | null> {
  const account = await database
    .selectFrom('accounts')
    .select('id')
    .where('email_hash', '=', hashText(email))
    .executeTakeFirst();
  if (!account) return null;
  const { accessEndsAt } = await getAccount(database, account.id, now);
  const extendedUntil = new Date(Math.max(accessEndsAt, now.getTime()) + dayCount * DAY_MS);
  await database
    .updateTable('accounts')
    .set({ access_extended_until: extendedUntil })
    .where('id', '=', account.id)
    .execute();
  return extendedUntil;
}

export async function replaceUploadKey(database: Database, accountId: string, now: Date): Promise<string> {
  const uploadKey = generateToken();
  await database
    .updateTable('accounts')
    .set({ upload_key_hash: hashText(uploadKey), upload_key_created_at: now })
    .where('id', '=', accountId)
    .execute();
  return uploadKey;
}

export async function revokeUploadKey(database: Database, accountId: string): Promise<void> {
  await database.updateTable('accounts').set(NO_UPLOAD_KEY_COLUMNS).where('id', '=', accountId).execute();
}

/** Within a transaction, the account stays locked until it ends. */
export function lockAccountByUploadKey(
  database: Database,
  uploadKey: string,
): Promise<{ id: string } | undefined> {
  return database
    .selectFrom('accounts')
    .select('id')
    .where('upload_key_hash', '=', hashText(uploadKey))
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Keeps only the address's hash and access dates, so that a deletion does not restart the trial. */
export async function deleteAccountData(database: Database, accountId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // Deleting millions of snapshots can exceed the pool's statement timeout.
    await sql`SET LOCAL statement_timeout = '10min'`.execute(transaction);
    await transaction
      .updateTable('accounts')
      .set({ ...NO_UPLOAD_KEY_COLUMNS, snapshot_count: 0, last_snapshot_received_at: null })
      .where('id', '=', accountId)
      .execute();
    await transaction.deleteFrom('snapshots').where('account_id', '=', accountId).execute();
    await transaction
      .updateTable('devices')
      .set({ account_id: null })
      .where('account_id', '=', accountId)
      .execute();
  });
}
