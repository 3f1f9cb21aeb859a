import { sql } from 'kysely';
import type { Database } from '../database';
import { hashText } from '../secrets';

/** Counts one request in the fixed window of `key`, which starts with the first request. */
export function countRequest(
  database: Database,
  key: string,
  windowMs: number,
  now: Date,
): Promise<{ requestCount: number; expiresAt: Date }> {
  const isExpired = sql`rate_limits.expires_at <= ${now}`;
  return database
    .insertInto('rate_limits')
    .values({ key_hash: hashText(key), request_count: 1, expires_at: new Date(now.getTime() + windowMs) })
    .onConflict((conflict) =>
      conflict.column('key_hash').doUpdateSet({
        request_count: sql`CASE WHEN ${isExpired} THEN 1 ELSE rate_limits.request_count + 1 END`,
        expires_at: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE rate_limits.expires_at END`,
      }),
    )
    .returning(['request_count as requestCount', 'expires_at as expiresAt'])
    .executeTakeFirstOrThrow();
}
