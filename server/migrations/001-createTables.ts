import { sql, type Kysely } from 'kysely';

export async function createTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE sync_groups (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      last_sequence bigint NOT NULL DEFAULT 0,
      record_count integer NOT NULL DEFAULT 0
    );

    CREATE TABLE sync_records (
      group_id uuid NOT NULL REFERENCES sync_groups ON DELETE CASCADE,
      record_key text COLLATE "C" NOT NULL,
      sequence bigint NOT NULL,
      content text NOT NULL,
      PRIMARY KEY (group_id, record_key),
      UNIQUE (group_id, sequence)
    );

    CREATE TABLE accounts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email_hash bytea NOT NULL UNIQUE,
      trial_started_at timestamptz,
      access_extended_until timestamptz,
      upload_key_hash bytea UNIQUE,
      upload_key_created_at timestamptz,
      snapshot_count integer NOT NULL DEFAULT 0,
      last_snapshot_received_at timestamptz
    );

    CREATE TABLE snapshots (
      account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
      recorded_at timestamptz NOT NULL,
      battery_pct double precision,
      range_km double precision,
      power_kw double precision,
      temp_c double precision,
      odometer_km double precision,
      assist_version text,
      PRIMARY KEY (account_id, recorded_at)
    );

    CREATE TABLE devices (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      token_hash bytea NOT NULL UNIQUE,
      created_at timestamptz NOT NULL,
      group_id uuid REFERENCES sync_groups,
      name text,
      linked_at timestamptz,
      account_id uuid REFERENCES accounts,
      trial_started_at timestamptz,
      CHECK (num_nulls(group_id, name, linked_at) IN (0, 3))
    );
    CREATE INDEX ON devices (group_id);
    CREATE INDEX ON devices (account_id);

    CREATE TABLE pairing_codes (
      device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
      code_hash bytea NOT NULL UNIQUE,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE sign_in_codes (
      device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
      email_hash bytea NOT NULL,
      code_hash bytea NOT NULL,
      expires_at timestamptz NOT NULL,
      attempt_count integer NOT NULL
    );

    CREATE TABLE rate_limits (
      key_hash bytea PRIMARY KEY,
      request_count integer NOT NULL,
      expires_at timestamptz NOT NULL
    );
  `.execute(database);
}
