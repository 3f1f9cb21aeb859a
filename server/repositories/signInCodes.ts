import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../database';
import { MAX_ATTEMPTS_PER_SIGN_IN_CODE } from '../limits';
import { generateSignInCode, getCodeExpiry, hashText } from '../secrets';

function matchUsableCode(deviceId: string, email: string, now: Date): Expression<SqlBool> {
  return sql`device_id = ${deviceId} AND email_hash = ${hashText(email)}
    AND expires_at > ${now} AND attempt_count < ${MAX_ATTEMPTS_PER_SIGN_IN_CODE}`;
}

/** Replaces the device's previous code. The code is valid only on this device and for `email`. */
export async function createSignInCode(
  database: Database,
  deviceId: string,
  email: string,
  now: Date,
): Promise<string> {
  const code = generateSignInCode();
  const columns = {
    email_hash: hashText(email),
    code_hash: hashText(code),
    expires_at: getCodeExpiry(now),
    attempt_count: 0,
  };
  await database
    .insertInto('sign_in_codes')
    .values({ device_id: deviceId, ...columns })
    .onConflict((conflict) => conflict.column('device_id').doUpdateSet(columns))
    .execute();
  return code;
}

export async function hasUsableSignInCode(
  database: Database,
  deviceId: string,
  email: string,
  now: Date,
): Promise<boolean> {
  const storedCode = await database
    .selectFrom('sign_in_codes')
    .select('device_id')
    .where(matchUsableCode(deviceId, email, now))
    .executeTakeFirst();
  return storedCode !== undefined;
}

/** Counts the attempt, and deletes the code if it matches. Returns whether it matched. */
export function consumeSignInCode(
  database: Database,
  deviceId: string,
  { email, code }: { email: string; code: string },
  now: Date,
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const storedCode = await transaction
      .updateTable('sign_in_codes')
      .set((builder) => ({ attempt_count: builder('attempt_count', '+', 1) }))
      .where(matchUsableCode(deviceId, email, now))
      .returning('code_hash')
      .executeTakeFirst();
    if (!storedCode?.code_hash.equals(hashText(code))) return false;
    await transaction.deleteFrom('sign_in_codes').where('device_id', '=', deviceId).execute();
    return true;
  });
}
