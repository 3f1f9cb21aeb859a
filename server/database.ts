import { Kysely, PostgresDialect, type Generated } from 'kysely';
import pg from 'pg';

type Tables = {
  devices: {
    id: Generated<string>;
    token_hash: Buffer;
    created_at: Date;
    /** Null unless the device syncs, as are `name` and `linked_at`. */
    group_id: string | null;
    name: string | null;
    linked_at: Date | null;
    /** Null unless the device is signed in. */
    account_id: string | null;
    trial_started_at: Date | null;
  };
  sync_groups: { id: Generated<string>; last_sequence: Generated<number>; record_count: Generated<number> };
  sync_records: { group_id: string; record_key: string; sequence: number; content: string };
  pairing_codes: { device_id: string; code_hash: Buffer; expires_at: Date };
  accounts: {
    id: Generated<string>;
    email_hash: Buffer;
    trial_started_at: Date | null;
    access_extended_until: Date | null;
    upload_key_hash: Buffer | null;
    upload_key_created_at: Date | null;
    snapshot_count: Generated<number>;
    last_snapshot_received_at: Date | null;
  };
  sign_in_codes: {
    device_id: string;
    email_hash: Buffer;
    code_hash: Buffer;
    expires_at: Date;
    attempt_count: number;
  };
  snapshots: {
    account_id: string;
    recorded_at: Date;
    battery_pct: number | null;
    range_km: number | null;
    power_kw: number | null;
    temp_c: number | null;
    odometer_km: number | null;
    assist_version: string | null;
  };
  rate_limits: { key_hash: Buffer; request_count: number; expires_at: Date };
};

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 30_000;

export function connectDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void = () => undefined,
): Database {
  const types = new pg.TypeOverrides();
  // Every `bigint` column is a counter that stays far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Releases the locks of an instance that disappears during a transaction.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    types,
  });
  // A closed connection emits `error`, which ends the process without a listener. The client's
  // listener covers connections in use; the pool repeats the event for idle ones.
  pool.on('connect', (client) => client.on('error', onConnectionError));
  pool.on('error', () => undefined);
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
